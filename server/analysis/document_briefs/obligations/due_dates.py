"""Applies the conventions of written deadlines to the results of `analysis.deadlines`."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from analysis.deadlines import Deadline, find_deadlines, resolve_due_date
from analysis.document_briefs.profile import Profile
from analysis.document_briefs.quantities import DATE, DATE_PATTERN
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import WORDS, build_alternation, has_phrase

_UNIT = rf"{build_alternation(WORDS['time_unit'])}s?"
PERIOD_PATTERN = re.compile(rf"(?:\d\)?|\b{build_alternation(WORDS['number_word'])}|\ba) (?:\w+ )?{_UNIT}\b")
ISSUE_DATE_ANCHOR_PATTERN = re.compile(
    r" (?:of|from|after) (?:(?:the )?date of (?:this \w+|issue)|this (?:letter|notice)|(?:the )?invoice date)",
    re.IGNORECASE,
)
RECURRING_PATTERN = re.compile(
    r"\b(?:on or before|no later than|on|by|before|within) the [\w() -]{3,25}? of (?:each|every) (?:calendar )?"
    r"(?:month|quarter|year)",
    re.IGNORECASE,
)
_PREPOSITION = "(?i:by|on or before|before|not? later than|(?<=have )until|(?<=has )until)"
WRITTEN_PATTERN = re.compile(rf"\b{_PREPOSITION} (?:{DATE})|(?<=, )(?:{DATE})(?=\))")
NUMERIC_DATE_PATTERN = re.compile(r"\b(\d{1,2})[/.-](\d{1,2})[/.-]((?:20)?\d\d)\b")
NON_DEADLINE_PATTERN = re.compile(
    r"(?:from|until|through|after|since|for|effective|starting|beginning|as of)\b", re.IGNORECASE
)
_TIME_WORD = build_alternation(WORDS["time_unit"] | WORDS["month"] | WORDS["weekday"] | {"tomorrow", "quarter"})
TIME_PATTERN = re.compile(rf"\b{_TIME_WORD}s?\b|\d[/.-]\d+[/.-]\d|\bQ[1-4]\b")
EVENT_ANCHOR_PATTERN = re.compile(rf"{_UNIT} (?:of|after|from|following|before|prior to) ")
EVENT_END_PATTERN = re.compile(r"(?: (?!and |or |if |unless |shall |must |will )[\w'’-]+){1,5}(?=[.,;]|$)")
MONTH_COUNT = 12


@dataclass(frozen=True)
class Calendar:
    """`is_day_first` is None when no date in the document shows the order of day and month."""

    reference_date: date
    issue_date: date | None
    is_day_first: bool | None
    is_contract: bool
    is_bill: bool

    def find_deadlines(self, text: str) -> list[Deadline]:
        """In speech, "made by June" can name a person. In writing, a full date after "by" is always a deadline."""
        found = filter(is_definite, find_deadlines(text, reference_date=self.reference_date))
        candidates = [
            *(Deadline(*match.span(), match[0], None) for match in RECURRING_PATTERN.finditer(text)),
            *(adjust_bounds(replace(other, due_date=self._get_due_date(other, text)), text) for other in found),
            *(
                Deadline(*match.span(), match[0], self.resolve_date(match[0]))
                for match in WRITTEN_PATTERN.finditer(text)
            ),
        ]
        deadlines: list[Deadline] = []
        for candidate in candidates:
            if all(other.end <= candidate.start or candidate.end <= other.start for other in deadlines):
                deadlines.append(candidate)
        return sorted(deadlines, key=lambda deadline: deadline.start)

    def resolve_date(self, expression: str) -> date | None:
        return resolve_due_date(
            NUMERIC_DATE_PATTERN.sub(self._spell_date, expression), reference_date=self.reference_date
        )

    def _get_due_date(self, deadline: Deadline, text: str) -> date | None:
        expression = deadline.expression
        if DATE_PATTERN.search(expression) or has_phrase(expression, "month"):
            return deadline.due_date or (
                self.resolve_date(expression) if NUMERIC_DATE_PATTERN.search(expression) else None
            )
        if self.is_contract:
            # "Within 7 days" or "by noon" counts from an event that may never happen.
            return deadline.due_date if re.search(r"\d{4}", expression) else None
        if (anchor := ISSUE_DATE_ANCHOR_PATTERN.search(expression)) and self.issue_date:
            return resolve_due_date(expression[: anchor.start()], reference_date=self.issue_date)
        if not PERIOD_PATTERN.search(expression) or deadline.due_date is None:
            return deadline.due_date
        if has_phrase(text, "condition"):
            return None
        start_date = self.issue_date if self.is_bill and self.issue_date else self.reference_date
        return resolve_due_date(expression, reference_date=start_date)

    def _spell_date(self, match: re.Match[str]) -> str:
        if self.is_day_first is None:
            return match.group()
        day, month = (match[1], match[2]) if self.is_day_first else (match[2], match[1])
        return f"20{match[3][-2:]}-{month:0>2}-{day:0>2}"


def is_definite(deadline: Deadline) -> bool:
    """Rejects "promptly" and "immediately", which every contract is full of, and the bounds of a period."""
    expression = deadline.expression
    has_value = deadline.due_date or PERIOD_PATTERN.search(expression) or DATE_PATTERN.search(expression)
    return bool(has_value and TIME_PATTERN.search(expression)) and not NON_DEADLINE_PATTERN.match(expression)


def adjust_bounds(deadline: Deadline, text: str) -> Deadline:
    """Leaves "due" to the sentence, and completes the event in "within 10 days after receiving full payment"."""
    start = deadline.end - len(deadline.expression.removeprefix("due "))
    has_event = deadline.due_date is None and EVENT_ANCHOR_PATTERN.search(deadline.expression)
    event_end = EVENT_END_PATTERN.match(text, deadline.end) if has_event else None
    end = event_end.end() if event_end else deadline.end
    return Deadline(start, end, text[start:end], deadline.due_date)


def build_calendar(profile: Profile, statements: Sequence[Statement], reference_date: date) -> Calendar:
    dates = (match for statement in statements for match in NUMERIC_DATE_PATTERN.finditer(statement.text))
    pairs = [(int(match[1]), int(match[2])) for match in dates if DATE_PATTERN.fullmatch(match.group())]
    orders = {first > MONTH_COUNT for first, second in pairs if (first > MONTH_COUNT) != (second > MONTH_COUNT)}
    is_day_first = orders.pop() if len(orders) == 1 else None
    calendar = Calendar(
        reference_date, None, is_day_first, profile.has_type("contract_type"), profile.has_type("bill_type")
    )
    if profile.issue_date and re.search(r"\d{4}|/\d\d$", profile.issue_date.text):
        return replace(calendar, issue_date=calendar.resolve_date(profile.issue_date.text))
    return calendar
