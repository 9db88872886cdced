"""Encodes, decodes and measures mono audio with FFmpeg."""

import re
import subprocess
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from .signals import SAMPLE_RATE, Samples

RAW_FORMAT = ["-f", "f32le", "-ar", str(SAMPLE_RATE), "-ac", "1"]
CODEC_OPTIONS_BY_SUFFIX = {
    ".wav": ["-c:a", "pcm_s16le"],
    ".m4a": ["-c:a", "aac", "-b:a", "64k", "-movflags", "+faststart"],
}


@dataclass(frozen=True)
class Loudness:
    integrated_lufs: float
    true_peak_dbtp: float


def run_ffmpeg(
    arguments: list[str], samples: Samples | None = None
) -> subprocess.CompletedProcess[bytes]:
    """Run FFmpeg. When `samples` is given, it is the input stream."""
    input_options = [] if samples is None else [*RAW_FORMAT, "-i", "-"]
    process = subprocess.run(
        ["ffmpeg", "-hide_banner", "-nostats", "-y", *input_options, *arguments],
        input=b"" if samples is None else samples.astype("<f4").tobytes(),
        capture_output=True,
        check=False,
    )
    if process.returncode != 0:
        raise RuntimeError(f"ffmpeg {' '.join(arguments)} failed: {process.stderr.decode()}")
    return process


def decode_audio(path: Path) -> Samples:
    output = run_ffmpeg(["-i", str(path), *RAW_FORMAT, "-"]).stdout
    return np.frombuffer(output, "<f4").astype(np.float64)


def encode_audio(samples: Samples, path: Path) -> None:
    run_ffmpeg([*CODEC_OPTIONS_BY_SUFFIX[path.suffix], "-bitexact", str(path)], samples)


def measure_loudness(samples: Samples) -> Loudness:
    arguments = ["-af", "ebur128=peak=true:framelog=verbose", "-f", "null", "-"]
    summary = run_ffmpeg(arguments, samples).stderr.decode()
    values = dict(re.findall(r"^\s+(I|Peak):\s+(\S+)", summary, re.MULTILINE))
    return Loudness(float(values["I"]), float(values["Peak"]))
