"""Checks of a passcode or QR token at the gate. A check never uses up the invite."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, select
from sqlalchemy.orm import Session

from gatepost.models.entries import Entry
from gatepost.models.invites import Invite, InviteStatus
from gatepost.models.users import User
from gatepost.schemas.gate_checks import (
    GateCheckRequest,
    GateCheckResponse,
    GateCheckResult,
    GateErrorCode,
)
from gatepost.schemas.invites import InviteSummary
from gatepost.services.rate_limits import Lockout, RateLimit
from gatepost.services.records import acquire_advisory_lock

KEYPAD_LOCKOUT = Lockout(
    RateLimit("unknown_passcodes", 5, timedelta(minutes=10), GateErrorCode.KEYPAD_LOCKED),
    duration=timedelta(minutes=5),
)

RESULTS_BY_STATUS = {
    InviteStatus.ACTIVE: GateCheckResult.VALID,
    InviteStatus.UPCOMING: GateCheckResult.NOT_YET_VALID,
    InviteStatus.USED: GateCheckResult.ALREADY_USED,
    InviteStatus.EXPIRED: GateCheckResult.EXPIRED,
    InviteStatus.CANCELLED: GateCheckResult.CANCELLED,
}

INSIDE_SINCE = (
    select(case((Entry.out_at.is_(None), Entry.in_at)))
    .where(Entry.invite_id == Invite.id)
    .order_by(Entry.in_at.desc())
    .limit(1)
    .scalar_subquery()
)
ESTATE_INVITE = select(Invite, INSIDE_SINCE).where(
    Invite.estate_id == bindparam("estate_id"), Invite.is_approved
)
INVITE_BY_QR_TOKEN = ESTATE_INVITE.where(Invite.qr_token == bindparam("credential"))
INVITE_BY_PASSCODE = ESTATE_INVITE.where(
    Invite.code == bindparam("credential"), Invite.code_released_at.is_(None)
)


def check_invite(
    db: Session, guard: User, device_id: str, request: GateCheckRequest, now: datetime
) -> GateCheckResponse:
    """Check `request`. Only passcodes can be guessed, so only they count toward the lockout."""
    if request.code is None:
        return look_up_invite(db, guard, request, now)
    subject = f"device:{guard.estate_id}:{device_id}"
    acquire_advisory_lock(db, subject)
    KEYPAD_LOCKOUT.raise_if_locked(db, subject, now)
    check = look_up_invite(db, guard, request, now)
    if check.invite is None and KEYPAD_LOCKOUT.record_failure(db, subject, now):
        check.lock_seconds = int(KEYPAD_LOCKOUT.duration.total_seconds())
    return check


def look_up_invite(
    db: Session, guard: User, request: GateCheckRequest, now: datetime
) -> GateCheckResponse:
    row = db.execute(
        INVITE_BY_PASSCODE if request.code else INVITE_BY_QR_TOKEN,
        {"estate_id": guard.estate_id, "credential": request.code or request.qr_token},
    ).first()
    if row is None:
        return GateCheckResponse(result=GateCheckResult.NOT_FOUND)
    invite, inside_since = row
    summary = InviteSummary.from_invite(invite, now)
    return GateCheckResponse(
        result=RESULTS_BY_STATUS[summary.status], invite=summary, inside_since=inside_since
    )
