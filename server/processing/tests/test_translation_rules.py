import pytest

from analysis.types import Segment
from processing.languages.alignment import align_names, match_phrase
from processing.languages.names import find_english_names
from processing.languages.output import OutputTranslator
from processing.languages.source_text import SourceText


def test_month_is_not_protected_as_a_name():
    assert find_english_names("Ana writes to Northwind on the twelfth of June") == {"Ana", "Northwind"}


@pytest.mark.usefixtures("tagging_translator")
def test_list_keeps_its_lines_and_bullets():
    assert OutputTranslator("fr").translate_text("• Send it\n• Book it") == "• [fr] Send it\n• [fr] Book it"


def test_date_is_matched_to_the_one_with_its_number():
    text = "Guillermo firmará antes del 10 de marzo. Ana pagará para el 22 de marzo."

    match = match_phrase("antes del 22 de marzo", text)

    assert text[match.start : match.end].endswith("22 de marzo")


@pytest.mark.usefixtures("spanish_translator")
def test_translated_team_name_is_traced_to_its_source_words():
    source = SourceText("es", [Segment("Mañana llama el equipo legal.")], [Segment("The legal team calls tomorrow.")])

    assert align_names(["Legal team"], source) == {"Legal team": "Equipo legal"}
