from gatepost.models.base import Record


class Heartbeat(Record):
    """Proof that beat scheduled a task and a worker ran it. Only the latest row is kept."""

    __tablename__ = "heartbeats"
