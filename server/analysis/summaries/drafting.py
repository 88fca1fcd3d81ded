"""Assembles the brief of one meeting."""

import math
from collections.abc import Mapping, Sequence

from analysis.summaries.decisions.selection import rank_decisions
from analysis.summaries.executive_summary import write_summary
from analysis.summaries.follow_ups import rank_follow_ups
from analysis.summaries.key_phrases import rank_key_phrases
from analysis.summaries.key_points.ranking import rank_key_points, score_content
from analysis.summaries.lines import Line, convert_action_item, remove_outdated, select_distinct, write_lines
from analysis.summaries.opening import find_purpose
from analysis.summaries.titles import write_title
from analysis.summaries.transcript import build_transcript
from analysis.summaries.vocabulary import WORD_CLASSES
from analysis.types import ActionItem, BriefDraft, Segment

MAX_DECISION_COUNT = 8
MAX_FOLLOW_UP_COUNT = 4
MIN_KEY_POINT_LIMIT = 5
MAX_KEY_POINT_LIMIT = 8
PURPOSE_TOPIC_WEIGHT = 6.0
DECISION_TOPIC_WEIGHT = 2.5
TASK_TOPIC_WEIGHT = 1.2
OTHER_TOPIC_WEIGHT = 0.8


def summarize_meeting(
    segments: Sequence[Segment], *, action_items: Sequence[ActionItem], speaker_names: Mapping[str, str]
) -> BriefDraft:
    """No line of the result repeats another list's line or one of `action_items`."""
    transcript = build_transcript(segments, speaker_names)
    ranked_decisions = rank_decisions(transcript)
    top_decisions = ranked_decisions[:MAX_DECISION_COUNT]
    action_items = [item for item in action_items if not any(_restates_decision(item, line) for line in top_decisions)]
    tasks = [convert_action_item(item) for item in action_items]
    decisions = select_distinct(ranked_decisions, shown_lines=tasks, max_count=MAX_DECISION_COUNT)
    outcomes = [*tasks, *decisions]
    follow_ups = select_distinct(
        remove_outdated(rank_follow_ups(transcript), decisions), shown_lines=outcomes, max_count=MAX_FOLLOW_UP_COUNT
    )
    ranked_points = list(rank_key_points(transcript, outcomes))
    key_points = select_distinct(
        remove_outdated(ranked_points, [*decisions, *ranked_points]),
        shown_lines=[*outcomes, *follow_ups],
        max_count=_compute_key_point_limit(transcript.word_count),
    )
    purpose = find_purpose(transcript)
    key_phrases = rank_key_phrases(
        transcript,
        weighted_lines=[
            *([(PURPOSE_TOPIC_WEIGHT, purpose)] if purpose else []),
            *((DECISION_TOPIC_WEIGHT, line) for line in decisions),
            *((TASK_TOPIC_WEIGHT, line) for line in tasks),
            *((OTHER_TOPIC_WEIGHT, line) for line in key_points if score_content(line.phrase)),
            *((OTHER_TOPIC_WEIGHT, line) for line in follow_ups),
        ],
        person_names={*speaker_names.values(), *(item.owner for item in action_items if item.owner)},
    )
    summary = write_summary(
        transcript,
        purpose=purpose,
        key_phrases=key_phrases,
        key_points=key_points,
        decisions=decisions,
        action_items=action_items,
    )
    return BriefDraft(
        title=write_title(transcript, key_phrases, decisions),
        summary=summary,
        key_points=tuple(line for line in write_lines(key_points) if line not in summary),
        decisions=write_lines(decisions),
        follow_ups=write_lines(follow_ups),
        action_items=tuple(action_items),
    )


def _restates_decision(item: ActionItem, decision: Line) -> bool:
    """Match a task that nobody took on with "We decided to hire two agents" or "Let's push the release to May"."""
    if item.owner or decision.is_inferred:
        return False
    sets_date = decision.phrase.words[0] in WORD_CLASSES["scheduling_verb"] and "by" not in decision.phrase.words
    if not (sets_date or (decision.is_explicit and not item.deadline_expression)):
        return False
    task = convert_action_item(item)
    # The decision may hold a later correction of the task's date.
    corrected_stems = task.claim.dates if task.segment_indexes[0] in decision.segment_indexes else frozenset()
    return task.phrase.stems - corrected_stems <= decision.phrase.stems


def _compute_key_point_limit(word_count: int) -> int:
    """Allow one more key point each time that the meeting doubles in length, from 5 at 600 words."""
    return min(max(round(math.log2(1 + word_count / 20)), MIN_KEY_POINT_LIMIT), MAX_KEY_POINT_LIMIT)
