"""Tells when a later line repeats or reverses an earlier one."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from analysis.summaries.statements.phrases import Phrase, parse_phrase
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern, get_class_stems
from analysis.text import stem_word

MIN_REPEATED_SHARE = 0.75
# A number after a noun names a thing ("door six"). Any other number is a value ("six doors").
SUBJECT_PATTERN = re.compile(r"[JN]*NC*(?![CN])")
REPLACED_OPTION = compile_pattern("(instead of | rather than | in place of) (?P<option> _+)")
INCLUSION = compile_pattern("go (with | for) | stick (with | to) | we (want | need | will have) | <inclusion_verb>")
FOLLOW_UP_VERBS = frozenset({"revisit", "decide", "discuss"})

ValueKind = Literal["month", "weekday", "ordinal", "number"]


@dataclass(frozen=True)
class Claim:
    """The stems of a line: those of its `subject`, its `dates` and `amounts`, and the other `details`."""

    phrase: Phrase
    subject: frozenset[str]
    dates: frozenset[str]
    amounts: frozenset[str]
    details: frozenset[str]
    is_negative: bool


def find_superseded_lines(earlier_texts: Sequence[str], later_texts: Sequence[str]) -> set[int]:
    """Return the indexes of the `earlier_texts` that one of `later_texts` repeats, reverses or settles."""
    earlier_claims = [parse_claim(parse_phrase(text)) for text in earlier_texts]
    later_claims = [parse_claim(parse_phrase(text)) for text in later_texts]
    return {
        index
        for index, earlier in enumerate(earlier_claims)
        if any(is_superseded(earlier, later) for later in later_claims)
    }


def is_superseded(earlier: Claim, later: Claim) -> bool:
    return _is_repeated(earlier, later) or is_reversed(earlier, later) or _is_settled(earlier, later)


def is_reversed(earlier: Claim, later: Claim) -> bool:
    """Match "Move the launch to March" with "Keep the launch in February" or "Cancel the launch"."""
    if match := REPLACED_OPTION.search(later.phrase.words):
        option = later.phrase[match.groups["option"]].stems
        if option and option <= earlier.phrase.stems and not earlier.is_negative:
            return True
    if _is_other_variant(earlier.phrase, later.phrase) or _rules_out(later, earlier) or _rules_out(earlier, later):
        return True
    if not earlier.subject or earlier.subject != later.subject:
        return False
    if not (earlier.details <= later.details or later.details <= earlier.details):
        return _names_option(earlier) and _names_option(later)
    is_contradiction = earlier.is_negative != later.is_negative and (
        later.details <= earlier.details or earlier.is_negative
    )
    return is_contradiction or _has_other_value(earlier, later)


def parse_claim(phrase: Phrase) -> Claim:
    kinds = list_value_kinds(phrase)
    nouns = "".join(
        "-" if kind and kind != "number" else letter for kind, letter in zip(kinds, phrase.shape, strict=True)
    )
    match = SUBJECT_PATTERN.search(nouns) or re.search(r"[VZ]", nouns)
    subject = phrase[match.start() : match.end()].stems - get_class_stems("generic_adjective") if match else frozenset()
    stems = [stem_word(word) for word in phrase.words]
    amounts = frozenset(stem for stem, kind in zip(stems, kinds, strict=True) if kind == "number") - subject
    dates = frozenset(stem for stem, kind in zip(stems, kinds, strict=True) if kind not in {None, "number"})
    removals = (phrase.stems - subject) & get_class_stems("removal_verb")
    details = phrase.stems - subject - amounts - dates - removals - get_class_stems("setting_verb")
    is_removal = bool(removals) and not amounts
    is_negative = is_removal == WORD_CLASSES["negation"].isdisjoint(phrase.words)
    return Claim(phrase, subject, dates, amounts, details, is_negative)


def list_value_kinds(phrase: Phrase) -> list[ValueKind | None]:
    return [_get_value_kind(word, letter) for word, letter in zip(phrase.words, phrase.shape, strict=True)]


def has_figure(phrase: Phrase) -> bool:
    """Find an amount or a date. "One", "first" and "second" are more often part of a turn of phrase."""
    pairs = zip(list_value_kinds(phrase), phrase.words, strict=True)
    return any(kind and word not in {"one", "first", "second", "third"} for kind, word in pairs)


def _get_value_kind(word: str, letter: str) -> ValueKind | None:
    if letter == "N" and word in WORD_CLASSES["month"]:
        return "month"
    if word in WORD_CLASSES["weekday"]:
        return "weekday"
    if re.fullmatch(r"\d+(st|nd|rd|th)", word) or word.rpartition("-")[2] in WORD_CLASSES["ordinal"]:
        return "ordinal"
    return "number" if letter == "C" else None


def _is_repeated(earlier: Claim, later: Claim) -> bool:
    stems = earlier.phrase.stems
    if not stems:
        return earlier.phrase.words == later.phrase.words
    identifiers = earlier.subject | _get_names(earlier.phrase)
    return identifiers <= later.phrase.stems and len(stems & later.phrase.stems) >= MIN_REPEATED_SHARE * len(stems)


def _is_settled(earlier: Claim, later: Claim) -> bool:
    """Match "Revisit annual pricing" with "Keep annual pricing at ninety"."""
    is_follow_up = not FOLLOW_UP_VERBS.isdisjoint(earlier.phrase.words[:1])
    return is_follow_up and bool(earlier.subject) and earlier.subject == later.subject and later.phrase.shape[0] in "VA"


def _is_other_variant(earlier: Phrase, later: Phrase) -> bool:
    """Match "Go with the blue logo" with "Go with the green logo"."""
    are_choices = earlier.words[:3] == later.words[:3] == ("go", "with", "the")
    return are_choices and earlier.words[-1] == later.words[-1] and earlier.words != later.words


def _rules_out(refusal: Claim, choice: Claim) -> bool:
    """Match "There will be no LCD" with "Go for a small LCD screen"."""
    choice_stems = get_class_stems("inclusion_verb")
    is_bare_refusal = refusal.is_negative and not (refusal.details - choice_stems or refusal.dates or refusal.amounts)
    if not is_bare_refusal or choice.is_negative or not INCLUSION.match(choice.phrase.words):
        return False
    return bool(refusal.subject and choice.subject) and refusal.subject <= choice.subject


def _has_other_value(earlier: Claim, later: Claim) -> bool:
    pairs = ((earlier.dates, later.dates), (earlier.amounts, later.amounts))
    is_same_matter = earlier.details ^ later.details <= get_class_stems("generic_noun")
    return is_same_matter and any(old and new and old != new for old, new in pairs)


def _names_option(claim: Claim) -> bool:
    """Match "Hold the offsite in Lisbon", whose only detail is a name."""
    has_setting_verb = not claim.phrase.stems.isdisjoint(get_class_stems("setting_verb"))
    return has_setting_verb and claim.details <= _get_names(claim.phrase)


def _get_names(phrase: Phrase) -> frozenset[str]:
    return phrase.stems & {stem_word(token.word) for token in phrase.tokens[1:] if token.text[0].isupper()}
