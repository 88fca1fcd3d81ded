"""Splits a question into its topic, the speakers that it names and the type of fact that it asks for."""

import re
from collections.abc import Collection
from dataclasses import dataclass

from analysis.answers.facts import FactType, find_fact_type, has_fact
from analysis.answers.terms import WORDS, build_alternation, get_term, list_content_words, split_words
from analysis.text import STOP_WORDS

FRAME_TERMS = frozenset(map(get_term, WORDS["frame"] | WORDS["discussion"]))
DISCUSSION_TERMS = frozenset(map(get_term, WORDS["discussion"]))
PARENTHESIS_PATTERN = re.compile(r"\([^()]*\)+")
COURTESY_PATTERN = re.compile(build_alternation("courtesy"), re.IGNORECASE)
BACKGROUND_PATTERN = re.compile(rf"(?<=\w ){build_alternation('background')}")


@dataclass(frozen=True)
class QuestionTerm:
    word: str
    term: str
    # False for a word that an answer need not repeat, such as "cost" in "How much does the venue cost?".
    is_required: bool
    # True for "battery" in "What did Ana suggest when discussing the battery?".
    is_background: bool


@dataclass(frozen=True)
class Question:
    terms: tuple[QuestionTerm, ...]
    speakers: frozenset[str]
    fact_type: FactType | None
    # Whether it asks what was said about a topic, and not for one statement.
    is_about_discussion: bool

    def is_fact_stated(self, text: str) -> bool:
        question_terms = [term.term for term in self.terms]
        return self.fact_type is None or has_fact(text, self.fact_type, question_terms=question_terms)


def parse_question(text: str, speakers: Collection[str] = ()) -> Question:
    text = COURTESY_PATTERN.sub("", text)
    named_speakers, words = extract_people(split_words(text), speakers)
    if named_speakers:
        _, words = extract_people(split_words(PARENTHESIS_PATTERN.sub("", text)), speakers)
    fact_type = find_fact_type(text)
    is_about_discussion = fact_type is None and not DISCUSSION_TERMS.isdisjoint(map(get_term, words))
    return Question(build_terms(words, fact_type), named_speakers, fact_type, is_about_discussion)


def build_terms(words: list[str], fact_type: FactType | None) -> tuple[QuestionTerm, ...]:
    topic_words = {get_term(word): word for word in list_content_words(words)}
    frame_terms = FRAME_TERMS if fact_type is None or topic_words.keys() - FRAME_TERMS else ()
    topic_words = {term: word for term, word in topic_words.items() if term not in frame_terms}
    optional_terms = set(map(get_term, WORDS["light"] | WORDS.get(f"{fact_type}_cue", frozenset())))
    required_terms = topic_words.keys() - optional_terms or topic_words.keys()
    main_clause = BACKGROUND_PATTERN.split(" ".join(words))[0]
    main_terms = set(map(get_term, list_content_words(main_clause.split())))
    return tuple(
        QuestionTerm(word, term, is_required=term in required_terms, is_background=term not in main_terms)
        for term, word in topic_words.items()
    )


def extract_people(words: list[str], people: Collection[str]) -> tuple[frozenset[str], list[str]]:
    """Return those of `people` that `words` name, in full or else in part, and the other words."""
    names = {person: list_name_words(person) for person in people}
    text = f" {' '.join(words)} "
    named_people = {person for person, name in names.items() if name and f" {' '.join(name)} " in text}
    for person in sorted(named_people, key=len, reverse=True):
        text = text.replace(f" {' '.join(names[person])} ", " ")
    name_parts = {word for name in names.values() for word in name if len(word) > 1 and word.isalpha()}
    used_parts = name_parts.intersection(text.split()) - STOP_WORDS - WORDS["non_name"]
    named_people.update(person for person, name in names.items() if used_parts.intersection(name))
    return frozenset(named_people), [word for word in text.split() if word not in used_parts]


def list_name_words(person: str) -> list[str]:
    """Example: "Dr. Ana Ruiz (Finance)" gives "ana" and "ruiz"."""
    return [word for word in split_words(person.split("(")[0]) if word not in WORDS["honorific"]]
