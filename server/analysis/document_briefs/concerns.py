"""Finds the statements that can cost the reader money, rights or time."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from rapidfuzz import fuzz

from analysis.document_briefs.quantities import find_quantities
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import (
    DATA_DIRECTORY,
    WORDS,
    build_alternation,
    compile_pattern,
    compile_phrases,
    get_class_pattern,
    has_phrase,
)
from analysis.document_briefs.wording import convert_to_sentence_case, write_line
from analysis.text import load_word_classes
from analysis.types import BriefLine

KINDS_BY_CUE = {cue: kind for kind, cues in load_word_classes(DATA_DIRECTORY / "concerns.txt").items() for cue in cues}
_MODAL = r"\b(?:may|might|could|can|will|shall)(?: also| then)?"
_REFUSAL = f" ?not be {build_alternation(WORDS['granting_participle'])}"
_LOSS = rf"{_MODAL}(?: {build_alternation(WORDS['adverse_verb'])}|{_REFUSAL})\b"
CUE_PATTERN = re.compile(f"{compile_phrases(KINDS_BY_CUE).pattern}|{_LOSS}")
HEADING_PATTERNS = {
    kind: compile_phrases(phrases)
    for kind, phrases in load_word_classes(DATA_DIRECTORY / "concern_headings.txt").items()
}
SCORES_BY_KIND = {"renewal": 5, "penalty": 4, "overrun": 4, "risk": 3, "termination": 3, "liability": 3, "exclusion": 3}
STRAIGHT_QUOTES = str.maketrans("’“”", '\'""')
DEFAULT_SCORE = 2
REPEATED_KIND_PENALTY = 1.5
MAX_CONCERN_COUNT = 6
MAX_SIMILARITY = 85
MIN_WORD_COUNT = 4

NEGATION = compile_pattern(
    "(?P<negation> <negation>) (?! later | less | more | exceed | only | paid | received | made | limitation | notice) "
    "((?! <clause_verb>) _){0,5} $"
)
DENIAL = compile_pattern(
    "_{0,3} ((is | are | was | were | be | been) <adverb>? <dismissed> | (not | never) (apply | be? charged))"
)
EMPTY_VALUE_PATTERN = re.compile(r"(?:none|no|n/a|nil|low|waived|[$£€]?0(?:\.00)?)(?![\w.,%-]\w)\b", re.IGNORECASE)
_AMOUNT = r"[$£€](\d{1,3}(?:,\d{3}){1,4})"
BUDGET_COMPARISON_PATTERN = re.compile(rf"{_AMOUNT} (?:against|versus|compared (?:to|with)) \w+ budget of {_AMOUNT}")
CONDITIONAL_CHARGE = compile_pattern("<default_word> _* <charge_noun> | <charge_noun> _* <default_word>")


@dataclass(frozen=True)
class Concern:
    statement: Statement
    previous: Statement | None
    kind: str
    score: float


def find_concerns(statements: Sequence[Statement]) -> list[Concern]:
    """Returns the gravest concerns in document order, and prefers one of each kind to several of one."""
    pairs = zip(statements, [None, *statements], strict=False)
    candidates = [concern for statement, previous in pairs if (concern := classify_statement(statement, previous))]
    selected: list[Concern] = []
    kind_counts: Counter[str] = Counter()
    while candidates and len(selected) < MAX_CONCERN_COUNT:
        best = max(candidates, key=lambda concern: concern.score - REPEATED_KIND_PENALTY * kind_counts[concern.kind])
        selected.append(best)
        kind_counts[best.kind] += 1
        candidates = [
            other for other in candidates if fuzz.ratio(best.statement.text, other.statement.text) < MAX_SIMILARITY
        ]
    return sorted(selected, key=lambda concern: concern.statement.position)


def classify_statement(statement: Statement, previous: Statement | None) -> Concern | None:
    cues = list(CUE_PATTERN.finditer(statement.text.translate(STRAIGHT_QUOTES)))
    section_kind, amount_kind = get_section_kind(statement), find_amount_kind(statement)
    if not (cues or section_kind or amount_kind) or not is_substantive(statement, is_listed=bool(section_kind)):
        return None
    kinds = [KINDS_BY_CUE.get(cue.group().lower(), "risk") for cue in cues if not is_negated(statement, cue)]
    if cues and not kinds:
        return None
    kinds += filter(None, [section_kind, amount_kind])
    kind = max(kinds, key=lambda kind: SCORES_BY_KIND.get(kind, DEFAULT_SCORE))
    has_amount = any(quantity.kind != "date" for quantity in find_quantities(statement.text))
    return Concern(
        statement, previous, kind, SCORES_BY_KIND.get(kind, DEFAULT_SCORE) + has_amount + (len(kinds) > 1) / 2
    )


def get_section_kind(statement: Statement) -> str | None:
    title = statement.lead_in.text if statement.lead_in else statement.heading
    if not statement.lead_in and has_phrase(title, "document_type"):
        return None
    return next((kind for kind, pattern in HEADING_PATTERNS.items() if pattern.search(title)), None)


def find_amount_kind(statement: Statement) -> str | None:
    if has_conditional_charge(statement):
        return "penalty"
    return "overrun" if exceeds_budget(statement.text) else None


def exceeds_budget(text: str) -> bool:
    """Example: "Spending has reached $742,000 against a budget of $690,000"."""
    match = BUDGET_COMPARISON_PATTERN.search(text)
    if match is None or not re.search(r"(?i)\b(?:spen[dt]|cost|expen)", text):
        return False
    spent_amount, budget_amount = (int(digits.replace(",", "")) for digits in match.groups())
    return spent_amount > budget_amount


def has_conditional_charge(statement: Statement) -> bool:
    """Example: "A fee of $35 applies to each returned check"."""
    if not has_phrase(statement.text, "default_word") or not CONDITIONAL_CHARGE.search(statement.words):
        return False
    return any(quantity.kind in ("money", "percentage") for quantity in find_quantities(statement.text))


def is_substantive(statement: Statement, *, is_listed: bool) -> bool:
    """Rejects lead-ins, questions, definitions, subject lines, header rows and fields such as "Penalty: none"."""
    if statement.text.endswith((":", "?")) or re.search(r"[\"”] (?:means|shall mean)", statement.text):
        return False
    if statement.find_field("subject_label") or (statement.text == statement.heading and statement.segment_index == 0):
        return False
    if statement.is_row:
        return bool(statement.fields) and len(get_row_subject(statement).split()) >= MIN_WORD_COUNT - 2 * is_listed
    if any(EMPTY_VALUE_PATTERN.match(value) and len(value.split()) <= 2 for value in statement.fields.values()):
        return False
    if is_listed:
        return statement.words[:1] not in (["none"], ["no"], ["n/a"]) and not has_phrase(statement.text, "boilerplate")
    return len(statement.words) >= MIN_WORD_COUNT - bool(statement.fields or statement.text.endswith("."))


def is_negated(statement: Statement, cue: re.Match[str]) -> bool:
    """Examples: "There is no penalty", "The late fee is waived". "We are not liable" is itself a concern."""
    before = [token for token in statement.tokens if token.end <= cue.start()]
    words = [token.word for token in before]
    if DENIAL.match([token.word for token in statement.tokens if token.start >= cue.end()]):
        return True
    match = NEGATION.search(words)
    if match is None:
        return False
    is_list = words[match.start] in ("no", "without") and not has_phrase(" ".join(words[: match.start]), "condition")
    if any(token.punctuation and not (is_list and token.punctuation == ",") for token in before[match.start :]):
        return False
    if KINDS_BY_CUE.get(cue.group().lower()) == "liability" and "liab" in cue.group().lower():
        return not WORDS["reader_role"].isdisjoint(words[max(0, match.start - 2) :])
    return True


def get_row_subject(row: Statement) -> str:
    """Returns the first cell with several words, which skips a cell such as "R1"."""
    values = [cell.rpartition(": ")[2] for cell in row.cells]
    return next((value for value in values if " " in value), values[0])


def write_concern(concern: Concern) -> BriefLine:
    statement, previous = concern.statement, concern.previous
    text, indexes = statement.text, [statement.segment_index]
    if statement.is_row and get_section_kind(statement):
        text = get_row_subject(statement)
    elif statement.lead_in and text[0].islower():
        text = f"{statement.lead_in.text.rstrip(':')} {text}"
        indexes.append(statement.lead_in.segment_index)
    elif get_section_kind(statement) == "exclusion" and not CUE_PATTERN.search(text):
        text = f"Excluded: {convert_to_sentence_case(text) if text.isupper() else text}"
    elif previous and previous.segment_index == indexes[0] and get_class_pattern("anaphor").match(text):
        text = f"{previous.text} {text}"
    return BriefLine(write_line(text), tuple(indexes))
