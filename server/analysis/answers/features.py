"""What the ranking models know about a sentence. Each feature has one value per sentence, mostly from 0 to 1."""

from itertools import pairwise

import numpy as np

from analysis.answers.search import NEARBY_DISTANCE, Array, Search

AGENDA_ITEM_DISTANCE = 400
COUNT_SATURATION = 1.5
HEADING_STRENGTH = 0.9
LENGTH_SCALE = 3
OPENING_TERM_COUNT = 3


def build_ranking_features(search: Search) -> dict[str, Array]:
    index, weights = search.index, search.term_weights
    is_heading = np.array([[sentence.is_heading] for sentence in index.sentences])
    # The title is the context of every sentence, and not the heading of the date line below it.
    is_heading[0] &= not index.has_title
    heading_matches = (search.sentence_matches * is_heading)[index.heading_indexes] * HEADING_STRENGTH
    return {
        "sentence_coverage": np.maximum(search.sentence_matches, heading_matches) @ weights,
        "context_coverage": search.context_matches @ weights,
        "segment_coverage": search.segment_matches @ weights,
        "subject_coverage": np.maximum(match_openings(search), heading_matches) @ weights,
        "nearby_density": measure_density(search, before=NEARBY_DISTANCE, after=NEARBY_DISTANCE),
        "earlier_density": measure_density(search, before=NEARBY_DISTANCE, after=0),
        "agenda_item_density": measure_density(search, before=AGENDA_ITEM_DISTANCE, after=NEARBY_DISTANCE),
        "has_term_pair": find_term_pairs(search),
        "named_speaker_share": measure_named_speaker_share(search),
        "is_question": np.array([sentence.is_question for sentence in index.sentences], float),
        "sentence_length": np.log1p(index.term_counts) / LENGTH_SCALE,
    }


def measure_density(search: Search, *, before: int, after: int) -> Array:
    """Repeats count less and less, as in BM25. The densest part of the source gets 1."""
    counts = search.sum_within(search.sentence_matches, before=before, after=after)
    densities = (counts / (counts + COUNT_SATURATION)) @ search.term_weights
    return densities / (densities.max() or 1)


def match_openings(search: Search) -> Array:
    """Match "rent" in "The monthly rent is $900", but not in "A $50 fee is added to overdue rent"."""
    matches = np.zeros_like(search.sentence_matches)
    for row, column in np.argwhere(search.sentence_matches).tolist():
        opening_terms = search.index.sentences[row].terms[:OPENING_TERM_COUNT]
        matches[row, column] = max(search.matching_terms[column].get(term, 0) for term in opening_terms)
    return matches


def find_term_pairs(search: Search) -> Array:
    """Mark the sentences in which two terms follow each other as they do in the question."""
    pairs = set(pairwise(term.term for term in search.question.terms))
    return np.array([not pairs.isdisjoint(pairwise(sentence.terms)) for sentence in search.index.sentences], float)


def measure_named_speaker_share(search: Search) -> Array:
    term_counts = search.index.term_counts
    columns = np.column_stack([term_counts * search.is_named_speaker, term_counts])
    selected_counts, total_counts = search.sum_within(columns, before=NEARBY_DISTANCE, after=NEARBY_DISTANCE).T
    return selected_counts / np.maximum(total_counts, 1)
