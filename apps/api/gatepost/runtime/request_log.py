"""JSON logs, with an id that ties together the lines of one request."""

import json
import logging
import re
import time
from datetime import UTC, datetime
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

from gatepost.core.logs import format_redacted_traceback

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{16,36}")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        line = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if has_app_context() and "request_id" in g:
            line["requestId"] = g.request_id
        if record.exc_info and record.exc_info[1]:
            line["traceback"] = format_redacted_traceback(record.exc_info[1])
        return json.dumps(line)


def configure_json_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])


def register_request_log(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)


def start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_usable = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_usable else uuid4().hex
    g.start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    duration_ms = round((time.perf_counter() - g.start_time) * 1000, 1)
    fields = {"status": response.status_code, "durationMs": duration_ms}
    # The URL can hold a QR token or a search term, so only its rule is logged.
    logger.info("%s %s", request.method, request.url_rule or "-", extra={"fields": fields})
    return response
