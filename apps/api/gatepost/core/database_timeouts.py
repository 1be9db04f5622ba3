"""Limits on how long a process and PostgreSQL wait for each other."""

from dataclasses import dataclass
from typing import TypeVar

import psycopg
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus

ResultT = TypeVar("ResultT")

# A responsive server cancels a slow statement first, which keeps the connection usable.
RESPONSE_MARGIN_SECONDS = 0.5


@dataclass(frozen=True)
class DatabaseTimeouts:
    """As in PostgreSQL, 0 disables a timeout."""

    statement_seconds: int = 0
    # Releases the locks of a process that froze, or lost its network, in a transaction.
    idle_transaction_seconds: int = 0

    @property
    def response_seconds(self) -> float | None:
        return self.statement_seconds + RESPONSE_MARGIN_SECONDS if self.statement_seconds else None

    @property
    def server_options(self) -> str:
        return (
            f"-c statement_timeout={self.statement_seconds}s "
            f"-c idle_in_transaction_session_timeout={self.idle_transaction_seconds}s"
        )


NO_TIMEOUTS = DatabaseTimeouts()


class TimeoutConnection(psycopg.Connection):
    """Adds the read timeout that libpq lacks. A frozen server enforces no `statement_timeout`."""

    response_timeout_seconds: float | None = None

    def wait(
        self, gen: PQGen[ResultT], interval: float = 0.1, timeout: float | None = None
    ) -> ResultT:
        try:
            return super().wait(gen, interval, timeout or self.response_timeout_seconds)
        except psycopg.OperationalError:
            # The late response would otherwise be read as that of the next statement.
            if self.info.transaction_status is TransactionStatus.ACTIVE:
                self.close()
            raise
