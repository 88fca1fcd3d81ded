from datetime import date

from analysis.action_items import extract_action_items
from analysis.action_items.utterances import build_utterances
from analysis.types import Segment

WEDNESDAY = date(2027, 3, 3)
THURSDAY = date(2027, 3, 4)
FRIDAY = date(2027, 3, 5)
MONDAY = date(2027, 3, 8)


def build_segments(*turns):
    """Turns alternate between two speakers. A turn can also be a `(speaker number, text)` pair."""
    pairs = [turn if isinstance(turn, tuple) else (index % 2 + 1, turn) for index, turn in enumerate(turns)]
    return [Segment(text, speaker=f"Speaker {number}") for number, text in pairs]


def build_utterance(text):
    return build_utterances(build_segments(text), reference_date=WEDNESDAY)[0]


def extract_items(*turns, known_names=()):
    return extract_action_items(build_segments(*turns), reference_date=WEDNESDAY, known_names=known_names)


def extract_fields(*turns):
    return [(item.text, item.owner, item.due_date) for item in extract_items(*turns)]


def extract_texts(*turns):
    return [item.text for item in extract_items(*turns)]
