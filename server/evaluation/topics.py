"""Scores follow-up detection on labelled pairs of meetings."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any

from analysis.json_lines import parse_segments
from analysis.topics import propose_topic_key


def compute_merge_results(rows: Sequence[Mapping[str, Any]]) -> dict[str, list[bool]]:
    """Return, by group name, whether the `second` meeting of each pair merged with its `first`."""
    results = defaultdict(list)
    for row in rows:
        key = propose_topic_key(parse_segments(row["second"]), candidates={row["id"]: parse_segments(row["first"])})
        groups = ["follow_ups" if row["is_follow_up"] else "others", f"kind:{row['kind']}"]
        for group in groups:
            results[group].append(key == row["id"])
    return {**results, "follow_ups_among_all_candidates": _merge_among_all_candidates(rows)}


def _merge_among_all_candidates(rows: Sequence[Mapping[str, Any]]) -> list[bool]:
    follow_ups = [row for row in rows if row["is_follow_up"]]
    candidates = {row["id"]: parse_segments(row["first"]) for row in follow_ups}
    return [propose_topic_key(parse_segments(row["second"]), candidates=candidates) == row["id"] for row in follow_ups]
