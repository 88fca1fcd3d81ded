"""Reads a PDF's text layer with PDFium, and its scanned pages with Tesseract."""

from documents.pdf.reader import read_pdf, recognize_pages

__all__ = ["read_pdf", "recognize_pages"]
