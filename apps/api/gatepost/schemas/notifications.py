from gatepost.schemas.events import RealtimeEvent


class NotificationCreatedEvent(RealtimeEvent):
    event_name = "notification.created"
