"""Answers a question from one brief's lines, tasks and source text. docs/ask_and_plans.md describes the method."""

from analysis.answers.answering import answer_question
from analysis.answers.brief_answers import answer_from_brief
from analysis.answers.content import Content

__all__ = ["Content", "answer_from_brief", "answer_question"]
