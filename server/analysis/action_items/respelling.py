"""Repairs the kinds of recogniser error that hide a deadline or an owner. Offsets still point at the original words."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

import jellyfish

from analysis.action_items.vocabulary import WORDS
from analysis.text import Sentence, Token, get_rarity, is_common_word

MISSPELLED_ORDINAL_PATTERN = re.compile(
    "(?P<singular>(four|fif|six|seven|eigh|nin|ten|eleven|twelf|.+teen)th)s|(?P<tens>twent|thirt)yeth"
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
        spellings = ((length, _find_spelling(tokens, index, index + length)) for length in (2, 1))
        length, spelling = next(((length, spelling) for length, spelling in spellings if spelling), (1, None))
        first, last = tokens[index], tokens[index + length - 1]
        yield last._replace(text=spelling, word=spelling.lower(), tag="NN", start=first.start) if spelling else first
        index += length


def _find_spelling(tokens: Sequence[Token], start: int, end: int) -> str | None:
    if end > len(tokens) or tokens[start].segment_index != tokens[end - 1].segment_index or tokens[end - 1].is_clitic:
        return None
    words = [token.word for token in tokens[start:end]]
    letters = "".join(words).replace("-", "")
    next_word = tokens[end].word if end < len(tokens) else ""
    if letters in WORDS["solid_compound"]:
        return letters if letters != words[0] and next_word != "of" else None
    if (
        len(words) == 1
        and (ordinal := MISSPELLED_ORDINAL_PATTERN.fullmatch(letters))
        and _follows_preposition(tokens, start)
    ):
        return ordinal["singular"] or f"{ordinal['tens']}ieth"
    if start == 0 or (next_word and not tokens[end - 1].punctuation) or letters in WORDS["given_name"]:
        return None
    has_non_word = any(get_rarity(word) == 1 and not is_common_word(word) for word in words)
    if tokens[start - 1].word in DEADLINE_PREPOSITIONS:
        is_noun = len(words) == 1 and is_common_word(letters) and tokens[start].tag != "JJ"
        return None if is_noun else _find_date_name(letters)
    is_misplaced = words[0] == "to" or (tokens[start].tag == "JJ" and tokens[start - 1].tag in {"NN", "NNS"})
    return _find_date_name(letters) if has_non_word or is_misplaced else None


def _follows_preposition(tokens: Sequence[Token], index: int) -> bool:
    """Match "by the twelfths" and "by July twentyeth", but not "by three fifths"."""
    words = [token.word for token in tokens[max(0, index - 3) : index]]
    return not DEADLINE_PREPOSITIONS.isdisjoint(words) and ("the" in words or not tokens[index].word.endswith("s"))


def _find_date_name(letters: str) -> str | None:
    """Return the date that "by thirsty", "on fry day" or "to marrow" sounds like. "On sundries" is left alone."""
    if len(letters) < MIN_MISHEARD_LENGTH:
        return None
    name = max(DATE_NAMES, key=lambda name: jellyfish.jaro_winkler_similarity(letters, name))
    sound_distance = jellyfish.levenshtein_distance(jellyfish.metaphone(letters), jellyfish.metaphone(name))
    similarity = jellyfish.jaro_winkler_similarity(letters, name) - SOUND_PENALTY * sound_distance
    return name.title() if similarity >= MIN_SIMILARITY and sound_distance <= 1 and name not in letters else None
