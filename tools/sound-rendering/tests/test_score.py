import pytest

from sound_rendering.accompaniment import Note, remove_dissonances
from sound_rendering.chords import ChordSpan, parse_chart, voice_chord
from sound_rendering.lullabies import REST_PITCH, load_lullabies
from sound_rendering.performance import trim_repeated_notes
from sound_rendering.score import build_score

TRIADS = [{root, (root + third) % 12, (root + 7) % 12} for root in range(12) for third in (3, 4)]


def test_symbols_divide_a_bar_equally():
    spans = parse_chart("C . G | -", bar_count=2, beats_per_bar=3)

    assert spans == [ChordSpan("C", 0, 2), ChordSpan("G", 2, 3)]


def test_rejects_a_chart_of_the_wrong_length():
    with pytest.raises(ValueError, match="3 bars does not divide bar_count 8"):
        parse_chart("C | F | G", bar_count=8, beats_per_bar=4)


def test_voices_an_inverted_seventh_chord_without_doubling_its_bass():
    assert voice_chord("G7/B") == [47, 53, 55, 62]


def test_removes_a_note_held_a_semitone_from_the_melody():
    accompaniment = [Note(55, 0, 2), Note(64, 0, 2)]

    assert remove_dissonances(accompaniment, [Note(65, 0, 1)]) == [Note(55, 0, 2)]


def test_ends_a_note_when_its_pitch_is_struck_again():
    notes = trim_repeated_notes([Note(60, 0, 4), Note(60, 2, 4)])

    assert notes == [Note(60, 0, 2), Note(60, 2, 4)]


@pytest.mark.parametrize("lullaby", load_lullabies(), ids=lambda lullaby: lullaby.id)
def test_ends_on_a_consonant_triad(lullaby):
    score = build_score(lullaby)

    notes = score.melody + score.accompaniment
    assert {note.pitch % 12 for note in notes if note.end_beat >= score.end_beat} in TRIADS


def test_has_28_tunes_that_differ_in_every_key():
    openings = set()
    for lullaby in load_lullabies():
        pitches = [pitch for pitch, _ in lullaby.notes if pitch != REST_PITCH]
        openings.add(tuple(pitch - pitches[0] for pitch in pitches[:10]))

    assert len(openings) == 28
