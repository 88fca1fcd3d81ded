"""Converts Arabic and Hebrew from the order of the glyphs on a page to reading order."""

import re

_RIGHT_TO_LEFT_LETTERS = r"\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc"
RIGHT_TO_LEFT_PATTERN = re.compile(rf"[{_RIGHT_TO_LEFT_LETTERS}]")

_LETTER = rf"[^\W\d_{_RIGHT_TO_LEFT_LETTERS}]"
_ALPHANUMERIC = rf"[^\W_{_RIGHT_TO_LEFT_LETTERS}]"
_PHRASE = rf"\d*{_LETTER}(?:[ .,:/@&'_+-]{{0,3}}{_ALPHANUMERIC})*"
_NUMBER = r"[$£€₪]?\d+(?:[.,:/٫٬-]\d+)*%?"
LEFT_TO_RIGHT_RUN_PATTERN = re.compile(f"{_PHRASE}|{_NUMBER}")
RIGHT_TO_LEFT_RUN_PATTERN = re.compile(rf"[{_RIGHT_TO_LEFT_LETTERS}]+(?: [{_RIGHT_TO_LEFT_LETTERS}]+)*")
# Word draws the space that follows a Latin phrase on the phrase's other side.
SCRIPT_CHANGE_PATTERN = re.compile(rf"(?<=[A-Za-z])(?=\w)(?=[{_RIGHT_TO_LEFT_LETTERS}])")
# Some programs store a bracket's meaning, and others its mirrored shape.
REVERSED_BRACKET_PATTERN = re.compile(r"(?<!\S)[)\]]\w|\w[(\[](?!\w)")
MIRRORED_BRACKETS = str.maketrans("()[]", ")(][")
MIN_RIGHT_TO_LEFT_FRACTION = 0.35


def is_right_to_left(text: str) -> bool:
    letter_count = len(RIGHT_TO_LEFT_PATTERN.findall(text))
    return letter_count > 0 and letter_count >= MIN_RIGHT_TO_LEFT_FRACTION * sum(map(str.isalpha, text))


def convert_to_logical_order(visual_text: str) -> str:
    """Numbers and Latin phrases inside a right-to-left line keep their direction. On a word it is its own inverse."""
    if not is_right_to_left(visual_text):
        return RIGHT_TO_LEFT_RUN_PATTERN.sub(reverse_match, visual_text)
    text = SCRIPT_CHANGE_PATTERN.sub(" ", LEFT_TO_RIGHT_RUN_PATTERN.sub(reverse_match, visual_text)[::-1])
    return text.translate(MIRRORED_BRACKETS) if REVERSED_BRACKET_PATTERN.search(text) else text


def reverse_match(match: re.Match[str]) -> str:
    return match.group()[::-1]
