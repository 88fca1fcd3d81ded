"""Writes the gist: a sentence on what the document is, and its most telling sentences."""

import math
from collections import Counter
from collections.abc import Collection, Sequence

from analysis.document_briefs.bills import find_total
from analysis.document_briefs.key_numbers import KeyNumber
from analysis.document_briefs.profile import Profile
from analysis.document_briefs.quantities import DATE_PATTERN
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import WORDS, get_class_pattern, has_phrase
from analysis.document_briefs.wording import MAX_LINE_LENGTH, convert_to_sentence_case, lower_first, write_line
from analysis.passages import has_final_mark
from analysis.text import get_content_stems
from analysis.types import BriefLine

MIN_SENTENCE_COUNT = 2
MAX_SENTENCE_COUNT = 4
# A sentence after the second must reach this score, and must fit into this total length.
MIN_EXTRA_SCORE = 2.2
MAX_GIST_LENGTH = 480
MIN_WORD_COUNT = 5
MAX_SHARED_STEM_FRACTION = 0.6
# A long document is summarized from its opening and from sections such as "Conclusions".
MAX_CANDIDATE_COUNT = 150
MAX_LISTED_ITEM_COUNT = 3


def write_gist(
    profile: Profile, statements: Sequence[Statement], numbers: Sequence[KeyNumber], concerns: Collection[Statement]
) -> list[BriefLine]:
    introduction = introduce_contract(profile) or introduce_bill(profile, numbers)
    lines = [introduction] if introduction else []
    if introduction and not profile.has_type("contract_type"):
        lines += describe_items(numbers)
    candidates = [
        statement for statement in list_candidates(statements) if not (introduction and is_preamble(statement, profile))
    ]
    lines += map(quote_statement, select_sentences(score_sentences(candidates, numbers, concerns), lines))
    if len(lines) < MIN_SENTENCE_COUNT and not introduction and profile.caption and profile.issuer:
        lines[:0] = (
            [build_introduction(profile.caption, {"from": profile.issuer})] if profile.has_type("document_type") else []
        )
    fields = [number for number in sorted(numbers, key=lambda number: -number.score) if number.statement.fields]
    unused_fields = (number for number in fields if not any(number.value in line.text for line in lines))
    while len(lines) < MIN_SENTENCE_COUNT and (number := next(unused_fields, None)):
        lines.append(BriefLine(f"{number.label}: {number.value}.", (number.statement.segment_index,)))
    return lines or list(map(quote_statement, statements[:MIN_SENTENCE_COUNT]))


def is_preamble(statement: Statement, profile: Profile) -> bool:
    """Tells whether `statement` only names the parties, which the introduction has done."""
    has_party = any(party.text.lower() in statement.text.lower() for party in profile.parties)
    return has_party and not has_phrase(statement.text, "purpose_cue")


def is_boilerplate(statement: Statement) -> bool:
    is_dated_opening = statement.text.startswith("Thank you for") and DATE_PATTERN.search(statement.text)
    return has_phrase(statement.text, "boilerplate") and not is_dated_opening


def quote_statement(statement: Statement) -> BriefLine:
    return BriefLine(write_line(statement.text), (statement.segment_index,))


def introduce_contract(profile: Profile) -> BriefLine | None:
    if not (profile.caption and profile.parties and profile.has_type("contract_type")):
        return None
    first, second = profile.parties
    return build_introduction(profile.caption, {"between": first, "and": second})


def introduce_bill(profile: Profile, numbers: Sequence[KeyNumber]) -> BriefLine | None:
    total = find_total(numbers)
    if not (profile.caption and total and (profile.has_type("bill_type") or profile.has_type("price_type"))):
        return None
    amount = BriefLine(total.value, (total.statement.segment_index,))
    return build_introduction(profile.caption, {"for": amount, "from": profile.issuer, "to": profile.recipient})


def build_introduction(caption: BriefLine, parts_by_preposition: dict[str, BriefLine | None]) -> BriefLine:
    """Example: "This is an invoice for $900 from Acme Ltd."."""
    *_, last_type = get_class_pattern("document_type").finditer(caption.text)
    name = lower_first(convert_to_sentence_case(caption.text[: last_type.end()])).removeprefix("your ")
    opening = "These are the" if name.endswith("s") else "This is an" if name[0] in "aeio" else "This is a"
    parts = {preposition: part for preposition, part in parts_by_preposition.items() if part}
    text = " ".join([opening, name, *(f"{preposition} {part.text}" for preposition, part in parts.items())])
    return BriefLine(write_line(text), tuple(dict.fromkeys(part.segment_indexes[0] for part in parts.values())))


def describe_items(numbers: Sequence[KeyNumber]) -> list[BriefLine]:
    """Names the first items of an invoice or a quote."""
    items = [
        number
        for number in numbers
        if number.kind == "money"
        and (number.statement.fields or number.statement.is_row)
        and not has_final_mark(number.statement.text)
        and not has_phrase(number.label, "summary_label")
    ]
    if len(items) < 2:
        return []
    *names, last_name = [f"{lower_first(item.label)} ({item.value})" for item in items[:MAX_LISTED_ITEM_COUNT]]
    text = f"Items include: {', '.join(names)} and {last_name}."
    return [BriefLine(text, tuple(item.statement.segment_index for item in items[:MAX_LISTED_ITEM_COUNT]))]


def list_candidates(statements: Sequence[Statement]) -> list[Statement]:
    sentences = [
        statement
        for statement in statements
        if has_final_mark(statement.text)
        and not (statement.is_row or statement.text[0].islower() or statement.text.endswith("?"))
        and len(statement.text.split()) >= MIN_WORD_COUNT
    ]
    later_sentences = [other for other in sentences[MAX_CANDIDATE_COUNT:] if is_in_summary_section(other)]
    candidates = sentences[:MAX_CANDIDATE_COUNT] + later_sentences[:MAX_CANDIDATE_COUNT]
    return [statement for statement in candidates if not is_boilerplate(statement)]


def is_in_summary_section(statement: Statement) -> bool:
    return statement.heading.lower() in WORDS["summary_heading"]


def score_sentences(
    sentences: Sequence[Statement], numbers: Sequence[KeyNumber], concerns: Collection[Statement]
) -> dict[Statement, float]:
    stem_counts = Counter(stem for sentence in sentences for stem in set(get_content_stems(sentence.tokens)))
    number_scores = {number.statement: number.score for number in sorted(numbers, key=lambda number: number.score)}
    scores = {}
    for index, sentence in enumerate(sentences):
        stems = set(get_content_stems(sentence.tokens))
        scores[sentence] = (
            3 / math.sqrt(index + 1)
            + sum(stem_counts[stem] > 1 for stem in stems) / (len(stems) + 2)
            + 1.5 * has_phrase(sentence.text, "purpose_cue")
            + 1.5 * is_in_summary_section(sentence)
            + 0.25 * number_scores.get(sentence, 0)
            - 2.5 * (sentence in concerns)
            - 2 * bool(get_class_pattern("back_reference").match(sentence.text))
            - 1 * (sentence.words[0] in ("if", "please", "unless", "any", "no", "neither"))
            - 1 * (len(sentence.text) > MAX_LINE_LENGTH)
        )
    return scores


def select_sentences(scores: dict[Statement, float], written_lines: Sequence[BriefLine]) -> list[Statement]:
    selected: list[Statement] = []
    texts = [line.text for line in written_lines]
    for sentence in sorted(scores, key=lambda sentence: -scores[sentence]):
        fits = sum(map(len, texts)) + min(len(sentence.text), MAX_LINE_LENGTH) <= MAX_GIST_LENGTH
        is_useful = len(texts) < MIN_SENTENCE_COUNT or (fits and scores[sentence] >= MIN_EXTRA_SCORE)
        if len(texts) < MAX_SENTENCE_COUNT and is_useful and not is_redundant(sentence, texts):
            selected.append(sentence)
            texts.append(write_line(sentence.text))
    return sorted(selected, key=lambda sentence: sentence.position)


def is_redundant(sentence: Statement, texts: Sequence[str]) -> bool:
    stems = set(get_content_stems(sentence.tokens))
    return len(stems.intersection(get_content_stems(" ".join(texts)))) > MAX_SHARED_STEM_FRACTION * len(stems)
