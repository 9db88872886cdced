from datetime import UTC, datetime


def get_window_end(now: datetime, duration_seconds: int) -> datetime:
    """Returns the end of the fixed window that contains now. Windows align with midnight UTC."""
    window_index = int(now.timestamp()) // duration_seconds
    return datetime.fromtimestamp((window_index + 1) * duration_seconds, UTC)
