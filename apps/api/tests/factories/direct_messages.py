from factory import LazyAttribute, RelatedFactory, SelfAttribute, SubFactory

from gatepost.models.direct_messages import Conversation, DirectMessage, build_pair_key
from tests.factories.base import RecordFactory
from tests.factories.estates import EstateFactory
from tests.factories.users import ResidentFactory


class ConversationFactory(RecordFactory):
    class Meta:
        model = Conversation
        sqlalchemy_get_or_create = ("owner_id", "peer_id")

    class Params:
        message = None

    estate_id = SelfAttribute("message.estate_id")
    last_message_id = SelfAttribute("message.id")
    last_message_at = SelfAttribute("message.created_at")


class DirectMessageFactory(RecordFactory):
    """The first message between two users also creates the conversation row of each."""

    class Meta:
        model = DirectMessage

    class Params:
        estate = SubFactory(EstateFactory)
        author = SubFactory(ResidentFactory, estate=SelfAttribute("..estate"))
        recipient = SubFactory(ResidentFactory, estate=SelfAttribute("..estate"))

    estate_id = SelfAttribute("author.estate_id")
    author_id = SelfAttribute("author.id")
    recipient_id = SelfAttribute("recipient.id")
    pair_key = LazyAttribute(
        lambda message: build_pair_key(message.author_id, message.recipient_id)
    )
    body = "Good evening, neighbour"

    author_conversation = RelatedFactory(
        ConversationFactory,
        "message",
        owner_id=SelfAttribute("message.author_id"),
        peer_id=SelfAttribute("message.recipient_id"),
    )
    recipient_conversation = RelatedFactory(
        ConversationFactory,
        "message",
        owner_id=SelfAttribute("message.recipient_id"),
        peer_id=SelfAttribute("message.author_id"),
    )
