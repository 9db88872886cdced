"""Rebuilds a recorded cry from its harmonics, at another pitch and with little formant shift."""

import numpy as np
import parselmouth
from numpy.lib.stride_tricks import sliding_window_view
from numpy.random import Generator
from scipy import fft, ndimage

from cry_training.features import CORPUS_SAMPLE_RATE, FloatArray
from cry_training.synthesis import synthesize_harmonics

HOP_LENGTH = CORPUS_SAMPLE_RATE // 100
WINDOW_LENGTH = 512
BIN_FREQUENCIES_HZ = fft.rfftfreq(WINDOW_LENGTH, 1 / CORPUS_SAMPLE_RATE)
PITCH_RANGE_HZ = (250, 900)
MIN_BOUT_FRAME_COUNT = 8
MEASURED_HARMONICS = np.arange(1, 20)
# Formants rise by the pitch factor to this power.
FORMANT_EXPONENT = 0.4


def measure_harmonics(samples: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return each frame's pitch in Hz, 0 if unvoiced, and the amplitudes of MEASURED_HARMONICS."""
    sound = parselmouth.Sound(samples, CORPUS_SAMPLE_RATE)
    track = sound.to_pitch(HOP_LENGTH / CORPUS_SAMPLE_RATE, *PITCH_RANGE_HZ)
    pitch_hz = track.selected_array["frequency"]
    windows = sliding_window_view(np.pad(samples, WINDOW_LENGTH // 2), WINDOW_LENGTH)
    frames = windows[(track.xs() * CORPUS_SAMPLE_RATE).astype(int)]
    spectra = ndimage.maximum_filter1d(np.abs(fft.rfft(frames * np.hanning(WINDOW_LENGTH))), 3)
    amplitudes = [
        np.interp(MEASURED_HARMONICS * frame_pitch_hz, BIN_FREQUENCIES_HZ, spectrum)
        for frame_pitch_hz, spectrum in zip(pitch_hz, spectra, strict=True)
    ]
    return pitch_hz, np.array(amplitudes)


def resynthesize_bout(
    random: Generator, pitch_hz: FloatArray, amplitudes: FloatArray, pitch_factor: float
) -> FloatArray:
    frame_positions = np.arange(len(pitch_hz) * HOP_LENGTH) / HOP_LENGTH
    contour_hz = np.interp(frame_positions, np.arange(len(pitch_hz)), pitch_hz)
    sinusoids, numbers = synthesize_harmonics(contour_hz * pitch_factor)
    source_numbers = numbers.ravel() * pitch_factor ** (1 - FORMANT_EXPONENT)
    frame_gains = [np.interp(source_numbers, MEASURED_HARMONICS, frame) for frame in amplitudes]
    gains = np.array(frame_gains, np.float32).T.repeat(HOP_LENGTH, axis=1)
    smoothing_length = random.integers(HOP_LENGTH, 10 * HOP_LENGTH)
    smoothed_gains = ndimage.uniform_filter1d(gains, smoothing_length, mode="constant")
    return (sinusoids * smoothed_gains).sum(axis=0)


def resynthesize_cry(random: Generator, samples: FloatArray, pitch_factor: float) -> FloatArray:
    """Return the voiced parts of `samples`, `pitch_factor` times higher, with silence between."""
    pitch_hz, amplitudes = measure_harmonics(samples)
    frames = np.zeros((len(pitch_hz), HOP_LENGTH), np.float32)
    bout_numbers, _ = ndimage.label(pitch_hz > 0)
    for (bout,) in ndimage.find_objects(bout_numbers):
        if bout.stop - bout.start >= MIN_BOUT_FRAME_COUNT:
            bout_samples = resynthesize_bout(random, pitch_hz[bout], amplitudes[bout], pitch_factor)
            frames[bout] = bout_samples.reshape(-1, HOP_LENGTH)
    return frames.ravel()
