"""Finds the columns, tables and paragraphs of a page from the positions of its words."""

from documents.layout.boxes import TextBox
from documents.layout.pages import read_page_layout

__all__ = ["TextBox", "read_page_layout"]
