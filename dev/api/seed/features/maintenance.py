from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from dev.api.seed import fault_pictures
from dev.api.seed.estate import SeedEstate
from gatepost.models.maintenance import MaintenanceAction
from gatepost.models.users import Trade
from gatepost.runtime.context import get_integrations
from gatepost.schemas.maintenance import CreateMaintenanceMessageRequest, CreateMaintenanceRequest
from gatepost.services import photos
from gatepost.services.maintenance import messages, workflow

STEP_INTERVAL = timedelta(minutes=50)


@dataclass(frozen=True)
class SeedRequest:
    reporter_key: str
    category: Trade
    description: str
    age: timedelta
    pictures: Sequence[fault_pictures.DrawFunction] = ()
    worker_key: str | None = None
    # The actions after the assignment, each with the key of the user who performs it.
    actions: Sequence[tuple[str, MaintenanceAction]] = ()
    # Each message's author key, body and age in minutes.
    messages: Sequence[tuple[str, str, int]] = ()


REQUESTS = [
    SeedRequest(
        "ada",
        Trade.PLUMBING,
        "Guest toilet keeps running",
        timedelta(days=24),
        worker_key="tunde",
        actions=[
            ("tunde", MaintenanceAction.START),
            ("tunde", MaintenanceAction.RESOLVE),
            ("ada", MaintenanceAction.CLOSE),
        ],
    ),
    SeedRequest(
        "zainab",
        Trade.ELECTRICAL,
        "Porch light flickers at night",
        timedelta(days=3),
        worker_key="chinedu",
        actions=[("chinedu", MaintenanceAction.START), ("chinedu", MaintenanceAction.RESOLVE)],
    ),
    SeedRequest("kunle", Trade.CARPENTRY, "Front door will not close", timedelta(days=2)),
    SeedRequest(
        "ada",
        Trade.PLUMBING,
        "Kitchen sink leak",
        timedelta(hours=4),
        pictures=[fault_pictures.draw_leaking_pipe, fault_pictures.draw_wet_cabinet],
        worker_key="tunde",
        actions=[("tunde", MaintenanceAction.START)],
        messages=[
            ("tunde", "I'm on my way with a new trap. About 20 minutes.", 34),
            ("ada", "Thank you. I've turned the water off under the sink.", 32),
            ("tunde", "At the gate now.", 11),
        ],
    ),
    SeedRequest(
        "halima", Trade.PLUMBING, "Shower drains slowly", timedelta(hours=5), worker_key="tunde"
    ),
    SeedRequest("efe", Trade.PLUMBING, "No water upstairs", timedelta(hours=3)),
    SeedRequest(
        "fatima",
        Trade.ELECTRICAL,
        "Sparks from the meter box",
        timedelta(minutes=25),
        pictures=[fault_pictures.draw_burnt_meter],
    ),
]


def seed_feature(db: Session, seed: SeedEstate) -> None:
    for request in REQUESTS:
        step_time = seed.now - request.age
        request_id = seed_request(db, seed, request, step_time)
        if request.worker_key:
            step_time += STEP_INTERVAL
            worker = seed.users[request.worker_key]
            workflow.assign_worker(db, seed.users["ngozi"], request_id, worker.id, step_time)
        for user_key, action in request.actions:
            step_time += STEP_INTERVAL
            workflow.perform_action(db, seed.users[user_key], request_id, action, "", step_time)
        for user_key, body, age_minutes in request.messages:
            draft = CreateMaintenanceMessageRequest(id=uuid4(), body=body)
            sent_at = seed.now - timedelta(minutes=age_minutes)
            messages.create_message(db, seed.users[user_key], request_id, draft, sent_at)


def seed_request(db: Session, seed: SeedEstate, request: SeedRequest, created_at: datetime) -> UUID:
    reporter, storage = seed.users[request.reporter_key], get_integrations().file_storage
    photo_ids = [
        photos.create_photo(db, storage, reporter, "fault.jpg", content, created_at).id
        for content in map(fault_pictures.render_picture, request.pictures)
    ]
    body = CreateMaintenanceRequest(
        id=uuid4(), category=request.category, description=request.description, photo_ids=photo_ids
    )
    return workflow.create_request(db, reporter, body, created_at).id
