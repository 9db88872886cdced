"""The detector's input features. `src/domain/audio` computes the same values in the app."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray
from scipy import fft

FloatArray = NDArray[np.floating]

CORPUS_SAMPLE_RATE = 16000
SAMPLE_RATE = 8000
FRAME_LENGTH = 256
HOP_LENGTH = 160
FRAME_RATE = SAMPLE_RATE // HOP_LENGTH
BAND_COUNT = 64
MIN_FREQUENCY_HZ = 100
MAX_FREQUENCY_HZ = 3700
POWER_FLOOR = 1e-4
FILTER_ZERO_CROSSINGS = 6


def convert_hz_to_mel(frequency_hz: float | FloatArray) -> FloatArray:
    return 2595 * np.log10(1 + frequency_hz / 700)


def create_mel_filters() -> FloatArray:
    """Return triangular filters of shape (bins, bands)."""
    edges, spacing = np.linspace(
        convert_hz_to_mel(MIN_FREQUENCY_HZ),
        convert_hz_to_mel(MAX_FREQUENCY_HZ),
        BAND_COUNT + 2,
        retstep=True,
    )
    bin_mels = convert_hz_to_mel(fft.rfftfreq(FRAME_LENGTH, 1 / SAMPLE_RATE))
    distances = np.abs(bin_mels[:, None] - edges[1:-1]) / spacing
    return np.maximum(0, 1 - distances).astype(np.float32)


def create_decimation_filter() -> FloatArray:
    """Return the Hann-windowed sinc that the app applies to go from 16 kHz to 8 kHz."""
    offsets = np.arange(-2 * FILTER_ZERO_CROSSINGS, 2 * FILTER_ZERO_CROSSINGS + 1) / 2
    taps = np.sinc(offsets) * (1 + np.cos(np.pi * offsets / FILTER_ZERO_CROSSINGS))
    return (taps / taps.sum()).astype(np.float32)


MEL_FILTERS = create_mel_filters()
DECIMATION_FILTER = create_decimation_filter()
HANN_WINDOW = np.hanning(FRAME_LENGTH + 1)[:-1].astype(np.float32)


def decimate_samples(samples: FloatArray) -> FloatArray:
    return np.convolve(samples, DECIMATION_FILTER, mode="same")[::2]


def compute_mel_power(samples: FloatArray, hop_length: int = HOP_LENGTH) -> FloatArray:
    """Return the mel spectrogram of 8 kHz `samples`, of shape (frames, bands)."""
    frames = sliding_window_view(samples, FRAME_LENGTH)[::hop_length]
    spectra = fft.rfft(frames * HANN_WINDOW)
    return (spectra.real**2 + spectra.imag**2) @ MEL_FILTERS


def compute_network_input(power: FloatArray) -> FloatArray:
    """Return gain-independent log-mel levels, of shape (frames, bands, channels)."""
    levels = np.log10(power / (power.mean() + 1e-20) + POWER_FLOOR)
    return (levels + 2)[..., None]
