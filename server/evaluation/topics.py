"""Scores follow-up detection on labelled pairs of meetings."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from itertools import permutations
from typing import Any

from analysis.json_lines import parse_segments
from analysis.topics import propose_topic_key

Row = Mapping[str, Any]


def compute_merge_results(rows: Sequence[Row]) -> dict[str, list[bool]]:
    """Return, by group name, whether the `second` meeting of each pair merged with its `first`.

    The group "crossed" pairs each follow-up with the first meeting of every other follow-up, so none should merge.
    """
    results = defaultdict(list)
    for row in rows:
        is_merged = _is_merged(row["first"], row["second"])
        for group in ["follow_ups"] if row["is_follow_up"] else ["others", f"others:{row['kind']}"]:
            results[group].append(is_merged)
    follow_ups = [row for row in rows if row["is_follow_up"]]
    return {
        **results,
        "crossed": [_is_merged(row["first"], other["second"]) for row, other in permutations(follow_ups, 2)],
        "follow_ups_among_all_candidates": _merge_among_all_candidates(follow_ups),
    }


def _is_merged(first: Row, second: Row) -> bool:
    return propose_topic_key(parse_segments(second), candidates={"first": parse_segments(first)}) == "first"


def _merge_among_all_candidates(follow_ups: Sequence[Row]) -> list[bool]:
    candidates = {row["id"]: parse_segments(row["first"]) for row in follow_ups}
    return [propose_topic_key(parse_segments(row["second"]), candidates=candidates) == row["id"] for row in follow_ups]
