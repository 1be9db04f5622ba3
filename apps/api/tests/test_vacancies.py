from uuid import uuid4

import pytest

from tests.factories.billing import ChargeFactory
from tests.factories.estates import HouseholdFactory
from tests.factories.users import ApplicantFactory, ResidentFactory


@pytest.fixture
def vacant_unit_id():
    household = HouseholdFactory()
    ChargeFactory(household_id=household.id, unit_id=household.unit_id)
    return str(household.unit_id)


def get_outstanding_amount(client, unit_id):
    return client.get(f"/units/{unit_id}").json["balance"]["outstandingAmountMinor"]


def test_vacant_unit_lists_its_outstanding_charges(manager_client, vacant_unit_id):
    [charge] = manager_client.get(f"/units/{vacant_unit_id}").json["vacancyCharges"]

    assert (charge["title"], charge["amountMinor"]) == ("January dues", 2_500_000)


@pytest.mark.parametrize(
    ("create_user", "operation"), [(ApplicantFactory, "verify"), (ResidentFactory, "move")]
)
@pytest.mark.parametrize(
    ("fields", "expected"), [({"inheritsVacancyCharges": True}, 2_500_000), ({}, 0)]
)
def test_first_resident_inherits_charges_only_by_the_managers_choice(
    manager_client, vacant_unit_id, create_user, operation, fields, expected
):
    body = {"unitId": vacant_unit_id} | fields

    manager_client.post(f"/users/{create_user().id}/{operation}", json=body)

    assert get_outstanding_amount(manager_client, vacant_unit_id) == expected


def test_added_member_keeps_an_occupied_units_charges(manager_client, resident):
    ChargeFactory(resident=resident)
    body = {"id": str(uuid4()), "role": "resident", "name": "Obi", "phone": "0803 555 0143"}

    manager_client.post("/users", json=body | {"unitId": str(resident.unit_id)})

    assert get_outstanding_amount(manager_client, resident.unit_id) == 2_500_000


def test_vacant_unit_lists_no_void_charge_and_none_of_another_unit(manager_client):
    household = HouseholdFactory()
    ChargeFactory(household_id=household.id, unit_id=household.unit_id, void=True)
    ChargeFactory()

    assert manager_client.get(f"/units/{household.unit_id}").json["vacancyCharges"] == []


def test_first_resident_of_another_unit_leaves_the_vacancys_charges(manager_client, vacant_unit_id):
    body = {"unitId": HouseholdFactory().unit_id}

    manager_client.post(f"/users/{ApplicantFactory().id}/verify", json=body)

    assert get_outstanding_amount(manager_client, vacant_unit_id) == 2_500_000
