"""Fits the ranking and support models of `analysis.answers`."""

import random
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

import numpy as np

from analysis.answers import Content
from analysis.answers.models import ModelName, Models
from analysis.answers.questions import parse_question
from analysis.answers.ranking import find_candidates, rank_sentences, select_ranking_model
from analysis.answers.search import Array, Search
from analysis.answers.sentence_index import SourceSentence
from analysis.answers.support import build_support_features
from analysis.answers.terms import extract_terms
from analysis.linear_model import LinearModel
from evaluation.answers import Label, LabelledSource
from evaluation.training import WEIGHT_DECIMALS, fit_linear_model

SHARED_FEATURE_NAMES = ("sentence_coverage", "context_coverage", "nearby_density", "is_question")
RANKING_FEATURE_NAMES = {
    ModelName.DIRECT_RANKING: (
        *SHARED_FEATURE_NAMES,
        "subject_coverage",
        "has_term_pair",
        "fact_strength",
        "segment_coverage",
    ),
    ModelName.DISCUSSION_RANKING: (
        *SHARED_FEATURE_NAMES,
        "earlier_density",
        "agenda_item_density",
        "named_speaker_share",
        "sentence_length",
    ),
}
ITERATION_COUNT = 300
LEARNING_RATE = 2.0
RANKING_REGULARIZATION = 0.005
MIN_SHARED_TERM_COUNT = 2
UNRELATED_QUESTIONS_PER_SOURCE = 60
SUPPORT_REGULARIZATION = 0.3


@dataclass(frozen=True)
class RankingExample:
    """One question. Both arrays have a row for each candidate sentence."""

    features: Array
    is_right: Array


def train_answer_models(sources: Iterable[LabelledSource]) -> Models:
    sources = list(sources)
    models = {
        name: fit_ranking_model(list(build_ranking_examples(sources, name)), feature_names)
        for name, feature_names in RANKING_FEATURE_NAMES.items()
    }
    # A file whose rows share one domain has no unrelated questions of its own.
    pooled_questions = sorted({question for source in sources for question in source.unrelated_questions})
    rows = (
        row
        for source in sources
        for row in build_support_rows(source, source.unrelated_questions or pooled_questions, models)
    )
    feature_rows, labels = zip(*rows, strict=True)
    return models | {ModelName.SUPPORT: fit_linear_model(feature_rows, labels, regularization=SUPPORT_REGULARIZATION)}


def fit_ranking_model(examples: Sequence[RankingExample], feature_names: Sequence[str]) -> LinearModel:
    """Maximizes the softmax probability of picking any right sentence, by gradient ascent."""
    weights = np.zeros(len(feature_names))
    for _ in range(ITERATION_COUNT):
        gradient = np.mean([compute_gradient(example, weights) for example in examples], axis=0)
        weights += LEARNING_RATE * (gradient - RANKING_REGULARIZATION * weights)
    return LinearModel(dict(zip(feature_names, weights.round(WEIGHT_DECIMALS).tolist(), strict=True)), bias=0)


def compute_gradient(example: RankingExample, weights: Array) -> Array:
    odds = np.exp(example.features @ weights)
    right_odds = odds * example.is_right
    return (right_odds / right_odds.sum() - odds / odds.sum()) @ example.features


def build_search(text: str, content: Content) -> Search | None:
    question = parse_question(text, content.speakers)
    return Search(question, content.index) if question.terms else None


def build_ranking_examples(sources: Sequence[LabelledSource], model_name: ModelName) -> Iterator[RankingExample]:
    for source in sources:
        for label in source.labels:
            search = build_search(label["question"], source.content)
            if not search or select_ranking_model(search) != model_name:
                continue
            indexes, features = find_candidates(search)
            is_right = mark_right_sentences([search.index.sentences[index] for index in indexes], label)
            if any(is_right):
                columns = [features[name] for name in RANKING_FEATURE_NAMES[model_name]]
                yield RankingExample(np.column_stack(columns), np.array(is_right, float))


def mark_right_sentences(sentences: Sequence[SourceSentence], label: Label) -> list[bool]:
    """A right sentence has the labelled answer in it or, when that answer is a summary, some of its terms."""
    has_answer = [any(answer in sentence.text for answer in label["answers"]) for sentence in sentences]
    if not any(has_answer):
        answer_terms = set(extract_terms(" ".join(label["answers"])))
        has_answer = [len(answer_terms.intersection(sentence.terms)) >= MIN_SHARED_TERM_COUNT for sentence in sentences]
    segment_indexes = set(label["segment_indexes"])
    return [has_answer[index] and sentence.segment_index in segment_indexes for index, sentence in enumerate(sentences)]


def build_support_rows(
    source: LabelledSource, unrelated_questions: Sequence[str], ranking_models: Models
) -> Iterator[tuple[dict[str, float], bool]]:
    """The source's own unanswerable questions are left out: SQuAD's differ from answerable ones by one word."""
    generator = random.Random(len(source.content.index.sentences))
    sample_size = min(UNRELATED_QUESTIONS_PER_SOURCE, len(unrelated_questions))
    own_questions = [label["question"] for label in source.labels if label["is_answerable"]]
    for question in [*own_questions, *generator.sample(unrelated_questions, sample_size)]:
        search = build_search(question, source.content)
        if search and (candidates := rank_sentences(search, ranking_models)):
            yield build_support_features(search, candidates[0].sentence_index), question in own_questions
