"""Decides which words are people's names, with or without capitals, and how each name is spelled."""

import re
import unicodedata
from collections import Counter
from collections.abc import Collection, Iterator, Sequence
from itertools import pairwise

import jellyfish

from analysis.action_items.garbling import is_garbled
from analysis.action_items.name_positions import (
    is_ambiguous_name_position,
    is_capitalized_inside_sentence,
    is_capitalized_word,
    is_name_position,
    is_nickname,
    is_other_use,
    is_plain_address,
)
from analysis.action_items.vocabulary import WORDS
from analysis.text import Sentence, Token, get_zipf_frequency, is_common_word

MIN_SPELLING_SIMILARITY = 0.75
NAME_SHAPE_PATTERN = re.compile(r"(?:[od]')?(?=.{3})[^\W\d_]{2,}(?:-[^\W\d_]+)?")
WORD_SUFFIX_PATTERN = re.compile(r"\w{3}(?:ed|(?<![aeiou]{2}[lmpjqy])ing|tion|ment|ness|ly|[^aeiou]s)$")
# Short and made of simple syllables, as "Thandeka" and "Pranil" are. Misheard English rarely is.
UNATTESTED_NAME_PATTERN = re.compile(
    r"(?=.{4,9}$)(?!.*e[rsd]$)(?:[^aeiou]{0,2}[aeiou]{1,3}){2,4}(?:[hklmnrstz]|nn|sh)?"
)
# In a garbled transcript, a rare word is more likely misheard than a name.
MIN_ZIPF_FREQUENCY_WHEN_GARBLED = 3.3
ACRONYM_PATTERN = re.compile("[A-Z]{2}")
VOWEL_PATTERN = re.compile("[aeiouyøæ]")


class NameDetector:
    """Finds the names of one transcript. How a word is written elsewhere in it counts as evidence."""

    def __init__(self, sentences: Sequence[Sentence], known_names: Collection[str]) -> None:
        tokens = [token for sentence in sentences for token in sentence.tokens]
        self._word_counts = Counter(token.word for token in tokens)
        self._lower_case_words = {token.word for token in tokens if token.text.islower()}
        self._has_capitals = any(token.text.istitle() and token.word != "i" for token in tokens)
        self._thing_words = {second.word for first, second in pairwise(tokens) if first.word in {"the", "a", "an"}}
        self._is_garbled = is_garbled(tokens)
        self._known_words = {word for name in known_names for word in name.lower().split() if word.isalpha()}
        self._known_words -= WORDS["team"] | WORDS["everyone"] | {"and", "speaker", "the", "team"}

    def find_name_indexes(self, sentence: Sentence) -> set[int]:
        tokens = sentence.tokens
        indexes = {index for index in range(len(tokens)) if self._is_name(sentence, index)}
        for index in sorted(indexes):
            indexes.update(self._find_adjacent_names(tokens, index))
        return indexes

    def _is_name(self, sentence: Sentence, index: int) -> bool:
        token = sentence.tokens[index]
        word = remove_accents(token.word)
        if is_other_use(sentence, index):
            return False
        if word in WORDS["given_name"] or (token.word in self._known_words and not is_common_word(word)):
            return True
        is_capitalized = is_capitalized_inside_sentence(sentence.tokens, index)
        if word in WORDS["ambiguous_name"] or token.word in self._known_words:
            is_name_use = self._allows_name(token) and is_ambiguous_name_position(sentence, index)
            return is_capitalized or is_name_use or is_plain_address(sentence, index)
        if is_capitalized and sentence.words[index - 1] in WORDS["title"] and sentence.tokens[index - 1].text.istitle():
            return "," not in sentence.tokens[index - 1].punctuation and word != "i"
        if is_nickname(sentence.tokens, index):
            return not self._is_garbled
        if not self._is_plausible_name(token):
            return False
        return is_capitalized or (token.tag != "JJ" and is_name_position(sentence, index))

    def _allows_name(self, token: Token) -> bool:
        return not self._has_capitals or token.text[0].isupper()

    def _is_plausible_name(self, token: Token) -> bool:
        """Accept an unlisted name such as "Tendai", and reject a misheard one such as "Alundered"."""
        word = token.word
        if is_common_word(word) or word in WORDS["non_name"] or word in WORDS["team"] or word in self._thing_words:
            return False
        if ACRONYM_PATTERN.search(token.text) or not VOWEL_PATTERN.search(remove_accents(word)):
            return False
        if not NAME_SHAPE_PATTERN.fullmatch(word) or WORD_SUFFIX_PATTERN.search(word):
            return False
        if self._has_capitals and word in self._lower_case_words:
            return False
        if self._word_counts[word] > 1:
            return True
        if self._is_garbled:
            return get_zipf_frequency(word) >= MIN_ZIPF_FREQUENCY_WHEN_GARBLED and word.isalpha()
        return get_zipf_frequency(remove_accents(word)) > 0 or UNATTESTED_NAME_PATTERN.fullmatch(word) is not None

    def _find_adjacent_names(self, tokens: Sequence[Token], index: int) -> Iterator[int]:
        """Extend a name to its title ("Dr. Menon"), its first half ("Xiao Ling") or its partner ("Grace and Minh")."""
        if index > 0 and "," not in (previous := tokens[index - 1]).punctuation:
            is_first_half = previous.text.istitle() and not previous.punctuation and self._is_plausible_name(previous)
            is_relative = index > 1 and tokens[index - 2].tag == "PRP$"  # "my sister Ana"
            if is_first_half or (previous.word in WORDS["title"] and not is_relative):
                yield index - 1
        if index + 1 < len(tokens) and tokens[index + 1].word in WORDS["honorific"]:
            yield index + 1
        for other_index in (index - 2, index + 2):
            if 0 <= other_index < len(tokens) and tokens[(index + other_index) // 2].word == "and":
                other = tokens[other_index]
                if self._allows_name(other) and (
                    other.word in WORDS["ambiguous_name"]
                    or self._is_plausible_name(other)
                    or is_capitalized_word(tokens, other_index)
                ):
                    yield other_index


def format_name(tokens: Sequence[Token], known_names: Collection[str] = ()) -> str:
    """Write a name with capitals, in the spelling that the user has given it."""
    if len(tokens) > 1 and tokens[-1].word in WORDS["honorific"]:
        tokens = tokens[:-1]
    words = [token.text.title() if token.text.islower() else token.text for token in tokens]
    if tokens[0].word in WORDS["title"] and tokens[0].punctuation == ".":
        words[0] += "."
    return correct_name(" ".join(words), known_names)


def is_listed_name(name: str) -> bool:
    first_word = remove_accents(name.lower()).split()[0].rstrip(".")
    return any(first_word in WORDS[word_class] for word_class in ("given_name", "ambiguous_name", "title"))


def correct_name(name: str, known_names: Collection[str]) -> str:
    """Return the only known name that sounds like `name` ("Ana" for "Anna"), unless `name` is itself known."""
    spellings = {spelling for known_name in known_names for spelling in (known_name, *known_name.split()[:1])}
    same_spellings = sorted(spelling for spelling in spellings if spelling.lower() == name.lower())
    matches = same_spellings[:1] or [spelling for spelling in spellings if is_homophone(name, spelling)]
    return matches[0] if len(matches) == 1 else name


def is_homophone(first_name: str, second_name: str) -> bool:
    """Match "Anna" with "Ana" and "Dimitri" with "Dmitri", but not "Tim" with "Tom" or "Dan" with "Dana"."""
    first, second = remove_accents(first_name.lower()), remove_accents(second_name.lower())
    return first == second or (
        _get_sound_key(first) == _get_sound_key(second)
        and jellyfish.jaro_similarity(first, second) >= MIN_SPELLING_SIMILARITY
    )


def remove_accents(word: str) -> str:
    if word.isascii():
        return word
    return "".join(letter for letter in unicodedata.normalize("NFD", word) if not unicodedata.combining(letter))


def _get_sound_key(name: str) -> tuple[str, str, str]:
    """Metaphone drops vowels, but the first and the final vowel tell names apart: Tim and Tom, Maria and Mario."""
    spelling = re.sub(r"(ie|ey|ee)$|y", "i", name.removesuffix("h"))
    vowels = re.findall("[aeiou]", spelling)
    final_vowel = spelling[-1:] if spelling.endswith(("a", "i", "o", "u")) else ""
    return jellyfish.metaphone(name), "".join(vowels[:1]), final_vowel
