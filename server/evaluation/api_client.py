"""The app's side of a recording, over real HTTP and WebSocket connections."""

import base64
import json
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import httpx
from websockets.sync.client import ClientConnection, connect

UPLOAD_CHUNK_BYTES = 2 * 1024 * 1024
TIMEOUT_SECONDS = 120


class ApiClient(httpx.Client):
    def __init__(self, base_url: str) -> None:
        # Stands for the proxy that terminates TLS, and for tus-js-client.
        headers = {"X-Forwarded-Proto": "https", "Tus-Resumable": "1.0.0", "Connection": "close"}
        super().__init__(base_url=base_url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False)

    @property
    def access_token(self) -> str:
        return self.headers["Authorization"].removeprefix("Bearer ")

    def create_upload(self, path: Path) -> dict[str, Any]:
        """Returns the body of the `POST /briefs` that processes the file once it is sent."""
        ids = {name: str(uuid.uuid4()) for name in ("jobId", "id", "sessionId")}
        metadata = {"fileType": path.suffix[1:], "jobId": ids["jobId"]}
        entries = [f"{key} {base64.b64encode(value.encode()).decode()}" for key, value in metadata.items()]
        headers = {"Upload-Length": str(path.stat().st_size), "Upload-Metadata": ",".join(entries)}
        location = self.post("/uploads", headers=headers).raise_for_status().headers["Location"]
        return {
            **ids,
            "mediaKey": location.rpartition("/")[2],
            "kind": "meeting",
            "sourceType": "recording",
            "recordedAt": "2027-03-03T10:00:00Z",
            "timeZone": "UTC",
            "sourceLanguage": "auto",
            "outputLanguage": "en",
        }

    def get_upload_offset(self, media_key: str) -> int:
        return int(self.head(f"/uploads/{media_key}").raise_for_status().headers["Upload-Offset"])

    def send_chunk(self, media_key: str, upload_offset: int, chunk: bytes) -> None:
        headers = {"Upload-Offset": str(upload_offset), "Content-Type": "application/offset+octet-stream"}
        self.patch(f"/uploads/{media_key}", content=chunk, headers=headers).raise_for_status()

    def resume_upload(self, media_key: str, path: Path) -> None:
        with path.open("rb") as file:
            file.seek(self.get_upload_offset(media_key))
            while chunk := file.read(UPLOAD_CHUNK_BYTES):
                self.send_chunk(media_key, file.tell() - len(chunk), chunk)

    def upload_recording(self, path: Path) -> dict[str, Any]:
        brief_request = self.create_upload(path)
        self.resume_upload(brief_request["mediaKey"], path)
        return brief_request

    def start_job(self, url: str, body: dict[str, Any]) -> str:
        return self.post(url, json={"jobId": str(uuid.uuid4()), **body}).raise_for_status().json()["id"]

    @contextmanager
    def open_event_socket(self) -> Iterator[ClientConnection]:
        url = self.base_url.copy_with(scheme="ws", path="/events")
        with connect(str(url), proxy=None, open_timeout=TIMEOUT_SECONDS, max_queue=None) as event_socket:
            event_socket.send(json.dumps({"token": self.access_token}))
            receive_event(event_socket)
            yield event_socket


def receive_event(event_socket: ClientConnection, *, timeout_seconds: float = TIMEOUT_SECONDS) -> dict[str, Any]:
    return json.loads(event_socket.recv(timeout_seconds))
