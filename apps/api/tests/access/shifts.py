from tests.support.callers import GUARD, MANAGER, RESIDENT

ALLOWED_CALLERS = {
    "POST /shifts": GUARD,
    "POST /shifts/<shift_id>/end": GUARD,
    "GET /shifts/active": RESIDENT | GUARD | MANAGER,
    "GET /shifts/current": GUARD,
    "GET /shifts/handover": GUARD,
}
