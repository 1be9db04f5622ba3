from tests.support.callers import MANAGER, RESIDENT

ALLOWED_CALLERS = {
    "GET /household-staff": RESIDENT,
    "POST /household-staff": RESIDENT,
    "GET /household-staff/<staff_id>": RESIDENT,
    "POST /household-staff/<staff_id>/revoke": RESIDENT,
    "GET /household-staff/pending": MANAGER,
    "POST /household-staff/<staff_id>/approve": MANAGER,
    "POST /household-staff/<staff_id>/reject": MANAGER,
}
