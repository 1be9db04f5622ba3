from tests.support.callers import MANAGER, RESIDENT

ALLOWED_CALLERS = {
    "GET /overview": MANAGER,
    "GET /service-counts": RESIDENT,
}
