from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, func, select, update
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.emergency_alerts import AlertStatus, EmergencyAlert
from gatepost.models.notifications import NotificationCategory
from gatepost.models.users import Role, User
from gatepost.schemas.emergency_alerts import (
    CreateEmergencyAlertRequest,
    EmergencyAlertErrorCode,
    EmergencyAlertQuery,
)
from gatepost.services import emergency_alert_notifications as alert_notifications
from gatepost.services import inbox
from gatepost.services.records import (
    acquire_advisory_lock,
    find_repeated_create,
    get_record,
    lock_record,
)

REPEAT_INTERVAL = timedelta(minutes=1)
MAX_REPEAT_COUNT = 10


def build_scope(user: User) -> ColumnElement[bool]:
    if user.role is Role.RESIDENT:
        return EmergencyAlert.household_id == user.household_id
    return EmergencyAlert.estate_id == user.estate_id


def create_alert(
    db: Session, sender: User, request: CreateEmergencyAlertRequest, now: datetime
) -> EmergencyAlert:
    """Send an alert. An unacknowledged one of the same kind is sent again, not duplicated."""
    if alert := find_repeated_create(db, EmergencyAlert, request.id, build_scope(sender)):
        return alert
    acquire_advisory_lock(db, f"emergency_alerts:{sender.id}")
    unique_columns = {
        "estate_id": sender.estate_id,
        "household_id": sender.household_id,
        "sender_id": sender.id,
        "kind": request.kind,
        "status": AlertStatus.SENT,
    }
    # The row lock keeps the new alert from merging into one that is being closed.
    unacknowledged = select(EmergencyAlert).filter_by(**unique_columns)
    if alert := db.scalar(unacknowledged.with_for_update(of=EmergencyAlert)):
        alert.resent_at, alert.repeat_index = now, 0
        inbox.supersede_notifications(db, alert.id, now)
    else:
        alert = EmergencyAlert(
            id=request.id, unit_id=sender.unit_id, created_at=now, **unique_columns
        )
        db.add(alert)
        db.flush()
        db.refresh(alert)
    alert_notifications.notify_alert_sent(db, alert, now)
    return alert


def list_alerts(db: Session, user: User, query: EmergencyAlertQuery) -> Page[EmergencyAlert]:
    statement = select(EmergencyAlert).where(build_scope(user))
    if query.status:
        statement = statement.where(EmergencyAlert.status == query.status)
    sort_columns = (EmergencyAlert.is_open, EmergencyAlert.created_at, EmergencyAlert.id)
    return fetch_page(db, statement, sort_columns, query, descending=True)


def get_alert(db: Session, user: User, alert_id: UUID) -> EmergencyAlert:
    return get_record(db, EmergencyAlert, alert_id, build_scope(user))


def select_open_alert_count(user: User) -> Select[int]:
    return select(func.count()).where(build_scope(user), EmergencyAlert.is_open)


def acknowledge_alert(
    db: Session, responder: User, alert_id: UUID, now: datetime
) -> EmergencyAlert:
    """Record the first responder. A later one gets the alert unchanged, and so sees who it was."""
    alert = lock_record(db, EmergencyAlert, alert_id, build_scope(responder))
    if alert.status is AlertStatus.SENT:
        alert.status = AlertStatus.ACKNOWLEDGED
        alert.responder_id = responder.id
        alert.responder_name = responder.name
        alert.acknowledged_at = now
        inbox.mark_source_read(db, NotificationCategory.EMERGENCY, alert.id, now)
        alert_notifications.notify_alert_acknowledged(db, alert, responder, now)
    return alert


def cancel_alert(db: Session, sender: User, alert_id: UUID, now: datetime) -> EmergencyAlert:
    # An alert can be about another member of the household, so only its sender may cancel it.
    scope = build_scope(sender) & (EmergencyAlert.sender_id == sender.id)
    alert = close_alert(db, alert_id, scope, AlertStatus.CANCELLED, now)
    alert_notifications.notify_alert_cancelled(db, alert, now)
    return alert


def resolve_alert(
    db: Session, resolver: User, alert_id: UUID, note: str, now: datetime
) -> EmergencyAlert:
    alert = close_alert(db, alert_id, build_scope(resolver), AlertStatus.RESOLVED, now)
    alert.resolver_id = resolver.id
    alert.resolver_name = resolver.name
    alert.resolution_note = note
    alert_notifications.notify_alert_resolved(db, alert, resolver, now)
    return alert


def close_alert(
    db: Session, alert_id: UUID, scope: ColumnElement[bool], status: AlertStatus, now: datetime
) -> EmergencyAlert:
    alert = lock_record(db, EmergencyAlert, alert_id, scope)
    if not alert.is_open:
        raise ConflictError(
            EmergencyAlertErrorCode.ALERT_CLOSED,
            f"alert_id={alert_id} has status={alert.status}; expected sent or acknowledged",
        )
    # A retried push must not announce the emergency after its end.
    inbox.mark_source_read(db, NotificationCategory.EMERGENCY, alert.id, now)
    alert.status, alert.closed_at = status, now
    return alert


def repeat_due_alerts(db: Session, now: datetime) -> list[EmergencyAlert]:
    """Notify responders once per `REPEAT_INTERVAL`, and return the alerts that were repeated."""
    last_sent_at = func.coalesce(EmergencyAlert.resent_at, EmergencyAlert.created_at)
    candidates = select(EmergencyAlert).where(
        EmergencyAlert.status == AlertStatus.SENT,
        last_sent_at > now - REPEAT_INTERVAL * (MAX_REPEAT_COUNT + 1),
    )
    repeated_alerts = []
    for alert in db.scalars(candidates.with_for_update(of=EmergencyAlert, skip_locked=True)).all():
        repeat_index = (now - (alert.resent_at or alert.created_at)) // REPEAT_INTERVAL
        if repeat_index > alert.repeat_index:
            inbox.supersede_notifications(db, alert.id, now)
            alert_notifications.notify_alert_sent(db, alert, now)
            alert.repeat_index = repeat_index
            repeated_alerts.append(alert)
    return repeated_alerts


def erase_resolution_notes(db: Session, user_id: UUID) -> None:
    """Erase the notes that `user_id` wrote, and those about that user's emergencies."""
    involves_user = (EmergencyAlert.sender_id == user_id) | (EmergencyAlert.resolver_id == user_id)
    db.execute(update(EmergencyAlert).where(involves_user).values(resolution_note=None))


def delete_closed_alerts(db: Session, estate_id: UUID, cutoff: datetime) -> None:
    db.execute(
        delete(EmergencyAlert).where(
            EmergencyAlert.estate_id == estate_id, EmergencyAlert.closed_at <= cutoff
        )
    )
