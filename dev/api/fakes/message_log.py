from uuid import UUID, uuid4

from pydantic import BaseModel, Field

from dev.api.settings import get_state_directory
from gatepost.core.settings import Settings


class RecordedMessage(BaseModel):
    id: UUID = Field(default_factory=uuid4)
    channel: str
    recipient: str
    title: str = ""
    body: str
    data: dict[str, str] = {}
    device_tokens: list[str] = Field(default=[], serialization_alias="deviceTokens")


class MessageLog:
    """What the fake senders sent. It is a file, because the API and the worker both write it."""

    def __init__(self, settings: Settings) -> None:
        self.path = get_state_directory(settings.database_url) / "messages.jsonl"

    def append_message(self, message: RecordedMessage) -> None:
        with self.path.open("ab") as file:
            file.write(f"{message.model_dump_json()}\n".encode())

    def list_messages(self, recipient: str | None = None) -> list[RecordedMessage]:
        """Return the messages to `recipient`, or to anyone, newest first."""
        lines = self.path.read_bytes().splitlines() if self.path.exists() else []
        messages = [RecordedMessage.model_validate_json(line) for line in reversed(lines)]
        return [message for message in messages if recipient in (None, message.recipient)]

    def clear_messages(self) -> None:
        self.path.unlink(missing_ok=True)
