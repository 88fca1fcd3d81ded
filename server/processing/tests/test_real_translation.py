"""Runs where MODEL_DIRECTORY has the English-Spanish models, which the default install lacks."""

import pytest

from config.settings import MODEL_DIRECTORY
from processing.tests.runs import build_brief_request, get_brief, get_task, record_meeting, run_job, upload_file
from speech.samples import SAMPLE_MEETING_PATH

HAS_MODELS = all((MODEL_DIRECTORY / "translation" / pair).is_dir() for pair in ("en-es", "es-en"))
pytestmark = pytest.mark.skipif(not HAS_MODELS, reason="MODEL_DIRECTORY lacks en-es and es-en")

SPANISH_MEETING = """
    Speaker 1: Hemos decidido mover el lanzamiento a junio.
    Speaker 1: Guillermo, ¿puedes enviar el informe antes del viernes?
    Speaker 2: Sí, claro.
    Speaker 1: Ángel va a revisar el contrato la semana que viene.
    Speaker 1: El equipo legal llamará al proveedor mañana.
"""


@pytest.fixture(autouse=True)
def model_directory(settings):
    settings.MODEL_DIRECTORY = MODEL_DIRECTORY


def test_english_recording_gives_a_spanish_brief(member_client):
    media_key = upload_file(member_client, SAMPLE_MEETING_PATH.read_bytes(), file_type="wav")

    result = run_job(member_client, "/briefs", **build_brief_request(mediaKey=media_key, outputLanguage="es"))

    task = get_task(result, "report")
    assert "lanzamiento" in get_brief(result)["content"]["decisions"][0]["text"]
    assert "el informe" in task["text"]
    assert (task["owner"], task["dueDate"]) == ("Anna", "2027-03-05")


@pytest.mark.usefixtures("text_recognizer")
def test_spanish_meeting_gives_owners_as_spoken_and_dates(member_client):
    tasks = record_meeting(member_client, SPANISH_MEETING, outputLanguage="es")["tasks"]

    assert [(task["owner"], task["dueDate"]) for task in tasks] == [
        ("Guillermo", "2027-03-05"),
        ("Ángel", "2027-03-12"),
        ("El equipo legal", "2027-03-04"),
    ]
