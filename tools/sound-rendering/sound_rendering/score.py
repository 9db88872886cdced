"""Arranges a lullaby: its verses, their accompaniment and the final cadence."""

from dataclasses import dataclass, replace
from itertools import groupby

from .accompaniment import CHORD_ROLL_BEATS, PATTERNS, Note, apply_pattern, remove_dissonances
from .chords import ChordSpan, parse_chart
from .lullabies import REST_PITCH, Lullaby


@dataclass(frozen=True)
class Score:
    melody: list[Note]
    accompaniment: list[Note]
    end_beat: float


def build_score(lullaby: Lullaby) -> Score:
    melody: list[Note] = []
    original_notes: list[Note] = []
    chords: list[tuple[ChordSpan, str]] = []
    for verse_index, pattern_name in enumerate(lullaby.verses):
        verse_start = verse_index * lullaby.verse_beats
        melody += build_verse_melody(lullaby, verse_start)
        original_notes += build_original_accompaniment(lullaby, verse_start)
        first_bar_start = verse_start + lullaby.pickup_beats
        spans = parse_chart(
            lullaby.chords, lullaby.bar_count, lullaby.beats_per_bar, first_bar_start
        )
        chords += [(span, pattern_name) for span in spans]

    end_beat = lullaby.pickup_beats + len(lullaby.verses) * lullaby.verse_beats
    for symbol, pitch in lullaby.coda:
        start_beat, end_beat = end_beat, end_beat + lullaby.beats_per_bar
        melody.append(Note(pitch, start_beat, end_beat))
        chords.append((ChordSpan(symbol, start_beat, end_beat), "sustained"))

    # The last melody note and the last chord are held together to the end.
    melody[-1] = replace(melody[-1], end_beat=end_beat)
    chords[-1] = (chords[-1][0], "sustained")
    chord_notes = [note for span, name in chords for note in apply_pattern(span, PATTERNS[name])]
    return Score(melody, original_notes + remove_dissonances(chord_notes, melody), end_beat)


def build_verse_melody(lullaby: Lullaby, start_beat: float) -> list[Note]:
    notes = []
    for pitch, beats in lullaby.notes:
        if pitch != REST_PITCH:
            # Rounding cancels the error that triplet durations accumulate.
            notes.append(Note(pitch, round(start_beat, 3), round(start_beat + beats, 3)))
        start_beat += beats
    return notes


def build_original_accompaniment(lullaby: Lullaby, verse_start: float) -> list[Note]:
    notes = []
    for start, chord in groupby(lullaby.original_accompaniment, key=lambda note: note[0]):
        for roll_index, (_, pitch, beats) in enumerate(chord):
            start_beat = verse_start + start + roll_index * CHORD_ROLL_BEATS
            notes.append(Note(pitch, start_beat, verse_start + start + beats))
    return notes
