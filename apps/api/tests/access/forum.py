from tests.support.callers import MANAGER, RESIDENT, VERIFIED

ALLOWED_CALLERS = {
    "GET /topics": RESIDENT | MANAGER,
    "POST /topics": RESIDENT | MANAGER,
    "GET /topics/<topic_id>": RESIDENT | MANAGER,
    "PATCH /topics/<topic_id>": MANAGER,
    "DELETE /topics/<topic_id>": RESIDENT | MANAGER,
    "PUT /topics/<topic_id>/like": RESIDENT | MANAGER,
    "POST /topics/<topic_id>/read": RESIDENT,
    "GET /topics/<topic_id>/read-count": MANAGER,
    "GET /topics/<topic_id>/replies": RESIDENT | MANAGER,
    "POST /topics/<topic_id>/replies": RESIDENT | MANAGER,
    "DELETE /replies/<reply_id>": RESIDENT | MANAGER,
    "POST /reports": VERIFIED,
    "GET /moderation/queue": MANAGER,
    "POST /moderation/restore": MANAGER,
    "POST /moderation/remove": MANAGER,
    "POST /polls": MANAGER,
    "GET /polls/<topic_id>": RESIDENT | MANAGER,
    "PUT /polls/<topic_id>/vote": RESIDENT,
    "POST /polls/<topic_id>/close": MANAGER,
}
