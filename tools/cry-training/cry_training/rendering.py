"""Turns recordings into five-second spectrograms with random pitch, tempo, room and distortion."""

from collections import Counter
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from numpy.typing import ArrayLike, NDArray
from scipy import fft

from cry_training import augmentation
from cry_training.augmentation import CLIP_FRAME_COUNT, CLIP_LENGTH, convert_db_to_gain
from cry_training.corpus import Corpus, Recording
from cry_training.features import (
    CORPUS_SAMPLE_RATE,
    FRAME_LENGTH,
    FRAME_RATE,
    FloatArray,
    compute_mel_power,
)
from cry_training.sound_classes import TELEVISION_MUSIC, Label, SoundClass

CORPUS_HOP_LENGTH = CORPUS_SAMPLE_RATE // FRAME_RATE
ROOM_COUNT = 300
TEMPO_RANGE = (0.8, 1.2)


@dataclass(frozen=True)
class Sound:
    label: Label
    power: FloatArray
    cry_mask: NDArray[np.bool_]


def draw_index(random: Generator, weights: ArrayLike) -> int:
    cumulative_weights = np.cumsum(weights)
    return int(cumulative_weights.searchsorted(random.uniform(0, cumulative_weights[-1])))


def compute_sampling_weights(recordings: list[Recording]) -> FloatArray:
    """Reduce the weight of infants and speakers that contribute many recordings."""
    group_sizes = Counter(recording.group_id for recording in recordings)
    return np.array([group_sizes[recording.group_id] ** -0.5 for recording in recordings])


class SoundRenderer:
    def __init__(self, corpus: Corpus, random: Generator) -> None:
        self.random = random
        self.corpus = corpus
        self.sampling_weights = {
            category: compute_sampling_weights(recordings)
            for category, recordings in self.corpus.items()
        }
        self.rooms = [
            augmentation.create_room_response(random, corpus.get("impulse_response", []))
            for _ in range(ROOM_COUNT)
        ]

    def render_sound(self, sound_classes: list[SoundClass]) -> Sound:
        sound_class = self.draw_sound_class(sound_classes)
        samples, cry_mask = self.draw_clip(sound_class)
        if sound_class.label is Label.TELEVISION:
            samples = self.simulate_television(samples)
        else:
            samples = self.apply_acoustics(samples)

        # A shorter hop slows the spectrogram down, which makes tempo independent of pitch.
        mask_hop_length = CLIP_LENGTH / len(cry_mask)
        hop_length = round(mask_hop_length * self.random.uniform(*TEMPO_RANGE))
        frame_starts = np.arange(CLIP_FRAME_COUNT) * hop_length
        power = compute_mel_power(np.resize(samples, frame_starts[-1] + FRAME_LENGTH), hop_length)
        mask_indices = (frame_starts % CLIP_LENGTH / mask_hop_length).astype(int)
        return Sound(sound_class.label, augmentation.normalize_power(power), cry_mask[mask_indices])

    def draw_sound_class(self, sound_classes: list[SoundClass]) -> SoundClass:
        # Excluding a source can remove a whole category.
        weights = [item.weight * (item.category in self.corpus) for item in sound_classes]
        return sound_classes[draw_index(self.random, weights)]

    def draw_clip(self, sound_class: SoundClass) -> tuple[FloatArray, NDArray[np.bool_]]:
        """Resample an excerpt of random length to one clip, by truncating its spectrum."""
        speed = np.exp(self.random.uniform(*np.log(sound_class.speed_range)))
        frame_count = fft.next_fast_len(int(speed * CLIP_FRAME_COUNT))
        excerpt, cry_mask = self.draw_excerpt(sound_class.category, frame_count)
        return fft.irfft(fft.rfft(excerpt)[: CLIP_LENGTH // 2 + 1]), cry_mask

    def draw_excerpt(self, category: str, frame_count: int) -> tuple[FloatArray, NDArray[np.bool_]]:
        """Fill `frame_count` frames with segments of the category's recordings.

        Both classes are sometimes cut into short segments, so that duration predicts no label.
        """
        frames = np.zeros((frame_count, CORPUS_HOP_LENGTH), np.float32)
        cry_mask = np.zeros(frame_count, bool)
        is_fragmented = self.random.random() < 0.2
        is_single_recording = self.random.random() < 0.6
        recording = self.draw_recording(category)
        position = 0
        while position < frame_count:
            available_length = len(recording.samples) // CORPUS_HOP_LENGTH - 1
            length = min(available_length, frame_count - position)
            if is_fragmented:
                length = min(length, int(self.random.integers(FRAME_RATE, 3 * FRAME_RATE)))
            start = self.random.integers(available_length - length + 1)
            segment = recording.samples[start * CORPUS_HOP_LENGTH :][: length * CORPUS_HOP_LENGTH]
            gain = convert_db_to_gain(self.random.uniform(-4, 4)) / recording.rms
            frames[position : position + length] = segment.reshape(length, -1) * gain
            if recording.cry_mask is not None:
                cry_mask[position : position + length] = recording.cry_mask[start : start + length]
            position += length + int(self.random.integers(FRAME_RATE // 2))
            if not is_single_recording:
                recording = self.draw_recording(category)
        return frames.ravel(), cry_mask

    def draw_recording(self, category: str) -> Recording:
        return self.corpus[category][draw_index(self.random, self.sampling_weights[category])]

    def apply_room(self, samples: FloatArray) -> FloatArray:
        return fft.irfft(fft.rfft(samples) * self.rooms[self.random.integers(ROOM_COUNT)])

    def simulate_television(self, voice: FloatArray) -> FloatArray:
        music, _ = self.draw_clip(self.draw_sound_class(TELEVISION_MUSIC))
        music_gain = convert_db_to_gain(self.random.uniform(-14, 4)) * voice.std() / music.std()
        programme = augmentation.compress_dynamics(self.random, voice + music * music_gain)
        return self.apply_room(programme)

    def apply_acoustics(self, samples: FloatArray) -> FloatArray:
        if self.random.random() < 0.4:
            samples = self.apply_room(samples)
        if self.random.random() < 0.2:
            samples = augmentation.compress_dynamics(self.random, samples)
        if self.random.random() < 0.2:
            samples = augmentation.clip_peaks(self.random, samples)
        return samples
