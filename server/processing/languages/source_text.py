"""A transcript or a document in its own language and in English."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace

from analysis.types import Segment
from processing.languages.names import find_source_names
from processing.languages.translator import translate_to_english
from translation import PIVOT_LANGUAGE, detect_language


@dataclass(frozen=True)
class SourceText:
    """An index means the same segment in both lists."""

    language: str
    segments: Sequence[Segment]
    english_segments: Sequence[Segment]

    @property
    def is_english(self) -> bool:
        return self.language == PIVOT_LANGUAGE


def build_source_text(
    segments: Sequence[Segment], *, language: str | None = None, known_names: Collection[str] = ()
) -> SourceText:
    """Detects the language unless it is given. Raises TranslationUnavailableError."""
    texts = [segment.text for segment in segments]
    language = language or detect_language("\n".join(texts))
    if language == PIVOT_LANGUAGE:
        return SourceText(language, segments, segments)
    names = {*known_names, *find_source_names("\n".join(texts), language=language)}
    english_texts = translate_to_english(texts, language=language, names=names)
    english_segments = [replace(segment, text=text) for segment, text in zip(segments, english_texts, strict=True)]
    return SourceText(language, segments, english_segments)
