"""Conversion of every failure to the API's one error shape."""

import logging
import math
from collections.abc import Mapping

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from sqlalchemy import exc as database_errors

from gatepost.core.database import is_database_outage
from gatepost.core.errors import ApiError, CommonErrorCode, ErrorCode, RateLimitError
from gatepost.core.logs import format_redacted_traceback

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS = {
    401: CommonErrorCode.UNAUTHENTICATED,
    403: CommonErrorCode.FORBIDDEN,
    404: CommonErrorCode.NOT_FOUND,
    413: CommonErrorCode.PAYLOAD_TOO_LARGE,
    422: CommonErrorCode.INVALID_INPUT,
    500: CommonErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_http_error)
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(RecursionError, handle_deep_nesting)
    app.register_error_handler(database_errors.DataError, handle_unstorable_value)
    app.register_error_handler(Exception, handle_unexpected_error)


def build_error_response(
    status_code: int, code: ErrorCode, message: str, field_errors: Mapping[str, list[str]]
) -> Response:
    response = jsonify(code=code, message=message, fieldErrors=field_errors)
    response.status_code = status_code
    return response


def handle_api_error(error: ApiError) -> Response:
    response = build_error_response(
        error.status_code, error.code, error.message, error.field_errors
    )
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(math.ceil(error.retry_after.total_seconds()))
    return response


def handle_http_error(error: HTTPError) -> Response:
    code = ERROR_CODES_BY_STATUS.get(error.status_code, CommonErrorCode.MALFORMED_REQUEST)
    # APIFlask nests validation errors under their location, such as "json" or "query".
    field_errors: dict[str, list[str]] = next(iter(error.detail.values()), {})
    response = build_error_response(error.status_code, code, str(error.message), field_errors)
    response.headers.extend(error.headers)
    response.content_type = "application/json"
    return response


def handle_deep_nesting(_error: Exception) -> Response:
    message = "the JSON body is nested too deeply"
    return build_error_response(400, CommonErrorCode.MALFORMED_REQUEST, message, {})


def handle_unstorable_value(_error: Exception) -> Response:
    message = "the request has a value outside the range of its database column"
    return build_error_response(422, CommonErrorCode.INVALID_INPUT, message, {})


def handle_database_outage(error: Exception) -> Response:
    logger.error("database unavailable: error=%s", type(error.__cause__ or error).__name__)
    message = "the database is unavailable"
    return build_error_response(503, CommonErrorCode.SERVICE_UNAVAILABLE, message, {})


def handle_unexpected_error(error: Exception) -> Response:
    if is_database_outage(error):
        return handle_database_outage(error)
    logger.error("unhandled exception\n%s", format_redacted_traceback(error))
    return build_error_response(500, CommonErrorCode.INTERNAL_ERROR, "unhandled exception", {})
