"""Decides which words are people's names, with or without capitals, and how each name is spelled."""

import re
import unicodedata
from collections import Counter
from collections.abc import Collection, Iterator, Sequence
from itertools import pairwise

import jellyfish

from analysis.action_items.garbling import is_garbled
from analysis.action_items.vocabulary import WORDS, compile_pattern
from analysis.text import Sentence, Token, get_zipf_frequency, is_base_verb, is_common_word

MIN_SPELLING_SIMILARITY = 0.75
NAME_SHAPE_PATTERN = re.compile(r"(?:[od]')?[^\W\d_]{2,}(?:-[^\W\d_]+)?")
WORD_SUFFIX_PATTERN = re.compile(r"\w{3}(?:ed|(?<![aeiou]{2}[lmpjqy])ing|tion|ment|ness|ly|[^aeiou]s)$")
# Short, with no cluster of three consonants and a final vowel, as in "Thandeka". Misheard English rarely is.
UNATTESTED_NAME_PATTERN = re.compile(r"(?=.{4,9}$)(?:[^aeiou]{0,2}[aeiou]{1,2}){2,4}h?")
# In a garbled transcript, a rare word is more likely misheard than a name.
MIN_ZIPF_FREQUENCY_WHEN_GARBLED = 3.3
ACRONYM_PATTERN = re.compile("[A-Z]{2}")
VOWEL_PATTERN = re.compile("[aeiouyøæ]")
NON_NAME_PREDECESSOR_TAGS = frozenset({"DT", "PRP$", "CD"})

AFTER_FIRST_NAME = frozenset({"to", "'s", "is", "has", "said", "says", "i", "we", "and", "the", "think", "if"})
AFTER_NAME = compile_pattern(
    """(can | could | would | will | do | did | are | have) you | you | your | please | what | how | where | anything
    | (is | 's | are) going to | will | can | needs to | has (agreed | offered) | and i | here $ | <honorific>
    | (said | says) (he | she) | to <work_verb> (the | a | an)"""
)
BEFORE_NAME = compile_pattern(
    """(thanks | thank you | cheers | hi | hello | hey | morning | i am | this is | it is | name is
    | (speaking | talking) (to | with) | over to | you | (you | me) and | <title>) $"""
)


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
        if (
            index > 0
            and sentence.words[index - 1] in WORDS["place_prefix"]
            and not sentence.tokens[index - 1].punctuation
        ):
            return False
        if token.opening_punctuation == "'" and token.tag == "UH":
            return False
        if word in WORDS["given_name"] or (token.word in self._known_words and not is_common_word(word)):
            return True
        is_capitalized = _is_capitalized_inside_sentence(sentence.tokens, index)
        if word in WORDS["ambiguous_name"] or token.word in self._known_words:
            return is_capitalized or (self._allows_name(token) and _is_ambiguous_name_position(sentence, index))
        if is_capitalized and sentence.words[index - 1] in WORDS["title"] and sentence.tokens[index - 1].text.istitle():
            return "," not in sentence.tokens[index - 1].punctuation and word != "i"
        if _is_nickname(sentence.tokens, index):
            return not self._is_garbled
        is_name_position = token.tag != "JJ" and self._is_plausible_name(token) and _is_name_position(sentence, index)
        return is_name_position or (is_capitalized and self._is_plausible_name(token))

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
            if is_first_half or previous.word in WORDS["title"]:
                yield index - 1
        if index + 1 < len(tokens) and tokens[index + 1].word in WORDS["honorific"]:
            yield index + 1
        for other_index in (index - 2, index + 2):
            if 0 <= other_index < len(tokens) and tokens[(index + other_index) // 2].word == "and":
                other = tokens[other_index]
                if self._allows_name(other) and (
                    other.word in WORDS["ambiguous_name"]
                    or self._is_plausible_name(other)
                    or _is_capitalized_word(tokens, other_index)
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


def _is_capitalized_inside_sentence(tokens: Sequence[Token], index: int) -> bool:
    return index > 0 and tokens[index].start > 0 and tokens[index].text[0].isupper()


def _is_capitalized_word(tokens: Sequence[Token], index: int) -> bool:
    """Match a nickname that is an ordinary word, such as "Skip"."""
    word = tokens[index].word
    is_other_word = word == "i" or word in WORDS["team"] or word in WORDS["non_name"]
    return _is_capitalized_inside_sentence(tokens, index) and is_common_word(word) and not is_other_word


def _is_nickname(tokens: Sequence[Token], index: int) -> bool:
    """Match the last word of "We have a creek, Rusty", but not of "Yes, Chief"."""
    if index != len(tokens) - 1 or not _is_capitalized_word(tokens, index) or tokens[index - 1].punctuation != ",":
        return False
    return not any(tokens[index].word in WORDS[word_class] for word_class in ("title", "role_noun", "tail", "opener"))


def _is_name_position(sentence: Sentence, index: int) -> bool:
    """Match "Tendai, will you", "Tendai to send", "thanks Tendai" and "Tendai?"."""
    tokens, words = sentence.tokens, sentence.words
    if index > 0 and tokens[index - 1].tag in NON_NAME_PREDECESSOR_TAGS and not tokens[index - 1].punctuation:
        return False
    if AFTER_NAME.match(words, index + 1) or BEFORE_NAME.search(words[max(0, index - 2) : index]):
        return True
    is_first = index == 0 or words[index - 1] in WORDS["opener"]
    if index == len(words) - 1:
        return is_first or tokens[index - 1].tag not in {"IN", "TO", "NN"}
    return is_first and (
        bool(tokens[index].punctuation)
        or words[index + 1] in AFTER_FIRST_NAME
        or words[index + 1] in WORDS["work_verb"]
    )


def _is_ambiguous_name_position(sentence: Sentence, index: int) -> bool:
    """Match "Will, can you" and "Mark quarantine those", but not "Will you", "I will" or "Mark the boxes"."""
    token, words = sentence.tokens[index], sentence.words
    previous_word = words[index - 1] if index else ""
    next_word = words[index + 1] if index + 1 < len(words) else ""
    if token.is_clitic or previous_word in WORDS["subject_pronoun"] | {"it", "that", "you", "to", "will", "please"}:
        return False
    if not token.punctuation and next_word in {"you", "your", "i", "what", "how", "where", "anything", "do", "be"}:
        return token.tag != "MD" and token.word != "hope" and previous_word not in {"the", "a"}
    if not token.punctuation and next_word == "the" and is_base_verb(token.word):
        return False
    is_first = index == 0 or previous_word in WORDS["opener"]
    if not next_word and not is_first:
        return BEFORE_NAME.search(words[max(0, index - 2) : index]) is not None
    return _is_name_position(sentence, index) or (is_first and token.tag != "MD" and is_base_verb(next_word))
