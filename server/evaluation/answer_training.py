"""Fits the ranking and support models of `analysis.answers`."""

import random
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from analysis.answers import Content
from analysis.answers.models import ModelName, Models
from analysis.answers.questions import parse_question
from analysis.answers.ranking import build_ranking_features, find_topic_sentences, rank_sentences, select_ranking_model
from analysis.answers.search import Search
from analysis.answers.sentence_index import SourceSentence
from analysis.answers.support import build_support_features
from analysis.answers.terms import extract_terms
from analysis.linear_model import LinearModel
from evaluation.answers import Label, LabelledSource
from evaluation.training import fit_linear_model

PAIRS_PER_QUESTION = 100
PAIR_WEIGHT = 0.05
MIN_SHARED_TERM_COUNT = 2
UNRELATED_QUESTIONS_PER_SOURCE = 60
SUPPORT_REGULARIZATION = 0.3


@dataclass(frozen=True)
class Example:
    features: dict[str, float]
    label: bool


def train_answer_models(sources: Iterable[LabelledSource]) -> Models:
    sources = list(sources)
    examples = defaultdict(list)
    for source in sources:
        for label in source.labels:
            if label["is_answerable"] and (search := build_search(label["question"], source.content)):
                examples[select_ranking_model(search)].extend(build_ranking_examples(search, label))
    ranking_names = (ModelName.DIRECT_RANKING, ModelName.DISCUSSION_RANKING)
    models = {name: fit_examples(examples[name], regularization=1 / PAIR_WEIGHT) for name in ranking_names}
    support_examples = [example for source in sources for example in build_support_examples(source, models)]
    return models | {ModelName.SUPPORT: fit_examples(support_examples, regularization=SUPPORT_REGULARIZATION)}


def fit_examples(examples: list[Example], *, regularization: float) -> LinearModel:
    feature_rows, labels = [example.features for example in examples], [example.label for example in examples]
    return fit_linear_model(feature_rows, labels, regularization=regularization)


def build_search(text: str, content: Content) -> Search | None:
    question = parse_question(text, content.speakers)
    return Search(question, content.index) if question.terms else None


def build_ranking_examples(search: Search, label: Label) -> Iterator[Example]:
    """Each example is the difference between the features of a right and a wrong sentence, in both orders."""
    sentences, is_on_topic = search.index.sentences, find_topic_sentences(search)
    labelled_segments = set(label["segment_indexes"])
    labelled_indexes = [
        index for index, sentence in enumerate(sentences) if sentence.segment_index in labelled_segments
    ]
    right_indexes = [
        index for index in labelled_indexes if any(text in sentences[index].text for text in label["answers"])
    ]
    # A labelled answer that is a summary, and not a quotation, leaves no sentence of its span certainly wrong.
    excluded_indexes = set(right_indexes or labelled_indexes)
    right_indexes = right_indexes or [index for index in labelled_indexes if is_summarized(sentences[index], label)]
    wrong_indexes = [index for index in range(len(sentences)) if is_on_topic[index] and index not in excluded_indexes]
    if not right_indexes or not wrong_indexes:
        return
    features = build_ranking_features(search)
    generator = random.Random(label["question"])
    for _ in range(PAIRS_PER_QUESTION):
        right_index, wrong_index = generator.choice(right_indexes), generator.choice(wrong_indexes)
        yield Example({name: values[right_index] - values[wrong_index] for name, values in features.items()}, True)
        yield Example({name: values[wrong_index] - values[right_index] for name, values in features.items()}, False)


def is_summarized(sentence: SourceSentence, label: Label) -> bool:
    return len(set(sentence.terms).intersection(extract_terms(" ".join(label["answers"])))) >= MIN_SHARED_TERM_COUNT


def build_support_examples(source: LabelledSource, ranking_models: Models) -> Iterator[Example]:
    """The source's own unanswerable questions are left out: SQuAD's differ from answerable ones by one word."""
    sample_size = min(UNRELATED_QUESTIONS_PER_SOURCE, len(source.unrelated_questions))
    unrelated_questions = random.Random(len(source.content.index.sentences)).sample(
        source.unrelated_questions, sample_size
    )
    answerable_questions = [label["question"] for label in source.labels if label["is_answerable"]]
    for question in [*answerable_questions, *unrelated_questions]:
        search = build_search(question, source.content)
        if search and (candidates := rank_sentences(search, ranking_models)):
            yield Example(
                build_support_features(search, candidates[0].sentence_index), question in answerable_questions
            )
