from documents.tests.word_files import build_docx, build_paragraph, build_run, build_table, build_table_row


def test_tracked_changes_give_the_final_text(read_texts):
    deletion = "<w:del><w:r><w:delText>$900</w:delText></w:r></w:del>"
    body = build_paragraph("The rent is ", deletion, f"<w:ins>{build_run('$950.')}</w:ins>")

    assert read_texts(build_docx(body), "docx") == ["The rent is $950."]


def test_moved_text_is_read_once(read_texts):
    body = "".join(build_paragraph(f"<w:{name}>{build_run('No pets.')}</w:{name}>") for name in ("moveFrom", "moveTo"))

    assert read_texts(build_docx(body), "docx") == ["No pets."]


def test_deleted_paragraph_mark_joins_two_paragraphs(read_texts):
    body = build_paragraph("The rent ", properties="<w:rPr><w:del/></w:rPr>") + build_paragraph("is $950.")

    assert read_texts(build_docx(body), "docx") == ["The rent is $950."]


def test_deleted_row_is_dropped(read_texts):
    body = build_table(build_table_row("Rent", "$950"), build_table_row("Parking", "$70", properties="<w:del/>"))

    assert read_texts(build_docx(body), "docx") == ["Rent: $950"]


def test_hidden_text_is_dropped(read_texts):
    body = build_paragraph("The rent is $950.", build_run(" Ask for more.", "<w:vanish/>"))

    assert read_texts(build_docx(body), "docx") == ["The rent is $950."]


def test_text_box_is_read_once_after_its_paragraph(read_texts):
    box = f"<w:txbxContent>{build_paragraph('No pets.')}</w:txbxContent>"
    copies = f"<mc:AlternateContent><mc:Choice>{box}</mc:Choice><mc:Fallback>{box}</mc:Fallback></mc:AlternateContent>"
    body = build_paragraph("The rent ", f"<w:r>{copies}</w:r>", "is $950.")

    assert read_texts(build_docx(body), "docx") == ["The rent is $950.", "No pets."]


def test_footnote_follows_its_paragraph(read_texts):
    body = build_paragraph("Pay $950.", '<w:r><w:footnoteReference w:id="7"/></w:r>') + build_paragraph("No pets.")
    footnotes = f'<w:footnote w:id="7">{build_paragraph("Before tax.")}</w:footnote>'

    assert read_texts(build_docx(body, footnotes=footnotes), "docx") == ["Pay $950.¹", "¹ Before tax.", "No pets."]


def test_header_is_dropped(read_texts):
    assert read_texts(build_docx(build_paragraph("No pets."), header=build_paragraph("Acme")), "docx") == ["No pets."]


def test_cell_that_spans_rows_names_each_of_them(read_texts):
    body = build_table(
        build_table_row("Site", "Item", "Cost"),
        build_table_row("Leeds", "Roof", "$900"),
        build_table_row("<w:tcPr><w:vMerge/></w:tcPr>", "Drains", "$300"),
    )

    assert read_texts(build_docx(body), "docx")[2] == "Leeds | Item: Drains | Cost: $300"


def test_nested_table_keeps_its_rows(read_texts):
    body = build_table(build_table_row("Our prices.", build_table(build_table_row("Rent", "$950"))))

    assert read_texts(build_docx(body), "docx") == ["Our prices.", "Rent: $950"]


def test_heading_style_is_recognized_under_a_translated_id(read_passages):
    body = build_paragraph("Miete", properties='<w:pStyle w:val="berschrift1"/>')
    styles = '<w:style w:styleId="berschrift1"><w:name w:val="heading 1"/></w:style>'

    assert read_passages(build_docx(body, styles=styles), "docx")[0].is_heading


def test_clauses_keep_their_numbers(read_texts):
    levels = "".join(f'<w:lvl w:ilvl="{level}"><w:numFmt w:val="decimal"/></w:lvl>' for level in (0, 1))
    numbering = f'<w:abstractNum w:abstractNumId="0">{levels}</w:abstractNum>'
    numbering += '<w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>'
    body = "".join(
        build_paragraph("No pets.", properties=f'<w:numPr><w:ilvl w:val="{level}"/><w:numId w:val="1"/></w:numPr>')
        for level in (0, 1)
    )

    assert read_texts(build_docx(body, numbering=numbering), "docx") == ["1. No pets.", "1.1 No pets."]


def test_page_break_that_word_records_twice_counts_once(read_passages):
    body = build_paragraph("No pets.", '<w:r><w:br w:type="page"/></w:r>')
    body += build_paragraph("<w:r><w:lastRenderedPageBreak/></w:r>", "No smoking.")

    assert [passage.page for passage in read_passages(build_docx(body), "docx")] == [1, 2]
