"""Reads and writes sounds.json, the list of sounds that the app shows."""

from pydantic import BaseModel, TypeAdapter
from pydantic.alias_generators import to_camel

from .paths import CATALOGUE_PATH

FREE_SOUND_IDS = {"white-noise", "pink-noise", "rain", "sea", "heartbeat", "twinkle-twinkle"}
TARGET_LUFS_BY_CATEGORY = {"noise": -23, "nature": -23, "lullaby": -20}


class Sound(BaseModel, alias_generator=to_camel, populate_by_name=True):
    id: str
    title: str
    category: str
    style: str
    file_asset: str
    premium: bool
    # An upper bound of the decoded file's linear true peak. The mixer derives headroom from it.
    peak_amplitude: float


CATALOGUE_ADAPTER = TypeAdapter(list[Sound])


def read_catalogue() -> list[Sound]:
    return CATALOGUE_ADAPTER.validate_json(CATALOGUE_PATH.read_bytes())


def write_catalogue(sounds: list[Sound]) -> None:
    """Write `sounds` with the free ones first."""
    sorted_sounds = sorted(sounds, key=lambda sound: sound.premium)
    content = CATALOGUE_ADAPTER.dump_json(sorted_sounds, indent=2, by_alias=True)
    CATALOGUE_PATH.write_bytes(content + b"\n")
