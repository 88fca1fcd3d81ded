"""First-person commitments and self-introductions."""

from collections.abc import Collection, Sequence
from datetime import date

from analysis.text import build_sentences, capitalize_first, get_content_stems, is_common_word, join_tokens
from analysis.types import ActionItem, Segment


def extract_action_items(
    segments: Sequence[Segment], *, reference_date: date, known_names: Collection[str] = ()
) -> list[ActionItem]:
    names = identify_speaker_names(segments, known_names=known_names)
    return [
        ActionItem(
            text=capitalize_first(join_tokens(sentence.tokens[index + 2 :]).rstrip(".?!")),
            segment_indexes=sentence.segment_indexes,
            owner=names.get(sentence.speaker or "", sentence.speaker),
            owner_speaker=sentence.speaker,
        )
        for sentence in build_sentences(segments)
        for index in range(len(sentence.words) - 4)
        if sentence.words[index : index + 2] == ("i", "will") and sentence.words[index + 2] not in {"be", "not"}
    ]


def identify_speaker_names(segments: Sequence[Segment], *, known_names: Collection[str] = ()) -> dict[str, str]:
    return {
        sentence.speaker: token.text
        for sentence in build_sentences(segments)
        for index, token in enumerate(sentence.tokens[2:])
        if sentence.speaker and sentence.words[index : index + 2] == ("i", "am") and not is_common_word(token.word)
    }


def find_same_task(text: str, candidate_texts: Sequence[str]) -> int | None:
    stems = set(get_content_stems(text))
    return next((index for index, other in enumerate(candidate_texts) if set(get_content_stems(other)) == stems), None)


def find_task_updates(
    segments: Sequence[Segment], *, task_texts: Sequence[str], reference_date: date, known_names: Collection[str] = ()
) -> dict[int, ActionItem]:
    items = extract_action_items(segments, reference_date=reference_date, known_names=known_names)
    return {index: item for item in items if (index := find_same_task(item.text, task_texts)) is not None}
