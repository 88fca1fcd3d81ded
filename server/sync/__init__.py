"""The change feed, and the writes that devices send: edits, deletions, imports and settings."""
