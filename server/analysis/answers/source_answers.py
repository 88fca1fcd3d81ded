"""Answers by quoting the transcript or the document."""

import re
from collections.abc import Sequence
from itertools import groupby

from analysis.answers.content import Content
from analysis.answers.models import ModelName, Models
from analysis.answers.questions import parse_question
from analysis.answers.ranking import Candidate, rank_sentences, select_ranking_model
from analysis.answers.search import Search
from analysis.answers.sentence_index import SourceSentence, is_announcement
from analysis.answers.support import is_supported
from analysis.answers.terms import build_alternation, split_words
from analysis.text import capitalize_first, join_tokens, remove_disfluencies, tokenize
from analysis.types import Answer

MAX_CITATION_COUNT = 3
MAX_QUOTE_COUNT = 2
MIN_QUOTE_COVERAGE = 0.5
# How far below the best score a sentence of a direct answer is still quoted, and its segment still cited.
QUOTE_SCORE_MARGIN = 0.5
CITATION_SCORE_MARGIN = 4.5
# The citations of a discussion are at least this many terms apart, so that each opens another part of it.
MIN_CITATION_DISTANCE = 60
MAX_CORRECTION_DISTANCE = 3
CORRECTION_PATTERN = re.compile(build_alternation("correction"))
CLAUSE_NUMBER_PATTERN = re.compile(r"^\d+(?:\.\d+)*\. (?=[A-Z])")


def answer_from_source(text: str, content: Content, models: Models) -> Answer | None:
    question = parse_question(text, content.speakers)
    if not question.terms or not content.index.sentences:
        return quote_speakers(question.speakers, content) if question.is_about_discussion else None
    search = Search(question, content.index)
    candidates = rank_sentences(search, models)
    if not candidates or not is_supported(search, candidates[0].sentence_index, models):
        return None
    if select_ranking_model(search) == ModelName.DISCUSSION_RANKING:
        cited_indexes = select_discussion_sentences(search, candidates)
        coverage = search.measure_coverage(search.sentence_matches)
        other_indexes = [index for index in cited_indexes[1:MAX_QUOTE_COUNT] if coverage[index] >= MIN_QUOTE_COVERAGE]
        quoted_indexes = cited_indexes[:1] + other_indexes
    else:
        quoted_indexes = select_direct_sentences(search, candidates)
        cited_indexes = quoted_indexes + list_close_sentences(candidates, CITATION_SCORE_MARGIN)
    return build_answer(content.index.sentences, quoted_indexes, cited_indexes)


def quote_speakers(speakers: frozenset[str], content: Content) -> Answer | None:
    """Answer "What did Ana say?", which has no topic, with her fullest statements."""
    sentences = content.index.sentences
    indexes = [index for index, sentence in enumerate(sentences) if sentence.speaker in speakers and sentence.terms]
    indexes = sorted(indexes, key=lambda index: -len(set(sentences[index].terms)))[:MAX_QUOTE_COUNT]
    return build_answer(sentences, indexes, indexes) if indexes else None


def select_discussion_sentences(search: Search, candidates: Sequence[Candidate]) -> list[int]:
    positions = search.index.term_counts.cumsum()
    indexes: list[int] = []
    for candidate in candidates:
        if all(abs(positions[candidate.sentence_index] - positions[indexes]) >= MIN_CITATION_DISTANCE):
            indexes.append(candidate.sentence_index)
    return indexes


def select_direct_sentences(search: Search, candidates: Sequence[Candidate]) -> list[int]:
    """Return the best sentence, with its reply, its correction, its antecedent or one that is nearly as good."""
    sentences, best_index = search.index.sentences, candidates[0].sentence_index
    if sentences[best_index].is_question and best_index + 1 < len(sentences):
        return [best_index, best_index + 1]
    for candidate in candidates:
        is_next = 0 < candidate.sentence_index - best_index <= MAX_CORRECTION_DISTANCE
        if is_next and CORRECTION_PATTERN.search(" ".join(split_words(sentences[candidate.sentence_index].text))):
            return [candidate.sentence_index, best_index]
    if search.index.is_meeting and search.question.asks_for_explanation:
        return [best_index, *list_following_sentences(sentences, best_index)]
    antecedent_index = int(search.index.antecedent_indexes[best_index])
    lacks_term = any(search.sentence_matches[antecedent_index] > search.sentence_matches[best_index])
    is_dependent = not sentences[best_index].speaker and antecedent_index != best_index
    if lacks_term or is_dependent:
        return [best_index, antecedent_index]
    return list_close_sentences(candidates, QUOTE_SCORE_MARGIN)[: 1 if search.question.fact_type else MAX_QUOTE_COUNT]


def list_following_sentences(sentences: Sequence[SourceSentence], index: int) -> list[int]:
    """Return the next sentence unless it opens another topic, and the reply too if it is a question."""
    indexes = list(range(len(sentences))[index + 1 : index + 3])
    if not indexes or is_announcement(sentences[indexes[0]]):
        return []
    return indexes if sentences[indexes[0]].is_question else indexes[:1]


def list_close_sentences(candidates: Sequence[Candidate], margin: float) -> list[int]:
    return [candidate.sentence_index for candidate in candidates if candidate.score >= candidates[0].score - margin]


def build_answer(sentences: Sequence[SourceSentence], quoted_indexes: list[int], cited_indexes: list[int]) -> Answer:
    turns = groupby((sentences[index] for index in sorted(quoted_indexes)), key=lambda sentence: sentence.speaker)
    quotes = [format_quote(speaker, " ".join(sentence.text for sentence in turn)) for speaker, turn in turns]
    segment_indexes = tuple(dict.fromkeys(sentences[index].segment_index for index in cited_indexes))
    return Answer("\n".join(quotes), segment_indexes[:MAX_CITATION_COUNT])


def format_quote(speaker: str | None, text: str) -> str:
    if speaker is None:
        return CLAUSE_NUMBER_PATTERN.sub("", text)
    return f"{speaker}: “{capitalize_first(join_tokens(remove_disfluencies(tokenize(text))))}”"
