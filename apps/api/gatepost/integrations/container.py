import pkgutil
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from gatepost.core.settings import IntegrationSettings
from gatepost.integrations.file_storage import DirectoryFileStorage, FileStorage
from gatepost.integrations.payment_gateway import PaymentGateway
from gatepost.integrations.senders import EmailSender, PushSender, SmsSender
from gatepost.integrations.smtp import SmtpEmailSender


@dataclass(frozen=True)
class Integrations:
    """The outside services that an entry point passes to `create_app`. None disables one."""

    file_storage: FileStorage
    email_sender: EmailSender
    sms_sender: SmsSender | None
    push_sender: PushSender | None
    payment_gateway: PaymentGateway | None


def load_integrations(settings: IntegrationSettings, upload_directory: Path) -> Integrations:
    return Integrations(
        file_storage=DirectoryFileStorage(upload_directory),
        email_sender=SmtpEmailSender(settings),
        sms_sender=call_factory(settings.sms_sender),
        push_sender=call_factory(settings.push_sender),
        payment_gateway=call_factory(settings.payment_gateway),
    )


def call_factory(import_path: str | None) -> Any:  # noqa: ANN401 - the operator's code is untyped
    return pkgutil.resolve_name(import_path)() if import_path else None
