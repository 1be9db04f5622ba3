from datetime import datetime, timedelta

import pytest

from tests.factories.billing import ChargeFactory
from tests.factories.emergency_alerts import EmergencyAlertFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.invites import EntryFactory
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.factories.users import ApplicantFactory
from tests.support.clock import NOW


def test_new_estate_has_no_finished_setup_step(manager_client):
    assert set(manager_client.get("/overview").json["setup"].values()) == {False}


@pytest.mark.usefixtures("guard")
def test_setup_marks_the_steps_that_are_done(manager_client):
    ChargeFactory()

    setup = manager_client.get("/overview").json["setup"]

    assert setup == {
        "hasResidents": True,
        "hasGuard": True,
        "hasCharges": True,
        "hasRules": False,
        "hasContactNumbers": False,
    }


@pytest.mark.usefixtures("resident")
@pytest.mark.parametrize(("age_days", "expected"), [(29, True), (30, False)])
def test_setup_is_offered_for_thirty_days(manager_client, clock, age_days, expected):
    clock.shift(timedelta(days=age_days))

    assert bool(manager_client.get("/overview").json["setup"]) is expected


def test_visitors_are_counted_by_the_estates_day(manager_client):
    for instant in ["2027-01-09T00:30+01:00", "2027-01-08T23:30+01:00", "2027-01-02T23:30+01:00"]:
        EntryFactory(in_at=datetime.fromisoformat(instant))
    EntryFactory(estate=OtherEstateFactory())

    days = manager_client.get("/overview").json["dailyVisitors"]

    assert [day["visitorCount"] for day in days] == [0, 0, 0, 0, 0, 1, 1]


def test_on_premises_omits_exits_and_entries_over_a_day_old(manager_client):
    EntryFactory()
    EntryFactory(out_at=NOW)
    EntryFactory(in_at=NOW - timedelta(hours=25))

    assert manager_client.get("/overview").json["onPremisesCount"] == 1


@pytest.mark.parametrize(
    ("factory", "field"),
    [
        (ApplicantFactory, "applicantCount"),
        (EmergencyAlertFactory, "openAlertCount"),
        (MaintenanceRequestFactory, "unassignedRequestCount"),
    ],
)
def test_queue_counts_only_the_estates_items(manager_client, factory, field):
    factory()
    factory(estate=OtherEstateFactory())

    assert manager_client.get("/overview").json["queues"][field] == 1


def test_setup_ignores_another_estates_records(manager_client):
    ChargeFactory(estate=OtherEstateFactory())

    assert set(manager_client.get("/overview").json["setup"].values()) == {False}


def test_setup_does_not_count_an_applicant_as_a_resident(manager_client):
    ApplicantFactory()

    assert manager_client.get("/overview").json["setup"]["hasResidents"] is False


def test_assigned_request_is_not_counted_as_unassigned(manager_client, worker):
    MaintenanceRequestFactory(worker=worker)

    assert manager_client.get("/overview").json["queues"]["unassignedRequestCount"] == 0
