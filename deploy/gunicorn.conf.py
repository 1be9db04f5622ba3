"""Run with `gunicorn --config deploy/gunicorn.conf.py`."""

import os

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
