"""Removal of the recogniser's loops, in which it repeats a phrase up to its token limit."""

import re

MAX_PHRASE_WORDS = 30
# People do say "no, no, no" and "thank you, thank you".
MIN_WORD_REPEATS = 4
MIN_PHRASE_REPEATS = 3
LONG_PHRASE_WORDS = 5
MIN_LONG_PHRASE_REPEATS = 2
# Account and telephone numbers repeat digits.
MIN_DIGIT_REPEATS = 9
SPOKEN_DIGITS = re.compile(r"\d+|zero|one|two|three|four|five|six|seven|eight|nine")

# "I-I-I-I-I". Digits are left alone, since "1000000" is no loop.
LOOP_INSIDE_WORD = re.compile(r"([^\s\d]{1,12}?)\1{4,}")


def remove_loops(text: str) -> str:
    """Keep one copy of a looping phrase: "we can go, we can go, we can go, we" becomes "we can go,"."""
    words = LOOP_INSIDE_WORD.sub(r"\1", text).split()
    keys = [re.sub(r"\W", "", word).casefold() for word in words]
    kept_words: list[str] = []
    index = 0
    while index < len(words):
        phrase_length, loop_length = _find_loop(keys[index:]) or (1, 1)
        kept_words += words[index : index + phrase_length]
        index += loop_length
    return " ".join(kept_words)


def _find_loop(keys: list[str]) -> tuple[int, int] | None:
    """Return the word counts of the phrase that loops at the start of `keys` and of the whole loop."""
    for phrase_length in range(1, min(MAX_PHRASE_WORDS, len(keys) // 2) + 1):
        end = phrase_length
        while end < len(keys) and keys[end] == keys[end - phrase_length]:
            end += 1
        repeat_count = end // phrase_length
        if repeat_count >= _get_min_repeats(keys[:phrase_length]):
            # The token limit cuts the last copy anywhere, also inside a word.
            is_cut_off = end == len(keys) or (end == len(keys) - 1 and keys[end - phrase_length].startswith(keys[end]))
            return phrase_length, len(keys) if is_cut_off else repeat_count * phrase_length
    return None


def _get_min_repeats(phrase: list[str]) -> int:
    if all(map(SPOKEN_DIGITS.fullmatch, phrase)):
        return MIN_DIGIT_REPEATS
    if len(phrase) == 1:
        return MIN_WORD_REPEATS
    return MIN_LONG_PHRASE_REPEATS if len(phrase) >= LONG_PHRASE_WORDS else MIN_PHRASE_REPEATS
