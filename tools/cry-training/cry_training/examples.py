"""Mixes rendered sounds, backgrounds and a random microphone into training examples."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from scipy import ndimage

from cry_training import augmentation, sound_classes
from cry_training.augmentation import CLIP_FRAME_COUNT, convert_db_to_power
from cry_training.corpus import Corpus, fill_pauses
from cry_training.features import FRAME_RATE, FloatArray, compute_network_input
from cry_training.rendering import Sound, SoundRenderer, draw_index
from cry_training.sound_classes import Label
from cry_training.sound_pool import SoundPool

NOISE_COUNT = 200
# The 0.3 s before and after a bout count as crying.
BREATH_FRAMES = 15
# Shares of cries, confusable sounds and backgrounds among the examples.
POOL_WEIGHTS = (0.42, 0.42, 0.16)


@dataclass(frozen=True)
class Example:
    network_input: FloatArray
    label: Label
    frame_labels: FloatArray
    pool: SoundPool
    pool_index: int


class ExampleGenerator:
    def __init__(self, corpus: Corpus, random: Generator) -> None:
        renderer = SoundRenderer(corpus, random)
        self.random = random
        self.cries = SoundPool(renderer, sound_classes.CRIES)
        self.backgrounds = SoundPool(renderer, sound_classes.BACKGROUNDS)
        self.pools = (
            self.cries,
            SoundPool(renderer, sound_classes.CONFUSABLE_SOUNDS),
            self.backgrounds,
        )
        self.noises = [augmentation.create_noise(random) for _ in range(NOISE_COUNT)]

    def draw_example(self) -> Example:
        pool = self.pools[draw_index(self.random, POOL_WEIGHTS)]
        sound, pool_index = pool.draw_sound(self.random)
        if self.random.random() < 0.25:
            sound = self.insert_silence(sound)
        power = sound.power
        # Two backgrounds at once, such as speech over music, imitate a television.
        for _ in range(draw_index(self.random, (0.55, 0.35, 0.1))):
            background, _ = self.backgrounds.draw_sound(self.random)
            power = power + background.power * convert_db_to_power(self.random.uniform(-15, 1))
        frame_labels = ndimage.maximum_filter1d(fill_pauses(sound.cry_mask), 2 * BREATH_FRAMES + 1)
        network_input = compute_network_input(self.apply_microphone(power))
        return Example(
            network_input, sound.label, frame_labels.astype(np.float32), pool, pool_index
        )

    def prioritize_hard_negatives(self, examples: list[Example], losses: list[float]) -> None:
        # A cry with a high loss usually has wrong frame labels, so cries keep equal priorities.
        for example, loss in zip(examples, losses, strict=True):
            if example.pool is not self.cries:
                example.pool.update_priority(example.pool_index, loss)

    def insert_silence(self, sound: Sound) -> Sound:
        is_kept = np.arange(CLIP_FRAME_COUNT) > self.random.uniform(0.5, 3) * FRAME_RATE
        is_kept = np.roll(is_kept, self.random.integers(CLIP_FRAME_COUNT))
        if sound.label is Label.CRY and not sound.cry_mask[is_kept].any():
            return sound
        return Sound(sound.label, sound.power * is_kept[:, None], sound.cry_mask & is_kept)

    def apply_microphone(self, power: FloatArray) -> FloatArray:
        is_noisy = self.random.random() < 0.2
        noise_db = self.random.uniform(-20, -2) if is_noisy else self.random.uniform(-60, -20)
        noise = self.noises[self.random.integers(NOISE_COUNT)] * convert_db_to_power(noise_db)
        return (power + noise) * augmentation.create_equalizer(self.random)
