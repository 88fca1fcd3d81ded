"""Finds noun phrases from part-of-speech tags."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from analysis.action_items.utterances import Utterance
from analysis.action_items.vocabulary import NAME, WORDS
from analysis.text import get_lemma, get_rarity, is_noun

MIN_NOUN_RARITY = 0.4
DETERMINER_TAGS = frozenset({"DT", "PRP$"})
NOUN_TAGS = frozenset({"NN", "NNS", "NNP", "NNPS", NAME})
MODIFIER_TAGS = frozenset({"JJ", "JJR", "JJS", "CD"})
VERB_MODIFIER_TAGS = frozenset({"VBN", "VBG", "VBD", "VB"})
PERSON_NOUNS = WORDS["role_noun"] | WORDS["group_noun"]
NON_NOUNS = WORDS["finite_auxiliary"] | {"coming", "going", "looking", "doing", "getting"}
ATTACHED_PREPOSITIONS = frozenset({"of", "for", "on", "in", "from", "at", "over", "under", "behind", "above"})


@dataclass(frozen=True)
class NounPhrase:
    """`indexes` covers "the calipers on line two", and `head_index` is that of "calipers"."""

    utterance: Utterance
    indexes: range
    head_index: int

    @property
    def head(self) -> str:
        return self.utterance.symbols[self.head_index]

    @property
    def lemma(self) -> str:
        return get_lemma(self.head, "NOUN")

    @property
    def is_plural(self) -> bool:
        return self.utterance.get_tag(self.head_index) == "NNS" or self.lemma != self.head

    @property
    def is_person(self) -> bool:
        return is_person_noun(self.head)

    @property
    def is_abstract(self) -> bool:
        if self.utterance.symbols[self.indexes.start] == "no" and len(self.indexes) == len(self.utterance.tokens):
            return True
        if self.utterance.symbols[self.indexes.start : self.head_index + 1] == ("the", "minutes"):
            return False
        return self.lemma in WORDS["abstract_noun"] and self.utterance.get_tag(self.head_index - 1) not in {"NN", NAME}


def is_person_noun(symbol: str) -> bool:
    return symbol == NAME or not PERSON_NOUNS.isdisjoint({symbol, get_lemma(symbol, "NOUN")})


@lru_cache(maxsize=32)
def find_noun_phrases(utterance: Utterance) -> Sequence[NounPhrase]:
    """Return the phrases in order. One that follows a preposition is also a part of the phrase before it."""
    phrases: list[NounPhrase] = []
    index = 0
    while index < len(utterance.tokens):
        phrase = read_noun_phrase(utterance, index)
        if phrase and phrases and _is_attached(phrases[-1], phrase):
            previous = phrases.pop()
            if previous.lemma not in WORDS["quantity_noun"]:
                indexes = range(previous.indexes.start, phrase.indexes.stop)
                phrases.append(NounPhrase(utterance, indexes, previous.head_index))
        if phrase:
            phrases.append(phrase)
        index = phrase.indexes.stop if phrase else index + 1
    return phrases


def read_noun_phrase(utterance: Utterance, start: int) -> NounPhrase | None:
    """Read a determiner, modifiers and nouns from `start`: "the rejected Medicare claims", "door six"."""
    head_index = None
    index = start + (utterance.get_tag(start) in DETERMINER_TAGS or (start == 0 and utterance.symbols[0] == "that"))
    while index == start or (index < len(utterance.tokens) and not _ends_phrase(utterance, index - 1)):
        if _is_noun(utterance, index, start):
            head_index = index
        elif not _is_modifier(utterance, index, start, has_noun=head_index == index - 1):
            break
        index += 1
    if head_index is None and _is_nominal_adjective(utterance, start, index - 1):
        head_index = index - 1
    if head_index is None:
        return None
    has_number = utterance.get_tag(head_index + 1) == "CD" and not _ends_phrase(utterance, head_index)
    return NounPhrase(utterance, range(start, head_index + 1 + has_number), head_index)


def _is_nominal_adjective(utterance: Utterance, start: int, index: int) -> bool:
    """Match "a circular" and "the manual", whose last word is tagged as an adjective."""
    has_article = index > start and utterance.get_symbol(start) in {"the", "a", "an"}
    word = utterance.get_symbol(index)
    return has_article and utterance.get_tag(index) == "JJ" and is_noun(word) and get_rarity(word) >= MIN_NOUN_RARITY


def _ends_phrase(utterance: Utterance, index: int) -> bool:
    token = utterance.tokens[index]
    is_before_name = utterance.get_symbol(index + 1) == NAME and utterance.get_tag(index) in {"NN", "NNS"}
    return is_before_name or (bool(token.punctuation.strip("'’")) and token.word not in WORDS["title"])


def _is_noun(utterance: Utterance, index: int, start: int) -> bool:
    """Also accept a word that is tagged as a verb where only a noun fits: "the fire drill is", "the pricing"."""
    tag = utterance.get_tag(index)
    if tag in NOUN_TAGS:
        is_progressive = utterance.symbols[index].endswith("ing") and utterance.get_symbol(index - 1) in {
            "am",
            "is",
            "are",
            "not",
            "been",
        }
        return not is_progressive
    if tag not in {"VB", "VBG", "VBZ"} or index == start or utterance.symbols[index] in NON_NOUNS:
        return False
    next_symbol = utterance.get_symbol(index + 1)
    is_last = not next_symbol or next_symbol in WORDS["finite_auxiliary"] or _ends_phrase(utterance, index)
    has_article = utterance.symbols[start] in {"the", "a", "an", "our"}
    return (
        has_article
        and (is_last or (tag == "VB" and is_noun(utterance.symbols[index])) or index == start + 1)
        and utterance.get_tag(index - 1) != "POS"
    )


def _is_modifier(utterance: Utterance, index: int, start: int, *, has_noun: bool) -> bool:
    tag = utterance.get_tag(index)
    if utterance.get_symbol(index) == "'s":
        is_predicate = utterance.get_symbol(index + 1) in WORDS["object_pronoun"]
        return has_noun and not is_predicate and utterance.get_tag(index + 1) in NOUN_TAGS | {"JJ"}
    if tag in VERB_MODIFIER_TAGS:
        is_inside_phrase = index > start or utterance.get_symbol(index - 1) == "of"
        return is_inside_phrase and not has_noun and utterance.symbols[index] not in WORDS["finite_auxiliary"]
    return tag in MODIFIER_TAGS and (not has_noun or tag == "CD")


def _is_attached(first: NounPhrase, second: NounPhrase) -> bool:
    utterance, gap_index = first.utterance, first.indexes.stop
    is_adjacent = second.indexes.start == gap_index + 1 and not _ends_phrase(utterance, gap_index - 1)
    return is_adjacent and utterance.symbols[gap_index] in ATTACHED_PREPOSITIONS and not second.is_abstract
