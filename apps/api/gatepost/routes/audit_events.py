from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.schemas.audit_events import AuditEventPage, AuditEventQuery
from gatepost.services import audit_events

blueprint = APIBlueprint("audit_events", __name__)


@blueprint.get("/audit-events")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(AuditEventQuery, location="query", arg_name="query")
@blueprint.output(AuditEventPage)
def list_audit_events(query: AuditEventQuery) -> AuditEventPage:
    page = audit_events.list_audit_events(get_db(), get_current_user(), query)
    return AuditEventPage.model_validate(page)
