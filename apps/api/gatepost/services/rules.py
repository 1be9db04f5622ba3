from datetime import datetime

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from gatepost.core.errors import CommonErrorCode, ConflictError
from gatepost.models.estates import Estate
from gatepost.models.rules import RuleSection
from gatepost.models.users import User
from gatepost.schemas.rules import (
    ReplaceRulesRequest,
    RuleSectionResponse,
    RulesErrorCode,
    RulesResponse,
)
from gatepost.services.records import lock_record


def get_rules(db: Session, estate: Estate) -> RulesResponse:
    sections = db.scalars(
        select(RuleSection).where(RuleSection.estate_id == estate.id).order_by(RuleSection.position)
    )
    return RulesResponse(
        sections=[RuleSectionResponse.model_validate(section) for section in sections],
        updated_at=estate.rules_updated_at,
    )


def replace_rules(
    db: Session, manager: User, request: ReplaceRulesRequest, now: datetime
) -> RulesResponse:
    """Replace all sections, unless the rules changed after `request.base_updated_at`."""
    estate = lock_record(db, Estate, manager.estate_id)
    stored_rules = get_rules(db, estate)
    sections = [RuleSectionResponse.model_validate(draft) for draft in request.sections]
    # Compared first, so that a repeated request does not conflict with its own result.
    if sections == stored_rules.sections:
        return stored_rules
    if request.base_updated_at != estate.rules_updated_at:
        raise ConflictError(
            RulesErrorCode.RULES_EDIT_CONFLICT,
            f"baseUpdatedAt={request.base_updated_at}; expected {estate.rules_updated_at}",
        )

    db.execute(delete(RuleSection).filter_by(estate_id=estate.id))
    if db.scalar(select(exists().where(RuleSection.id.in_([section.id for section in sections])))):
        raise ConflictError(CommonErrorCode.ID_CONFLICT, "a section id belongs to another estate")
    db.add_all(
        RuleSection(estate_id=estate.id, position=index, created_at=now, **section.model_dump())
        for index, section in enumerate(sections)
    )
    estate.rules_updated_at = now
    return RulesResponse(sections=sections, updated_at=now)
