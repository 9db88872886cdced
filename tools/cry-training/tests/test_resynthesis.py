import numpy as np
import pytest

from cry_training.resynthesis import resynthesize_cry

TONE_400_HZ = np.sin(2 * np.pi * 400 * np.arange(16000) / 16000)


def test_multiplies_the_pitch():
    samples = resynthesize_cry(np.random.default_rng(1), TONE_400_HZ, pitch_factor=1.5)

    peak_hz = np.abs(np.fft.rfft(samples, 16000)).argmax()

    assert peak_hz == pytest.approx(600, abs=2)


def test_drops_unvoiced_sound():
    random = np.random.default_rng(1)

    assert not resynthesize_cry(random, random.standard_normal(16000), pitch_factor=1).any()
