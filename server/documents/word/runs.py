"""Reads the text of paragraphs in document order."""

from collections.abc import Mapping

from documents.characters import convert_to_superscript
from documents.word.elements import Element, get_attribute, get_name, get_property, is_enabled, iterate_outermost

CHARACTERS_BY_NAME = {"tab": "\t", "ptab": "\t", "br": "\n", "cr": "\n", "noBreakHyphen": "-"}
NOTE_NAMES = {"footnoteReference": "footnote", "endnoteReference": "endnote"}
CONTENT_NAMES = ("t", "txbxContent", "lastRenderedPageBreak", *CHARACTERS_BY_NAME, *NOTE_NAMES)


class RunReader:
    """Counts pages, and collects the notes and text boxes that the paragraphs refer to."""

    def __init__(self, notes: Mapping[tuple[str, str], Element]) -> None:
        self.page = 1
        self._unread_notes = dict(notes)
        self._note_count = 0
        self._attachments: list[tuple[str, Element]] = []
        self._is_page_empty = True
        self._text_page: int | None = None

    def read_paragraph(self, paragraph: Element) -> tuple[str, int]:
        """Returns the text with its tabs and line breaks, and the page on which it starts."""
        self._text_page = None
        if is_enabled(paragraph, "pPr/pageBreakBefore"):
            self._break_page()
        text = "".join(map(self._read_run, iterate_outermost(paragraph, "r")))
        return text, self._text_page or self.page

    def pop_attachments(self) -> list[tuple[str, Element]]:
        """Returns each note with its mark, and each text box with none, since the last call."""
        attachments, self._attachments = self._attachments, []
        return attachments

    def _read_run(self, run: Element) -> str:
        if is_enabled(run, "rPr/vanish"):
            return ""
        text = "".join(map(self._read_content, iterate_outermost(run, *CONTENT_NAMES)))
        return convert_to_superscript(text) if get_property(run, "rPr/vertAlign") == "superscript" else text

    def _read_content(self, element: Element) -> str:
        name = get_name(element)
        if name == "t":
            self._is_page_empty, self._text_page = False, self._text_page or self.page
            return element.text or ""
        if name in NOTE_NAMES:
            return self._attach_note(NOTE_NAMES[name], get_attribute(element, "id"))
        if name == "txbxContent":
            self._attachments.append(("", element))
        elif name == "lastRenderedPageBreak" or get_attribute(element, "type") == "page":
            self._break_page()
        return CHARACTERS_BY_NAME.get(name, "")

    def _attach_note(self, note_name: str, note_id: str) -> str:
        note = self._unread_notes.pop((note_name, note_id), None)
        if note is None:
            return ""
        self._note_count += 1
        mark = convert_to_superscript(str(self._note_count))
        self._attachments.append((mark, note))
        return mark

    def _break_page(self) -> None:
        """Word records a manual break twice: as typed, and where the next page was last rendered."""
        if not self._is_page_empty:
            self.page, self._is_page_empty = self.page + 1, True


def is_bold(element: Element) -> bool:
    runs = [run for run in iterate_outermost(element, "r") if (run.findtext("{*}t") or "").strip()]
    return bool(runs) and all(is_enabled(run, "rPr/b") for run in runs)
