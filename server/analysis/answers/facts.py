"""The type of fact that a question asks for, and whether a sentence states one."""

import re
from collections.abc import Collection
from enum import StrEnum, auto

from analysis.answers.terms import WORDS, build_alternation, extract_terms, get_term, split_words
from analysis.passages import CELL_SEPARATOR
from analysis.text import STOP_WORDS, get_lemma, is_common_word


class FactType(StrEnum):
    """In order of precedence. The word class `NAME_question` holds the phrases that ask for each."""

    OBLIGATION = auto()
    PHONE = auto()
    EMAIL = auto()
    PERCENTAGE = auto()
    TIME = auto()
    DURATION = auto()
    FREQUENCY = auto()
    PRICE = auto()
    QUANTITY = auto()
    DATE = auto()
    PERSON = auto()
    LOCATION = auto()
    COLOR = auto()
    NAME = auto()


NUMBER_PART = rf"(?:\b\d{{1,12}}(?:[.,]\d{{1,6}}){{0,4}}|{build_alternation('number')})"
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
TIME_UNIT = build_alternation("time_unit")
DURATION = rf"(?:{NUMBER}\)?|\ban?|\bfew|\bseveral|\bcouple of)[ -](?:\w+ )?{TIME_UNIT}"
RELATIVE_DATE = rf"\b(?:next|last|this|every|each|end of(?: the)?|start of(?: the)?) {TIME_UNIT}"
DATE = "|".join(
    [
        DAY_OF_MONTH,
        MONTH,
        YEAR,
        CLOCK_TIME,
        RELATIVE_DATE,
        rf"\b(?:the|twenty|thirty)[ -]{ORDINAL}{PHRASE_END}",
        build_alternation("day"),
    ]
)
WAITING_PERIOD = rf"\b(?:not|avoid|wait)(?: \w+){{0,5}} for (?:at least )?{DURATION}"
PERCENTAGE = r"%|\bper ?cent|\b(?:half|thirds?|quarters?|fifths?)\b"
MONEY = rf"[$£€¥₹]|{build_alternation('currency')}|{build_alternation('no_charge')}(?! (?:of|from|to)\b(?! charge))"
# A price without a currency: "4,200", "40k" or "forty thousand", but not "4" or "two".
BARE_AMOUNT = rf"(?=\d[\d,]{{2}}|\d+(?:\.\d\d|[km])\b|{NUMBER_PART}[ -]{NUMBER_PART}){NUMBER}[km]?{PHRASE_END}"
PLACE_PREPOSITION = rf"{build_alternation('place_preposition')}(?! (?:the )?(?:{DATE}))"

TIME_EXPRESSION_PATTERN = re.compile(DATE, re.IGNORECASE)
REFERENCE_NUMBER_PATTERN = re.compile(rf"^[\d.]+[.)] |{build_alternation('numbered_item')} {NUMBER}", re.IGNORECASE)
NAME_PATTERN = re.compile(r"\b[^\W\d_a-z][^\W\d_]+")
# A sentence states a fact outright ("$40", "on Friday") or loosely ("two months' rent", "after the audit").
EXPLICIT_PATTERNS = {
    FactType.OBLIGATION: build_alternation("obligation"),
    FactType.PHONE: r"\d(?:[ ().-]{0,2}\d){6}",
    FactType.EMAIL: r"\w@\w|\bat \w+ dot \w",
    FactType.PERCENTAGE: PERCENTAGE,
    FactType.DURATION: DURATION,
    FactType.FREQUENCY: rf"{build_alternation('frequency')}|\b(?:an?|per) {TIME_UNIT}",
    FactType.PRICE: MONEY,
    FactType.QUANTITY: NUMBER,
    FactType.TIME: CLOCK_TIME,
    FactType.DATE: rf"{DATE}|\b(?:in|within|after) (?:about )?{DURATION}|{DURATION} (?:ago|later|after|before|from)",
    FactType.LOCATION: rf"{PLACE_PREPOSITION} (?:the |our |\d+ )?(?-i:[A-Z])|{build_alternation('place')}",
    FactType.COLOR: build_alternation("color"),
}
LOOSE_PATTERNS = {
    FactType.DURATION: rf"\b(?:until|till|through|since|to|and|ends? on) (?:the )?(?:{DATE})",
    FactType.PRICE: rf"{PERCENTAGE}|{BARE_AMOUNT}|{DURATION}['’]s? (?:rent|salary|pay|fee)",
    FactType.QUANTITY: build_alternation("quantity"),
    FactType.TIME: rf"{SPOKEN_TIME}|\b(?:morning|afternoon|evening|night)\b",
    FactType.DATE: rf"{SPOKEN_TIME}{PHRASE_END}|{build_alternation('time_clause')}|{WAITING_PERIOD}",
    FactType.LOCATION: PLACE_PREPOSITION,
}
EXPLICIT_STRENGTH = 1.0
LOOSE_STRENGTH = 0.1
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


def measure_fact_strength(text: str, fact_type: FactType, *, question_terms: Collection[str]) -> float:
    """Return EXPLICIT_STRENGTH, LOOSE_STRENGTH, or 0 when `text` states no fact of that type."""
    if fact_type == FactType.PERSON:
        return measure_person_strength(text, question_terms)
    if fact_type == FactType.NAME:
        return EXPLICIT_STRENGTH if has_new_name(text, question_terms) else 0
    if fact_type in (FactType.PRICE, FactType.QUANTITY):
        text = TIME_EXPRESSION_PATTERN.sub("date", REFERENCE_NUMBER_PATTERN.sub("", text))
    for strength, patterns in ((EXPLICIT_STRENGTH, EXPLICIT_PATTERNS), (LOOSE_STRENGTH, LOOSE_PATTERNS)):
        if fact_type in patterns and re.search(patterns[fact_type], text, re.IGNORECASE):
            return strength
    return 0


def measure_person_strength(text: str, question_terms: Collection[str]) -> float:
    """Match a name, a speaker's "I" or a role that the question does not itself contain."""
    words = split_words(text)
    if has_new_name(text, question_terms) or not WORDS["first_person"].isdisjoint(words):
        return EXPLICIT_STRENGTH
    roles = [word for word in words if get_lemma(word, "NOUN") in WORDS["role"] or word.endswith(("ists", "ians"))]
    return LOOSE_STRENGTH if set(map(get_term, roles)).difference(question_terms) else 0


def has_new_name(text: str, question_terms: Collection[str]) -> bool:
    names = " ".join(match[0] for match in NAME_PATTERN.finditer(text) if is_name(match))
    return bool(set(extract_terms(names)).difference(question_terms))


def is_name(match: re.Match[str]) -> bool:
    word = match[0].lower()
    if word in STOP_WORDS or word in WORDS["number"] or TIME_EXPRESSION_PATTERN.fullmatch(word):
        return False
    is_first_word = match.start() == 0 or match.string.endswith(CELL_SEPARATOR, 0, match.start())
    return not is_first_word or not is_common_word(word)
