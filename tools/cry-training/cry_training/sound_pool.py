"""Reuses rendered sounds, because rendering one costs more than a training step on it."""

import numpy as np
from numpy.random import Generator

from cry_training.rendering import Sound, SoundRenderer, draw_index
from cry_training.sound_classes import SoundClass

POOL_SIZE = 4000
MIN_POOL_SIZE = 1000
RENDER_PROBABILITY = 0.18
INITIAL_PRIORITY = 0.15
MIN_PRIORITY = 0.05
# The cap keeps a mislabelled recording from dominating its pool.
MAX_LOSS = 1.5


class SoundPool:
    """The latest sounds of some classes, drawn in proportion to their priorities."""

    def __init__(self, renderer: SoundRenderer, classes: list[SoundClass]) -> None:
        self.renderer = renderer
        self.classes = classes
        self.sounds: dict[int, Sound] = {}
        self.priorities = np.zeros(POOL_SIZE)
        self.render_count = 0

    def draw_sound(self, random: Generator) -> tuple[Sound, int]:
        """Return a new or reused sound, rotated by a random number of frames, and its index."""
        if self.render_count < MIN_POOL_SIZE or random.random() < RENDER_PROBABILITY:
            index = self.render_count % POOL_SIZE
            self.sounds[index] = self.renderer.render_sound(self.classes)
            self.priorities[index] = INITIAL_PRIORITY
            self.render_count += 1
        else:
            index = draw_index(random, self.priorities)
        sound = self.sounds[index]
        offset = random.integers(len(sound.power))
        power = np.roll(sound.power, offset, axis=0)
        return Sound(sound.label, power, np.roll(sound.cry_mask, offset)), index

    def update_priority(self, index: int, loss: float) -> None:
        self.priorities[index] = (self.priorities[index] + min(loss, MAX_LOSS) + MIN_PRIORITY) / 2
