"""Production entry point: `gunicorn gatepost.wsgi:app` and `celery -A gatepost.wsgi:celery`."""

import gc
import logging

from gatepost.app import create_app
from gatepost.core.settings import IntegrationSettings, Settings
from gatepost.integrations.container import load_integrations
from gatepost.runtime.task_queue import get_celery

logging.basicConfig(level=logging.INFO)

settings = Settings()
app = create_app(settings, load_integrations(IntegrationSettings(), settings.upload_directory))
celery = get_celery(app)

# Start-up objects live as long as the process; excluding them shortens each full collection.
gc.freeze()
