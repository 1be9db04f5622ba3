from datetime import UTC, datetime, timedelta

from factory import LazyFunction, SelfAttribute, Sequence, SubFactory

from gatepost.models.auth import AuthSession
from gatepost.models.users import Role, SignInIdentifier, Trade, User, UserStatus
from tests.factories.base import BaseFactory, RecordFactory
from tests.factories.estates import EstateFactory, EstateRecordFactory, HouseholdFactory


class UserFactory(EstateRecordFactory):
    class Meta:
        model = User

    name = Sequence(lambda index: f"Person {index}")
    phone = Sequence(lambda index: f"+234803{index:07}")
    status = UserStatus.VERIFIED


class ResidentFactory(UserFactory):
    class Params:
        household = SubFactory(HouseholdFactory, estate=SelfAttribute("..estate"))

    role = Role.RESIDENT
    household_id = SelfAttribute("household.id")
    unit_id = SelfAttribute("household.unit_id")


class GuardFactory(UserFactory):
    role = Role.GUARD


class ManagerFactory(UserFactory):
    role = Role.MANAGER


class WorkerFactory(UserFactory):
    role = Role.WORKER
    trade = Trade.PLUMBING


class ApplicantFactory(UserFactory):
    role = Role.RESIDENT
    status = UserStatus.PENDING
    requested_unit_label = "B12"


class HouseholdRecordFactory(RecordFactory):
    """Base of the records that belong to the household of the `resident` parameter."""

    class Meta:
        abstract = True

    class Params:
        estate = SubFactory(EstateFactory)
        resident = SubFactory(ResidentFactory, estate=SelfAttribute("..estate"))

    estate_id = SelfAttribute("resident.estate_id")
    household_id = SelfAttribute("resident.household_id")
    unit_id = SelfAttribute("resident.unit_id")


class HouseholdMemberFactory(HouseholdRecordFactory, UserFactory):
    """Another member of the household of the `resident` parameter."""

    class Meta:
        model = User

    role = Role.RESIDENT


class SignInIdentifierFactory(BaseFactory):
    class Meta:
        model = SignInIdentifier


class AuthSessionFactory(RecordFactory):
    class Meta:
        model = AuthSession

    identifier = Sequence(lambda index: f"person{index}@example.com")
    device_id = Sequence(lambda index: f"device-{index}")
    expires_at = LazyFunction(lambda: datetime.now(UTC) + timedelta(days=3650))
