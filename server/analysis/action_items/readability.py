"""Decides whether a task's text makes sense alone."""

from itertools import pairwise

from analysis.action_items.noun_phrases import NOUN_TAGS
from analysis.action_items.vocabulary import WORDS, compile_pattern
from analysis.text import STOP_WORDS, Token, get_lemma, tokenize

VAGUE_WORDING = compile_pattern(
    """<vague_word> | ^ _ (<preposition> | <particle>)? (it | them | that | this | me | us)
    | (<preposition> it | that | this | these | those | there | if | how to _) $ | (we | they) (can | were)
    | ^ _ (is | now) | in the? _? (chat | comments) | here"""
)
MISSING_OBJECT = compile_pattern(
    """work (?! together? (on | with | out | to | through)) | look (at | into) <preposition>
    | (do | get | make | take | put | send | submit) (from | with | for | to | on | in | at | together | is)"""
)


def is_readable(text: str) -> bool:
    """Reject "Figure out how", "Write some stuff down" and "Send to the board", which give a reader no object."""
    tokens = tokenize(text)
    words = [token.word for token in tokens]
    nouns = {get_lemma(token.word, "NOUN") for previous, token in pairwise(tokens) if _is_noun(previous, token)}
    if words[0] in words[-1:] or any(map(_is_fragment, tokens)):
        return False
    return bool(nouns - WORDS["abstract_noun"]) and not VAGUE_WORDING.search(words) and not MISSING_OBJECT.match(words)


def _is_noun(previous: Token, token: Token) -> bool:
    return token.tag in NOUN_TAGS | {"VBG"} or (previous.tag in {"DT", "PRP$", "JJ"} and token.word not in STOP_WORDS)


def _is_fragment(token: Token) -> bool:
    """Match a broken-off word that is left in the text: "the s the look"."""
    return token.text.islower() and not token.is_clitic and len(token.word) == 1 and token.word not in {"a", "i"}
