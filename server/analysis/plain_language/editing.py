"""Replaces parts of a text, and keeps its capitals, articles, quotations and addresses right."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from analysis.plain_language.glossary import WORDS
from analysis.text import capitalize_first

VERBATIM_PATTERN = re.compile(r"“[^“”]*”|\"[^\"]*\"|(?<!\S)\S*(?:@|://|_|\w\.[a-z]{2,4}\b)\S*")
SENTENCE_START_PATTERN = re.compile(r"(?:^|(?<!\b[DM][rs])(?<!\bMrs)[.?!] )[(•\s]*$")
ARTICLE_PATTERN = re.compile(r"(?:\ban?|(?:^|(?<=[.?!] ))An?) $")
PREVIOUS_WORDS_PATTERN = re.compile(r"(?:[\w'’%-]+ ){0,4}$")
NEXT_WORD_PATTERN = re.compile(r" ([$£€]?[\w'’-]+)")
CONTEXT_LENGTH = 100


@dataclass(frozen=True)
class Span:
    """The characters `source[start:end]`. Its neighbours are those that no punctuation separates from it."""

    source: str
    start: int
    end: int

    @property
    def text(self) -> str:
        return self.source[self.start : self.end]

    @property
    def previous_text(self) -> str:
        return self.source[max(self.start - CONTEXT_LENGTH, 0) : self.start]

    @property
    def previous_words(self) -> list[str]:
        return PREVIOUS_WORDS_PATTERN.findall(self.previous_text)[0].split()

    @property
    def previous_word(self) -> str:
        return "".join(self.previous_words[-1:])

    @property
    def next_word(self) -> str:
        match = NEXT_WORD_PATTERN.match(self.source, self.end)
        return match[1] if match else ""

    @property
    def starts_sentence(self) -> bool:
        return bool(SENTENCE_START_PATTERN.search(self.previous_text))


def apply_replacements(text: str, replacements: Iterable[tuple[Span, str]]) -> str:
    """`replacements` are in text order. One inside a quotation, an address or an earlier replacement is skipped."""
    verbatim_ranges = [range(*match.span()) for match in VERBATIM_PATTERN.finditer(text)]
    result, position = "", 0
    for span, replacement in replacements:
        if span.start < position or any(span.start in verbatim_range for verbatim_range in verbatim_ranges):
            continue
        result += correct_article(text[position : span.start], replacement)
        result += capitalize_first(replacement) if span.starts_sentence and span.text[0].isupper() else replacement
        position = span.end
    return result + text[position:]


def correct_article(text: str, next_text: str) -> str:
    """Make an "a" or "an" at the end of `text` agree with `next_text`."""
    word = next_text.lower()
    has_vowel_sound = word.startswith(tuple(WORDS["vowel_sound"])) and not word.startswith(tuple(WORDS["glide_sound"]))
    article = "an " if has_vowel_sound else "a "
    return ARTICLE_PATTERN.sub(lambda match: article.capitalize() if match[0][0] == "A" else article, text)
