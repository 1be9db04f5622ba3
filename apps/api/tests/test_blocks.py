import pytest

from gatepost.services.blocks import delete_user_blocks
from tests.factories.blocks import BlockFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import ResidentFactory
from tests.support.direct_messages import get_send_restriction, send_message
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def neighbor():
    return ResidentFactory(name="Kunle Balogun", directory_visible=True)


def list_blocked_names(client):
    return get_item_values(client.get("/blocks"), "blockedName")


def test_blocked_user_cannot_message_the_blocker(
    resident_client, resident, neighbor, create_client
):
    create_client(neighbor).put(f"/blocks/{resident.id}")

    assert get_error(send_message(resident_client, neighbor)) == (409, "recipientUnavailable")


def test_blocked_user_sees_the_blocker_as_unavailable(resident_client, resident, neighbor):
    BlockFactory(blocker=neighbor, blocked=resident)

    assert get_send_restriction(resident_client, neighbor) == "peerUnavailable"


def test_blocker_is_restricted_too(resident_client, resident, neighbor):
    BlockFactory(blocker=resident, blocked=neighbor)

    assert get_send_restriction(resident_client, neighbor) == "blockedByCaller"


def test_unblocking_allows_messages_again(resident_client, resident, neighbor, create_client):
    BlockFactory(blocker=neighbor, blocked=resident)

    create_client(neighbor).delete(f"/blocks/{resident.id}")

    assert send_message(resident_client, neighbor).status_code == 201


def test_blocked_user_cannot_remove_the_block(resident_client, resident, neighbor, create_client):
    BlockFactory(blocker=resident, blocked=neighbor)

    create_client(neighbor).delete(f"/blocks/{resident.id}")

    assert list_blocked_names(resident_client) == ["Kunle Balogun"]


def test_repeated_block_is_stored_once(resident_client, resident, neighbor):
    BlockFactory(blocker=resident, blocked=neighbor)

    response = resident_client.put(f"/blocks/{neighbor.id}")

    assert (response.status_code, list_blocked_names(resident_client)) == (204, ["Kunle Balogun"])


def test_list_omits_blocks_by_others(resident_client, resident):
    BlockFactory(blocked=resident)

    assert list_blocked_names(resident_client) == []


def test_user_cannot_block_themselves(resident_client, resident):
    assert get_error(resident_client.put(f"/blocks/{resident.id}")) == (404, "notFound")


def test_user_of_another_estate_cannot_be_blocked(resident_client):
    other_estate_user = ResidentFactory(estate=OtherEstateFactory())

    assert get_error(resident_client.put(f"/blocks/{other_estate_user.id}")) == (404, "notFound")


def test_deleted_user_leaves_the_block_list(db, resident_client, resident, neighbor):
    BlockFactory(blocker=resident, blocked=neighbor)

    delete_user_blocks(db, neighbor.id)
    db.commit()

    assert list_blocked_names(resident_client) == []


def test_unblocking_keeps_the_other_blocks(resident_client, resident, neighbor):
    BlockFactory(blocker=resident, blocked=neighbor)

    resident_client.delete(f"/blocks/{ResidentFactory().id}")

    assert list_blocked_names(resident_client) == ["Kunle Balogun"]


def test_unblocking_keeps_another_users_block(resident_client, resident, neighbor, manager_client):
    BlockFactory(blocker=resident, blocked=neighbor)

    manager_client.delete(f"/blocks/{neighbor.id}")

    assert list_blocked_names(resident_client) == ["Kunle Balogun"]


@pytest.mark.parametrize("side", ["blocker", "blocked"])
def test_blocks_with_third_users_do_not_restrict_a_conversation(
    resident_client, resident, neighbor, side
):
    BlockFactory(**{side: resident})
    BlockFactory(**{side: neighbor})

    assert get_send_restriction(resident_client, neighbor) is None
