"""The path from a file, or the text of photos, to a brief."""

import io
import json

import pytest
from django.core.management import call_command

import documents
from documents.tests.pdf_files import build_pdf, draw_lines, scan_pdf
from documents.tests.word_files import build_docx, build_paragraph
from processing.jobs.execution import run_next_step
from processing.tests.runs import (
    build_brief_request,
    get_brief,
    get_outcome,
    get_result,
    get_task,
    run_job,
    start_job,
    upload_file,
)
from uploads.models import Upload

SENTENCES = [
    "The monthly rent is $4,200.",
    "A late fee of $150 applies after five days.",
    "The Tenant must return the signed lease by Friday 12 March.",
]
TEXT = "\n\n".join(SENTENCES)
CONTENTS_BY_FILE_TYPE = {
    "pdf": build_pdf(*(draw_lines([sentence]) for sentence in SENTENCES)),
    "docx": build_docx("".join(map(build_paragraph, SENTENCES))),
    "txt": TEXT.encode("utf-16"),
}


def build_file_request(client, file_type, content=None):
    media_key = upload_file(client, content or CONTENTS_BY_FILE_TYPE[file_type], file_type=file_type)
    return build_brief_request(kind="document", sourceType=file_type, mediaKey=media_key)


def add_file(client, file_type, content=None):
    return run_job(client, "/briefs", **build_file_request(client, file_type, content))


def add_photos(client, page_texts, **fields):
    request = build_brief_request(kind="document", sourceType="photo", pageTexts=page_texts, **fields)
    return run_job(client, "/briefs", **request)


def get_lines(result, section_name):
    return get_brief(result)["content"][section_name]


@pytest.mark.parametrize("file_type", CONTENTS_BY_FILE_TYPE)
def test_file_gives_task_with_owner_and_due_date(member_client, file_type):
    result = add_file(member_client, file_type)

    task = get_task(result, "lease")
    assert get_outcome(result) == ("ready", 1)
    assert (task["text"], task["owner"], task["dueDate"]) == ("Return the signed lease", "Tenant", "2027-03-12")


def test_photo_gives_gist_key_numbers_and_concerns(member_client):
    result = add_photos(member_client, [TEXT])

    assert get_lines(result, "summary")[0]["text"] == SENTENCES[0]
    assert [line["text"] for line in get_lines(result, "concerns")] == [SENTENCES[1]]
    assert [(line["label"], line["text"]) for line in get_lines(result, "keyNumbers")] == [
        ("Monthly rent", "$4,200"),
        ("Late fee", "$150"),
    ]


def test_line_cites_its_page(member_client):
    result = add_file(member_client, "pdf")

    [session] = get_brief(result)["sessions"]
    assert (get_lines(result, "concerns")[0]["page"], session["pageCount"]) == (2, 3)


def test_file_is_discarded_once_its_brief_is_stored(member_client):
    add_file(member_client, "txt")

    assert not Upload.objects.exclude(user=None).exists()


def test_scanned_page_is_recognized(member_client):
    result = add_file(member_client, "pdf", scan_pdf(build_pdf(draw_lines(SENTENCES))))

    assert get_task(result, "lease")["dueDate"] == "2027-03-12"


def test_long_scan_advances_in_short_steps(member_client, monkeypatch):
    batches = []

    def recognize_pages(path, page_numbers, *, ocr_languages):
        batches.append(page_numbers)
        return [documents.Block(SENTENCES[0], page) for page in page_numbers]

    monkeypatch.setattr(documents, "recognize_pages", recognize_pages)
    content = build_pdf(draw_lines(SENTENCES), *["72 72 100 100 re f"] * 9)
    job_id = start_job(member_client, "/briefs", **build_file_request(member_client, "pdf", content))

    fractions = []
    while run_next_step("documents"):
        fractions.append(get_result(member_client, job_id)["job"]["progress"])

    assert batches == [[2, 3, 4, 5], [6, 7, 8, 9], [10]]
    assert fractions == [0.25, 0.5, 0.75, 1, 1]


@pytest.mark.parametrize(
    ("content", "error_code"),
    [
        (build_pdf("", is_encrypted=True), "password_protected"),
        (b"%PDF-1.4", "corrupt_file"),
        (build_pdf(""), "no_text"),
    ],
    ids=["encrypted", "truncated", "blank"],
)
def test_unusable_file_fails_free_of_charge(member_client, content, error_code):
    assert get_outcome(add_file(member_client, "pdf", content)) == (error_code, 0)


@pytest.mark.parametrize("page_texts", [[], [""], ["~ | ; a i ' = ee Sa wl", " "]])
def test_unreadable_photos_fail_free_of_charge(member_client, page_texts):
    assert get_outcome(add_photos(member_client, page_texts)) == ("no_text", 0)


def test_language_without_a_model_fails_free_of_charge(member_client):
    text = "Der Mieter muss den unterschriebenen Vertrag bis zum 12. März an den Vermieter zurückschicken."

    assert get_outcome(add_photos(member_client, [text])) == ("language_unavailable", 0)


@pytest.mark.usefixtures("tagging_translator")
def test_other_language_is_analysed_through_english(member_client):
    page_texts = [f"[es] {sentence}" for sentence in SENTENCES]

    result = add_photos(member_client, page_texts, sourceLanguage="es", outputLanguage="fr")

    task = get_task(result, "lease")
    assert (task["text"], task["dueDate"]) == ("[fr] Return the signed lease", "2027-03-12")


def test_command_prints_passages_or_an_error_code_for_each_file(tmp_path):
    text_path, pdf_path = tmp_path / "lease.txt", tmp_path / "lease.pdf"
    text_path.write_text(SENTENCES[0])
    pdf_path.write_text(SENTENCES[0])
    output = io.StringIO()

    call_command("extract_documents", text_path, pdf_path, stdout=output)

    assert list(map(json.loads, output.getvalue().splitlines())) == [
        {"path": str(text_path), "segments": [{"page": 1, "text": SENTENCES[0]}]},
        {"path": str(pdf_path), "error_code": "corrupt_file"},
    ]
