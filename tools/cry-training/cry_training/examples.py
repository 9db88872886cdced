"""Mixes rendered sounds into training examples.

Rendering a sound costs more than a training step on it, so each one stays in a pool and is reused
with a new offset, background and microphone.
"""

from collections import deque

import numpy as np
from numpy.random import Generator

from cry_training import augmentation, sound_classes
from cry_training.augmentation import CLIP_FRAME_COUNT, convert_db_to_power
from cry_training.corpus import Corpus, fill_pauses
from cry_training.features import FRAME_RATE, FloatArray, compute_network_input
from cry_training.rendering import Sound, SoundRenderer, draw_index
from cry_training.sound_classes import SoundClass

POOL_SIZE = 600
MIN_POOL_SIZE = 100
RENDER_PROBABILITY = 0.18
NOISE_COUNT = 200
# Shares of cries, confusable sounds and backgrounds among the examples.
POOL_WEIGHTS = (0.4, 0.44, 0.16)


class SoundPool:
    def __init__(self, renderer: SoundRenderer, classes: list[SoundClass]) -> None:
        self.renderer = renderer
        self.classes = classes
        self.sounds: deque[Sound] = deque(maxlen=POOL_SIZE)

    def draw_sound(self, random: Generator) -> Sound:
        """Return a new or reused sound, rotated by a random number of frames."""
        if len(self.sounds) < MIN_POOL_SIZE or random.random() < RENDER_PROBABILITY:
            self.sounds.append(self.renderer.render_sound(self.classes))
            sound = self.sounds[-1]
        else:
            sound = self.sounds[random.integers(len(self.sounds))]
        offset = random.integers(CLIP_FRAME_COUNT)
        return Sound(np.roll(sound.power, offset, axis=0), np.roll(sound.cry_mask, offset))


class ExampleGenerator:
    def __init__(self, corpus: Corpus, random: Generator) -> None:
        renderer = SoundRenderer(corpus, random)
        self.random = random
        self.backgrounds = SoundPool(renderer, sound_classes.BACKGROUNDS)
        self.pools = (
            SoundPool(renderer, sound_classes.CRIES),
            SoundPool(renderer, sound_classes.CONFUSABLE_SOUNDS),
            self.backgrounds,
        )
        self.noises = [augmentation.create_noise(random) for _ in range(NOISE_COUNT)]

    def draw_example(self) -> tuple[FloatArray, FloatArray]:
        """Return the network's input and one label per input frame."""
        sound = self.pools[draw_index(self.random, POOL_WEIGHTS)].draw_sound(self.random)
        if self.random.random() < 0.25:
            sound = self.insert_silence(sound)
        power = sound.power
        # Two backgrounds at once, such as speech over music, imitate a television.
        for _ in range(draw_index(self.random, (0.55, 0.35, 0.1))):
            background = self.backgrounds.draw_sound(self.random).power
            power = power + background * convert_db_to_power(self.random.uniform(-18, 1))
        labels = fill_pauses(sound.cry_mask).astype(np.float32)
        return compute_network_input(self.apply_microphone(power)), labels

    def insert_silence(self, sound: Sound) -> Sound:
        is_kept = np.arange(CLIP_FRAME_COUNT) > self.random.uniform(0.5, 3) * FRAME_RATE
        is_kept = np.roll(is_kept, self.random.integers(CLIP_FRAME_COUNT))
        return Sound(sound.power * is_kept[:, None], sound.cry_mask & is_kept)

    def apply_microphone(self, power: FloatArray) -> FloatArray:
        is_noisy = self.random.random() < 0.2
        noise_db = self.random.uniform(-20, -2) if is_noisy else self.random.uniform(-60, -20)
        noise = self.noises[self.random.integers(NOISE_COUNT)] * convert_db_to_power(noise_db)
        return (power + noise) * augmentation.create_equalizer(self.random)
