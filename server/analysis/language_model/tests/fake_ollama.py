"""A local HTTP server with the request and response shapes of Ollama's `POST /api/chat`."""

import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer


class FakeOllama(HTTPServer):
    """`build_reply` receives the user message's JSON, and returns the reply's."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ChatHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.model_name = "test-model"
        self.request_bodies = []
        self.build_reply = lambda data: {"sentences": []}


class ChatHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.request_bodies.append(body)
        if self.path != "/api/chat" or body["model"] != self.server.model_name:
            self.send_json(404, {"error": f"model '{body['model']}' not found"})
            return
        reply = self.server.build_reply(json.loads(body["messages"][-1]["content"]))
        message = {"role": "assistant", "content": json.dumps(reply)}
        self.send_json(200, {"model": body["model"], "message": message, "done": True, "done_reason": "stop"})

    def send_json(self, status, body):
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


@contextmanager
def run_fake_ollama():
    with FakeOllama() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()


def build_sentence_reply(text, *passage_ids):
    return {"sentences": [{"text": text, "passage_ids": list(passage_ids)}]}
