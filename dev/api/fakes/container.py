from dev.api.fakes.message_log import MessageLog
from dev.api.fakes.payment_gateway import FakePaymentGateway
from dev.api.fakes.senders import FakeEmailSender, FakePushSender, FakeSmsSender
from gatepost.core.settings import Settings
from gatepost.integrations.container import Integrations
from gatepost.integrations.file_storage import DirectoryFileStorage


def create_fake_integrations(settings: Settings) -> Integrations:
    message_log = MessageLog(settings)
    return Integrations(
        file_storage=DirectoryFileStorage(settings.upload_directory),
        email_sender=FakeEmailSender(message_log),
        sms_sender=FakeSmsSender(message_log),
        push_sender=FakePushSender(message_log),
        payment_gateway=FakePaymentGateway(settings),
    )
