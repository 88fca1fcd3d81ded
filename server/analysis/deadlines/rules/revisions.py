"""Alternatives and corrections that repeat only a part of a date. corrections.py handles those of a whole date."""

from analysis.deadlines.patterns import RuleList
from analysis.deadlines.rules.fragments import DATE_PREPOSITION, REVISION

RULES = RuleList()


@RULES.register("WEEKDAY", "WEEKDAY (or maybe?|through) weekday:WEEKDAY")
@RULES.register("WEEKDAY", f"WEEKDAY {REVISION} weekday:WEEKDAY", after="next|PERIOD on?")
def select_revised_weekday(weekday: int) -> int:
    """Example: "Thursday or Friday". In "next Tuesday, no, Wednesday", "next" still applies."""
    return weekday


@RULES.register("ORDINAL", "ORDINAL or the? day_number:ORDINAL", after=f"{DATE_PREPOSITION} the?", is_phrase_final=True)
@RULES.register(
    "ORDINAL",
    f"(ORDINAL|NUMBER) ({REVISION}|to|through) the? day_number:(ORDINAL|NUMBER)",
    after="MONTH the?",
    not_before="of|MONTH|AMBIGUOUS_MONTH",
    is_phrase_final=True,
)
def select_revised_day_number(day_number: int) -> int:
    """Example: "March 3rd, sorry, the 4th", "July 13 to 15", "by the 5th or 6th"."""
    return day_number
