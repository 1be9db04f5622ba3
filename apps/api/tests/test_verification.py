import pytest

from tests.factories.estates import HouseholdFactory, OtherEstateFactory
from tests.factories.users import ApplicantFactory, SignInIdentifierFactory
from tests.support.notifications import list_notification_titles
from tests.support.registration import build_registration_body
from tests.support.responses import get_error, get_item_values


@pytest.mark.usefixtures("resident")
@pytest.mark.parametrize("typed_label", ["B12", "b-12", "Block B flat 12"])
def test_queue_shows_the_matching_unit_and_its_members(manager_client, typed_label):
    ApplicantFactory(requested_unit_label=typed_label)

    [unit] = get_item_values(manager_client.get("/applicants"), "matchingUnit")

    assert (unit["label"], unit["memberNames"]) == ("B12", ["Ada Okafor"])


def test_queue_separates_the_proved_identifier_from_the_typed_phone(manager_client):
    applicant = ApplicantFactory(phone="+2348035550199")
    SignInIdentifierFactory(value="bola@example.com", user_id=applicant.id)

    [item] = manager_client.get("/applicants").json["items"]

    assert (item["signInIdentifiers"], item["phone"]) == (["bola@example.com"], "+2348035550199")


def test_queue_does_not_match_another_estates_unit(manager_client):
    HouseholdFactory(estate=OtherEstateFactory(), unit__label="B12")
    ApplicantFactory(requested_unit_label="B12")

    assert get_item_values(manager_client.get("/applicants"), "matchingUnit") == [None]


def test_queue_omits_another_estates_applicants(manager_client):
    ApplicantFactory(estate=OtherEstateFactory())

    assert manager_client.get("/applicants").json == {
        "items": [],
        "nextCursor": None,
        "totalCount": 0,
    }


def test_verification_puts_the_resident_in_the_chosen_unit(manager_client):
    applicant, household = ApplicantFactory(), HouseholdFactory(unit__label="C4")

    response = manager_client.post(
        f"/users/{applicant.id}/verify", json={"unitId": str(household.unit_id)}
    )

    assert (response.json["status"], response.json["unitLabel"]) == ("verified", "C4")


def test_verification_requires_a_unit_when_none_matches(manager_client):
    response = manager_client.post(f"/users/{ApplicantFactory().id}/verify", json={})

    assert get_error(response) == (422, "unitRequired")


def test_verification_rejects_another_estates_unit(manager_client):
    body = {"unitId": str(HouseholdFactory(estate=OtherEstateFactory()).unit_id)}

    response = manager_client.post(f"/users/{ApplicantFactory().id}/verify", json=body)

    assert response.status_code == 404


def test_rejected_applicant_reads_the_reason(manager_client, create_client):
    applicant = ApplicantFactory()

    manager_client.post(f"/users/{applicant.id}/reject", json={"reason": "Not on the lease"})

    user = create_client(applicant).get("/me").json
    assert (user["status"], user["rejectionReason"]) == ("rejected", "Not on the lease")


def test_verified_user_cannot_be_rejected(manager_client, resident):
    response = manager_client.post(f"/users/{resident.id}/reject", json={"reason": "Mistake"})

    assert get_error(response) == (409, "userStatusConflict")


@pytest.mark.parametrize("action", ["verify", "reject", "suspend", "reinstate"])
def test_another_estates_user_is_not_found(manager_client, action):
    applicant = ApplicantFactory(estate=OtherEstateFactory())

    response = manager_client.post(f"/users/{applicant.id}/{action}", json={"reason": "Unknown"})

    assert response.status_code == 404


def test_verified_user_is_notified(manager_client, resident, db):
    applicant = ApplicantFactory()

    manager_client.post(f"/users/{applicant.id}/verify", json={"unitId": str(resident.unit_id)})

    assert list_notification_titles(db, applicant) == ["Welcome to Palm Grove Estate"]


def test_managers_are_notified_of_an_applicant_once(create_client, manager, estate, db):
    applicant_client = create_client(None)

    for _ in range(2):
        applicant_client.post("/auth/register", json=build_registration_body(estate))

    assert list_notification_titles(db, manager) == ["Ada Okafor asked to join"]


def test_total_count_is_of_the_estates_applicants(manager_client):
    ApplicantFactory()
    ApplicantFactory(estate=OtherEstateFactory())

    assert manager_client.get("/applicants").json["totalCount"] == 1
