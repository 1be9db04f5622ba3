from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from gatepost.models.users import Role
from gatepost.runtime.rooms import get_role_room
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import ApplicantFactory, ManagerFactory
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, sort_status_codes


def build_section(title="Visitors", body="Send every guest a pass."):
    return {"id": str(uuid4()), "title": title, "body": body}


def publish_rules(client, sections, base_updated_at=None):
    return client.put("/rules", json={"sections": sections, "baseUpdatedAt": base_updated_at})


def list_titles(client):
    return [section["title"] for section in client.get("/rules").json["sections"]]


def test_applicant_reads_the_published_rules_and_their_date(manager_client, create_client):
    sections = [build_section("Visitors"), build_section("Parking")]

    publish_rules(manager_client, sections)

    response = create_client(ApplicantFactory()).get("/rules")
    assert response.json == {"sections": sections, "updatedAt": "2027-01-09T13:05:00Z"}


def test_publishing_replaces_the_sections_and_their_order(manager_client):
    visitors, parking, noise = map(build_section, ["Visitors", "Parking", "Noise"])
    updated_at = publish_rules(manager_client, [visitors, parking, noise]).json["updatedAt"]

    publish_rules(manager_client, [noise, visitors], updated_at)

    assert list_titles(manager_client) == ["Noise", "Visitors"]


def test_edit_of_an_outdated_version_is_rejected(manager_client, create_client, clock):
    updated_at = publish_rules(manager_client, [build_section()]).json["updatedAt"]
    clock.shift(timedelta(microseconds=1))
    publish_rules(create_client(ManagerFactory()), [build_section("Parking")], updated_at)

    response = publish_rules(manager_client, [build_section("Noise")], updated_at)

    assert get_error(response) == (409, "rulesEditConflict")
    assert list_titles(manager_client) == ["Parking"]


def test_one_of_two_concurrent_edits_succeeds(create_client):
    clients = [create_client(manager) for manager in ManagerFactory.create_batch(2)]

    responses = run_concurrently(
        [partial(publish_rules, client, [build_section()]) for client in clients]
    )

    assert sort_status_codes(responses) == [200, 409]


def test_repeated_request_keeps_the_date(manager_client, clock):
    sections = [build_section()]
    publish_rules(manager_client, sections)
    clock.shift(timedelta(minutes=1))

    response = publish_rules(manager_client, sections)

    assert response.json["updatedAt"] == "2027-01-09T13:05:00Z"


def test_publishing_emits_an_event_to_residents(manager_client, estate, emitted_events):
    publish_rules(manager_client, [build_section()])

    assert emitted_events["rules.changed", get_role_room(estate.id, Role.RESIDENT)] == [{}]


@pytest.mark.parametrize(
    ("field", "length", "expected"),
    [
        ("title", 0, 422),
        ("title", 120, 200),
        ("title", 121, 422),
        ("body", 0, 422),
        ("body", 5000, 200),
        ("body", 5001, 422),
    ],
)
def test_section_text_length_is_validated(manager_client, field, length, expected):
    section = build_section(**{field: f" {'😀' * length} "})

    assert publish_rules(manager_client, [section]).status_code == expected


@pytest.mark.parametrize(("section_count", "expected"), [(40, 200), (41, 422)])
def test_rules_have_at_most_40_sections(manager_client, section_count, expected):
    sections = [build_section() for _ in range(section_count)]

    assert publish_rules(manager_client, sections).status_code == expected


def test_repeated_section_id_is_rejected(manager_client):
    assert get_error(publish_rules(manager_client, [build_section()] * 2)) == (422, "invalidInput")


def test_section_id_of_another_estate_conflicts(manager_client, create_client):
    sections = [build_section()]
    publish_rules(create_client(ManagerFactory(estate=OtherEstateFactory())), sections)

    assert get_error(publish_rules(manager_client, sections)) == (409, "idConflict")


def test_rules_omit_another_estates_sections(manager_client, create_client):
    publish_rules(create_client(ManagerFactory(estate=OtherEstateFactory())), [build_section()])

    assert list_titles(manager_client) == []
