"""Events that a deadline can refer to. EVENT_NAME holds the normalised name, and EVENT the event's date."""

from collections.abc import Mapping
from datetime import date

from analysis.deadlines.holiday_dates import Holiday
from analysis.deadlines.patterns import UNRESOLVED, RuleList, Unresolved
from analysis.deadlines.rules.fragments import DEADLINE_PREPOSITION, DETERMINER, DURATION_UNIT
from analysis.deadlines.word_lists import FUNCTION_WORDS, WORD_LISTS

NAME_RULES = RuleList()
RULES = RuleList()

MEETING_NOUNS = frozenset(WORD_LISTS["meeting_nouns"])
MODIFIERS = "(first:(WORD|UNDATED_PERIOD|EVENT_NOUN|EVENT_MODIFIER) 's?)? second:(WORD|EVENT_NOUN)?"
OFFSET_LEAD = "(DURATION|the (day|week|DAY_PART)) before"
ANCHOR_PATTERNS = (
    f"{DETERMINER} first:WORD noun:WORD",
    f"{DETERMINER} noun:WORD (day|up|off|out)?",
    "noun:(WORD|EVENT_NOUN) (day|up|off|out)?",
)


def find_event_date(name: str, event_dates: Mapping[str, date]) -> date | Unresolved:
    """Return the date of `name`, or of the only event of which it is a shorter or longer name."""
    if name in event_dates:
        return event_dates[name]
    dates = {
        day
        for known_name, day in event_dates.items()
        if known_name.endswith(f" {name}") or (known_name not in MEETING_NOUNS and name.endswith(f" {known_name}"))
    }
    return dates.pop() if len(dates) == 1 else UNRESOLVED


@NAME_RULES.register("DAY", "(right|straight|just|directly|SAME_DAY) after this", is_phrase_final=True)
@NAME_RULES.register("DAY", "after this", before="$|and|so|then")
@NAME_RULES.register(
    "DAY",
    "(right|straight|just|directly|SAME_DAY)? after this noun:EVENT_NOUN",
    "(right|straight|directly|SAME_DAY) after the? noun:EVENT_NOUN",
    "the end of this noun:EVENT_NOUN",
    not_before="on? DAY",
)
def resolve_end_of_meeting(reference_date: date, noun: str = "meeting") -> date | None:
    """Example: "right after this call"."""
    return reference_date if noun in MEETING_NOUNS else None


@NAME_RULES.register(
    "DAY",
    f"{DETERMINER} day:DAY first:WORD? EVENT_NOUN+",
    "day:DAY 's first:WORD? EVENT_NOUN+",
    after="by|before|until|at|in",
)
def resolve_event_named_by_day(day: date, first: str = "") -> date | None:
    """Example: "before Friday's meeting", "in time for the June 5th party"."""
    return None if first in FUNCTION_WORDS else day


@NAME_RULES.register("EVENT_MODIFIER", "holiday:HOLIDAY", "month:MONTH", after=DETERMINER, before="WORD? EVENT_NOUN")
def parse_event_modifier(holiday: Holiday | None = None, month: int = 0) -> str:
    """Example: "Christmas" in "the Christmas party", "October" in "the October board meeting"."""
    return holiday.name if holiday else WORD_LISTS["months"][month - 1][0]


@NAME_RULES.register("EVENT_NAME", "first:next? noun:EVENT_NOUN", after="^|before|until|after|by", is_phrase_final=True)
@NAME_RULES.register(
    "EVENT_NAME",
    f"{DETERMINER} {MODIFIERS} noun:EVENT_NOUN",
    f"{DETERMINER} noun:EVENT_NOUN",
    "first:next second:WORD? noun:EVENT_NOUN",
    "(we|we're|they|they're|it|he|she) (are|will)? noun:(EVENT_VERB|EVENT_NOUN)",
    "the first:WORD (is|are|'s)? noun:EVENT_VERB",
    "the WORD? first:WORD second:WORD noun:EVENT_VERB",
)
def parse_event_name(noun: str, first: str = "", second: str = "") -> str | None:
    """Example: "the board meeting" and "the board meets" are both "board meeting"."""
    words = [word for word in (first, second, noun) if word]
    return " ".join(words) if FUNCTION_WORDS.isdisjoint(words) else None


@RULES.register("DAY", "EVENT_NAME on? day:DAY", after=f"{DEADLINE_PREPOSITION}|DURATION after")
def resolve_event_with_day(day: date) -> date:
    """Example: "before the board meeting on Friday"."""
    return day


@RULES.register("EVENT", "name:EVENT_NAME", after=f"(DURATION|DAY|DAY_PART|{DURATION_UNIT}) after")
def resolve_event_after_offset(name: str, event_dates: Mapping[str, date]) -> date | Unresolved:
    """Example: "the meeting" in "two days after the meeting"."""
    return find_event_date(name, event_dates)


@RULES.register("DAY", "after name:EVENT_NAME", not_before="on? DAY")
def resolve_after_unnamed_meeting(name: str, reference_date: date, event_dates: Mapping[str, date]) -> date | None:
    """Example: "after the call" is the recorded call, unless the transcript dates another."""
    return reference_date if name in MEETING_NOUNS and find_event_date(name, event_dates) is UNRESOLVED else None


@RULES.register("EVENT", "name:EVENT_NAME (again|day)?")
def resolve_event(name: str, event_dates: Mapping[str, date]) -> date | Unresolved:
    """Example: "the launch", after "the launch is on June 5th"."""
    return find_event_date(name, event_dates)


@RULES.register(
    "EVENT",
    f"{DETERMINER} first:WORD noun:WORD",
    f"{DETERMINER} noun:WORD",
    after="before|after|by",
    is_phrase_final=True,
)
def resolve_unlisted_event(noun: str, event_dates: Mapping[str, date], first: str = "") -> date | None:
    """Example: "before the pour", after "the concrete pour is on Friday"."""
    day = find_event_date(f"{first} {noun}".strip(), event_dates)
    return None if day is UNRESOLVED else day


@RULES.register("EVENT", *ANCHOR_PATTERNS, after=OFFSET_LEAD)
def resolve_offset_anchor(noun: str, event_dates: Mapping[str, date], first: str = "") -> date | Unresolved | None:
    """Example: "discharge" in "the day before discharge". Only an event can follow such an offset."""
    name = parse_event_name(noun, first)
    return find_event_date(name, event_dates) if name else None
