from tests.support.callers import MANAGER

ALLOWED_CALLERS = {
    "POST /roster-imports": MANAGER,
    "GET /roster/export": MANAGER,
    "GET /roster/template": MANAGER,
}
