"""Finds the obligations that have a deadline."""

from analysis.document_briefs.obligations.extraction import find_obligations

__all__ = ["find_obligations"]
