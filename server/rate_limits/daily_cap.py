from django.utils import timezone
from rest_framework import status
from rest_framework.exceptions import APIException

from rate_limits.models import RequestCounter
from rate_limits.windows import get_window_end

SECONDS_PER_DAY = 24 * 60 * 60


class DailyCapReachedError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "daily_cap_reached"
    default_detail = "The daily request cap is reached. It resets at midnight UTC."


def enforce_daily_cap(scope: str, limit: int) -> None:
    """Counts one request against the limit that all clients share per UTC day.

    The first request of a day also deletes every expired counter.

    This is not a throttle class: Django REST framework runs every throttle before validation,
    even after one has refused, so throttled and invalid requests would use up the cap.
    """
    expires_at = get_window_end(timezone.now(), SECONDS_PER_DAY)
    request_count = RequestCounter.objects.increment_below_limit(scope, expires_at, limit)
    if request_count is None:
        raise DailyCapReachedError
    if request_count == 1:
        RequestCounter.objects.delete_expired()
