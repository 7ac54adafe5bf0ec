from amical.core.rate_limits import RateLimitCounter
from amical.messages.service import MESSAGE_LIMIT
from tests.factories.coaches import create_coach
from tests.factories.sockets import build_command, send_command


def create_coach_pair(api):
    return create_coach(api), create_coach(api, "Sophie", "Martin")


def build_message_command(recipient):
    return build_command("message.send", recipientId=recipient.id, text="Bonjour !")


def send_message_command(sender, recipient, text="Bonjour !", **fields):
    """Return the reply to a `message.send` command."""
    return send_command(sender, "message.send", recipientId=recipient.id, text=text, **fields)


def send_message(sender, recipient, text="Bonjour !", **fields):
    """Send a message that must be accepted, and return it."""
    reply = send_message_command(sender, recipient, text, **fields)
    assert reply["type"] == "command.accepted", reply
    return reply["message"]


def list_messages(coach, other_coach):
    """Return the newest 50 messages of a thread, oldest first."""
    return coach.list_items(f"/conversations/{other_coach.id}/messages", limit=50)[::-1]


def list_message_texts(coach, other_coach):
    return [message["text"] for message in list_messages(coach, other_coach)]


def record_sent_messages(sender, message_count):
    """Start a rate limit window in which `sender` has already sent `message_count` messages."""
    counter = RateLimitCounter(
        key=MESSAGE_LIMIT.build_key(sender.id),
        hit_count=message_count,
        expires_at=sender.api.clock.now() + MESSAGE_LIMIT.window,
    )
    with sender.api.begin_transaction() as session:
        session.add(counter)


def mark_conversation_read(coach, other_coach):
    coach.post(f"/conversations/{other_coach.id}/read").raise_for_status()
