"""The WebSocket. Celery is eager here, so a job runs inside the request that starts it."""

import uuid
from itertools import groupby

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.services.tokens import issue_tokens
from accounts.tests.factories import create_guest_client, create_member, create_token_client
from config.asgi import application
from processing import consumers
from processing.tests.runs import record_meeting

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("text_recognizer")]

UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket(credentials=None):
        socket = WebsocketCommunicator(application, "/events")
        sockets.append(socket)
        await socket.connect(timeout=30)
        if credentials:
            await socket.send_json_to(credentials)
            assert await socket.receive_json_from(timeout=30) == {"type": "ready"}
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=30)


@database_sync_to_async
def create_identity(kind):
    """Returns a new user's socket credentials and HTTP client."""
    if kind == "guest":
        device_id = str(uuid.uuid4())
        return {"deviceId": device_id}, create_guest_client(device_id)
    token = issue_tokens(user=create_member()).access_token
    return {"token": token}, create_token_client(token)


async def receive_until_ready(socket):
    events = [await socket.receive_json_from(timeout=30)]
    while events[-1].get("job", {}).get("status") != "ready":
        events.append(await socket.receive_json_from(timeout=30))
    return events


@pytest.mark.parametrize("kind", ["member", "guest"])
async def test_socket_reports_each_status_and_the_change(open_socket, kind):
    credentials, client = await create_identity(kind)
    socket = await open_socket(credentials)

    result = await database_sync_to_async(record_meeting)(client)

    events = await receive_until_ready(socket)
    names = [event["job"]["status"] if event["type"] == "job" else event["type"] for event in events]
    assert [name for name, _ in groupby(names)] == ["queued", "transcribing", "briefing", "sync", "ready"]
    assert events[-1]["job"] == result["job"]


@pytest.mark.parametrize("listener_kind", ["member", "guest"])
@pytest.mark.parametrize("other_kind", ["member", "guest"])
async def test_socket_hears_only_its_own_user(open_socket, listener_kind, other_kind):
    credentials, client = await create_identity(listener_kind)
    other_credentials, other_client = await create_identity(other_kind)
    socket = await open_socket(credentials)
    # A second message does not change the subscription.
    await socket.send_json_to(other_credentials)

    await database_sync_to_async(record_meeting)(other_client)
    result = await database_sync_to_async(record_meeting)(client)

    events = await receive_until_ready(socket)
    assert {event["job"]["id"] for event in events if event["type"] == "job"} == {result["job"]["id"]}
    assert events.count({"type": "sync"}) == 1


@pytest.mark.parametrize("message", ['{"token": "invalid"}', '{"deviceId": "invalid"}', "{}", "[]", "not JSON"])
async def test_invalid_credentials_close_the_socket(open_socket, message):
    socket = await open_socket()

    await socket.send_to(text_data=message)

    assert await socket.receive_output(timeout=30) == UNAUTHORIZED_CLOSE


async def test_socket_without_credentials_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    socket = await open_socket()

    assert await socket.receive_output(timeout=30) == UNAUTHORIZED_CLOSE
