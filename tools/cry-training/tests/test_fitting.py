from copy import deepcopy

import numpy as np
import pytest
import torch

from cry_training.corpus import Recording
from cry_training.fitting import fit_model
from cry_training.network import CryDetector, fuse_model


@pytest.mark.parametrize("teacher_count", [0, 2])
def test_the_same_seed_gives_the_same_weights(teacher_count):
    samples = np.random.default_rng(1).standard_normal(32000, dtype=np.float32)
    corpus = {
        "infant_cry": [Recording(samples, cry_mask=np.ones(99, bool))],
        "child_speech": [Recording(samples)],
        "music_vocal": [Recording(samples)],
    }
    model = CryDetector()
    teachers = [fuse_model(CryDetector()) for _ in range(teacher_count)]

    first_model, second_model = (
        fit_model(deepcopy(model), 1, corpus, step_count=2, teachers=teachers) for _ in range(2)
    )

    torch.testing.assert_close(first_model.state_dict(), second_model.state_dict())
