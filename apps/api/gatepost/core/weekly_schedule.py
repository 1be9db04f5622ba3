"""Daily hours on chosen weekdays, as wall-clock times in one zone."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import count, islice
from zoneinfo import ZoneInfo


@dataclass(frozen=True)
class TimeWindow:
    start: datetime
    end: datetime


@dataclass(frozen=True)
class WeeklySchedule:
    # ISO numbers, Monday being 1. A window belongs to the weekday on which it starts.
    weekdays: list[int]
    start_time: time
    # On the next day, unless it is after `start_time`.
    end_time: time
    zone: ZoneInfo

    def build_window(self, day: date) -> TimeWindow:
        end_day = day if self.end_time > self.start_time else day + timedelta(days=1)
        return TimeWindow(
            datetime.combine(day, self.start_time, self.zone).astimezone(UTC),
            datetime.combine(end_day, self.end_time, self.zone).astimezone(UTC),
        )

    def list_next_windows(self, instant: datetime, window_count: int) -> list[TimeWindow]:
        """Return the first `window_count` windows that end after `instant`."""
        today = instant.astimezone(self.zone).date()
        days = (today + timedelta(days=offset) for offset in count(-1))
        windows = (self.build_window(day) for day in days if day.isoweekday() in self.weekdays)
        return list(islice((window for window in windows if window.end > instant), window_count))
