"""Part-of-speech tags that do not depend on capitals or punctuation."""

from collections.abc import Sequence

from analysis.text.lexicon import WORD_CLASSES, get_default_tag, is_base_verb, is_noun

OBJECT_START_TAGS = frozenset({"DT", "PRP", "PRP$"})


def tag_words(words: Sequence[str]) -> list[str]:
    """Return each word's most frequent Penn Treebank tag, corrected where a noun and a verb share a spelling."""
    tags = [get_default_tag(word) for word in words]
    previous_word, previous_tag = "", ""
    for index, word in enumerate(words):
        next_tag = tags[index + 1] if index + 1 < len(tags) else ""
        tags[index] = _correct_tag(word, tags[index], previous_word, previous_tag, next_tag)
        if tags[index] != "RB":
            previous_word, previous_tag = word, tags[index]
    return tags


def _correct_tag(word: str, tag: str, previous_word: str, previous_tag: str, next_tag: str) -> str:
    if tag in {"NN", "VBP", "JJ", "VBD", "VBN"} and is_base_verb(word):
        if _is_infinitive_position(previous_word, previous_tag, next_tag):
            return "VB"
        if tag == "NN" and (previous_word in {"i", "we", "they"} or (word == "need" and previous_tag == "NNS")):
            return "VBP"  # "we book", "the gutters need"
    if tag in {"VB", "VBP", "VBZ"} and previous_word in WORD_CLASSES["article"] and is_noun(word):
        return "NNS" if tag == "VBZ" else "NN"  # "the permits"
    if word in {"can", "will"} and next_tag == "NNS" and previous_tag in {"DT", "JJ", "VBG", "PRP$"}:
        return "NN"  # "the can lids"
    return tag


def _is_infinitive_position(previous_word: str, previous_tag: str, next_tag: str) -> bool:
    """Match "will book", "please book" and "to book the"."""
    return previous_tag == "MD" or previous_word == "please" or (previous_tag == "TO" and next_tag in OBJECT_START_TAGS)
