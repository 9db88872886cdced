from datetime import date
from ipaddress import IPv6Address, IPv6Network

from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from rate_limits.models import RequestCounter
from rate_limits.windows import get_window_end


def normalize_address(address: str) -> str:
    """Reduces an IPv6 address to its /64 network, all of which one subscriber controls."""
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((int(ipv6_address), 64), strict=False))


def hash_address(address: str, day: date) -> str:
    """Returns an HMAC keyed by SECRET_KEY and day, so stored keys cannot be linked across days."""
    key_salt = f"rate_limits:{day.isoformat()}"
    return salted_hmac(key_salt, normalize_address(address), algorithm="sha256").hexdigest()


class ClientRateThrottle(SimpleRateThrottle):
    """Limits each client address to the rate configured for the subclass's scope.

    The base class counts in the cache, which is per process and not atomic.
    """

    num_requests: int
    duration: int

    def allow_request(self, request: Request, view: APIView) -> bool:
        now = timezone.now()
        key = f"{self.scope}:{hash_address(self.get_ident(request), now.date())}"
        expires_at = get_window_end(now, self.duration)
        request_count = RequestCounter.objects.increment_below_limit(
            key, expires_at, self.num_requests
        )
        return request_count is not None

    def wait(self) -> float:
        now = timezone.now()
        return (get_window_end(now, self.duration) - now).total_seconds()
