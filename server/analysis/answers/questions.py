"""Splits a question into its topic, the speakers that it names and the type of fact that it asks for."""

import re
from collections.abc import Collection, Mapping
from dataclasses import dataclass

from analysis.answers.facts import FactType, find_fact_type, measure_fact_strength
from analysis.answers.terms import WORDS, build_alternation, get_term, list_content_words, split_words
from analysis.text import STOP_WORDS, stem_word

FRAME_PATTERN = re.compile(build_alternation("frame"))
DISCUSSION_TERMS = frozenset(map(get_term, WORDS["discussion"]))
NON_NAME_WORDS = STOP_WORDS | WORDS["non_name"]
EXPLANATION_OPENERS = WORDS["non_wh_opener"] | {"why", "how"}
PARENTHESIS_PATTERN = re.compile(r"\([^()]*\)+")
COURTESY_PATTERN = re.compile(build_alternation("courtesy"), re.IGNORECASE)
GET_BACK_PATTERN = re.compile(r"\b(?:get|give) ((?:\w+ ){1,3})(?<!money )back\b")
COUNTED_NOUN_PATTERN = re.compile(r"\bhow many (\w+)")
NAME_PATTERN = re.compile(r"(?<= )[A-Z]\w+")
BACKGROUND_PATTERN = re.compile(rf"(?<=\w ){build_alternation('background')}")


@dataclass(frozen=True)
class QuestionTerm:
    word: str
    term: str
    # False for a word that an answer need not repeat, such as "cost" in "How much does the venue cost?".
    is_required: bool
    # True for "battery" in "What did Ana suggest when discussing the battery?".
    is_background: bool
    is_name: bool


@dataclass(frozen=True)
class Question:
    terms: tuple[QuestionTerm, ...]
    speakers: frozenset[str]
    fact_type: FactType | None
    # Whether it asks what was said about a topic, and not for one statement.
    is_about_discussion: bool
    # Whether it asks why or how, or for a yes or no. In speech, the answer often follows the topic's sentence.
    asks_for_explanation: bool

    def measure_fact_strength(self, text: str) -> float:
        if self.fact_type is None:
            return 1
        return measure_fact_strength(text, self.fact_type, question_terms=[term.term for term in self.terms])


def parse_question(text: str, speakers: Collection[str] = ()) -> Question:
    text = GET_BACK_PATTERN.sub(r"return \1", COURTESY_PATTERN.sub("", text))
    named_speakers, words = extract_people(split_words(text), speakers)
    if named_speakers:
        _, words = extract_people(split_words(PARENTHESIS_PATTERN.sub("", text)), speakers)
    fact_type = find_fact_type(text)
    is_about_discussion = fact_type is None and not DISCUSSION_TERMS.isdisjoint(map(get_term, words))
    names = split_words(" ".join(NAME_PATTERN.findall(text)))
    return Question(
        terms=build_terms(words, fact_type, names),
        speakers=named_speakers,
        fact_type=fact_type,
        is_about_discussion=is_about_discussion,
        asks_for_explanation=fact_type is None and not EXPLANATION_OPENERS.isdisjoint(words[:1]),
    )


def build_terms(words: list[str], fact_type: FactType | None, names: Collection[str]) -> tuple[QuestionTerm, ...]:
    topic_words = {get_term(word): word for word in list_topic_words(words, fact_type)}
    optional_terms = set(map(get_term, WORDS["light"] | WORDS.get(f"{fact_type}_cue", frozenset())))
    counted_terms = set(map(get_term, COUNTED_NOUN_PATTERN.findall(" ".join(words)))) & topic_words.keys()
    required_terms = topic_words.keys() - optional_terms or counted_terms or topic_words.keys()
    main_clause = BACKGROUND_PATTERN.split(" ".join(words))[0]
    main_terms = set(map(get_term, list_content_words(main_clause.split())))
    return tuple(
        QuestionTerm(
            word, term, is_required=term in required_terms, is_background=term not in main_terms, is_name=word in names
        )
        for term, word in topic_words.items()
    )


def list_topic_words(words: list[str], fact_type: FactType | None) -> list[str]:
    """Drop "the meeting" and "discussed", unless they are all that a question such as "When is the meeting?" has."""
    unframed_words = list_content_words(FRAME_PATTERN.sub("", " ".join(words)).split())
    topic_words = [
        word for word in unframed_words if get_term(word) not in DISCUSSION_TERMS and word not in WORDS["honorific"]
    ]
    return topic_words if topic_words or fact_type is None else list_content_words(words)


def extract_people(words: list[str], people: Collection[str]) -> tuple[frozenset[str], list[str]]:
    """Return those of `people` that `words` name, in full or else in part, and the other words."""
    names = {person: list_name_words(person) for person in people}
    named_people: set[str] = set()
    other_words = []
    index = 0
    while index < len(words):
        word_count, matching_people = match_name(words[index:], names)
        named_people.update(matching_people)
        other_words += [] if matching_people else [words[index]]
        index += word_count
    return frozenset(named_people), other_words


def match_name(words: list[str], names: Mapping[str, list[str]]) -> tuple[int, list[str]]:
    """Return the length of the name that starts `words`, and whose it is. "Industrial Design" names the designer."""
    full_names = {
        person: len(name)
        for person, name in names.items()
        if len(name) > 1 and list(map(stem_word, words[: len(name)])) == list(map(stem_word, name))
    }
    if full_names:
        return max(full_names.values()), list(full_names)
    is_name_part = len(words[0]) > 1 and words[0].isalpha() and words[0] not in NON_NAME_WORDS
    return 1, [person for person, name in names.items() if is_name_part and words[0] in name]


def list_name_words(person: str) -> list[str]:
    """Example: "Dr. Ana Ruiz (Finance)" gives "ana" and "ruiz"."""
    return [word for word in split_words(person.split("(")[0]) if word not in WORDS["honorific"]] or [person]
