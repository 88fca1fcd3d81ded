"""Writes a table's rows as passages that make sense alone."""

import re
from collections.abc import Sequence
from itertools import zip_longest

from analysis.passages import CELL_SEPARATOR, LIST_MARKER_PATTERN
from documents.characters import is_numeric

MIN_HEADER_COLUMN_COUNT = 3
MAX_LABEL_LENGTH = 60
# A column can be named for a period: "2027", "Q1", "FY26", "24/02/27".
PERIOD_PATTERN = re.compile(r"(?<![\d,.$£€-])(?:19|20)\d\d\b|\b(?:[QH]\d|FY ?\d+)\b|\d+/\d+/\d+")


def format_table(rows: Sequence[Sequence[str]], *, is_first_row_styled: bool = False) -> list[str]:
    """Returns one text for each of `rows`, whose cells are in column order."""
    if len(rows) < 2 or not is_header_row(rows[0], rows[1], is_styled=is_first_row_styled):
        return list(map(format_row, rows))
    return [format_row(rows[0]), *(format_row(row, rows[0], is_only_row=len(rows) == 2) for row in rows[1:])]


def is_header_row(cells: Sequence[str], next_cells: Sequence[str], *, is_styled: bool) -> bool:
    if max(len(cells), len(next_cells)) < MIN_HEADER_COLUMN_COUNT or sum(map(bool, cells)) < 2:
        return False
    has_dates_below = any(map(is_numeric, next_cells)) and not any(map(is_numeric, cells))
    return all(map(can_be_label, cells)) and (is_styled or has_dates_below or any(map(is_quantity, next_cells)))


def is_quantity(cell: str) -> bool:
    return is_numeric(cell) and not PERIOD_PATTERN.search(cell)


def can_be_label(cell: str) -> bool:
    return len(cell) <= MAX_LABEL_LENGTH and ":" not in cell and not is_quantity(cell)


def format_row(cells: Sequence[str], column_labels: Sequence[str] = (), *, is_only_row: bool = False) -> str:
    """Examples: "Deposit: $900", and with labels "Design | Hours: 12 | Amount: $960"."""
    pairs = [(label, cell) for label, cell in zip_longest(column_labels, cells, fillvalue="") if cell]
    if not pairs:
        return ""
    first_label, name = pairs[0]
    # A form can set its labels above its values, and then the first value is no name for the others.
    if is_only_row and first_label and is_numeric(name):
        return CELL_SEPARATOR.join(f"{label}: {cell}" if label else cell for label, cell in pairs)
    if len(pairs) == 2 and pairs[1][0] in ("", *column_labels[-1:]):
        return format_pair(name, pairs[1][1])
    texts = [name, *(f"{label}: {cell}" if label else cell for label, cell in pairs[1:])]
    return CELL_SEPARATOR.join(texts).replace(f":{CELL_SEPARATOR}", ": ")


def format_pair(name: str, value: str) -> str:
    if name.endswith((":", "：")) or LIST_MARKER_PATTERN.fullmatch(name):
        return f"{name} {value}"
    has_label = any(map(str.isalpha, name)) and "@" not in name and ": " not in name and ": " not in value
    return f"{name}: {value}" if has_label else f"{name}{CELL_SEPARATOR}{value}"
