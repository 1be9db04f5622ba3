from tests.support.callers import PUBLIC

ALLOWED_CALLERS = {
    "GET /health/live": PUBLIC,
    "GET /health/ready": PUBLIC,
    "GET /health/jobs": PUBLIC,
    "GET /capabilities": PUBLIC,
    "GET /openapi.json": PUBLIC,
    "GET /static/<filename>": PUBLIC,
}
