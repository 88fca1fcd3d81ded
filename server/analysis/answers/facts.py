"""The type of fact that a question asks for, and whether a sentence states one."""

import re
from collections.abc import Collection
from enum import StrEnum, auto

from analysis.answers.terms import WORDS, build_alternation, extract_terms, get_term, split_words
from analysis.text import STOP_WORDS, get_lemma, is_common_word


class FactType(StrEnum):
    """In order of precedence. The word class `NAME_question` holds the phrases that ask for each."""

    OBLIGATION = auto()
    PHONE = auto()
    EMAIL = auto()
    PERCENTAGE = auto()
    DURATION = auto()
    FREQUENCY = auto()
    PRICE = auto()
    QUANTITY = auto()
    TIME = auto()
    DATE = auto()
    PERSON = auto()
    LOCATION = auto()


NUMBER_PART = rf"(?:\b\d+(?:[.,]\d+)*|{build_alternation('number')})"
NUMBER = rf"{NUMBER_PART}(?:[ -]{NUMBER_PART}){{0,6}}"
MONTH = rf"(?:{build_alternation('month')}|(?-i:\bMay\b(?! I| we)))"
ORDINAL = rf"(?:\b\d+(?:st|nd|rd|th)\b|{build_alternation('ordinal')})"
YEAR = r"(?<![$£€\d,.])\b(?:1\d|20)\d\ds?\b|\b\d+ ?(?:BCE?|AD|CE|BP)\b|\b(?:in|AD) \d{3}\b"
CLOCK_TIME = (
    rf"\b\d\d?[:.]\d\d ?[ap]\.?m\b|\b\d\d?:\d\d\b|{NUMBER} ?(?:[ap]\.?m\b|o'clock)|\b(?:noon|midday|midnight)\b"
)
SPOKEN_TIME = rf"\b(?:at|by|until|till|from|half|past) {NUMBER}"
DAY_OF_MONTH = rf"{MONTH}\.? \d\d?\b|\b\d\d? {MONTH}|\b\d{{1,4}}[/.-]\d\d?[/.-]\d{{1,4}}\b|\b\d\d?/\d\d?\b"
PHRASE_END = rf"(?=\s*(?:[^\w\s,.-]|[,.](?!\d)|$)| {build_alternation('phrase_boundary')})"
DURATION = rf"(?:{NUMBER}\)?|\ban?|\bfew|\bseveral|\bcouple of)[ -](?:\w+ )?{build_alternation('time_unit')}"
RELATIVE_DATE = rf"\b(?:next|last|this|every|each|end of(?: the)?|start of(?: the)?) {build_alternation('time_unit')}"
DATE = "|".join(
    [
        DAY_OF_MONTH,
        MONTH,
        YEAR,
        CLOCK_TIME,
        RELATIVE_DATE,
        rf"(?<=[e ][ -]){ORDINAL}{PHRASE_END}",
        build_alternation("day"),
    ]
)
PERCENTAGE = r"%|\bper ?cent|\b(?:half|thirds?|quarters?|fifths?)\b"
MONEY = rf"[$£€¥₹]|{build_alternation('currency')}|{build_alternation('no_charge')}"

TIME_EXPRESSION_PATTERN = re.compile(DATE, re.IGNORECASE)
REFERENCE_NUMBER_PATTERN = re.compile(rf"^[\d.]+[.)] |{build_alternation('numbered_item')} {NUMBER}", re.IGNORECASE)
NAME_PATTERN = re.compile(r"\b[^\W\d_a-z][^\W\d_]+")
STATEMENT_PATTERNS = {
    fact_type: re.compile(pattern, re.IGNORECASE)
    for fact_type, pattern in {
        FactType.OBLIGATION: build_alternation("obligation"),
        FactType.PHONE: r"\d(?:[ ().-]{0,2}\d){6}",
        FactType.EMAIL: r"\w@\w|\bat \w+ dot \w",
        FactType.PERCENTAGE: PERCENTAGE,
        FactType.DURATION: rf"{DURATION}|\b(?:until|till|through|since|to|and|ends? on) (?:the )?(?:{DATE})",
        FactType.FREQUENCY: rf"{build_alternation('frequency')}|\b(?:an?|per) {build_alternation('time_unit')}",
        FactType.PRICE: rf"{MONEY}|{PERCENTAGE}|(?!one\b){NUMBER}[km]?{PHRASE_END}|{DURATION}['’]s? \w",
        FactType.QUANTITY: rf"{NUMBER}|{build_alternation('quantity')}",
        FactType.TIME: rf"{CLOCK_TIME}|{SPOKEN_TIME}|\b(?:morning|afternoon|evening|night)\b",
        FactType.DATE: rf"{DATE}|{DURATION}|{SPOKEN_TIME}{PHRASE_END}|{build_alternation('time_clause')}",
        FactType.LOCATION: rf"{build_alternation('location_word')}(?! (?:the )?(?:{DATE}))",
    }.items()
}
QUESTION_PATTERNS = {fact_type: re.compile(build_alternation(f"{fact_type}_question")) for fact_type in FactType}
QUESTION_WORD_PATTERN = re.compile(build_alternation("question_word"))
NOUN_QUESTION_PATTERN = re.compile(r"what (?:(?:is|are|was|were) )?(?:the|my|our|their|his|her|its) (.+)")
NOUN_END_PATTERN = re.compile(rf" {build_alternation('phrase_boundary')}")


def find_fact_type(question: str) -> FactType | None:
    """Only the first question word counts, so "What did Ana say when she called?" asks for no date."""
    text = " ".join(split_words(question))
    question_word = QUESTION_WORD_PATTERN.search(text)
    if not question_word or (question_word.start() and text.split()[0] in WORDS["non_wh_opener"]):
        return None
    text = text[question_word.start() :]
    for fact_type, pattern in QUESTION_PATTERNS.items():
        match = pattern.search(text)
        if match and (match.start() == 0 or (text.startswith("what") and not QUESTION_WORD_PATTERN.match(match[0]))):
            return fact_type
    return find_noun_fact_type(text)


def find_noun_fact_type(text: str) -> FactType | None:
    """Match "what is the late fee for rent" by the head of its noun phrase."""
    match = NOUN_QUESTION_PATTERN.match(text)
    head = NOUN_END_PATTERN.split(match[1])[0].split()[-1] if match else ""
    return next((fact_type for fact_type in FactType if head in WORDS.get(f"{fact_type}_noun", ())), None)


def has_fact(text: str, fact_type: FactType, *, question_terms: Collection[str]) -> bool:
    if fact_type == FactType.PERSON:
        return has_person(text, question_terms)
    if fact_type in (FactType.PRICE, FactType.QUANTITY):
        text = TIME_EXPRESSION_PATTERN.sub("date", REFERENCE_NUMBER_PATTERN.sub("", text))
    return bool(STATEMENT_PATTERNS[fact_type].search(text))


def has_person(text: str, question_terms: Collection[str]) -> bool:
    """Match a name, a role or a speaker's "I" that the question does not itself contain."""
    names = [match[0] for match in NAME_PATTERN.finditer(text) if is_name(match)]
    words = split_words(text)
    roles = [word for word in words if get_lemma(word, "NOUN") in WORDS["role"] or word.endswith(("ists", "ians"))]
    terms = {*extract_terms(" ".join(names)), *map(get_term, roles)}
    return bool(terms.difference(question_terms)) or not WORDS["first_person"].isdisjoint(words)


def is_name(match: re.Match[str]) -> bool:
    word = match[0].lower()
    if word in STOP_WORDS or TIME_EXPRESSION_PATTERN.fullmatch(word):
        return False
    return match.start() > 0 or not is_common_word(word)
