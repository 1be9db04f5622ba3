import re
from datetime import datetime, timedelta

from anyascii import anyascii
from sqlalchemy.orm import Session

from gatepost.models.invites import Invite, SmsStatus
from gatepost.models.outbox import Channel, OutboxMessage
from gatepost.models.users import User
from gatepost.schemas.system import CapabilitiesResponse
from gatepost.services.rate_limits import RateLimit
from gatepost.services.records import acquire_advisory_lock

HOUSEHOLD_SMS_LIMIT = RateLimit("invite_sms_per_household", 50, timedelta(days=1))
# Two names of this length and the longest PUBLIC_URL fit one 160-character segment.
MAX_SMS_NAME_LENGTH = 24


def queue_invite_sms(
    db: Session, host: User, invite: Invite, capabilities: CapabilitiesResponse, now: datetime
) -> SmsStatus:
    if invite.guest_phone is None:
        return SmsStatus.NOT_REQUESTED
    if not capabilities.sms:
        return SmsStatus.UNAVAILABLE
    subject = f"household:{invite.household_id}"
    acquire_advisory_lock(db, subject)
    if HOUSEHOLD_SMS_LIMIT.get_retry_delay(db, subject, now):
        return SmsStatus.LIMIT_REACHED
    HOUSEHOLD_SMS_LIMIT.record_event(db, subject, now)
    body = (
        f"{format_sms_name(host.name)} invites you to {format_sms_name(host.estate.name)}. "
        f"Gate code {invite.code}. {capabilities.public_url}/p/{invite.qr_token}"
    )
    db.add(
        OutboxMessage(
            channel=Channel.SMS,
            recipient=invite.guest_phone,
            body=body,
            created_at=now,
            next_attempt_at=now,
            expires_at=invite.valid_to,
        )
    )
    return SmsStatus.QUEUED


def format_sms_name(name: str) -> str:
    """Return `name` in characters that take one GSM-7 septet each."""
    return re.sub(r"[^A-Za-z0-9 .,'&-]", "", anyascii(name))[:MAX_SMS_NAME_LENGTH].strip()
