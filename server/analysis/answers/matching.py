"""Finds the source's words for a question's word: the word itself, a synonym, or another spelling."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from analysis.answers.questions import Question, QuestionTerm
from analysis.answers.terms import DATA_DIRECTORY, extract_terms
from analysis.text import is_common_word, load_word_list, load_word_map

SYNONYM_STRENGTH = 0.8
SPELLING_STRENGTH = 0.8
DERIVATION_STRENGTH = 0.6
MIN_SPELLING_SIMILARITY = 0.8
MIN_ROOT_LENGTH = 5
MAX_SUFFIX_LENGTH = 3


def find_matching_terms(term: QuestionTerm, vocabulary: Collection[str]) -> dict[str, float]:
    """Map each term of `vocabulary` that can stand for `term` to a strength of at most 1."""
    strengths = {}
    if term.term not in vocabulary and term.term.isalpha():
        strengths = {other: DERIVATION_STRENGTH for other in vocabulary if is_derivation(term.term, other)}
        strengths |= dict.fromkeys(find_other_spellings(term, vocabulary), SPELLING_STRENGTH)
    strengths |= dict.fromkeys(load_synonyms().get(term.term, ()), SYNONYM_STRENGTH) | {term.term: 1.0}
    return {other: strength for other, strength in strengths.items() if other in vocabulary}


def is_derivation(first: str, second: str) -> bool:
    """Match stems that the stemmer leaves apart, such as "europ" and "european"."""
    root, derived = (first, second) if len(first) < len(second) else (second, first)
    return derived.startswith(root) and len(root) >= max(MIN_ROOT_LENGTH, len(derived) - MAX_SUFFIX_LENGTH)


def find_other_spellings(term: QuestionTerm, vocabulary: Collection[str]) -> list[str]:
    """A dictionary word is taken as typed, so that "contract" does not match "contact"."""
    if is_common_word(term.word):
        return []
    matches = process.extract(
        term.term, list(vocabulary), scorer=OSA.normalized_similarity, score_cutoff=MIN_SPELLING_SIMILARITY - 0.01
    )
    return [spelling for spelling, _, _ in matches]


def has_topic(text: str, question: Question) -> bool:
    """Tell whether `text` has each required term of `question`."""
    vocabulary = set(extract_terms(text))
    return all(find_matching_terms(term, vocabulary) for term in question.terms if term.is_required)


@cache
def load_synonyms() -> Mapping[str, set[str]]:
    """A category matches its members, but they do not match each other: "dog" matches "pet" and not "cat"."""
    synonyms = defaultdict(set)
    groups = [extract_terms(line) for line in load_word_list(DATA_DIRECTORY / "synonyms.txt")]
    for category, members in load_word_map(DATA_DIRECTORY / "categories.txt").items():
        groups += [[*extract_terms(category), member] for member in extract_terms(members)]
    for group in groups:
        for term in group:
            synonyms[term].update(group)
    return dict(synonyms)
