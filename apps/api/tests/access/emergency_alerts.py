from tests.support.callers import GUARD, MANAGER, RESIDENT

ALLOWED_CALLERS = {
    "POST /emergency-alerts": RESIDENT,
    "GET /emergency-alerts": RESIDENT | GUARD | MANAGER,
    "GET /emergency-alerts/<alert_id>": RESIDENT | GUARD | MANAGER,
    "POST /emergency-alerts/<alert_id>/acknowledge": GUARD | MANAGER,
    "POST /emergency-alerts/<alert_id>/cancel": RESIDENT,
    "POST /emergency-alerts/<alert_id>/resolve": GUARD | MANAGER,
}
