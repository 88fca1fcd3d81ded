"""Finds the dates that a transcript gives to its events, for deadlines such as "two days before the launch"."""

from collections.abc import Sequence
from datetime import date

from analysis.deadlines.corrections import merge_corrections
from analysis.deadlines.grammar import DATE_RULES, parse_text
from analysis.deadlines.patterns import UNRESOLVED, RuleList, apply_rules
from analysis.deadlines.rules import offsets
from analysis.deadlines.rules.events import ANCHOR_PATTERNS, OFFSET_LEAD
from analysis.deadlines.rules.fragments import DETERMINER
from analysis.deadlines.tokens import Token
from analysis.deadlines.word_lists import FUNCTION_WORDS, build_alternation

STATEMENT_RULES = RuleList()
ANCHOR_RULES = RuleList()

LINK = f"{build_alternation('event_link_words')}+ (at TIME)? (on|for|to|until)?"
PRONOUN = "it"
MAX_PRONOUN_DISTANCE = 2

Statement = tuple[str, date]  # event name or PRONOUN, date


@STATEMENT_RULES.register("STATEMENT", f"first:WORD noun:EVENT_NOUN {LINK} day:DAY")
def parse_event_without_article(first: str, noun: str, day: date) -> Statement | None:
    """Example: "board meeting is on May 20th"."""
    return None if first in FUNCTION_WORDS else (f"{first} {noun}", day)


@STATEMENT_RULES.register(
    "STATEMENT",
    f"name:(EVENT_NAME|EVENT_NOUN) {LINK} day:DAY",
    "(move|moved|moving|push|pushed|pushing|postponed|scheduled|booked|set) name:EVENT_NAME back? (to|for) day:DAY",
    "day:DAY (is|'s) name:EVENT_NAME",
    f"{DETERMINER} day:DAY name:EVENT_NOUN",
    "day:DAY 's name:EVENT_NOUN",
)
@STATEMENT_RULES.register(
    "STATEMENT",
    "name:EVENT_NAME on? day:DAY",
    after="^|and|so|but|then|now|also|because|since|okay|right|yeah|well|remember|have|got|with|before",
)
@STATEMENT_RULES.register("STATEMENT", "name:EVENT_NAME on day:DAY", after="for")
def parse_named_event(name: str, day: date) -> Statement:
    """Example: "the launch is on June 5th", "we open on the 9th of July", "Friday's demo"."""
    return name, day


@STATEMENT_RULES.register(
    "STATEMENT", "noun:WORD (is|starts|begins) on? day:DAY", after="^|right|okay|so|and|now", not_before="'s"
)
@STATEMENT_RULES.register(
    "STATEMENT",
    f"{DETERMINER} first:WORD? noun:WORD (is|'s|are|starts|begins|happens) ({LINK}|on)? day:DAY",
    not_before="'s",
)
def parse_unlisted_event(noun: str, day: date, first: str = "") -> Statement | None:
    """Example: "the concrete pour is on Friday"."""
    return (f"{first} {noun}".strip(), day) if FUNCTION_WORDS.isdisjoint((first, noun)) else None


@STATEMENT_RULES.register("STATEMENT", f"(it|that|which) {LINK} day:DAY")
def parse_pronoun_event(day: date) -> Statement:
    """Example: "it's confirmed for October 21st"."""
    return PRONOUN, day


@STATEMENT_RULES.register("QUESTION", "(when|what (day|date)) (is|'s) name:EVENT_NAME", "date (for|of) name:EVENT_NAME")
def parse_date_question(name: str) -> str:
    """Example: "when is the audit", "do we have a date for the mediation"."""
    return name


@STATEMENT_RULES.register("STATEMENT", "^ on? day:DAY")
def parse_short_answer(day: date) -> Statement:
    """Example: "On the 21st."."""
    return PRONOUN, day


@ANCHOR_RULES.register("ANCHOR", "noun:(EVENT_NAME|EVENT_NOUN)", *ANCHOR_PATTERNS, after=OFFSET_LEAD)
def parse_anchor(noun: str, first: str = "") -> str | None:
    """Example: "homecoming" in "two weeks before homecoming"."""
    return noun if FUNCTION_WORDS.isdisjoint((first, noun)) else None


@ANCHOR_RULES.register(
    "DATED_WORD", f"noun:(WORD|EVENT_NAME|EVENT_NOUN) (day|up|off|out|in)? ({LINK}|EVENT_VERB? on|for)? the? day:DAY"
)
def parse_dated_word(noun: str, day: date) -> Statement | None:
    """Example: "we aim for discharge on Wednesday". The word is an event only if it is an anchor elsewhere."""
    return None if noun in FUNCTION_WORDS else (noun, day)


def find_event_dates(sentences: Sequence[str], *, reference_date: date) -> dict[str, date]:
    """Return the date of each event by its lower-case name. A later statement replaces an earlier one."""
    token_lists = [parse_text(sentence, DATE_RULES, reference_date) for sentence in sentences]
    # PERIOD tokens stay unresolved, since "the launch is in June" gives no day to count from.
    context = {"reference_date": reference_date}
    day_token_lists = [merge_corrections(apply_rules(offsets.RULES, tokens, context)) for tokens in token_lists]
    return _find_anchor_dates(token_lists) | _find_stated_dates(day_token_lists)


def _find_anchor_dates(token_lists: Sequence[list[Token]]) -> dict[str, date]:
    tokens = [token for sentence_tokens in token_lists for token in apply_rules(ANCHOR_RULES, sentence_tokens, {})]
    anchors = {token.value for token in tokens if token.symbol == "ANCHOR"}
    statements = (token.value for token in tokens if token.symbol == "DATED_WORD" and token.value is not UNRESOLVED)
    return {name: day for name, day in statements if name in anchors or name.split()[-1] in anchors}


def _find_stated_dates(token_lists: Sequence[list[Token]]) -> dict[str, date]:
    event_dates: dict[str, date] = {}
    asked_name, asked_index = None, 0
    for sentence_index, tokens in enumerate(token_lists):
        for token in apply_rules(STATEMENT_RULES, tokens, {}):
            if token.symbol == "QUESTION":
                asked_name, asked_index = token.value, sentence_index
            elif token.symbol == "STATEMENT" and token.value is not UNRESOLVED:
                name, day = token.value
                if name != PRONOUN:
                    event_dates[name] = day
                elif asked_name and sentence_index - asked_index <= MAX_PRONOUN_DISTANCE:
                    event_dates[asked_name], asked_name = day, None
    return event_dates
