"""Events for a user's open WebSockets. Delivery is at most once: clients also sync when they reconnect."""

import asyncio
import logging
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 1


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def send_event_on_commit(*, user_id: UUID, event: Mapping[str, Any]) -> None:
    """Delivers `event` to the `send_event` handler of each consumer in the user's group."""
    transaction.on_commit(lambda: async_to_sync(publish_event)(user_id, event), robust=True)


async def publish_event(user_id: UUID, event: Mapping[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layer.group_send(get_group_name(user_id), {"type": "send.event", "event": event})
    except (RedisError, OSError) as error:
        logger.warning("Dropped event type=%s: %r", event["type"], error)
