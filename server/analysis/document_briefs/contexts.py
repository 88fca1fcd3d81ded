"""The words around a quantity."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from analysis.document_briefs.phrases import list_words, spell_phrase
from analysis.document_briefs.quantities import Quantity
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import WORDS, compile_pattern
from analysis.text import Token

QUALIFIER = compile_pattern("<approximation>? (?P<bound> <bound>)? <approximation>? $")
# Bounds the work for a passage that is a long series of numbers.
MAX_CONTEXT_LENGTH = 30


@dataclass(frozen=True)
class Context:
    """`before` and `after` are the tokens around the quantity and its qualifiers. `bound` is one such as "up to"."""

    statement: Statement
    quantity: Quantity
    before: Sequence[Token]
    after: Sequence[Token]
    bound: str

    @property
    def words_before(self) -> list[str]:
        return list_words(self.before)

    @property
    def words_after(self) -> list[str]:
        return list_words(self.after)

    @property
    def is_phrase_open(self) -> bool:
        """Tells whether a word follows the quantity with no punctuation in between."""
        return bool(re.match(r"(?:['’]s?)? \w", self.statement.text[self.quantity.end :]))


def build_context(statement: Statement, quantity: Quantity) -> Context:
    before = [token for token in statement.tokens if token.end <= quantity.start][-MAX_CONTEXT_LENGTH:]
    after = [token for token in statement.tokens if token.start >= quantity.end and token.word != "'s"]
    after = after[:MAX_CONTEXT_LENGTH]
    words = list_words(before)
    qualifier = QUALIFIER.search(words)
    # "Up to" is no bound in "goes up to".
    if qualifier is None or " ".join(words[-3:-1]) in WORDS["increase_verb"]:
        return Context(statement, quantity, before, after, "")
    bound = spell_phrase(before[qualifier.groups["bound"]]).lower() if "bound" in qualifier.groups else ""
    return Context(statement, quantity, before[: qualifier.start], after, bound)
