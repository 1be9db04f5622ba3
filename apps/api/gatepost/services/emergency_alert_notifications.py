from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from gatepost.models.emergency_alerts import EmergencyAlert, EmergencyKind
from gatepost.models.notifications import NotificationCategory
from gatepost.models.outbox import Priority
from gatepost.models.users import Role, User
from gatepost.services.notifications import Audience, NotificationDraft, notify_users

RESPONDER_ROLES = [Role.GUARD, Role.MANAGER]
PUSH_LIFETIME = timedelta(minutes=10)

KIND_LABELS = {
    EmergencyKind.FIRE: "Fire",
    EmergencyKind.MEDICAL: "Medical emergency",
    EmergencyKind.SECURITY: "Security emergency",
}


def notify_alert_sent(db: Session, alert: EmergencyAlert, now: datetime) -> None:
    body = f"{alert.sender_name} needs help. Open this alert to acknowledge it."
    draft = build_draft(alert, format_headline(alert), body, alert.sender_id)
    notify_users(db, build_responder_audience(alert), draft, now)


def notify_alert_cancelled(db: Session, alert: EmergencyAlert, now: datetime) -> None:
    body = f"{alert.sender_name} cancelled the alert."
    draft = build_draft(alert, f"Cancelled: {format_headline(alert)}", body, alert.sender_id)
    notify_users(db, build_responder_audience(alert), draft, now)


def notify_alert_acknowledged(
    db: Session, alert: EmergencyAlert, responder: User, now: datetime
) -> None:
    body = f"{responder.name} acknowledged it."
    draft = build_draft(alert, "Your alert has been seen", body, responder.id)
    notify_users(db, Audience(user_ids=[alert.sender_id]), draft, now)


def notify_alert_resolved(
    db: Session, alert: EmergencyAlert, resolver: User, now: datetime
) -> None:
    body = f"{resolver.name} closed it. Send a new alert if you still need help."
    draft = build_draft(alert, "Your alert is resolved", body, resolver.id)
    notify_users(db, Audience(user_ids=[alert.sender_id]), draft, now)


def format_headline(alert: EmergencyAlert) -> str:
    return f"{KIND_LABELS[alert.kind]} at {alert.unit_label}"


def build_responder_audience(alert: EmergencyAlert) -> Audience:
    return Audience(estate_id=alert.estate_id, roles=RESPONDER_ROLES)


def build_draft(alert: EmergencyAlert, title: str, body: str, actor_id: UUID) -> NotificationDraft:
    return NotificationDraft(
        NotificationCategory.EMERGENCY,
        title,
        body,
        link=f"/emergency-alerts/{alert.id}",
        actor_id=actor_id,
        source_id=alert.id,
        priority=Priority.URGENT,
        lifetime=PUSH_LIFETIME,
    )
