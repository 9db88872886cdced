"""Signal transforms that imitate other rooms, microphones and loudspeakers.

Linear transforms work on the spectrum of a whole clip, where resampling is a truncation and
filtering and reverberation are products.
"""

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import fft

from cry_training.corpus import Recording
from cry_training.features import SAMPLE_RATE, FloatArray, decimate_samples

Spectrum = NDArray[np.complex64]

CLIP_SECONDS = 5
CLIP_LENGTH = CLIP_SECONDS * SAMPLE_RATE
FREQUENCIES_HZ = np.maximum(fft.rfftfreq(CLIP_LENGTH, 1 / SAMPLE_RATE), 20).astype(np.float32)
OCTAVES = np.log2(FREQUENCIES_HZ / 1000)
FIRST_AUDIBLE_BIN = 100 * CLIP_SECONDS


def convert_db_to_gain(level_db: float | FloatArray) -> FloatArray:
    return np.float32(10 ** (level_db / 20))


def compute_clip_spectrum(samples: FloatArray) -> Spectrum:
    """Return the spectrum of `samples` played at the speed that makes them last one clip."""
    return fft.rfft(samples)[: len(FREQUENCIES_HZ)]


def normalize_spectrum(spectrum: Spectrum) -> Spectrum:
    audible = spectrum[FIRST_AUDIBLE_BIN:]
    return spectrum * np.float32((np.vdot(audible, audible).real + 1e-12) ** -0.5)


def create_equalizer(random: Generator) -> FloatArray:
    """Return a microphone's gain per bin: tilt, resonances and band limits."""
    gains_db = random.normal(0, 2) * OCTAVES
    for _ in range(4):
        distances = (OCTAVES - random.uniform(-2, 2)) / random.uniform(0.15, 0.8)
        gains_db += random.normal(0, 4.5) * np.exp(-0.5 * distances**2)
    high_pass_hz = 50 * 10 ** random.uniform(0, 1)
    low_pass_hz = random.uniform(2600, 6000)
    attenuation = (1 + (high_pass_hz / FREQUENCIES_HZ) ** 4) * (
        1 + (FREQUENCIES_HZ / low_pass_hz) ** random.uniform(8, 40)
    )
    return (convert_db_to_gain(gains_db) / np.sqrt(attenuation)).astype(np.float32)


def create_room_response(random: Generator, measured_responses: list[Recording]) -> Spectrum:
    """Return a direct path plus a tail of decaying noise or of a shortened measured response."""
    if random.random() < 0.3:
        tail = decimate_samples(random.choice(measured_responses).samples)[20:]
    else:
        tail = random.standard_normal(SAMPLE_RATE)
    decay_seconds = random.uniform(0.15, 1.0)
    tail = tail * convert_db_to_gain(-60 * np.arange(len(tail)) / SAMPLE_RATE / decay_seconds)
    tail *= convert_db_to_gain(random.uniform(-14, 10)) / np.linalg.norm(tail)
    response = np.concatenate([[1], np.zeros(random.integers(10, 100)), tail])
    return fft.rfft(response.astype(np.float32), CLIP_LENGTH)


def create_noise(random: Generator) -> Spectrum:
    """Return stationary noise with a slope between brown and white."""
    white = fft.rfft(random.standard_normal(CLIP_LENGTH, dtype=np.float32))
    return normalize_spectrum(white * convert_db_to_gain(random.uniform(-7, 1) * OCTAVES))


def compress_dynamics(random: Generator, samples: FloatArray) -> FloatArray:
    """Imitate automatic gain control or a broadcast compressor."""
    block_length = int(random.choice([200, 400, 1000, 2500]))
    levels = np.sqrt((samples.reshape(-1, block_length) ** 2).mean(axis=1))
    gains = (levels / (levels.max() + 1e-12) + 0.03) ** -random.uniform(0.3, 0.8)
    block_positions = np.arange(CLIP_LENGTH) / block_length - 0.5
    return samples * np.interp(block_positions, np.arange(len(gains)), gains).astype(np.float32)


def clip_peaks(random: Generator, samples: FloatArray) -> FloatArray:
    limit = np.abs(samples).max() * convert_db_to_gain(random.uniform(-26, -3))
    return np.clip(samples, -limit, limit)
