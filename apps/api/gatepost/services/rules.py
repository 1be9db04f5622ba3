from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.models.estates import Estate
from gatepost.models.rules import RuleSection
from gatepost.schemas.rules import RuleSectionResponse, RulesResponse


def get_rules(db: Session, estate: Estate) -> RulesResponse:
    sections = db.scalars(
        select(RuleSection).where(RuleSection.estate_id == estate.id).order_by(RuleSection.position)
    )
    return RulesResponse(
        sections=[RuleSectionResponse.model_validate(section) for section in sections],
        updated_at=estate.rules_updated_at,
    )
