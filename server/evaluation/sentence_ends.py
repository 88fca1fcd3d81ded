"""Trains the model that finds sentence ends in text without punctuation."""

from collections.abc import Iterable, Iterator, Sequence

from analysis.linear_model import LinearModel
from analysis.text import Token, remove_disfluencies
from analysis.text.boundaries import extract_boundary_features, get_mark
from analysis.text.sentences import group_turns, is_punctuated
from analysis.types import Segment
from evaluation.training import fit_linear_model, prune_linear_model

REGULARIZATION = 4.0
MIN_FEATURE_COUNT = 4
MIN_WEIGHT = 0.15
# Short meetings bring varied vocabulary, which a few long ones would otherwise outweigh.
MAX_SHORT_MEETING_SEGMENT_COUNT = 100
SHORT_MEETING_WEIGHT = 4.0
CLAUSE_START_TAGS = frozenset({"PRP", "EX", "MD"})


def train_sentence_end_model(meetings: Iterable[Sequence[Segment]]) -> LinearModel:
    """Learn from the punctuation of `meetings`."""
    examples = [(*example, _get_weight(segments)) for segments in meetings for example in _build_examples(segments)]
    feature_rows, labels, sample_weights = zip(*examples, strict=True)
    model = fit_linear_model(
        feature_rows, labels, regularization=REGULARIZATION, min_count=MIN_FEATURE_COUNT, sample_weights=sample_weights
    )
    return prune_linear_model(model, min_weight=MIN_WEIGHT)


def _get_weight(segments: Sequence[Segment]) -> float:
    return SHORT_MEETING_WEIGHT if len(segments) <= MAX_SHORT_MEETING_SEGMENT_COUNT else 1.0


def _build_examples(segments: Sequence[Segment]) -> Iterator[tuple[dict[str, float], bool]]:
    if not is_punctuated(segments):
        return
    for _, turn_tokens in group_turns(segments):
        tokens = remove_disfluencies(turn_tokens)
        for index in range(1, len(tokens)):
            if not tokens[index].is_clitic:
                yield extract_boundary_features(tokens, index), _is_boundary(tokens[index - 1], tokens[index])


def _is_boundary(token: Token, next_token: Token) -> bool:
    """Count a comma between two clauses ("It's late, I'll call them") as a sentence end."""
    mark = get_mark(token)
    return next_token.tag in CLAUSE_START_TAGS if mark == "," else bool(mark)
