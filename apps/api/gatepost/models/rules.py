from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from gatepost.models.estates import EstateRecord


class RuleSection(EstateRecord):
    __tablename__ = "rule_sections"
    __table_args__ = (UniqueConstraint("estate_id", "position"),)

    position: Mapped[int]
    title: Mapped[str]
    body: Mapped[str]
