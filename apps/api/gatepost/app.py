from functools import partial
from importlib.metadata import version

from apiflask import APIFlask
from flask import Response
from flask_jwt_extended import JWTManager
from jwt import Key
from werkzeug.middleware.proxy_fix import ProxyFix

from gatepost.core.modules import import_submodules
from gatepost.core.settings import Settings
from gatepost.integrations.container import Integrations
from gatepost.runtime.context import close_db, create_runtime
from gatepost.runtime.error_handlers import register_error_handlers
from gatepost.runtime.openapi import process_document
from gatepost.runtime.realtime import create_socketio
from gatepost.runtime.request_log import register_request_log
from gatepost.runtime.task_queue import create_celery
from gatepost.sockets.handlers import register_socket_handlers

MAX_JSON_BYTES = 256 * 1024
# A token can reach an API machine whose clock is behind the issuer's.
MAX_CLOCK_SKEW_SECONDS = 60


def create_app(settings: Settings, integrations: Integrations) -> APIFlask:
    app = APIFlask("gatepost", title="Gatepost API", version=version("gatepost"), docs_path=None)
    app.config.update(
        JWT_SECRET_KEY=Key.load(settings.secret_key.get_secret_value(), "HS256"),
        JWT_DECODE_LEEWAY=MAX_CLOCK_SKEW_SECONDS,
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        # `process_document` adds the one error response that replaces these three.
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    # Flask documents this assignment as the way to add middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    JWTManager(app)

    app.extensions["gatepost"] = create_runtime(settings, integrations)
    app.teardown_appcontext(close_db)

    register_error_handlers(app)
    app.after_request(add_security_headers)
    register_request_log(app)
    app.spec_processor(partial(process_document, app))
    for module in import_submodules("gatepost.routes"):
        app.register_blueprint(module.blueprint)

    register_socket_handlers(app, create_socketio(app, settings))
    import_submodules("gatepost.tasks")
    app.extensions["celery"] = create_celery(app, settings)
    return app


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
