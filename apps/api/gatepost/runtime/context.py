"""The current app's settings, integrations and database session."""

from dataclasses import dataclass
from typing import cast

from flask import current_app, g
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from gatepost.core.settings import Settings
from gatepost.integrations.container import Integrations
from gatepost.schemas.system import CapabilitiesResponse


@dataclass
class Runtime:
    settings: Settings
    integrations: Integrations
    engine: Engine
    session_factory: sessionmaker[Session]


def get_runtime() -> Runtime:
    return cast(Runtime, current_app.extensions["gatepost"])


def get_integrations() -> Integrations:
    return get_runtime().integrations


def get_secret_key() -> str:
    return get_runtime().settings.secret_key.get_secret_value()


def build_capabilities() -> CapabilitiesResponse:
    runtime = get_runtime()
    return CapabilitiesResponse(
        sms=runtime.integrations.sms_sender is not None,
        push=runtime.integrations.push_sender is not None,
        payment_gateway=runtime.integrations.payment_gateway is not None,
        public_url=runtime.settings.public_url,
    )


def get_db() -> Session:
    """Return the session of the current request, socket event or task."""
    if "db" not in g:
        g.db = get_runtime().session_factory()
    return cast(Session, g.db)


def close_db(_error: BaseException | None) -> None:
    if db := g.pop("db", None):
        db.close()
