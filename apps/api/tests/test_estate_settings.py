from sqlalchemy import select

from gatepost.models.audit_events import AuditEvent

SETTINGS = {
    "name": "Palm Grove",
    "gatePhone": "0803 555 0001",
    "officePhone": None,
    "bankName": "Lagoon Bank",
    "bankAccountName": "Palm Grove Residents",
    "bankAccountNumber": "0123456789",
}


def test_resident_reads_the_saved_settings(manager_client, resident_client):
    manager_client.put("/estate/settings", json=SETTINGS)

    response = resident_client.get("/estate/settings")

    assert response.json == SETTINGS | {"gatePhone": "+2348035550001"}


def test_invalid_phone_names_its_field(manager_client):
    response = manager_client.put("/estate/settings", json=SETTINGS | {"officePhone": "12"})

    assert list(response.json["fieldErrors"]) == ["officePhone"]


def test_incomplete_bank_details_are_rejected(manager_client):
    response = manager_client.put("/estate/settings", json=SETTINGS | {"bankName": None})

    assert response.status_code == 422


def test_only_a_change_of_bank_details_is_audited(db, manager_client):
    manager_client.put("/estate/settings", json=SETTINGS)

    manager_client.put("/estate/settings", json=SETTINGS | {"name": "Palm Grove II"})

    assert db.scalars(select(AuditEvent.detail)).all() == ["Lagoon Bank · 0123456789"]
