import json
from io import StringIO

import pytest
from django.core.management import call_command

from analysis.linear_model import load_linear_model


@pytest.fixture
def meetings_path(tmp_path):
    texts = ["We decided to lease the delivery van.", *["People read long reports on trains."] * 4]
    row = {
        "id": "van",
        "recorded_at": "2027-01-08T09:00:00Z",
        "time_zone": "UTC",
        "segments": [{"speaker": "Speaker 1", "text": text} for text in texts],
        "decisions": [{"segment_indexes": [0]}],
        "summary_sentences": [{"segment_indexes": [0]}],
    }
    path = tmp_path / "meetings.jsonl"
    path.write_text(f"{json.dumps(row)}\n" * 30)
    return path


def test_evaluate_briefs_prints_decision_f1(meetings_path):
    output = StringIO()

    call_command("evaluate_briefs", meetings_path, stdout=output)

    assert "decision_f1=1.000" in output.getvalue()


@pytest.mark.parametrize("file_name", ["decision_model.json", "importance_model.json"])
def test_train_briefs_gives_labelled_words_a_positive_weight(meetings_path, tmp_path, file_name):
    call_command("train_briefs", meetings_path, output_directory=tmp_path, stdout=StringIO())

    assert load_linear_model(tmp_path / file_name).weights["word=we"] > 0
