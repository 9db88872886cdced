from dev.settings import *  # noqa: F403
from dev.settings import REST_FRAMEWORK

LANGUAGE_MODEL = {"BACKEND": "tests.fakes.FakeLanguageModel", "OPTIONS": {}}
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] = {"assistant": "3/hour", "attribution": "3/day"}
ASSISTANT_DAILY_CAP = 100
ATTRIBUTION_DAILY_CAP = 100
