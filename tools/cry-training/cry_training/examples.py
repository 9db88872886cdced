"""Draws augmented five-second training examples from the corpus."""

from collections import Counter
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import fft

from cry_training import augmentation
from cry_training.augmentation import (
    CLIP_LENGTH,
    CLIP_SECONDS,
    Spectrum,
    compute_clip_spectrum,
    convert_db_to_gain,
    normalize_spectrum,
)
from cry_training.corpus import CRY_CATEGORY, Corpus, Recording, fill_pauses
from cry_training.features import CORPUS_SAMPLE_RATE, FRAME_RATE, FloatArray, compute_network_input

CORPUS_HOP_LENGTH = CORPUS_SAMPLE_RATE // FRAME_RATE
TRANSFORM_COUNT = 500


@dataclass(frozen=True)
class SoundClass:
    category: str
    weight: float
    speed_range: tuple[float, float] = (0.85, 1.2)


CRY = SoundClass(CRY_CATEGORY, 50, (0.85, 1.2))
NEGATIVES = [
    SoundClass("phone_non_cry", 14),
    SoundClass("adult_speech", 5),
    SoundClass("child_speech", 8),
    SoundClass("conversation", 3),
    SoundClass("adult_laughter", 7),
    SoundClass("adult_vocalization", 14),
    SoundClass("music_vocal", 7),
    SoundClass("music_instrumental", 4),
    SoundClass("home_recording", 4),
    SoundClass("household", 3),
    SoundClass("ambient", 2),
    SoundClass("machine", 2),
    SoundClass("toy", 2),
    SoundClass("dog", 2),
    SoundClass("rooster", 2),
    SoundClass("cat", 5),
    SoundClass("other_animal", 4),
    SoundClass("siren", 2),
]
BACKGROUNDS = [
    SoundClass("adult_speech", 5),
    SoundClass("child_speech", 2),
    SoundClass("conversation", 1),
    SoundClass("music_vocal", 2),
    SoundClass("music_instrumental", 2),
    SoundClass("home_recording", 2),
    SoundClass("household", 1),
    SoundClass("ambient", 2),
    SoundClass("machine", 1),
]


class ExampleGenerator:
    def __init__(self, corpus: Corpus, random: Generator) -> None:
        self.corpus = corpus
        self.random = random
        self.cumulative_weights = {
            category: np.cumsum(compute_sampling_weights(recordings))
            for category, recordings in corpus.items()
        }
        self.equalizers = [augmentation.create_equalizer(random) for _ in range(TRANSFORM_COUNT)]
        self.noises = [augmentation.create_noise(random) for _ in range(TRANSFORM_COUNT)]
        self.rooms = [
            augmentation.create_room_response(random, corpus["impulse_response"])
            for _ in range(TRANSFORM_COUNT)
        ]

    def draw_example(self) -> tuple[FloatArray, FloatArray]:
        """Return the network's input and one label per input frame."""
        spectrum, cry_mask = self.draw_sound(self.draw_class([CRY, *NEGATIVES]))
        if self.random.random() < 0.4:
            background, _ = self.draw_sound(self.draw_class(BACKGROUNDS))
            spectrum += background * convert_db_to_gain(self.random.uniform(-20, 2))
        network_input = compute_network_input(self.apply_microphone(spectrum))
        frame_count = len(network_input)
        mask_indices = np.arange(frame_count) * len(cry_mask) // (CLIP_SECONDS * FRAME_RATE)
        return network_input, fill_pauses(cry_mask[mask_indices]).astype(np.float32)

    def draw_class(self, sound_classes: list[SoundClass]) -> SoundClass:
        # Excluding a source can remove a whole category.
        available = [item for item in sound_classes if item.category in self.corpus]
        return available[self.draw_index(np.cumsum([item.weight for item in available]))]

    def draw_index(self, cumulative_weights: FloatArray) -> int:
        return int(cumulative_weights.searchsorted(self.random.uniform(0, cumulative_weights[-1])))

    def draw_transform(self, transforms: list[Spectrum]) -> Spectrum:
        return transforms[self.random.integers(len(transforms))]

    def draw_sound(self, sound_class: SoundClass) -> tuple[Spectrum, NDArray[np.bool_]]:
        """Return a unit-power clip at a random speed in a random room, and its cry mask."""
        speed = np.exp(self.random.uniform(*np.log(sound_class.speed_range)))
        frame_count = fft.next_fast_len(int(speed * CLIP_SECONDS * FRAME_RATE))
        samples, cry_mask = self.draw_excerpt(sound_class.category, frame_count)
        spectrum = compute_clip_spectrum(samples)
        if self.random.random() < 0.4:
            spectrum = spectrum * self.draw_transform(self.rooms)
        return normalize_spectrum(spectrum), cry_mask

    def draw_excerpt(self, category: str, frame_count: int) -> tuple[FloatArray, NDArray[np.bool_]]:
        """Fill `frame_count` frames with segments of the category's recordings.

        Both classes are sometimes cut into short segments, so that duration predicts no label.
        """
        frames = np.zeros((frame_count, CORPUS_HOP_LENGTH), np.float32)
        cry_mask = np.zeros(frame_count, bool)
        is_fragmented = self.random.random() < 0.25
        position = self.random.integers(2 * FRAME_RATE) if self.random.random() < 0.15 else 0
        end = frame_count
        if position == 0 and self.random.random() < 0.15:
            end -= self.random.integers(2 * FRAME_RATE)
        while position < end:
            recording = self.corpus[category][self.draw_index(self.cumulative_weights[category])]
            available_length = len(recording.samples) // CORPUS_HOP_LENGTH - 1
            length = min(available_length, end - position)
            if is_fragmented:
                length = min(length, self.random.integers(FRAME_RATE, 3 * FRAME_RATE))
            start = self.random.integers(available_length - length + 1)
            segment = recording.samples[start * CORPUS_HOP_LENGTH :][: length * CORPUS_HOP_LENGTH]
            gain = convert_db_to_gain(self.random.uniform(-4, 4)) / recording.rms
            frames[position : position + length] = segment.reshape(length, -1) * gain
            if recording.cry_mask is not None:
                cry_mask[position : position + length] = recording.cry_mask[start : start + length]
            position += length + self.random.integers(FRAME_RATE // 2)
        return frames.ravel(), cry_mask

    def apply_microphone(self, spectrum: Spectrum) -> FloatArray:
        is_noisy = self.random.random() < 0.25
        noise_db = self.random.uniform(-20, 0) if is_noisy else self.random.uniform(-60, -20)
        spectrum = spectrum + self.draw_transform(self.noises) * convert_db_to_gain(noise_db)
        samples = fft.irfft(spectrum * self.draw_transform(self.equalizers)) * CLIP_LENGTH
        if self.random.random() < 0.2:
            samples = augmentation.compress_dynamics(self.random, samples)
        if self.random.random() < 0.2:
            samples = augmentation.clip_peaks(self.random, samples)
        return samples


def compute_sampling_weights(recordings: list[Recording]) -> list[float]:
    """Reduce the weight of infants and speakers that contribute many recordings."""
    group_sizes = Counter(recording.group_id for recording in recordings)
    return [group_sizes[recording.group_id] ** -0.5 for recording in recordings]
