"""Rewrites a document's words for a brief without changing their meaning."""

import re

from analysis.document_briefs.vocabulary import WORDS, build_alternation
from analysis.passages import CELL_SEPARATOR
from analysis.text import capitalize_first, is_common_word

_NUMBER_WORD = build_alternation(WORDS["number_word"])
SPELLED_NUMBER = rf"\b{_NUMBER_WORD}(?:(?:[ -]| and ){_NUMBER_WORD}){{0,12}}\b"
_UNIT_NAME = "(?i: dollars| pounds| euros| percent| per cent)"
DOUBLED_NUMBER_PATTERN = re.compile(rf"{SPELLED_NUMBER}(?: and \w\w/100)?{_UNIT_NAME}? \(([$£€]?\d[\d,.]*%?)\)")
DEFINITION_PATTERN = re.compile(r" ?\([\w ,]{0,40}[\"“][^()]{1,60}[\"”]\)")
CONNECTIVE_PATTERN = re.compile(rf"{build_alternation(WORDS['connective'])}(?:(?<=that)|[,:]) ")
SECONDARY_CLAUSE_PATTERN = re.compile(r";|, (?=including|provided|which|whether|together|in each|and |but |except)")
WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['’][^\W\d_]+)?")
CALENDAR_WORDS = (WORDS["month"] - {"may"}) | WORDS["weekday"]
MAX_ACRONYM_LENGTH = 4
MIN_CAPITAL_FRACTION = 0.85
MIN_LINE_LENGTH = 100
MAX_LINE_LENGTH = 280


def simplify_text(text: str) -> str:
    """Example: 'sixty (60) days (the "Notice Period")' gives "60 days"."""
    text = DEFINITION_PATTERN.sub("", DOUBLED_NUMBER_PATTERN.sub(r"\1", text)).replace(" hereby ", " ")
    return re.sub(r" (?=[.,;](?: |$))", "", " ".join(text.split()))


def write_line(text: str) -> str:
    """Returns a sentence that can stand alone. An ellipsis shows that the source goes on."""
    text = simplify_text(convert_to_sentence_case(text) if text.isupper() else text).replace(CELL_SEPARATOR, "; ")
    if connective := CONNECTIVE_PATTERN.match(text):
        text = text[connective.end() :]
    text = capitalize_first(re.sub(r"(?:[;,] (?:and|or)|[;,:])$", "", text))
    if len(text) > MAX_LINE_LENGTH:
        ends = [match.start() for match in SECONDARY_CLAUSE_PATTERN.finditer(text, MIN_LINE_LENGTH, MAX_LINE_LENGTH)]
        return f"{text[: ends[-1]]}…" if ends else truncate_text(text, MAX_LINE_LENGTH)
    return text if text.rstrip('"”’').endswith((".", "!", "?")) else f"{text}."


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[:max_length].rsplit(" ", 1)[0].rstrip(",;:") + "…"


def convert_to_sentence_case(text: str) -> str:
    """Example: "TOTAL Amount Due incl. VAT" gives "Total amount due incl. VAT"."""
    return capitalize_first(WORD_PATTERN.sub(lambda match: convert_word_case(match.group()), text))


def convert_word_case(word: str) -> str:
    lower_word = re.sub(r"['’]s$", "", word.lower())
    if word.islower() or lower_word in WORDS["acronym"] or (len(word) == 1 and word != "A"):
        return word
    is_ordinary = is_common_word(lower_word) or lower_word in WORDS["ordinary_word"]
    if is_ordinary and lower_word not in CALENDAR_WORDS:
        return word.lower()
    return (
        word.capitalize()
        if word.isupper() and (len(word) > MAX_ACRONYM_LENGTH or lower_word in CALENDAR_WORDS)
        else word
    )


def convert_to_name_case(text: str) -> str:
    """Example: "BANK OF AVON LLC" gives "Bank of Avon LLC". Text in mixed case is unchanged."""
    if sum(map(str.isupper, text)) < MIN_CAPITAL_FRACTION * sum(map(str.isalpha, text)):
        return text
    words = convert_to_sentence_case(text).split()
    return " ".join(word if word in WORDS["function_word"] else capitalize_first(word) for word in words)


def lower_first(text: str) -> str:
    """Keeps the capital of a name or an acronym."""
    return WORD_PATTERN.sub(lambda match: convert_word_case(match.group()), text, count=1)
