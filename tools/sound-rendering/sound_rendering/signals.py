"""Signal operations. Filters and events wrap around the buffer, so a loop needs no crossfade."""

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 32_000
LOWEST_FREQUENCY_HZ = 20

Samples = NDArray[np.floating]


def count_samples(seconds: float) -> int:
    return round(seconds * SAMPLE_RATE)


def build_time_axis(seconds: float) -> Samples:
    return np.arange(count_samples(seconds)) / SAMPLE_RATE


def get_frequencies(samples: Samples) -> Samples:
    return np.fft.rfftfreq(len(samples), 1 / SAMPLE_RATE)


def convert_to_gain(decibels: float) -> float:
    return float(10 ** (decibels / 20))


def normalize_rms(samples: Samples) -> Samples:
    return samples / float(np.std(samples))


def filter_band(
    samples: Samples, low_hz: float, high_hz: float = np.inf, low_pass_order: int = 2
) -> Samples:
    """Apply Butterworth magnitudes with one FFT of the whole buffer. The high-pass has order 2."""
    frequencies = get_frequencies(samples)
    high_pass = frequencies**2 / np.sqrt(frequencies**4 + low_hz**4)
    low_pass = 1 / np.sqrt(1 + (frequencies / high_hz) ** (2 * low_pass_order))
    response = high_pass * low_pass * (frequencies >= LOWEST_FREQUENCY_HZ)
    return np.fft.irfft(np.fft.rfft(samples) * response, len(samples))


def generate_noise(generator: np.random.Generator, seconds: float, exponent: int) -> Samples:
    """Return Gaussian noise with power density 1 / f ** exponent."""
    noise = generator.standard_normal(count_samples(seconds))
    magnitudes = np.maximum(get_frequencies(noise), LOWEST_FREQUENCY_HZ) ** (-exponent / 2)
    return np.fft.irfft(np.fft.rfft(noise) * magnitudes, len(noise))


def modulate_level(samples: Samples, depth_db: float, cycle_count: int) -> Samples:
    phase = np.linspace(0, 2 * np.pi * cycle_count, len(samples), endpoint=False)
    return samples * 10 ** (depth_db * np.sin(phase) / 20)


def add_event(loop: Samples, event: Samples, start_seconds: float) -> None:
    """Add `event` to `loop` in place. The part past the end of `loop` continues at its start."""
    indices = (count_samples(start_seconds) + np.arange(len(event))) % len(loop)
    np.add.at(loop, indices, event)
