import json
from pathlib import Path

import pytest
from django.core.management import CommandError, call_command

from analysis.json_lines import read_json_lines
from analysis.linear_model import load_linear_model
from evaluation.action_items import score_meetings

DATA_DIRECTORY = Path(__file__).parents[1] / "data" / "action_items"
LABEL = {"text": "Send the report", "segment_indexes": [0]}
KEYWORD_LABEL = {**LABEL, "keywords": [["send"], ["report"]], "owner": "Tom", "due_date": "2027-03-05"}


def write_json_lines(path, *rows):
    path.write_text("".join(f"{json.dumps(row)}\n" for row in rows))
    return path


def build_row(texts, labels):
    segments = [{"speaker": "Speaker 1", "text": text} for text in texts]
    return {"id": "standup", "recorded_at": "2027-03-03T10:00:00Z", "segments": segments, "action_items": labels}


@pytest.fixture
def labelled_path(tmp_path):
    row = build_row(["Ana to send the report by Friday.", "I'll book the venue."], [KEYWORD_LABEL])
    return write_json_lines(tmp_path / "labelled.jsonl", row)


def test_keyword_labels_give_item_owner_and_date_metrics(labelled_path, capsys):
    call_command("evaluate_action_items", labelled_path)

    assert "precision=0.500 recall=1.000 f1=0.667 owner_accuracy=0.000 date_accuracy=1.000" in capsys.readouterr().out


def test_misses_are_listed(labelled_path, capsys):
    call_command("evaluate_action_items", labelled_path)

    assert capsys.readouterr().out.splitlines()[:-1] == [
        "standup [0] owner=Ana, expected Tom: Send the report",
        "standup [1] extra: Book the venue",
    ]


def test_transcript_replaces_segments(labelled_path, tmp_path, capsys):
    transcripts = write_json_lines(tmp_path / "audio.jsonl", {"path": "audio/standup.webm", "error_code": "no_speech"})

    call_command("evaluate_action_items", labelled_path, transcripts=transcripts)

    assert "predicted_count=0" in capsys.readouterr().out


def test_meeting_without_transcript_is_an_error(labelled_path, tmp_path):
    with pytest.raises(CommandError, match="standup"):
        call_command("evaluate_action_items", labelled_path, transcripts=write_json_lines(tmp_path / "audio.jsonl"))


def test_labels_without_keywords_are_scored_by_cited_segments(tmp_path, capsys):
    path = write_json_lines(tmp_path / "ami.jsonl", build_row(["I'll book the venue."], [LABEL]))

    call_command("evaluate_action_items", path)

    assert capsys.readouterr().out.endswith("precision=1.000 recall=1.000 f1=1.000\n")


def test_relevance_training_favours_words_of_cited_segments(tmp_path):
    row = build_row(["Ana will send the report.", *["The weather is poor."] * 8], [LABEL])
    path = write_json_lines(tmp_path / "ami.jsonl", *[row] * 20)

    call_command("train_action_items", path, output_path=tmp_path / "model.json")

    assert load_linear_model(tmp_path / "model.json").weights["word=send"] > 0


def test_sentence_end_training_favours_words_that_start_sentences(tmp_path):
    path = write_json_lines(tmp_path / "ami.jsonl", build_row(["Well, it is late. We can go."] * 50, []))

    call_command("train_sentence_ends", path, output_path=tmp_path / "model.json")

    assert load_linear_model(tmp_path / "model.json").weights["|we"] > 0


def test_labelled_meetings_meet_targets():
    metrics = score_meetings([row for path in DATA_DIRECTORY.glob("*.jsonl") for row in read_json_lines(path)]).metrics

    assert min(metrics["f1"], metrics["owner_accuracy"], metrics["date_accuracy"]) >= 0.92
