import pytest

from gatepost.models.maintenance import MaintenanceStatus
from tests.factories.billing import ChargeFactory
from tests.factories.entry_requests import EntryRequestFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.forum import AnnouncementFactory
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.factories.parcels import ParcelFactory
from tests.factories.shifts import ShiftFactory
from tests.factories.users import GuardFactory, WorkerFactory
from tests.factories.vehicles import VehicleFactory
from tests.support.clock import NOW


@pytest.mark.parametrize(
    ("factory", "field"),
    [
        (EntryRequestFactory, "pendingEntryRequests"),
        (MaintenanceRequestFactory, "maintenanceRequests"),
    ],
)
def test_card_lists_only_the_households_records(resident_client, resident, factory, field):
    record = factory(resident=resident)
    factory()

    assert [item["id"] for item in resident_client.get("/home").json[field]] == [str(record.id)]


def test_balance_totals_only_the_households_charges(resident_client, resident):
    ChargeFactory.create_batch(2, resident=resident, amount_minor=1500)
    ChargeFactory()

    assert resident_client.get("/home").json["balance"]["outstandingAmountMinor"] == 3000


def test_home_names_only_the_estates_guards_on_duty(resident_client, guard):
    ShiftFactory(guard=guard)
    ShiftFactory(guard=GuardFactory(estate=OtherEstateFactory()))

    assert resident_client.get("/home").json["onDutyGuardNames"] == ["Musa Ibrahim"]


def test_home_has_the_latest_announcement(resident_client):
    AnnouncementFactory(title="Water off")

    assert resident_client.get("/home").json["latestAnnouncement"]["title"] == "Water off"


@pytest.mark.parametrize(
    ("factory", "field"),
    [
        (MaintenanceRequestFactory, "maintenanceRequestCount"),
        (ParcelFactory, "heldParcelCount"),
        (VehicleFactory, "vehicleCount"),
    ],
)
def test_service_count_covers_only_the_household(resident_client, resident, factory, field):
    factory(resident=resident)
    factory()

    assert resident_client.get("/service-counts").json[field] == 1


def test_home_omits_a_guard_whose_shift_has_ended(resident_client):
    ShiftFactory(ended_at=NOW)

    assert resident_client.get("/home").json["onDutyGuardNames"] == []


def test_service_count_omits_closed_requests(resident_client, resident):
    MaintenanceRequestFactory(resident=resident, status=MaintenanceStatus.CLOSED)

    assert resident_client.get("/service-counts").json["maintenanceRequestCount"] == 0


def test_service_count_omits_another_estates_workers(resident_client):
    WorkerFactory(estate=OtherEstateFactory())

    assert resident_client.get("/service-counts").json["workerCount"] == 0
