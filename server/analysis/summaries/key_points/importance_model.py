"""Estimates the probability that a person's summary of a long meeting would draw on a clause.

`manage.py train_briefs` fits the weights to the AMI Meeting Corpus. No feature names a topic, since every meeting of
that corpus has the same one.
"""

from analysis.linear_model import build_unit_vector, load_linear_model
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.supersession import has_figure
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import DATA_DIRECTORY, get_class_stems
from analysis.text import STOP_WORDS

MODEL_PATH = DATA_DIRECTORY / "importance_model.json"
NEAR_CLAUSE_COUNT = 6
ECHO_CLAUSE_COUNT = 20
POSITION_BUCKET_COUNT = 10
MAX_COUNT = 4


def predict_importance(phrase: Phrase, clause: Clause, transcript: Transcript) -> float:
    return load_linear_model(MODEL_PATH).predict_probability(extract_features(phrase, clause, transcript))


def extract_features(phrase: Phrase, clause: Clause, transcript: Transcript) -> dict[str, float]:
    """`phrase` is the part of `clause` that would be written."""
    preceding = transcript.get_preceding_clauses(clause, ECHO_CLAUSE_COUNT)
    following = transcript.get_following_clauses(clause, ECHO_CLAUSE_COUNT)
    new_stems = phrase.subject_stems.difference(*(other.body.stems for other in preceding))
    near = (*preceding[-NEAR_CLAUSE_COUNT:], *following[:NEAR_CLAUSE_COUNT])
    counts = {
        "subject_stems": len(phrase.subject_stems),
        "top_stems": len(phrase.stems & transcript.top_stems),
        "report_words": len(phrase.stems & get_class_stems("report_word")),
        "introduced_stems": sum(any(stem in other.body.stems for other in following) for stem in new_stems),
        "own_near_clauses": sum(other.speaker == clause.speaker for other in near) * MAX_COUNT // (len(near) or 1),
    }
    return {
        **build_unit_vector("word", (word for word in (*clause.opening, *phrase.words) if word in STOP_WORDS)),
        **{name: min(count / MAX_COUNT, 1.0) for name, count in counts.items()},
        f"position={POSITION_BUCKET_COUNT * clause.index // len(transcript.clauses)}": 1.0,
        "has_figure": float(has_figure(phrase)),
    }
