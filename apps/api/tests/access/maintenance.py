from tests.support.callers import MANAGER, RESIDENT, WORKER

PARTIES = RESIDENT | MANAGER | WORKER

ALLOWED_CALLERS = {
    "GET /workers": RESIDENT | MANAGER,
    "POST /maintenance-requests": RESIDENT,
    "GET /maintenance-requests": PARTIES,
    "GET /maintenance-requests/counts": MANAGER,
    "GET /maintenance-requests/<request_id>": PARTIES,
    "GET /maintenance-requests/<request_id>/candidate-workers": MANAGER,
    "GET /maintenance-requests/<request_id>/messages": PARTIES,
    "POST /maintenance-requests/<request_id>/messages": PARTIES,
    "POST /maintenance-requests/<request_id>/assign": MANAGER,
    "POST /maintenance-requests/<request_id>/unassign": WORKER,
    "POST /maintenance-requests/<request_id>/start": WORKER,
    "POST /maintenance-requests/<request_id>/resolve": WORKER,
    "POST /maintenance-requests/<request_id>/close": RESIDENT | MANAGER,
    "POST /maintenance-requests/<request_id>/reopen": RESIDENT,
}
