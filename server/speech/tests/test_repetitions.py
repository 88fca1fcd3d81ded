import pytest

from speech.repetitions import remove_loops


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("So we can go, we can go, we can go, we ca", "So we can go,"),
        ("Yeah. Yeah. Yeah. Yeah. Yeah. Send it.", "Yeah. Send it."),
        ("I will send it on Friday. I will send it on Friday. I promise.", "I will send it on Friday. I promise."),
        ("I-I-I-I-I-I-I think so", "I-I think so"),
    ],
)
def test_loop_keeps_one_copy(text, expected):
    assert remove_loops(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "No, no, no, that is wrong.",
        "Thank you, thank you.",
        "It costs 1000000 dollars.",
        "The code is 1 0 0 0 0 7.",
        "Dial five five five five.",
        "",
    ],
)
def test_natural_repetition_is_kept(text):
    assert remove_loops(text) == text
