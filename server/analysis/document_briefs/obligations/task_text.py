"""Writes an obligation as a short imperative."""

import re
from collections.abc import Sequence

from analysis.document_briefs.obligations.clause_parts import Obligation
from analysis.document_briefs.phrases import list_words, spell_phrase
from analysis.document_briefs.vocabulary import WORDS, compile_pattern
from analysis.document_briefs.wording import convert_to_sentence_case, lower_first, simplify_text
from analysis.text import Token, capitalize_first

MIN_WORD_COUNT = 4
MAX_WORD_COUNT = 16
DANGLING_WORDS = (WORDS["function_word"] | {"due", "payable"}) - WORDS["pronoun"]
TRAILING_CLAUSE = compile_pattern("<trailing_clause>")
READER_CONDITION_PATTERN = re.compile(r"If (you (?:do not )?(?:wish|want|would like|intend|disagree)[^,]{0,40}),")
PAYMENT_PATTERN = re.compile(r"^Pay (?:(?:a |the |your )?payment of |(?=(?:\w+ ){0,2}payments?\b))", re.IGNORECASE)


def write_task_text(obligation: Obligation) -> str:
    subject = lower_first(spell_phrase(trim_phrase(obligation.subject)))
    text = simplify_text(f"{obligation.verb} {subject} {spell_phrase(trim_phrase(obligation.predicate))}")
    text = PAYMENT_PATTERN.sub(lambda match: "pay " if match.group().endswith("of ") else "make ", text)
    return convert_to_sentence_case(text) if text.isupper() else capitalize_first(text)


def find_reader_condition(sentence: str) -> str:
    """Returns " if you wish to cancel" for "If you wish to cancel, call us", a task that is the reader's choice."""
    match = READER_CONDITION_PATTERN.match(sentence)
    return f" if {match[1]}" if match else ""


def trim_phrase(tokens: Sequence[Token]) -> Sequence[Token]:
    """Drops conditions and reasons, and then whole phrases until the rest is short."""
    words = list_words(tokens)
    ends = [
        match.start for match in TRAILING_CLAUSE.finditer(words) if match.start > 1 and words[match.start - 1] != "know"
    ]
    ends += [index + 1 for index in range(len(tokens) - 1) if is_clause_end(tokens[index], tokens[index + 1])]
    end = min(ends, default=len(tokens))
    if end - sum(word in WORDS["number_word"] for word in words[:end]) > MAX_WORD_COUNT:
        joints = (WORDS["preposition"] | WORDS["conjunction"]) - {"of"}
        end = max(
            (index for index in range(MIN_WORD_COUNT, MAX_WORD_COUNT) if words[index] in joints), default=MAX_WORD_COUNT
        )
    while end and words[end - 1] in DANGLING_WORDS:
        end -= 1
    return tokens[:end]


def is_clause_end(token: Token, next_token: Token) -> bool:
    """A comma before a noun continues a list."""
    is_modifier = next_token.word in WORDS["preposition"] or next_token.word.endswith(("ing", "able"))
    return ";" in token.punctuation or ("," in token.punctuation and is_modifier)
