"""Turns English text into briefs, tasks, answers and plans. Imports no Django."""
