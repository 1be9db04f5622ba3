from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from gatepost.models.entries import Entry
from gatepost.models.invites import Invite
from gatepost.models.notifications import NotificationCategory
from gatepost.models.users import Role
from gatepost.services.notifications import Audience, NotificationDraft, notify_users

VISITOR_LOG_LINK = "/visitors?section=log"


def notify_arrival(
    db: Session, invite: Invite, entry: Entry, zone: ZoneInfo, now: datetime
) -> None:
    title = f"{entry.visitor_name} has arrived"
    body = f"Came through the gate {format_entry_time(entry, zone, now)}."
    draft = build_draft(entry, title, body, VISITOR_LOG_LINK)
    notify_users(db, Audience(user_ids=[invite.host_id]), draft, now)


def notify_manual_entry(db: Session, entry: Entry, zone: ZoneInfo, now: datetime) -> None:
    title = f"The gate let in {entry.visitor_name}"
    body = f"Came in without a pass {format_entry_time(entry, zone, now)}. Reason: {entry.reason}"
    draft = build_draft(entry, title, body, VISITOR_LOG_LINK)
    notify_users(db, Audience(household_id=entry.household_id), draft, now)


def notify_flagged_entry(db: Session, invite: Invite, entry: Entry, now: datetime) -> None:
    body = f"{entry.visitor_name} got in for {invite.unit_label} on a pass that wasn't valid."
    draft = build_draft(entry, "An entry needs your review", body, "/flagged-entries")
    notify_users(db, Audience(estate_id=entry.estate_id, roles=[Role.MANAGER]), draft, now)


def build_draft(entry: Entry, title: str, body: str, link: str) -> NotificationDraft:
    return NotificationDraft(NotificationCategory.VISITORS, title, body, link, source_id=entry.id)


def format_entry_time(entry: Entry, zone: ZoneInfo, now: datetime) -> str:
    """Include the date when the entry was synced on a later day."""
    in_at = entry.in_at.astimezone(zone)
    if in_at.date() == now.astimezone(zone).date():
        return f"at {in_at:%H:%M}"
    return f"on {in_at.day} {in_at:%b} at {in_at:%H:%M}"
