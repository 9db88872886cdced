"""Locations of the tool's inputs and outputs."""

from pathlib import Path

TOOL_DIRECTORY = Path(__file__).resolve().parents[1]
DATA_DIRECTORY = TOOL_DIRECTORY / "data"
ASSET_DIRECTORY = TOOL_DIRECTORY.parents[1] / "src" / "assets"
AUDIO_DIRECTORY = ASSET_DIRECTORY / "audio"
CATALOGUE_PATH = ASSET_DIRECTORY / "content" / "sounds.json"
