from unittest.mock import Mock

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from gatepost.models.users import UserStatus
from gatepost.services.auth_sessions import attach_socket, find_revoked_socket_ids, list_socket_ids
from gatepost.sockets import revalidation
from tests.factories.users import AuthSessionFactory, ResidentFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_during_transaction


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


def test_socket_replaces_one_that_is_being_attached(db, runtime, resident):
    session_id = AuthSessionFactory(user=resident).id
    attach_socket(db, session_id, "socket-1")

    def attach_second_socket():
        with runtime.session_factory.begin() as other_db:
            return attach_socket(other_db, session_id, "socket-2")

    assert run_during_transaction(db, attach_second_socket) == "socket-1"


def test_users_socket_ids_omit_those_of_other_users(db, resident, guard):
    AuthSessionFactory(user=resident, socket_id="socket-1")
    AuthSessionFactory(user=guard, socket_id="socket-2")

    assert list_socket_ids(db, [resident.id]) == ["socket-1"]


def test_revalidation_continues_after_a_database_outage(app, monkeypatch):
    disconnect_revoked_sockets = Mock(side_effect=[PoolTimeoutError, None, SystemExit])
    monkeypatch.setattr(revalidation, "disconnect_revoked_sockets", disconnect_revoked_sockets)
    monkeypatch.setattr(revalidation, "REVALIDATION_INTERVAL_SECONDS", 0)

    with pytest.raises(SystemExit):
        revalidation.run_revalidation_loop(app)

    assert disconnect_revoked_sockets.call_count == 3
