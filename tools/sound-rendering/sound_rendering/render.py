"""Renders every sound into src/assets/audio and rewrites sounds.json."""

import argparse
import math
import shlex
import subprocess
import tempfile
import zlib
from pathlib import Path

import numpy as np

from .ambient import AMBIENT_SOUNDS
from .catalogue import FREE_SOUND_IDS, TARGET_LUFS_BY_CATEGORY, Sound, write_catalogue
from .ffmpeg import decode_audio, encode_audio, measure_loudness
from .lullabies import load_lullabies
from .paths import AUDIO_DIRECTORY
from .performance import Performance
from .signals import Samples, convert_to_gain, count_samples

DEFAULT_SOUNDFONT_PATH = Path("/usr/share/sounds/sf3/MuseScore_General_Full.sf3")
FLUIDSYNTH_OPTIONS = shlex.split(
    "-ni -q -C0 -R1 -g 0.5 -r 48000 -O float -T wav"
    " -o synth.reverb.room-size=0.6 -o synth.dynamic-sample-loading=1"
)
SILENCE_THRESHOLD_DB = -66
TRAILING_SILENCE_SECONDS = 0.4


def create_generator(sound_id: str) -> np.random.Generator:
    """Seed by `sound_id`, so that editing one sound leaves the other files unchanged."""
    return np.random.default_rng(zlib.crc32(sound_id.encode()))


def synthesize_performance(performance: Performance, soundfont_path: Path) -> Samples:
    with tempfile.TemporaryDirectory() as directory:
        midi_path, wav_path = Path(directory, "score.mid"), Path(directory, "output.wav")
        performance.build_midi(create_generator(performance.lullaby.id)).save(midi_path)
        subprocess.run(
            ["fluidsynth", *FLUIDSYNTH_OPTIONS, "-F", wav_path, soundfont_path, midi_path],
            check=True,
        )
        samples = decode_audio(wav_path)
    threshold = np.abs(samples).max() * convert_to_gain(SILENCE_THRESHOLD_DB)
    last_audible_index = np.flatnonzero(np.abs(samples) > threshold)[-1]
    return np.pad(samples[:last_audible_index], (0, count_samples(TRAILING_SILENCE_SECONDS)))


def get_audio_path(sound_id: str, category: str) -> Path:
    # Phone players loop only WAV without a gap. A lullaby ends in silence, so it can be AAC.
    return AUDIO_DIRECTORY / f"{sound_id}.{'m4a' if category == 'lullaby' else 'wav'}"


def write_audio(samples: Samples, sound_id: str, category: str) -> None:
    samples = samples / np.abs(samples).max()
    gain_db = TARGET_LUFS_BY_CATEGORY[category] - measure_loudness(samples).integrated_lufs
    encode_audio(samples * convert_to_gain(gain_db), get_audio_path(sound_id, category))
    print(f"Rendered {sound_id}", flush=True)


def describe_sound(sound_id: str, title: str, category: str, style: str) -> Sound:
    path = get_audio_path(sound_id, category)
    true_peak = convert_to_gain(measure_loudness(decode_audio(path)).true_peak_dbtp)
    return Sound(
        id=sound_id,
        title=title,
        category=category,
        style=style,
        file_asset=path.name,
        premium=sound_id not in FREE_SOUND_IDS,
        # FFmpeg rounds the peak to 0.1 dB, which the factor 1.01 covers.
        peak_amplitude=math.ceil(true_peak * 1.01 * 100) / 100,
    )


def parse_arguments(known_ids: list[str]) -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--only", nargs="+", choices=known_ids, default=known_ids, metavar="ID")
    parser.add_argument("--soundfont", type=Path, default=DEFAULT_SOUNDFONT_PATH)
    arguments = parser.parse_args()
    if not arguments.soundfont.is_file():
        parser.error(f"--soundfont {arguments.soundfont} does not exist")
    return arguments


def main() -> None:
    lullabies = load_lullabies()
    known_ids = [ambient.id for ambient in AMBIENT_SOUNDS] + [lullaby.id for lullaby in lullabies]
    arguments = parse_arguments(known_ids)

    sounds = []
    for ambient in AMBIENT_SOUNDS:
        if ambient.id in arguments.only:
            samples = ambient.synthesize(create_generator(ambient.id))
            write_audio(samples, ambient.id, ambient.category)
        sounds.append(describe_sound(ambient.id, ambient.title, ambient.category, ambient.id))
    for lullaby in lullabies:
        performance = Performance(lullaby)
        if lullaby.id in arguments.only:
            samples = synthesize_performance(performance, arguments.soundfont)
            write_audio(samples, lullaby.id, "lullaby")
        style = performance.ensemble.style
        sounds.append(describe_sound(lullaby.id, lullaby.title, "lullaby", style))
    write_catalogue(sounds)


if __name__ == "__main__":
    main()
