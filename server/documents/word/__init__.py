"""Reads a Word file.

docx2python finds its parts and numbers its lists. The text comes from the XML, because that library's text repeats each
text box, keeps hidden runs, and mixes its own markup for links, pictures and notes with the author's words.
"""

from documents.word.reader import read_docx

__all__ = ["read_docx"]
