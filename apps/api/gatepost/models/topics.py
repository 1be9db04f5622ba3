from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, select, text
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, query_expression

from gatepost.core.search_keys import build_search_key
from gatepost.models.base import Base
from gatepost.models.estates import EstateRecord
from gatepost.models.units import Unit
from gatepost.models.users import Role, User


class Post(EstateRecord):
    """A topic or a reply."""

    __abstract__ = True

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    body: Mapped[str]
    # Set by reports. Only managers can read a hidden post.
    hidden: Mapped[bool] = mapped_column(default=False)

    @declared_attr
    @classmethod
    def author_name(cls) -> Mapped[str]:
        name = select(User.name).where(User.id == cls.author_id)
        return column_property(name.correlate_except(User).scalar_subquery())

    @declared_attr
    @classmethod
    def author_role(cls) -> Mapped[Role]:
        role = select(User.role).where(User.id == cls.author_id)
        return column_property(role.correlate_except(User).scalar_subquery())

    @declared_attr
    @classmethod
    def author_unit_label(cls) -> Mapped[str | None]:
        """Null for an author who is hidden from the directory."""
        label = select(Unit.label).where(
            User.id == cls.author_id, User.directory_visible, Unit.id == User.unit_id
        )
        return column_property(label.correlate_except(User, Unit).scalar_subquery())


class Topic(Post):
    __tablename__ = "topics"
    __table_args__ = (
        Index(None, "estate_id", "pinned", "created_at", "id"),
        Index(
            "ix_topics_announcements",
            "estate_id",
            "created_at",
            postgresql_where=text("is_announcement"),
        ),
        CheckConstraint("is_announcement OR NOT pinned", name="only_announcement_is_pinned"),
    )

    title: Mapped[str]
    search_key: Mapped[str] = mapped_column(deferred=True)
    is_announcement: Mapped[bool] = mapped_column(default=False)
    pinned: Mapped[bool] = mapped_column(default=False)
    edited_at: Mapped[datetime | None]
    # The number of AnnouncementRead rows, stored because each announcement has thousands.
    read_household_count: Mapped[int] = mapped_column(default=0)

    # Loaded for one viewer by `services.topics.select_topic_views`.
    reply_count: Mapped[int] = query_expression()
    like_count: Mapped[int] = query_expression()
    is_liked: Mapped[bool] = query_expression()
    poll_closes_at: Mapped[datetime | None] = query_expression()
    has_voted: Mapped[bool] = query_expression()

    def set_text(self, title: str, body: str) -> None:
        self.title = title
        self.body = body
        self.search_key = build_search_key(f"{title} {body}")


class Reply(Post):
    __tablename__ = "replies"
    __table_args__ = (Index(None, "topic_id", "created_at", "id"),)

    topic_id: Mapped[UUID] = mapped_column(ForeignKey("topics.id", ondelete="CASCADE"))


class TopicChild(Base):
    """A row that is keyed by its topic and deleted with it."""

    __abstract__ = True

    topic_id: Mapped[UUID] = mapped_column(
        ForeignKey("topics.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class TopicLike(TopicChild):
    __tablename__ = "topic_likes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class AnnouncementRead(TopicChild):
    """A member of the household has opened the announcement."""

    __tablename__ = "announcement_reads"

    household_id: Mapped[UUID] = mapped_column(
        ForeignKey("households.id"), primary_key=True, index=True
    )
