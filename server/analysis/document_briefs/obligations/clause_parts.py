"""Recognizes the verb, the object and the owner of an obligation."""

from collections.abc import Sequence
from dataclasses import dataclass

from analysis.document_briefs.phrases import cut_at_preposition, list_words, read_phrase_after, strip_determiners
from analysis.document_briefs.vocabulary import GIVEN_NAMES, WORDS
from analysis.text import Token, get_lemma, is_base_verb, is_common_word, is_noun

MAX_OWNER_LENGTH = 5
AGENT_SUFFIXES = ("er", "or", "ee", "ant", "ist", "ian")
OWNER_NOUNS = WORDS["party_role"] | WORDS["organization_word"]


@dataclass(frozen=True)
class Obligation:
    """The task reads `verb`, then `subject`, then `predicate`. Only a passive sentence has the first two."""

    predicate: Sequence[Token]
    owner: Sequence[Token] = ()
    verb: str = ""
    subject: Sequence[Token] = ()
    # A right or a warning is a task only when its deadline is a known date.
    needs_date: bool = False


def starts_with_action(tokens: Sequence[Token]) -> bool:
    word = tokens[0].word if tokens else ""
    return bool(word) and is_base_verb(word) and word not in WORDS["non_action_verb"] | WORDS["function_word"]


def is_participle(token: Token) -> bool:
    return get_lemma(token.word, "VERB") != token.word and not token.word.endswith(("ing", "s"))


def is_object(subject: Sequence[Token]) -> bool:
    """Tells whether the subject of a passive sentence can be understood as a task's object."""
    words = list_words(strip_determiners(subject))
    if not words or list_words(subject) in (["amount"], ["total"]) or subject[0].word in WORDS["negation"]:
        return False
    return WORDS["function_word"].isdisjoint([words[0], words[-1]]) and WORDS["auxiliary"].isdisjoint(words)


def read_owner(subject: Sequence[Token]) -> Sequence[Token]:
    """Returns the party, person or pronoun that `subject` names, or nothing when it names a thing."""
    has_quantifier = bool(subject) and subject[0].word in ("each", "either", "both")
    owner = cut_at_preposition(subject if has_quantifier else strip_determiners(subject))
    if not owner or len(owner) > MAX_OWNER_LENGTH or subject[0].word in WORDS["negation"]:
        return []
    is_role = owner[-1].word in OWNER_NOUNS or is_agent_noun(owner[-1].word)
    is_capitalized = all(token.text[0].isupper() or token.word in ("and", "&") for token in owner)
    is_name = is_capitalized and any(not is_common_word(token.word) or token.word in GIVEN_NAMES for token in owner)
    return owner if is_role or is_name or list_words(owner) in (["you"], ["we"], ["i"]) else []


def is_agent_noun(word: str) -> bool:
    """Examples: "sponsor", "occupant" and "organizers", but not "order"."""
    singular = word.removesuffix("s")
    return singular.endswith(AGENT_SUFFIXES) and singular not in WORDS["inanimate_noun"] and is_noun(word)


def split_agent(predicate: Sequence[Token]) -> tuple[Sequence[Token], Sequence[Token]]:
    """Example: "to Landlord by the Tenant" gives "to Landlord" and "Tenant"."""
    for index, token in enumerate(predicate):
        if token.word == "by" and (owner := read_owner(read_phrase_after(strip_determiners(predicate[index + 1 :])))):
            return [*predicate[:index], *predicate[predicate.index(owner[-1]) + 1 :]], owner
    return predicate, []


def skip_aside(tokens: Sequence[Token], start: int) -> Sequence[Token]:
    if "," not in tokens[start - 1].punctuation or starts_with_action(tokens[start:]):
        return tokens[start:]
    return next((tokens[index + 1 :] for index in range(start, len(tokens)) if "," in tokens[index].punctuation), [])
