"""Writes the gist: a sentence on what the document is, and its most telling sentences."""

import math
from collections import Counter
from collections.abc import Collection, Sequence

from analysis.document_briefs.introductions import introduce_document
from analysis.document_briefs.key_numbers import KeyNumber
from analysis.document_briefs.profile import Profile
from analysis.document_briefs.quantities import DATE_PATTERN
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import WORDS, get_class_pattern, has_phrase
from analysis.document_briefs.wording import MAX_LINE_LENGTH, write_line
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


def write_gist(
    profile: Profile, statements: Sequence[Statement], numbers: Sequence[KeyNumber], concerns: Collection[Statement]
) -> list[BriefLine]:
    candidates = list_candidates(statements)
    lines = introduce_document(profile, numbers, has_prose=len(candidates) >= MIN_SENTENCE_COUNT)
    if lines:
        candidates = [statement for statement in candidates if not is_preamble(statement, profile)]
    lines += map(quote_statement, select_sentences(score_sentences(candidates, numbers, concerns), lines))
    lines += quote_fields(numbers, lines)[: max(0, MIN_SENTENCE_COUNT - len(lines))]
    return lines or list(map(quote_statement, statements[:MIN_SENTENCE_COUNT]))


def quote_fields(numbers: Sequence[KeyNumber], written_lines: Sequence[BriefLine]) -> list[BriefLine]:
    """A form has fields in place of sentences."""
    return [
        BriefLine(f"{number.label}: {number.value}.", (number.statement.segment_index,))
        for number in sorted(numbers, key=lambda number: -number.score)
        if number.statement.fields and not any(number.value in line.text for line in written_lines)
    ]


def is_preamble(statement: Statement, profile: Profile) -> bool:
    """Tells whether `statement` only names the parties, which the introduction has done."""
    has_party = any(party.text.lower() in statement.text.lower() for party in profile.parties)
    return has_party and not has_phrase(statement.text, "purpose_cue")


def is_boilerplate(statement: Statement) -> bool:
    is_dated_opening = statement.text.startswith("Thank you for") and DATE_PATTERN.search(statement.text)
    return has_phrase(statement.text, "boilerplate") and not is_dated_opening


def quote_statement(statement: Statement) -> BriefLine:
    return BriefLine(write_line(statement.text), (statement.segment_index,))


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
