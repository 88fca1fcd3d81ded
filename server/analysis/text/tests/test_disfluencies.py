import pytest

from analysis.text import clean_text


@pytest.mark.parametrize(
    "text",
    [
        "So, um, we need a new supplier.",
        "We need, you know, a new supplier.",
        "We need, we need a a new supplier.",
        "We need a new supp supplier.",
        "We th need a new supplier.",
        "We need a new suppu supplier.",
    ],
    ids=["filler", "parenthetical", "repeat", "stutter", "word_onset", "mispronunciation"],
)
def test_disfluency_is_removed(text):
    assert clean_text(text) == "We need a new supplier."


def test_restarted_phrase_keeps_second_attempt():
    assert clean_text("Work on a new on a prototype.") == "Work on a prototype."


@pytest.mark.parametrize(
    "text",
    [
        "It opened in twenty twenty.",
        "Send it. It is late.",
        "The gap is 5 mm wide.",
        "Will, will you call?",
        "Half of the cost of the chip.",
        "Order vitamin d tablets.",
        "We need a plan b for the roof.",
    ],
)
def test_meaningful_words_are_kept(text):
    assert clean_text(text) == text
