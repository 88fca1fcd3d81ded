import httpx
import pytest

from config.asgi import application


@pytest.fixture
def asgi_client(settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = 100
    return httpx.AsyncClient(transport=httpx.ASGITransport(application), base_url="http://testserver")


async def test_declared_length_over_the_limit_is_refused(asgi_client):
    response = await asgi_client.post("/auth/code", content=b" " * 101)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_streamed_body_is_not_read_past_the_limit(asgi_client):
    sent_chunks = []

    async def generate_body():
        for index in range(1000):
            sent_chunks.append(index)
            yield b" " * 60

    response = await asgi_client.post("/auth/code", content=generate_body())

    assert response.status_code == 413
    assert len(sent_chunks) == 2
