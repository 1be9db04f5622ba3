from tests.support.callers import MANAGER, REGISTERED, RESIDENT, VERIFIED

ALLOWED_CALLERS = {
    "PUT /rules": MANAGER,
    "GET /me/household-members": RESIDENT,
    "GET /me/notification-settings": VERIFIED,
    "PATCH /me/notification-settings": VERIFIED,
    "POST /me/identifier-codes": VERIFIED,
    "POST /me/identifiers": VERIFIED,
    "POST /auth/sign-out-all": REGISTERED,
}
