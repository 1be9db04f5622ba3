"""Interfaces of the outside services that deliver messages. A sender raises when it fails."""

from collections.abc import Mapping, Sequence
from typing import Protocol


class SmsSender(Protocol):
    def send(self, phone: str, body: str) -> None:
        """Send `body` to the E.164 number `phone`."""


class EmailSender(Protocol):
    def send(self, address: str, subject: str, body: str) -> None:
        """Send the plain text `body` to `address`."""


class PushSender(Protocol):
    def send(
        self,
        user_id: str,
        title: str,
        body: str,
        data: Mapping[str, str],
        *,
        device_tokens: Sequence[str],
    ) -> None:
        """Push to the user's signed-in devices. Each token is `ios:<APNs>` or `android:<FCM>`."""
