from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from dev.api.fakes.message_log import MessageLog, RecordedMessage


@dataclass
class FakeSmsSender:
    message_log: MessageLog

    def send(self, phone: str, body: str) -> None:
        self.message_log.append_message(RecordedMessage(channel="sms", recipient=phone, body=body))


@dataclass
class FakeEmailSender:
    message_log: MessageLog

    def send(self, address: str, subject: str, body: str) -> None:
        self.message_log.append_message(
            RecordedMessage(channel="email", recipient=address, title=subject, body=body)
        )


@dataclass
class FakePushSender:
    message_log: MessageLog

    def send(
        self,
        user_id: str,
        title: str,
        body: str,
        data: Mapping[str, str],
        *,
        device_tokens: Sequence[str],
    ) -> None:
        self.message_log.append_message(
            RecordedMessage(
                channel="push",
                recipient=user_id,
                title=title,
                body=body,
                data=dict(data),
                device_tokens=list(device_tokens),
            )
        )
