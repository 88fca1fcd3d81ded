"""Lengths of time. A DURATION is no deadline until a rule in offsets.py anchors it."""

from dataclasses import astuple

from analysis.deadlines.arithmetic import MONTH_COUNT_BY_UNIT, Duration
from analysis.deadlines.patterns import UNRESOLVED, RuleList, Unresolved
from analysis.deadlines.rules.fragments import DURATION_UNIT

RULES = RuleList()

UNIT = f"(more|full|whole|calendar|clear)? unit:{DURATION_UNIT}"
DAY_COUNT_BY_UNIT = {"day": 1, "week": 7, "fortnight": 14}
DAYS_PER_FRACTIONAL_MONTH = 30


def create_duration(count: float, unit: str) -> Duration:
    if unit in MONTH_COUNT_BY_UNIT:
        month_count, fraction = divmod(count * MONTH_COUNT_BY_UNIT[unit], 1)
        return Duration(months=int(month_count), days=int(fraction * DAYS_PER_FRACTIONAL_MONTH))
    if unit in DAY_COUNT_BY_UNIT:
        return Duration(days=int(count * DAY_COUNT_BY_UNIT[unit]))
    if unit == "workday":
        return Duration(working_days=int(count))
    return Duration(minutes=int(count * (60 if unit == "hour" else 1)))


@RULES.register("workday", "working day")
def match_working_day() -> str:
    """Example: "business days"."""
    return "workday"


@RULES.register("NUMBER", "(a|hundreds:NUMBER)? hundred (and? remainder:NUMBER)?")
def parse_hundreds(hundreds: int = 1, remainder: int = 0) -> int:
    """Example: "a hundred and twenty"."""
    return hundreds * 100 + remainder


@RULES.register("DURATION", f"(a|an|count:NUMBER) {UNIT} and a half", f"count:NUMBER and a half {UNIT}")
def parse_count_and_half(unit: str, count: int = 1) -> Duration:
    """Example: "a week and a half", "two and a half months"."""
    return create_duration(count + 0.5, unit)


@RULES.register("DURATION", f"a? half (a|an)? {UNIT}", "(a|NUMBER) quarter of an unit:hour", "NUMBER_PAIR unit:hour")
def parse_fraction(unit: str) -> Duration:
    """Example: "half a year". All fractions of an hour end on the same date."""
    return create_duration(0.5, unit)


@RULES.register("DURATION", f"a? couple of? {UNIT}")
def parse_couple(unit: str) -> Duration:
    """Example: "a couple of days"."""
    return create_duration(2, unit)


@RULES.register("DURATION", f"(a? few|several|a matter of|a number of) {UNIT}")
def parse_indefinite_count(unit: str) -> Duration | Unresolved:
    """Example: "a few hours" ends on the same date, and "a few days" on no known date."""
    return Duration() if unit in ("minute", "hour") else UNRESOLVED


@RULES.register("DURATION", f"minimum:NUMBER (or|to)? count:NUMBER {UNIT}", f"(a|an) {UNIT} or count:NUMBER")
def parse_count_range(count: int, unit: str, minimum: int = 1) -> Duration | None:
    """Example: "two or three days", "a week or two", "thirty (30) days". The upper bound counts."""
    return create_duration(count, unit) if minimum <= count else None


@RULES.register("DURATION", f"(a|an|another|count:(NUMBER|DECIMAL)) {UNIT} (or so)?")
def parse_count(unit: str, count: int | str = 1) -> Duration:
    """Example: "ten days", "a fortnight", "1.5 hours"."""
    return create_duration(float(count), unit)


@RULES.register("DURATION", "(NUMBER|a few) seconds")
def parse_seconds() -> Duration:
    """Example: "thirty seconds". "A second" is an ordinal."""
    return Duration()


@RULES.register("DURATION", "first:DURATION and? second:DURATION (and? third:DURATION)?")
def sum_durations(first: Duration, second: Duration, third: Duration | None = None) -> Duration:
    """Example: "two weeks and three days"."""
    fields = zip(astuple(first), astuple(second), astuple(third or Duration()), strict=True)
    return Duration(*(sum(values) for values in fields))


@RULES.register("DURATION", "duration:DURATION 's? time")
def match_time_suffix(duration: Duration) -> Duration:
    """Example: "a week's time"."""
    return duration
