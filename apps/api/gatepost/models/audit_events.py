from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.models.estates import EstateRecord
from gatepost.models.users import map_user_name


class AuditAction(StrEnum):
    USER_ADDED = "userAdded"
    USER_VERIFIED = "userVerified"
    USER_REJECTED = "userRejected"
    USER_SUSPENDED = "userSuspended"
    USER_REINSTATED = "userReinstated"
    USER_UPDATED = "userUpdated"
    USER_MOVED = "userMoved"
    USER_REMOVED = "userRemoved"
    ACCOUNT_DELETED = "accountDeleted"
    STAFF_CODE_ISSUED = "staffCodeIssued"
    IDENTIFIER_DETACHED = "identifierDetached"
    SESSIONS_REVOKED = "sessionsRevoked"
    UNIT_RENAMED = "unitRenamed"
    HOUSEHOLD_MOVED_OUT = "householdMovedOut"
    ROSTER_IMPORTED = "rosterImported"
    RETENTION_POLICY_CHANGED = "retentionPolicyChanged"
    CHARGE_VOIDED = "chargeVoided"
    CHARGE_BATCH_VOIDED = "chargeBatchVoided"
    PAYMENT_RECORDED = "paymentRecorded"
    PAYMENT_REVERSED = "paymentReversed"
    PAYMENT_REVIEWED = "paymentReviewed"
    TRANSFER_CONFIRMED = "transferConfirmed"
    TRANSFER_REJECTED = "transferRejected"
    BANK_DETAILS_CHANGED = "bankDetailsChanged"
    CONTENT_RESTORED = "contentRestored"
    CONTENT_REMOVED = "contentRemoved"
    HOUSEHOLD_STAFF_APPROVED = "householdStaffApproved"
    HOUSEHOLD_STAFF_REJECTED = "householdStaffRejected"


class AuditEvent(EstateRecord):
    """A manager's action. Names are read through ids, so that account deletion erases them."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "estate_id", "created_at", "id"),)

    action: Mapped[AuditAction]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    subject_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    detail: Mapped[str]

    actor_name: Mapped[str] = map_user_name(actor_id)
    subject_user_name: Mapped[str | None] = map_user_name(subject_user_id)
