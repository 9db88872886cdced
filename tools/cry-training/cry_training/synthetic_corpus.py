"""The categories of recordings that the trainer creates itself."""

import numpy as np
from numpy.random import Generator

from cry_training.corpus import Corpus, Recording, estimate_cry_mask
from cry_training.features import FloatArray
from cry_training.resynthesis import resynthesize_cry
from cry_training.synthesis import (
    synthesize_cry,
    synthesize_meow,
    synthesize_siren,
    synthesize_tone,
)

RECORDING_COUNT = 200
PITCH_FACTOR_RANGES = ((0.9, 1.2), (1.1, 1.9))
# A hoarse or brief cry has too few voiced frames to be a cry after resynthesis.
MIN_VOICED_RATIO = 0.4


def create_cry_recording(samples: FloatArray, group_id: str = "") -> Recording:
    return Recording(samples, group_id, estimate_cry_mask(samples))


def resynthesize_cries(random: Generator, cries: list[Recording]) -> list[Recording]:
    recordings = []
    for cry in cries:
        for factor_range in PITCH_FACTOR_RANGES:
            samples = resynthesize_cry(random, cry.samples, random.uniform(*factor_range))
            if np.mean(samples != 0) >= MIN_VOICED_RATIO:
                recordings.append(create_cry_recording(samples, cry.group_id))
    return recordings


def create_synthetic_corpus(random: Generator, cries: list[Recording]) -> Corpus:
    indices = range(RECORDING_COUNT)
    return {
        "synthetic_siren": [Recording(synthesize_siren(random)) for _ in indices],
        "synthetic_tone": [Recording(synthesize_tone(random)) for _ in indices],
        "synthetic_meow": [Recording(synthesize_meow(random)) for _ in indices],
        "synthetic_cry": [create_cry_recording(synthesize_cry(random)) for _ in indices],
        "resynthesized_cry": resynthesize_cries(random, cries),
    }
