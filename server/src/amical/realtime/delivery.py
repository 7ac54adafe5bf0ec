"""Conversion of a published event to frames for the sockets of this process."""

import logging
from uuid import UUID

from amical.core.context import AppContext
from amical.core.errors import NotFoundError
from amical.events.service import Event, EventType
from amical.matches.detail import get_match_detail
from amical.messages.queries import get_message
from amical.realtime import server_frames as frames
from amical.realtime.subscriptions import CloseCode, SubscriptionRegistry

logger = logging.getLogger(__name__)


async def deliver_event(context: AppContext, registry: SubscriptionRegistry, event: Event) -> None:
    if event.type is EventType.SESSION_REVOKED:
        for subscription in registry.list_subscriptions(*event.recipient_ids):
            if subscription.session_token_id == event.subject_id:
                subscription.request_close(CloseCode.UNAUTHORIZED)
        return
    for recipient_id in event.recipient_ids:
        if registry.list_subscriptions(recipient_id):
            await _deliver_frame(context, registry, event, recipient_id)


async def _deliver_frame(
    context: AppContext, registry: SubscriptionRegistry, event: Event, recipient_id: UUID
) -> None:
    try:
        frame_json = (await _build_frame(context, event, recipient_id)).model_dump_json()
    except NotFoundError:
        logger.info("Subject %s of %s was deleted before delivery", event.subject_id, event.type)
    except Exception:
        logger.exception("Loading subject %s of %s failed", event.subject_id, event.type)
        for subscription in registry.list_subscriptions(recipient_id):
            subscription.request_close(CloseCode.EVENTS_LOST)
    else:
        for subscription in registry.list_subscriptions(recipient_id):
            subscription.enqueue_frame(frame_json)


async def _build_frame(context: AppContext, event: Event, recipient_id: UUID) -> frames.EventFrame:
    subject_id = event.subject_id
    match event.type:
        case EventType.MESSAGE_NEW:
            async with context.database.begin_read() as session:
                return frames.MessageEventFrame(message=await get_message(session, subject_id))
        case EventType.MATCH_UPDATED | EventType.RESULT_REQUESTED:
            now = context.clock.now()
            async with context.database.begin_read() as session:
                match = await get_match_detail(session, recipient_id, subject_id, now)
            return frames.MatchEventFrame(type=event.type.value, match=match)
        case EventType.ANNOUNCEMENT_UPDATED | EventType.INTEREST_NEW:
            return frames.AnnouncementEventFrame(type=event.type.value, announcement_id=subject_id)
        case EventType.CHALLENGE_NEW | EventType.CHALLENGE_UPDATED:
            return frames.ChallengeEventFrame(type=event.type.value, challenge_id=subject_id)
        case EventType.CONVERSATION_READ:
            return frames.ConversationEventFrame(coach_id=subject_id)
        case EventType.NOTIFICATION_NEW:
            return frames.NotificationEventFrame(subject_id=subject_id)
        case EventType.SESSION_REVOKED:
            raise ValueError(f"event.type {event.type} closes sockets and has no frame")
