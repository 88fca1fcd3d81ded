import json

from django.core.management import call_command


def test_null_counts_as_missed_and_other_date_as_wrong(tmp_path, capsys):
    rows = [
        {"expression": "Friday", "expected_date": "2027-03-05"},
        {"expression": "next week", "expected_range": ["2027-03-08", "2027-03-14"]},
        {"expression": "tomorrow", "expected_date": "2027-03-05"},
        {"expression": "soon", "expected_date": "2027-03-05"},
    ]
    path = tmp_path / "labelled.jsonl"
    path.write_text("\n".join(json.dumps({**row, "reference_date": "2027-03-03"}) for row in rows))

    call_command("evaluate_deadlines", path)

    assert "split=all row_count=4 correct=2 (50.0%) wrong=1 (25.0%) missed=1 (25.0%)" in capsys.readouterr().out
