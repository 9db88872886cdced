"""Turns chords into accompaniment notes."""

import math
from dataclasses import dataclass

from .chords import ChordSpan, voice_chord

CHORD_ROLL_BEATS = 0.03
MAX_DISSONANCE_BEATS = 0.5
# Melody pitch minus accompaniment pitch: minor seconds and the minor ninth.
DISSONANT_INTERVALS = (-1, 1, 13)


@dataclass(frozen=True)
class Note:
    pitch: int
    start_beat: float
    end_beat: float


@dataclass(frozen=True)
class Pattern:
    """A repeating figure. Each step lists the chord voices to strike; voice 0 is the bass."""

    step_beats: float
    steps: list[list[int]]


PATTERNS = {
    "sustained": Pattern(16, [[0, 1, 2, 3]]),
    "rocking": Pattern(1, [[0], [1, 3], [2], [1, 3]]),
    "waltz": Pattern(1, [[0], [1, 2, 3], [2, 3]]),
    "barcarolle": Pattern(0.5, [[0], [1, 2], [2, 3]]),
    "arpeggio": Pattern(0.5, [[0], [1], [2], [3], [2], [1]]),
    "rising": Pattern(0.25, [[0], [1], [2], [], [], []]),
}


def apply_pattern(span: ChordSpan, pattern: Pattern) -> list[Note]:
    """Return the notes of `pattern` over `span`. Each is sustained until the chord changes."""
    pitches = voice_chord(span.symbol)
    notes = []
    for step_index in range(math.ceil((span.end_beat - span.start_beat) / pattern.step_beats)):
        step_beat = span.start_beat + step_index * pattern.step_beats
        voices = pattern.steps[step_index % len(pattern.steps)]
        for roll_index, voice in enumerate(voices):
            start_beat = step_beat + roll_index * CHORD_ROLL_BEATS
            notes.append(Note(pitches[voice], start_beat, span.end_beat))
    return notes


def remove_dissonances(accompaniment: list[Note], melody: list[Note]) -> list[Note]:
    """Drop notes that clash with the melody for longer than a passing note."""
    return [
        note
        for note in accompaniment
        if not any(is_dissonant(note, melody_note) for melody_note in melody)
    ]


def is_dissonant(note: Note, melody_note: Note) -> bool:
    overlap_start = max(note.start_beat, melody_note.start_beat)
    overlap_end = min(note.end_beat, melody_note.end_beat)
    return (
        melody_note.pitch - note.pitch in DISSONANT_INTERVALS
        and overlap_end - overlap_start > MAX_DISSONANCE_BEATS
    )
