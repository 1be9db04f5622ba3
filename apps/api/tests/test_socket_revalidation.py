import pytest

from gatepost.models.users import UserStatus
from gatepost.services.auth_sessions import find_revoked_socket_ids
from tests.factories.users import AuthSessionFactory, ResidentFactory
from tests.support.clock import NOW


@pytest.mark.parametrize(
    ("status", "expected"), [(UserStatus.VERIFIED, set()), (UserStatus.SUSPENDED, {"socket-1"})]
)
def test_socket_is_revoked_unless_its_user_is_verified(db, status, expected):
    AuthSessionFactory(user=ResidentFactory(status=status), socket_id="socket-1")

    assert find_revoked_socket_ids(db, ["socket-1"], NOW) == expected


def test_socket_of_an_expired_session_is_revoked(db, resident):
    AuthSessionFactory(user=resident, socket_id="socket-1", expires_at=NOW)

    assert find_revoked_socket_ids(db, ["socket-1"], NOW) == {"socket-1"}


def test_socket_that_no_session_names_is_revoked(db, resident):
    AuthSessionFactory(user=resident, socket_id="socket-2")

    assert find_revoked_socket_ids(db, ["socket-1", "socket-2"], NOW) == {"socket-1"}
