"""Each measurement rejects the defect that it is meant to detect."""

import numpy as np
import pytest

from sound_rendering import measurements
from sound_rendering.ffmpeg import decode_audio
from sound_rendering.lullabies import load_lullabies
from sound_rendering.paths import AUDIO_DIRECTORY
from sound_rendering.performance import Performance
from sound_rendering.signals import build_time_axis, count_samples


def build_tone(frequency_hz):
    return 0.1 * np.sin(2 * np.pi * frequency_hz * build_time_axis(1))


def test_a_whole_number_of_cycles_has_no_seam_click():
    assert measurements.measure_seam_click(build_tone(440)) < 1.5


def test_an_incomplete_cycle_has_a_seam_click():
    assert measurements.measure_seam_click(build_tone(440.01)) > 1.5


def test_a_random_walk_has_the_slope_of_brown_noise():
    samples = np.cumsum(np.random.default_rng(1).standard_normal(count_samples(10)))

    assert measurements.measure_spectral_slope(samples) == pytest.approx(-6, abs=0.3)


def test_a_sound_that_is_cut_off_has_a_loud_tail():
    assert measurements.measure_tail_level(np.tile(build_tone(440), 3)) > -35


def test_another_tune_in_the_same_key_does_not_match():
    samples = decode_audio(AUDIO_DIRECTORY / "lavenders-blue.m4a")
    lullaby = next(lullaby for lullaby in load_lullabies() if lullaby.id == "twinkle-twinkle")

    assert measurements.measure_melody_match(samples, Performance(lullaby)) < 0.75
