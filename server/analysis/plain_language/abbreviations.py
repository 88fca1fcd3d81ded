import re
from collections.abc import Collection, Mapping, Sequence

from analysis.plain_language.editing import Span, apply_replacements
from analysis.plain_language.glossary import DATA_DIRECTORY, select_noun_form
from analysis.text import STOP_WORDS, load_word_map
from analysis.types import Segment

ABBREVIATIONS = load_word_map(DATA_DIRECTORY / "abbreviations.txt")
DEFINITION_PATTERN = re.compile(r" \((?:the )?[\"“]?([A-Z]{2,6})[\"”]?\)")
MAX_DEFINITION_WORD_COUNT = 10


def find_definitions(segments: Sequence[Segment]) -> dict[str, str]:
    """Example: "the Annual Road Review (ARR)" defines ARR, whatever the built-in list says."""
    definitions = {}
    for segment in segments:
        for match in DEFINITION_PATTERN.finditer(segment.text):
            words = segment.text[: match.start()].split()[-MAX_DEFINITION_WORD_COUNT:]
            for start in range(len(words)):
                if get_initials(words[start:]) == match[1]:
                    definitions[match[1]] = " ".join(words[start:])
    return definitions


def get_initials(words: Sequence[str]) -> str:
    parts = " ".join(words).replace("-", " ").split()
    return "".join(part[0].upper() for part in parts if part.lower() not in STOP_WORDS)


def spell_out_abbreviations(text: str, definitions: Mapping[str, str], name_words: Collection[str]) -> str:
    expansions = {**ABBREVIATIONS, **definitions}
    alternatives = "|".join(map(re.escape, sorted(expansions, key=len, reverse=True)))
    replacements = []
    for match in re.finditer(rf"(?<![\w&/#.-])({alternatives})(s?)(?![\w&/-])", text):
        span = Span(text, *match.span())
        if span.text not in name_words and not is_part_of_name(span) and not is_defined_here(span):
            expansion = select_noun_form(expansions[match[1]], is_plural=bool(match[2]))
            ends_sentence = span.text.endswith(".") and span.end == len(text)
            replacements.append((span, f"{expansion}." if ends_sentence else expansion))
    return apply_replacements(text, replacements)


def is_part_of_name(span: Span) -> bool:
    """Match "ROI Partners", "Acme CRM" and a clause in capitals."""
    previous_span = Span(span.source, span.start - len(span.previous_word) - 1, span.start)
    follows_name = span.previous_word.istitle() and span.previous_word.isalpha() and not previous_span.starts_sentence
    return follows_name or span.next_word.istitle() or (span.source.isupper() and " " in span.source)


def is_defined_here(span: Span) -> bool:
    return span.text in find_definitions([Segment(span.source)])
