import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from gatepost.core.settings import IntegrationSettings

SMTP_TIMEOUT_SECONDS = 10


class SmtpEmailSender:
    def __init__(self, settings: IntegrationSettings) -> None:
        self.settings = settings

    def send(self, address: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.settings.smtp_from
        message["To"] = address
        # A subject can contain users' text, and a header cannot contain a line break.
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.settings.smtp_host)
        message.set_content(body)
        with self.open_connection() as connection:
            if self.settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.settings.smtp_username:
                password = self.settings.smtp_password.get_secret_value()
                connection.login(self.settings.smtp_username, password)
            connection.send_message(message)

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
