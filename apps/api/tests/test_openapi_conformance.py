"""Generated requests against the seeded estate. FUZZ_EXAMPLES and FUZZ_SEED vary the run."""

import os
from random import Random

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance
from sqlalchemy import select

from dev.api.prepare import seed_empty_database
from dev.api.seed.estate import TEST_LOGINS, get_seed_user_id
from dev.api.settings import REPOSITORY_ROOT
from gatepost.models.base import Base
from gatepost.models.users import User
from gatepost.tasks.job_health import record_heartbeat
from gatepost.tasks.outbox import deliver_outbox
from tests.test_access import ACCESS_TABLE

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "6"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
TABLES_BY_ID_NAME = {
    "entry_id": "entries",
    "reply_id": "replies",
    "amenity_id": "amenities",
    "batch_id": "charge_batches",
    "guard_id": "users",
    "worker_id": "users",
    "recipient_id": "users",
    "target_id": "topics",
}


def list_stored_ids(db, id_name):
    """Return the ids that a parameter such as `inviteId` could refer to."""
    stem = TABLES_BY_ID_NAME.get(id_name, id_name.removesuffix("_id"))
    tables = [
        table
        for name, table in Base.metadata.tables.items()
        if name.endswith((stem, f"{stem}s")) and "id" in table.c
    ]
    return [
        str(value)
        for table in tables
        for value in db.scalars(select(table.c.id).order_by(table.c.created_at))
    ]


def substitute_stored_ids(db, values, random):
    """Random ids only ever give 404, so most are replaced with ids that exist."""
    for item in values if isinstance(values, list) else []:
        substitute_stored_ids(db, item, random)
    for name in values if isinstance(values, dict) else []:
        substitute_stored_ids(db, values[name], random)
        if name.endswith(("Id", "_id")) and (stored_ids := list_stored_ids(db, to_snake(name))):
            values[name] = random.choice([*stored_ids, values[name]])


def fuzz_operation(app, db, operation, authorization):
    cases = st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode])
    random = Random(SEED)

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(cases)
    def check_case(case):
        substitute_stored_ids(db, [case.path_parameters, case.query, case.body], random)
        case.call_and_validate(
            app=app,
            headers={"Authorization": authorization},
            checks=[not_a_server_error, response_schema_conformance],
        )

    check_case()


def list_allowed_operations(role):
    schema = schemathesis.openapi.from_path(REPOSITORY_ROOT / "apps/api/openapi.json")
    schema.config.generation.update(with_security_parameters=False)
    operations = [result.ok() for result in schema.get_all_operations()]
    allowed = [
        operation
        for operation in operations
        if role in ACCESS_TABLE[operation.label.replace("{", "<").replace("}", ">")]
    ]
    # Deleting the caller's account would make every later request a 401.
    return sorted(allowed, key=lambda operation: operation.label == "DELETE /me")


@pytest.mark.parametrize("login", TEST_LOGINS, ids=lambda login: login.role)
def test_generated_requests_get_documented_responses(
    app, db, run_task, create_client, subtests, login
):
    run_task(seed_empty_database)
    # GET /health/jobs rightly gives 503 until a worker has run these two.
    run_task(record_heartbeat)
    run_task(deliver_outbox)
    user = db.get(User, get_seed_user_id(login.key))

    for operation in list_allowed_operations(login.role):
        with subtests.test(operation.label):
            # An operation can end the session, so each has its own.
            fuzz_operation(
                app, db, operation, create_client(user).environ_base["HTTP_AUTHORIZATION"]
            )
