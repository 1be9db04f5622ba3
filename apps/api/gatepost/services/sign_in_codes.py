import hmac
import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from gatepost.core.codes import generate_numeric_code, hash_code
from gatepost.core.errors import InvalidInputError, UnauthenticatedError, UnavailableError
from gatepost.core.identifiers import is_email, normalize_email, normalize_phone
from gatepost.integrations.container import Integrations
from gatepost.models.auth import SignInCode
from gatepost.models.estates import Estate
from gatepost.schemas.auth import AuthErrorCode
from gatepost.services.rate_limits import Lockout, RateLimit
from gatepost.services.records import acquire_advisory_lock

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
HOUR, DAY = timedelta(hours=1), timedelta(days=1)

IDENTIFIER_REQUEST_LIMIT = RateLimit("code_requests_per_identifier", 5, HOUR)
# A whole estate can share one IP address.
IP_REQUEST_LIMIT = RateLimit("code_requests_per_ip", 1000, HOUR)
IP_FAILURE_LIMIT = RateLimit("wrong_codes_per_ip", 100, HOUR, AuthErrorCode.SIGN_IN_LOCKED)
DAILY_FAILURE_LIMIT = RateLimit("wrong_codes_per_day", 15, DAY, AuthErrorCode.SIGN_IN_LOCKED)
IDENTIFIER_LOCKOUT = Lockout(
    RateLimit("consecutive_wrong_codes", 5, DAY, AuthErrorCode.SIGN_IN_LOCKED),
    duration=timedelta(minutes=15),
)


class WrongCodeError(UnauthenticatedError):
    """The caller must commit before it propagates this, so that the failure stays counted."""


def normalize_identifier(db: Session, text: str) -> str:
    if is_email(text):
        return normalize_email(text, field="identifier")
    # Oldest estate first, so that a new estate never changes how a national number is read.
    countries = select(Estate.country).group_by(Estate.country)
    countries = countries.order_by(func.min(Estate.created_at))
    return normalize_phone(text, db.scalars(countries).all(), field="identifier")


def require_channel(
    integrations: Integrations, identifier: str, *, field: str = "identifier"
) -> None:
    if not is_email(identifier) and integrations.sms_sender is None:
        raise InvalidInputError(
            AuthErrorCode.SMS_UNAVAILABLE,
            f"{field} is a phone number and SMS_SENDER is unset",
            field=field,
        )


def issue_code(
    db: Session, secret_key: str, identifier: str, ip_address: str, now: datetime
) -> str:
    """Replace the outstanding code of `identifier`, and return the new one."""
    for limit, subject in [(IDENTIFIER_REQUEST_LIMIT, identifier), (IP_REQUEST_LIMIT, ip_address)]:
        acquire_advisory_lock(db, subject)
        limit.raise_if_reached(db, subject, now)
        limit.record_event(db, subject, now)
    code = generate_numeric_code()
    db.merge(
        SignInCode(
            identifier=identifier,
            code_hash=hash_code(secret_key, identifier, code),
            expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return code


def send_code(
    integrations: Integrations,
    identifier: str,
    code: str,
    *,
    description: str = "your Gatepost code",
) -> None:
    """Send `code` directly; the outbox would store it in clear text."""
    body = (
        f"{code} is {description}. It expires in {CODE_LIFETIME_MINUTES} minutes. "
        "Don't share it with anyone."
    )
    try:
        if is_email(identifier):
            integrations.email_sender.send(identifier, "Your Gatepost code", body)
        elif integrations.sms_sender:
            integrations.sms_sender.send(identifier, body)
    # An operator's sender can raise any exception type.
    except Exception as error:
        logger.warning("sign-in code delivery failed: error=%s", type(error).__name__)
        raise UnavailableError(
            AuthErrorCode.SIGN_IN_CODE_NOT_SENT, "the sender did not accept the sign-in code"
        ) from error


def consume_code(
    db: Session, secret_key: str, identifier: str, code: str, ip_address: str, now: datetime
) -> None:
    """Delete the outstanding code of `identifier` if it equals `code`; otherwise raise."""
    check_code(db, secret_key, identifier, code, ip_address, now, field="code")
    delete_code(db, identifier)


def check_code(
    db: Session,
    secret_key: str,
    identifier: str,
    code: str,
    ip_address: str,
    now: datetime,
    *,
    field: str,
) -> None:
    """Raise unless `code` equals the outstanding code of `identifier`, which stays usable."""
    acquire_advisory_lock(db, identifier)
    acquire_advisory_lock(db, ip_address)
    DAILY_FAILURE_LIMIT.raise_if_reached(db, identifier, now)
    IDENTIFIER_LOCKOUT.raise_if_locked(db, identifier, now)
    IP_FAILURE_LIMIT.raise_if_reached(db, ip_address, now)

    stored_code = db.get(SignInCode, identifier)
    if stored_code is None or stored_code.expires_at <= now:
        raise UnauthenticatedError(
            AuthErrorCode.SIGN_IN_CODE_EXPIRED, "identifier has no unexpired code", field=field
        )
    if not hmac.compare_digest(stored_code.code_hash, hash_code(secret_key, identifier, code)):
        IDENTIFIER_LOCKOUT.record_failure(db, identifier, now)
        DAILY_FAILURE_LIMIT.record_event(db, identifier, now)
        IP_FAILURE_LIMIT.record_event(db, ip_address, now)
        raise WrongCodeError(
            AuthErrorCode.SIGN_IN_CODE_WRONG, f"{field} does not match", field=field
        )


def delete_code(db: Session, identifier: str) -> None:
    """Delete a code that `check_code` accepted, and restart the count of wrong codes."""
    db.execute(delete(SignInCode).filter_by(identifier=identifier))
    IDENTIFIER_LOCKOUT.failures.clear_events(db, identifier)


def delete_expired_codes(db: Session, now: datetime) -> None:
    db.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
