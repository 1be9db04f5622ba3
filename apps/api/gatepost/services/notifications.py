"""Creation of notifications. This module knows no feature."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, delete, text
from sqlalchemy.orm import Session

from gatepost.models.notifications import (
    Notification,
    NotificationCategory,
    PendingBroadcast,
)
from gatepost.models.outbox import Priority
from gatepost.models.users import Role


@dataclass(frozen=True)
class NotificationDraft:
    """An unstored notification. `Notification` documents the fields that it shares."""

    category: NotificationCategory
    title: str
    body: str
    link: str
    actor_id: UUID | None = None
    source_id: UUID | None = None
    priority: Priority = Priority.NORMAL
    # A push or e-mail that is still undelivered after this time is dropped.
    lifetime: timedelta = timedelta(days=1)
    sends_email: bool = False


# One statement writes the inbox rows, then a push and any e-mail for each unmuted recipient.
INSERT_NOTIFICATIONS = text("""
    WITH inbox AS (
        INSERT INTO notifications
            (id, created_at, user_id, category, title, body, link, actor_id, source_id)
        SELECT gen_random_uuid(), :now, id, :category, :title, :body, :link, :actor_id, :source_id
        FROM users
        WHERE status = 'verified' AND id <> ALL(CAST(:excluded_user_ids AS uuid[])) AND (
            id = ANY(CAST(:user_ids AS uuid[]))
            OR household_id = :household_id
            OR (estate_id = :estate_id AND role = ANY(CAST(:roles AS text[])))
        )
        RETURNING *
    )
    INSERT INTO outbox_messages (
        id, created_at, notification_id, channel, recipient, title, body,
        priority, attempt_count, next_attempt_at, expires_at
    )
    SELECT gen_random_uuid(), :now, inbox.id, channel, recipient, title, body,
        :priority, 0, :now, :expires_at
    FROM inbox, LATERAL (
        SELECT 'push', inbox.user_id::text
        UNION ALL
        SELECT 'email', value FROM sign_in_identifiers
        WHERE :sends_email AND user_id = inbox.user_id AND strpos(value, '@') > 0
    ) AS destinations (channel, recipient)
    WHERE NOT EXISTS (
        SELECT FROM muted_categories WHERE user_id = inbox.user_id AND category = inbox.category
    )
""")


@dataclass(frozen=True)
class Audience:
    """The verified users who match any of `user_ids`, `household_id` and the estate's `roles`."""

    user_ids: list[UUID] = field(default_factory=list)
    household_id: UUID | None = None
    estate_id: UUID | None = None
    roles: list[Role] = field(default_factory=list)
    excluded_user_ids: list[UUID] = field(default_factory=list)


def notify_users(db: Session, audience: Audience, draft: NotificationDraft, now: datetime) -> None:
    """Store `draft` for `audience`. After the commit, call `publish_notifications`."""
    notify_audiences(db, [(audience, draft)], now)


def notify_audiences(
    db: Session, deliveries: Sequence[tuple[Audience, NotificationDraft]], now: datetime
) -> None:
    """Like `notify_users` for many audiences, each with its own text, in one round trip."""
    parameter_sets = [
        vars(audience)
        | vars(draft)
        | {
            "roles": [role.value for role in audience.roles],
            "category": draft.category.value,
            "priority": draft.priority.value,
            "now": now,
            "expires_at": now + draft.lifetime,
        }
        for audience, draft in deliveries
    ]
    if parameter_sets:
        db.execute(INSERT_NOTIFICATIONS, parameter_sets)


def withdraw_notifications(
    db: Session, category: NotificationCategory, source_ids: Sequence[UUID] | Select[UUID]
) -> None:
    """Delete the inbox items and the undelivered messages of `category` about `source_ids`."""
    # The broadcast goes first: its row lock waits for a fan-out that is in progress.
    for table in (PendingBroadcast, Notification):
        db.execute(delete(table).where(table.category == category, table.source_id.in_(source_ids)))
