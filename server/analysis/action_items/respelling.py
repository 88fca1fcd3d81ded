"""Repairs the kinds of recogniser error that hide a deadline or an owner. Offsets still point at the original words."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

import jellyfish

from analysis.action_items.vocabulary import WORDS
from analysis.text import Sentence, Token, get_rarity, is_common_word

MISSPELLED_ORDINAL_PATTERN = re.compile(
    "(?P<singular>(four|fif|six|seven|eigh|nin|ten|eleven|twelf|.+teen)th)s|(?P<tens>twent|thirt)ye?th"
)
DATE_NAMES = sorted(WORDS["date_name"])
MIN_SIMILARITY = 0.72
SOUND_PENALTY = 0.07
MIN_MISHEARD_LENGTH = 5
DEADLINE_PREPOSITIONS = frozenset({"by", "on", "before", "next", "until", "till"})


def respell_sentence(sentence: Sentence) -> Sentence:
    return replace(sentence, tokens=tuple(_respell_tokens(sentence.tokens)))


def _respell_tokens(tokens: Sequence[Token]) -> Iterator[Token]:
    index = 0
    while index < len(tokens):
        length, spelling = 2, _find_spelling(tokens, index, index + 2)
        if not spelling:
            length, spelling = 1, _find_spelling(tokens, index, index + 1)
        first, last = tokens[index], tokens[index + length - 1]
        yield last._replace(text=spelling, word=spelling.lower(), tag="NN", start=first.start) if spelling else first
        index += length


def _find_spelling(tokens: Sequence[Token], start: int, end: int) -> str | None:
    """Return the one word that `tokens[start:end]` stand for, if they are misspelled."""
    if end > len(tokens) or tokens[start].segment_index != tokens[end - 1].segment_index or tokens[end - 1].is_clitic:
        return None
    return (
        _join_compound(tokens, start, end) or _correct_ordinal(tokens, start, end) or _recover_date(tokens, start, end)
    )


def _join_compound(tokens: Sequence[Token], start: int, end: int) -> str | None:
    """Example: "to-day", "every one", "deep clean"."""
    hyphenated = "-".join([token.word for token in tokens[start:end]])
    if (
        end - start > 1
        and hyphenated in WORDS["hyphenated_verb"]
        and tokens[start - 1].tag in {"MD", "TO", "PRP", "CC"}
    ):
        return hyphenated
    letters = hyphenated.replace("-", "")
    if letters == hyphenated or letters not in WORDS["solid_compound"]:
        return None
    return None if end < len(tokens) and tokens[end].word == "of" else letters


def _correct_ordinal(tokens: Sequence[Token], start: int, end: int) -> str | None:
    """Example: "by the twelfths", "July twentyeth", but not "by three fifths"."""
    ordinal = MISSPELLED_ORDINAL_PATTERN.fullmatch(tokens[start].word) if end - start == 1 else None
    if not ordinal:
        return None
    if ordinal["tens"]:
        return f"{ordinal['tens']}ieth"
    preceding = [token.word for token in tokens[max(0, start - 3) : start]]
    return ordinal["singular"] if "the" in preceding and not DEADLINE_PREPOSITIONS.isdisjoint(preceding) else None


def _recover_date(tokens: Sequence[Token], start: int, end: int) -> str | None:
    """Example: "by thirsty", "on fry day", "to marrow", at the end of a clause. "On sundries" is left alone."""
    if start == 0 or tokens[start - 1].word in {"a", "an"} or (end < len(tokens) and not tokens[end - 1].punctuation):
        return None
    words = [token.word for token in tokens[start:end]]
    letters = "".join(words).replace("-", "")
    if tokens[start - 1].word in DEADLINE_PREPOSITIONS:
        is_suspect = len(words) > 1 or not is_common_word(letters) or tokens[start].tag == "JJ"
    else:
        is_misplaced = words[0] == "to" or (tokens[start].tag == "JJ" and tokens[start - 1].tag in {"NN", "NNS"})
        is_suspect = is_misplaced or any(get_rarity(word) == 1 and not is_common_word(word) for word in words)
    return _find_date_name(letters) if is_suspect and WORDS["given_name"].isdisjoint(words) else None


def _find_date_name(letters: str) -> str | None:
    """Return the day or month that `letters` are spelled and pronounced almost like."""
    if len(letters) < MIN_MISHEARD_LENGTH:
        return None
    name = max(DATE_NAMES, key=lambda name: jellyfish.jaro_winkler_similarity(letters, name))
    sound_distance = jellyfish.levenshtein_distance(jellyfish.metaphone(letters), jellyfish.metaphone(name))
    similarity = jellyfish.jaro_winkler_similarity(letters, name) - SOUND_PENALTY * sound_distance
    return name.title() if similarity >= MIN_SIMILARITY and sound_distance <= 1 and name not in letters else None
