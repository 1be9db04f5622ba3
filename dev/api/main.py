"""Development entry point for gunicorn and Celery."""

import logging

from dev.api.app import create_dev_app
from dev.api.settings import DATABASE_URL
from gatepost.runtime.task_queue import get_celery

logging.basicConfig(level=logging.INFO, format="%(message)s")

app = create_dev_app(DATABASE_URL)
celery = get_celery(app)
