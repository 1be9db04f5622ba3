from sqlalchemy import select

from gatepost.models.notifications import Notification


def list_notification_titles(db, user):
    titles = select(Notification.title).filter_by(user_id=user.id)
    return db.scalars(titles.order_by(Notification.created_at, Notification.title)).all()
