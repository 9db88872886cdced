"""Parses chord charts and voices their chords."""

import re
from dataclasses import dataclass, replace

NATURAL_PITCH_CLASSES = {"C": 0, "D": 2, "E": 4, "F": 5, "G": 7, "A": 9, "B": 11}
INTERVALS_BY_QUALITY = {
    "": (0, 4, 7),
    "m": (0, 3, 7),
    "7": (0, 4, 7, 10),
    "m7": (0, 3, 7, 10),
    "dim7": (0, 3, 6, 9),
}
CHORD_SYMBOL = re.compile(r"(?P<root>[A-G][#b]?)(?P<quality>|m|7|m7|dim7)(/(?P<bass>[A-G][#b]?))?")
LOWEST_BASS_PITCH = 41
LOWEST_UPPER_PITCH = 53


@dataclass(frozen=True)
class ChordSpan:
    symbol: str
    start_beat: float
    end_beat: float


def parse_pitch_class(name: str) -> int:
    return (NATURAL_PITCH_CLASSES[name[0]] + name.count("#") - name.count("b")) % 12


def voice_chord(symbol: str) -> list[int]:
    """Return four ascending MIDI pitches: the bass, then three voices in close position."""
    match = CHORD_SYMBOL.fullmatch(symbol)
    if match is None:
        raise ValueError(f"Unsupported chord symbol {symbol!r}")
    root = parse_pitch_class(match["root"])
    bass = parse_pitch_class(match["bass"] or match["root"])
    pitch_classes = [(root + interval) % 12 for interval in INTERVALS_BY_QUALITY[match["quality"]]]
    if match["quality"].endswith("7"):
        pitch_classes.remove(bass)
    upper_pitches = [find_pitch_from(LOWEST_UPPER_PITCH, value) for value in pitch_classes]
    return [find_pitch_from(LOWEST_BASS_PITCH, bass), *sorted(upper_pitches)]


def find_pitch_from(lowest_pitch: int, pitch_class: int) -> int:
    return lowest_pitch + (pitch_class - lowest_pitch) % 12


def parse_chart(
    chart: str, bar_count: int, beats_per_bar: float, start_beat: float = 0
) -> list[ChordSpan]:
    """Return the chords of `bar_count` bars, repeating `chart` when it is shorter."""
    bars = [bar.split() for bar in chart.split("|")]
    if bar_count % len(bars) != 0:
        raise ValueError(f"A chart of {len(bars)} bars does not divide bar_count {bar_count}")
    spans: list[ChordSpan] = []
    beat = start_beat
    for symbols in bars * (bar_count // len(bars)):
        for symbol in symbols:
            end_beat = beat + beats_per_bar / len(symbols)
            if symbol == ".":
                spans[-1] = replace(spans[-1], end_beat=end_beat)
            elif symbol != "-":
                spans.append(ChordSpan(symbol, beat, end_beat))
            beat = end_beat
    return spans
