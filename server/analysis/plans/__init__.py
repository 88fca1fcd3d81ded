"""Drafts the steps of a task from its kind of work, its source and the time left."""

from analysis.plans.drafting import draft_plan
from analysis.plans.request import PlanRequest

__all__ = ["PlanRequest", "draft_plan"]
