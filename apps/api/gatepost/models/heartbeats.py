from gatepost.models.base import Record


class Heartbeat(Record):
    """The time at which a worker ran a task that beat scheduled. Only the latest row is kept."""

    __tablename__ = "heartbeats"
