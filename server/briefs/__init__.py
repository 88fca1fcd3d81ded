"""Briefs with their sessions, transcripts, content, tasks and answers."""
