"""Rewrites a brief's lines in short sentences and everyday words. Names, numbers and dates stay as they are."""

from analysis.plain_language.simplification import simplify_texts

__all__ = ["simplify_texts"]
