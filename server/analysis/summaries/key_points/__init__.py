"""Finds what someone who missed the meeting would want to know."""
