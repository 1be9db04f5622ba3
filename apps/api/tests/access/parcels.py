from tests.support.callers import GUARD, MANAGER, RESIDENT

ALLOWED_CALLERS = {
    "POST /parcels": GUARD,
    "GET /parcels": RESIDENT | GUARD | MANAGER,
    "GET /parcels/<parcel_id>": RESIDENT | GUARD | MANAGER,
    "POST /parcels/<parcel_id>/release": GUARD,
    "POST /parcels/<parcel_id>/close": MANAGER,
}
