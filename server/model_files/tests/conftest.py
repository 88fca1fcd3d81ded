from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from types import SimpleNamespace

import pytest


@pytest.fixture
def model_directory(tmp_path):
    return tmp_path / "models"


@pytest.fixture
def mirror(tmp_path):
    """A local server for the files in `mirror.directory`."""
    directory = tmp_path / "mirror"
    directory.mkdir()
    requested_paths = []

    class Handler(SimpleHTTPRequestHandler):
        def log_request(self, *args):
            requested_paths.append(self.path)

    with ThreadingHTTPServer(("127.0.0.1", 0), partial(Handler, directory=directory)) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        url = f"http://127.0.0.1:{server.server_port}"
        urls = {"moonshine": url, "whisper": url, "translation_records": f"{url}/records", "translation_files": url}
        yield SimpleNamespace(directory=directory, url=url, urls=urls, requested_paths=requested_paths)
        server.shutdown()
