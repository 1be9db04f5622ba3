from datetime import UTC, datetime

from apiflask import APIBlueprint
from flask import Response

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import build_capabilities, get_db
from gatepost.runtime.downloads import BINARY_FILE, send_csv
from gatepost.runtime.uploads import FileUpload, allow_uploads
from gatepost.runtime.user_events import publish_user_change
from gatepost.schemas.roster import RosterImportQuery, RosterImportResponse
from gatepost.services.roster import export, importing, parsing, planning
from gatepost.services.roster.spreadsheet import MAX_FILE_BYTES

blueprint = APIBlueprint("roster", __name__)
allow_uploads(blueprint, MAX_FILE_BYTES)


@blueprint.post("/roster-imports")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(RosterImportQuery, location="query", arg_name="query")
@blueprint.input(FileUpload, location="files", arg_name="upload")
@blueprint.output(RosterImportResponse)
def import_roster(query: RosterImportQuery, upload: FileUpload) -> RosterImportResponse:
    db, manager = get_db(), get_current_user()
    roster = parsing.parse_roster(upload.file.read(), manager.estate.country)
    if query.dry_run:
        plan = planning.build_plan(db, manager.estate_id, roster)
    else:
        plan = importing.import_roster(db, manager, roster, query, datetime.now(UTC))
        db.commit()
        publish_user_change(manager)
    return planning.describe_plan(plan, build_capabilities())


@blueprint.get("/roster/export")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output(BINARY_FILE, content_type="text/csv")
def export_roster() -> Response:
    return send_csv(export.export_roster(get_db(), get_current_user().estate_id), "roster.csv")


@blueprint.get("/roster/template")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output(BINARY_FILE, content_type="text/csv")
def get_roster_template() -> Response:
    return send_csv(export.build_template(), "roster-template.csv")
