from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
# A longer address would push the invite SMS past one segment.
MAX_PUBLIC_URL_LENGTH = 50

PublicUrl = Annotated[
    str,
    Field(pattern=r"^https?://[A-Za-z0-9.:/_-]+$", max_length=MAX_PUBLIC_URL_LENGTH),
    AfterValidator(lambda url: url.rstrip("/")),
]


class DatabaseSettings(BaseSettings):
    """The settings that the command line needs. Each field is an environment variable."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str


class Settings(DatabaseSettings):
    database_timeout_seconds: int = Field(default=5, ge=1)
    redis_url: str
    redis_key_prefix: str = "gatepost"
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    public_url: PublicUrl
    upload_directory: Path
    trusted_proxy_count: int = Field(default=0, ge=0)


class IntegrationSettings(BaseSettings):
    model_config = DatabaseSettings.model_config

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_from: str
    # Each names a factory as `module:function`. An unset one disables the integration.
    sms_sender: str | None = None
    push_sender: str | None = None
    payment_gateway: str | None = None
