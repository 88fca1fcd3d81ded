import json
from io import StringIO
from pathlib import Path

import pytest
from django.core.management import call_command

from analysis.linear_model import load_linear_model
from analysis.topics.matching import MODEL_PATH

TEAMS_PATH = Path(__file__).parents[1] / "data" / "topics" / "training" / "teams.jsonl"


@pytest.fixture
def team_path(tmp_path):
    path = tmp_path / "team.jsonl"
    path.write_text(TEAMS_PATH.read_text(encoding="utf-8").splitlines()[0], encoding="utf-8")
    return path


def run_evaluation(path):
    output = StringIO()
    call_command("evaluate_topics", path, stdout=output)
    return output.getvalue()


def test_evaluation_counts_a_merged_pair(tmp_path):
    meeting = {"segments": [{"text": "The homepage wireframes are ready."}]}
    path = tmp_path / "pairs.jsonl"
    path.write_text(json.dumps({"kind": "follow_up", "first": meeting, "second": meeting}))

    assert "group=follow_up pair_count=1 merged=1" in run_evaluation(path)


def test_team_expands_to_pairs_of_each_kind(team_path):
    output = run_evaluation(team_path)

    assert "group=follow_up pair_count=3 " in output
    assert "group=same_kind_other_project pair_count=8 " in output
    assert "group=same_people_other_topic pair_count=16 " in output


def test_training_fits_the_features_of_the_shipped_model(team_path, tmp_path):
    output_path = tmp_path / "model.json"

    call_command("train_topics", team_path, output_path=output_path, stdout=StringIO())

    assert load_linear_model(output_path).weights.keys() == load_linear_model(MODEL_PATH).weights.keys()
