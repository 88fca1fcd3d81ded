"""Estimates for each utterance of a long meeting the probability that it hands out work.

`manage.py train_action_items` fits the weights to the AMI Meeting Corpus.
"""

from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import chain, pairwise

from analysis.action_items.utterances import Utterance
from analysis.action_items.vocabulary import DATA_DIRECTORY, NAME
from analysis.linear_model import build_unit_vector, load_linear_model
from analysis.text import STOP_WORDS, stem_word

MODEL_PATH = DATA_DIRECTORY / "relevance_model.json"
NEAR_UTTERANCE_COUNT = 1
PASSAGE_UTTERANCE_COUNT = 5
POSITION_LIMITS = (0.1, 0.6, 0.75, 0.85, 0.92, 0.96)
CATEGORY_VALUE = 0.4


def predict_relevance(utterances: Sequence[Utterance]) -> list[float]:
    model = load_linear_model(MODEL_PATH)
    probabilities = [0.0] * len(utterances)
    for utterance, features in extract_features(utterances):
        probabilities[utterance.index] = model.predict_probability(features)
    return probabilities


def extract_features(utterances: Sequence[Utterance]) -> Iterator[tuple[Utterance, dict[str, float]]]:
    """Yield each utterance that has a content word, with its words, its context, its position and its speaker."""
    statements = [utterance for utterance in utterances if _list_stems(utterance)]
    stems = [_list_stems(utterance) for utterance in statements]
    terms = [_list_terms(utterance) for utterance in statements]
    chair = _find_chair(statements)
    for index, utterance in enumerate(statements):
        position = utterance.index / len(utterances)
        categories = [f"position>{limit}" for limit in POSITION_LIMITS if position > limit]
        features = {
            **dict.fromkeys([*categories, f"is_chair={utterance.speaker == chair}"], CATEGORY_VALUE),
            **build_unit_vector("word", terms[index]),
            **build_unit_vector("stem", stems[index]),
            **build_unit_vector("near", _list_context(terms, index, NEAR_UTTERANCE_COUNT)),
            **build_unit_vector("passage", _list_context(stems, index, PASSAGE_UTTERANCE_COUNT)),
        }
        yield utterance, features


def _list_terms(utterance: Utterance) -> list[str]:
    words = [
        NAME if symbol == NAME else token.word
        for symbol, token in zip(utterance.symbols, utterance.tokens, strict=True)
    ]
    return [*words, *map(" ".join, pairwise(words))]


def _list_stems(utterance: Utterance) -> list[str]:
    tokens = (token for symbol, token in zip(utterance.symbols, utterance.tokens, strict=True) if symbol != NAME)
    return [stem_word(token.word) for token in tokens if token.word not in STOP_WORDS]


def _list_context(term_lists: Sequence[list[str]], index: int, distance: int) -> Iterator[str]:
    return chain.from_iterable(term_lists[max(0, index - distance) : index + distance + 1])


def _find_chair(statements: Sequence[Utterance]) -> str | None:
    """Return the speaker who says most in the first and last twentieth of the meeting."""
    edge_length = len(statements) // 20 + 1
    counts = Counter(utterance.speaker for utterance in (*statements[:edge_length], *statements[-edge_length:]))
    return max(counts, key=counts.__getitem__, default=None)
