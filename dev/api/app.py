import re

from apiflask import APIFlask
from flask_cors import CORS

from dev.api.fakes.container import create_fake_integrations
from dev.api.settings import build_dev_settings
from gatepost.app import create_app
from gatepost.core.modules import import_submodules

# The browser preview runs on another local port. Other sites must not reach the /dev routes.
PREVIEW_ORIGIN = re.compile(r"^http://(localhost|127\.0\.0\.1):\d+$")


def create_dev_app(database_url: str) -> APIFlask:
    """Return the real app with fake integrations and the /dev routes."""
    settings = build_dev_settings(database_url)
    app = create_app(settings, create_fake_integrations(settings))
    for module in import_submodules("dev.api.routes"):
        app.register_blueprint(module.blueprint)
    CORS(app, origins=PREVIEW_ORIGIN, expose_headers=["Retry-After", "Date"], max_age=600)
    return app
