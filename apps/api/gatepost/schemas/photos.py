from enum import StrEnum
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.schemas.base import RequestModel, ResponseModel


class PhotoErrorCode(ErrorCode):
    PHOTO_TOO_LARGE = "photoTooLarge"
    PHOTO_INVALID = "photoInvalid"


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoQuery(RequestModel):
    size: PhotoSize = PhotoSize.FULL


class PhotoResponse(ResponseModel):
    id: UUID
