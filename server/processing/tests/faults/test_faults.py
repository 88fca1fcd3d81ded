"""Real processes and speech models. After each fault nothing is lost or charged twice, and every job ends."""

import os
import re
import signal
import uuid
from contextlib import suppress

import httpx
import pytest

from briefs.models import Session
from evaluation.api_client import UPLOAD_CHUNK_BYTES, ApiClient, receive_event
from evaluation.cluster import HOST, wait_until
from processing.models import Job
from processing.tests.faults.proxy import TcpProxy
from processing.tests.runs import get_brief, get_outcome, get_task
from speech.samples import SAMPLE_MEETING_PATH


def start_recording(client):
    brief_request = client.upload_recording(SAMPLE_MEETING_PATH)
    client.start_job("/briefs", brief_request)
    return brief_request


def wait_for_result(client, job_id):
    def get_final_result():
        result = client.get(f"/jobs/{job_id}").raise_for_status().json()
        return result["job"]["status"] in ("ready", "failed") and result

    return wait_until(get_final_result)


def assert_processed_once(client, brief_request, path=SAMPLE_MEETING_PATH):
    result = wait_for_result(client, brief_request["jobId"])
    assert get_outcome(result) == ("ready", 1)
    assert [session["id"] for session in get_brief(result)["sessions"]] == [brief_request["sessionId"]]
    assert [mention["dueDate"] for mention in get_task(result, "report")["mentions"]] == ["2027-03-05"]
    assert client.get(f"/sessions/{brief_request['sessionId']}/audio").content == path.read_bytes()


def assert_no_trace_remains(cluster, brief_request):
    other_client = cluster.sign_in()
    # The only speech worker gets to this job after it has left the deleted one.
    assert_processed_once(other_client, start_recording(other_client))
    media_root = cluster.directory / "media"
    wait_until(lambda: not [*media_root.glob(f"uploads/{brief_request['mediaKey']}"), *media_root.glob("chunks/*")])
    assert not Session.objects.filter(id=brief_request["sessionId"]).exists()


def connect_through(proxy, client):
    proxied_client = ApiClient(f"http://{HOST}:{proxy.port}")
    proxied_client.headers = client.headers
    return proxied_client


def test_worker_is_killed_during_transcription(cluster, client, set_flag):
    with set_flag("transcribe_speech") as flag_path:
        brief_request = start_recording(client)
        wait_until(flag_path.read_text)
        cluster.kill_process("speech")
    cluster.start_worker("speech", "--concurrency 1")

    assert_processed_once(client, brief_request)


def test_worker_process_is_killed_between_charge_and_commit(client, set_flag):
    with set_flag("commit") as flag_path:
        brief_request = start_recording(client)
        os.kill(int(wait_until(flag_path.read_text)), signal.SIGKILL)

    assert_processed_once(client, brief_request)


def test_redis_restarts_without_its_queue(cluster, set_flag):
    clients = [cluster.sign_in() for _ in range(3)]
    with set_flag("decode_audio") as flag_path:
        running_request = start_recording(clients[0])
        wait_until(flag_path.read_text)
        queued_request = start_recording(clients[1])
        cluster.kill_process("redis")
    request_without_redis = start_recording(clients[2])
    wait_until(Job.objects.filter(id=running_request["jobId"], progress__gt=0).exists)
    cluster.start_redis()

    for client, brief_request in zip(clients, [running_request, queued_request, request_without_redis], strict=True):
        assert_processed_once(client, brief_request)


def test_open_socket_gets_events_again_after_redis_restarts(cluster, client):
    def receive_event_of_an_edit():
        client.delete(f"/tasks/{uuid.uuid4()}").raise_for_status()
        with suppress(TimeoutError):
            return receive_event(event_socket, timeout_seconds=0.5)

    with client.open_event_socket() as event_socket:
        cluster.kill_process("redis")
        cluster.start_redis()

        assert wait_until(receive_event_of_an_edit) == {"type": "sync"}


def test_postgresql_drops_every_connection_before_the_commit(database_proxy, client, set_flag):
    with set_flag("commit") as flag_path:
        brief_request = start_recording(client)
        wait_until(flag_path.read_text)
        database_proxy.drop_connections()

    assert_processed_once(client, brief_request)


def test_link_drops_inside_an_upload_chunk(cluster, client, long_recording_path):
    brief_request = client.create_upload(long_recording_path)
    proxy = TcpProxy((HOST, cluster.api_port), request_byte_limit=UPLOAD_CHUNK_BYTES + 150_000)
    with proxy, pytest.raises(httpx.TransportError):
        connect_through(proxy, client).resume_upload(brief_request["mediaKey"], long_recording_path)

    stored_offset = client.get_upload_offset(brief_request["mediaKey"])
    client.resume_upload(brief_request["mediaKey"], long_recording_path)
    client.start_job("/briefs", brief_request)

    assert stored_offset == UPLOAD_CHUNK_BYTES
    assert_processed_once(client, brief_request, long_recording_path)


def test_responses_are_lost_and_requests_repeated(cluster, client):
    brief_request = client.create_upload(SAMPLE_MEETING_PATH)
    with TcpProxy((HOST, cluster.api_port), drops_responses=True) as proxy:
        with pytest.raises(httpx.TransportError):
            connect_through(proxy, client).send_chunk(brief_request["mediaKey"], 0, SAMPLE_MEETING_PATH.read_bytes())
        client.resume_upload(brief_request["mediaKey"], SAMPLE_MEETING_PATH)
        with pytest.raises(httpx.TransportError):
            connect_through(proxy, client).start_job("/briefs", brief_request)
        assert Job.objects.filter(id=brief_request["jobId"]).exists()
        client.start_job("/briefs", brief_request)

    assert_processed_once(client, brief_request)


def test_disk_is_full_during_an_upload(client, set_flag):
    brief_request = client.create_upload(SAMPLE_MEETING_PATH)
    with set_flag("disk_full"), pytest.raises(httpx.HTTPStatusError, match="507 Insufficient Storage"):
        client.resume_upload(brief_request["mediaKey"], SAMPLE_MEETING_PATH)

    client.resume_upload(brief_request["mediaKey"], SAMPLE_MEETING_PATH)
    client.start_job("/briefs", brief_request)

    assert_processed_once(client, brief_request)


def test_disk_is_full_during_a_job(client, set_flag):
    brief_request = client.upload_recording(SAMPLE_MEETING_PATH)
    with set_flag("disk_full"):
        failed_result = wait_for_result(client, client.start_job("/briefs", brief_request))

    client.start_job("/briefs", brief_request)

    assert get_outcome(failed_result) == ("storage_full", 0)
    assert_processed_once(client, brief_request)


def test_brief_is_deleted_while_its_job_runs(cluster, client, set_flag):
    with set_flag("transcribe_speech") as flag_path:
        brief_request = start_recording(client)
        wait_until(flag_path.read_text)
        client.delete(f"/briefs/{brief_request['id']}").raise_for_status()

    assert_no_trace_remains(cluster, brief_request)
    assert get_outcome(wait_for_result(client, brief_request["jobId"])) == ("cancelled", 0)


def test_account_is_deleted_while_its_job_runs(cluster, client, set_flag):
    with set_flag("transcribe_speech") as flag_path:
        brief_request = start_recording(client)
        wait_until(flag_path.read_text)
        client.delete("/account").raise_for_status()

    assert_no_trace_remains(cluster, brief_request)
    assert not Job.objects.filter(id=brief_request["jobId"]).exists()


def test_question_is_answered_while_every_speech_worker_is_busy(client, set_flag):
    brief_id = get_brief(wait_for_result(client, start_recording(client)["jobId"]))["id"]

    with set_flag("transcribe_speech") as flag_path:
        recording_job_id = start_recording(client)["jobId"]
        wait_until(flag_path.read_text)
        result = wait_for_result(client, client.start_job(f"/briefs/{brief_id}/ask", {"question": "Who sends it?"}))
    wait_for_result(client, recording_job_id)

    assert len(get_brief(result)["answers"]) == 1


def test_logs_hold_no_transcript_text_code_or_token(cluster, client, set_flag):
    with client.open_event_socket(), set_flag("raise_once"):
        assert_processed_once(client, start_recording(client))

    logs = "".join(map(cluster.read_log, ["api", "speech", "meetings", "interactive"]))
    assert "POST /auth/verify" in logs
    assert "ValueError" in logs
    assert not re.search(rf"the report|\b{cluster.read_latest_code()}\b|{re.escape(client.access_token)}", logs)
