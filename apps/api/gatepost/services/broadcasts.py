"""Notifications to every resident. A request stores one row, and a task copies it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.models.notifications import PendingBroadcast
from gatepost.models.outbox import Priority
from gatepost.models.users import Role
from gatepost.services.notifications import Audience, NotificationDraft, notify_users

STORED_FIELDS = ("category", "title", "body", "link", "actor_id", "source_id")


def queue_broadcast(db: Session, estate_id: UUID, draft: NotificationDraft, now: datetime) -> None:
    """Store `draft` for all residents. After the commit, enqueue `expand_broadcasts`."""
    fields = {name: getattr(draft, name) for name in STORED_FIELDS}
    db.add(PendingBroadcast(estate_id=estate_id, created_at=now, **fields))


def expand_next_broadcast(db: Session, now: datetime) -> UUID | None:
    """Notify the residents of the oldest pending broadcast, and return its estate's id."""
    oldest = select(PendingBroadcast).order_by(PendingBroadcast.created_at).limit(1)
    broadcast = db.scalar(oldest.with_for_update(skip_locked=True))
    if broadcast is None:
        return None
    fields = {name: getattr(broadcast, name) for name in STORED_FIELDS}
    residents = Audience(estate_id=broadcast.estate_id, roles=[Role.RESIDENT])
    notify_users(db, residents, NotificationDraft(priority=Priority.BULK, **fields), now)
    db.delete(broadcast)
    return broadcast.estate_id
