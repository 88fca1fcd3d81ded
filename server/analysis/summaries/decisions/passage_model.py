"""Estimates for each clause of a long meeting the probability that it is part of a decision.

Long discussions seldom say "we decided". `manage.py train_briefs` fits the weights to the AMI Meeting Corpus.
"""

from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import pairwise

from analysis.linear_model import build_unit_vector, load_linear_model
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import DATA_DIRECTORY

MODEL_PATH = DATA_DIRECTORY / "decision_model.json"
NEAR_CLAUSE_COUNT = 4
POSITION_BUCKET_COUNT = 10
CATEGORY_VALUE = 0.4


def predict_probabilities(transcript: Transcript) -> list[float]:
    model = load_linear_model(MODEL_PATH)
    probabilities = [0.0] * len(transcript.clauses)
    for clause, features in extract_features(transcript):
        probabilities[clause.index] = model.predict_probability(features)
    return probabilities


def extract_features(transcript: Transcript) -> Iterator[tuple[Clause, dict[str, float]]]:
    """Yield each clause that has a content word, with its words, its context, its position and its speaker's role."""
    clauses = transcript.clauses
    chair = _find_chair(clauses)
    for clause in (clause for clause in clauses if clause.body.stems):
        words = clause.spoken.words
        near = clauses[max(clause.index - NEAR_CLAUSE_COUNT, 0) : clause.index + NEAR_CLAUSE_COUNT + 1]
        top_weight = max((transcript.stem_weights[stem] for stem in clause.body.stems), default=0)
        features = {
            **build_unit_vector("word", [*words, *map(" ".join, pairwise(words))]),
            **build_unit_vector("near", (word for other in near for word in other.spoken.words)),
            **build_unit_vector("stem", sorted(clause.body.stems)),
            f"position={POSITION_BUCKET_COUNT * clause.index // len(clauses)}": CATEGORY_VALUE,
            f"stem_count={len(clause.body.stems).bit_length()}": CATEGORY_VALUE,
            f"top_weight={round(top_weight)}": CATEGORY_VALUE,
            f"is_chair={clause.speaker == chair}": CATEGORY_VALUE,
        }
        yield clause, features


def _find_chair(clauses: Sequence[Clause]) -> str | None:
    """Return the speaker who says most in the first and last twentieth of the meeting."""
    edge_length = len(clauses) // 20 + 1
    counts = Counter(
        clause.speaker for clause in (*clauses[:edge_length], *clauses[-edge_length:]) if clause.body.stems
    )
    return max(counts, key=counts.__getitem__, default=None)
