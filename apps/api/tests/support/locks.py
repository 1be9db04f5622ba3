from concurrent.futures import ThreadPoolExecutor, wait

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.01
IS_BLOCKING = text("""
    SELECT EXISTS (
        SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
    )
""")


def commit_during_request(db, send_request):
    """Commit `db` once `send_request` waits for one of its locks, and return the response."""
    db.flush()
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(send_request)
        while not (future.done() or db.scalar(IS_BLOCKING)):
            wait([future], timeout=POLL_INTERVAL_SECONDS)
        db.commit()
        return future.result()
