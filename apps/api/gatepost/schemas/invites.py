from datetime import datetime
from typing import Self
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.models.invites import Invite, InviteStatus, InviteType, SmsStatus, VisitorKind
from gatepost.schemas.base import PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import Instant, Name, PhoneText, Plate


class InviteErrorCode(ErrorCode):
    INVITE_WINDOW_REVERSED = "inviteWindowReversed"
    INVITE_WINDOW_TOO_LONG = "inviteWindowTooLong"
    INVITE_WINDOW_ENDED = "inviteWindowEnded"
    INVITE_STARTS_TOO_LATE = "inviteStartsTooLate"
    INVITE_NOT_CANCELLABLE = "inviteNotCancellable"
    INVITE_NOT_YET_VALID = "inviteNotYetValid"
    INVITE_EXPIRED = "inviteExpired"
    INVITE_ALREADY_USED = "inviteAlreadyUsed"
    INVITE_CANCELLED = "inviteCancelled"


class CreateInviteRequest(RequestModel):
    id: UUID
    guest_name: Name
    type: InviteType
    valid_from: Instant
    valid_to: Instant
    guest_phone: PhoneText | None = None
    plate: Plate | None = None
    visitor_kind: VisitorKind = VisitorKind.GUEST


class DailyWindow(ResponseModel):
    start: datetime
    end: datetime


class InviteSummary(ResponseModel):
    """What a guard may see of an invite: no passcode, QR token or phone number."""

    id: UUID
    unit_id: UUID
    unit_label: str
    host_id: UUID
    host_name: str
    guest_name: str
    plate: str | None
    visitor_kind: VisitorKind
    type: InviteType
    valid_from: datetime
    valid_to: datetime
    status: InviteStatus
    uses_count: int
    last_used_at: datetime | None
    # Household staff's next working hours. Null for a guest's invite.
    daily_windows: list[DailyWindow] | None

    @classmethod
    def from_invite(cls, invite: Invite, now: datetime) -> Self:
        return cls.from_record(
            invite, status=invite.get_status(now), daily_windows=invite.list_daily_windows(now)
        )


class InviteResponse(InviteSummary):
    guest_phone: str | None
    code: str
    qr_token: str
    sms_status: SmsStatus


class InvitePage(PageResponse[InviteResponse]):
    pass


class InviteChangedEvent(RealtimeEvent):
    event_name = "invite.changed"
