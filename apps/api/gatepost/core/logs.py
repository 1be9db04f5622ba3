import json
import logging
import traceback
from datetime import UTC, datetime


def format_redacted_traceback(error: BaseException) -> str:
    """Return the stack and type of `error` without its message, which can quote user data."""
    return "".join([*traceback.format_tb(error.__traceback__), type(error).__qualname__])


class JsonFormatter(logging.Formatter):
    """Writes one JSON object a line, with the items of the record's `fields` attribute."""

    def format(self, record: logging.LogRecord) -> str:
        line = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            line["traceback"] = format_redacted_traceback(record.exc_info[1])
        return json.dumps(line)
