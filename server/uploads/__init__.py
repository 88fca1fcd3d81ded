"""Resumable uploads (tus 1.0) and media storage."""
