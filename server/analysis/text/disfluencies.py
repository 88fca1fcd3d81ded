"""Removes the fillers, stutters and repeats of spontaneous speech."""

from collections.abc import Sequence

from analysis.text.lexicon import WORD_CLASSES, is_common_word, is_noun
from analysis.text.rarity import get_zipf_frequency
from analysis.text.tokens import Token, capitalize_first, join_tokens, tokenize

MAX_PHRASE_LENGTH = 4
MAX_STUTTER_LENGTH = 4
MIN_SHARED_PREFIX_LENGTH = 3


def clean_text(text: str) -> str:
    """Turn "So, um, we we need a a new supplier." into "We need a new supplier."."""
    return capitalize_first(join_tokens(strip_discourse_markers(remove_disfluencies(tokenize(text)))))


def remove_disfluencies(tokens: Sequence[Token]) -> list[Token]:
    return _remove_restarts(_remove_repeats(_remove_stutters(_remove_fillers(tokens))))


def strip_discourse_markers(tokens: Sequence[Token]) -> list[Token]:
    """Drop the opening words of "Okay, so, anyway, we ship on Monday"."""
    index = 0
    while length := measure_phrase(tokens, index, WORD_CLASSES["discourse_marker"]):
        index += length
    return list(tokens[index:])


def measure_phrase(tokens: Sequence[Token], index: int, phrases: frozenset[str]) -> int:
    """Return the token count of the longest of `phrases` that starts at `index`, or 0."""
    words = [token.word for token in tokens[index : index + MAX_PHRASE_LENGTH]]
    return next((length for length in range(len(words), 0, -1) if " ".join(words[:length]) in phrases), 0)


def _remove_fillers(tokens: Sequence[Token]) -> list[Token]:
    kept: list[Token] = []
    index = 0
    while index < len(tokens):
        length = _measure_filler(tokens, index)
        if not length:
            kept.append(tokens[index])
        elif kept:
            kept[-1] = _merge_punctuation(kept[-1], filler=tokens[index + length - 1])
        index += length or 1
    return kept


def _measure_filler(tokens: Sequence[Token], index: int) -> int:
    """Match "um" anywhere, and "you know" or "like" between commas."""
    if tokens[index].word in WORD_CLASSES["filler"]:
        is_unit = tokens[index].word == "mm" and index > 0 and tokens[index - 1].tag == "CD"
        return 0 if is_unit or tokens[index].text.isupper() else 1
    if index > 0 and not tokens[index - 1].punctuation and tokens[index - 1].word not in WORD_CLASSES["filler"]:
        return 0
    length = measure_phrase(tokens, index, WORD_CLASSES["parenthetical"])
    return length if length and tokens[index + length - 1].punctuation == "," else 0


def _merge_punctuation(token: Token, *, filler: Token) -> Token:
    """Keep the full stop of "done, um." and drop the commas of "the, um, report"."""
    if filler.punctuation.strip(",") and not token.punctuation.strip(","):
        return token._replace(punctuation=filler.punctuation.strip(","))
    if token.punctuation == "," and not token.tag.startswith(("NN", "UH", "CD")):
        return token._replace(punctuation="")
    return token


def _remove_stutters(tokens: Sequence[Token]) -> list[Token]:
    """Drop the broken-off word in "the sha shape"."""
    kept: list[Token] = []
    for token in tokens:
        while kept and _is_word_fragment(kept[-1], token):
            kept.pop()
        kept.append(token)
    return kept


def _is_word_fragment(token: Token, next_token: Token) -> bool:
    if token.punctuation or token.is_clitic or not token.text.islower():
        return False
    if token.word in WORD_CLASSES["word_onset"]:
        return next_token.tag != "CD"
    if len(token.word) > MAX_STUTTER_LENGTH or not next_token.word.startswith(token.word):
        return _is_mispronounced_start(token, next_token)
    return (len(token.word) == 1 and token.word not in {"a", "i"}) or not is_common_word(token.word)


def _is_mispronounced_start(token: Token, next_token: Token) -> bool:
    """Match the first word of "protu product"."""
    has_same_start = token.word[:MIN_SHARED_PREFIX_LENGTH] == next_token.word[:MIN_SHARED_PREFIX_LENGTH]
    return has_same_start and get_zipf_frequency(token.word) == 0


def _remove_repeats(tokens: Sequence[Token]) -> list[Token]:
    """Keep the second copy in "we need, we need a plan"."""
    kept: list[Token] = []
    words: list[str] = []
    for token in tokens:
        kept.append(token)
        words.append(token.word)
        for length in range(1, min(MAX_PHRASE_LENGTH, len(words) // 2) + 1):
            first_copy = slice(-2 * length, -length)
            if words[-length - 1] == token.word and words[first_copy] == words[-length:]:
                if _is_accidental_repeat(kept[first_copy]) and not (length == 1 and _is_address(kept[-2], token)):
                    del kept[first_copy], words[first_copy]
                break
    return kept


def _is_accidental_repeat(first_copy: Sequence[Token]) -> bool:
    """Reject "twenty twenty" and a repeat across sentences, as in "Send it. It is late"."""
    return not any(token.tag == "CD" or token.punctuation.strip(", -") for token in first_copy)


def _is_address(token: Token, next_token: Token) -> bool:
    """Match the name in "Will, will you" and "Mark, mark the boxes"."""
    can_be_name = (
        token.word in {"will", "may"} or token.word not in WORD_CLASSES["stop_word"] | WORD_CLASSES["interjection"]
    )
    return can_be_name and token.punctuation == "," and token.text.istitle() and next_token.text.islower()


def _remove_restarts(tokens: Sequence[Token]) -> list[Token]:
    """Keep the second attempt in "work on a new on a prototype", but all of "of the cost of the chip"."""
    kept: list[Token] = []
    for token in tokens:
        kept.append(token)
        if len(kept) >= 5 and (kept[-5].word, kept[-4].word) == (kept[-2].word, token.word) and token.tag == "DT":
            abandoned = kept[-3]
            if abandoned.tag in {"JJ", "PRP"} and not abandoned.punctuation.strip(",") and not is_noun(abandoned.word):
                del kept[-5:-2]
    return kept
