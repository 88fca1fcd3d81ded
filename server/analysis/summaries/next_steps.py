"""Writes the sentence of an executive summary that names the main tasks."""

import math
from collections.abc import Sequence

from analysis.summaries.lines import build_sentence, join_list
from analysis.summaries.statements.grammar import is_whole_imperative
from analysis.summaries.statements.phrases import Phrase, parse_imperative
from analysis.summaries.statements.references import has_dangling_reference
from analysis.summaries.transcript import Transcript
from analysis.text import inflect_verb
from analysis.types import ActionItem, BriefLine

MAX_NAMED_TASK_COUNT = 2
MAX_TASK_WORD_COUNT = 12
CLOSING_SHARE = 0.15


def describe_tasks(action_items: Sequence[ActionItem], transcript: Transcript) -> list[BriefLine]:
    named = _select_main_tasks(action_items, transcript)
    if not named:
        return []
    texts = [item.text[:1].lower() + item.text[1:].rstrip(".") for item in named]
    if all(map(_has_named_owner, named)) and not transcript.is_long:
        text = _write_assignments(named, texts)
    elif len(named) < len(action_items):
        text = f"Next steps include {join_list([_write_gerund(text) for text in texts])}"
    else:
        text = f"The next {'step is' if len(named) == 1 else 'steps are'} to {join_list(texts)}"
    return [build_sentence(text, [index for item in named for index in item.segment_indexes[:1]])]


def _write_assignments(items: Sequence[ActionItem], texts: Sequence[str]) -> str:
    """Return "Anna will send the report, and Marcus will book the venue"."""
    owners = ["everyone" if item.owner == "Everyone" else item.owner for item in items]
    if len(set(owners)) == 1:
        return f"{owners[0]} will {join_list(texts)}"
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
            mention_count = max(transcript.stem_counts[stem] for stem in phrase.subject_stems)
            weights[index] = firmness + math.log2(1 + mention_count)
    best_indexes = sorted(weights, key=lambda index: -weights[index])[:MAX_NAMED_TASK_COUNT]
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
