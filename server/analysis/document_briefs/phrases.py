"""Finds noun phrases and clauses among a statement's tokens."""

from collections.abc import Sequence

from analysis.document_briefs.vocabulary import WORDS
from analysis.text import Token, is_noun, join_tokens

MAX_PHRASE_LENGTH = 4
MAX_SUBJECT_LENGTH = 6
NON_NOMINAL_WORDS = WORDS["function_word"] | WORDS["transfer_verb"] | WORDS["number_word"]
PERIOD_ADJECTIVES = ("hourly", "daily", "weekly", "monthly", "quarterly", "yearly")
CLAUSE_MARKS = frozenset(",;:–—")
CLAUSE_OPENERS = (WORDS["conjunction"] | {"that"}) - {"and", "or"}


def list_words(tokens: Sequence[Token]) -> list[str]:
    return [token.word for token in tokens]


def is_nominal(token: Token) -> bool:
    """Tells whether the token can be a noun or its modifier."""
    if token.word in NON_NOMINAL_WORDS or not token.word[0].isalpha():
        return False
    return (
        token.tag.startswith(("NN", "JJ", "VBN", "VBG", "VBD"))
        or is_noun(token.word)
        or token.word in PERIOD_ADJECTIVES
    )


def can_be_head(token: Token) -> bool:
    return is_noun(token.word) or token.tag.startswith("NN")


def read_phrase_before(tokens: Sequence[Token]) -> Sequence[Token]:
    """Returns the noun phrase that ends `tokens`, without its determiner."""
    start = len(tokens)
    while start > max(0, len(tokens) - MAX_PHRASE_LENGTH) and is_nominal(tokens[start - 1]):
        if (start < len(tokens) and tokens[start - 1].punctuation) or is_verb_position(tokens, start - 1):
            break
        start -= 1
    return tokens[start:] if tokens and can_be_head(tokens[-1]) else []


def is_verb_position(tokens: Sequence[Token], index: int) -> bool:
    previous_word = tokens[index - 1].word if index else ""
    is_infinitive = previous_word in ("", "to") and tokens[index].tag == "VB"
    return (
        is_infinitive or previous_word in WORDS["auxiliary"] - {"has", "have"} or previous_word in ("we", "i", "they")
    )


def read_phrase_after(tokens: Sequence[Token]) -> Sequence[Token]:
    """Returns the noun phrase that starts `tokens`."""
    end = 0
    while end < min(len(tokens), MAX_PHRASE_LENGTH) and is_nominal(tokens[end]):
        is_participle = tokens[end].word.endswith(("ed", "ing", "able")) or tokens[end].word in WORDS["postmodifier"]
        if end and (tokens[end - 1].punctuation or tokens[end].opening_punctuation):
            break
        if end and is_participle and tokens[end - 1].tag.startswith("NN"):
            break
        end += 1
    while end and not can_be_head(tokens[end - 1]):
        end -= 1
    return tokens[:end]


def list_noun_phrases(tokens: Sequence[Token]) -> list[Sequence[Token]]:
    """Returns the noun phrases that follow a determiner or a preposition."""
    openers = WORDS["determiner"] | WORDS["preposition"] - {"to"}
    return [read_phrase_after(tokens[index + 1 :]) for index, token in enumerate(tokens) if token.word in openers]


def read_subject(tokens: Sequence[Token]) -> Sequence[Token]:
    """Returns the last clause of `tokens`, which end before a verb, without its auxiliaries."""
    end = len(tokens)
    while end and (tokens[end - 1].word in WORDS["auxiliary"] | WORDS["adverb"] or tokens[end - 1].tag == "RB"):
        end -= 1
    commas = [index for index in range(end) if "," in tokens[index].punctuation]
    if len(commas) >= 2 and commas[-1] == end - 1:
        # An aside separates the subject from its verb: "The cost, including lunch, is".
        end = commas[-2] + 1
    start = max(0, end - 1)
    while start and not is_clause_start(tokens, start):
        start -= 1
    return tokens[start:end]


def is_clause_start(tokens: Sequence[Token], index: int) -> bool:
    previous, token = tokens[index - 1], tokens[index]
    if not CLAUSE_MARKS.isdisjoint(previous.punctuation) or previous.word in CLAUSE_OPENERS:
        return True
    if previous.word == "and":
        return any(other.word in WORDS["auxiliary"] or not other.word[0].isalpha() for other in tokens[: index - 1])
    # An adverbial can end without a comma: "From 1 May your rent".
    starts_phrase = token.word in ("the", "your", "our", "we", "you", "a", "an")
    return starts_phrase and previous.word not in WORDS["function_word"] and not previous.word.endswith("ing")


def strip_determiners(tokens: Sequence[Token]) -> Sequence[Token]:
    while tokens and tokens[0].word in WORDS["determiner"]:
        tokens = tokens[1:]
    return tokens


def cut_at_preposition(tokens: Sequence[Token]) -> Sequence[Token]:
    """Example: "cost of the trip for each pupil" gives "cost of the trip"."""
    ends = (index for index, token in enumerate(tokens) if token.word in WORDS["preposition"] and token.word != "of")
    return tokens[: next(ends, len(tokens))]


def spell_phrase(tokens: Sequence[Token]) -> str:
    """Joins `tokens` without quotation marks and without the punctuation around them."""
    if not tokens:
        return ""
    text = join_tokens([*tokens[:-1], tokens[-1]._replace(punctuation="")]).lstrip("(-")
    text = text.translate(str.maketrans("", "", '"“”'))
    return f"{text})" if text.count("(") > text.count(")") else text


def spell_subject(tokens: Sequence[Token]) -> str:
    """Returns the subject that ends `tokens` as a label, or "" when it is a pronoun, a number or a clause."""
    subject = strip_determiners(read_subject(tokens))
    if len(subject) > MAX_SUBJECT_LENGTH or any(token.word == "this" or is_number(token) for token in subject):
        subject = cut_at_preposition(subject)
    words = list_words(subject)
    if not 0 < len(words) <= MAX_SUBJECT_LENGTH or is_number(subject[0]) or words[-1][0] in "$£€":
        return ""
    is_phrase = (WORDS["pronoun"] | WORDS["auxiliary"]).isdisjoint(words)
    return spell_phrase(subject) if is_phrase and WORDS["function_word"].isdisjoint([words[0], words[-1]]) else ""


def is_number(token: Token) -> bool:
    """Example: "$900", but not "Q3"."""
    return not token.word[0].isalpha() and any(map(str.isdigit, token.word))
