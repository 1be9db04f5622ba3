"""Values that generated requests rarely contain, sent to each field of openapi.json that fits."""

import json
import re
from uuid import uuid4

import pytest

from dev.api.settings import REPOSITORY_ROOT
from gatepost.models.users import Role
from tests.test_access import ACCESS_TABLE

DOCUMENT = json.loads((REPOSITORY_ROOT / "apps/api/openapi.json").read_text())
BAD_VALUES_BY_FORMAT = {
    None: "\ud800",
    "date": "9999-12-31",
    "date-time": "9999-12-31T23:59:59-12:00",
}


def get_body_properties(operation):
    content = operation.get("requestBody", {}).get("content", {})
    reference = content.get("application/json", {}).get("schema", {}).get("$ref", "")
    return DOCUMENT["components"]["schemas"].get(reference.split("/")[-1], {}).get("properties", {})


def build_bad_body(operation):
    return {
        name: BAD_VALUES_BY_FORMAT[variant.get("format")]
        for name, schema in get_body_properties(operation).items()
        for variant in schema.get("anyOf", [schema])
        if variant.get("type") == "string" and variant.get("format") in BAD_VALUES_BY_FORMAT
    }


OPERATIONS = {
    f"{method.upper()} {path.replace('{', '<').replace('}', '>')}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
ROLES_BY_ROUTE = {
    route: role for route in OPERATIONS for role in Role if role in ACCESS_TABLE[route]
}
TEXT_ROUTES = [route for route in ROLES_BY_ROUTE if build_bad_body(OPERATIONS[route])]
LIST_ROUTES = [
    route
    for route in ROLES_BY_ROUTE
    if "cursor" in [parameter["name"] for parameter in OPERATIONS[route]["parameters"]]
    and not any(parameter.get("required") for parameter in OPERATIONS[route]["parameters"])
]


@pytest.fixture
def send_request(request):
    def send_as_allowed_role(route, **options):
        method, rule = route.split()
        client = request.getfixturevalue(f"{ROLES_BY_ROUTE[route]}_client")
        return client.open(re.sub(r"<\w+>", str(uuid4()), rule), method=method, **options)

    return send_as_allowed_role


@pytest.mark.parametrize("route", TEXT_ROUTES)
def test_lone_surrogate_or_year_9999_is_reported_on_its_field(send_request, route):
    body = build_bad_body(OPERATIONS[route])

    response = send_request(route, json=body)

    assert body.keys() <= response.json["fieldErrors"].keys()


@pytest.mark.parametrize("route", LIST_ROUTES)
def test_malformed_cursor_is_reported_on_its_field(send_request, route):
    response = send_request(route, query_string={"cursor": "malformed"})

    assert list(response.json["fieldErrors"]) == ["cursor"]
