import json
import os
import re
import subprocess
import sys

import pytest
from django.core.management import CommandError, call_command

from config.settings.environment import SERVER_DIRECTORY
from dev.sample_transcripts import parse_transcript
from processing.tests.runs import RECORDED_AT, TRANSCRIPT
from processing.tests.spanish import SPANISH_TRANSCRIPT
from speech.samples import SAMPLE_MEETING_PATH

DEADLINE = {"expression": "next Friday", "reference_date": "2027-03-03", "language": "en"}
SPANISH_DEADLINE = {**DEADLINE, "expression": "el viernes", "language": "es-MX"}
MEETING = {"id": "launch", "recorded_at": RECORDED_AT, "time_zone": "UTC", "segments": parse_transcript(TRANSCRIPT)}
SPANISH_MEETING = {**MEETING, "segments": parse_transcript(SPANISH_TRANSCRIPT)}

INPUTS_BY_COMMAND = {
    "transcribe_audio": SAMPLE_MEETING_PATH.read_bytes(),
    "extract_documents": TRANSCRIPT.encode(),
    "analyze_transcripts": json.dumps(MEETING).encode(),
    "resolve_deadlines": json.dumps(DEADLINE).encode(),
    "answer_questions": json.dumps({**MEETING, "questions": [{"question": "Who sends the report?"}]}).encode(),
}


@pytest.fixture
def run_command(tmp_path, capsys):
    def run_on_rows(name, *rows):
        path = tmp_path / "rows.jsonl"
        path.write_text("\n".join(map(json.dumps, rows)))
        call_command(name, path)
        return [json.loads(line) for line in capsys.readouterr().out.splitlines()]

    return run_on_rows


@pytest.mark.parametrize("name", INPUTS_BY_COMMAND)
def test_command_needs_no_service_and_no_secret(name, tmp_path):
    path = tmp_path / "input.txt"
    path.write_bytes(INPUTS_BY_COMMAND[name])
    # The default addresses could reach running services. These sockets do not exist.
    environment = {"PATH": os.defpath, "PGHOST": str(tmp_path), "REDIS_URL": f"redis+socket://{tmp_path}/redis.sock"}

    output = subprocess.check_output([sys.executable, "manage.py", name, path], cwd=SERVER_DIRECTORY, env=environment)

    assert "error_code" not in json.loads(output)


def test_each_deadline_row_gets_one_output_line(run_command):
    outputs = run_command("resolve_deadlines", DEADLINE, {**DEADLINE, "expression": "ASAP"})

    assert outputs == [{"due_date": "2027-03-12"}, {"due_date": None}]


@pytest.mark.usefixtures("spanish_translator")
def test_deadline_is_translated_from_its_language(run_command):
    assert run_command("resolve_deadlines", SPANISH_DEADLINE) == [{"due_date": "2027-03-05"}]


@pytest.mark.usefixtures("spanish_translator")
def test_meeting_is_translated_from_its_detected_language(run_command):
    [output] = run_command("analyze_transcripts", SPANISH_MEETING)

    expected_item = {"text": "Send the report", "segment_indexes": [1], "owner": "Ana", "due_date": "2027-03-05"}
    assert output["action_items"] == [expected_item]


@pytest.mark.usefixtures("tagging_translator")
def test_brief_is_written_in_the_output_language_of_its_row(run_command):
    [output] = run_command("analyze_transcripts", {**MEETING, "output_language": "fr"})

    assert output["action_items"][0]["text"] == "[fr] Send the report"


@pytest.mark.parametrize(
    ("name", "rows"),
    [("resolve_deadlines", [SPANISH_DEADLINE, DEADLINE]), ("analyze_transcripts", [SPANISH_MEETING, MEETING])],
)
def test_missing_model_fails_only_its_row(run_command, name, rows):
    assert [output.get("error_code") for output in run_command(name, *rows)] == ["language_unavailable", None]


@pytest.mark.parametrize("name", INPUTS_BY_COMMAND)
def test_missing_file_is_named_in_the_error(name, tmp_path):
    with pytest.raises(CommandError, match="missing_file"):
        call_command(name, str(tmp_path / "missing_file"))


def test_file_saved_on_windows_is_read(tmp_path, capsys):
    path = tmp_path / "rows.jsonl"
    path.write_bytes(f"{json.dumps(DEADLINE)}\r\n\r\n".encode("utf-8-sig"))

    call_command("resolve_deadlines", path)

    assert json.loads(capsys.readouterr().out) == {"due_date": "2027-03-12"}


@pytest.mark.parametrize(
    ("name", "invalid_line", "expected_detail"),
    [
        ("resolve_deadlines", "{", "Expecting"),
        ("resolve_deadlines", "[" * 100_000, "recursion"),
        ("resolve_deadlines", "[]", "dictionary"),
        ("resolve_deadlines", json.dumps({"expression": "Friday"}), "reference_date"),
        ("resolve_deadlines", json.dumps({**DEADLINE, "expression": None}), "expression"),
        ("resolve_deadlines", json.dumps({**DEADLINE, "reference_date": "9999-12-31"}), "reference_date"),
        ("analyze_transcripts", json.dumps({**MEETING, "segments": [{"text": None}]}), "text"),
        ("analyze_transcripts", json.dumps({**MEETING, "time_zone": "Mars/Olympus"}), "time_zone"),
        ("analyze_transcripts", json.dumps({**MEETING, "recorded_at": "2027-03-03T10:00"}), "UTC offset"),
        ("answer_questions", json.dumps({**MEETING, "questions": ["Who?"]}), "questions"),
    ],
    ids=lambda value: value[:30],
)
def test_invalid_row_is_reported_and_later_rows_are_processed(name, invalid_line, expected_detail, tmp_path, capsys):
    path = tmp_path / "rows.jsonl"
    path.write_bytes(f"{invalid_line}\n".encode() + INPUTS_BY_COMMAND[name])

    with pytest.raises(CommandError, match="invalid_row_count=1"):
        call_command(name, path)

    output, errors = capsys.readouterr()
    assert [json.loads(line).get("error_code") for line in output.splitlines()] == ["invalid_request", None]
    assert re.search(f"line_number=1.*{expected_detail}", errors)


@pytest.mark.parametrize("name", ["analyze_transcripts", "answer_questions"])
@pytest.mark.parametrize(
    "segments", [[], [{"text": ""}], [{"text": "I'll call Tom.", "speaker": 0, "start_ms": 0.5, "end_ms": None}]]
)
def test_row_without_optional_fields_is_processed(run_command, name, segments):
    [output] = run_command(name, {"recorded_at": RECORDED_AT, "segments": segments, "questions": [{"question": ""}]})

    assert "error_code" not in output
