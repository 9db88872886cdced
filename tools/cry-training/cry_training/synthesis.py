"""Synthesizes sounds that are rare in the corpus: sirens, tones, cat calls and very high cries."""

import numpy as np
from numpy.random import Generator
from scipy.interpolate import PchipInterpolator

from cry_training.features import CORPUS_SAMPLE_RATE, FloatArray

SIREN_SECONDS = 7
MAX_HARMONIC_HZ = 5000
TYPICAL_CRY_PITCH_HZ = 450
INFANT_FORMANT_RANGES_HZ = ((950, 1400), (1700, 2600), (3000, 3700))


def interpolate_contour(values: FloatArray | list[float], sample_count: int) -> FloatArray:
    """Return a smooth curve through evenly spaced `values`."""
    curve = PchipInterpolator(np.linspace(0, sample_count, len(values)), values)
    return curve(np.arange(sample_count)).astype(np.float32)


def synthesize_harmonics(pitch_hz: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return unit sinusoids of shape (harmonics, samples), and their harmonic numbers."""
    harmonic_count = int(MAX_HARMONIC_HZ / np.median(pitch_hz))
    numbers = np.arange(1, harmonic_count + 1, dtype=np.float32)[:, None]
    cycles = np.cumsum(pitch_hz, dtype=np.float64) / CORPUS_SAMPLE_RATE
    sinusoids = np.sin(2 * np.pi * numbers * (cycles % 1).astype(np.float32))
    return sinusoids * (numbers * pitch_hz < CORPUS_SAMPLE_RATE / 2), numbers


def draw_formant_gains(
    random: Generator, frequencies_hz: FloatArray, formant_hz: float | FloatArray
) -> FloatArray:
    """Return the gains at `frequencies_hz` of a resonance with a random bandwidth and height."""
    distances = (frequencies_hz - formant_hz) / random.uniform(100, 300)
    return random.uniform(0.4, 1) / (1 + distances**2)


def add_breath_noise(random: Generator, samples: FloatArray) -> FloatArray:
    noise = random.standard_normal(len(samples), dtype=np.float32)
    return samples + noise * samples.std() * random.uniform(0.01, 0.1)


def synthesize_siren(random: Generator) -> FloatArray:
    """Return a wail, a yelp or a two-tone horn, with Doppler drift and fading."""
    sample_count = SIREN_SECONDS * CORPUS_SAMPLE_RATE
    period_seconds = 0.2 * 50 ** random.random()
    phase = (np.arange(sample_count) / CORPUS_SAMPLE_RATE / period_seconds + random.random()) % 1
    if 0.6 < period_seconds < 2.5 and random.random() < 0.6:
        octaves = (phase < 0.5) * random.uniform(0.15, 0.5)
    else:
        sweep = np.interp(phase, [0, random.uniform(0.2, 0.8), 1], [1, 0, 1])
        octaves = (1 - sweep ** random.uniform(1, 3)) * random.uniform(0.4, 1.3)
    octaves += interpolate_contour(random.normal(0, 0.03, 4), sample_count)
    sinusoids, numbers = synthesize_harmonics(random.uniform(300, 800) * 2**octaves)
    gains = numbers ** -random.uniform(0.3, 2.5) * random.lognormal(0, 0.7, numbers.shape)
    fading = interpolate_contour(random.lognormal(0, 0.35, random.integers(4, 60)), sample_count)
    return ((sinusoids * gains).sum(axis=0) * fading).astype(np.float32)


def synthesize_tone(random: Generator) -> FloatArray:
    """Return a beep, a hum, a whistle or a held note, with or without vibrato."""
    times = np.arange(0, 0.2 * 30 ** random.random(), 1 / CORPUS_SAMPLE_RATE)
    vibrato_depth = random.uniform(0.005, 0.04) if random.random() < 0.4 else 0
    vibrato = 1 + vibrato_depth * np.sin(2 * np.pi * random.uniform(4.5, 6.5) * times)
    sinusoids, numbers = synthesize_harmonics(220 * 8 ** random.random() ** 1.5 * vibrato)
    gains = numbers ** -(0.4 * 25 ** random.random()) * random.lognormal(0, 0.7, numbers.shape)
    return (sinusoids * gains).sum(axis=0).astype(np.float32)


def synthesize_meow(random: Generator) -> FloatArray:
    """Return a smooth pitch arch whose formants glide as the mouth opens and closes."""
    sample_count = int(random.uniform(0.45, 1.8) * CORPUS_SAMPLE_RATE)

    def draw_contour(values: list[float], deviation: float) -> FloatArray:
        factors = random.lognormal(0, deviation, len(values))
        return interpolate_contour(values * factors, sample_count)

    pitch_hz = random.uniform(380, 900) * draw_contour([0.82, 1, 1, 0.92, 0.75], 0.06)
    sinusoids, numbers = synthesize_harmonics(pitch_hz * draw_contour([1] * 60, 0.005))
    opening = draw_contour([0.55, 0.95, 1.1, 0.85, 0.55], 0.12)
    gains = np.full_like(sinusoids, 0.02)
    for formant_hz in (
        random.uniform(1100, 1700) * opening,
        random.uniform(2000, 2900) * draw_contour([1.15, 1.1, 1, 0.8, 0.6], 0.08),
        random.uniform(3400, 4400) * opening**0.2,
    ):
        gains += draw_formant_gains(random, numbers * pitch_hz, formant_hz)
    gains *= numbers ** (2 * opening - random.uniform(2, 3.2))
    samples = add_breath_noise(random, (sinusoids * gains).sum(axis=0))
    return samples * draw_contour([0, 0.6, 1, 1, 0.8, 0.4, 0], 0.25)


def synthesize_cry(random: Generator) -> FloatArray:
    """Return one bout: a quick rise, an irregularly trembling plateau and a quick fall."""
    duration_seconds = random.uniform(0.5, 1.5)
    sample_count = int(duration_seconds * CORPUS_SAMPLE_RATE)
    progress = np.linspace(0, 1, sample_count, dtype=np.float32)
    edges = np.exp(-np.minimum(progress, 1 - progress) / random.uniform(0.04, 0.1))
    tremor = random.normal(0, random.uniform(0.02, 0.045), int(14 * duration_seconds))
    contour = 1 - random.uniform(0.2, 0.4) * edges + interpolate_contour(tremor, sample_count)
    pitch_factor = 0.72 * 3 ** random.random()
    pitch_hz = TYPICAL_CRY_PITCH_HZ * pitch_factor * contour
    sinusoids, numbers = synthesize_harmonics(pitch_hz)
    gains = np.full_like(sinusoids, random.uniform(0, 0.1))
    for formant_range_hz in INFANT_FORMANT_RANGES_HZ:
        formant_hz = random.uniform(*formant_range_hz) * pitch_factor**0.5
        gains += draw_formant_gains(random, numbers * pitch_hz, formant_hz)
    samples = (sinusoids * gains * numbers ** -random.random()).sum(axis=0)
    return add_breath_noise(random, samples) * (1 - edges)
