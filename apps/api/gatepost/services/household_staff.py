from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from gatepost.core.codes import generate_qr_token
from gatepost.core.errors import ConflictError, InvalidInputError
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.audit_events import AuditAction
from gatepost.models.household_staff import HouseholdStaff, HouseholdStaffStatus
from gatepost.models.invites import Invite, InviteType, VisitorKind
from gatepost.models.notifications import NotificationCategory
from gatepost.models.users import Role, User
from gatepost.schemas.base import PageQuery
from gatepost.schemas.household_staff import HouseholdStaffErrorCode, RegisterHouseholdStaffRequest
from gatepost.services import invites, users
from gatepost.services.audit_events import record_audit_event
from gatepost.services.notifications import Audience, NotificationDraft, notify_users
from gatepost.services.records import find_repeated_create, get_record, lock_record

MAX_TERM = timedelta(days=366)


def register_staff(
    db: Session, host: User, request: RegisterHouseholdStaffRequest, now: datetime
) -> HouseholdStaff:
    # Guests' invites share the table, so the id is looked up among all invites.
    in_household = Invite.household_id == host.household_id
    if find_repeated_create(db, Invite, request.id, in_household & Invite.is_recurring):
        return get_staff(db, host, request.id)
    users.lock_membership(db, host)
    staff = HouseholdStaff(
        **request.model_dump(exclude={"weekdays"}),
        weekdays=sorted(set(request.weekdays)),
        estate=host.estate,
        household_id=host.household_id,
        unit_id=host.unit_id,
        host_id=host.id,
        visitor_kind=VisitorKind.SERVICE,
        type=InviteType.MULTI,
        is_approved=False,
        valid_from=now,
        code=invites.reserve_passcode(db, host.estate_id),
        qr_token=generate_qr_token(),
        created_at=now,
    )
    staff.valid_to = staff.schedule.build_window(staff.end_date).end
    validate_end_date(staff, now)
    db.add(staff)
    draft = NotificationDraft(
        NotificationCategory.ACCOUNT,
        title="Household staff to approve",
        # Retention keeps notifications of this category, so the body omits `staff.name`.
        body=f"{host.unit_label} asked for a staff pass.",
        link="/people?section=applicants",
        source_id=staff.id,
    )
    notify_users(db, Audience(estate_id=host.estate_id, roles=[Role.MANAGER]), draft, now)
    return staff


def validate_end_date(staff: HouseholdStaff, now: datetime) -> None:
    latest_date = now.astimezone(staff.estate.zone).date() + MAX_TERM
    if staff.end_date > latest_date or not staff.list_daily_windows(now):
        raise InvalidInputError(
            HouseholdStaffErrorCode.STAFF_END_DATE_INVALID,
            f"endDate={staff.end_date} is before the next window or after {latest_date}",
            field="endDate",
        )


def list_staff(db: Session, resident: User, query: PageQuery) -> Page[HouseholdStaff]:
    statement = select(HouseholdStaff).filter_by(household_id=resident.household_id)
    sort_columns = [HouseholdStaff.ends_at, HouseholdStaff.id]
    return fetch_page(db, statement, sort_columns, query, descending=True)


def select_pending_staff(estate_id: UUID, now: datetime) -> Select[HouseholdStaff]:
    return select(HouseholdStaff).where(
        HouseholdStaff.estate_id == estate_id,
        ~HouseholdStaff.is_approved,
        HouseholdStaff.ends_at > now,
    )


def list_pending_staff(
    db: Session, manager: User, query: PageQuery, now: datetime
) -> Page[HouseholdStaff]:
    statement = select_pending_staff(manager.estate_id, now)
    return fetch_page(db, statement, [HouseholdStaff.created_at, HouseholdStaff.id], query)


def get_staff(db: Session, resident: User, staff_id: UUID) -> HouseholdStaff:
    in_household = HouseholdStaff.household_id == resident.household_id
    return get_record(db, HouseholdStaff, staff_id, in_household)


def revoke_staff(db: Session, resident: User, staff_id: UUID, now: datetime) -> HouseholdStaff:
    """End the registration. A repeated request keeps the first time."""
    in_household = HouseholdStaff.household_id == resident.household_id
    staff = lock_record(db, HouseholdStaff, staff_id, in_household)
    if staff.ends_at > now:
        staff.cancelled_at = now
    return staff


def approve_staff(db: Session, manager: User, staff_id: UUID, now: datetime) -> HouseholdStaff:
    staff = lock_pending_staff(db, manager, staff_id, now)
    staff.is_approved = True
    action = AuditAction.HOUSEHOLD_STAFF_APPROVED
    record_audit_event(db, manager, action, now, detail=staff.unit_label)
    notify_household(db, staff, f"{staff.name} is approved", "Their pass is ready to share.", now)
    return staff


def reject_staff(
    db: Session, manager: User, staff_id: UUID, reason: str, now: datetime
) -> HouseholdStaff:
    staff = lock_pending_staff(db, manager, staff_id, now)
    staff.cancelled_at = now
    staff.rejection_reason = reason
    action = AuditAction.HOUSEHOLD_STAFF_REJECTED
    record_audit_event(db, manager, action, now, detail=staff.unit_label)
    notify_household(db, staff, f"{staff.name} wasn't approved", reason, now)
    return staff


def lock_pending_staff(db: Session, manager: User, staff_id: UUID, now: datetime) -> HouseholdStaff:
    staff = lock_record(db, HouseholdStaff, staff_id, HouseholdStaff.estate_id == manager.estate_id)
    if (status := staff.get_registration_status(now)) is not HouseholdStaffStatus.PENDING:
        raise ConflictError(
            HouseholdStaffErrorCode.STAFF_NOT_PENDING,
            f"staff_id={staff_id} has status={status}; expected pending",
        )
    return staff


def notify_household(
    db: Session, staff: HouseholdStaff, title: str, body: str, now: datetime
) -> None:
    link = f"/household-staff/{staff.id}"
    draft = NotificationDraft(NotificationCategory.VISITORS, title, body, link, source_id=staff.id)
    notify_users(db, Audience(household_id=staff.household_id), draft, now)
