"""Socket.IO room names. A socket joins its user, role and household rooms when it connects."""

from uuid import UUID

from gatepost.models.users import Role


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_household_room(household_id: UUID) -> str:
    return f"household:{household_id}"


def get_role_room(estate_id: UUID, role: Role) -> str:
    return f"estate:{estate_id}:{role}"


def get_record_room(record_type: str, record_id: UUID) -> str:
    """Return the room that a socket joins on request, while it shows the record."""
    return f"record:{record_type}:{record_id}"
