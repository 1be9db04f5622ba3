import re
from functools import partial

from gatepost.tasks.outbox import deliver_outbox
from tests.factories.estates import EstateFactory
from tests.factories.users import ResidentFactory
from tests.support.concurrency import run_concurrently
from tests.support.invites import build_invite_body
from tests.support.responses import get_error

GUEST_PHONE = "0805 555 0177"


def test_sms_transliterates_the_hosts_name(create_client, run_task, message_log):
    client = create_client(ResidentFactory(name="Adébáyọ̀ O’Neil"))
    invite = client.post("/invites", json=build_invite_body(guestPhone=GUEST_PHONE)).json

    run_task(deliver_outbox)

    [sms] = message_log.list_messages("+2348055550177")
    assert sms.body == (
        "Adebayo O'Neil invites you to Palm Grove Estate. "
        f"Gate code {invite['code']}. https://gate.example.com/p/{invite['qrToken']}"
    )


def test_longest_sms_is_one_gsm7_segment(
    create_client, run_task, message_log, runtime, monkeypatch
):
    monkeypatch.setattr(runtime.settings, "public_url", "https://".ljust(50, "a"))
    client = create_client(ResidentFactory(name="`[深]" * 20, estate=EstateFactory(name="€" * 80)))
    invite = client.post("/invites", json=build_invite_body(guestPhone=GUEST_PHONE)).json

    run_task(deliver_outbox)

    [sms] = message_log.list_messages()
    assert re.fullmatch(r"[A-Za-z0-9 .:/]{1,160}", sms.body)
    assert sms.body.endswith(invite["qrToken"])


def test_invite_past_fifty_sms_a_day_is_created_without_one(resident_client):
    responses = [
        resident_client.post("/invites", json=build_invite_body(guestPhone=GUEST_PHONE))
        for _ in range(51)
    ]

    statuses = [response.json["smsStatus"] for response in responses]
    assert statuses == ["queued"] * 50 + ["limitReached"]


def test_concurrent_invites_do_not_exceed_the_sms_limit(resident_client):
    requests = [
        partial(resident_client.post, "/invites", json=build_invite_body(guestPhone=GUEST_PHONE))
        for _ in range(57)
    ]
    for send_request in requests[:49]:
        send_request()

    responses = run_concurrently(requests[49:])

    assert [response.json["smsStatus"] for response in responses].count("queued") == 1


def test_sms_limit_does_not_apply_to_another_household(resident_client, create_client):
    other_client = create_client(ResidentFactory())
    for _ in range(50):
        other_client.post("/invites", json=build_invite_body(guestPhone=GUEST_PHONE))

    response = resident_client.post("/invites", json=build_invite_body(guestPhone=GUEST_PHONE))

    assert response.json["smsStatus"] == "queued"


def test_invite_is_created_without_an_sms_sender(resident_client, replace_integrations):
    replace_integrations(sms_sender=None)

    response = resident_client.post("/invites", json=build_invite_body(guestPhone=GUEST_PHONE))

    assert response.json["smsStatus"] == "unavailable"


def test_invalid_guest_phone_is_reported_on_its_field(resident_client):
    response = resident_client.post("/invites", json=build_invite_body(guestPhone="0805"))

    assert get_error(response) == (422, "invalidPhone")
    assert list(response.json["fieldErrors"]) == ["guestPhone"]
