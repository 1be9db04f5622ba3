import logging

from flask import Response, request

logger = logging.getLogger(__name__)


def log_request(response: Response) -> Response:
    # The URL can hold a QR token or a search term, so only its rule is logged.
    logger.info("%s %s %d", request.method, request.url_rule or "-", response.status_code)
    return response
