"""The kinds of caller that the access table in `tests/access/` distinguishes."""

RESIDENT = frozenset({"resident"})
GUARD = frozenset({"guard"})
MANAGER = frozenset({"manager"})
WORKER = frozenset({"worker"})
PENDING = frozenset({"pending_resident", "pending_worker"})
REJECTED = frozenset({"rejected"})

VERIFIED = RESIDENT | GUARD | MANAGER | WORKER
SUSPENDED = frozenset(f"suspended_{role}" for role in VERIFIED)
REGISTERED = VERIFIED | PENDING | REJECTED | SUSPENDED
SIGNED_IN = REGISTERED | {"unregistered"}
PUBLIC = SIGNED_IN | {"anonymous"}
