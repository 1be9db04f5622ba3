"""Erasure of a person. Their users rows stay, anonymized, for gate and payment records."""

from datetime import datetime

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from gatepost.models.audit_events import AuditAction
from gatepost.models.invites import Invite
from gatepost.models.notifications import MutedCategory, Notification, PendingBroadcast
from gatepost.models.outbox import OutboxMessage
from gatepost.models.payments import Payment
from gatepost.models.photos import Photo
from gatepost.models.users import MEMBER_STATUSES, SignInIdentifier, User, UserStatus
from gatepost.services import (
    blocks,
    credentials,
    direct_messages,
    emergency_alerts,
    forum_cleanup,
    memberships,
    photos,
    vehicles,
)
from gatepost.services.access_changes import AccessChange, begin_access_change
from gatepost.services.audit_events import record_audit_event
from gatepost.services.maintenance.cleanup import erase_maintenance_content
from gatepost.services.records import lock_record

DELETED_USER_NAME = "Deleted account"
ANONYMOUS_PHOTO_NAME = "photo.jpg"


def delete_account(db: Session, user: User, now: datetime) -> AccessChange:
    change = begin_access_change(db, user.estate_id)
    lock_record(db, User, user.id)
    unit_id = user.unit_id
    if user.status in MEMBER_STATUSES:
        record_audit_event(db, user, AuditAction.ACCOUNT_DELETED, now, detail=user.unit_label or "")
    memberships.end_membership(db, change, user, now)
    memberships.end_household_if_vacant(db, change, unit_id, now)
    # Each pass reads again, because a concurrent identifier change can add one.
    while identifier := db.scalar(select(SignInIdentifier.value).filter_by(user_id=user.id)):
        change.socket_ids += credentials.erase_identifier(db, user, identifier)
    change.socket_ids += credentials.revoke_user_sessions(db, user)
    for account in [user, *db.scalars(select(User).filter_by(successor_id=user.id))]:
        erase_content(db, account, now)
        erase_notifications(db, account)
        anonymize_user(account)
    return change


def erase_content(db: Session, user: User, now: datetime) -> None:
    forum_cleanup.erase_user_forum_data(db, user.id)
    direct_messages.erase_user_messages(db, user.id, now)
    blocks.delete_user_blocks(db, user.id)
    erase_maintenance_content(db, user.id)
    emergency_alerts.erase_resolution_notes(db, user.id)
    vehicles.delete_user_vehicles(db, user.id)
    # The photo and the typed reference of a bank transfer can hold the payer's name.
    db.execute(update(Payment).filter_by(payer_id=user.id).values(external_reference=None))
    photos.detach_user_photos(db, user.id, Payment.record_type)
    uploads = update(Photo).filter_by(uploader_id=user.id)
    db.execute(uploads.values(download_name=ANONYMOUS_PHOTO_NAME))


def erase_notifications(db: Session, user: User) -> None:
    """Delete the stored and the undelivered messages that name or quote `user`."""
    db.execute(delete(PendingBroadcast).filter_by(actor_id=user.id))
    db.execute(delete(Notification).filter_by(actor_id=user.id))
    db.execute(delete(MutedCategory).filter_by(user_id=user.id))
    db.execute(
        delete(OutboxMessage).where(
            Invite.host_id == user.id,
            OutboxMessage.recipient == Invite.guest_phone,
            OutboxMessage.body.contains(Invite.qr_token),
        )
    )
    # A host can have sent an invite to their own number.
    sent_invites = update(Invite).where(Invite.host_id == user.id, Invite.guest_phone.is_not(None))
    db.execute(sent_invites.values(guest_phone=None))


def anonymize_user(user: User) -> None:
    user.status = UserStatus.DELETED
    user.name = DELETED_USER_NAME
    user.phone = user.requested_unit_label = user.rejection_reason = None
    user.successor_id = None
