from tests.support.callers import GUARD, MANAGER, RESIDENT

ALLOWED_CALLERS = {
    "POST /entry-requests": GUARD,
    "GET /entry-requests": RESIDENT | GUARD | MANAGER,
    "GET /entry-requests/recent": RESIDENT | GUARD | MANAGER,
    "GET /entry-requests/<request_id>": RESIDENT | GUARD | MANAGER,
    "POST /entry-requests/<request_id>/answer": RESIDENT,
    "POST /entry-requests/<request_id>/cancel": GUARD,
    "PUT /entry-requests/<request_id>/photo": GUARD,
    "GET /entry-requests/<request_id>/contacts": GUARD,
}
