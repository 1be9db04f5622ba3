import re
from uuid import uuid4

import pytest

from gatepost.core.modules import import_submodules
from gatepost.models.users import UserStatus
from tests.factories.users import (
    ApplicantFactory,
    GuardFactory,
    ManagerFactory,
    ResidentFactory,
    WorkerFactory,
)

ACCESS_TABLE = {
    route: callers
    for module in import_submodules("tests.access")
    for route, callers in module.ALLOWED_CALLERS.items()
}


@pytest.fixture
def clients_by_caller(client, create_client):
    users = {
        "resident": ResidentFactory(),
        "guard": GuardFactory(),
        "manager": ManagerFactory(),
        "worker": WorkerFactory(),
        "suspended_resident": ResidentFactory(status=UserStatus.SUSPENDED),
        "suspended_guard": GuardFactory(status=UserStatus.SUSPENDED),
        "suspended_manager": ManagerFactory(status=UserStatus.SUSPENDED),
        "suspended_worker": WorkerFactory(status=UserStatus.SUSPENDED),
        "pending_resident": ApplicantFactory(),
        "pending_worker": WorkerFactory(status=UserStatus.PENDING),
        "rejected": ApplicantFactory(status=UserStatus.REJECTED),
        "unregistered": None,
    }
    return {"anonymous": client} | {caller: create_client(user) for caller, user in users.items()}


def test_access_table_lists_every_route(app):
    routes = {
        f"{method} {re.sub(r'<[a-z]+:', '<', rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == ACCESS_TABLE.keys()


@pytest.mark.parametrize("route", ACCESS_TABLE)
def test_route_admits_only_its_listed_callers(clients_by_caller, route):
    method, rule = route.split()
    path = re.sub(r"<\w+>", str(uuid4()), rule)

    admitted_callers = {
        caller
        for caller, client in clients_by_caller.items()
        if client.open(path, method=method, json={}).status_code not in (401, 403)
    }

    assert admitted_callers == ACCESS_TABLE[route]
