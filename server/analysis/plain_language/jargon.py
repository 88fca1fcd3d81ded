"""Finds the glossary's phrases in a text, and picks the replacement that fits the grammar around each."""

import re
from collections.abc import Collection, Iterator, Mapping

from analysis.plain_language.editing import Span, apply_replacements
from analysis.plain_language.glossary import FIXED_TAG, NOUN_TAG, WORDS, load_glossary
from analysis.text import STOP_WORDS, get_lemma, is_noun, tokenize

WORD_PATTERN = re.compile(r"\w+(?:[-/]\w+)*")
SHALL_PATTERN = re.compile(r"\bshall(?= (?:not |also |\w+ly )*(?:be )?(\w+))")
MAX_PHRASE_WORD_COUNT = 7
OBJECT_SLOT = " _"


def replace_jargon(text: str, name_words: Collection[str]) -> str:
    spans = (span for span in find_glossary_spans(text) if not is_name(span, name_words))
    return apply_replacements(text, filter(None, map(build_replacement, spans)))


def replace_shall(text: str) -> str:
    """Use "must" for a duty ("the tenant shall pay"), and otherwise "will" ("the lease shall renew")."""
    replacements = []
    for match in SHALL_PATTERN.finditer(text):
        span = Span(text, *match.span())
        # "No tenant must smoke" would read as the absence of a duty.
        is_personal_or_negated = not WORDS["will_subject"].isdisjoint(map(str.lower, span.previous_words))
        is_duty = get_lemma(match[1], "VERB") in WORDS["duty_verb"] and not is_personal_or_negated
        replacements.append((span, "must" if is_duty else "will"))
    return apply_replacements(text, replacements)


def find_glossary_spans(text: str) -> Iterator[Span]:
    """Yield the longest phrase that starts at each word."""
    words = list(WORD_PATTERN.finditer(text))
    for index, first_word in enumerate(words):
        last_words = reversed(words[index : index + MAX_PHRASE_WORD_COUNT])
        spans = (Span(text, first_word.start(), last_word.end()) for last_word in last_words)
        if span := next((span for span in spans if span.text.lower() in load_glossary()), None):
            yield span


def is_name(span: Span, name_words: Collection[str]) -> bool:
    """Match "Synergy Partners" and "Project Runway", but not a contract's "the Lessee"."""
    if span.text.islower():
        return False
    if span.text.lower() in WORDS["defined_term"]:
        return span.next_word.istitle()
    if span.text in name_words or span.text[1:] != span.text[1:].lower() or not span.starts_sentence:
        return True
    return span.next_word.istitle() and NOUN_TAG in load_glossary()[span.text.lower()]


def build_replacement(span: Span) -> tuple[Span, str] | None:
    replacements = load_glossary()[span.text.lower()]
    replacement = replacements.get(select_tag(span, replacements) or "")
    if replacement is None or (span.text.lower() in WORDS["clause_opener"] and span.previous_word):
        return None
    span_with_object = Span(span.source, span.start, span.end + len(span.next_word) + 1)
    is_demonstrative = span.next_word in WORDS["demonstrative"] and span_with_object.next_word in {
        "",
        *WORDS["preposition"],
    }
    if OBJECT_SLOT in replacement and (span.next_word in WORDS["object_pronoun"] or is_demonstrative):
        return span_with_object, replacement.replace(OBJECT_SLOT, f" {span.next_word}")
    # Contracts write "Lessee pays" without an article.
    is_bare_party = span.text.istitle() and span.text.lower() in WORDS["defined_term"] and " " not in span.text
    article = "the " if is_bare_party and span.previous_word.lower() not in WORDS["determiner"] else ""
    return span, article + replacement.replace(OBJECT_SLOT, "")


def select_tag(span: Span, replacements: Mapping[str, str]) -> str | None:
    if FIXED_TAG in replacements:
        return FIXED_TAG
    verb_tags = replacements.keys() - {NOUN_TAG}
    if not verb_tags or not is_verb(
        span, verb_tags, can_be_noun=NOUN_TAG in replacements or is_noun(span.text.lower())
    ):
        return NOUN_TAG if can_replace_noun(span, replacements.get(NOUN_TAG, "")) else None
    if {"VBD", "VBN"} == verb_tags:
        return "VBN" if is_participle(span) else "VBD"
    return min(verb_tags)


def can_replace_noun(span: Span, replacement: str) -> bool:
    """A phrase such as "list of waiting work" fits neither "the backlog review" nor "a backlog of tickets"."""
    if get_governing_word(span) in WORDS["verb_introducer"] - {"to"}:
        return False
    is_followed_by_noun = any(token.tag.startswith("NN") for token in tokenize(span.next_word))
    return STOP_WORDS.isdisjoint(replacement.split()[1:-1]) or not (is_followed_by_noun or span.next_word == "of")


def is_verb(span: Span, tags: Collection[str], *, can_be_noun: bool) -> bool:
    """Match "we leverage" and "Leverage the data", but not "our leverage" or "the amended terms"."""
    governing_word = get_governing_word(span)
    if governing_word in WORDS["determiner"] or governing_word.endswith(("'s", "’s")):
        return False
    has_object = span.next_word in WORDS["determiner"] | WORDS["object_pronoun"] or not span.next_word.islower()
    if "VBG" in tags or "VBN" in tags:
        starts_noun_phrase = not governing_word or (governing_word in WORDS["preposition"] and "VBG" not in tags)
        return has_object or not starts_noun_phrase or span.next_word in STOP_WORDS
    return not can_be_noun or governing_word in WORDS["verb_introducer"] or (has_object and bool(span.next_word))


def is_participle(span: Span) -> bool:
    """Match "was revoked" and "a licence revoked by the owner"."""
    governing_word = get_governing_word(span)
    is_followed_by_phrase = not span.next_word or span.next_word in WORDS["preposition"]
    return governing_word in WORDS["auxiliary"] or (
        is_followed_by_phrase and governing_word not in WORDS["verb_introducer"]
    )


def get_governing_word(span: Span) -> str:
    """Return the word before `span`, skipping adverbs: "will" for "will not fully leverage"."""
    words = (word.lower() for word in reversed(span.previous_words))
    return next((word for word in words if word not in WORDS["adverb"] and not word.endswith("ly")), "")
