"""Writes the brief of a document: title, gist, key numbers, concerns and dated obligations."""

from analysis.document_briefs.drafting import analyze_document

__all__ = ["analyze_document"]
