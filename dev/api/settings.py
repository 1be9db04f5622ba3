import os
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from gatepost.core.settings import Settings

REPOSITORY_ROOT = Path(__file__).parents[2]
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/gatepost_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
API_HOST = os.environ.get("API_HOST", "127.0.0.1")
API_PORT = os.environ.get("API_PORT", "8000")
DEV_SECRET_KEY = "development-secret-key-that-protects-nothing"


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def get_state_directory(database_url: str) -> Path:
    """Return the directory for the uploads and the fakes' files that go with one database."""
    return REPOSITORY_ROOT / ".dev-state" / get_database_name(database_url)


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        # The benchmarks load their datasets, and a debugger pauses, on this app's connections.
        database_timeout_seconds=3600,
        redis_url=REDIS_URL,
        redis_key_prefix=get_database_name(database_url),
        secret_key=SecretStr(DEV_SECRET_KEY),
        public_url=os.environ.get("PUBLIC_URL", f"http://{API_HOST}:{API_PORT}"),
        upload_directory=get_state_directory(database_url) / "uploads",
    )
