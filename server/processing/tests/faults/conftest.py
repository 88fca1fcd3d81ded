import wave
from contextlib import closing, contextmanager
from urllib.parse import quote

import pytest
from django.db import connection

from evaluation.api_client import UPLOAD_CHUNK_BYTES
from evaluation.cluster import HOST, Cluster, use_temporary_database
from processing.tests.faults.proxy import TcpProxy
from speech.samples import SAMPLE_MEETING_PATH


@pytest.fixture(scope="module")
def database_proxy(django_db_blocker):
    """The tests share a database, since emptying it would race with the workers. Each has an account of its own."""
    with django_db_blocker.unblock(), use_temporary_database():
        host, port = connection.connection.info.host, connection.connection.info.port
        with TcpProxy(f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)) as proxy:
            yield proxy


@pytest.fixture(scope="module")
def cluster(database_proxy, tmp_path_factory):
    info = connection.connection.info
    credentials = f"{info.user}:{quote(info.password, safe='')}"
    database_url = f"postgres://{credentials}@{HOST}:{database_proxy.port}/{info.dbname}"
    with closing(Cluster(tmp_path_factory.mktemp("cluster"), database_url=database_url)) as cluster:
        cluster.environment |= {
            "DJANGO_SETTINGS_MODULE": "processing.tests.faults.settings",
            "FAULT_DIRECTORY": str(cluster.directory),
            "LOG_LEVEL": "INFO",
        }
        cluster.start_redis()
        cluster.start_worker("speech", "--concurrency 1")
        cluster.start_worker("meetings", "--concurrency 1")
        cluster.start_worker("interactive", "--concurrency 1 --beat")
        cluster.start_api()
        yield cluster


@pytest.fixture
def client(cluster):
    return cluster.sign_in()


@pytest.fixture
def set_flag(cluster):
    """Switches on a fault or a breakpoint for the length of a block."""

    @contextmanager
    def create_flag_file(name):
        flag_path = cluster.directory / name
        flag_path.touch()
        try:
            yield flag_path
        finally:
            flag_path.unlink(missing_ok=True)

    return create_flag_file


@pytest.fixture
def long_recording_path(tmp_path):
    """The sample meeting and silence: two upload chunks, and several audio chunks."""
    path = tmp_path / "meeting.wav"
    with wave.open(str(SAMPLE_MEETING_PATH)) as source, wave.open(str(path), "wb") as target:
        target.setparams(source.getparams())
        target.writeframes(source.readframes(source.getnframes()) + bytes(UPLOAD_CHUNK_BYTES))
    return path
