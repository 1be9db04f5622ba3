from tests.support.callers import GUARD, MANAGER, PENDING, PUBLIC, REGISTERED, SIGNED_IN, VERIFIED

ALLOWED_CALLERS = {
    "POST /auth/request-code": PUBLIC,
    "POST /auth/verify": PUBLIC,
    "POST /auth/register": SIGNED_IN,
    "POST /auth/renew": SIGNED_IN,
    "POST /auth/sign-out": SIGNED_IN,
    "GET /estates": SIGNED_IN,
    "GET /me": REGISTERED,
    "PATCH /me": VERIFIED,
    "GET /rules": VERIFIED | PENDING,
    "GET /units": MANAGER | GUARD,
    "POST /units": MANAGER,
    "GET /applicants": MANAGER,
    "GET /users": MANAGER,
    "POST /users": MANAGER,
    "GET /users/<user_id>": MANAGER,
    "POST /users/<user_id>/verify": MANAGER,
    "POST /users/<user_id>/reject": MANAGER,
    "POST /users/<user_id>/suspend": MANAGER,
    "POST /users/<user_id>/reinstate": MANAGER,
}
