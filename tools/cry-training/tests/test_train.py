import numpy as np
import torch

from cry_training.corpus import Recording
from cry_training.train import compute_losses, train_model


def test_the_same_seed_gives_the_same_weights():
    samples = np.random.default_rng(1).standard_normal(32000, dtype=np.float32)
    corpus = {
        "infant_cry": [Recording(samples, cry_mask=np.ones(99, bool))],
        "child_speech": [Recording(samples)],
    }

    first_model, second_model = (train_model(corpus, step_count=2, seed=1) for _ in range(2))

    torch.testing.assert_close(first_model.state_dict(), second_model.state_dict())


def test_correct_logits_have_almost_no_loss():
    labels = torch.stack([torch.ones(63), torch.zeros(63)])

    assert compute_losses(20 * labels - 10, labels).max() < 0.001
