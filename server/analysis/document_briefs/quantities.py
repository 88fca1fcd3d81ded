"""Finds amounts, percentages, periods, dates and counts. A number without a unit is never a quantity."""

import re
from dataclasses import dataclass
from typing import Literal, cast

from analysis.document_briefs.vocabulary import WORDS, build_alternation
from analysis.document_briefs.wording import SPELLED_NUMBER, simplify_text

QuantityKind = Literal["date", "money", "percentage", "duration", "measure", "count"]

_MONTH = rf"(?=[A-Z]){build_alternation(WORDS['month'])}\b(?:\.(?= \d))?"
_DAY = r"\d{1,2}(?:st|nd|rd|th)?"
_YEAR = r"(?:,? (?:19|20)\d\d)"
_NUMERIC_DATE = r"\d{1,2}[/.-](?:\d{1,2}|[A-Z][a-z]{2})[/.-](?:19|20)\d\d|\d{1,2}/\d{1,2}/\d\d|\d{4}-\d\d-\d\d"
DATE = rf"{_DAY} (?:day of |of )?{_MONTH}{_YEAR}?|{_MONTH} {_DAY}\b{_YEAR}?|{_NUMERIC_DATE}"

_DIGITS = r"\d+(?:[.,]\d+)*"
_NUMBER = rf"(?:{SPELLED_NUMBER}(?: \({_DIGITS}\))?|{_DIGITS}(?:(?: ?[–-] ?| to ){_DIGITS})?)"
_SCALE = r"(?i:\s?(?:million|billion|thousand|trillion|lakh|crore|bn|mn|[kmb])\b)?"
_CURRENCY_CODE = build_alternation(WORDS["currency_code"])
_PREFIXED_MONEY = rf"(?:(?:US|[ACS]|AU|CA|NZ|HK)?[$£€¥₹]|{_CURRENCY_CODE}) ?{_DIGITS}{_SCALE}"
_SUFFIXED_MONEY = (
    rf"{_DIGITS}(?: \d{{3}})*{_SCALE} ?(?:€(?! ?\d)|{_CURRENCY_CODE}|{build_alternation(WORDS['currency_name'])})"
)
_SPELLED_MONEY = (
    rf"{SPELLED_NUMBER} (?:and \w\w/100 )?{build_alternation(WORDS['currency_name'])} \({_PREFIXED_MONEY}\)"
)
_MONEY = rf"{_SPELLED_MONEY}|[-−]?{_PREFIXED_MONEY}(?: ?[–-] ?{_PREFIXED_MONEY})?|{_SUFFIXED_MONEY}|{_DIGITS}[p¢]"
_PERCENTAGE = rf"[+−-]?(?:{_DIGITS}(?:[–-]{_DIGITS})?|{SPELLED_NUMBER}) ?(?:%|percent|per cent)(?: \({_DIGITS}%\))?"
_DURATION = (
    rf"{_NUMBER}[ -](?:(?i:business|working|calendar|consecutive) )?{build_alternation(WORDS['time_unit'])}(?i:s)?"
)
_MEASURE = rf"{_NUMBER} ?{build_alternation(WORDS['measure_unit'])}"
_COUNT = r"\d{1,3}(?:,\d{3})+|\d+(?:\.\d+)? (?:million|billion)|[1-9]\d{1,2}(?= [a-z])"

_RATE_UNIT = rf"(?:calendar )?(?:{build_alternation(WORDS['time_unit'])}|annum|quarter|mo|yr|hr)"
RATE_PATTERN = re.compile(
    rf"(?: (?:per|an?|each|every) | ?/ ?){_RATE_UNIT}\b|(?: per |/)(?:square )?[a-zA-Z]+(?: per {_RATE_UNIT})?\b"
    rf"| {build_alternation(WORDS['value_complement'])}\b(?! (?:fee|charge|payment))"
    r"| (?:monthly|annually|weekly|daily)(?=[.,;]|$| (?:in|on|for|and)\b)"
)
BASE_PATTERN = re.compile(r" of(?: [A-Za-z]+){1,4}(?=[.,;]|$)")
QUANTITY_PATTERN = re.compile(
    rf"(?<![\w#/.,:-])(?:(?P<date>{DATE})|(?P<money>{_MONEY})|(?P<percentage>{_PERCENTAGE})"
    rf"|(?P<duration>{_DURATION})|(?P<measure>{_MEASURE})|(?P<count>{_COUNT}))(?!\w)"
)
DATE_PATTERN = re.compile(rf"\b(?:{DATE})")


@dataclass(frozen=True)
class Quantity:
    """`start` and `end` cover `value` and `rate`, which is a phrase such as " per month" or " over budget"."""

    kind: QuantityKind
    value: str
    rate: str
    start: int
    end: int


def find_quantities(text: str) -> list[Quantity]:
    return [build_quantity(match) for match in QUANTITY_PATTERN.finditer(text)]


def build_quantity(match: re.Match[str]) -> Quantity:
    kind = cast(QuantityKind, match.lastgroup)
    rate_match = None if kind == "date" else RATE_PATTERN.match(match.string, match.end())
    if kind == "percentage":
        rate_match = rate_match or BASE_PATTERN.match(match.string, match.end())
    rate = rate_match.group() if rate_match else ""
    value = simplify_text(match.group()).rstrip(".")
    if kind == "duration":
        value = convert_to_noun_phrase(value.lower())
    return Quantity(kind, value, rate, match.start(), match.end() + len(rate))


def convert_to_noun_phrase(duration: str) -> str:
    """Example: "12-month" gives "12 months"."""
    number, unit = re.split(r"[ -](?=[a-z]+$)", duration)
    return f"{number} {unit}" if number in ("1", "one") or unit.endswith("s") else f"{number} {unit}s"
