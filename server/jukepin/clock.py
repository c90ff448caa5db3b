from datetime import UTC, datetime


def get_now() -> datetime:
    """Return the current time. Every rule reads this clock, never the database's."""
    return datetime.now(UTC)
