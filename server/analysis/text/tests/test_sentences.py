from analysis.text import build_sentences
from analysis.text.boundaries import MAX_SENTENCE_LENGTH
from analysis.types import Segment


def build_texts(*turns):
    return [sentence.text for sentence in build_sentences([Segment(text, speaker) for speaker, text in turns])]


def test_segment_is_split_at_sentence_marks():
    assert build_texts(("A", "Dr. Menon called. Is it ready?")) == ["Dr. Menon called.", "Is it ready?"]


def test_sentence_cut_at_pause_is_joined():
    assert build_texts(("A", "Okay, I'll send it by."), ("A", "Friday.")) == ["Okay, I'll send it by Friday."]


def test_sentence_continues_across_backchannel():
    texts = build_texts(("A", "Okay, I'll send the"), ("B", "Mm-hmm."), ("A", "report today."))

    assert texts == ["Okay, I'll send the report today.", "Mm-hmm."]


def test_speakers_are_not_joined():
    assert len(build_texts(("A", "I'll send the"), ("B", "report is late"))) == 2


def test_passages_are_not_joined():
    assert len(build_texts((None, "Payment of the"), (None, "deposit"))) == 2


def test_unpunctuated_turn_is_split_between_clauses():
    texts = build_texts(("A", "the van is late again can you call the driver"))

    assert texts == ["the van is late again", "can you call the driver"]


def test_run_on_sentence_is_cut():
    text = " ".join(f"item {number}," for number in range(500))

    sentences = build_sentences([Segment(text, "A")])

    assert max(len(sentence.tokens) for sentence in sentences) == MAX_SENTENCE_LENGTH


def test_sentence_lists_its_segments():
    [sentence] = build_sentences([Segment("Okay, I'll send it by.", "A"), Segment("Friday.", "A")])

    assert sentence.segment_indexes == (0, 1)


def test_character_range_maps_to_token_indexes():
    [sentence] = build_sentences([Segment("I'll send it by Friday.", "A")])

    assert sentence.get_token_indexes(13, 22) == range(4, 6)
