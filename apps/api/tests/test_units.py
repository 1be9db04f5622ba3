from uuid import uuid4

import pytest

from tests.factories.estates import HouseholdFactory, OtherEstateFactory, UnitFactory
from tests.factories.users import ResidentFactory
from tests.support.responses import get_error, get_item_values


@pytest.mark.parametrize(
    ("existing_label", "label", "expected"),
    [
        ("B12", "b 12", (409, "unitLabelTaken")),
        ("1-11", "11-1", (201, None)),
        ("B12", "--", (422, "unitLabelInvalid")),
    ],
)
def test_create_requires_a_distinct_label(manager_client, existing_label, label, expected):
    UnitFactory(label=existing_label)

    response = manager_client.post("/units", json={"id": str(uuid4()), "label": label})

    assert get_error(response) == expected


def test_create_rejects_the_id_of_another_estates_unit(manager_client):
    unit = UnitFactory(estate=OtherEstateFactory())

    response = manager_client.post("/units", json={"id": str(unit.id), "label": "A1"})

    assert get_error(response) == (409, "idConflict")


def test_list_sorts_numbers_by_value(manager_client):
    for label in ["B1", "A10", "A2"]:
        UnitFactory(label=label)

    assert get_item_values(manager_client.get("/units"), "label") == ["A2", "A10", "B1"]


def test_list_omits_another_estates_units(manager_client):
    UnitFactory(estate=OtherEstateFactory())

    assert manager_client.get("/units").json["items"] == []


@pytest.mark.parametrize(
    ("label", "expected"), [("B 12", (200, None)), ("c-4", (409, "unitLabelTaken"))]
)
def test_rename_conflicts_only_with_another_unit(manager_client, resident, label, expected):
    UnitFactory(label="C4")

    response = manager_client.patch(f"/units/{resident.unit_id}", json={"label": label})

    assert get_error(response) == expected


@pytest.mark.parametrize("method", ["GET", "PATCH"])
def test_unit_of_another_estate_is_not_found(manager_client, method):
    household = HouseholdFactory(estate=OtherEstateFactory())

    response = manager_client.open(
        f"/units/{household.unit_id}", method=method, json={"label": "A1"}
    )

    assert response.status_code == 404


def test_members_see_the_new_label(manager_client, resident_client, resident):
    manager_client.patch(f"/units/{resident.unit_id}", json={"label": "Villa 3"})

    assert resident_client.get("/me").json["unitLabel"] == "Villa 3"


def test_label_of_another_estates_unit_is_available(manager_client):
    UnitFactory(estate=OtherEstateFactory(), label="B12")

    assert manager_client.post("/units", json={"id": uuid4(), "label": "B12"}).status_code == 201


@pytest.mark.usefixtures("resident")
def test_search_lists_only_the_matching_units(guard_client):
    UnitFactory(label="C4")

    assert get_item_values(guard_client.get("/units?search=c4"), "label") == ["C4"]


def test_detail_lists_only_the_units_members(manager_client, resident):
    ResidentFactory()

    members = manager_client.get(f"/units/{resident.unit_id}").json["members"]

    assert [member["name"] for member in members] == ["Ada Okafor"]
