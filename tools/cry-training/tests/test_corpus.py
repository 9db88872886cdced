import numpy as np
import pytest

from cry_training.corpus import estimate_cry_mask, fill_pauses


def build_mask(*run_lengths):
    """Alternate runs of silence and crying, starting with silence."""
    return np.repeat(np.arange(len(run_lengths)) % 2 == 1, run_lengths)


def test_fills_a_pause_of_one_second():
    assert fill_pauses(build_mask(0, 10, 50, 10)).all()


def test_keeps_a_longer_pause():
    assert fill_pauses(build_mask(0, 10, 51, 10)).sum() == 20


def test_keeps_the_silence_at_both_ends():
    assert fill_pauses(build_mask(5, 10, 5)).sum() == 10


def test_marks_the_loud_part_of_a_cry_file():
    samples = np.random.default_rng(1).normal(0, 0.001, 48000)
    samples[16000:32000] += np.sin(2 * np.pi * 900 * np.arange(16000) / 16000)

    cry_frames = np.flatnonzero(estimate_cry_mask(samples))

    assert [cry_frames[0], cry_frames[-1]] == pytest.approx([50, 99], abs=1)
