"""What the meeting or the document says about a task, beyond the task itself."""

import re

from analysis.plans.request import PlanRequest
from analysis.plans.vocabulary import WORDS
from analysis.text import Sentence, TokenPattern, build_sentences, clean_text, get_content_stems

NEIGHBOR_SEGMENT_COUNT = 3
MAX_CONSTRAINT_COUNT = 2
MAX_CONSTRAINT_WORD_COUNT = 45
MIN_NEW_STEM_COUNT = 2
CONSTRAINT_PATTERN = TokenPattern("<constraint>", WORDS)
BACK_REFERENCE_PATTERN = TokenPattern("<back_reference>", WORDS)
SPEAKER_LABEL_PATTERN = re.compile(r"Speaker \d+")


def list_context_indexes(request: PlanRequest) -> list[int]:
    """Return the indexes of the task's segments and of their neighbours, in order."""
    offsets = range(-NEIGHBOR_SEGMENT_COUNT, NEIGHBOR_SEGMENT_COUNT + 1)
    indexes = {index + offset for index in request.task.segment_indexes for offset in offsets}
    return sorted(index for index in indexes if 0 <= index < len(request.segments))


def find_requester(request: PlanRequest) -> str | None:
    """Return the named speaker who first stated the task, unless it is their own."""
    task_stems = set(get_content_stems(request.task.text))
    segments = (request.segments[index] for index in sorted(request.task.segment_indexes))
    speaker = next((segment.speaker for segment in segments if task_stems & set(get_content_stems(segment.text))), None)
    if not speaker or not request.task.owner or SPEAKER_LABEL_PATTERN.fullmatch(speaker):
        return None
    return speaker if set(speaker.split()).isdisjoint(request.task.owner.split()) else None


def find_constraints(request: PlanRequest) -> list[str]:
    """Return nearby sentences that limit the task, such as "Keep it under $500."."""
    indexes = list_context_indexes(request)
    task_stems = set(get_content_stems(request.task.text))
    object_stems = set(get_content_stems(request.task.text.partition(" ")[2]))
    known_stems = task_stems.union(get_content_stems(" ".join([request.task.owner or "", *WORDS["calendar"]])))
    constraints = []
    is_on_topic = False
    for sentence in build_sentences([request.segments[index] for index in indexes]):
        stems = set(get_content_stems(sentence.tokens))
        adds_detail = len(stems - known_stems) >= MIN_NEW_STEM_COUNT
        continues_topic = not adds_detail or bool(BACK_REFERENCE_PATTERN.search(sentence.words))
        is_on_topic = bool(stems & object_stems) or (is_on_topic and continues_topic)
        if is_on_topic and adds_detail and is_constraint(sentence):
            constraints.append(clean_text(sentence.text))
    return list(dict.fromkeys(constraints))[:MAX_CONSTRAINT_COUNT]


def is_constraint(sentence: Sentence) -> bool:
    return len(sentence.words) <= MAX_CONSTRAINT_WORD_COUNT and bool(CONSTRAINT_PATTERN.search(sentence.words))
