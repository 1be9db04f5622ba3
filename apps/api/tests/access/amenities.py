from tests.support.callers import GUARD, MANAGER, RESIDENT

ALLOWED_CALLERS = {
    "POST /amenities": MANAGER,
    "GET /amenities": RESIDENT | MANAGER | GUARD,
    "GET /amenities/<amenity_id>": RESIDENT | MANAGER | GUARD,
    "PUT /amenities/<amenity_id>": MANAGER,
    "GET /amenities/<amenity_id>/slots": RESIDENT,
    "POST /bookings": RESIDENT,
    "GET /bookings": RESIDENT,
    "GET /bookings/schedule": MANAGER | GUARD,
    "GET /bookings/<booking_id>": RESIDENT,
    "POST /bookings/<booking_id>/cancel": RESIDENT | MANAGER,
}
