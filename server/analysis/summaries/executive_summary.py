"""Writes two to four sentences: why the meeting was held, what it decided, the main news and what happens next."""

import re
from collections.abc import Sequence

from analysis.summaries.key_phrases import KeyPhrase
from analysis.summaries.key_points.ranking import score_content
from analysis.summaries.lines import Line, build_sentence, join_list, sort_by_time, write_lines
from analysis.summaries.next_steps import describe_tasks
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import contains_phrase
from analysis.types import ActionItem, BriefLine

MAX_TOPIC_COUNT = 3
MAX_NAMED_DECISION_COUNT = 2
MAX_DECISION_WORD_COUNT = 20
MIN_SENTENCE_COUNT = 2
MAX_SENTENCE_COUNT = 4


def write_summary(
    transcript: Transcript,
    *,
    purpose: Line | None,
    key_phrases: Sequence[KeyPhrase],
    key_points: Sequence[Line],
    decisions: Sequence[Line],
    action_items: Sequence[ActionItem],
) -> tuple[BriefLine, ...]:
    """`key_phrases`, `key_points` and `decisions` are ranked, best first. The result may hold some `key_points`."""
    if not transcript.clauses:
        return ()
    opening = _describe_purpose(purpose, key_phrases, transcript)
    outcome = _describe_decisions(decisions, transcript)
    next_steps = describe_tasks(action_items, transcript)
    topics = _describe_topics(key_phrases, transcript)
    if transcript.is_long:
        # A decision that was only inferred is too uncertain to lead with.
        is_agreed = any(not line.is_inferred for line in decisions)
        sentences = [*opening, *(outcome + topics if is_agreed else topics + outcome)]
        sentences += [*write_lines(key_points[: int(not outcome)]), *next_steps]
    else:
        news = write_lines(_select_news(key_points, key_phrases)[: 1 if outcome else 2])
        sentences = [*opening, *outcome, *news, *next_steps]
        # The topics of a short meeting mostly repeat its tasks.
        if len(sentences) < MIN_SENTENCE_COUNT and not opening:
            sentences = topics + sentences
    if len(sentences) < MIN_SENTENCE_COUNT:
        sentences += _describe_missing_outcomes(decisions, action_items, transcript)
    return tuple(sentences)


def _describe_purpose(
    purpose: Line | None, key_phrases: Sequence[KeyPhrase], transcript: Transcript
) -> list[BriefLine]:
    if purpose:
        return [build_sentence(f"The purpose was to {purpose.phrase.text}", purpose.segment_indexes)]
    subject = next((topic for topic in key_phrases if topic.is_stated_subject), None)
    if subject is None or transcript.is_long:
        return []
    opening = "The purpose was to plan" if subject.is_planned_event else "The meeting was about"
    if transcript.is_memo:
        opening = "This memo is about"
    return [build_sentence(f"{opening} {_write_topic(subject)}", [subject.segment_index])]


def _select_news(key_points: Sequence[Line], key_phrases: Sequence[KeyPhrase]) -> list[Line]:
    """Return the key points that report a figure, progress or trouble about one of the main topics."""
    topic_stems = {stem for topic in key_phrases for stem in topic.phrase.subject_stems}
    on_topic = (line for line in key_points if not topic_stems.isdisjoint(line.phrase.stems))
    return [line for line in on_topic if score_content(line.phrase)]


def _describe_topics(key_phrases: Sequence[KeyPhrase], transcript: Transcript) -> list[BriefLine]:
    topics = key_phrases[: MAX_TOPIC_COUNT if transcript.is_long else MAX_TOPIC_COUNT - 1]
    if not topics:
        return [BriefLine("The recording has no clear topic.", transcript.clauses[0].segment_indexes)]
    opening = "The main topic was" if len(topics) == 1 else "The main topics were"
    text = f"{opening} {join_list([_write_topic(topic) for topic in topics])}"
    return [build_sentence(text, [topic.segment_index for topic in topics])]


def _write_topic(topic: KeyPhrase) -> str:
    return f"the {topic.phrase.text}" if topic.has_determiner else topic.phrase.text


def _describe_missing_outcomes(
    decisions: Sequence[Line], action_items: Sequence[ActionItem], transcript: Transcript
) -> list[BriefLine]:
    if action_items:
        text = "One task was recorded." if len(action_items) == 1 else "Several tasks were recorded."
        return [BriefLine(text, action_items[0].segment_indexes)]
    text = "No tasks were found." if decisions else "No decisions or tasks were found."
    return [BriefLine(text, transcript.clauses[0].segment_indexes)]


def _describe_decisions(decisions: Sequence[Line], transcript: Transcript) -> list[BriefLine]:
    """Name the top decisions of one grammatical form. Only one that someone confirmed is reported as agreed."""
    decisions = [line for line in decisions if not line.is_inferred] or decisions[:MAX_NAMED_DECISION_COUNT]
    imperatives = [line for line in decisions if line.is_imperative]
    statements = [
        line for line in decisions if line.phrase.words[0] != "we" and not (line.is_inferred or _is_verdict(line))
    ]
    named = (imperatives or statements)[:MAX_NAMED_DECISION_COUNT]
    if not named or (decisions[0].is_inferred and not decisions[0].is_imperative):
        opening = "It was confirmed" if any(map(_is_verdict, decisions[:1])) else "One outcome was"
        return [build_sentence(f"{opening} {_write_complement(line)}", line.segment_indexes) for line in decisions[:1]]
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
