from concurrent.futures import ThreadPoolExecutor, wait
from threading import Barrier

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.01
IS_BLOCKING = text("""
    SELECT count(*) > 0 FROM pg_locks
    WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
""")


def run_concurrently(functions):
    """Start each function in its own thread at the same instant, and return the results."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


def wait_until_blocked(db, future):
    """Return once `future` waits for a lock that `db` holds, or is done."""
    while not future.done() and not db.scalar(IS_BLOCKING):
        wait([future], timeout=POLL_INTERVAL_SECONDS)


def run_during_transaction(db, function):
    """Return the result of `function`. Commit `db` once `function` waits for its lock, or ends."""
    db.flush()
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(function)
        wait_until_blocked(db, future)
        db.commit()
        return future.result()
