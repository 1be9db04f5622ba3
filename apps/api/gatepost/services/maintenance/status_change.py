from dataclasses import dataclass
from uuid import UUID

from gatepost.models.maintenance import MaintenanceAction, MaintenanceRequest
from gatepost.models.users import User


@dataclass(frozen=True)
class StatusChange:
    """An applied transition. After the commit, pass it to `publish_status_changes`."""

    request: MaintenanceRequest
    action: MaintenanceAction
    # None when the change followed from a suspension, deletion or move-out.
    actor: User | None
    message_id: UUID
    # The worker who lost access to the request.
    removed_worker_id: UUID | None
