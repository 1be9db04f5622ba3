from uuid import uuid4

import pytest

from gatepost.models.notifications import MutedCategory, NotificationCategory
from gatepost.models.users import UserStatus
from gatepost.services.broadcasts import queue_broadcast
from gatepost.services.notifications import (
    Audience,
    NotificationDraft,
    notify_users,
    withdraw_notifications,
)
from gatepost.tasks.broadcasts import expand_broadcasts
from gatepost.tasks.outbox import deliver_outbox
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import (
    AuthSessionFactory,
    HouseholdMemberFactory,
    ResidentFactory,
    SignInIdentifierFactory,
)
from tests.support.clock import NOW
from tests.support.notifications import list_notification_titles

DRAFT = NotificationDraft(
    NotificationCategory.PAYMENTS,
    "Dues",
    "Due today",
    "/payments",
    source_id=uuid4(),
    sends_email=True,
)


@pytest.fixture
def notify_resident(db, resident):
    AuthSessionFactory(user=resident, push_token="android:token")
    SignInIdentifierFactory(value="ada@example.com", user_id=resident.id)

    def store_notification():
        notify_users(db, Audience(household_id=resident.household_id), DRAFT, NOW)
        db.commit()

    return store_notification


def test_push_carries_the_link_and_the_device_tokens(
    notify_resident, run_task, message_log, resident
):
    notify_resident()

    run_task(deliver_outbox)

    [push] = message_log.list_messages(str(resident.id))
    assert (push.data["link"], push.device_tokens) == ("/payments", ["android:token"])


def test_email_goes_to_the_sign_in_address(notify_resident, run_task, message_log):
    notify_resident()

    run_task(deliver_outbox)

    assert [email.title for email in message_log.list_messages("ada@example.com")] == ["Dues"]


def test_muted_category_reaches_only_the_inbox(
    notify_resident, run_task, message_log, db, resident
):
    db.add(MutedCategory(user_id=resident.id, category=NotificationCategory.PAYMENTS))
    notify_resident()

    run_task(deliver_outbox)

    assert message_log.list_messages() == []
    assert list_notification_titles(db, resident) == ["Dues"]


def test_queued_messages_are_dropped_after_suspension(
    notify_resident, run_task, message_log, manager_client, resident
):
    notify_resident()
    manager_client.post(f"/users/{resident.id}/suspend")

    run_task(deliver_outbox)

    assert message_log.list_messages() == []


def test_suspended_member_gets_no_notification(notify_resident, db, resident):
    member = HouseholdMemberFactory(resident=resident, status=UserStatus.SUSPENDED)

    notify_resident()

    assert list_notification_titles(db, member) == []


def test_withdrawn_notification_is_not_delivered(notify_resident, run_task, message_log, db):
    notify_resident()
    withdraw_notifications(db, DRAFT.category, [DRAFT.source_id])
    db.commit()

    run_task(deliver_outbox)

    assert message_log.list_messages() == []


def test_broadcast_reaches_only_the_estates_residents(db, run_task, resident, guard):
    users = [resident, guard, ResidentFactory(estate=OtherEstateFactory())]
    queue_broadcast(db, resident.estate_id, DRAFT, NOW)
    db.commit()

    run_task(expand_broadcasts)

    assert [list_notification_titles(db, user) for user in users] == [["Dues"], [], []]
