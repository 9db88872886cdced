"""Converts a score to MIDI with phrase dynamics, a closing ritardando and a final decay."""

import math
from dataclasses import replace

import mido
import numpy as np

from .accompaniment import Note
from .ensembles import ENSEMBLES, Instrument
from .lullabies import Lullaby
from .score import build_score

PHRASE_BAR_COUNT = 4
PHRASE_SWELL = 0.12
CLOSING_BAR_COUNT = 2
# The last beat is this much longer, and this much softer, than a beat before the closing bars.
CLOSING_SLOWDOWN = 0.3
CLOSING_DIMINUENDO = 0.15
VELOCITY_DEVIATION = 1.2
LEADING_SILENCE_SECONDS = 0.15
FINAL_HOLD_SECONDS = 1.5
FINAL_DECAY_SECONDS = 3.0
REVERB_TAIL_SECONDS = 4.0
REVERB_CONTROLLER = 91
REVERB_LEVEL = 70
EXPRESSION_CONTROLLER = 11
# A MIDI file's default tempo is 120 bpm, and mido's default resolution is 480 ticks per beat.
TICKS_PER_SECOND = 960

TimedMessage = tuple[float, mido.Message]


class Performance:
    def __init__(self, lullaby: Lullaby) -> None:
        self.lullaby = lullaby
        self.ensemble = ENSEMBLES[lullaby.ensemble]
        self.score = build_score(lullaby)
        self.closing_beats = CLOSING_BAR_COUNT * lullaby.beats_per_bar
        self.end_seconds = self.convert_to_seconds(self.score.end_beat) + FINAL_HOLD_SECONDS

    def get_closing_progress(self, beat: float) -> float:
        return max(0, 1 - (self.score.end_beat - beat) / self.closing_beats)

    def convert_to_seconds(self, beat: float) -> float:
        # The integral of a beat duration that grows linearly through the closing bars.
        progress = self.get_closing_progress(beat)
        delay_beats = CLOSING_SLOWDOWN * self.closing_beats * progress**2 / 2
        return LEADING_SILENCE_SECONDS + (beat + delay_beats) * 60 / self.lullaby.tempo_bpm

    def compute_velocity_scale(self, beat: float) -> float:
        phrase_beats = PHRASE_BAR_COUNT * self.lullaby.beats_per_bar
        phrase_progress = (beat - self.lullaby.pickup_beats) / phrase_beats % 1
        swell = 1 + PHRASE_SWELL * (math.sin(math.pi * phrase_progress) - 0.5)
        return swell * (1 - CLOSING_DIMINUENDO * self.get_closing_progress(beat))

    def build_midi(self, generator: np.random.Generator) -> mido.MidiFile:
        melody = apply_pedal(self.score.melody, self.lullaby.pedal_beats)
        messages = [
            *self.build_channel(0, melody, self.ensemble.melody, generator),
            *self.build_channel(
                1, self.score.accompaniment, self.ensemble.accompaniment, generator
            ),
            # FluidSynth stops rendering at the last event.
            (self.end_seconds + REVERB_TAIL_SECONDS, build_control(0, EXPRESSION_CONTROLLER, 0)),
        ]
        track = mido.MidiTrack()
        previous_tick = 0
        for seconds, message in sorted(messages, key=lambda timed_message: timed_message[0]):
            tick = round(seconds * TICKS_PER_SECOND)
            track.append(message.copy(time=tick - previous_tick))
            previous_tick = tick
        return mido.MidiFile(tracks=[track])

    def build_channel(
        self,
        channel: int,
        notes: list[Note],
        instrument: Instrument,
        generator: np.random.Generator,
    ) -> list[TimedMessage]:
        messages: list[TimedMessage] = [
            (0, mido.Message("program_change", channel=channel, program=instrument.program)),
            (0, build_control(channel, REVERB_CONTROLLER, REVERB_LEVEL)),
        ]
        for note in trim_repeated_notes(notes):
            mean_velocity = instrument.velocity * self.compute_velocity_scale(note.start_beat)
            note_on = mido.Message(
                "note_on",
                channel=channel,
                note=note.pitch + instrument.transposition,
                velocity=round(generator.normal(mean_velocity, VELOCITY_DEVIATION)),
            )
            is_final = note.end_beat >= self.score.end_beat
            end_seconds = self.end_seconds if is_final else self.convert_to_seconds(note.end_beat)
            messages.append((self.convert_to_seconds(note.start_beat), note_on))
            messages.append((end_seconds, note_on.copy(velocity=0)))
        # Bowed and blown instruments do not decay by themselves.
        for expression in range(127, 20, -1):
            seconds = self.end_seconds - FINAL_DECAY_SECONDS * (expression - 20) / 107
            messages.append((seconds, build_control(channel, EXPRESSION_CONTROLLER, expression)))
        return messages


def build_control(channel: int, controller: int, value: int) -> mido.Message:
    return mido.Message("control_change", channel=channel, control=controller, value=value)


def apply_pedal(notes: list[Note], pedal_beats: float | None) -> list[Note]:
    if pedal_beats is None:
        return notes
    return [
        replace(note, end_beat=math.ceil(note.end_beat / pedal_beats) * pedal_beats)
        for note in notes
    ]


def trim_repeated_notes(notes: list[Note]) -> list[Note]:
    """End each note when its pitch is struck again, because a note-off would silence both."""
    next_start_by_pitch: dict[int, float] = {}
    trimmed_notes = []
    for note in sorted(notes, key=lambda note: note.start_beat, reverse=True):
        end_beat = min(note.end_beat, next_start_by_pitch.get(note.pitch, math.inf))
        trimmed_notes.append(replace(note, end_beat=end_beat))
        next_start_by_pitch[note.pitch] = note.start_beat
    return trimmed_notes[::-1]
