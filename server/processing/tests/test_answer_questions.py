import json

from django.core.management import call_command


def test_command_prints_one_answer_per_question(tmp_path, capsys):
    segments = [{"text": "The flat is on the second floor."}, {"text": "The rent is $900 a month."}]
    questions = [{"question": "How much is the rent?"}, {"question": "Is there a garden?"}]
    path = tmp_path / "questions.jsonl"
    path.write_text(json.dumps({"id": "flat", "segments": segments, "questions": questions}))

    call_command("answer_questions", path)

    assert json.loads(capsys.readouterr().out) == {
        "id": "flat",
        "answers": [
            {"is_answerable": True, "answer": "The rent is $900 a month.", "segment_indexes": [1]},
            {"is_answerable": False, "answer": "Not covered in this content", "segment_indexes": []},
        ],
    }
