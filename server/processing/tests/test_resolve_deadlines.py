import json

import pytest
from django.core.management import CommandError, call_command


def test_each_row_gets_one_output_line(tmp_path, capsys):
    path = tmp_path / "deadlines.jsonl"
    rows = [{"expression": text, "reference_date": "2027-03-03", "language": "en"} for text in ("next Friday", "ASAP")]
    path.write_text("\n".join(map(json.dumps, rows)))

    call_command("resolve_deadlines", path)

    assert capsys.readouterr().out.splitlines() == ['{"due_date": "2027-03-12"}', '{"due_date": null}']


def test_missing_field_is_named_in_error(tmp_path):
    path = tmp_path / "deadlines.jsonl"
    path.write_text('{"expression": "Friday"}')

    with pytest.raises(CommandError, match="reference_date"):
        call_command("resolve_deadlines", path)
