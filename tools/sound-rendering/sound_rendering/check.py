"""Decodes the files that sounds.json lists and checks them against their acceptance ranges."""

import math
import sys
from dataclasses import dataclass

import numpy as np

from . import measurements
from .ambient import AMBIENT_SOUNDS, HEART_RATE_BPM
from .catalogue import TARGET_LUFS_BY_CATEGORY, Sound, read_catalogue
from .ffmpeg import decode_audio, measure_loudness
from .lullabies import Lullaby, load_lullabies
from .paths import AUDIO_DIRECTORY
from .performance import Performance
from .signals import SAMPLE_RATE, Samples

MAX_TOTAL_MEGABYTES = 40
SLOPES_DB_PER_OCTAVE = {"white-noise": 0, "pink-noise": -3.01, "brown-noise": -6.02}
PULSED_SOUND_IDS = {"heartbeat", "womb"}
TEXTURE_MEASURES = {
    "centroid_hz": measurements.measure_centroid,
    "level_range_db": measurements.measure_level_range,
    "kurtosis": measurements.measure_treble_kurtosis,
}
# Interquartile ranges of the matching ESC-50 classes. The sea's minimum kurtosis is 4.5 there.
TEXTURE_RANGES = {
    "rain": {"centroid_hz": (2160, 3660), "level_range_db": (3.1, 6.0), "kurtosis": (4.1, 9.0)},
    "sea": {"centroid_hz": (1060, 1630), "level_range_db": (9.1, 15.5), "kurtosis": (4.0, 6.7)},
    "forest": {
        "centroid_hz": (2460, 3900),
        "level_range_db": (11.9, 26.2),
        "kurtosis": (8.2, 15.4),
    },
}


@dataclass(frozen=True)
class Check:
    name: str
    value: float
    minimum: float = -math.inf
    maximum: float = math.inf

    @property
    def is_passed(self) -> bool:
        return self.minimum <= self.value <= self.maximum

    def __str__(self) -> str:
        failure = "" if self.is_passed else f" (FAILED: expected {self.minimum} to {self.maximum})"
        return f"{self.name}={self.value:.2f}{failure}"


def check_levels_and_seam(sound: Sound, samples: Samples) -> list[Check]:
    loudness = measure_loudness(samples)
    target_lufs = TARGET_LUFS_BY_CATEGORY[sound.category]
    return [
        Check("lufs", loudness.integrated_lufs, target_lufs - 1, target_lufs + 1),
        Check("true_peak_dbtp", loudness.true_peak_dbtp, maximum=-1),
        Check("peak_amplitude", float(np.abs(samples).max()), maximum=sound.peak_amplitude),
        Check("speaker_energy", measurements.measure_speaker_energy(samples), minimum=0.25),
        Check("seam_step", measurements.measure_seam_step(samples), maximum=1),
        Check("seam_flux", measurements.measure_seam_flux(samples), maximum=1.2),
        Check("seam_click", measurements.measure_seam_click(samples), maximum=1.5),
    ]


def check_ambient_sound(sound_id: str, samples: Samples) -> list[Check]:
    if sound_id in SLOPES_DB_PER_OCTAVE:
        slope = measurements.measure_spectral_slope(samples)
        expected_slope = SLOPES_DB_PER_OCTAVE[sound_id]
        return [Check("slope_db_per_octave", slope, expected_slope - 0.3, expected_slope + 0.3)]
    if sound_id in PULSED_SOUND_IDS:
        rate_bpm = measurements.measure_pulse_rate(samples)
        return [Check("pulse_rate_bpm", rate_bpm, HEART_RATE_BPM - 2, HEART_RATE_BPM + 2)]
    return [
        Check(name, measurements.measure_window_median(samples, TEXTURE_MEASURES[name]), *limits)
        for name, limits in TEXTURE_RANGES[sound_id].items()
    ]


def check_lullaby(lullaby: Lullaby, samples: Samples) -> list[Check]:
    melody_match = measurements.measure_melody_match(samples, Performance(lullaby))
    return [
        Check("seconds", len(samples) / SAMPLE_RATE, minimum=40),
        Check("tail_level_db", measurements.measure_tail_level(samples), maximum=-35),
        Check("melody_match", melody_match, minimum=0.75),
    ]


def main() -> None:
    sounds = read_catalogue()
    lullabies_by_id = {lullaby.id: lullaby for lullaby in load_lullabies()}
    all_checks = []
    for sound in sounds:
        samples = decode_audio(AUDIO_DIRECTORY / sound.file_asset)
        checks = check_levels_and_seam(sound, samples)
        if sound.category == "lullaby":
            checks += check_lullaby(lullabies_by_id[sound.id], samples)
        else:
            checks += check_ambient_sound(sound.id, samples)
        print(f"{sound.id}:", *checks, flush=True)
        all_checks += checks

    expected_count = len(AMBIENT_SOUNDS) + len(lullabies_by_id)
    total_bytes = sum(path.stat().st_size for path in AUDIO_DIRECTORY.iterdir())
    totals = [
        Check("sound_count", len(sounds), expected_count, expected_count),
        Check("megabytes", total_bytes / 1e6, maximum=MAX_TOTAL_MEGABYTES),
    ]
    print("total:", *totals)
    all_checks += totals
    failure_count = sum(not check.is_passed for check in all_checks)
    print(f"{len(all_checks) - failure_count} checks passed, {failure_count} failed")
    sys.exit(1 if failure_count else 0)


if __name__ == "__main__":
    main()
