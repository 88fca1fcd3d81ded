"""Decides whether a meeting follows up an earlier one."""

from analysis.topics.matching import propose_topic_key

__all__ = ["propose_topic_key"]
