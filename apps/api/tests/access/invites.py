from tests.support.callers import GUARD, MANAGER, PUBLIC, RESIDENT

ALLOWED_CALLERS = {
    "GET /home": RESIDENT,
    "GET /invites": RESIDENT,
    "POST /invites": RESIDENT,
    "GET /invites/<invite_id>": RESIDENT,
    "POST /invites/<invite_id>/cancel": RESIDENT,
    "GET /p/<qr_token>": PUBLIC,
    "POST /gate/checks": GUARD,
    "POST /entries": GUARD,
    "POST /entries/<entry_id>/exit": GUARD,
    "POST /entries/<entry_id>/review": MANAGER,
    "GET /gate/cache": GUARD,
    "POST /gate/sync": GUARD,
    "GET /entries": RESIDENT | MANAGER,
    "GET /entries/on-premises": GUARD | MANAGER,
}
