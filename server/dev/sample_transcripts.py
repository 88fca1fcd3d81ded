"""The model-written meetings in `transcripts/`, which have one `Speaker N: text` turn per line."""

from pathlib import Path

from speech import Segment

TRANSCRIPT_DIRECTORY = Path(__file__).parent / "transcripts"
MS_PER_CHARACTER = 70


def read_transcript(name: str) -> str:
    return (TRANSCRIPT_DIRECTORY / f"{name}.txt").read_text(encoding="utf-8")


def load_transcript(name: str) -> list[Segment]:
    return parse_transcript(read_transcript(name))


def parse_transcript(transcript: str) -> list[Segment]:
    """Times are those of an ordinary speaking rate."""
    segments: list[Segment] = []
    for turn in transcript.strip().splitlines():
        speaker, text = turn.strip().split(": ", 1)
        start_ms = segments[-1]["end_ms"] if segments else 0
        end_ms = start_ms + len(text) * MS_PER_CHARACTER
        segments.append(Segment(speaker=speaker, start_ms=start_ms, end_ms=end_ms, text=text))
    return segments
