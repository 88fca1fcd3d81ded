"""Word errors and speaker attribution of a transcript against its reference."""

import re
from collections import defaultdict
from collections.abc import Sequence

from rapidfuzz.distance import Levenshtein

from speech import Segment

FILLER = re.compile(r"u+[hm]+|h*m{2,}|hm|mhm|erm?|ah")

Turn = tuple[float, float, str]


def count_word_errors(reference: str, hypothesis: str) -> tuple[int, int]:
    """Return the edit distance in words and the reference's word count, without case, punctuation and fillers."""
    reference_words = _split_words(reference)
    return Levenshtein.distance(reference_words, _split_words(hypothesis)), len(reference_words)


def measure_speaker_overlap(turns: Sequence[Turn], segments: Sequence[Segment]) -> tuple[int, int]:
    """Return the overlap in ms with the right speaker, and in all. Labels match one to one, largest first."""
    overlaps: dict[tuple[str, str], int] = defaultdict(int)
    for start, end, speaker in turns:
        for segment in segments:
            overlap = min(end * 1000, segment["end_ms"]) - max(start * 1000, segment["start_ms"])
            overlaps[speaker, segment["speaker"]] += max(0, round(overlap))
    labels: dict[str, str] = {}
    for speaker, label in sorted(overlaps, key=lambda pair: -overlaps[pair]):
        if speaker not in labels and label not in labels.values():
            labels[speaker] = label
    return sum(overlaps[pair] for pair in labels.items()), sum(overlaps.values())


def _split_words(text: str) -> list[str]:
    return [word for word in re.findall(r"\w+(?:'\w+)*", text.lower()) if not FILLER.fullmatch(word)]
