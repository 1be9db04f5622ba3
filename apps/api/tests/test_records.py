from sqlalchemy import update

from gatepost.models.invites import Invite
from gatepost.services.records import lock_record
from tests.factories.invites import InviteFactory
from tests.support.clock import NOW


def test_lock_refreshes_a_record_that_is_already_loaded(db, runtime):
    invite = InviteFactory(cancelled_at=None)
    with runtime.engine.begin() as connection:
        connection.execute(update(Invite).values(cancelled_at=NOW))

    assert lock_record(db, Invite, invite.id).cancelled_at == NOW
