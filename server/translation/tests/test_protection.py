import pytest

from translation.protection import translate_protecting_terms


def test_text_whose_terms_survive_is_translated_without_placeholders():
    translations = {"Ana sends it": "Ana lo envía"}

    assert translate_protecting_terms("Ana sends it", translations.get, ["Ana"]) == "Ana lo envía"


def test_names_and_speaker_labels_are_unchanged():
    translation = translate_protecting_terms("Ana asks Speaker 12 and Ana María", str.upper, ["Ana", "Ana María"])

    assert translation == "Ana ASKS Speaker 12 AND Ana María"


def test_name_inside_a_word_is_not_protected():
    assert translate_protecting_terms("Ana likes Analysis", str.upper, ["Ana"]) == "Ana LIKES ANALYSIS"


def test_name_is_protected_in_a_script_without_spaces():
    translations = {"田中さんが送る": "Tanaka sends", "X1さんが送る": "X1 sends"}

    assert translate_protecting_terms("田中さんが送る", translations.get, ["田中"]) == "田中 sends"


def test_text_that_looks_like_a_placeholder_is_kept():
    assert translate_protecting_terms("Ana buys an X1", str.upper, ["Ana"]) == "Ana BUYS AN X1"


def test_lost_placeholder_falls_back_to_fragments():
    assert translate_protecting_terms("ASK Ana FOR IT", str.lower, ["Ana"]) == "ask Ana for it"


@pytest.mark.parametrize("changed_number", ["1.250,50", "1 250,50", "1,205.50"])
def test_number_keeps_its_digits_and_separators(changed_number):
    translation = translate_protecting_terms("Pay 1,250.50", lambda text: text.replace("1,250.50", changed_number), [])

    assert translation == "Pay 1,250.50"


@pytest.mark.parametrize("address", ["ana.ruiz@example.com", "https://example.com/plan-b"])
def test_address_is_unchanged(address):
    assert translate_protecting_terms(f"Use {address}.", str.upper, []) == f"USE {address}."


def test_clock_time_is_unchanged():
    assert translate_protecting_terms("Call at 15:30", lambda text: text.replace("15:", "3."), []) == "Call at 15:30"


def test_trailing_currency_sign_is_kept():
    assert translate_protecting_terms("Total: 140,00 €", lambda text: text.replace("€", ""), []) == "Total: 140,00 €"


@pytest.mark.parametrize(("text", "expected"), [("FACTURA DE ANA", "Factura de ANA"), ("Q3 KPI", "Q3 KPI")])
def test_heading_in_capitals_reaches_the_model_in_sentence_case(text, expected):
    assert translate_protecting_terms(text, str, ["ANA"]) == expected


def test_month_number_may_become_a_name():
    assert translate_protecting_terms("3月5日", {"3月5日": "March 5"}.get, []) == "March 5"


@pytest.mark.parametrize("text", ["", "Speaker 1", "Ana: 45%"])
def test_text_without_other_words_is_not_translated(text):
    assert translate_protecting_terms(text, pytest.fail, ["Ana"]) == text
