from factory import SelfAttribute, Sequence, SubFactory

from gatepost.models.estates import Estate
from gatepost.models.units import Household, Unit
from tests.factories.base import RecordFactory


class EstateFactory(RecordFactory):
    """Estates with one name are one row, so a test's records share an estate by default."""

    class Meta:
        model = Estate
        sqlalchemy_get_or_create = ("name",)

    name = "Palm Grove Estate"
    currency = "NGN"
    currency_exponent = 2
    timezone = "Africa/Lagos"
    country = "NG"


class OtherEstateFactory(EstateFactory):
    name = "Cedar Court"


class EstateRecordFactory(RecordFactory):
    class Meta:
        abstract = True

    class Params:
        estate = SubFactory(EstateFactory)

    estate_id = SelfAttribute("estate.id")


class UnitFactory(EstateRecordFactory):
    class Meta:
        model = Unit

    label = Sequence(lambda index: f"Z{index}")


class HouseholdFactory(EstateRecordFactory):
    class Meta:
        model = Household

    class Params:
        unit = SubFactory(UnitFactory, estate=SelfAttribute("..estate"))

    unit_id = SelfAttribute("unit.id")
