import pytest

from gatepost.models.users import UserStatus
from tests.factories.estates import OtherEstateFactory
from tests.factories.shifts import ShiftFactory
from tests.factories.users import GuardFactory, ManagerFactory, ResidentFactory
from tests.support.clock import NOW
from tests.support.responses import get_error, get_item_values


def create_listed_resident(name="Kunle Balogun", **fields):
    return ResidentFactory(name=name, directory_visible=True, **fields)


def list_names(client, path="/directory", **query):
    return get_item_values(client.get(path, query_string=query), "name")


def test_entry_has_name_and_unit_and_no_contact_details(resident_client):
    neighbor = create_listed_resident(household__unit__label="C4")

    response = resident_client.get("/directory")

    assert response.json["items"] == [
        {"id": str(neighbor.id), "name": "Kunle Balogun", "role": "resident", "unitLabel": "C4"}
    ]


@pytest.mark.parametrize("search", ["", "kunle", "C4"])
def test_resident_who_hides_is_absent(resident_client, create_client, search):
    neighbor = create_listed_resident(household__unit__label="C4")

    create_client(neighbor).patch("/me", json={"directoryVisible": False})

    assert list_names(resident_client, search=search) == []


@pytest.mark.parametrize("status", [UserStatus.PENDING, UserStatus.SUSPENDED])
def test_unverified_resident_is_absent(resident_client, status):
    create_listed_resident(status=status)

    assert list_names(resident_client) == []


def test_resident_of_another_estate_is_absent(resident_client):
    create_listed_resident(estate=OtherEstateFactory())

    assert list_names(resident_client) == []


def test_staff_are_absent(resident_client):
    ManagerFactory(directory_visible=True)

    assert list_names(resident_client) == []


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("olasubomi", ["Ọláṣubọ̀mí Coker"]),
        ("KÚNLÉ", ["Kunle Balogun"]),
        ("c-4", ["Kunle Balogun"]),
        ("%", ["100% Efe"]),
        ("_", ["Zainab_Yusuf"]),
    ],
)
def test_search_matches_name_or_unit(resident_client, search, expected):
    create_listed_resident(household__unit__label="C4")
    create_listed_resident("Ọláṣubọ̀mí Coker")
    create_listed_resident("100% Efe")
    create_listed_resident("Zainab_Yusuf")

    assert list_names(resident_client, search=search) == expected


def test_search_rejects_nul(resident_client):
    assert get_error(resident_client.get("/directory?search=a%00")) == (422, "invalidInput")


def test_second_page_continues_in_name_order(resident_client):
    create_listed_resident("Zainab Yusuf")
    create_listed_resident("Ọláṣubọ̀mí Coker")
    create_listed_resident("Efe Oghene")
    cursor = resident_client.get("/directory?limit=1").json["nextCursor"]

    assert list_names(resident_client, cursor=cursor) == ["Ọláṣubọ̀mí Coker", "Zainab Yusuf"]


@pytest.mark.parametrize(
    ("client_name", "expected"),
    [
        ("resident_client", ["Musa Ibrahim", "Ngozi Eze", "Kunle Balogun"]),
        ("guard_client", ["Ngozi Eze"]),
        ("worker_client", ["Ngozi Eze"]),
        (
            "manager_client",
            [
                "Musa Ibrahim",
                "Peter Audu",
                "Ada Okafor",
                "Efe Oghene",
                "Kunle Balogun",
                "Tunde Bakare",
            ],
        ),
    ],
)
@pytest.mark.usefixtures("resident", "manager", "worker")
def test_recipients_depend_on_the_role(request, guard, client_name, expected):
    ShiftFactory(guard=guard)
    GuardFactory(name="Peter Audu")
    ResidentFactory(name="Efe Oghene", directory_visible=False)
    create_listed_resident()

    assert list_names(request.getfixturevalue(client_name), "/message-recipients") == expected


@pytest.mark.parametrize("role", ["resident", "guard"])
def test_recipients_omit_suspended_managers_and_those_of_another_estate(request, role):
    ManagerFactory(estate=OtherEstateFactory())
    ManagerFactory(status=UserStatus.SUSPENDED)

    assert list_names(request.getfixturevalue(f"{role}_client"), "/message-recipients") == []


def test_recipients_omit_a_guard_whose_shift_has_ended(resident_client):
    ShiftFactory(ended_at=NOW)

    assert list_names(resident_client, "/message-recipients") == []
