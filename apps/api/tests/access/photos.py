from tests.support.callers import VERIFIED

ALLOWED_CALLERS = {
    "POST /photos": VERIFIED,
    "GET /photos/<photo_id>": VERIFIED,
}
