"""Synthesizes the eight continuous sounds. Mixing gains apply to components of unit RMS."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from .signals import (
    LOWEST_FREQUENCY_HZ,
    SAMPLE_RATE,
    Samples,
    add_event,
    build_time_axis,
    count_samples,
    filter_band,
    generate_noise,
    modulate_level,
    normalize_rms,
)

LOOP_SECONDS = 30
# Waves and bird calls are recognizable events, so their loops repeat less often.
LONG_LOOP_SECONDS = 48
HEART_RATE_BPM = 70
DROPS_PER_SECOND = 200
WAVE_INTERVAL_SECONDS = 8


def generate_pink_band(
    generator: Generator, seconds: float, band_hz: tuple[float, float], low_pass_order: int = 2
) -> Samples:
    noise = generate_noise(generator, seconds, exponent=1)
    return normalize_rms(filter_band(noise, *band_hz, low_pass_order))


def synthesize_white_noise(generator: Generator) -> Samples:
    return filter_band(generate_noise(generator, LOOP_SECONDS, exponent=0), LOWEST_FREQUENCY_HZ)


def synthesize_pink_noise(generator: Generator) -> Samples:
    return filter_band(generate_noise(generator, LOOP_SECONDS, exponent=1), LOWEST_FREQUENCY_HZ)


def synthesize_brown_noise(generator: Generator) -> Samples:
    # Without the high-pass, most of the energy is below a phone speaker's range.
    return filter_band(generate_noise(generator, LOOP_SECONDS, exponent=2), low_hz=100)


def synthesize_rain(generator: Generator) -> Samples:
    background = generate_pink_band(generator, LOOP_SECONDS, (300, 9000))
    drops = np.zeros_like(background)
    time = build_time_axis(0.02)
    for start_seconds in generator.uniform(0, LOOP_SECONDS, DROPS_PER_SECOND * LOOP_SECONDS):
        frequency_hz = 1000 * 8 ** generator.random()
        decay_seconds = generator.uniform(0.0005, 0.003)
        amplitude = min(generator.lognormal(sigma=0.7), 5)
        drop = amplitude * np.sin(2 * np.pi * frequency_hz * time) * np.exp(-time / decay_seconds)
        add_event(drops, drop, start_seconds)
    return modulate_level(background, depth_db=2, cycle_count=4) + 0.6 * normalize_rms(drops)


def synthesize_sea(generator: Generator) -> Samples:
    rise_seconds, decay_seconds = 2.5, 2.2
    time = build_time_axis(LONG_LOOP_SECONDS)
    wave = np.where(
        time < rise_seconds,
        np.sin(np.pi / 2 * time / rise_seconds) ** 2,
        np.exp((rise_seconds - time) / decay_seconds),
    )
    envelope = np.zeros_like(time)
    for start_seconds in range(0, LONG_LOOP_SECONDS, WAVE_INTERVAL_SECONDS):
        height = generator.uniform(0.7, 1)
        add_event(envelope, height * wave, start_seconds + generator.uniform(-1, 1))
    surf = generate_pink_band(generator, LONG_LOOP_SECONDS, (150, 2500), low_pass_order=1)
    foam = generate_pink_band(generator, LONG_LOOP_SECONDS, (800, 6000))
    return surf * (0.15 + envelope) + 0.3 * foam * np.roll(envelope, count_samples(0.6))


def synthesize_chirp(generator: Generator, frequency_hz: float) -> Samples:
    time = build_time_axis(generator.uniform(0.06, 0.18))
    glide = np.linspace(1, 1 + generator.uniform(-0.25, 0.25), len(time))
    vibrato = 1 + 0.02 * np.sin(2 * np.pi * 40 * time)
    phase = 2 * np.pi * np.cumsum(frequency_hz * glide * vibrato) / SAMPLE_RATE
    return np.hanning(len(time)) * np.sin(phase)


def synthesize_birds(generator: Generator) -> Samples:
    birds = np.zeros(count_samples(LONG_LOOP_SECONDS))
    start_seconds = 1.0
    while start_seconds < LONG_LOOP_SECONDS:
        frequency_hz = generator.uniform(2500, 5000)
        for _ in range(generator.integers(3, 8)):
            chirp = synthesize_chirp(generator, frequency_hz)
            add_event(birds, chirp, start_seconds)
            start_seconds += len(chirp) / SAMPLE_RATE + generator.uniform(0.02, 0.08)
        start_seconds += generator.uniform(0.7, 3)
    time = build_time_axis(1)
    impulse_response = generator.standard_normal(len(time)) * 10 ** (-3 * time)
    reverb = np.fft.irfft(np.fft.rfft(birds) * np.fft.rfft(impulse_response, len(birds)))
    return normalize_rms(normalize_rms(birds) + 0.3 * normalize_rms(reverb))


def synthesize_forest(generator: Generator) -> Samples:
    wind = generate_pink_band(generator, LONG_LOOP_SECONDS, (200, 5000), low_pass_order=1)
    return modulate_level(wind, depth_db=2, cycle_count=4) + 2 * synthesize_birds(generator)


def repeat_at_heart_rate(generator: Generator, event: Samples) -> Samples:
    loop = np.zeros(count_samples(LOOP_SECONDS))
    for beat_index in range(LOOP_SECONDS * HEART_RATE_BPM // 60):
        # The 0.1 s offset keeps the first beat's attack clear of the seam.
        start_seconds = 0.1 + beat_index * 60 / HEART_RATE_BPM + generator.uniform(-0.01, 0.01)
        add_event(loop, event, start_seconds)
    return loop


def synthesize_pulse(frequency_hz: float, decay_seconds: float) -> Samples:
    time = build_time_axis(0.3)
    harmonics = np.arange(1, 8)[:, np.newaxis]
    # Schroeder phases lower the crest factor without changing the spectrum.
    phases = np.pi * harmonics * (harmonics - 1) / len(harmonics)
    partials = np.sin(2 * np.pi * frequency_hz * harmonics * time + phases) / np.sqrt(harmonics)
    return partials.sum(axis=0) * np.minimum(time / 0.005, 1) * np.exp(-time / decay_seconds)


def synthesize_heartbeat(generator: Generator) -> Samples:
    beat = np.concatenate([synthesize_pulse(55, 0.035), 0.7 * synthesize_pulse(70, 0.025)])
    return normalize_rms(filter_band(repeat_at_heart_rate(generator, beat), LOWEST_FREQUENCY_HZ))


def synthesize_womb(generator: Generator) -> Samples:
    time_over_peak = build_time_axis(2) / 0.12
    envelope = repeat_at_heart_rate(generator, time_over_peak * np.exp(1 - time_over_peak))
    flow = generate_pink_band(generator, LOOP_SECONDS, (120, 600)) * (0.3 + envelope)
    return normalize_rms(flow) + 0.3 * synthesize_heartbeat(generator)


@dataclass(frozen=True)
class AmbientSound:
    id: str
    title: str
    category: str
    synthesize: Callable[[Generator], Samples]


AMBIENT_SOUNDS = [
    AmbientSound("white-noise", "White noise", "noise", synthesize_white_noise),
    AmbientSound("rain", "Rain", "nature", synthesize_rain),
    AmbientSound("heartbeat", "Heartbeat", "nature", synthesize_heartbeat),
    AmbientSound("sea", "Sea", "nature", synthesize_sea),
    AmbientSound("pink-noise", "Pink noise", "noise", synthesize_pink_noise),
    AmbientSound("womb", "Womb", "nature", synthesize_womb),
    AmbientSound("forest", "Forest", "nature", synthesize_forest),
    AmbientSound("brown-noise", "Brown noise", "noise", synthesize_brown_noise),
]
