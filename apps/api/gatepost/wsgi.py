"""Production entry point: `gunicorn gatepost.wsgi:app` and `celery -A gatepost.wsgi:celery`."""

import gc

from gatepost.app import create_app
from gatepost.core.production_settings import load_production_settings
from gatepost.integrations.container import load_integrations
from gatepost.runtime.request_log import configure_json_logging
from gatepost.runtime.task_queue import get_celery

configure_json_logging()
settings = load_production_settings()
app = create_app(settings, load_integrations(settings, settings.upload_directory))
celery = get_celery(app)

# Start-up objects live as long as the process; excluding them shortens each full collection.
gc.freeze()
