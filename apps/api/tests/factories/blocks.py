from factory import SelfAttribute, SubFactory

from gatepost.models.blocks import Block
from tests.factories.base import RecordFactory
from tests.factories.users import ResidentFactory


class BlockFactory(RecordFactory):
    class Meta:
        model = Block

    class Params:
        blocker = SubFactory(ResidentFactory)
        blocked = SubFactory(ResidentFactory)

    blocker_id = SelfAttribute("blocker.id")
    blocked_id = SelfAttribute("blocked.id")
