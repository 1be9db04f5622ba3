"""Writes that are authenticated before a suspension commits, and would commit after it."""

from functools import partial
from uuid import uuid4

import pytest

from gatepost.models.users import UserStatus
from tests.factories.entry_requests import EntryRequestFactory
from tests.support.concurrency import run_during_transaction
from tests.support.entry_requests import post_answer
from tests.support.household_staff import register_staff
from tests.support.invites import build_invite_body
from tests.support.responses import get_error


@pytest.fixture
def send_during_suspension(db):
    def suspend_and_send(user, send_request):
        user.status = UserStatus.SUSPENDED
        return run_during_transaction(db, send_request)

    return suspend_and_send


def test_resident_cannot_create_an_invite(send_during_suspension, resident, resident_client):
    send_request = partial(resident_client.post, "/invites", json=build_invite_body())

    assert get_error(send_during_suspension(resident, send_request)) == (403, "accountNotVerified")


def test_resident_cannot_register_staff(send_during_suspension, resident, resident_client):
    send_request = partial(register_staff, resident_client)

    assert get_error(send_during_suspension(resident, send_request)) == (403, "accountNotVerified")


def test_resident_cannot_add_a_vehicle(send_during_suspension, resident, resident_client):
    send_request = partial(resident_client.post, "/vehicles", json={"id": uuid4(), "plate": "A1"})

    assert get_error(send_during_suspension(resident, send_request)) == (403, "accountNotVerified")


def test_resident_cannot_answer_an_entry_request(send_during_suspension, resident, resident_client):
    entry_request = EntryRequestFactory(resident=resident)
    send_request = partial(post_answer, resident_client, entry_request.id, "approved")

    assert get_error(send_during_suspension(resident, send_request)) == (403, "accountNotVerified")


def test_guard_cannot_start_a_shift(send_during_suspension, guard, guard_client):
    send_request = partial(guard_client.post, "/shifts", json={"id": uuid4()})

    assert get_error(send_during_suspension(guard, send_request)) == (403, "accountNotVerified")
