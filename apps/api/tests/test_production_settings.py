import pytest

from gatepost.core.production_settings import SettingsError, load_production_settings

REQUIRED_SETTINGS = {
    "DATABASE_URL": "postgresql://gatepost:password@db.example.com/gatepost",
    "REDIS_URL": "redis://redis.example.com:6379/0",
    "SECRET_KEY": "0123456789abcdef" * 2,
    "PUBLIC_URL": "https://gate.example.com",
    "UPLOAD_DIRECTORY": "/var/lib/gatepost",
    "SMTP_HOST": "smtp.example.com",
    "SMTP_FROM": "Palm Grove <gate@example.com>",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in REQUIRED_SETTINGS.items():
        monkeypatch.setenv(name, value)


def test_optional_integration_is_disabled_by_default():
    assert load_production_settings().sms_sender is None


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SettingsError, match=f"{name}: Field required"):
        load_production_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "changeme" * 4),
        ("DATABASE_URL", "sqlite:///gatepost.db"),
        ("DATABASE_URL", "postgresql://db.example.com"),
        ("REDIS_URL", "redis.example.com"),
        ("PUBLIC_URL", "http://gate.example.com"),
        ("SMTP_FROM", "nobody"),
    ],
)
def test_weak_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=name) as error_info:
        load_production_settings()

    assert value not in str(error_info.value)


def test_smtp_username_requires_a_password(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "gatepost")

    with pytest.raises(SettingsError, match=r"SMTP_PASSWORD: .* is required"):
        load_production_settings()


def test_smtp_password_requires_encryption_to_a_remote_host(monkeypatch):
    monkeypatch.setenv("SMTP_PASSWORD", "password")
    monkeypatch.setenv("SMTP_SECURITY", "none")

    with pytest.raises(SettingsError, match="set SMTP_SECURITY"):
        load_production_settings()


@pytest.mark.parametrize("import_path", ["missing_module:create_sender", "gatepost:create_sender"])
def test_factory_that_cannot_be_imported_is_named(monkeypatch, import_path):
    monkeypatch.setenv("SMS_SENDER", import_path)

    with pytest.raises(SettingsError, match="SMS_SENDER"):
        load_production_settings()
