import pytest

from analysis.text import get_content_stems, get_lemma, is_base_verb, is_common_word, join_tokens, tokenize


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I'll", ["i", "will"]),
        ("won’t", ["will", "not"]),
        ("gonna", ["going", "to"]),
        ("it's", ["it", "is"]),
        ("Ana's", ["ana", "'s"]),
    ],
)
def test_contraction_is_split_into_full_words(text, expected):
    assert [token.word for token in tokenize(text)] == expected


@pytest.mark.parametrize("text", ["$1,200.50", "10:30", "follow-up", "ana@example.com", "Søren"])
def test_inner_marks_do_not_split_word(text):
    assert [token.text for token in tokenize(text)] == [text]


def test_offsets_point_into_text():
    text = "Well, I'll  call (today)."

    assert [text[token.start : token.end] for token in tokenize(text)] == ["Well", "I", "'ll", "call", "today"]


def test_joining_restores_text():
    text = 'She said, "I won\'t pay (yet)."'

    assert join_tokens(tokenize(text)) == text


def test_text_without_words_has_no_tokens():
    assert tokenize(" ... ") == []


@pytest.mark.parametrize(("text", "expected"), [("we will book", "VB"), ("read the book", "NN")])
def test_tag_of_ambiguous_word_follows_context(text, expected):
    assert tokenize(text)[-1].tag == expected


def test_content_stems_leave_out_stop_words():
    assert get_content_stems("We are sending the reports") == ["send", "report"]


@pytest.mark.parametrize(("word", "expected"), [("sent", "send"), ("recalibrated", "recalibrate"), ("texted", "text")])
def test_verb_form_gives_lemma(word, expected):
    assert get_lemma(word, "VERB") == expected


def test_inflected_form_is_no_base_verb():
    assert not is_base_verb("booked")


def test_name_is_no_common_word():
    assert not is_common_word("priya")
