"""What the meeting or the document says about a task, beyond the task itself."""

import re

from analysis.plans.request import PlanRequest
from analysis.plans.task_phrases import get_head_noun, parse_task
from analysis.plans.vocabulary import WORDS
from analysis.text import Sentence, TokenPattern, build_sentences, clean_text, get_content_stems, stem_word
from analysis.types import ActionItem

NEIGHBOR_SEGMENT_COUNT = 3
MAX_CONSTRAINT_COUNT = 2
MAX_CONSTRAINT_WORD_COUNT = 45
BACKGROUND_WORD_COUNTS = range(6, 26)
CONSTRAINT_PATTERN = TokenPattern("<constraint>", WORDS)
BACK_REFERENCE_PATTERN = TokenPattern("<back_reference>", WORDS)
ASSIGNMENT_PATTERN = TokenPattern("<assignment>", WORDS)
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
    """Return the sentences that limit the task ("Keep it under $500."), or else the one that says most about it."""
    sentences = list_topic_sentences(request)
    constraints = [sentence for sentence in sentences if CONSTRAINT_PATTERN.search(sentence.words)]
    background = [sentence for sentence in sentences if is_background(sentence, request.task)]
    background.sort(key=lambda sentence: not any(token.tag == "CD" for token in sentence.tokens))
    texts = dict.fromkeys(clean_text(sentence.text) for sentence in constraints or background[:1])
    return list(texts)[:MAX_CONSTRAINT_COUNT]


def list_topic_sentences(request: PlanRequest) -> list[Sentence]:
    """Return the nearby sentences that are about the task's object and say more than the task does."""
    known_stems = set(get_content_stems(" ".join([request.task.text, request.task.owner or "", *WORDS["calendar"]])))
    sentences = []
    is_on_topic = False
    for sentence in build_sentences([request.segments[index] for index in list_context_indexes(request)]):
        new_stems = set(get_content_stems(sentence.tokens)) - known_stems
        continues_topic = not new_stems or bool(BACK_REFERENCE_PATTERN.search(sentence.words))
        is_on_topic = has_task_object(sentence, request.task) or (is_on_topic and continues_topic)
        if is_on_topic and new_stems and len(sentence.words) <= MAX_CONSTRAINT_WORD_COUNT:
            sentences.append(sentence)
    return sentences


def has_task_object(sentence: Sentence, task: ActionItem) -> bool:
    """Match the head of the task's object, or two of the task's other words."""
    phrases = parse_task(task.text)
    stems = set(get_content_stems(sentence.tokens))
    task_stems = get_content_stems([token for token in phrases.tokens if token.tag != "CD"])
    return stem_word(get_head_noun(phrases.object)) in stems or len(stems.intersection(task_stems)) > 1


def is_background(sentence: Sentence, task: ActionItem) -> bool:
    """Match "The lift certificate expires in January", but not a sentence that hands out or repeats the task."""
    assignment_stems = get_content_stems(f"{task.text.partition(' ')[0]} {task.owner or ''}")
    is_assignment = ASSIGNMENT_PATTERN.search(sentence.words) or set(assignment_stems) & set(
        get_content_stems(sentence.tokens)
    )
    is_short_statement = len(sentence.words) in BACKGROUND_WORD_COUNTS and sentence.text.endswith(".")
    return is_short_statement and not is_assignment and has_task_object(sentence, task)
