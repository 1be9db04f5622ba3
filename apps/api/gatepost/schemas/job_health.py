from gatepost.schemas.base import ResponseModel


class JobHealthResponse(ResponseModel):
    heartbeat_age_seconds: int
    # How long the oldest message that is due has waited for a worker.
    outbox_delay_seconds: int
    outbox_count: int
    # Messages that a sender has refused at least once.
    retrying_count: int
