"""JSON logs, with an id that correlates the lines of one request."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

from gatepost.core.logs import JsonFormatter

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{16,36}")


def add_request_id(record: logging.LogRecord) -> bool:
    if has_app_context() and "request_id" in g:
        record.fields = {**getattr(record, "fields", {}), "requestId": g.request_id}
    return True


def configure_json_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.captureWarnings(capture=True)
    # At INFO, an integration's HTTP library can log URLs that hold phone numbers.
    logging.getLogger("gatepost").setLevel(logging.INFO)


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
