import pytest
from sqlalchemy import delete, select

from amical.coaches.models import Coach
from amical.messages.models import Conversation, Message
from tests.factories.coaches import create_coach, insert_block
from tests.factories.messages import (
    create_coach_pair,
    list_message_texts,
    mark_conversation_read,
    send_message,
)
from tests.factories.sockets import open_socket
from tests.factories.teams import create_team
from tests.harness import get_error


def get_unread_count(coach):
    return coach.get("/conversations/unread-count").raise_for_status().json()["unreadCount"]


def list_two_pages(coach, path):
    first_page = coach.get(path, params={"limit": 2}).json()
    return first_page["items"], coach.list_items(path, cursor=first_page["nextCursor"])


def test_conversation_shows_other_coach_and_their_club(api):
    karim, sophie = create_coach_pair(api)
    create_team(karim)
    create_team(sophie, club="FC Vincennes")
    send_message(karim, sophie)

    [conversation] = karim.list_items("/conversations")

    assert (conversation["coach"]["id"], conversation["club"]) == (sophie.id, "FC Vincennes")


def test_conversation_shows_last_message(api):
    karim, sophie = create_coach_pair(api)
    send_message(karim, sophie)
    last_message = send_message(sophie, karim)

    assert karim.list_items("/conversations")[0]["lastMessage"] == last_message


def test_conversations_are_paged_by_latest_message(api):
    karim = create_coach(api)
    first, second, third = (create_coach(api) for _ in range(3))
    for sender in (first, second, third, first):
        send_message(sender, karim)

    pages = list_two_pages(karim, "/conversations")

    coach_ids = [[item["coach"]["id"] for item in page] for page in pages]
    assert coach_ids == [[first.id, third.id], [second.id]]


def test_history_is_paged_newest_first(api):
    karim, sophie = create_coach_pair(api)
    first, second, third = (send_message(karim, sophie) for _ in range(3))

    pages = list_two_pages(karim, f"/conversations/{sophie.id}/messages")

    assert pages == ([third, second], [first])


def test_header_is_available_before_first_message(api):
    karim, sophie = create_coach_pair(api)

    header = karim.get(f"/conversations/{sophie.id}").json()

    assert (header["coach"]["id"], header["club"], header["unreadCount"]) == (sophie.id, None, 0)


def test_unrelated_coach_sees_no_message(api):
    karim, sophie = create_coach_pair(api)
    send_message(karim, sophie)
    unrelated_coach = create_coach(api)

    assert unrelated_coach.list_items("/conversations") == []
    assert list_message_texts(unrelated_coach, karim) == []


def test_conversation_counts_its_received_messages_as_unread(api):
    karim, sophie = create_coach_pair(api)
    for sender in (create_coach(api), sophie, sophie):
        send_message(sender, karim)
    send_message(karim, sophie)

    assert [item["unreadCount"] for item in karim.list_items("/conversations")] == [2, 1]


def test_total_unread_count_covers_all_conversations(api):
    karim, sophie = create_coach_pair(api)
    for sender in (create_coach(api), sophie, sophie):
        send_message(sender, karim)

    assert (get_unread_count(karim), get_unread_count(sophie)) == (3, 0)


def test_mark_read_clears_only_own_side_of_that_conversation(api):
    karim, sophie = create_coach_pair(api)
    for sender in (create_coach(api), sophie, sophie):
        send_message(sender, karim)
    send_message(karim, sophie)

    mark_conversation_read(karim, sophie)

    assert (get_unread_count(karim), get_unread_count(sophie)) == (1, 1)


def test_mark_read_updates_other_devices_of_reader(api):
    karim, sophie = create_coach_pair(api)
    send_message(sophie, karim)
    with open_socket(karim) as socket:
        mark_conversation_read(karim, sophie)

        assert socket.list_events()[-1] == {"type": "conversation.read", "coachId": sophie.id}


def test_block_hides_conversation_from_both_coaches(api):
    karim, sophie = create_coach_pair(api)
    send_message(sophie, karim)

    insert_block(karim, sophie)

    assert karim.list_items("/conversations") == sophie.list_items("/conversations") == []


def test_total_unread_count_excludes_blocked_coach(api):
    karim, sophie = create_coach_pair(api)
    send_message(sophie, karim)

    insert_block(karim, sophie)

    assert get_unread_count(karim) == 0


@pytest.mark.parametrize("path_suffix", ["", "/messages"])
def test_thread_with_blocking_coach_is_not_found(api, path_suffix):
    karim, sophie = create_coach_pair(api)
    send_message(sophie, karim)

    insert_block(sophie, karim)

    assert get_error(karim.get(f"/conversations/{sophie.id}{path_suffix}")) == (404, "not_found")


def test_deleting_coach_removes_conversation_and_its_messages(api):
    karim, sophie = create_coach_pair(api)
    send_message(karim, sophie)
    send_message(sophie, karim)

    with api.begin_transaction() as session:
        session.execute(delete(Coach).filter_by(id=karim.id))

        assert session.scalars(select(Conversation.id).union(select(Message.id))).all() == []
