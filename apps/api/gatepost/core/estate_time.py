"""Calendar rules in an estate's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, zone).astimezone(UTC)


def add_calendar_days(instant: datetime, day_count: int, zone: ZoneInfo) -> datetime:
    """Return the same wall-clock time `day_count` days later, across any clock change."""
    return (instant.astimezone(zone) + timedelta(days=day_count)).astimezone(UTC)


def format_visit_window(valid_from: datetime, valid_to: datetime, zone: ZoneInfo) -> str:
    start, end = valid_from.astimezone(zone), valid_to.astimezone(zone)
    end_date = "" if start.date() == end.date() else f"{end.day} {end:%b}, "
    return f"{start.day} {start:%b}, {start:%H:%M} to {end_date}{end:%H:%M}"
