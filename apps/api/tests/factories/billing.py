from datetime import date

from factory import LazyAttribute, SelfAttribute, Sequence, Trait

from gatepost.models.charges import Charge, ChargeBatch, ChargeKind, ChargeStatus
from tests.factories.base import RecordFactory
from tests.factories.estates import EstateRecordFactory
from tests.factories.users import HouseholdRecordFactory
from tests.support.clock import NOW


class ChargeTermsFactory(RecordFactory):
    class Meta:
        abstract = True

    kind = ChargeKind.DUES
    title = "January dues"
    amount_minor = 2_500_000
    due_date = date(2027, 1, 31)


class ChargeBatchFactory(EstateRecordFactory, ChargeTermsFactory):
    class Meta:
        model = ChargeBatch

    charge_count = 1


def create_batch_for_charge(charge):
    names = ("estate_id", "unit_id", "kind", "title", "amount_minor", "due_date")
    return ChargeBatchFactory(**{name: getattr(charge, name) for name in names})


class ChargeFactory(HouseholdRecordFactory, ChargeTermsFactory):
    class Meta:
        model = Charge

    class Params:
        batch = LazyAttribute(create_batch_for_charge)
        paid = Trait(
            status=ChargeStatus.PAID, paid_at=NOW, payment_ref=Sequence(lambda index: f"GP-{index}")
        )
        void = Trait(status=ChargeStatus.VOID, void_reason="Issued in error")

    batch_id = SelfAttribute("batch.id")
    status = ChargeStatus.UNPAID
