"""Removes the broken-off words that an exact transcript keeps: "a button on th on the base"."""

from collections.abc import Sequence

from analysis.summaries.vocabulary import WORD_CLASSES
from analysis.text import Token, is_common_word, remove_disfluencies

MAX_RETRY_DISTANCE = 3
MAX_FRAGMENT_LENGTH = 5


def remove_word_fragments(tokens: Sequence[Token]) -> Sequence[Token]:
    kept = [token for index, token in enumerate(tokens) if not _is_fragment(tokens, index)]
    # Without its fragment, "on th on the base" is a plain repeat.
    return tokens if len(kept) in {0, len(tokens)} else remove_disfluencies(kept) or tokens


def _is_fragment(tokens: Sequence[Token], index: int) -> bool:
    token = tokens[index]
    if len(token.word) > MAX_FRAGMENT_LENGTH or token.punctuation or not token.text.isalpha():
        return False
    if not token.text.islower() or (index > 0 and _takes_letter(tokens[index - 1])):
        return False
    if token.word in WORD_CLASSES["word_onset"]:
        return True
    following = tokens[index + 1 : index + 1 + MAX_RETRY_DISTANCE]
    return not is_common_word(token.word) and any(
        other.word.startswith(token.word) and len(other.word) > len(token.word) + 1 for other in following
    )


def _takes_letter(token: Token) -> bool:
    """Match the first word of "plan b" and "ten k"."""
    return token.tag == "CD" or token.word in WORD_CLASSES["lettered_noun"]
