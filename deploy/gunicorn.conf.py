"""Run with `gunicorn --config deploy/gunicorn.conf.py`."""

import logging
import os
import re

from gunicorn.config import Config
from gunicorn.glogging import Logger

from gatepost.core.logs import JsonFormatter

# These messages go on to quote a URL or a header, which can hold a token.
REQUEST_ERROR_PREFIX = re.compile(r"Error handling request|Invalid request")


class RedactingFormatter(JsonFormatter):
    def format(self, record: logging.LogRecord) -> str:
        if prefix := REQUEST_ERROR_PREFIX.match(record.getMessage()):
            record.msg, record.args = prefix.group(), ()
        return super().format(record)


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        for handler in self.error_log.handlers:
            handler.setFormatter(RedactingFormatter())


wsgi_app = "gatepost.wsgi:app"
bind = os.environ.get("BIND_ADDRESS", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"
# Each phone holds a socket. At the default of 1,000, open sockets would block requests.
worker_connections = 10_000
# Preloading would import psycopg before gevent's patching, and each query would block the worker.
preload_app = False
# Longer than nginx's upstream keepalive_timeout, so that nginx closes an idle connection first.
keepalive = 75
# Sockets never finish by themselves, so a restart waits this long for requests only.
graceful_timeout = 10
control_socket_disable = True
logger_class = JsonLogger
