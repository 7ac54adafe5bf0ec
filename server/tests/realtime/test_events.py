from uuid import uuid4

import pytest

from amical.events.service import EventType
from amical.realtime.subscriptions import SEND_QUEUE_SIZE, CloseCode, Subscription
from tests.factories.coaches import create_coach
from tests.factories.sockets import open_socket, publish_test_event


@pytest.mark.parametrize(
    ("event_type", "id_field"),
    [
        (EventType.ANNOUNCEMENT_UPDATED, "announcementId"),
        (EventType.INTEREST_NEW, "announcementId"),
        (EventType.CHALLENGE_NEW, "challengeId"),
        (EventType.CHALLENGE_UPDATED, "challengeId"),
        (EventType.NOTIFICATION_NEW, "subjectId"),
    ],
)
def test_event_carries_id_of_its_subject(api, event_type, id_field):
    coach = create_coach(api)
    with open_socket(coach) as socket:
        subject_id = publish_test_event(coach, event_type)

        assert socket.list_events() == [{"type": event_type, id_field: subject_id}]


def test_event_reaches_every_socket_of_recipient(api):
    coach = create_coach(api)
    with open_socket(coach) as first_socket, open_socket(coach) as second_socket:
        publish_test_event(coach, EventType.CHALLENGE_NEW)

        assert len(first_socket.list_events("challenge.new")) == 1
        assert len(second_socket.list_events("challenge.new")) == 1


def test_event_with_deleted_subject_is_dropped(api):
    coach = create_coach(api)
    with open_socket(coach) as socket:
        publish_test_event(coach, EventType.MESSAGE_NEW)

        assert socket.list_events() == []


def test_send_queue_overflow_requests_close(api):
    async def overflow_send_queue():
        subscription = Subscription(uuid4())
        for _ in range(SEND_QUEUE_SIZE + 1):
            subscription.enqueue_frame("{}")
        return subscription.close_code

    assert api.portal.call(overflow_send_queue) == CloseCode.EVENTS_LOST
