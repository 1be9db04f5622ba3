"""Notifications about a maintenance request, for its household, its worker and the managers."""

from dataclasses import replace
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.excerpts import build_excerpt
from gatepost.models.maintenance import MaintenanceAction, MaintenanceMessage, MaintenanceRequest
from gatepost.models.notifications import NotificationCategory
from gatepost.models.users import Role, Trade, User
from gatepost.services.maintenance.status_change import StatusChange
from gatepost.services.notifications import (
    Audience,
    NotificationDraft,
    notify_audiences,
    notify_users,
)

REQUEST_TITLES = {
    Trade.PLUMBING: "Plumbing request",
    Trade.ELECTRICAL: "Electrical request",
    Trade.CARPENTRY: "Carpentry request",
    Trade.OTHER: "Repair request",
}
ACTION_OUTCOMES = {
    MaintenanceAction.ASSIGN: "assigned",
    MaintenanceAction.UNASSIGN: "needs another worker",
    MaintenanceAction.START: "in progress",
    MaintenanceAction.RESOLVE: "resolved",
    MaintenanceAction.CLOSE: "closed",
    MaintenanceAction.REOPEN: "reopened",
}


def build_draft(request: MaintenanceRequest, title: str) -> NotificationDraft:
    return NotificationDraft(
        category=NotificationCategory.MAINTENANCE,
        title=title,
        body=f"{request.unit_label} · {build_excerpt(request.description)}",
        link=f"/maintenance-requests/{request.id}",
        actor_id=request.reporter_id,
        source_id=request.id,
    )


def build_audience(request: MaintenanceRequest, actor: User | None) -> Audience:
    """Return the household, the worker and the managers, except `actor`."""
    return Audience(
        user_ids=[request.worker_id] if request.worker_id else [],
        household_id=request.household_id,
        estate_id=request.estate_id,
        roles=[Role.MANAGER],
        excluded_user_ids=[actor.id] if actor else [],
    )


def notify_new_request(
    db: Session, request: MaintenanceRequest, reporter: User, now: datetime
) -> None:
    draft = build_draft(request, f"New {REQUEST_TITLES[request.category].lower()}")
    notify_users(db, build_audience(request, reporter), draft, now)


def notify_status_change(db: Session, change: StatusChange, now: datetime) -> None:
    request = change.request
    audience = build_audience(request, change.actor)
    draft = build_draft(
        request, f"{REQUEST_TITLES[request.category]} {ACTION_OUTCOMES[change.action]}"
    )
    deliveries = [(audience, draft)]
    if change.action is MaintenanceAction.ASSIGN:
        deliveries = [
            (replace(audience, user_ids=[]), draft),
            (Audience(user_ids=audience.user_ids), replace(draft, title="You have a new job")),
        ]
    if change.removed_worker_id and change.action is not MaintenanceAction.UNASSIGN:
        removal_draft = replace(draft, title="This job is no longer yours", link="/jobs")
        deliveries.append((Audience(user_ids=[change.removed_worker_id]), removal_draft))
    notify_audiences(db, deliveries, now)


def notify_new_message(
    db: Session, request: MaintenanceRequest, author: User, body: str, now: datetime
) -> None:
    audience = build_audience(request, author)
    if request.worker_id:
        # After assignment, only managers who wrote in the thread are notified.
        manager_ids = db.scalars(
            select(User.id)
            .join(MaintenanceMessage, MaintenanceMessage.author_id == User.id)
            .where(
                MaintenanceMessage.request_id == request.id,
                MaintenanceMessage.action.is_(None),
                User.role == Role.MANAGER,
            )
        )
        audience = replace(audience, roles=[], user_ids=[request.worker_id, *manager_ids])
    draft = build_draft(request, f"{author.name} · {REQUEST_TITLES[request.category]}")
    notify_users(db, audience, replace(draft, body=build_excerpt(body), actor_id=author.id), now)
