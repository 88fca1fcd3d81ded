import pytest

from documents.tests.pdf_files import build_pdf, draw_lines, draw_row, draw_text, scan_pdf

LEFT_LINES = [
    "The tenant shall keep the flat clean and",
    "shall report any damage to the landlord",
    "as soon as it is found, and shall allow a",
    "visit to inspect it.",
]
RIGHT_LINES = [
    "The landlord shall insure the building",
    "and shall keep the roof and the drains",
    "in good repair for the whole term of",
    "this lease and any renewal.",
]
PARAGRAPHS = [" ".join(LEFT_LINES), " ".join(RIGHT_LINES)]
COLUMNS = draw_lines(LEFT_LINES, x=72) + draw_lines(RIGHT_LINES, x=320)


def test_columns_are_read_one_after_the_other(read_texts):
    assert read_texts(build_pdf(COLUMNS), "pdf") == PARAGRAPHS


def test_columns_drawn_line_by_line_are_separated(read_texts):
    content = "".join(
        draw_text(left, 72, 200 + 13 * index) + draw_text(right, 320, 200 + 13 * index)
        for index, (left, right) in enumerate(zip(LEFT_LINES, RIGHT_LINES, strict=True))
    )

    assert read_texts(build_pdf(content), "pdf") == PARAGRAPHS


def test_bold_line_is_a_heading(read_passages):
    content = draw_text("Repairs", 72, 186, font="Bold") + draw_lines(LEFT_LINES)

    assert [passage.is_heading for passage in read_passages(build_pdf(content), "pdf")] == [True, False]


def test_row_with_a_wrapped_cell_keeps_its_column_labels(read_texts):
    content = draw_row(["Item", "Hours", "Amount"], 200) + draw_row(["Design of the\nhome page", "12", "$960"], 220)

    assert read_texts(build_pdf(content), "pdf")[1] == "Design of the home page | Hours: 12 | Amount: $960"


def test_values_drawn_after_all_labels_stay_with_them(read_texts):
    content = draw_lines(["Rent", "Water", "Parking", "Total"]) + draw_lines(["$900", "$30", "$70", "$1,000"], x=300)

    assert read_texts(build_pdf(content), "pdf") == ["Rent: $900", "Water: $30", "Parking: $70", "Total: $1,000"]


def test_form_field_value_is_read(read_texts):
    assert read_texts(build_pdf(draw_text("Deposit:", 72, 200), field_value="$900"), "pdf") == ["Deposit: $900"]


def test_running_header_and_page_numbers_are_dropped(read_texts):
    pages = [
        draw_text("Acme lease", 72, 40) + draw_lines(lines) + draw_text(f"Confidential - {number}", 300, 760)
        for number, lines in enumerate([LEFT_LINES, RIGHT_LINES], start=1)
    ]

    assert read_texts(build_pdf(*pages), "pdf") == PARAGRAPHS


def test_amounts_at_the_foot_of_pages_are_kept(read_texts):
    pages = [draw_lines(LEFT_LINES) + draw_text(f"Total: ${amount}", 72, 760) for amount in (401, 402)]

    assert read_texts(build_pdf(*pages), "pdf")[1::2] == ["Total: $401", "Total: $402"]


def test_sentence_is_completed_across_a_page_break(read_passages):
    pages = [draw_lines(["The tenant shall pay the deposit by the"]), draw_lines(["end of March. Keys follow."])]

    passages = read_passages(build_pdf(*pages), "pdf")

    assert [(passage.page, passage.text) for passage in passages] == [
        (1, "The tenant shall pay the deposit by the end of March."),
        (2, "Keys follow."),
    ]


@pytest.mark.parametrize(
    ("prefix", "suffix", "expected"), [("agree", "ment", "agreement"), ("third", "party", "third-party")]
)
def test_line_end_hyphen_stays_only_in_a_compound(read_texts, prefix, suffix, expected):
    content = draw_lines([f"Both sides accept the {prefix}-", f"{suffix} terms."])

    assert read_texts(build_pdf(content), "pdf") == [f"Both sides accept the {expected} terms."]


def test_wide_space_after_a_sentence_starts_no_cell(read_texts):
    content = draw_text("Pay the rent.", 72, 200) + draw_text("Keep the flat clean.", 142, 200)

    assert read_texts(build_pdf(content), "pdf") == ["Pay the rent. Keep the flat clean."]


def test_footnote_mark_does_not_join_the_number(read_texts):
    content = "BT /Regular 10 Tf 72 500 Td (The fee is $40) Tj /Regular 6 Tf 3 Ts (1) Tj ET"

    assert read_texts(build_pdf(content), "pdf") == ["The fee is $40¹"]


def test_diagonal_watermark_is_dropped(read_texts):
    assert read_texts(build_pdf(COLUMNS + draw_text("DRAFT", 150, 300, size=80, degrees=45)), "pdf") == PARAGRAPHS


def test_sideways_text_is_read(read_texts):
    content = "".join(draw_text(line, 200 + 13 * index, 600, degrees=90) for index, line in enumerate(LEFT_LINES))

    assert read_texts(build_pdf(content), "pdf") == PARAGRAPHS[:1]


def test_arabic_keeps_its_ligatures_and_numbers_in_reading_order(read_texts):
    characters = {"a": "خ", "b": "لا", "c": "ل", "d": "ي", "e": "و", "f": "م", "1": "1", "5": "5", " ": " "}
    content = draw_text("fed 15 cba", 400, 200, font="Mapped")

    assert read_texts(build_pdf(content, characters_by_glyph=characters), "pdf") == ["خلال 15 يوم"]


@pytest.mark.parametrize(("glyph_step", "line_step"), [((6, 0), (0, 13)), ((0, 10), (-14, 0))], ids=["across", "down"])
def test_japanese_lines_join_without_spaces(read_texts, glyph_step, line_step):
    text = "賃借人は毎月末日までに翌月分の賃料を支払う" * 2
    glyphs = {character: chr(ord("a") + index) for index, character in enumerate(dict.fromkeys(text))}
    content = ""
    for index, character in enumerate(text):
        line, column = divmod(index, 25)
        x, y = (200 + column * glyph_step[axis] + line * line_step[axis] for axis in (0, 1))
        content += draw_text(glyphs[character], x, y, font="Mapped")

    pdf = build_pdf(content, characters_by_glyph={glyph: character for character, glyph in glyphs.items()})

    assert read_texts(pdf, "pdf") == [text]


def test_scan_that_is_upside_down_and_skewed_is_read(read_texts):
    assert read_texts(scan_pdf(build_pdf(COLUMNS), degrees=181), "pdf") == PARAGRAPHS
