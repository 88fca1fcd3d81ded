"""Dictionary look-ups for single lower-case words."""

from collections.abc import Mapping
from functools import cache, lru_cache
from typing import Literal

import lemminflect
from textblob.en import tag as tag_text

from analysis.text.word_lists import DATA_DIRECTORY, load_word_classes

WORD_CLASSES = load_word_classes(DATA_DIRECTORY / "word_classes.txt")
WORD_CACHE_SIZE = 65_536


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_default_tag(word: str) -> str:
    """Return the word's most frequent Penn Treebank tag."""
    if word in WORD_CLASSES["interjection"]:
        return "UH"
    tagged_words = tag_text(word, tokenize=False)
    return tagged_words[0][1] if tagged_words else "SYM"


def get_lemma(word: str, part_of_speech: Literal["VERB", "NOUN"]) -> str:
    """Return the dictionary form ("sent" gives "send"), or `word` when it is unknown."""
    return _get_lemmas(word).get(part_of_speech, (word,))[0]


def inflect_verb(lemma: str, tag: str) -> str:
    """Return the form of a verb for a Penn Treebank tag: "send" and "VBG" give "sending"."""
    forms = lemminflect.getInflection(lemma, tag=tag)
    return forms[0] if forms else lemma


def is_base_verb(word: str) -> bool:
    """Tell whether the word can be an infinitive, as "book" and "relabel" can."""
    return word in _get_lemmas(word).get("VERB", ())


def is_noun(word: str) -> bool:
    return "NOUN" in _get_lemmas(word)


def is_common_word(word: str) -> bool:
    """Tell whether the word is ordinary vocabulary. "mark" is, "priya" is not."""
    if word in WORD_CLASSES["stop_word"] or _get_lemmas(word):
        return True
    return not get_default_tag(word).startswith(("NN", "JJ", "VB", "RB", "FW"))


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _get_lemmas(word: str) -> Mapping[str, tuple[str, ...]]:
    lemmas = lemminflect.getAllLemmas(word) or _get_prefixed_verb_lemmas(word)
    extra_lemma = _get_extra_verb_forms().get(word)
    return {**lemmas, "VERB": (extra_lemma,)} if extra_lemma else lemmas


@cache
def _get_extra_verb_forms() -> dict[str, str]:
    """Map each form of the verbs that the dictionary lacks to its lemma: "texted" to "text"."""
    return {
        form: verb
        for verb in WORD_CLASSES["extra_verb"]
        for root in (verb.removesuffix("e"), verb + verb[-1])
        for form in (verb, f"{verb}s", f"{root}ed", f"{root}ing")
    }


def _get_prefixed_verb_lemmas(word: str) -> Mapping[str, tuple[str, ...]]:
    """Derive verbs that the dictionary lacks, such as "recalibrated" and "double-check"."""
    for prefix in WORD_CLASSES["verb_prefix"]:
        root = word.removeprefix(prefix)
        if root != word and len(root) > 2 and (lemmas := lemminflect.getAllLemmas(root).get("VERB")):
            return {"VERB": tuple(prefix + lemma for lemma in lemmas)}
    return {}
