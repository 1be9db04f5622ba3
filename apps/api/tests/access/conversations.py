from tests.support.callers import MANAGER, RESIDENT, VERIFIED

ALLOWED_CALLERS = {
    "GET /directory": RESIDENT | MANAGER,
    "GET /message-recipients": VERIFIED,
    "GET /conversations": VERIFIED,
    "GET /conversations/unread-count": VERIFIED,
    "GET /conversations/with/<user_id>": VERIFIED,
    "GET /conversations/with/<user_id>/messages": VERIFIED,
    "POST /conversations/with/<user_id>/messages": VERIFIED,
    "POST /conversations/with/<user_id>/read": VERIFIED,
    "GET /blocks": VERIFIED,
    "PUT /blocks/<user_id>": VERIFIED,
    "DELETE /blocks/<user_id>": VERIFIED,
}
