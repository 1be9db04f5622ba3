from tests.support.callers import GUARD, MANAGER, RESIDENT

ALLOWED_CALLERS = {
    "POST /vehicles": RESIDENT,
    "GET /vehicles": RESIDENT,
    "DELETE /vehicles/<vehicle_id>": RESIDENT,
    "GET /vehicles/lookup": GUARD | MANAGER,
}
