"""Finds what a meeting decided."""
