"""Writes two to four sentences: what the meeting was about, the main news, what was decided and what happens next."""

import re
from collections.abc import Sequence

from analysis.summaries.key_phrases import KeyPhrase
from analysis.summaries.lines import Line, sort_by_time, write_lines
from analysis.summaries.statements.grammar import is_whole_imperative
from analysis.summaries.statements.phrases import Phrase, parse_imperative
from analysis.summaries.statements.references import has_dangling_reference
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import contains_phrase
from analysis.text import capitalize_first, inflect_verb
from analysis.types import ActionItem, BriefLine

MAX_TOPIC_COUNT = 3
MAX_NAMED_OUTCOME_COUNT = 2
MAX_DECISION_WORD_COUNT = 20
MAX_TASK_WORD_COUNT = 12
MIN_LISTED_POINT_COUNT = 2
CLOSING_SHARE = 0.15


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
    outcomes = [*_describe_decisions(decisions, transcript), *_describe_tasks(action_items, transcript)]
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
    return on_topic[:max_count] or list(key_points[:has_many_points])


def _describe_topics(key_phrases: Sequence[KeyPhrase], transcript: Transcript) -> BriefLine:
    topics = sorted(
        key_phrases[:MAX_TOPIC_COUNT], key=lambda topic: (topic.segment_index, topic.phrase.tokens[0].start)
    )
    if not topics:
        return BriefLine("The recording has no clear topic.", transcript.clauses[0].segment_indexes)
    names = [f"the {topic.phrase.text}" if topic.has_determiner else topic.phrase.text for topic in topics]
    opening = "This memo covers" if transcript.is_memo else "The meeting covered"
    return _build_sentence(f"{opening} {_join_list(names)}", [topic.segment_index for topic in topics])


def _describe_decisions(decisions: Sequence[Line], transcript: Transcript) -> list[BriefLine]:
    """Name the top decisions of one grammatical form. Only one that someone confirmed is reported as agreed."""
    decisions = [line for line in decisions if not line.is_inferred] or decisions[:MAX_NAMED_OUTCOME_COUNT]
    imperatives = [line for line in decisions if line.is_imperative]
    statements = [
        line for line in decisions if line.phrase.words[0] != "we" and not (line.is_inferred or _is_verdict(line))
    ]
    named = (imperatives or statements)[:MAX_NAMED_OUTCOME_COUNT]
    if not named:
        return [
            _build_sentence(f"One outcome is {_write_complement(line)}", line.segment_indexes) for line in decisions[:1]
        ]
    words = [word for line in named for word in line.phrase.words]
    if len(words) > MAX_DECISION_WORD_COUNT or "and" in words:
        named = named[:1]
    opening = "The plan is" if named[0].is_inferred else "The decision was" if transcript.is_memo else "It was agreed"
    text = f"{opening} {_join_list([_write_complement(line) for line in sort_by_time(named)])}"
    # "to go with oak and to go with brass" becomes "to go with oak and brass".
    text = re.sub(r"(?<!not) (to go (?:with|for)|to use) (.+) and \1 ", r" \1 \2 and ", text)
    return [_build_sentence(text, sorted(line.segment_indexes[0] for line in named))]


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


def _describe_tasks(action_items: Sequence[ActionItem], transcript: Transcript) -> list[BriefLine]:
    named = _select_main_tasks(action_items, transcript)
    if not named:
        return []
    texts = [item.text[:1].lower() + item.text[1:].rstrip(".") for item in named]
    if all(map(_has_named_owner, named)) and not transcript.is_long:
        text = _write_assignments(named, texts)
    elif len(named) < len(action_items):
        text = f"Next steps include {_join_list([_write_gerund(text) for text in texts])}"
    else:
        text = f"The next {'step is' if len(named) == 1 else 'steps are'} to {_join_list(texts)}"
    return [_build_sentence(text, [index for item in named for index in item.segment_indexes[:1]])]


def _write_assignments(items: Sequence[ActionItem], texts: Sequence[str]) -> str:
    """Return "Anna will send the report, and Marcus will book the venue"."""
    owners = ["everyone" if item.owner == "Everyone" else item.owner for item in items]
    if len(set(owners)) == 1:
        return f"{owners[0]} will {_join_list(texts)}"
    return ", and ".join(f"{owner} will {text}" for owner, text in zip(owners, texts, strict=True))


def _select_main_tasks(action_items: Sequence[ActionItem], transcript: Transcript) -> list[ActionItem]:
    """Return the short tasks that are firmest and closest to the meeting's topics, in spoken order."""
    weights = {}
    for index, item in enumerate(action_items):
        phrase = parse_imperative(item.text)
        is_simple = (
            len(phrase) <= MAX_TASK_WORD_COUNT
            and {"and", "not", "our"}.isdisjoint(phrase.words)
            and {",", ")"}.isdisjoint(item.text)
        )
        if (
            is_simple
            and _is_clear_assignment(item, phrase, transcript)
            and is_whole_imperative(phrase)
            and not has_dangling_reference(phrase)
        ):
            firmness = 1 + (item.due_date is not None) + (item.owner is not None) + _has_named_owner(item)
            weights[index] = firmness * transcript.sum_weights(phrase.subject_stems)
    best_indexes = sorted(weights, key=lambda index: -weights[index])[:MAX_NAMED_OUTCOME_COUNT]
    return [action_items[index] for index in sorted(best_indexes)]


def _is_clear_assignment(item: ActionItem, phrase: Phrase, transcript: Transcript) -> bool:
    """A long meeting is full of passing promises. Its real tasks have a deadline or are handed out at its end."""
    if not phrase.subject_stems or item.owner in item.text.split() or transcript.has_misheard_word(phrase):
        return False
    is_at_end = item.segment_indexes[0] >= (1 - CLOSING_SHARE) * transcript.clauses[-1].segment_indexes[0]
    is_firm = item.due_date is not None or (is_at_end and item.owner is not None)
    return not transcript.is_long or (is_firm and len(phrase.subject_stems) > 1)


def _has_named_owner(item: ActionItem) -> bool:
    """A label such as "Speaker 2" would go stale in the summary when the user names that speaker."""
    return item.owner is not None and item.owner != item.owner_speaker


def _write_gerund(task_text: str) -> str:
    verb, _, rest = task_text.partition(" ")
    return f"{inflect_verb(verb, 'VBG')} {rest}"


def _join_list(parts: Sequence[str]) -> str:
    return parts[0] if len(parts) == 1 else f"{', '.join(parts[:-1])} and {parts[-1]}"


def _build_sentence(text: str, segment_indexes: Sequence[int]) -> BriefLine:
    return BriefLine(f"{capitalize_first(text)}.", tuple(dict.fromkeys(segment_indexes)))
