"""Spreads a plan's steps over the days that are left."""

import math
from calendar import SATURDAY
from collections.abc import Sequence
from datetime import date, timedelta

from analysis.dates import format_date
from analysis.plans.request import PlanRequest
from analysis.plans.source_context import find_requester

MIN_STEP_COUNT = 3
# An overdue task gets one step more.
MAX_STEP_COUNT = 6
MIN_MIDPOINT_DAY_COUNT = 7


def schedule_steps(steps: Sequence[str], request: PlanRequest) -> list[str]:
    """Dates are written in full, since a stored "today" would be wrong tomorrow."""
    due_date = request.task.due_date
    if due_date is None:
        return list(steps)
    if due_date < request.today:
        requester = find_requester(request)
        action = f"Agree a new date with {requester}" if requester else "Set a new date and tell anyone who is waiting"
        return [f"This was due on {format_date(due_date, today=request.today)}. {action}.", *steps]
    dated_steps = list(steps)
    for day, index in select_checkpoints(len(steps), today=request.today, due_date=due_date).items():
        label = "Deadline" if day == due_date else "Target date"
        dated_steps[index] += f" {label}: {format_date(day, today=request.today)}."
    return dated_steps


def select_checkpoints(step_count: int, *, today: date, due_date: date) -> dict[date, int]:
    """Map up to three days to the index of the last step to be done by each."""
    has_midpoint = (due_date - today).days >= MIN_MIDPOINT_DAY_COUNT
    indexes = (0, step_count // 2 if has_midpoint else 0, step_count - 1)
    return {get_step_date(today, due_date, (index + 1) / step_count): index for index in indexes}


def get_step_date(today: date, due_date: date, progress: float) -> date:
    """A step before the due date moves from a weekend to the Friday before it, unless that is past."""
    day = today + timedelta(days=math.floor((due_date - today).days * progress))
    if day == due_date or day.weekday() < SATURDAY:
        return day
    return max(today, day - timedelta(days=day.weekday() - SATURDAY + 1))
