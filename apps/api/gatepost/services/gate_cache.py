"""The records that a guard's phone caches for offline checks."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.models.entries import Entry
from gatepost.models.invites import Invite
from gatepost.models.units import Unit
from gatepost.models.users import User
from gatepost.schemas.entries import EntrySummary
from gatepost.schemas.gate_cache import CachedInvite, CachedUnit, GateCacheResponse

SNAPSHOT_LIFETIME = timedelta(hours=1)
# A snapshot must still cover the next 24 hours at the end of its lifetime.
UPCOMING_INVITE_RANGE = timedelta(hours=24) + SNAPSHOT_LIFETIME
ENDED_INVITE_RANGE = timedelta(hours=24)
ON_PREMISES_RANGE = timedelta(days=7)
# A row can commit after a snapshot was read, with an `updated_at` from before it.
CHANGE_OVERLAP = timedelta(minutes=2)


def get_gate_cache(
    db: Session, guard: User, since: datetime | None, now: datetime
) -> GateCacheResponse:
    """Return the changes after the snapshot generated at `since`, or else a new snapshot."""
    invites = select(Invite).where(
        Invite.estate_id == guard.estate_id,
        Invite.is_approved,
        Invite.code_released_at.is_(None),
        Invite.valid_from < now + UPCOMING_INVITE_RANGE,
    )
    entries = select(Entry).where(Entry.estate_id == guard.estate_id)
    units = select(Unit.id, Unit.label).filter_by(estate_id=guard.estate_id).order_by(Unit.sort_key)
    if since is not None and now - SNAPSHOT_LIFETIME < since <= now:
        is_snapshot = False
        invites = invites.where(Invite.updated_at > since - CHANGE_OVERLAP)
        entries = entries.where(Entry.updated_at > since - CHANGE_OVERLAP)
        units = units.where(Unit.created_at > since - CHANGE_OVERLAP)
    else:
        is_snapshot = True
        invites = invites.where(Invite.ends_at > now - ENDED_INVITE_RANGE)
        entries = entries.where(Entry.out_at.is_(None), Entry.in_at > now - ON_PREMISES_RANGE)
    return GateCacheResponse(
        is_snapshot=is_snapshot,
        generated_at=now,
        invites=[CachedInvite.from_invite(invite, now) for invite in db.scalars(invites)],
        entries=[EntrySummary.model_validate(entry) for entry in db.scalars(entries)],
        units=[CachedUnit.model_validate(unit) for unit in db.execute(units)],
    )
