"""The texts that either the built-in analysis or a self-hosted language model writes. All of them are English."""

from collections.abc import Collection, Sequence
from typing import Protocol

from analysis.answers import Content, answer_question
from analysis.plain_language import simplify_texts
from analysis.plans import PlanRequest, draft_plan
from analysis.types import Answer, BriefDraft, Segment


class Writer(Protocol):
    def revise_summary(self, brief: BriefDraft, segments: Sequence[Segment]) -> BriefDraft:
        """Return `brief`, the built-in analysis of `segments`, with this writer's summary."""

    def answer_question(self, question: str, content: Content) -> Answer | None:
        """Return None when `content` does not cover the question."""

    def simplify_texts(self, texts: Sequence[str], *, segments: Sequence[Segment], names: Collection[str]) -> list[str]:
        """Return each of `texts` in plain language."""

    def draft_plan(self, request: PlanRequest) -> list[str]:
        """Return three to seven steps, without their numbers."""


class BuiltInWriter:
    answer_question = staticmethod(answer_question)
    simplify_texts = staticmethod(simplify_texts)
    draft_plan = staticmethod(draft_plan)

    def revise_summary(self, brief: BriefDraft, segments: Sequence[Segment]) -> BriefDraft:
        return brief
