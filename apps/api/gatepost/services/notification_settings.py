from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatepost.core.errors import CommonErrorCode, InvalidInputError
from gatepost.models.notifications import MutedCategory, NotificationCategory
from gatepost.models.users import Role, User
from gatepost.schemas.profiles import NotificationSetting, UpdateNotificationSettingRequest

# The categories that each role can switch off, in display order.
OPTIONAL_CATEGORIES = {
    Role.RESIDENT: [
        NotificationCategory.ENTRY_REQUESTS,
        NotificationCategory.VISITORS,
        NotificationCategory.PARCELS,
        NotificationCategory.PAYMENTS,
        NotificationCategory.MAINTENANCE,
        NotificationCategory.BOOKINGS,
        NotificationCategory.ANNOUNCEMENTS,
        NotificationCategory.FORUM,
        NotificationCategory.MESSAGES,
        NotificationCategory.ACCOUNT,
    ],
    Role.GUARD: [NotificationCategory.VISITORS, NotificationCategory.MESSAGES],
    Role.MANAGER: [
        NotificationCategory.VISITORS,
        NotificationCategory.PAYMENTS,
        NotificationCategory.MAINTENANCE,
        NotificationCategory.FORUM,
        NotificationCategory.MESSAGES,
        NotificationCategory.ACCOUNT,
    ],
    Role.WORKER: [NotificationCategory.MAINTENANCE, NotificationCategory.MESSAGES],
}


def list_settings(db: Session, user: User) -> list[NotificationSetting]:
    muted_categories = set(db.scalars(select(MutedCategory.category).filter_by(user_id=user.id)))
    return [
        NotificationSetting(category=category, is_enabled=category not in muted_categories)
        for category in OPTIONAL_CATEGORIES[user.role]
    ]


def update_setting(db: Session, user: User, request: UpdateNotificationSettingRequest) -> None:
    if request.category not in OPTIONAL_CATEGORIES[user.role]:
        raise InvalidInputError(
            CommonErrorCode.INVALID_INPUT,
            f"category={request.category} is not optional for role={user.role}",
            field="category",
        )
    key = {"user_id": user.id, "category": request.category}
    if request.is_enabled:
        db.execute(delete(MutedCategory).filter_by(**key))
    else:
        db.execute(insert(MutedCategory).values(key).on_conflict_do_nothing())
