from datetime import timedelta
from functools import partial

import pytest

from gatepost.services.records import acquire_advisory_lock
from gatepost.services.sign_in_codes import IP_FAILURE_LIMIT, IP_REQUEST_LIMIT, issue_code
from gatepost.tasks.auth import delete_expired_credentials
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.responses import get_error, sort_status_codes
from tests.support.sign_in import build_wrong_code, create_session, request_code, verify_code

EMAIL = "ada@example.com"


def submit_wrong_codes(client, message_log, identifier, attempt_count):
    """Request a code, fail `attempt_count` times, and return the correct code."""
    code = request_code(client, message_log, identifier)
    for _ in range(attempt_count):
        verify_code(client, identifier, build_wrong_code(code))
    return code


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, (200, None)), (5, (429, "signInLocked"))]
)
def test_fifth_wrong_code_locks_the_identifier(client, message_log, failure_count, expected):
    code = submit_wrong_codes(client, message_log, EMAIL, failure_count)

    assert get_error(verify_code(client, EMAIL, code)) == expected


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(899, 429), (900, 200)])
def test_lock_lasts_fifteen_minutes(client, message_log, clock, elapsed_seconds, expected):
    submit_wrong_codes(client, message_log, EMAIL, 5)
    clock.shift(elapsed_seconds)

    response = verify_code(client, EMAIL, request_code(client, message_log, EMAIL))

    assert response.status_code == expected


def test_resend_keeps_the_wrong_code_count(client, message_log):
    submit_wrong_codes(client, message_log, EMAIL, 3)

    code = submit_wrong_codes(client, message_log, EMAIL, 2)

    assert get_error(verify_code(client, EMAIL, code)) == (429, "signInLocked")


def test_sign_in_restarts_the_wrong_code_count(client, message_log):
    verify_code(client, EMAIL, submit_wrong_codes(client, message_log, EMAIL, 4))

    code = submit_wrong_codes(client, message_log, EMAIL, 4)

    assert verify_code(client, EMAIL, code).status_code == 200


def test_sign_in_keeps_the_wrong_code_count_of_another_identifier(client, message_log):
    submit_wrong_codes(client, message_log, EMAIL, 4)
    create_session(client, message_log, "bola@example.com")

    code = submit_wrong_codes(client, message_log, EMAIL, 1)

    assert get_error(verify_code(client, EMAIL, code)) == (429, "signInLocked")


def test_beat_task_keeps_an_unexpired_lock(client, message_log, run_task):
    code = submit_wrong_codes(client, message_log, EMAIL, 5)

    run_task(delete_expired_credentials)

    assert get_error(verify_code(client, EMAIL, code)) == (429, "signInLocked")


def test_only_five_concurrent_wrong_codes_are_compared(client, message_log):
    wrong_code = build_wrong_code(request_code(client, message_log, EMAIL))

    responses = run_concurrently([partial(verify_code, client, EMAIL, wrong_code)] * 8)

    assert sort_status_codes(responses) == [401] * 5 + [429] * 3


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(20, 429), (21, 200)])
def test_fifteen_wrong_codes_lock_the_identifier_for_a_day(
    client, message_log, clock, elapsed_hours, expected
):
    for _ in range(3):
        submit_wrong_codes(client, message_log, EMAIL, 5)
        clock.shift(timedelta(hours=1))
    clock.shift(timedelta(hours=elapsed_hours))

    response = verify_code(client, EMAIL, request_code(client, message_log, EMAIL))

    assert response.status_code == expected


@pytest.mark.parametrize(("last_failure_count", "expected"), [(3, 200), (4, 429)])
def test_hundredth_wrong_code_locks_the_ip_address(
    client, message_log, last_failure_count, expected
):
    for index in range(24):
        submit_wrong_codes(client, message_log, f"person{index}@example.com", 4)

    code = submit_wrong_codes(client, message_log, EMAIL, last_failure_count)

    assert verify_code(client, EMAIL, code).status_code == expected


def test_ip_address_limit_counts_concurrent_wrong_codes(db, client, message_log):
    code = request_code(client, message_log, EMAIL)
    acquire_advisory_lock(db, "127.0.0.1")
    for _ in range(100):
        IP_FAILURE_LIMIT.record_event(db, "127.0.0.1", NOW)

    response = run_during_transaction(db, partial(verify_code, client, EMAIL, code))

    assert get_error(response) == (429, "signInLocked")


@pytest.mark.usefixtures("estate")
def test_sixth_code_request_in_any_spelling_is_rate_limited(client):
    spellings = ["0803 555 0142", "+234 0803 555 0142", "2348035550142"] * 2

    responses = [client.post("/auth/request-code", json={"identifier": text}) for text in spellings]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert responses[-1].headers["Retry-After"] == "3600"


def test_request_limit_counts_concurrent_code_requests(db, client):
    for _ in range(5):
        issue_code(db, "secret-key", EMAIL, "127.0.0.1", NOW)

    response = run_during_transaction(
        db, partial(client.post, "/auth/request-code", json={"identifier": EMAIL})
    )

    assert get_error(response) == (429, "rateLimited")


@pytest.mark.parametrize(("request_count", "expected"), [(999, 204), (1000, 429)])
def test_ip_address_may_request_a_thousand_codes_an_hour(db, client, request_count, expected):
    for _ in range(request_count):
        IP_REQUEST_LIMIT.record_event(db, "127.0.0.1", NOW)
    db.commit()

    assert client.post("/auth/request-code", json={"identifier": EMAIL}).status_code == expected


def test_two_hundred_users_sign_in_from_one_ip_address(client, message_log):
    responses = [
        create_session(client, message_log, f"person{index}@example.com") for index in range(200)
    ]

    assert sort_status_codes(responses) == [200] * 200
