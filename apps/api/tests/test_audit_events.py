from datetime import timedelta

import pytest

from gatepost.models.audit_events import AuditAction
from gatepost.models.users import UserStatus
from gatepost.schemas.audit_events import CATEGORY_ACTIONS
from tests.factories.billing import ChargeFactory
from tests.factories.estates import HouseholdFactory, OtherEstateFactory
from tests.factories.users import ManagerFactory, WorkerFactory
from tests.support.billing import REASON, record_cash_payment
from tests.support.responses import get_item_values
from tests.support.roster import post_rows


@pytest.mark.parametrize(
    ("status", "operation", "expected"),
    [
        (UserStatus.PENDING, "verify", "userVerified"),
        (UserStatus.PENDING, "reject", "userRejected"),
        (UserStatus.VERIFIED, "suspend", "userSuspended"),
        (UserStatus.SUSPENDED, "reinstate", "userReinstated"),
        (UserStatus.VERIFIED, "staff-code", "staffCodeIssued"),
        (UserStatus.VERIFIED, "sign-out", "sessionsRevoked"),
        (UserStatus.VERIFIED, "remove", "userRemoved"),
    ],
)
def test_log_records_actor_action_subject_and_time(manager_client, status, operation, expected):
    worker = WorkerFactory(name="Tunde Bakare", status=status)

    manager_client.post(f"/users/{worker.id}/{operation}", json={"reason": "Unknown"})

    [event] = manager_client.get("/audit-events").json["items"]
    assert (event["actorName"], event["action"]) == ("Ngozi Eze", expected)
    assert (event["subjectUserName"], event["createdAt"]) == (
        "Tunde Bakare",
        "2027-01-09T13:05:00Z",
    )


def list_logged_details(manager_client):
    events = manager_client.get("/audit-events").json["items"]
    return [(event["action"], event["detail"]) for event in events]


def test_import_is_logged_with_its_counts(manager_client):
    post_rows(manager_client, "A1,Temi Afolabi,08025550161,\nA2,,,")

    assert list_logged_details(manager_client) == [("rosterImported", "Units: 2, residents: 1")]


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/charges/{charge.id}/void", ("chargeVoided", "January dues · B12")),
        ("/charge-batches/{charge.batch_id}/void", ("chargeBatchVoided", "January dues")),
    ],
)
def test_void_is_logged(manager_client, resident, path, expected):
    manager_client.post(path.format(charge=ChargeFactory(resident=resident)), json=REASON)

    assert list_logged_details(manager_client) == [expected]


def test_recorded_payment_is_logged_with_its_amount(manager_client, resident):
    record_cash_payment(manager_client, ChargeFactory(resident=resident))

    assert list_logged_details(manager_client) == [
        ("paymentRecorded", "₦25,000.00 for January dues · B12")
    ]


def test_move_is_logged_with_both_units(manager_client, resident):
    body = {"unitId": str(HouseholdFactory(unit__label="C4").unit_id)}

    manager_client.post(f"/users/{resident.id}/move", json=body)

    assert get_item_values(manager_client.get("/audit-events"), "detail") == ["B12 → C4"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [({}, ["householdMovedOut", "userSuspended"]), ({"category": "security"}, ["userSuspended"])],
)
def test_log_lists_the_category_newest_first(manager_client, resident, clock, query, expected):
    manager_client.post(f"/users/{resident.id}/suspend")
    clock.shift(timedelta(minutes=1))
    manager_client.post(f"/units/{resident.unit_id}/move-out")

    response = manager_client.get("/audit-events", query_string=query)

    assert get_item_values(response, "action") == expected


def test_log_omits_another_estates_events(manager_client, create_client, guard):
    manager_client.post(f"/users/{guard.id}/suspend")

    response = create_client(ManagerFactory(estate=OtherEstateFactory())).get("/audit-events")

    assert response.json["items"] == []


def test_every_action_has_one_category():
    categorized_actions = [action for actions in CATEGORY_ACTIONS.values() for action in actions]

    assert sorted(categorized_actions) == sorted(AuditAction)
