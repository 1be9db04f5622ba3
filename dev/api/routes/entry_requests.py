from datetime import timedelta
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.models.entry_requests import EntryRequest
from gatepost.runtime.context import get_db
from gatepost.schemas.base import RequestModel
from gatepost.services.records import get_record

blueprint = APIBlueprint("dev_entry_requests", __name__, enable_openapi=False)


class BackdateRequest(RequestModel):
    seconds: int


@blueprint.post("/dev/entry-requests/<uuid:request_id>/backdate")
@blueprint.input(BackdateRequest, arg_name="body")
def backdate_entry_request(request_id: UUID, body: BackdateRequest) -> tuple[str, int]:
    """Make the request `seconds` older, so that a test need not wait for its timeout."""
    db = get_db()
    get_record(db, EntryRequest, request_id).created_at -= timedelta(seconds=body.seconds)
    db.commit()
    return "", 204
