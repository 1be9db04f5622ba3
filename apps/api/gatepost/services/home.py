from datetime import datetime

from sqlalchemy.orm import Session

from gatepost.models.users import User
from gatepost.schemas.home import HomeResponse
from gatepost.schemas.invites import InviteResponse
from gatepost.services import invites


def get_home(db: Session, resident: User, now: datetime) -> HomeResponse:
    """Collect each feature's card, so that the home screen needs one request."""
    return HomeResponse(
        next_invites=[
            InviteResponse.from_invite(invite, now)
            for invite in invites.list_next_invites(db, resident, now)
        ],
    )
