"""Repairs the kinds of recogniser error that hide a deadline or an owner. Offsets still point at the original words."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

import jellyfish

from analysis.action_items.vocabulary import WORDS
from analysis.text import Sentence, Token, is_common_word

MIN_SPELLING_SIMILARITY = 0.78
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
    letters = "".join(token.word for token in tokens[start:end]).replace("-", "")
    next_word = tokens[end].word if end < len(tokens) else ""
    if letters in WORDS["solid_compound"]:
        return letters if letters != tokens[start].word and next_word != "of" else None
    is_clause_end = not next_word or bool(tokens[end - 1].punctuation)
    if start > 0 and tokens[start - 1].word in DEADLINE_PREPOSITIONS and is_clause_end:
        return _find_date_name(
            letters, is_word=end - start == 1 and is_common_word(letters) and tokens[start].tag != "JJ"
        )
    return None


def _find_date_name(letters: str, *, is_word: bool) -> str | None:
    """Return the weekday or month that "by thirsty" or "on fry day" sounds like. "On sundries" is left alone."""
    if len(letters) < MIN_MISHEARD_LENGTH or is_word or letters in WORDS["given_name"]:
        return None
    name = max(sorted(WORDS["date_name"]), key=lambda name: jellyfish.jaro_winkler_similarity(letters, name))
    is_spelled_alike = jellyfish.jaro_winkler_similarity(letters, name) >= MIN_SPELLING_SIMILARITY
    sounds_alike = jellyfish.levenshtein_distance(jellyfish.metaphone(letters), jellyfish.metaphone(name)) <= 1
    return name.title() if is_spelled_alike and sounds_alike and name not in letters else None
