import asyncio
from unittest.mock import AsyncMock

import pytest
import redis
from channels.layers import get_channel_layer
from django.db import transaction

from accounts.events import get_group_name
from accounts.services.revisions import advance_revision

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def group_send(monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "group_send", AsyncMock())
    return get_channel_layer().group_send


def test_sync_event_is_sent_after_the_commit(member, group_send):
    with transaction.atomic():
        advance_revision(user_id=member.id)
        group_send.assert_not_called()

    group_send.assert_called_once_with(get_group_name(member.id), {"type": "send.event", "event": {"type": "sync"}})


async def wait_forever(*args):
    await asyncio.Event().wait()


@pytest.mark.parametrize("failure", [redis.ConnectionError, wait_forever])
def test_write_succeeds_while_redis_is_down(member_client, group_send, monkeypatch, failure):
    monkeypatch.setattr("accounts.events.PUBLISH_TIMEOUT_SECONDS", 0.01)
    group_send.side_effect = failure

    response = member_client.put("/account/settings", {"updatedAt": "2026-03-03T10:00:00Z", "displayName": "Ana"})

    assert response.json()["settings"]["displayName"] == "Ana"
