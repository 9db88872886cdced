"""Measurements of decoded audio."""

from collections.abc import Callable

import numpy as np
from scipy import signal, stats

from .performance import Performance
from .signals import SAMPLE_RATE, Samples, count_samples, filter_band, get_frequencies

SPEAKER_CUTOFF_HZ = 200
CLICK_FLOOR = 8 / 32768


def compute_power_spectrum(samples: Samples) -> Samples:
    return np.abs(np.fft.rfft(samples)) ** 2


def split_frames(samples: Samples, seconds: float) -> Samples:
    frame_length = count_samples(seconds)
    return samples[: len(samples) // frame_length * frame_length].reshape(-1, frame_length)


def measure_seam_step(samples: Samples) -> float:
    """Return the step from the last sample to the first, over the 99.9th percentile step."""
    return float(abs(samples[0] - samples[-1]) / np.percentile(np.abs(np.diff(samples)), 99.9))


def measure_seam_click(samples: Samples) -> float:
    """Return the peak third difference within 8 samples of the seam, over that of 50 ms before."""
    context_length = count_samples(0.05)
    joined = np.concatenate([samples[-context_length - 11 :], samples[:8]])
    differences = np.abs(np.diff(joined, 3))
    context_peak = max(differences[:context_length].max(), CLICK_FLOOR)
    return float(differences[context_length:].max() / context_peak)


def measure_seam_flux(samples: Samples) -> float:
    """Return the peak positive spectral flux at the seam, over the peak elsewhere."""
    window_length, hop_length = 2048, 512
    seam_index = len(samples) // 2
    frames = np.lib.stride_tricks.sliding_window_view(np.roll(samples, seam_index), window_length)
    magnitudes = np.abs(np.fft.rfft(frames[::hop_length] * np.hanning(window_length)))
    flux = np.maximum(np.diff(magnitudes, axis=0), 0).sum(axis=1)
    frame_starts = hop_length * np.arange(1, len(magnitudes))
    is_at_seam = (frame_starts <= seam_index) & (seam_index < frame_starts + window_length)
    return float(flux[is_at_seam].max() / flux[~is_at_seam].max())


def measure_spectral_slope(samples: Samples) -> float:
    """Return the slope of the power density from 250 to 8000 Hz, in dB per octave."""
    frequencies, density = signal.welch(samples, SAMPLE_RATE, nperseg=4096)
    is_in_band = (frequencies >= 250) & (frequencies <= 8000)
    levels_db = 10 * np.log10(density[is_in_band])
    return float(stats.linregress(np.log2(frequencies[is_in_band]), levels_db).slope)


def measure_speaker_energy(samples: Samples) -> float:
    """Return the fraction of the energy that is above SPEAKER_CUTOFF_HZ."""
    power = compute_power_spectrum(samples)
    return float(power[get_frequencies(samples) > SPEAKER_CUTOFF_HZ].sum() / power.sum())


def measure_pulse_rate(samples: Samples) -> float:
    """Return the peak of the envelope's autocorrelation between 40 and 120 bpm."""
    frame_seconds = 0.005
    envelope = split_frames(samples, frame_seconds).std(axis=1)
    autocorrelation = np.fft.irfft(compute_power_spectrum(envelope - envelope.mean()))
    lags = np.arange(round(0.5 / frame_seconds), round(1.5 / frame_seconds))
    return float(60 / (lags[autocorrelation[lags].argmax()] * frame_seconds))


def measure_window_median(samples: Samples, measure: Callable[[Samples], float]) -> float:
    windows = split_frames(filter_band(samples, SPEAKER_CUTOFF_HZ), 5)
    return float(np.median([measure(window) for window in windows]))


def measure_centroid(samples: Samples) -> float:
    frequencies = get_frequencies(samples)
    is_in_band = (frequencies >= SPEAKER_CUTOFF_HZ) & (frequencies <= 12_000)
    return float(np.average(frequencies, weights=compute_power_spectrum(samples) * is_in_band))


def measure_level_range(samples: Samples) -> float:
    """Return the 95th minus the 5th percentile of the 50 ms level, in dB."""
    levels_db = 20 * np.log10(split_frames(samples, 0.05).std(axis=1))
    return float(np.percentile(levels_db, 95) - np.percentile(levels_db, 5))


def measure_treble_kurtosis(samples: Samples) -> float:
    return float(stats.kurtosis(filter_band(samples, 2000), fisher=False))


def measure_tail_level(samples: Samples) -> float:
    """Return the level of the last second relative to the whole signal, in dB."""
    return float(20 * np.log10(samples[-SAMPLE_RATE:].std() / samples.std()))


def rank_pitch_classes(samples: Samples) -> list[int]:
    """Return the 12 pitch classes in descending order of their power from 80 to 2500 Hz."""
    padded = np.pad(samples * np.hanning(len(samples)), (0, SAMPLE_RATE - len(samples)))
    frequencies = get_frequencies(padded)
    is_in_band = (frequencies >= 80) & (frequencies <= 2500)
    pitches = np.round(69 + 12 * np.log2(frequencies[is_in_band] / 440)).astype(int)
    chroma = np.bincount(pitches % 12, compute_power_spectrum(padded)[is_in_band])
    return [int(pitch_class) for pitch_class in np.argsort(-chroma)]


def measure_melody_match(samples: Samples, performance: Performance) -> float:
    """Return the fraction of melody notes that are one of the two strongest pitch classes."""
    match_count = 0
    for note in performance.score.melody:
        start_seconds = performance.convert_to_seconds(note.start_beat)
        end_seconds = min(performance.convert_to_seconds(note.end_beat), start_seconds + 0.8)
        segment = samples[count_samples(start_seconds) : count_samples(end_seconds)]
        if segment.any() and note.pitch % 12 in rank_pitch_classes(segment)[:2]:
            match_count += 1
    return match_count / len(performance.score.melody)
