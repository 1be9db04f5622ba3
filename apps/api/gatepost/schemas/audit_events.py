from datetime import datetime
from enum import StrEnum
from uuid import UUID

from gatepost.models.audit_events import AuditAction
from gatepost.schemas.base import PageQuery, PageResponse, ResponseModel


class AuditCategory(StrEnum):
    PEOPLE = "people"
    SECURITY = "security"
    BILLING = "billing"
    MODERATION = "moderation"


CATEGORY_ACTIONS = {
    AuditCategory.PEOPLE: [
        AuditAction.USER_ADDED,
        AuditAction.USER_VERIFIED,
        AuditAction.USER_REJECTED,
        AuditAction.USER_UPDATED,
        AuditAction.USER_MOVED,
        AuditAction.USER_REMOVED,
        AuditAction.ACCOUNT_DELETED,
        AuditAction.UNIT_RENAMED,
        AuditAction.HOUSEHOLD_MOVED_OUT,
        AuditAction.ROSTER_IMPORTED,
        AuditAction.HOUSEHOLD_STAFF_APPROVED,
        AuditAction.HOUSEHOLD_STAFF_REJECTED,
    ],
    AuditCategory.SECURITY: [
        AuditAction.USER_SUSPENDED,
        AuditAction.USER_REINSTATED,
        AuditAction.STAFF_CODE_ISSUED,
        AuditAction.IDENTIFIER_DETACHED,
        AuditAction.SESSIONS_REVOKED,
        AuditAction.RETENTION_POLICY_CHANGED,
    ],
    AuditCategory.BILLING: [
        AuditAction.CHARGE_VOIDED,
        AuditAction.CHARGE_BATCH_VOIDED,
        AuditAction.PAYMENT_RECORDED,
        AuditAction.PAYMENT_REVERSED,
        AuditAction.PAYMENT_REVIEWED,
        AuditAction.TRANSFER_CONFIRMED,
        AuditAction.TRANSFER_REJECTED,
        AuditAction.BANK_DETAILS_CHANGED,
    ],
    AuditCategory.MODERATION: [AuditAction.CONTENT_RESTORED, AuditAction.CONTENT_REMOVED],
}


class AuditEventQuery(PageQuery):
    category: AuditCategory | None = None


class AuditEventResponse(ResponseModel):
    id: UUID
    action: AuditAction
    actor_id: UUID
    actor_name: str
    subject_user_id: UUID | None
    subject_user_name: str | None
    detail: str
    created_at: datetime


class AuditEventPage(PageResponse[AuditEventResponse]):
    pass
