from datetime import timedelta

from factory import LazyAttribute, LazyFunction, SelfAttribute, SubFactory

from gatepost.core.search_keys import build_search_key
from gatepost.models.polls import ChoiceType, Poll, PollOption, VoterType
from gatepost.models.topics import Reply, Topic
from tests.factories.base import BaseFactory
from tests.factories.estates import EstateRecordFactory
from tests.factories.users import ManagerFactory, ResidentFactory
from tests.support.clock import NOW


class PostFactory(EstateRecordFactory):
    class Meta:
        abstract = True

    class Params:
        author = SubFactory(ResidentFactory, estate=SelfAttribute("..estate"))

    author_id = SelfAttribute("author.id")


class TopicFactory(PostFactory):
    class Meta:
        model = Topic

    title = "Football on Sunday"
    body = "Meet at the pitch."
    search_key = LazyAttribute(lambda topic: build_search_key(f"{topic.title} {topic.body}"))


class ManagerTopicFactory(TopicFactory):
    class Params:
        author = SubFactory(ManagerFactory, estate=SelfAttribute("..estate"))


class AnnouncementFactory(ManagerTopicFactory):
    title = "Water off on Saturday"
    is_announcement = True
    pinned = True


class ReplyFactory(PostFactory):
    class Meta:
        model = Reply

    class Params:
        topic = SubFactory(TopicFactory, estate=SelfAttribute("..estate"))

    topic_id = SelfAttribute("topic.id")
    body = "Count me in."


class PollFactory(BaseFactory):
    class Meta:
        model = Poll

    class Params:
        topic = SubFactory(ManagerTopicFactory)

    topic_id = SelfAttribute("topic.id")
    choice_type = ChoiceType.SINGLE
    voter_type = VoterType.RESIDENT
    closes_at = NOW + timedelta(days=1)
    eligible_count = 0
    options = LazyFunction(
        lambda: [PollOption(position=0, label="Yes"), PollOption(position=1, label="No")]
    )
