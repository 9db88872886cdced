from datetime import datetime

from django.db import connection, models
from django.utils import timezone

# The ORM's upsert (bulk_create) supports neither an increment nor a condition.
INCREMENT_BELOW_LIMIT_SQL = """
    INSERT INTO rate_limits_requestcounter AS counter (key, expires_at, request_count)
    SELECT %(key)s, %(expires_at)s, 1 WHERE %(limit)s > 0
    ON CONFLICT (key, expires_at) DO UPDATE SET request_count = counter.request_count + 1
    WHERE counter.request_count < %(limit)s
    RETURNING request_count
"""


class RequestCounterManager(models.Manager["RequestCounter"]):
    def increment_below_limit(self, key: str, expires_at: datetime, limit: int) -> int | None:
        """Counts one request and returns the new count, or None if the count has reached limit.

        The comparison and the increment are one statement, so concurrent callers cannot overshoot.
        """
        with connection.cursor() as cursor:
            cursor.execute(
                INCREMENT_BELOW_LIMIT_SQL, {"key": key, "expires_at": expires_at, "limit": limit}
            )
            row = cursor.fetchone()
        return row[0] if row else None

    def delete_expired(self) -> None:
        self.filter(expires_at__lte=timezone.now()).delete()


class RequestCounter(models.Model):
    """Requests admitted for one key in the fixed window that ends at expires_at."""

    key = models.CharField(max_length=100)
    expires_at = models.DateTimeField(db_index=True)
    request_count = models.PositiveIntegerField(default=0)

    objects = RequestCounterManager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["key", "expires_at"], name="unique_counter_window")
        ]

    def __str__(self) -> str:
        return f"{self.key}: {self.request_count}"
