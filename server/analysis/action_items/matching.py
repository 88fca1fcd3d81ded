"""Stage 8: decides whether two texts state the same task."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from analysis.action_items.vocabulary import WORDS
from analysis.text import STOP_WORDS, Token, get_lemma, stem_word, tokenize

MIN_SIMILARITY = 0.6
SYNONYM_GROUPS = [frozenset(line.split()) for line in WORDS["synonyms"]]
NUMBER_DIGITS = {word: digits for entry in WORDS["numbers"] for digits, *words in [entry.split()] for word in words}


@dataclass(frozen=True)
class TaskTerms:
    """Stems of "Send the Q3 report to Ana": `object_stems` has "q3" and "report", and `stems` also has "ana"."""

    verb: str
    stems: frozenset[str]
    object_stems: frozenset[str]
    numbers: frozenset[str]
    recipients: frozenset[str]

    @property
    def has_generic_verb(self) -> bool:
        return self.verb in WORDS["generic_verb"]


def find_same_task(text: str, candidate_texts: Sequence[str]) -> int | None:
    """Return the index of the text that states the same task as `text`. Of equally similar texts the last one wins."""
    similarities = [(measure_similarity(text, other), index) for index, other in enumerate(candidate_texts)]
    similarity, index = max(similarities, default=(0.0, None))
    return index if similarity >= MIN_SIMILARITY else None


def measure_similarity(first_text: str, second_text: str) -> float:
    """Return 0 for different tasks, up to 1 for the same words. A text may add detail to the other but not differ."""
    if first_text.casefold() == second_text.casefold():
        return 1.0
    first, second = parse_task_terms(first_text), parse_task_terms(second_text)
    shared = first.stems & second.stems
    if not shared or not has_compatible_verb(first, second) or has_conflict(first, second):
        return 0.0
    # "the venue booking" repeats the verb of "book the venue".
    first_stems, second_stems = (
        first.stems - {stem_word(second.verb)} | shared,
        second.stems - {stem_word(first.verb)} | shared,
    )
    containment = len(shared) / min(len(first_stems), len(second_stems))
    return 0.8 * containment + 0.19 * len(shared) / len(first_stems | second_stems)


def has_compatible_verb(first: TaskTerms, second: TaskTerms) -> bool:
    verbs = {first.verb, second.verb}
    is_synonym = len(verbs) == 1 or any(verbs <= group for group in SYNONYM_GROUPS)
    return is_synonym or first.has_generic_verb or second.has_generic_verb


def has_conflict(first: TaskTerms, second: TaskTerms) -> bool:
    """Match "aisle four" against "aisle six", "to Ana" against "to Tom" and "sales report" against "tax report"."""
    pairs = [
        (first.numbers, second.numbers),
        (first.recipients - second.stems, second.recipients - first.stems),
        (
            first.object_stems - second.stems - {stem_word(second.verb)},
            second.object_stems - first.stems - {stem_word(first.verb)},
        ),
    ]
    return any(left - right and right - left for left, right in pairs)


@lru_cache(maxsize=4096)
def parse_task_terms(text: str) -> TaskTerms:
    tokens = tokenize(text)
    complement = (
        tokens[3:] if text.lower().startswith(("take care of ", "take a look ", "have a look ")) else tokens[1:]
    )
    first_content_index = next((index for index, token in enumerate(complement) if _is_term(token)), 0)
    preposition_indexes = [
        index
        for index, token in enumerate(complement)
        if index > first_content_index and token.word in WORDS["preposition"]
    ]
    ends = [*preposition_indexes, len(complement)]
    recipients = [token for token in complement if token.text.istitle()]
    for start, end in zip(preposition_indexes, ends[1:], strict=True):
        if complement[start].word in {"to", "with", "for"}:
            recipients += complement[start:end]
    stems = get_term_stems(complement)
    return TaskTerms(
        verb=get_lemma(tokens[0].word, "VERB") if tokens else "",
        stems=stems,
        object_stems=get_term_stems(complement[: ends[0]]),
        numbers=frozenset(stem for stem in stems if any(character.isdigit() for character in stem)),
        recipients=get_term_stems(recipients),
    )


def get_term_stems(tokens: Sequence[Token]) -> frozenset[str]:
    """Return the stems of the content words, with numbers as digits."""
    return frozenset(NUMBER_DIGITS.get(token.word) or stem_word(token.word) for token in tokens if _is_term(token))


def _is_term(token: Token) -> bool:
    return token.word in NUMBER_DIGITS or (token.word not in STOP_WORDS and token.word not in WORDS["particle"])
