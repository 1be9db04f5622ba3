from tests.support.callers import SIGNED_IN, VERIFIED

ALLOWED_CALLERS = {
    "GET /notifications": VERIFIED,
    "GET /notifications/summary": VERIFIED,
    "POST /notifications/read": VERIFIED,
    "POST /notifications/<notification_id>/read": VERIFIED,
    "PUT /auth/push-token": SIGNED_IN,
}
