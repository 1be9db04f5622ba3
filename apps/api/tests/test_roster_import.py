from functools import partial

import pytest

from tests.factories.billing import ChargeFactory
from tests.factories.estates import HouseholdFactory, OtherEstateFactory, UnitFactory
from tests.factories.users import ManagerFactory, ResidentFactory, SignInIdentifierFactory
from tests.support.billing import build_batch_body
from tests.support.concurrency import run_concurrently
from tests.support.roster import export_rows, list_row_codes, post_roster, post_rows
from tests.support.sign_in import create_session

PHONE = "+2348025550161"
ROW = f"B12,Temi Afolabi,{PHONE},\n"


def test_imported_resident_signs_in_verified_and_hidden(manager_client, client, message_log):
    post_rows(manager_client, ROW)

    user = create_session(client, message_log, PHONE).json["user"]

    assert (user["status"], user["unitLabel"], user["directoryVisible"]) == (
        "verified",
        "B12",
        False,
    )


def test_preview_counts_without_writing(manager_client):
    response = post_rows(manager_client, ROW, dryRun=True)

    assert (response.json["unitCount"], response.json["residentCount"]) == (1, 1)
    assert export_rows(manager_client) == []


def test_concurrent_imports_create_each_resident_once(manager_client):
    responses = run_concurrently([partial(post_rows, manager_client, ROW)] * 3)

    assert sorted(response.json["residentCount"] for response in responses) == [0, 0, 1]


@pytest.mark.usefixtures("resident")
def test_preview_lists_an_addition_to_an_occupied_unit(manager_client):
    response = post_rows(manager_client, ROW, dryRun=True)

    assert list_row_codes(response, "rowWarnings") == [(2, "unitOccupied")]


def test_preview_lists_people_without_email_when_sms_is_disabled(
    manager_client, replace_integrations
):
    replace_integrations(sms_sender=None)

    response = post_rows(manager_client, f"{ROW}B12,Dayo,,dayo@example.com", dryRun=True)

    assert list_row_codes(response, "rowWarnings") == [(2, "emailMissing")]


def test_old_file_does_not_move_a_former_tenant_back_in(manager_client, resident):
    SignInIdentifierFactory(value=PHONE, user_id=resident.id)
    manager_client.post(f"/units/{resident.unit_id}/move-out")

    response = post_rows(manager_client, ROW)

    assert list_row_codes(response) == [(2, "accountExists")]
    assert export_rows(manager_client) == ["B12,,,"]


def test_former_tenants_detached_number_gets_no_account(manager_client, resident):
    SignInIdentifierFactory(value=PHONE, user_id=resident.id)
    manager_client.post(f"/users/{resident.id}/detach-identifier", json={"identifier": PHONE})
    manager_client.post(f"/units/{resident.unit_id}/move-out")

    response = post_rows(manager_client, f"B12,Ada Okafor,{PHONE},")

    assert list_row_codes(response) == [(2, "formerMember")]


def test_preview_lists_an_addition_to_a_deleted_accounts_unit(manager_client, resident_client):
    resident_client.delete("/me")

    response = post_rows(manager_client, f"B12,Ada Okafor,{PHONE},", dryRun=True)

    assert list_row_codes(response, "rowWarnings") == [(2, "unitVacated")]


def test_account_in_another_estate_is_not_changed(manager_client):
    user = ResidentFactory(estate=OtherEstateFactory(), household__unit__label="B12")
    SignInIdentifierFactory(value=PHONE, user_id=user.id)

    assert list_row_codes(post_rows(manager_client, ROW)) == [(2, "accountExists")]


@pytest.mark.usefixtures("resident")
def test_members_former_number_gets_no_account(manager_client):
    assert list_row_codes(post_rows(manager_client, f"B12,Ada Okafor,{PHONE},")) == [
        (2, "nameExists")
    ]


def test_contact_number_does_not_count_as_an_account(manager_client):
    ResidentFactory(phone=PHONE)

    assert post_rows(manager_client, ROW).json["residentCount"] == 1


def test_import_creates_a_unit_whose_label_another_estate_has(manager_client):
    HouseholdFactory(estate=OtherEstateFactory(), unit__label="B12")

    post_rows(manager_client, ROW)

    assert export_rows(manager_client) == [f"B12,Temi Afolabi,'{PHONE},"]


def test_resident_does_not_join_another_estates_unit_with_the_same_label(manager_client):
    HouseholdFactory(unit__label="B12")
    HouseholdFactory(estate=OtherEstateFactory(), unit__label="B12")

    post_rows(manager_client, ROW)

    assert export_rows(manager_client) == [f"B12,Temi Afolabi,'{PHONE},"]


def test_export_omits_an_unproved_contact_number(manager_client, resident):
    SignInIdentifierFactory(value="ada@example.com", user_id=resident.id)

    assert export_rows(manager_client) == ["B12,Ada Okafor,,ada@example.com"]


def test_export_keeps_a_formula_as_text(manager_client):
    ResidentFactory(name="=1+1", household__unit__label="B12")

    assert export_rows(manager_client) == ["B12,'=1+1,,"]


def test_export_omits_another_estates_units(manager_client):
    UnitFactory(estate=OtherEstateFactory())

    assert export_rows(manager_client) == []


def test_importing_an_export_changes_nothing(manager_client):
    post_rows(manager_client, ROW)

    result = post_roster(manager_client, manager_client.get("/roster/export").data).json

    assert (result["residentCount"], result["existingResidentCount"], result["rowErrors"]) == (
        0,
        1,
        [],
    )


def test_filled_template_imports(manager_client):
    content = manager_client.get("/roster/template").data + ROW.encode()

    assert post_roster(manager_client, content).json["residentCount"] == 1


@pytest.fixture
def charged_vacancy(manager_client):
    HouseholdFactory(unit__label="B12")
    manager_client.post("/charge-batches", json=build_batch_body())


@pytest.mark.usefixtures("charged_vacancy")
def test_preview_lists_the_charges_of_a_vacant_unit(manager_client):
    [warning] = post_rows(manager_client, ROW, dryRun=True).json["rowWarnings"]

    assert (warning["code"], warning["vacancyAmountMinor"]) == ("vacancyCharges", 2_500_000)


@pytest.mark.usefixtures("charged_vacancy")
@pytest.mark.parametrize(("query", "expected"), [({}, 0), ({"inheritsVacancyCharges": True}, 1)])
def test_imported_resident_inherits_vacancy_charges_only_on_request(
    manager_client, client, message_log, query, expected
):
    post_rows(manager_client, ROW, **query)

    create_session(client, message_log, PHONE)
    assert client.get("/billing/balance").json["outstandingCount"] == expected


def test_export_omits_another_estates_residents(manager_client):
    ResidentFactory(estate=OtherEstateFactory())

    assert export_rows(manager_client) == []


def test_account_in_a_unit_with_the_same_label_in_another_estate_is_an_error(manager_client):
    other_resident = ResidentFactory(estate=OtherEstateFactory(), household__unit__label="B12")
    SignInIdentifierFactory(value=PHONE, user_id=other_resident.id)

    assert list_row_codes(post_rows(manager_client, ROW)) == [(2, "accountExists")]


def test_import_ignores_another_estates_former_members(manager_client, create_client):
    namesake = ResidentFactory(
        estate=OtherEstateFactory(), name="Temi Afolabi", household__unit__label="B12"
    )
    other_client = create_client(ManagerFactory(estate=OtherEstateFactory()))
    other_client.post(f"/units/{namesake.unit_id}/move-out")

    assert post_rows(manager_client, ROW).json["residentCount"] == 1


def test_import_keeps_the_vacancy_of_another_estates_unit(manager_client, db):
    household = HouseholdFactory(estate=OtherEstateFactory(), unit__label="B12")
    ChargeFactory(estate=OtherEstateFactory(), household_id=household.id, unit_id=household.unit_id)

    response = post_rows(manager_client, ROW)

    db.refresh(household)
    assert (household.ended_at, response.json["rowWarnings"]) == (None, [])


def test_import_reports_no_vacancy_charges_for_an_occupied_unit(manager_client, resident):
    ChargeFactory(resident=resident)

    assert list_row_codes(post_rows(manager_client, ROW), "rowWarnings") == [(2, "unitOccupied")]


def test_import_reports_no_vacancy_charges_that_are_void(manager_client):
    household = HouseholdFactory(unit__label="B12")
    ChargeFactory(household_id=household.id, unit_id=household.unit_id, void=True)

    assert post_rows(manager_client, ROW).json["rowWarnings"] == []
