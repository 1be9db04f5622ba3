"""Erasure of visitors' data by age."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session

from gatepost.models.audit_events import AuditAction
from gatepost.models.entries import Entry
from gatepost.models.entry_requests import EntryRequest
from gatepost.models.invites import Invite
from gatepost.models.notifications import Notification, NotificationCategory
from gatepost.models.retention_policies import RetentionPolicy
from gatepost.models.users import User
from gatepost.schemas.retention import VISITOR_DATA_RETENTION_DAYS
from gatepost.services import emergency_alerts, parcels, photos, shifts
from gatepost.services.audit_events import record_audit_event
from gatepost.services.records import acquire_advisory_lock

VISIT_CATEGORIES = (
    NotificationCategory.ENTRY_REQUESTS,
    NotificationCategory.VISITORS,
    NotificationCategory.PARCELS,
)


def get_entry_retention_days(db: Session, estate_id: UUID) -> int | None:
    return db.scalar(select(RetentionPolicy.entry_retention_days).filter_by(estate_id=estate_id))


def set_entry_retention_days(
    db: Session, manager: User, day_count: int | None, now: datetime
) -> None:
    acquire_advisory_lock(db, f"retention_policy:{manager.estate_id}")
    if day_count != get_entry_retention_days(db, manager.estate_id):
        db.merge(RetentionPolicy(estate_id=manager.estate_id, entry_retention_days=day_count))
        detail = f"{day_count} days" if day_count else "No limit"
        record_audit_event(db, manager, AuditAction.RETENTION_POLICY_CHANGED, now, detail=detail)


def erase_visitor_data(db: Session, now: datetime) -> None:
    """Erase visitors' phone numbers and photos in every estate."""
    cutoff = now - timedelta(days=VISITOR_DATA_RETENTION_DAYS)
    old_invites = update(Invite).where(Invite.ends_at <= cutoff, Invite.guest_phone.is_not(None))
    db.execute(old_invites.values(guest_phone=None))
    photos.detach_photos(db, EntryRequest, EntryRequest.created_at <= cutoff)
    parcels.detach_released_parcel_photos(db, cutoff)


def delete_expired_visits(db: Session, now: datetime) -> None:
    for policy in db.scalars(select(RetentionPolicy)).all():
        if policy.entry_retention_days:
            delete_visits(db, policy.estate_id, now - timedelta(days=policy.entry_retention_days))


def delete_visits(db: Session, estate_id: UUID, cutoff: datetime) -> None:
    """Delete the entries up to `cutoff`, and the gate's other records of the same period."""
    db.execute(delete(Entry).where(Entry.estate_id == estate_id, Entry.in_at <= cutoff))
    db.execute(
        delete(Invite).where(
            Invite.estate_id == estate_id,
            Invite.ends_at <= cutoff,
            ~exists().where(Entry.invite_id == Invite.id),
        )
    )
    # erase_visitor_data has detached their photos, because no limit is shorter than its own.
    db.execute(
        delete(EntryRequest).where(
            EntryRequest.estate_id == estate_id,
            EntryRequest.created_at <= cutoff,
            ~exists().where(Entry.request_id == EntryRequest.id),
        )
    )
    db.execute(
        delete(Notification).where(
            Notification.user_id.in_(select(User.id).filter_by(estate_id=estate_id)),
            Notification.category.in_(VISIT_CATEGORIES),
            Notification.created_at <= cutoff,
        )
    )
    parcels.delete_released_parcels(db, estate_id, cutoff)
    emergency_alerts.delete_closed_alerts(db, estate_id, cutoff)
    shifts.delete_past_shifts(db, estate_id, cutoff)
