from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatepost.core.pagination import Page, fetch_page
from gatepost.models.blocks import Block
from gatepost.models.direct_messages import build_pair_key
from gatepost.models.users import User
from gatepost.schemas.base import PageQuery
from gatepost.services.records import acquire_advisory_lock, get_record


def create_block(db: Session, blocker: User, user_id: UUID, now: datetime) -> None:
    get_record(db, User, user_id, User.estate_id == blocker.estate_id, User.id != blocker.id)
    # send_message takes the same lock, so that no message commits after the block.
    acquire_advisory_lock(db, build_pair_key(blocker.id, user_id))
    block = insert(Block).values(blocker_id=blocker.id, blocked_id=user_id, created_at=now)
    db.execute(block.on_conflict_do_nothing())


def delete_block(db: Session, blocker: User, user_id: UUID) -> None:
    db.execute(delete(Block).filter_by(blocker_id=blocker.id, blocked_id=user_id))


def list_blocks(db: Session, blocker: User, query: PageQuery) -> Page[Block]:
    statement = select(Block).filter_by(blocker_id=blocker.id)
    return fetch_page(db, statement, [Block.created_at, Block.id], query, descending=True)


def delete_user_blocks(db: Session, user_id: UUID) -> None:
    db.execute(delete(Block).where(or_(Block.blocker_id == user_id, Block.blocked_id == user_id)))
