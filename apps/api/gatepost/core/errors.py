"""Errors that reach the client as `{code, message, fieldErrors}`."""

from datetime import timedelta
from enum import StrEnum


class ErrorCode(StrEnum):
    """Base of each feature's error codes. The OpenAPI file lists the members of all subclasses."""


class CommonErrorCode(ErrorCode):
    MALFORMED_REQUEST = "malformedRequest"
    UNAUTHENTICATED = "unauthenticated"
    FORBIDDEN = "forbidden"
    ACCOUNT_NOT_VERIFIED = "accountNotVerified"
    NOT_FOUND = "notFound"
    ID_CONFLICT = "idConflict"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    INVALID_INPUT = "invalidInput"
    INVALID_PHONE = "invalidPhone"
    INVALID_EMAIL = "invalidEmail"
    RATE_LIMITED = "rateLimited"
    INTERNAL_ERROR = "internalError"
    SERVICE_UNAVAILABLE = "serviceUnavailable"


class ApiError(Exception):
    status_code: int

    def __init__(self, code: ErrorCode, message: str, *, field: str | None = None) -> None:
        """`field` is the camelCase name of the request field that caused the error."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = {field: [message]} if field else {}


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, message: str) -> None:
        super().__init__(CommonErrorCode.NOT_FOUND, message)


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, code: ErrorCode, message: str, retry_after: timedelta) -> None:
        super().__init__(code, message)
        self.retry_after = retry_after


class UnavailableError(ApiError):
    status_code = 503
