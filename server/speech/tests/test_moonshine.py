import pytest

from speech.moonshine import repair_punctuation


@pytest.mark.parametrize(
    ("text", "expected"),
    [("No,, wait.. Wednesday.", "No, wait. Wednesday."), ("We do. it's confirmed.", "We do. It's confirmed.")],
)
def test_faulty_punctuation_is_repaired(text, expected):
    assert repair_punctuation(text) == expected


@pytest.mark.parametrize("text", ["By 5 p.m. today.", "Well... maybe.", "Pens, paper etc. are in stock."])
def test_abbreviation_or_ellipsis_is_unchanged(text):
    assert repair_punctuation(text) == text
