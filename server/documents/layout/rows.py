"""Gives each cell of a table the label of the header cell above it."""

from collections.abc import Sequence

from documents.characters import is_numeric
from documents.layout.bands import Band
from documents.layout.boxes import TextBox, measure_horizontal_overlap
from documents.tables import format_row, is_header_row

# In ems. A wider gap ends a table.
MAX_ROW_GAP = 2.2


def format_rows(bands: Sequence[Band]) -> dict[int, str]:
    """Returns the text of each band that has several cells, by its index."""
    texts = {}
    header: Band = []
    subheading = ""
    for index, band in enumerate(bands):
        if header and not is_inside_table(band, bands[index - 1], header):
            header, subheading = [], ""
        cells = list_texts(band)
        if starts_table(bands, index, has_header=bool(header)):
            header, subheading = band, ""
        elif header and band[0].is_bold:
            subheading = band[0].text if len(band) < len(header) - 1 and not any(map(is_numeric, cells[1:])) else ""
        elif subheading and len(band) >= len(header):
            cells[0] = f"{subheading}, {cells[0]}"
        if len(band) > 1:
            is_only_row = bands[index - 1] is header and not continues_table(bands, index + 1)
            labels = [] if band is header else match_labels(band, header)
            texts[index] = format_row(cells, labels, is_only_row=is_only_row)
    return texts


def starts_table(bands: Sequence[Band], index: int, *, has_header: bool) -> bool:
    """Tells whether `bands[index]` is a header row."""
    band = bands[index]
    is_bold = all(cell.is_bold for cell in band)
    if len(band) == 1 or continues_table(bands, index) or (has_header and not is_bold):
        return False
    next_row = next((other for other in bands[index + 1 : index + 3] if len(other) > 1), [])
    is_aligned = bool(match_labels(next_row, band))
    return is_aligned and is_header_row(list_texts(band), list_texts(next_row), is_styled=is_bold)


def continues_table(bands: Sequence[Band], index: int) -> bool:
    if not 0 < index < len(bands):
        return False
    return len(bands[index - 1]) == len(bands[index]) and not is_apart(bands[index - 1], bands[index])


def list_texts(band: Band) -> list[str]:
    return [cell.text for cell in band]


def is_inside_table(band: Band, previous_band: Band, header: Band) -> bool:
    """A single line is inside when it is a subheading, which does not reach the columns of values."""
    if is_apart(previous_band, band):
        return False
    return len(band) > 1 or all(measure_horizontal_overlap(band[0], cell) < 0 for cell in header[1:])


def is_apart(upper: Band, lower: Band) -> bool:
    gap = min(cell.top for cell in lower) - max(cell.bottom for cell in upper)
    return gap > MAX_ROW_GAP * lower[0].font_size


def match_labels(row: Band, header: Band) -> list[str]:
    """Returns no label when the cells do not fall under distinct header cells."""
    if not header or not row:
        return []
    header_cells = [find_header_cell(cell, header) for cell in row[1:]]
    first_label = header[0].text if len(row) == len(header) else ""
    return [first_label, *list_texts(header_cells)] if len(set(header_cells)) == len(header_cells) else []


def find_header_cell(cell: TextBox, header: Band) -> TextBox:
    return max(header, key=lambda header_cell: measure_horizontal_overlap(cell, header_cell))
