"""How often each kind of sound is drawn, and at what playback speeds."""

from dataclasses import dataclass

from cry_training.corpus import CRY_CATEGORY


@dataclass(frozen=True)
class SoundClass:
    category: str
    weight: float
    speed_range: tuple[float, float] = (0.85, 1.2)


CRIES = [
    SoundClass(CRY_CATEGORY, 50, (0.88, 1.2)),
    # A cry of pain or illness can be an octave higher, and the corpus has few.
    SoundClass(CRY_CATEGORY, 7, (1.2, 1.9)),
]
# Negatives that resemble a cry.
CONFUSABLE_SOUNDS = [
    SoundClass("phone_non_cry", 16),
    SoundClass("child_speech", 6),
    SoundClass("adult_laughter", 7),
    SoundClass("adult_vocalization", 24),
    # Raised pitch and formants imitate the laughter and babble of an infant.
    SoundClass("adult_laughter", 8, (1.2, 1.9)),
    SoundClass("child_speech", 5, (1.2, 1.7)),
    SoundClass("music_vocal", 11, (0.85, 1.7)),
    SoundClass("toy", 2),
    SoundClass("dog", 2),
    SoundClass("rooster", 2),
    SoundClass("cat", 6, (0.65, 1.3)),
    SoundClass("other_animal", 5),
    SoundClass("siren", 2, (0.55, 1.2)),
    SoundClass("synthetic_siren", 4),
    SoundClass("synthetic_tone", 4),
    SoundClass("synthetic_meow", 5),
]
# Negatives that are also mixed into other examples.
BACKGROUNDS = [
    SoundClass("adult_speech", 7),
    SoundClass("child_speech", 3),
    SoundClass("conversation", 2),
    SoundClass("music_vocal", 5, (0.85, 1.5)),
    SoundClass("music_instrumental", 2),
    SoundClass("app_sound", 2),
    SoundClass("home_recording", 2),
    SoundClass("household", 1.5),
    SoundClass("ambient", 1.5),
    SoundClass("machine", 1.5),
]
