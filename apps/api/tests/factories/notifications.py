from factory import SelfAttribute, SubFactory

from gatepost.models.notifications import Notification, NotificationCategory
from tests.factories.base import RecordFactory
from tests.factories.users import ResidentFactory


class NotificationFactory(RecordFactory):
    class Meta:
        model = Notification

    class Params:
        user = SubFactory(ResidentFactory)

    user_id = SelfAttribute("user.id")
    category = NotificationCategory.PAYMENTS
    title = "January dues"
    body = "Due today"
    link = "/payments"
