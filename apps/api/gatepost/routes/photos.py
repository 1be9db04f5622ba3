from datetime import UTC, datetime
from io import BytesIO
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file

from gatepost.runtime.auth import ALL_ROLES, get_current_user, token_auth
from gatepost.runtime.context import get_db, get_integrations
from gatepost.runtime.record_access import require_record_access
from gatepost.runtime.uploads import FileUpload, allow_uploads
from gatepost.schemas.photos import PhotoQuery, PhotoResponse
from gatepost.services import photos
from gatepost.services.photo_encoding import MAX_PHOTO_BYTES

blueprint = APIBlueprint("photos", __name__)
allow_uploads(blueprint, MAX_PHOTO_BYTES)


@blueprint.post("/photos")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(FileUpload, location="files", arg_name="upload")
@blueprint.output(PhotoResponse, status_code=201)
def upload_photo(upload: FileUpload) -> PhotoResponse:
    db, storage, now = get_db(), get_integrations().file_storage, datetime.now(UTC)
    file_name, content = upload.file.filename or "", upload.file.read()
    photo = photos.create_photo(db, storage, get_current_user(), file_name, content, now)
    db.commit()
    return PhotoResponse.model_validate(photo)


@blueprint.get("/photos/<uuid:photo_id>")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(PhotoQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(type="string", format="binary"), content_type="image/jpeg")
def get_photo(photo_id: UUID, query: PhotoQuery) -> Response:
    db, user = get_db(), get_current_user()
    photo = photos.get_photo(db, user, photo_id)
    if photo.owner_type and photo.owner_id:
        require_record_access(db, user, photo.owner_type, photo.owner_id)
    content = get_integrations().file_storage.read_file(
        photos.get_storage_name(photo.id, query.size)
    )
    return send_file(BytesIO(content), "image/jpeg", download_name=photo.download_name)
