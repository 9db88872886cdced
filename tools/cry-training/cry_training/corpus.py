"""Loads recordings and derives frame labels from the corpus's file labels."""

import csv
import subprocess
from collections.abc import Collection
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

import numpy as np
import soundfile
from numpy.typing import NDArray
from scipy import ndimage

from cry_training.features import (
    CORPUS_SAMPLE_RATE,
    FRAME_RATE,
    FloatArray,
    compute_mel_power,
    decimate_samples,
)

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
APP_SOUND_DIRECTORY = REPOSITORY_DIRECTORY / "src/assets/audio"
CRY_CATEGORY = "infant_cry"
MAX_PAUSE_FRAMES = FRAME_RATE
FIRST_CRY_BAND = 10  # About 340 Hz, below an infant's fundamental frequency.
MIN_SAMPLE_COUNT = CORPUS_SAMPLE_RATE // 10


@dataclass(frozen=True)
class Recording:
    samples: FloatArray
    group_id: str = ""
    # One value per 20 ms, true where the infant vocalizes. None for a negative.
    cry_mask: NDArray[np.bool_] | None = None

    @cached_property
    def rms(self) -> float:
        return float(self.samples.std())


Corpus = dict[str, list[Recording]]


def estimate_cry_mask(samples: FloatArray) -> NDArray[np.bool_]:
    """Mark the frames of a cry file that are near its loudest level and above its noise."""
    power = compute_mel_power(decimate_samples(samples))[:, FIRST_CRY_BAND:].sum(axis=1)
    levels_db = 10 * np.log10(power + 1e-12)
    floor_db, peak_db = np.percentile(levels_db, [10, 97])
    threshold_db = peak_db - np.clip(0.6 * (peak_db - floor_db), 8, 22)
    return ndimage.binary_opening(levels_db > threshold_db, np.ones(3))


def fill_pauses(cry_mask: NDArray[np.bool_]) -> NDArray[np.bool_]:
    """Count breath pauses of up to MAX_PAUSE_FRAMES as crying."""
    filled = cry_mask.copy()
    indices = np.flatnonzero(cry_mask)
    steps = np.diff(indices)
    for position in np.flatnonzero((steps > 1) & (steps <= MAX_PAUSE_FRAMES + 1)):
        filled[indices[position] : indices[position + 1]] = True
    return filled


def load_app_sounds() -> list[Recording]:
    """Decode the app's sleep sounds with ffmpeg, because soundfile cannot read AAC."""
    output_options = ["-ac", "1", "-ar", str(CORPUS_SAMPLE_RATE), "-f", "f32le", "-"]
    recordings = []
    for path in sorted([*APP_SOUND_DIRECTORY.glob("*.wav"), *APP_SOUND_DIRECTORY.glob("*.m4a")]):
        pcm_bytes = subprocess.check_output(["ffmpeg", "-v", "error", "-i", path, *output_options])
        recordings.append(Recording(np.frombuffer(pcm_bytes, np.float32)))
    return recordings


def load_corpus(corpus_directory: Path, excluded_sources: Collection[str]) -> Corpus:
    """Return the training split's recordings and the app's sounds by category."""
    corpus = {"app_sound": load_app_sounds()}
    with (corpus_directory / "manifest.csv").open(newline="") as manifest:
        for row in csv.DictReader(manifest):
            if row["split"] != "train" or row["source"] in excluded_sources:
                continue
            samples, _ = soundfile.read(corpus_directory / row["path"], dtype="float32")
            # Some sources pad files with digital silence, which would predict the label.
            audible_indices = np.flatnonzero(np.abs(samples) > 1e-4)
            if len(audible_indices) < MIN_SAMPLE_COUNT:
                continue
            samples = samples[audible_indices[0] : audible_indices[-1] + 1]
            cry_mask = estimate_cry_mask(samples) if row["category"] == CRY_CATEGORY else None
            recording = Recording(samples, row["group_id"], cry_mask)
            corpus.setdefault(row["category"], []).append(recording)
    return corpus
