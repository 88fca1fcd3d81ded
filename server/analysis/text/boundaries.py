"""Finds where the sentences of one speaker's turn end, from punctuation, pauses and the words on both sides."""

from collections.abc import Container, Sequence

from analysis.linear_model import load_linear_model
from analysis.text.lexicon import WORD_CLASSES, is_common_word
from analysis.text.tokens import Token
from analysis.text.word_lists import DATA_DIRECTORY

MODEL_PATH = DATA_DIRECTORY / "sentence_end_model.json"
CONTEXT_LENGTH = 3
MAX_FRAGMENT_LENGTH = 2
MAX_SENTENCE_LENGTH = 100
NON_FINAL_TAGS = frozenset({"CC", "DT", "IN", "MD", "PRP$", "TO"})

# The probability that the model must reach, by (is_punctuated transcript, is at a segment's end, mark).
# A position without an entry follows its punctuation.
MIN_PROBABILITIES = {
    (True, True, "."): 0.05,
    (True, True, ","): 0.6,
    (True, True, ""): 0.4,
    (False, True, "."): 0.2,
    (False, True, ""): 0.2,
    (False, False, ""): 0.55,
}


def find_sentence_ends(tokens: Sequence[Token], *, unpunctuated_indexes: Container[int]) -> list[int]:
    """Return the exclusive end index of each sentence. The model splits the segments in `unpunctuated_indexes`."""
    ends = [0]
    for index in range(1, len(tokens)):
        has_punctuation = tokens[index - 1].segment_index not in unpunctuated_indexes
        if _is_sentence_start(tokens, index, has_punctuation) or _is_overlong(tokens, ends[-1], index):
            ends.append(index)
    return [*ends[1:], len(tokens)] if tokens else []


def get_mark(token: Token) -> str:
    """Reduce the punctuation after a token to one of "?", "!", ".", "," and ""."""
    is_initial = len(token.text) == 1 and token.text.isupper() and token.start == 0
    if not token.punctuation or is_initial or token.word in WORD_CLASSES["abbreviation"]:
        return ""
    return next((mark for mark in "?!." if mark in token.punctuation), ",")


def extract_boundary_features(tokens: Sequence[Token], index: int) -> dict[str, float]:
    """Describe the gap before `tokens[index]`. In a feature's name, "|" is the gap and "_" is any word."""
    window = [
        tokens[i] if 0 <= i < len(tokens) else None for i in range(index - CONTEXT_LENGTH, index + CONTEXT_LENGTH)
    ]
    _, left_word_2, left_word, word, word_2, _ = (token.word if token else "EDGE" for token in window)
    left_tag_3, left_tag_2, left_tag, tag, tag_2, tag_3 = (_get_category(token) for token in window)
    names = [
        f"{left_word_2} _|",
        f"{left_word}|",
        f"|{word}",
        f"|_ {word_2}",
        f"{left_word_2} {left_word}|",
        f"{left_word}|{word}",
        f"|{word} {word_2}",
        f"{left_tag}|",
        f"|{tag}",
        f"{left_tag}|{tag}",
        f"{left_tag}|{word}",
        f"{left_word}|{tag}",
        f"{left_tag_2} {left_word}|",
        f"|{word} {tag_2}",
        f"{left_tag_3} {left_tag_2} {left_tag}|",
        f"{left_tag_2} {left_tag}|{tag}",
        f"{left_tag}|{tag} {tag_2}",
        f"|{tag} {tag_2} {tag_3}",
    ]
    return dict.fromkeys(names, 1.0)


def _is_sentence_start(tokens: Sequence[Token], index: int, is_punctuated: bool) -> bool:
    mark = get_mark(tokens[index - 1])
    is_segment_end = tokens[index - 1].segment_index != tokens[index].segment_index
    min_probability = MIN_PROBABILITIES.get((is_punctuated, is_segment_end, mark))
    if min_probability is None or tokens[index].is_clitic or (mark == "." and tokens[index].tag == "CC"):
        return mark in {".", "?", "!"}
    is_interrupted = tokens[index].segment_index - tokens[index - 1].segment_index > 1
    if (is_punctuated or is_interrupted) and mark == "." and not _can_be_pause(tokens, index):
        return True
    if is_segment_end and not is_punctuated and _is_leftover_fragment(tokens, index):
        return False
    features = extract_boundary_features(tokens, index)
    return load_linear_model(MODEL_PATH).predict_probability(features) >= min_probability


def _can_be_pause(tokens: Sequence[Token], index: int) -> bool:
    """Match a full stop with an incomplete side: "by." "Friday"."""
    return tokens[index - 1].tag in NON_FINAL_TAGS or _is_leftover_fragment(tokens, index)


def _is_overlong(tokens: Sequence[Token], start: int, end: int) -> bool:
    """Cut a run-on sentence at a comma if possible, since some rules take quadratic time in a sentence's length."""
    max_length = MAX_SENTENCE_LENGTH if tokens[end - 1].punctuation else 2 * MAX_SENTENCE_LENGTH
    return end - start >= max_length and not tokens[end].is_clitic


def _is_leftover_fragment(tokens: Sequence[Token], index: int) -> bool:
    """Match the last segment of "within five working." "Days."."""
    following = tokens[index : index + MAX_FRAGMENT_LENGTH + 1]
    fragment = [token for token in following if token.segment_index == tokens[index].segment_index]
    is_nominal = all(token.tag in {"NN", "NNS", "VBG", "CD"} and is_common_word(token.word) for token in fragment)
    return len(fragment) <= MAX_FRAGMENT_LENGTH and is_nominal


def _get_category(token: Token | None) -> str:
    if token is None:
        return "EDGE"
    if token.word in WORD_CLASSES["day"]:
        return "DAY"
    if token.word in WORD_CLASSES["subject_pronoun"]:
        return "SUBJECT"
    return "NNP" if token.tag.startswith("NN") and not is_common_word(token.word) else token.tag
