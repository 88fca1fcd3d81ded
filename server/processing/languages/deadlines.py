"""Deadline expressions in any language."""

from collections.abc import Mapping
from datetime import date

from analysis.deadlines import resolve_due_date
from processing.languages.translator import translate_to_english
from translation import PIVOT_LANGUAGE


def resolve_expression(
    expression: str, *, language: str, reference_date: date, event_dates: Mapping[str, date] | None = None
) -> date | None:
    """Raises TranslationUnavailableError."""
    if language != PIVOT_LANGUAGE:
        # The models are trained on sentences, and drop or repeat the words of a bare phrase.
        sentence = f"{expression[:1].upper()}{expression[1:].rstrip('.')}."
        [expression] = translate_to_english([sentence], language=language)
    return resolve_due_date(expression, reference_date=reference_date, event_dates=event_dates or {})
