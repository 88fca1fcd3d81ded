"""Times of day. A due date has no time, so these rules only delimit the phrase and keep its numbers out of dates."""

from analysis.deadlines.patterns import RuleList
from analysis.deadlines.rules.fragments import DURATION_UNIT

RULES = RuleList()

CLOCK_SUFFIX = "(am|pm|oclock|ish)+"


@RULES.register(
    "TIME", "MEAL", after="by|before|after|post|until|at|around|tomorrow|today|WEEKDAY", is_phrase_final=True
)
def match_meal_time() -> bool:
    """Example: "before lunch"."""
    return True


@RULES.register(
    "TIME", "(half past?|a? quarter (past|to)|NUMBER minute? past) (NUMBER|TIME) (am|pm)?", not_before=DURATION_UNIT
)
def match_relative_clock_time() -> bool:
    """Example: "half past four", "a quarter to five", "half three"."""
    return True


@RULES.register("CLOCK", "hour:NUMBER minute:NUMBER", before=CLOCK_SUFFIX)
@RULES.register("CLOCK", "hour:NUMBER minute:NUMBER", after="at|by", not_before="MONTH", is_phrase_final=True)
def match_spoken_clock_time(hour: int, minute: int) -> bool | None:
    """Example: "five thirty pm". In "March 3 10 am", the second number is the hour."""
    return True if hour <= 12 < minute < 60 and minute % 5 == 0 else None


@RULES.register("TIME", f"(NUMBER|CLOCK|DECIMAL) (in the)? {CLOCK_SUFFIX}", "CLOCK")
def match_clock_time() -> bool:
    """Example: "5 pm", "17:30", "eight o'clock"."""
    return True


@RULES.register("DAY_PART", "(the? (early|late|middle|end|later) (hour? of|in)? the?) value:DAY_PART")
def match_modified_day_part(value: str) -> str:
    """Example: "late afternoon", "the early hours of the morning"."""
    return value


@RULES.register("DAY_BOUNDARY", "position:ORDINAL thing", "last thing", "start of (day|business|play)")
def match_day_boundary(position: int = 1) -> bool | None:
    """Example: "first thing", "start of business"."""
    return True if position == 1 else None


@RULES.register("TIME", "TIME (sharp|TIME_ZONE)+", "between (TIME|NUMBER) and TIME", "from? TIME to TIME")
@RULES.register("DAY_END", "the? DAY_END TIME_ZONE?")
@RULES.register("TIME", "after TIME", before="on? (today|tonight|tomorrow|WEEKDAY)")
def match_qualified_time() -> bool:
    """Example: "5 pm Eastern", "between 2 and 4 pm"."""
    return True
