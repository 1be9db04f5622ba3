from tests.support.callers import PUBLIC

ALLOWED_CALLERS = {"GET /health/jobs": PUBLIC}
