"""Turns speech into clauses, and decides which of them can be shown as written statements."""
