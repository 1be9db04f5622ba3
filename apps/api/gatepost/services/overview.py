from datetime import datetime, timedelta

from sqlalchemy import Date, cast, exists, func, select
from sqlalchemy.orm import Session

from gatepost.core.estate_time import get_day_start
from gatepost.models.charges import ChargeBatch
from gatepost.models.entries import Entry
from gatepost.models.estates import Estate
from gatepost.models.maintenance import MaintenanceStatus
from gatepost.models.users import Role, User, UserStatus
from gatepost.schemas.overview import DailyVisitors, OverviewResponse, QueueCounts, SetupProgress
from gatepost.services import emergency_alerts, entry_flags, handover, household_staff, moderation
from gatepost.services.billing.reports import (
    count_payments_needing_manager,
    list_monthly_collections,
)
from gatepost.services.maintenance.queries import build_status_filter, select_active_request_count

CHART_DAY_COUNT = 7
CHART_MONTH_COUNT = 6
SETUP_PERIOD = timedelta(days=30)


def get_overview(db: Session, manager: User, now: datetime) -> OverviewResponse:
    estate = manager.estate
    counts = select(
        handover.select_inside_count(estate.id, now).label("on_premises_count"),
        select_active_request_count(manager).label("maintenance_request_count"),
    )
    return OverviewResponse.from_record(
        db.execute(counts).one(),
        queues=count_queues(db, manager, now),
        setup=find_unfinished_setup(db, estate, now),
        daily_visitors=count_daily_visitors(db, estate, now),
        monthly_collections=list_monthly_collections(db, estate, CHART_MONTH_COUNT, now),
    )


def count_queues(db: Session, manager: User, now: datetime) -> QueueCounts:
    estate_id = manager.estate_id
    applicants = select(func.count()).where(
        User.estate_id == estate_id, User.status == UserStatus.PENDING
    )
    pending_staff = household_staff.select_pending_staff(estate_id, now).subquery()
    is_unassigned = build_status_filter(MaintenanceStatus.OPEN)
    counts = select(
        emergency_alerts.select_open_alert_count(manager).label("open_alert_count"),
        applicants.label("applicant_count"),
        select(func.count()).select_from(pending_staff).label("household_staff_count"),
        select_active_request_count(manager).where(is_unassigned).label("unassigned_request_count"),
    )
    return QueueCounts.from_record(
        db.execute(counts).one(),
        flagged_entry_count=entry_flags.count_unreviewed_entries(db, estate_id),
        payment_count=count_payments_needing_manager(db, estate_id),
        report_count=moderation.count_moderation_items(db, manager),
    )


def find_unfinished_setup(db: Session, estate: Estate, now: datetime) -> SetupProgress | None:
    has_member = exists().where(User.estate_id == estate.id, User.status == UserStatus.VERIFIED)
    steps = select(
        has_member.where(User.role == Role.RESIDENT).label("has_residents"),
        has_member.where(User.role == Role.GUARD).label("has_guard"),
        exists().where(ChargeBatch.estate_id == estate.id).label("has_charges"),
    )
    progress = SetupProgress.from_record(
        db.execute(steps).one(),
        has_rules=estate.rules_updated_at is not None,
        has_contact_numbers=bool(estate.gate_phone or estate.office_phone),
    )
    is_established = progress.has_residents and now >= estate.created_at + SETUP_PERIOD
    return None if is_established or all(progress.model_dump().values()) else progress


def count_daily_visitors(db: Session, estate: Estate, now: datetime) -> list[DailyVisitors]:
    today = estate.get_local_date(now)
    days = [today + timedelta(days=offset) for offset in range(1 - CHART_DAY_COUNT, 1)]
    local_day = cast(func.timezone(estate.timezone, Entry.in_at), Date).label("local_day")
    statement = (
        select(local_day, func.count().label("visitor_count"))
        .where(Entry.estate_id == estate.id, Entry.in_at >= get_day_start(days[0], estate.zone))
        .group_by(local_day.name)
    )
    counts = {row.local_day: row.visitor_count for row in db.execute(statement)}
    return [DailyVisitors(day=day, visitor_count=counts.get(day, 0)) for day in days]
