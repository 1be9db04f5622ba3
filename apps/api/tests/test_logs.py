import logging
from unittest.mock import Mock

import pytest

from gatepost.tasks.outbox import deliver_outbox
from tests.factories.invites import InviteFactory
from tests.support.invites import build_invite_body
from tests.support.senders import FailingSender


@pytest.fixture(autouse=True)
def info_log_level(caplog):
    caplog.set_level(logging.INFO)


def test_request_log_omits_the_qr_token(client, caplog):
    invite = InviteFactory()

    client.get(f"/p/{invite.qr_token}")

    assert "/p/<qr_token>" in caplog.text
    assert invite.qr_token not in caplog.text


def test_failed_sign_in_delivery_logs_no_phone_number(client, replace_integrations, caplog):
    replace_integrations(sms_sender=FailingSender())

    client.post("/auth/request-code", json={"identifier": "+2348035550142"})

    assert "delivery failed" in caplog.text
    assert "8035550142" not in caplog.text


def test_failed_invite_sms_logs_no_passcode(
    resident_client, replace_integrations, run_task, caplog
):
    replace_integrations(sms_sender=FailingSender())
    invite = resident_client.post("/invites", json=build_invite_body(guestPhone="08055550177")).json

    run_task(deliver_outbox)

    assert "delivery failed" in caplog.text
    assert invite["code"] not in caplog.text


def test_unhandled_exception_logs_its_type_without_its_message(
    resident_client, monkeypatch, caplog
):
    monkeypatch.setattr(
        "gatepost.services.invites.list_invites", Mock(side_effect=KeyError("004217"))
    )

    resident_client.get("/invites")

    assert "KeyError" in caplog.text
    assert "004217" not in caplog.text
