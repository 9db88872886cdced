"""Instruments of each arrangement, as zero-based General MIDI programs."""

from dataclasses import dataclass

PIANO = 0
MUSIC_BOX = 10
CELLO = 42
HARP = 46
FAST_STRINGS = 48
SLOW_STRINGS = 49
ENGLISH_HORN = 69
FLUTE = 73


@dataclass(frozen=True)
class Instrument:
    program: int
    velocity: int
    transposition: int = 0


@dataclass(frozen=True)
class Ensemble:
    style: str
    melody: Instrument
    accompaniment: Instrument


STRING_PAD = Instrument(SLOW_STRINGS, 32)
HARP_ACCOMPANIMENT = Instrument(HARP, 46)

ENSEMBLES = {
    "music-box": Ensemble(
        "music-box", Instrument(MUSIC_BOX, 72, 12), Instrument(MUSIC_BOX, 44, 12)
    ),
    "harp": Ensemble("harp", Instrument(HARP, 76), HARP_ACCOMPANIMENT),
    "piano": Ensemble("piano", Instrument(PIANO, 62), Instrument(PIANO, 38)),
    "strings": Ensemble("strings", Instrument(FAST_STRINGS, 70), STRING_PAD),
    "cello-and-harp": Ensemble("classical", Instrument(CELLO, 64, -12), HARP_ACCOMPANIMENT),
    "english-horn-and-strings": Ensemble("classical", Instrument(ENGLISH_HORN, 64), STRING_PAD),
    "flute-and-harp": Ensemble("classical", Instrument(FLUTE, 60), HARP_ACCOMPANIMENT),
    "flute-and-strings": Ensemble("classical", Instrument(FLUTE, 60), STRING_PAD),
    "harp-and-strings": Ensemble("classical", Instrument(HARP, 72), STRING_PAD),
}
