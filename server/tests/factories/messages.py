from amical.core.rate_limits import RateLimitCounter
from amical.messages.service import MESSAGE_LIMIT
from tests.factories.coaches import create_coach
from tests.factories.sockets import send_command


def create_correspondents(api):
    return create_coach(api), create_coach(api, "Sophie", "Martin")


def send_message_command(sender, recipient, text="Bonjour !", **fields):
    """Return the reply to a `message.send` command."""
    return send_command(sender, "message.send", recipientId=recipient.id, text=text, **fields)


def send_message(sender, recipient, text="Bonjour !", **fields):
    """Send a message that must be accepted, and return it."""
    reply = send_message_command(sender, recipient, text, **fields)
    assert reply["type"] == "command.accepted", reply
    return reply["message"]


def list_message_texts(coach, other_coach):
    """Return the texts of the newest 50 messages of a thread, oldest first."""
    messages = coach.list_items(f"/conversations/{other_coach.id}/messages", limit=50)
    return [message["text"] for message in reversed(messages)]


def record_sent_messages(sender, message_count):
    """Start a rate limit window in which `sender` has already sent `message_count` messages."""
    counter = RateLimitCounter(
        key=MESSAGE_LIMIT.build_key(sender.id),
        hit_count=message_count,
        expires_at=sender.api.clock.now() + MESSAGE_LIMIT.window,
    )
    with sender.api.begin_transaction() as session:
        session.add(counter)
