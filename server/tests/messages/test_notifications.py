from tests.factories.coaches import create_coach
from tests.factories.messages import create_coach_pair, mark_conversation_read, send_message


def list_unread_subject_ids(coach):
    return [item["subjectId"] for item in coach.list_items("/notifications") if not item["readAt"]]


def test_message_notifies_only_recipient(api):
    karim, sophie = create_coach_pair(api)

    send_message(karim, sophie)

    assert [item["kind"] for item in sophie.list_items("/notifications")] == ["message_received"]
    assert karim.list_items("/notifications") == []


def test_message_and_its_replay_send_one_push(api):
    sender, recipient = create_coach(api), create_coach(api, push_token="recipient-token")
    message = send_message(sender, recipient)
    send_message(sender, recipient, clientId=message["clientId"])

    api.run_jobs()

    assert [push.push_token for push in api.push_sender.pushes] == ["recipient-token"]


def test_reading_thread_marks_only_its_notification_read(api):
    karim, sophie = create_coach_pair(api)
    other_sender = create_coach(api)
    send_message(sophie, karim)
    send_message(other_sender, karim)

    mark_conversation_read(karim, sophie)

    assert list_unread_subject_ids(karim) == [other_sender.id]
