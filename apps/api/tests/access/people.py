from tests.support.callers import MANAGER, PUBLIC, REGISTERED

ALLOWED_CALLERS = {
    "PATCH /users/<user_id>": MANAGER,
    "POST /users/<user_id>/move": MANAGER,
    "POST /users/<user_id>/remove": MANAGER,
    "POST /users/<user_id>/detach-identifier": MANAGER,
    "POST /users/<user_id>/sign-out": MANAGER,
    "POST /users/<user_id>/staff-code": MANAGER,
    "POST /auth/verify-staff-code": PUBLIC,
    "GET /units/<unit_id>": MANAGER,
    "PATCH /units/<unit_id>": MANAGER,
    "POST /units/<unit_id>/move-out": MANAGER,
    "GET /audit-events": MANAGER,
    "DELETE /me": REGISTERED,
    "GET /retention-policy": REGISTERED,
    "PUT /retention-policy": MANAGER,
}
