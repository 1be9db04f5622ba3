import socket

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from gatepost.core.settings import IntegrationSettings
from gatepost.integrations.smtp import SmtpEmailSender
from tests.support.sign_in import verify_code


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def received_emails(replace_integrations):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    handler = RecordingHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=port)
    controller.start()
    settings = IntegrationSettings(
        smtp_host="127.0.0.1", smtp_port=port, smtp_security="none", smtp_from="gate@example.com"
    )
    replace_integrations(email_sender=SmtpEmailSender(settings))
    yield handler.messages
    controller.stop()


def test_code_received_over_smtp_signs_in(client, received_emails):
    client.post("/auth/request-code", json={"identifier": "ada@example.com"})
    [message] = received_emails

    response = verify_code(client, message["To"], message.get_payload()[:6])

    assert response.status_code == 200


def test_line_break_in_a_subject_adds_no_header(runtime, received_emails):
    runtime.integrations.email_sender.send("ada@example.com", "Dues\r\nBcc: x@example.com", "Body")

    assert received_emails[0]["Subject"] == "Dues Bcc: x@example.com"
