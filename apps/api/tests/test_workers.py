import pytest

from gatepost.models.maintenance import MaintenanceStatus
from gatepost.models.users import Role, Trade, UserStatus
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.factories.users import WorkerFactory
from tests.support.maintenance import assign_worker
from tests.support.responses import get_error, get_item_values

INELIGIBLE_WORKER_FIELDS = {
    "pending": {"status": UserStatus.PENDING},
    "suspended": {"status": UserStatus.SUSPENDED},
    "other_estate": {"estate__name": "Cedar Court"},
    "guard": {"role": Role.GUARD},
}


@pytest.fixture(params=INELIGIBLE_WORKER_FIELDS)
def ineligible_worker(request):
    return WorkerFactory(**INELIGIBLE_WORKER_FIELDS[request.param])


def get_candidates(manager_client):
    request = MaintenanceRequestFactory(category=Trade.PLUMBING)
    return manager_client.get(f"/maintenance-requests/{request.id}/candidate-workers")


@pytest.mark.usefixtures("ineligible_worker")
def test_ineligible_worker_is_not_listed(manager_client):
    assert manager_client.get("/workers").json["items"] == []
    assert get_candidates(manager_client).json["items"] == []


def test_ineligible_worker_cannot_be_assigned(manager_client, ineligible_worker):
    response = assign_worker(manager_client, MaintenanceRequestFactory().id, ineligible_worker)

    assert get_error(response) == (404, "notFound")


def test_worker_list_filters_by_trade(resident_client):
    WorkerFactory(trade=Trade.PLUMBING)
    WorkerFactory(trade=Trade.ELECTRICAL, phone="+2348035550121")

    response = resident_client.get("/workers?trade=electrical")

    assert get_item_values(response, "phone") == ["+2348035550121"]


def test_candidates_are_sorted_by_matching_trade_then_workload(manager_client):
    WorkerFactory(name="Abel", trade=Trade.ELECTRICAL)
    MaintenanceRequestFactory(worker=WorkerFactory(name="Bayo"))
    WorkerFactory(name="Chike")

    assert get_item_values(get_candidates(manager_client), "name") == ["Chike", "Bayo", "Abel"]


def test_candidate_count_omits_finished_requests(manager_client, worker):
    MaintenanceRequestFactory(worker=worker, status=MaintenanceStatus.IN_PROGRESS)
    MaintenanceRequestFactory(worker=worker, status=MaintenanceStatus.RESOLVED)

    assert get_item_values(get_candidates(manager_client), "unfinishedRequestCount") == [1]
