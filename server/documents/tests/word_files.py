"""Writes small Word files from XML."""

import io
import zipfile

NAMESPACES = (
    'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" '
    'xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"'
)
RELATIONSHIP_TYPE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"


def build_run(text, properties=""):
    return f'<w:r><w:rPr>{properties}</w:rPr><w:t xml:space="preserve">{text}</w:t></w:r>'


def build_paragraph(*parts, properties=""):
    """A part is XML or plain text."""
    content = "".join(part if part.startswith("<") else build_run(part) for part in parts)
    return f"<w:p><w:pPr>{properties}</w:pPr>{content}</w:p>"


def build_table_row(*cells, properties=""):
    content = "".join(f"<w:tc>{cell if cell.startswith('<') else build_paragraph(cell)}</w:tc>" for cell in cells)
    return f"<w:tr><w:trPr>{properties}</w:trPr>{content}</w:tr>"


def build_table(*rows):
    return f"<w:tbl>{''.join(rows)}</w:tbl>"


def build_relationships(targets_by_type):
    items = (
        f'<Relationship Id="{name}" Type="{RELATIONSHIP_TYPE}/{name}" Target="{target}"/>'
        for name, target in targets_by_type.items()
    )
    namespace = "http://schemas.openxmlformats.org/package/2006/relationships"
    return f'<Relationships xmlns="{namespace}">{"".join(items)}</Relationships>'


def build_docx(body, **contents_by_part):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("_rels/.rels", build_relationships({"officeDocument": "word/document.xml"}))
        archive.writestr("word/document.xml", f"<w:document {NAMESPACES}><w:body>{body}</w:body></w:document>")
        targets = {name: f"{name}.xml" for name in contents_by_part}
        archive.writestr("word/_rels/document.xml.rels", build_relationships(targets))
        for name, content in contents_by_part.items():
            archive.writestr(f"word/{name}.xml", f"<w:{name} {NAMESPACES}>{content}</w:{name}>")
    return output.getvalue()
