"""How often each kind of sound is drawn, with which label, and at what playback speeds."""

from dataclasses import dataclass
from enum import IntEnum

from cry_training.corpus import CRY_CATEGORY


class Label(IntEnum):
    """The network's outputs. Learning to tell the negatives apart also lowers its cry errors."""

    CRY = 0
    ADULT_SPEECH = 1
    CHILD_SPEECH = 2
    LAUGHTER = 3
    VOCALIZATION = 4
    PHONE_UPLOAD = 5
    TELEVISION = 6
    SINGING = 7
    INSTRUMENT = 8
    APP_SOUND = 9
    CAT = 10
    ANIMAL = 11
    SIREN = 12
    NOISE = 13


@dataclass(frozen=True)
class SoundClass:
    category: str
    label: Label
    weight: float
    speed_range: tuple[float, float] = (0.85, 1.2)


CRIES = [
    SoundClass(CRY_CATEGORY, Label.CRY, 50, (0.88, 1.2)),
    # A cry of pain or illness can be an octave higher, and the corpus has few.
    SoundClass(CRY_CATEGORY, Label.CRY, 9, (1.2, 1.9)),
    # Without these, the network would reject a synthetic negative for being synthetic.
    SoundClass("resynthesized_cry", Label.CRY, 6, (0.95, 1.08)),
    SoundClass("synthetic_cry", Label.CRY, 2, (0.9, 1.1)),
]
# Negatives that resemble a cry.
CONFUSABLE_SOUNDS = [
    SoundClass("phone_non_cry", Label.PHONE_UPLOAD, 16),
    SoundClass("child_speech", Label.CHILD_SPEECH, 6),
    SoundClass("adult_laughter", Label.LAUGHTER, 7),
    SoundClass("adult_vocalization", Label.VOCALIZATION, 24),
    # Raised pitch and formants imitate the laughter and babble of an infant.
    SoundClass("adult_laughter", Label.LAUGHTER, 8, (1.2, 1.9)),
    SoundClass("child_speech", Label.CHILD_SPEECH, 5, (1.2, 1.7)),
    SoundClass("adult_speech", Label.TELEVISION, 4, (0.9, 1.3)),
    SoundClass("child_speech", Label.TELEVISION, 4, (0.9, 1.3)),
    SoundClass("music_vocal", Label.SINGING, 16, (0.9, 1.8)),
    SoundClass("app_sound", Label.APP_SOUND, 5),
    SoundClass("cat", Label.CAT, 6, (0.65, 1.3)),
    SoundClass("synthetic_meow", Label.CAT, 5),
    SoundClass("toy", Label.ANIMAL, 2),
    SoundClass("dog", Label.ANIMAL, 2),
    SoundClass("rooster", Label.ANIMAL, 2),
    SoundClass("other_animal", Label.ANIMAL, 5, (0.6, 1.7)),
    SoundClass("siren", Label.SIREN, 2, (0.55, 1.2)),
    SoundClass("synthetic_siren", Label.SIREN, 4),
    SoundClass("synthetic_tone", Label.SIREN, 4),
]
# Negatives that are also mixed into other examples.
BACKGROUNDS = [
    SoundClass("adult_speech", Label.ADULT_SPEECH, 7),
    SoundClass("conversation", Label.ADULT_SPEECH, 2),
    SoundClass("child_speech", Label.CHILD_SPEECH, 3),
    SoundClass("adult_speech", Label.TELEVISION, 1.5, (0.9, 1.3)),
    SoundClass("child_speech", Label.TELEVISION, 1.5, (0.9, 1.3)),
    SoundClass("music_vocal", Label.SINGING, 5, (0.85, 1.7)),
    SoundClass("music_instrumental", Label.INSTRUMENT, 2, (0.7, 1.5)),
    SoundClass("app_sound", Label.APP_SOUND, 2),
    SoundClass("home_recording", Label.NOISE, 2),
    SoundClass("household", Label.NOISE, 1.5, (0.7, 1.5)),
    SoundClass("ambient", Label.NOISE, 1.5),
    SoundClass("machine", Label.NOISE, 1.5, (0.7, 1.5)),
]
# What plays behind the voice of a television.
TELEVISION_MUSIC = [
    SoundClass("music_vocal", Label.SINGING, 4, (0.9, 1.8)),
    SoundClass("music_instrumental", Label.INSTRUMENT, 1, (0.8, 1.4)),
]
