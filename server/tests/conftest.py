from datetime import datetime

import pytest
from django.utils import timezone

from assistant.language_model import get_language_model


@pytest.fixture(autouse=True)
def language_model():
    get_language_model.cache_clear()
    return get_language_model()


@pytest.fixture(autouse=True)
def set_time(monkeypatch):
    """Freezes the clock, so that no test crosses the end of a rate limit window."""

    def set_time(iso_time):
        monkeypatch.setattr(timezone, "now", lambda: datetime.fromisoformat(iso_time))

    set_time("2027-01-09T14:30Z")
    return set_time
