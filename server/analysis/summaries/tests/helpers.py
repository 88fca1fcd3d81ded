from analysis.summaries import summarize_meeting
from analysis.types import Segment

LONG_DISCUSSION = ["3: People tend to read the weekly report on the train.", "4: That matches my own report."] * 100


def build_segments(*turns):
    """Each turn is a speaker's number, a colon and the text: "1: Let's start."."""
    return [
        Segment(text=text.strip(), speaker=f"Speaker {number}")
        for number, text in (turn.split(":", 1) for turn in turns)
    ]


def summarize_turns(*turns, action_items=(), speaker_names=None):
    return summarize_meeting(build_segments(*turns), action_items=action_items, speaker_names=speaker_names or {})


def get_texts(lines):
    return [line.text for line in lines]
