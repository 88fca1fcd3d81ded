"""Where the terms of one question occur in the source."""

from functools import cached_property

import numpy as np
from numpy.typing import NDArray

from analysis.answers.matching import find_matching_terms
from analysis.answers.questions import Question
from analysis.answers.sentence_index import SentenceIndex
from analysis.text import get_rarity

Array = NDArray[np.float64]

MIN_RARITY = 0.15
BACKGROUND_WEIGHT = 0.5
TITLE_STRENGTH = 0.9
# Distances are counted in terms, of which speech has about 50 a minute.
NEARBY_DISTANCE = 40
WINDOW_LENGTH = 2 * NEARBY_DISTANCE


class Search:
    """Each matrix has a row per sentence and a column per term of the question, with strengths from 0 to 1."""

    def __init__(self, question: Question, index: SentenceIndex) -> None:
        self.question = question
        self.index = index
        self.rarities = np.array([max(get_rarity(term.word), MIN_RARITY) for term in question.terms])
        self.matching_terms = [find_matching_terms(term, index.postings) for term in question.terms]
        self.is_named_speaker = np.array([sentence.speaker in question.speakers for sentence in index.sentences])
        self.is_required = np.array([term.is_required for term in question.terms])

    @cached_property
    def sentence_matches(self) -> Array:
        matches = np.zeros((len(self.index.sentences), len(self.question.terms)))
        for column, strengths in enumerate(self.matching_terms):
            for source_term, strength in strengths.items():
                rows = self.index.postings[source_term]
                matches[rows, column] = np.maximum(matches[rows, column], strength)
        return matches

    @cached_property
    def context_matches(self) -> Array:
        """Adds the terms of the title, of a sentence's heading and of the two sentences that it continues."""
        antecedents = self.index.antecedent_indexes
        contexts = (slice(None), antecedents, antecedents[antecedents], self.index.heading_indexes)
        matches = np.maximum.reduce([self.sentence_matches[rows] for rows in contexts])
        return np.maximum(matches, self.sentence_matches[0] * TITLE_STRENGTH * self.index.has_title)

    @cached_property
    def segment_matches(self) -> Array:
        segment_indexes = self.index.segment_indexes
        matches = np.zeros((segment_indexes[-1] + 1, len(self.question.terms)))
        np.maximum.at(matches, segment_indexes, self.context_matches)
        return matches[segment_indexes]

    @cached_property
    def nearby_matches(self) -> Array:
        counts = self.sum_within(self.sentence_matches, before=NEARBY_DISTANCE, after=NEARBY_DISTANCE)
        return np.maximum(self.segment_matches, np.minimum(counts, self.source_matches))

    @cached_property
    def source_matches(self) -> Array:
        """The best match of each term anywhere in the source."""
        return self.sentence_matches.max(axis=0)

    @cached_property
    def term_weights(self) -> Array:
        """Favours terms that are rare both in the source and in English. The weights add up to 1."""
        sentence_counts = np.count_nonzero(self.sentence_matches, axis=0)
        inverse_frequencies = np.log(1 + len(self.index.sentences) / np.maximum(sentence_counts, 1))
        is_secondary = np.array([term.is_background for term in self.question.terms]) | ~self.is_required
        weights = inverse_frequencies * np.sqrt(self.rarities) * np.where(is_secondary, BACKGROUND_WEIGHT, 1)
        weights *= self.measure_concentrations() * (sentence_counts > 0)
        return weights / (weights.sum() or 1)

    def measure_concentrations(self) -> Array:
        """Return BM25's inverse frequency over windows. It is near 0 for the subject of a whole meeting."""
        window_indexes = np.cumsum(self.index.term_counts) // WINDOW_LENGTH
        window_counts = np.array([len(set(window_indexes[column > 0])) for column in self.sentence_matches.T])
        return np.log((window_indexes[-1] + 2) / (window_counts + 0.5))

    def sum_within(self, values: Array, *, before: int, after: int) -> Array:
        """Add up the rows of `values` from `before` terms before each sentence to `after` terms after it."""
        positions = np.cumsum(self.index.term_counts) - self.index.term_counts / 2
        totals = np.insert(np.cumsum(values, axis=0), 0, 0, axis=0)
        starts = np.searchsorted(positions, positions - before, side="left")
        ends = np.searchsorted(positions, positions + after, side="right")
        return totals[ends] - totals[starts]

    def measure_coverage(self, matches: Array) -> Array:
        """Return the matched share of the required terms, weighted by their rarity in English."""
        weights = self.rarities * self.is_required
        return matches @ weights / weights.sum()
