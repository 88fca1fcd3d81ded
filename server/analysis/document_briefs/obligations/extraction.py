"""Builds an action item for each clause, field or row that has both a task and a deadline."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import date
from itertools import dropwhile, pairwise

from analysis.deadlines import Deadline
from analysis.document_briefs.key_numbers import KeyNumber
from analysis.document_briefs.obligations.clause_parts import Obligation, is_object, starts_with_action
from analysis.document_briefs.obligations.constructions import parse_obligation
from analysis.document_briefs.obligations.due_dates import TIME_PATTERN, Calendar, build_calendar
from analysis.document_briefs.obligations.fields import read_bill_payment, read_task_row
from analysis.document_briefs.obligations.passive_constructions import parse_ultimatum
from analysis.document_briefs.obligations.task_text import find_reader_condition, trim_phrase, write_task_text
from analysis.document_briefs.phrases import spell_phrase
from analysis.document_briefs.profile import Profile
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import WORDS
from analysis.document_briefs.wording import convert_to_name_case
from analysis.text import Token, capitalize_first, get_content_stems
from analysis.types import ActionItem

MAX_DATED_COUNT = 25
MAX_UNDATED_COUNT = 5


def find_obligations(
    profile: Profile, statements: Sequence[Statement], numbers: Sequence[KeyNumber], *, reference_date: date
) -> list[ActionItem]:
    calendar = build_calendar(profile, statements, reference_date)
    timed_statements = (statement for statement in statements if TIME_PATTERN.search(statement.text))
    items = list(read_bill_payment(profile, statements, numbers, calendar))
    for statement in timed_statements:
        for item in read_statement(statement, calendar, profile, items):
            if has_room(item.due_date, items) and not any(is_repeat(item, other) for other in items):
                items.append(item)
        if len(items) >= MAX_DATED_COUNT + MAX_UNDATED_COUNT:
            break
    return sorted(items, key=lambda item: item.segment_indexes[0])


def read_statement(
    statement: Statement, calendar: Calendar, profile: Profile, items: Sequence[ActionItem]
) -> Iterator[ActionItem]:
    """Skips tagging, the main cost, for a sentence whose deadlines `items` has no room for."""
    if statement.is_row:
        yield from read_task_row(statement, calendar)
        return
    deadlines = calendar.find_deadlines(statement.text)
    if any(has_room(deadline.due_date, items) for deadline in deadlines):
        yield from read_sentence(statement, deadlines, profile)


def has_room(due_date: date | None, items: Sequence[ActionItem]) -> bool:
    similar_count = sum(bool(other.due_date) == bool(due_date) for other in items)
    return similar_count < (MAX_DATED_COUNT if due_date else MAX_UNDATED_COUNT)


def is_repeat(item: ActionItem, other: ActionItem) -> bool:
    if (item.due_date, item.owner) != (other.due_date, other.owner):
        return False
    stems, other_stems = set(get_content_stems(item.text)), set(get_content_stems(other.text))
    is_same_payment = other.text.startswith("Pay") and re.fullmatch(r"(?:Pay|Make)\D*", item.text)
    return stems <= other_stems or other_stems <= stems or bool(item.due_date and is_same_payment)


def read_sentence(statement: Statement, deadlines: Sequence[Deadline], profile: Profile) -> Iterator[ActionItem]:
    """Reads the clause around each deadline. In "shall pay by May and leave by June", both have one owner."""
    obligation = None
    for deadline, tokens in zip(deadlines, split_clauses(statement.tokens, deadlines), strict=True):
        if statement.is_in_condition(deadline.start):
            obligation = parse_ultimatum(tokens)
        elif obligation and starts_with_action(predicate := list(dropwhile(lambda token: token.word == "to", tokens))):
            obligation = Obligation(predicate, obligation.owner)
        else:
            obligation = parse_obligation(tokens) or (obligation and parse_further_object(tokens, obligation))
        if obligation and (deadline.due_date or not obligation.needs_date):
            yield from build_item(statement, cut_after_deadline(obligation, deadline), deadline, profile)


def parse_further_object(tokens: Sequence[Token], previous: Obligation) -> Obligation | None:
    """Example: "the artwork" in "shall deliver the sketches by May and the artwork by June"."""
    if not is_object(tokens) or any(token.tag in ("VBZ", "VBD") for token in tokens):
        return None
    return Obligation(tokens, previous.owner, previous.verb or previous.predicate[0].word, needs_date=True)


def split_clauses(tokens: Sequence[Token], deadlines: Sequence[Deadline]) -> Iterator[list[Token]]:
    """Yields the clause of each deadline without the deadline's words. It ends at the next "and" or semicolon."""
    starts = [
        token.start
        for previous, token in pairwise(tokens)
        if previous.word in ("and", "but") or (";" in previous.punctuation and token.word not in ("and", "but"))
    ]
    others = [token for token in tokens if not any(other.start <= token.start < other.end for other in deadlines)]
    start = 0
    for deadline in deadlines:
        later_starts = [] if deadline is deadlines[-1] else [offset for offset in starts if offset > deadline.end]
        end = min(later_starts, default=tokens[-1].end)
        clause = [token for token in others if start <= token.start < end]
        yield drop_earlier_clauses(clause, [offset for offset in starts if offset < deadline.start])
        start = end


def drop_earlier_clauses(tokens: list[Token], start_offsets: Sequence[int]) -> list[Token]:
    """Example: "Half is due on signing, and the rest is due" gives "the rest is due"."""
    for index in range(len(tokens) - 1, 1, -1):
        is_marked = tokens[index].start in start_offsets and any(
            token.punctuation for token in tokens[index - 2 : index]
        )
        if is_marked and any(token.word in WORDS["auxiliary"] for token in tokens[index + 1 :]):
            return tokens[index:]
    return tokens


def cut_after_deadline(obligation: Obligation, deadline: Deadline) -> Obligation:
    """Keeps the words after the deadline only when the verb has no object before it."""
    before = [token for token in obligation.predicate if token.end <= deadline.start]
    has_object = bool(obligation.subject) or (len(before) > 1 and before[-1].word not in ("know", "us"))
    return replace(obligation, predicate=before) if has_object else obligation


def build_item(
    statement: Statement, obligation: Obligation, deadline: Deadline, profile: Profile
) -> Iterator[ActionItem]:
    """The reader's own task has no owner. One that the writer takes on is left out when the writer is unknown."""
    owner: str | None = capitalize_first(convert_to_name_case(spell_phrase(obligation.owner)))
    spans = [statement.build_span("deadline", deadline.start, deadline.end)]
    if owner in ("We", "I"):
        if profile.issuer is None:
            return
        owner = profile.issuer.text
    elif owner in ("", "You"):
        owner = find_list_owner(statement)
    elif not obligation.owner[0].start < deadline.start < obligation.owner[-1].end:
        spans.append(statement.build_span("owner", obligation.owner[0].start, obligation.owner[-1].end))
    task_tokens = trim_phrase(obligation.subject or obligation.predicate)
    if not task_tokens:
        return
    task_tokens = [token for token in task_tokens if token.end <= deadline.start] or task_tokens
    spans.append(statement.build_span("task", task_tokens[0].start, task_tokens[-1].end))
    yield ActionItem(
        text=write_task_text(obligation) + find_reader_condition(statement.text),
        segment_indexes=(statement.segment_index,),
        owner=owner,
        due_date=deadline.due_date,
        deadline_expression=deadline.expression,
        spans=tuple(sorted(spans, key=lambda span: span.start)),
    )


def find_list_owner(statement: Statement) -> str | None:
    """Example: "Supplier" for an item below "The Supplier shall:"."""
    obligation = parse_obligation([*statement.lead_in.tokens, *statement.tokens]) if statement.lead_in else None
    owner = capitalize_first(spell_phrase(obligation.owner)) if obligation else ""
    return None if owner in ("", "You", "We", "I") else owner
