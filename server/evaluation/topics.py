"""Trains and scores follow-up detection on labelled meetings."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import combinations, permutations, product
from pathlib import Path
from typing import Any

from analysis.json_lines import parse_segments, read_json_lines
from analysis.linear_model import LinearModel
from analysis.topics import propose_topic_key
from analysis.topics.features import FeatureExtractor
from analysis.topics.profiles import build_profile
from analysis.types import Segment
from evaluation.training import fit_linear_model

FOLLOW_UP = "follow_up"
SAME_KIND = "same_kind_other_project"
SAME_PEOPLE = "same_people_other_topic"
REGULARIZATION = 0.002


@dataclass(frozen=True)
class Pair:
    kind: str
    first: Sequence[Segment]
    second: Sequence[Segment]


def read_pairs(path: Path) -> list[Pair]:
    """A row is one pair, `{kind, first, second}`, or a team, `{topics: [{meeting_kind, transcripts}]}`."""
    pairs: list[Pair] = []
    for row in read_json_lines(path):
        if "topics" in row:
            pairs.extend(_build_team_pairs(row["topics"]))
        else:
            pairs.append(Pair(row["kind"], parse_segments(row["first"]), parse_segments(row["second"])))
    return pairs


def _build_team_pairs(topics: Sequence[Mapping[str, Any]]) -> Iterator[Pair]:
    for topic in topics:
        for first, second in combinations(topic["transcripts"], 2):
            yield Pair(FOLLOW_UP, [Segment(first)], [Segment(second)])
    for topic, other in permutations(topics, 2):
        kind = SAME_KIND if topic["meeting_kind"] == other["meeting_kind"] else SAME_PEOPLE
        for first, second in product(topic["transcripts"], other["transcripts"]):
            yield Pair(kind, [Segment(first)], [Segment(second)])


def train_follow_up_model(datasets: Iterable[Sequence[Pair]]) -> LinearModel:
    """Each kind of pair in a dataset weighs the square root of its count, so that the largest does not dominate."""
    feature_rows, labels, sample_weights = [], [], []
    for pairs in datasets:
        kind_counts = Counter(pair.kind for pair in pairs)
        for pair in pairs:
            extractor = FeatureExtractor(build_profile(pair.second), candidate_counts={})
            feature_rows.append(extractor.extract_features(build_profile(pair.first)))
            labels.append(pair.kind == FOLLOW_UP)
            sample_weights.append(1 / math.sqrt(kind_counts[pair.kind]))
    return fit_linear_model(feature_rows, labels, regularization=REGULARIZATION, sample_weights=sample_weights)


def compute_merge_results(pairs: Sequence[Pair]) -> dict[str, list[bool]]:
    """Return, by kind, whether the `second` meeting of each pair merged with its `first`.

    Two more groups offer each follow-up the first meetings of all follow-ups as candidates. "among_all_candidates"
    counts correct merges. "among_wrong_candidates" leaves out the correct one, so every merge is an error.
    """
    results = defaultdict(list)
    for pair in pairs:
        results[pair.kind].append(propose_topic_key(pair.second, candidates={"first": pair.first}) == "first")
    follow_ups = {str(index): pair for index, pair in enumerate(pairs) if pair.kind == FOLLOW_UP}
    candidates = {key: pair.first for key, pair in follow_ups.items()}
    for key, pair in follow_ups.items():
        others = {other_key: first for other_key, first in candidates.items() if other_key != key}
        results["among_all_candidates"].append(propose_topic_key(pair.second, candidates=candidates) == key)
        results["among_wrong_candidates"].append(propose_topic_key(pair.second, candidates=others) in others)
    return results
