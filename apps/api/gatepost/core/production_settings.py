"""The checks that a production process applies to its environment before it starts."""

import pkgutil
from urllib.parse import urlsplit

from email_validator import validate_email
from pydantic import SecretStr, ValidationError, ValidationInfo, field_validator

from gatepost.core.settings import IntegrationSettings, Settings

MIN_DISTINCT_SECRET_CHARACTERS = 10
LOOPBACK_HOSTS = ("localhost", "127.0.0.1")


class SettingsError(Exception):
    """Stops gunicorn. After a SystemExit it would restart the worker indefinitely."""


class ProductionSettings(Settings, IntegrationSettings):
    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("is too repetitive; generate one with `openssl rand -hex 32`")
        return secret_key

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: str) -> str:
        if (
            not url.startswith("postgres")
            or not urlsplit(url).path.startswith("/")
            or url.endswith("/")
        ):
            raise ValueError("expected postgresql://user:password@host/database")
        return url

    @field_validator("redis_url")
    @classmethod
    def validate_redis_url(cls, url: str) -> str:
        if urlsplit(url).scheme not in ("redis", "rediss"):
            raise ValueError("expected redis://host:port/number")
        return url

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, url: str) -> str:
        if not url.startswith("https://") and urlsplit(url).hostname not in LOOPBACK_HOSTS:
            raise ValueError("must start with https://, because links carry QR tokens")
        return url

    @field_validator("smtp_from")
    @classmethod
    def validate_smtp_from(cls, address: str) -> str:
        validate_email(address, allow_display_name=True, check_deliverability=False)
        return address

    @field_validator("smtp_password")
    @classmethod
    def validate_smtp_password(cls, password: SecretStr, info: ValidationInfo) -> SecretStr:
        if info.data.get("smtp_username") and not password:
            raise ValueError("is required when SMTP_USERNAME is set")
        is_remote = info.data.get("smtp_host") not in LOOPBACK_HOSTS
        if password and is_remote and info.data.get("smtp_security") == "none":
            raise ValueError("would be sent unencrypted; set SMTP_SECURITY to starttls or tls")
        return password

    @field_validator("sms_sender", "push_sender", "payment_gateway")
    @classmethod
    def validate_factory_path(cls, import_path: str | None) -> str | None:
        if import_path:
            try:
                pkgutil.resolve_name(import_path)
            except (ImportError, AttributeError) as error:
                raise ValueError(f"expected an importable module:function ({error})") from error
        return import_path


def load_production_settings() -> ProductionSettings:
    """Read the environment, or raise with one line for each variable that is missing or weak."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SettingsError("\n".join(["Gatepost cannot start:", *problems])) from None
