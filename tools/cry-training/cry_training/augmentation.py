"""Signal transforms that imitate other rooms, microphones and loudspeakers."""

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import fft

from cry_training.corpus import Recording
from cry_training.features import (
    FRAME_LENGTH,
    FRAME_RATE,
    MEL_FILTERS,
    SAMPLE_RATE,
    FloatArray,
    compute_mel_power,
    decimate_samples,
)

Spectrum = NDArray[np.complex64]

CLIP_SECONDS = 5
CLIP_LENGTH = CLIP_SECONDS * SAMPLE_RATE
CLIP_FRAME_COUNT = CLIP_SECONDS * FRAME_RATE - 1
FREQUENCIES_HZ = fft.rfftfreq(FRAME_LENGTH, 1 / SAMPLE_RATE) @ MEL_FILTERS / MEL_FILTERS.sum(axis=0)
OCTAVES = np.log2(FREQUENCIES_HZ / 1000)


def convert_db_to_gain(level_db: float | FloatArray) -> FloatArray:
    return np.asarray(10 ** (level_db / 20), np.float32)


def convert_db_to_power(level_db: float | FloatArray) -> FloatArray:
    return convert_db_to_gain(2 * level_db)


def normalize_power(power: FloatArray) -> FloatArray:
    return power / (power.mean() + 1e-20)


def create_equalizer(random: Generator) -> FloatArray:
    """Return a microphone's power gain per band: tilt, resonances and band limits."""
    gains_db = random.normal(0, 2) * OCTAVES
    for _ in range(4):
        distances = (OCTAVES - random.uniform(-2, 2)) / random.uniform(0.15, 0.8)
        gains_db += random.normal(0, 4.5) * np.exp(-0.5 * distances**2)
    high_pass_hz = 50 * 10 ** random.uniform(0, 1)
    low_pass_hz = random.uniform(2600, 6000)
    attenuation = (1 + (high_pass_hz / FREQUENCIES_HZ) ** 4) * (
        1 + (FREQUENCIES_HZ / low_pass_hz) ** random.uniform(8, 40)
    )
    return (convert_db_to_power(gains_db) / attenuation).astype(np.float32)


def create_room_response(random: Generator, measured_responses: list[Recording]) -> Spectrum:
    """Return a direct path plus a tail of decaying noise or of a shortened measured response."""
    if measured_responses and random.random() < 0.3:
        measured_response = measured_responses[random.integers(len(measured_responses))]
        tail = decimate_samples(measured_response.samples)[20:]
    else:
        tail = random.standard_normal(SAMPLE_RATE)
    decay_seconds = random.uniform(0.15, 1.0)
    tail = tail * convert_db_to_gain(-60 * np.arange(len(tail)) / SAMPLE_RATE / decay_seconds)
    tail *= convert_db_to_gain(random.uniform(-14, 10)) / np.linalg.norm(tail)
    response = np.concatenate([[1], np.zeros(random.integers(10, 100)), tail])
    return fft.rfft(response.astype(np.float32), CLIP_LENGTH)


def create_noise(random: Generator) -> FloatArray:
    """Return the mel power of stationary noise with a slope between brown and white."""
    white = compute_mel_power(random.standard_normal(CLIP_LENGTH, dtype=np.float32))
    return normalize_power(white * convert_db_to_power(random.uniform(-7, 1) * OCTAVES))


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
