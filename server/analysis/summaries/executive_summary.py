"""Writes two to four sentences: what the meeting was about, the main news, what was decided and what happens next."""

import re
from collections.abc import Sequence

from analysis.summaries.key_phrases import KeyPhrase
from analysis.summaries.lines import Line, build_sentence, join_list, sort_by_time, write_lines
from analysis.summaries.next_steps import describe_tasks
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import contains_phrase
from analysis.types import ActionItem, BriefLine

MAX_TOPIC_COUNT = 3
MAX_NAMED_DECISION_COUNT = 2
MAX_DECISION_WORD_COUNT = 20
MIN_LISTED_POINT_COUNT = 2


def write_summary(
    transcript: Transcript,
    *,
    key_phrases: Sequence[KeyPhrase],
    lead_points: Sequence[Line],
    decisions: Sequence[Line],
    action_items: Sequence[ActionItem],
) -> tuple[BriefLine, ...]:
    """`key_phrases` and `decisions` are ranked, best first."""
    if not transcript.clauses:
        return ()
    outcomes = [*_describe_decisions(decisions, transcript), *describe_tasks(action_items, transcript)]
    topics = _describe_topics(key_phrases, transcript)
    if not decisions and not action_items:
        outcomes = [BriefLine("No decisions or tasks were found.", topics.segment_indexes)]
    elif not outcomes and not lead_points:
        text = "One task was recorded." if len(action_items) == 1 else "Several tasks were recorded."
        outcomes = [BriefLine(text, action_items[0].segment_indexes)]
    return (topics, *write_lines(lead_points), *outcomes)


def select_lead_points(
    key_points: Sequence[Line], key_phrases: Sequence[KeyPhrase], *, has_decision: bool
) -> list[Line]:
    """Return the key points that move from their list to the summary: the best ones about the topics that it names."""
    topic_stems = {stem for topic in key_phrases[:MAX_TOPIC_COUNT] for stem in topic.phrase.subject_stems}
    on_topic = [line for line in key_points if not topic_stems.isdisjoint(line.phrase.stems)]
    has_many_points = len(key_points) > MIN_LISTED_POINT_COUNT
    max_count = 1 + (not has_decision and len(key_points) > MIN_LISTED_POINT_COUNT + 1)
    return on_topic[:max_count] or list(key_points[:1] if has_many_points else ())


def _describe_topics(key_phrases: Sequence[KeyPhrase], transcript: Transcript) -> BriefLine:
    topics = sorted(
        key_phrases[:MAX_TOPIC_COUNT], key=lambda topic: (topic.segment_index, topic.phrase.tokens[0].start)
    )
    if not topics:
        return BriefLine("The recording has no clear topic.", transcript.clauses[0].segment_indexes)
    names = [f"the {topic.phrase.text}" if topic.has_determiner else topic.phrase.text for topic in topics]
    opening = "This memo covers" if transcript.is_memo else "The meeting covered"
    return build_sentence(f"{opening} {join_list(names)}", [topic.segment_index for topic in topics])


def _describe_decisions(decisions: Sequence[Line], transcript: Transcript) -> list[BriefLine]:
    """Name the top decisions of one grammatical form. Only one that someone confirmed is reported as agreed."""
    decisions = [line for line in decisions if not line.is_inferred] or decisions[:MAX_NAMED_DECISION_COUNT]
    imperatives = [line for line in decisions if line.is_imperative]
    statements = [
        line for line in decisions if line.phrase.words[0] != "we" and not (line.is_inferred or _is_verdict(line))
    ]
    named = (imperatives or statements)[:MAX_NAMED_DECISION_COUNT]
    if not named:
        return [
            build_sentence(f"One outcome is {_write_complement(line)}", line.segment_indexes) for line in decisions[:1]
        ]
    words = [word for line in named for word in line.phrase.words]
    if len(words) > MAX_DECISION_WORD_COUNT or "and" in words:
        named = named[:1]
    opening = "The plan is" if named[0].is_inferred else "The decision was" if transcript.is_memo else "It was agreed"
    text = f"{opening} {join_list([_write_complement(line) for line in sort_by_time(named)])}"
    # "to go with oak and to go with brass" becomes "to go with oak and brass".
    text = re.sub(r"(?<!not) (to go (?:with|for)|to use) (.+) and \1 ", r" \1 \2 and ", text)
    return [build_sentence(text, sorted(line.segment_indexes[0] for line in named))]


def _is_verdict(decision: Line) -> bool:
    """Match "The board approved the budget", which reports its own decision."""
    return contains_phrase(decision.phrase.words, "decided") or contains_phrase(decision.phrase.words, "verdict")


def _write_complement(decision: Line) -> str:
    """Return "to move the launch", "not to discount kegs" or "that the case will be rubber"."""
    if not decision.is_imperative:
        return f"that {decision.phrase.lower_first_word().text}"
    if decision.phrase.words[:2] == ("do", "not"):
        return f"not to {decision.phrase[2:].text}"
    return f"to {decision.phrase.text}"
