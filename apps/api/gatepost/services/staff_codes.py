"""Sign-in for guards and workers without SMS or e-mail."""

import hmac
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.codes import generate_numeric_code, hash_code
from gatepost.models.audit_events import AuditAction
from gatepost.models.staff_codes import MANAGED_ROLES, StaffCode
from gatepost.models.users import SignInIdentifier, User, UserStatus
from gatepost.schemas.staff_codes import StaffCodeErrorCode, StaffCodeResponse
from gatepost.services import users
from gatepost.services.audit_events import record_audit_event
from gatepost.services.sign_in_codes import WrongCodeError

STAFF_CODE_LIFETIME = timedelta(hours=1)
MAX_FAILURE_COUNT = 5


def issue_staff_code(
    db: Session, secret_key: str, manager: User, user_id: UUID, now: datetime
) -> StaffCodeResponse:
    """Replace the outstanding code of a verified guard or worker."""
    user = users.lock_user(db, manager, user_id, UserStatus.VERIFIED)
    users.validate_user_role(user, *MANAGED_ROLES)
    code, expires_at = generate_numeric_code(), now + STAFF_CODE_LIFETIME
    code_hash = hash_code(secret_key, str(user.id), code)
    db.merge(
        StaffCode(user_id=user.id, code_hash=code_hash, failure_count=0, expires_at=expires_at)
    )
    record_audit_event(db, manager, AuditAction.STAFF_CODE_ISSUED, now, subject_user_id=user.id)
    return StaffCodeResponse(code=code, expires_at=expires_at)


def consume_staff_code(
    db: Session, secret_key: str, identifier: str, code: str, now: datetime
) -> None:
    """Delete the staff code of `identifier`'s account if it equals `code`; otherwise raise."""
    staff_code = db.scalar(
        select(StaffCode)
        .join(SignInIdentifier, SignInIdentifier.user_id == StaffCode.user_id)
        .where(
            SignInIdentifier.value == identifier,
            StaffCode.expires_at > now,
            StaffCode.failure_count < MAX_FAILURE_COUNT,
        )
        # Each revocation deletes this row first, so it waits here and then sees the new session.
        .with_for_update(of=StaffCode)
    )
    if staff_code:
        code_hash = hash_code(secret_key, str(staff_code.user_id), code)
        if hmac.compare_digest(staff_code.code_hash, code_hash):
            db.delete(staff_code)
            return
        staff_code.failure_count += 1
    # One error for every cause, so that the response reveals no account.
    raise WrongCodeError(
        StaffCodeErrorCode.STAFF_CODE_INVALID,
        "identifier has no unexpired staff code equal to code",
        field="code",
    )
