"""Words such as "may", "April" and "sat" become dates only in a context that a verb or a person cannot have."""

from analysis.deadlines.patterns import RuleList
from analysis.deadlines.rules.fragments import DATE_INTRODUCTION, DATE_PREPOSITION, DEADLINE_PREPOSITION, PERIOD_PART
from analysis.deadlines.word_lists import build_alternation

RULES = RuleList()

MAY = 5
MONTH_NAME = "month:AMBIGUOUS_MONTH"
WEEKDAY_NAME = "weekday:AMBIGUOUS_WEEKDAY"
VERB_OR_NAME_CONTINUATION = "'s|be|have|not|well|also|just|still|as well|or AMBIGUOUS_MONTH not|has|is (back|in|off)"
MODAL_CONTINUATION = f"{VERB_OR_NAME_CONTINUATION}|(need|take|want|get|cause|make) WORD"
PART_OF_MONTH = f"({PERIOD_PART}|ORDINAL|NUMBER|WEEKDAY|day|workday|week|weekend|month|half) of"


@RULES.register("PERSON", MONTH_NAME, after=f"{build_alternation('agent_verbs')} (it|this|that|them|off)? by")
@RULES.register("PERSON", MONTH_NAME, after="(loop|bring|fill|copy|call|rope|pull) in")
@RULES.register(
    "PERSON", MONTH_NAME, after="before|until", before="is|does|(can|could|will) WORD", not_before="WORD you"
)
def match_person(month: int) -> int:
    """Example: "get it reviewed by April", "loop in June"."""
    return month


@RULES.register("MONTH", MONTH_NAME, after=DATE_INTRODUCTION, before="(ORDINAL|NUMBER) ($|at|then|please|works|is)")
@RULES.register("MONTH", MONTH_NAME, after=f"{DATE_PREPOSITION}|the|is|WEEKDAY|EVENT_NOUN", before="ORDINAL|NUMBER")
@RULES.register("MONTH", MONTH_NAME, after=f"{DATE_PREPOSITION}|is|for|WEEKDAY", before="the ORDINAL")
@RULES.register("MONTH", MONTH_NAME, before="(ORDINAL|NUMBER)? YEAR")
def match_month_before_number(month: int) -> int:
    """Example: "by May first", "March 2027"."""
    return month


@RULES.register("MONTH", MONTH_NAME, before="day_number:ORDINAL")
def match_month_before_ordinal(month: int, day_number: int) -> int | None:
    """Example: "send it March 2nd", but not "ask April first" or "we may second that"."""
    return month if day_number > (2 if month == MAY else 1) else None


@RULES.register("MONTH", MONTH_NAME, after=f"{DATE_INTRODUCTION}|it|them", before="day_number:NUMBER")
@RULES.register("MONTH", MONTH_NAME, after="day_number:ORDINAL", not_before=VERB_OR_NAME_CONTINUATION)
def match_month_beside_high_number(month: int, day_number: int) -> int | None:
    """Example: "send it 5th May", but not "May, one more thing" or "the third may fail"."""
    return month if day_number > 3 else None


@RULES.register("MONTH", MONTH_NAME, after=PART_OF_MONTH, not_before="'s")
@RULES.register("MONTH", MONTH_NAME, after=f"{DEADLINE_PREPOSITION}|in", before="end|(ORDINAL|last) week|next year")
def match_month_with_part(month: int) -> int:
    """Example: "the end of May", "by March end"."""
    return month


@RULES.register(
    "MONTH",
    MONTH_NAME,
    after=f"({DEADLINE_PREPOSITION}|on|WEEKDAY) the? (ORDINAL|NUMBER)",
    not_before=MODAL_CONTINUATION,
)
@RULES.register("MONTH", MONTH_NAME, after="this|MONTH (or|no|sorry|to)", before="$")
@RULES.register(
    "MONTH",
    MONTH_NAME,
    after=f"{DEADLINE_PREPOSITION} (end|this)?|in|during|next year?|YEAR|coming|early|middle|late"
    f"|({DATE_INTRODUCTION}|WEEKDAY|AMBIGUOUS_WEEKDAY) the? (ORDINAL|NUMBER)",
    not_before=MODAL_CONTINUATION,
    is_phrase_final=True,
)
def match_month_after_preposition(month: int) -> int:
    """Example: "by May", "on 3 March", but not "before May leaves"."""
    return month


@RULES.register("WEEKDAY", WEEKDAY_NAME, after="this", before="$|DAY_PART")
@RULES.register("WEEKDAY", WEEKDAY_NAME, before="the? (ORDINAL|NUMBER) of? MONTH|MONTH (ORDINAL|NUMBER)|NUMERIC_DATE")
@RULES.register(
    "WEEKDAY",
    WEEKDAY_NAME,
    after=f"{DEADLINE_PREPOSITION} this?|on|next|coming",
    not_before="'s|up",
    is_phrase_final=True,
)
def match_abbreviated_weekday(weekday: int) -> int:
    """Example: "by Sat", "Sun 7 March", but not "the pallets sat in the sun"."""
    return weekday
