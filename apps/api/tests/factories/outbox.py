from datetime import timedelta

from gatepost.models.outbox import Channel, OutboxMessage
from tests.factories.base import RecordFactory
from tests.support.clock import NOW


class OutboxMessageFactory(RecordFactory):
    class Meta:
        model = OutboxMessage

    channel = Channel.SMS
    recipient = "+2348055550177"
    body = "Hello"
    next_attempt_at = NOW
    expires_at = NOW + timedelta(days=30)
