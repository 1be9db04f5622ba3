"""The next tenant reads every route that a resident can, after the seed's unit B12 moved out."""

import re
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.api.prepare import seed_empty_database
from dev.api.seed.estate import get_seed_user_id
from gatepost.models.base import Base
from gatepost.models.photos import Photo
from gatepost.models.units import HouseholdRecord
from gatepost.models.users import User
from tests.test_access import ACCESS_TABLE

RESIDENT_READS = [
    route.removeprefix("GET ")
    for route, callers in ACCESS_TABLE.items()
    if route.startswith("GET ") and "resident" in callers and "anonymous" not in callers
]
LIST_PATHS = [path for path in RESIDENT_READS if "<" not in path]
DETAIL_RULES = [path for path in RESIDENT_READS if "<" in path]
# A route with a required query parameter answers 422 before it reads the record.
REJECTION_STATUS_CODES = (404, 422)


@pytest.fixture
def previous_tenant(run_task, db):
    run_task(seed_empty_database)
    return db.get_one(User, get_seed_user_id("ada"))


@pytest.fixture
def record_ids_by_model(previous_tenant, db):
    record_ids = {
        mapper.class_: db.scalars(
            select(mapper.class_.id).filter_by(household_id=previous_tenant.household_id)
        ).all()
        for mapper in Base.registry.mappers
        if issubclass(mapper.class_, HouseholdRecord)
    }
    photo_ids = db.scalars(select(Photo.id).filter_by(uploader_id=previous_tenant.id)).all()
    return record_ids | {Photo: photo_ids}


@pytest.fixture
def next_client(previous_tenant, record_ids_by_model, create_client, db):
    """Depends on `record_ids_by_model`, because the move-out deletes some of those records."""
    manager_client = create_client(db.get_one(User, get_seed_user_id("ngozi")))
    manager_client.post(f"/units/{previous_tenant.unit_id}/move-out")
    body = {"id": uuid4(), "role": "resident", "name": "Temi Alade", "phone": "0803 555 0188"}
    manager_client.post(
        "/users", json=body | {"unitId": previous_tenant.unit_id, "inheritsVacancyCharges": True}
    )
    return create_client(db.get_one(User, body["id"]))


def test_previous_household_has_a_record_of_every_private_model(record_ids_by_model):
    assert [model for model, record_ids in record_ids_by_model.items() if not record_ids] == []


def test_next_tenants_lists_hold_no_previous_record(next_client, record_ids_by_model):
    pattern = "|".join(str(record_id) for ids in record_ids_by_model.values() for record_id in ids)

    leaking_paths = [path for path in LIST_PATHS if re.search(pattern, next_client.get(path).text)]

    assert leaking_paths == []


def test_next_tenant_cannot_open_a_previous_record(next_client, record_ids_by_model):
    readable_rules = {
        rule
        for rule in DETAIL_RULES
        for record_ids in record_ids_by_model.values()
        if next_client.get(re.sub(r"<\w+>", str(record_ids[0]), rule)).status_code
        not in REJECTION_STATUS_CODES
    }

    assert readable_rules == set()
