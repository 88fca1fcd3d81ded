"""Moves owners, deadline words and evidence spans from the English translation back to the source text.

The models give no word alignment, so an English phrase is translated back and matched against its source segment.
"""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import replace
from typing import NamedTuple

from rapidfuzz import fuzz, process

from analysis.types import ActionItem, EvidenceSpan, Segment
from processing.languages.names import OWNER_SEPARATOR, split_owners
from processing.languages.source_text import SourceText
from processing.languages.translator import translate_from_english, translate_to_english
from translation import TranslationUnavailableError

MIN_PHRASE_SIMILARITY = 55
MIN_NAME_SIMILARITY = 75
# Thai, kana and Han are written without spaces, so each of their characters is a token.
UNSPACED_CHARACTERS = r"\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff"
PUNCTUATION = r".,;:!?¡¿()«»“”\"،؟।。，、！？"
TOKEN_PATTERN = re.compile(rf"[{UNSPACED_CHARACTERS}]|[^\s{PUNCTUATION}{UNSPACED_CHARACTERS}]+")


class PhraseMatch(NamedTuple):
    similarity: float
    start: int
    end: int


def align_action_items(items: Sequence[ActionItem], source: SourceText) -> list[ActionItem]:
    """An item's text stays in English, as the original of every later translation."""
    if source.is_english:
        return list(items)
    phrases = [get_span_text(span, source.english_segments) for item in items for span in item.spans]
    source_phrases = translate_back([*phrases, *(item.deadline_expression or "" for item in items)], source.language)
    source_names = align_names(split_owners(item.owner for item in items), source)
    return [align_action_item(item, source, source_phrases, source_names) for item in items]


def align_action_item(
    item: ActionItem, source: SourceText, source_phrases: Mapping[str, str], source_names: Mapping[str, str]
) -> ActionItem:
    spans = align_spans(item.spans, source, source_phrases)
    deadline_words = " ".join(get_span_text(span, source.segments) for span in spans if span.kind == "deadline")
    owner_names = (item.owner or "").split(OWNER_SEPARATOR)
    return replace(
        item,
        owner=OWNER_SEPARATOR.join(source_names.get(name, name) for name in owner_names) or None,
        deadline_expression=item.deadline_expression and (deadline_words or source_phrases[item.deadline_expression]),
        spans=tuple(spans),
    )


def align_spans(
    spans: Sequence[EvidenceSpan], source: SourceText, source_phrases: Mapping[str, str]
) -> list[EvidenceSpan]:
    """A span without a good match is dropped. Spans never overlap, and owner and deadline are placed first."""
    aligned_spans: list[EvidenceSpan] = []
    for span in sorted(spans, key=lambda span: span.kind == "task"):
        match = match_phrase(
            source_phrases[get_span_text(span, source.english_segments)],
            source.segments[span.segment_index].text,
            excluded_spans=[other for other in aligned_spans if other.segment_index == span.segment_index],
        )
        if match.similarity >= (MIN_NAME_SIMILARITY if span.kind == "owner" else MIN_PHRASE_SIMILARITY):
            aligned_spans.append(replace(span, start=match.start, end=match.end))
    return sorted(aligned_spans, key=lambda span: (span.segment_index, span.start))


def align_names(english_names: Iterable[str], source: SourceText) -> dict[str, str]:
    """Returns the source spelling of the names that the translation changed, such as "Анна" for "Anna"."""
    if source.is_english:
        return {}
    source_names = {}
    changed_names = [name for name in english_names if not has_phrase(source.segments, name)]
    for name, expected_name in translate_back(changed_names, source.language).items():
        pairs = zip(source.segments, source.english_segments, strict=True)
        texts = [segment.text for segment, english in pairs if name.casefold() in english.text.casefold()]
        if texts and (words := find_name(expected_name, texts) or find_by_translation(name, texts, source.language)):
            source_names[name] = words[0].upper() + words[1:]
    return source_names


def find_name(expected_name: str, texts: Sequence[str]) -> str | None:
    match, text = max((match_phrase(expected_name, text), text) for text in texts)
    return text[match.start : match.end] if match.similarity >= MIN_NAME_SIMILARITY else None


def find_by_translation(english_name: str, texts: Sequence[str], language: str) -> str | None:
    """Slower, for a name that comes back as a synonym: "equipo legal", "Legal team", "Equipo jurídico"."""
    text = min(texts, key=len)
    phrases = sorted((text[start:end] for start, end in iterate_token_ranges(text, english_name)), key=len)
    translations = dict(zip(phrases, translate_to_english(phrases, language=language), strict=True))
    match = process.extractOne(
        english_name, translations, scorer=fuzz.ratio, processor=str.casefold, score_cutoff=MIN_NAME_SIMILARITY
    )
    return match[2] if match else None


def has_phrase(segments: Sequence[Segment], phrase: str) -> bool:
    return any(re.search(rf"\b{re.escape(phrase)}\b", segment.text) for segment in segments)


def match_phrase(phrase: str, text: str, *, excluded_spans: Sequence[EvidenceSpan] = ()) -> PhraseMatch:
    """Returns the run of whole tokens in `text` that is most similar to `phrase`."""
    matches = (
        PhraseMatch(measure_similarity(phrase, text[start:end]), start, end)
        for start, end in iterate_token_ranges(text, phrase)
        if all(end <= span.start or span.end <= start for span in excluded_spans)
    )
    return max(matches, default=PhraseMatch(0, 0, 0))


def measure_similarity(phrase: str, candidate: str) -> float:
    """Two dates can differ in nothing but a number."""
    numbers, candidate_numbers = ({*map(int, re.findall(r"\d{1,9}", text))} for text in (phrase, candidate))
    if numbers and candidate_numbers and numbers.isdisjoint(candidate_numbers):
        return 0
    return fuzz.ratio(phrase, candidate, processor=str.casefold)


def iterate_token_ranges(text: str, phrase: str) -> Iterator[tuple[int, int]]:
    """Yields each run of whole tokens in `text` that is short enough to stand for `phrase`."""
    tokens = list(TOKEN_PATTERN.finditer(text))
    max_token_count = 2 * len(TOKEN_PATTERN.findall(phrase)) + 1
    for index, first in enumerate(tokens):
        yield from ((first.start(), last.end()) for last in tokens[index : index + max_token_count])


def translate_back(english_phrases: Iterable[str], language: str) -> dict[str, str]:
    """Without the model for this direction the phrases stay in English, which still matches names and numbers."""
    phrases = sorted(set(english_phrases))
    try:
        translations = translate_from_english(phrases, language=language)
    except TranslationUnavailableError:
        translations = phrases
    return dict(zip(phrases, translations, strict=True))


def get_span_text(span: EvidenceSpan, segments: Sequence[Segment]) -> str:
    return segments[span.segment_index].text[span.start : span.end]
