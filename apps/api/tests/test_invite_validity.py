"""The app's offline check runs the same table, in offline-check.test.ts.

A case has the `stored` factory fields of an invite, the `cachedInvite` that a phone downloads at
`cachedAt`, and the `expected` check result at each instant.
"""

import json
from datetime import datetime
from pathlib import Path

import pytest

from tests.factories.estates import EstateFactory
from tests.factories.household_staff import HouseholdStaffFactory
from tests.factories.invites import InviteFactory
from tests.factories.users import GuardFactory

CASES = json.loads(Path(__file__).with_name("invite_validity_cases.json").read_text())
CHECKS = [
    pytest.param(case, instant, expected, id=f"{case['name']} at {instant}")
    for case in CASES
    for instant, expected in case["expected"].items()
]
FACTORIES = {"guest": InviteFactory, "householdStaff": HouseholdStaffFactory}


def create_case_invite(case):
    return FACTORIES[case["kind"]](
        estate=EstateFactory(timezone=case["timezone"]),
        type=case["cachedInvite"]["type"],
        valid_from=datetime.fromisoformat(case["cachedInvite"]["validFrom"]),
        valid_to=datetime.fromisoformat(case["cachedInvite"]["validTo"]),
        **case["stored"],
    )


@pytest.mark.parametrize(("case", "instant", "expected"), CHECKS)
def test_check_gives_the_result_in_the_table(create_client, clock, case, instant, expected):
    invite = create_case_invite(case)
    clock.move_to(datetime.fromisoformat(instant))

    response = create_client(GuardFactory()).post("/gate/checks", json={"code": invite.code})

    assert response.json["result"] == expected


@pytest.mark.parametrize("case", CASES, ids=[case["name"] for case in CASES])
def test_cache_holds_the_invite_in_the_table(create_client, clock, case):
    create_case_invite(case)
    clock.move_to(datetime.fromisoformat(case["cachedAt"]))

    [invite] = create_client(GuardFactory()).get("/gate/cache").json["invites"]

    assert {field: invite[field] for field in case["cachedInvite"]} == case["cachedInvite"]
