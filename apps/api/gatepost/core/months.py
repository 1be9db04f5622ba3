from calendar import monthrange
from datetime import date


def add_months(start: date, month_count: int, *, day: int) -> date:
    """Return `day` of the month `month_count` after `start`, or a shorter month's last day."""
    year, month_index = divmod(start.year * 12 + start.month - 1 + month_count, 12)
    _, last_day = monthrange(year, month_index + 1)
    return date(year, month_index + 1, min(day, last_day))
