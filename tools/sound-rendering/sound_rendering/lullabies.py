"""Loads the melodies and their arrangements from the data directory."""

import tomllib

from pydantic import BaseModel

from .paths import DATA_DIRECTORY

REST_PITCH = 0


class Lullaby(BaseModel, extra="forbid", frozen=True):
    """The fields are described at the top of melodies.toml and arrangements.toml."""

    id: str
    title: str
    composer: str
    beats_per_bar: float
    pickup_beats: float
    tempo_bpm: float
    notes: list[tuple[int, float]]
    original_accompaniment: list[tuple[float, int, float]] = []
    ensemble: str
    verses: list[str]
    chords: str = "-"
    coda: list[tuple[str, int]] = []
    pedal_beats: float | None = None

    @property
    def bar_count(self) -> int:
        return round(sum(beats for _, beats in self.notes) / self.beats_per_bar)

    @property
    def verse_beats(self) -> float:
        return self.bar_count * self.beats_per_bar


def load_lullabies() -> list[Lullaby]:
    melodies = tomllib.loads((DATA_DIRECTORY / "melodies.toml").read_text("utf-8"))
    arrangements = tomllib.loads((DATA_DIRECTORY / "arrangements.toml").read_text("utf-8"))
    return [
        Lullaby(id=lullaby_id, **melodies[lullaby_id], **arrangement)
        for lullaby_id, arrangement in arrangements.items()
    ]
