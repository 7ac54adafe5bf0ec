from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.factories.coaches import create_coach, insert_block
from tests.factories.messages import (
    create_coach_pair,
    list_message_texts,
    record_sent_messages,
    send_message,
    send_message_command,
)
from tests.factories.sockets import get_rejection, open_socket, send_command
from tests.harness import START_TIME


def test_acknowledgement_carries_stored_message(api):
    karim, sophie = create_coach_pair(api)

    message = send_message(karim, sophie)

    assert sophie.list_items(f"/conversations/{karim.id}/messages") == [message]


def test_acknowledgement_and_message_repeat_client_id(api):
    client_id = str(uuid4())

    reply = send_message_command(*create_coach_pair(api), clientId=client_id)

    assert reply["clientId"] == reply["message"]["clientId"] == client_id


def test_message_reaches_sockets_of_both_coaches(api):
    karim, sophie = create_coach_pair(api)
    with open_socket(karim) as sender_socket, open_socket(sophie) as recipient_socket:
        expected_events = [{"type": "message.new", "message": send_message(karim, sophie)}]

        assert recipient_socket.list_events("message.new") == expected_events
        assert sender_socket.list_events() == expected_events


def test_message_reaches_no_other_coach(api):
    with open_socket(create_coach(api)) as socket:
        send_message(*create_coach_pair(api))

        assert socket.list_events() == []


def test_message_of_2000_emoji_is_delivered(api):
    karim, sophie = create_coach_pair(api)
    with open_socket(sophie) as socket:
        send_message(karim, sophie, "🥅" * 2000)

        assert socket.list_events("message.new")[0]["message"]["text"] == "🥅" * 2000


def test_text_is_trimmed_and_keeps_line_breaks(api):
    message = send_message(*create_coach_pair(api), "  Samedi\n\n10 h <b> ")

    assert message["text"] == "Samedi\n\n10 h <b>"


@pytest.mark.parametrize(
    ("text", "code", "limit"),
    [
        pytest.param(" \n ", "too_short", 1, id="blank"),
        pytest.param("a" * 2001, "too_long", 2000, id="too_long"),
        pytest.param("a\x00", "invalid_request", None, id="nul"),
        pytest.param("a\ud83d", "invalid_request", None, id="lone_surrogate"),
    ],
)
def test_invalid_text_is_rejected_at_its_field(api, text, code, limit):
    reply = send_message_command(*create_coach_pair(api), text)

    [error] = reply["fieldErrors"]
    assert (error["field"], error["code"], error["limit"]) == ("text", code, limit)


def test_message_to_oneself_is_rejected(api):
    coach = create_coach(api)

    assert get_rejection(send_message_command(coach, coach)) == (422, "invalid_request")


def test_message_to_unknown_coach_is_rejected(api):
    reply = send_command(create_coach(api), "message.send", recipientId=str(uuid4()), text="a")

    assert get_rejection(reply) == (404, "not_found")


@pytest.mark.parametrize("columns", [{"verified_at": None}, {"suspended_at": START_TIME}])
def test_message_to_inactive_coach_is_rejected(api, columns):
    reply = send_message_command(create_coach(api), create_coach(api, **columns))

    assert get_rejection(reply) == (404, "not_found")


def test_block_rejects_messages_in_both_directions(api):
    karim, sophie = create_coach_pair(api)

    insert_block(karim, sophie)

    assert get_rejection(send_message_command(karim, sophie)) == (404, "not_found")
    assert get_rejection(send_message_command(sophie, karim)) == (404, "not_found")


def test_replay_returns_first_message_and_stores_no_other(api):
    karim, sophie = create_coach_pair(api)
    message = send_message(karim, sophie, "first")

    assert send_message(karim, sophie, "replay", clientId=message["clientId"]) == message
    assert list_message_texts(sophie, karim) == ["first"]


def test_replay_notifies_nobody(api):
    karim, sophie = create_coach_pair(api)
    with open_socket(sophie) as socket:
        message = send_message(karim, sophie)
        socket.list_events()

        send_message(karim, sophie, clientId=message["clientId"])

        assert socket.list_events() == []


def test_client_id_is_scoped_to_sender(api):
    karim, sophie = create_coach_pair(api)
    message = send_message(karim, sophie, "question")

    send_message(sophie, karim, "answer", clientId=message["clientId"])

    assert list_message_texts(karim, sophie) == ["question", "answer"]


def test_message_121_in_one_minute_is_rate_limited(api):
    karim, sophie = create_coach_pair(api)
    record_sent_messages(karim, message_count=119)
    send_message(karim, sophie)

    reply = send_message_command(karim, sophie)

    assert (*get_rejection(reply), reply["retryAfterSeconds"]) == (429, "rate_limited", 60)


def test_rate_limit_resets_after_one_minute(api):
    karim, sophie = create_coach_pair(api)
    record_sent_messages(karim, message_count=120)

    api.clock.advance(minutes=1)

    assert send_message_command(karim, sophie)["type"] == "command.accepted"


def test_replay_is_not_rate_limited(api):
    karim, sophie = create_coach_pair(api)
    record_sent_messages(karim, message_count=119)
    message = send_message(karim, sophie)

    assert send_message(karim, sophie, clientId=message["clientId"]) == message


def test_concurrent_first_messages_share_one_conversation(api):
    karim, sophie = create_coach_pair(api)

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_message, [karim, sophie], [sophie, karim]))

    assert len(karim.list_items("/conversations")) == 1
    assert len(list_message_texts(karim, sophie)) == 2


def test_messages_keep_commit_order_when_clock_moves_backwards(api):
    karim, sophie = create_coach_pair(api)
    send_message(karim, sophie, "question")

    api.clock.advance(seconds=-5)
    send_message(sophie, karim, "answer")

    assert list_message_texts(karim, sophie) == ["question", "answer"]
