"""Writes small PDFs. Positions are in points from the top left corner of a letter-size page."""

import io
import math

import pypdfium2

PAGE_WIDTH, PAGE_HEIGHT = 612, 792
LINE_PITCH = 13
ENCRYPTION_ENTRY = f"/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <{'1' * 64}> /U <{'2' * 64}> >>"


def draw_text(text, x, y, *, size=10, font="Regular", degrees=0):
    cosine, sine = math.cos(math.radians(degrees)), math.sin(math.radians(degrees))
    matrix = f"{cosine:.3f} {sine:.3f} {-sine:.3f} {cosine:.3f} {x} {PAGE_HEIGHT - y}"
    return f"BT /{font} {size} Tf {matrix} Tm <{text.encode('cp1252').hex()}> Tj ET\n"


def draw_lines(lines, x=72, y=200):
    return "".join(draw_text(line, x, y + index * LINE_PITCH) for index, line in enumerate(lines))


def draw_row(cells, y):
    """A cell wraps at each line break."""
    return "".join(draw_lines(cell.splitlines(), 72 + 150 * index, y) for index, cell in enumerate(cells))


def build_stream(content, entries=""):
    return f"<< {entries} /Length {len(content)} >>\nstream\n{content}\nendstream"


def build_pdf(*page_contents, characters_by_glyph=None, field_value=None, is_encrypted=False):
    """The font "Mapped" draws Latin glyphs that stand for `characters_by_glyph`, so no other font is needed."""
    pairs = [
        f"<{ord(glyph):02x}> <{text.encode('utf-16-be').hex()}>" for glyph, text in (characters_by_glyph or {}).items()
    ]
    font = "<< /Type /Font /Subtype /Type1 /Encoding /WinAnsiEncoding /BaseFont /{} >>"
    fonts = {"Regular": "Helvetica", "Bold": "Helvetica-Bold", "Mapped": "Courier /ToUnicode 3 0 R"}
    resources = (
        f"/Resources << /Font << {' '.join(f'/{name} {font.format(base)}' for name, base in fonts.items())} >> >>"
    )
    fields = "[4 0 R]" if field_value else "[]"
    page_references = " ".join(f"{6 + 2 * index} 0 R" for index in range(len(page_contents)))
    objects = [
        f"<< /Type /Catalog /Pages 2 0 R {f'/AcroForm << /Fields {fields} >>' if field_value else ''} >>",
        f"<< /Type /Pages /Kids [{page_references}] /Count {len(page_contents)} >>",
        build_stream(f"begincmap {len(pairs)} beginbfchar {' '.join(pairs)} endbfchar endcmap"),
        "<< /Type /Annot /Subtype /Widget /FT /Tx /T (value) /F 4 /Rect [200 588 400 604] /AP << /N 5 0 R >> >>",
        build_stream(
            draw_text(field_value or "", 2, PAGE_HEIGHT - 4), f"/Subtype /Form /BBox [0 0 200 16] {resources}"
        ),
    ]
    for content in page_contents:
        page_entries = f"/MediaBox [0 0 {PAGE_WIDTH} {PAGE_HEIGHT}] {resources} /Annots {fields}"
        objects += [
            f"<< /Type /Page /Parent 2 0 R {page_entries} /Contents {len(objects) + 2} 0 R >>",
            build_stream(content),
        ]
    return serialize_objects(objects, ENCRYPTION_ENTRY if is_encrypted else "")


def serialize_objects(objects, trailer_entries):
    body, offsets = "%PDF-1.4\n", ""
    for number, content in enumerate(objects, start=1):
        offsets += f"{len(body):010d} 00000 n \n"
        body += f"{number} 0 obj\n{content}\nendobj\n"
    size = len(objects) + 1
    trailer = f"trailer\n<< /Size {size} /Root 1 0 R {trailer_entries} >>\nstartxref\n{len(body)}\n%%EOF"
    return f"{body}xref\n0 {size}\n0000000000 65535 f \n{offsets}{trailer}".encode()


def scan_pdf(content, *, degrees=0):
    """Returns the PDF with a picture in place of each page."""
    with pypdfium2.PdfDocument(content) as pdf:
        images = [
            page.render(scale=3, grayscale=True).to_pil().rotate(degrees, expand=True, fillcolor=255) for page in pdf
        ]
    output = io.BytesIO()
    images[0].save(output, "PDF", resolution=3 * 72, save_all=True, append_images=images[1:])
    return output.getvalue()
