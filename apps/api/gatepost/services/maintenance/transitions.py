"""Which role may move a maintenance request between which statuses."""

from dataclasses import dataclass

from gatepost.models.maintenance import FINISHED_STATUSES, UNFINISHED_STATUSES, WORK_STATUSES
from gatepost.models.maintenance import MaintenanceAction as Action
from gatepost.models.maintenance import MaintenanceStatus as Status
from gatepost.models.users import Role


@dataclass(frozen=True)
class Transition:
    roles: list[Role]
    source_statuses: tuple[Status, ...]
    target_status: Status


TRANSITIONS = {
    Action.ASSIGN: Transition([Role.MANAGER], UNFINISHED_STATUSES, Status.ASSIGNED),
    Action.START: Transition([Role.WORKER], (Status.ASSIGNED,), Status.IN_PROGRESS),
    Action.RESOLVE: Transition([Role.WORKER], (Status.IN_PROGRESS,), Status.RESOLVED),
    Action.UNASSIGN: Transition([Role.WORKER], WORK_STATUSES, Status.OPEN),
    Action.REOPEN: Transition([Role.RESIDENT], FINISHED_STATUSES, Status.OPEN),
    Action.CLOSE: Transition(
        [Role.RESIDENT, Role.MANAGER], (*UNFINISHED_STATUSES, Status.RESOLVED), Status.CLOSED
    ),
}


def list_allowed_actions(role: Role, status: Status) -> list[Action]:
    return [
        action
        for action, transition in TRANSITIONS.items()
        if role in transition.roles and status in transition.source_statuses
    ]
