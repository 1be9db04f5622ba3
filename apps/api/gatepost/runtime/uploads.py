from apiflask import APIBlueprint
from apiflask.fields import UploadFile
from flask import request
from pydantic import BaseModel

MULTIPART_OVERHEAD_BYTES = 64 * 1024


class FileUpload(BaseModel):
    file: UploadFile


def allow_uploads(blueprint: APIBlueprint, max_file_bytes: int) -> None:
    """Raise the body size limit, which suits JSON, for the routes of `blueprint`."""

    def raise_body_limit() -> None:
        request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES

    blueprint.before_request(raise_body_limit)
