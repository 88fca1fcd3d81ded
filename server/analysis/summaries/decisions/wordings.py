"""Turns the words of a decision into its written form."""

import re
from dataclasses import dataclass
from enum import IntEnum

from analysis.summaries.statements.phrases import Phrase, parse_imperative, parse_phrase
from analysis.summaries.statements.shapes import NOUN_PHRASE
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern
from analysis.text import get_lemma, is_base_verb


class Commitment(IntEnum):
    """How firmly the wording alone settles a matter. The value is the start of the cue score."""

    NONE = 0
    INTENDED = 1
    EXPLICIT = 4


@dataclass(frozen=True)
class Wording:
    """`phrase` is a verb phrase when `is_imperative`, and else a statement with a subject."""

    phrase: Phrase
    construction: str = "statement"
    commitment: Commitment = Commitment.NONE
    is_imperative: bool = False


def rewrite_verb_phrase(phrase: Phrase) -> Wording | None:
    """Turn "moving the launch" into "move the launch", and "not discounting kegs" into "do not discount kegs"."""
    lead = compile_pattern("(<adverb> | not | never | going to | to | be (?! able))*").match(phrase.words)
    index = lead.end if lead else 0
    if index == len(phrase) or not is_base_verb(lemma := get_lemma(phrase.words[index], "VERB")):
        return None
    if "be" in phrase.words[:index] and phrase.shape[index] != "G":
        return None
    verb_phrase = Phrase((phrase.tokens[index]._replace(text=lemma, word=lemma),), "V") + phrase[index + 1 :]
    is_negated = not WORD_CLASSES["negation"].isdisjoint(phrase.words[:index])
    if lemma == "have" and phrase.words[index + 1 : index + 2] == ("to",):
        return None if is_negated else rewrite_verb_phrase(phrase[index + 1 :])
    if lemma == "do" and is_negated and phrase.shape[index + 1 : index + 2] in {"D", "N", "J"}:
        verb_phrase = parse_imperative("go ahead with") + phrase[index + 1 :]
    elif lemma == "do" and re.fullmatch(r"C+|[CJ]*N+R?|DJ?N+", phrase.shape[index + 1 :]):
        verb_phrase = parse_imperative("go with") + phrase[index + 1 :]
    if lemma == "have":
        return Wording(parse_phrase("we will not" if is_negated else "we will") + verb_phrase)
    return Wording(parse_phrase("do not") + verb_phrase if is_negated else verb_phrase, is_imperative=True)


def rewrite_progressive(phrase: Phrase) -> Wording | None:
    return rewrite_verb_phrase(phrase) if re.match(r"[RQ]*G", phrase.shape) else None


def rewrite_present(phrase: Phrase) -> Wording | None:
    return rewrite_verb_phrase(phrase) if re.match(r"[RQ]*V", phrase.shape) else None


def rewrite_order(phrase: Phrase) -> Wording | None:
    return rewrite_verb_phrase(phrase) if re.match(r"[VNE]I?[DYO]", phrase.shape) else None


def rewrite_prohibition(phrase: Phrase) -> Wording | None:
    """Turn "no deliveries before seven" into "there will be no deliveries before seven"."""
    is_noun_phrase = re.fullmatch(rf"Q[JRVN]*NG?(?:I{NOUN_PHRASE}){{0,3}}(?:QN)?", phrase.shape)
    if phrase.words[1] in WORD_CLASSES["absence_noun"]:
        return None
    return Wording(parse_phrase("there will be") + phrase.lower_first_word()) if is_noun_phrase else None


def rewrite_rejection(phrase: Phrase) -> Wording | None:
    """Turn "the rebrand" into "do not go ahead with the rebrand", and "hiring a temp" into "do not hire a temp"."""
    if phrase.shape[0] == "G":
        return rewrite_verb_phrase(parse_phrase("not") + phrase)
    return Wording(parse_phrase("do not go ahead with") + phrase, is_imperative=True)


def rewrite_option(phrase: Phrase) -> Wording | None:
    """Turn "dark blue" into "go with dark blue"."""
    if phrase.words[0] in WORD_CLASSES["negation"]:
        return None
    if phrase.shape[0] == "G":
        return rewrite_verb_phrase(phrase)
    if not re.fullmatch(rf"(?:{NOUN_PHRASE}|D?J+|N+G)(?:R|QN|E?[IKT][^MAVZ]*)?", phrase.shape):
        return None
    return Wording(parse_imperative("go with") + phrase.lower_first_word(), is_imperative=True)


def rewrite_split_option(phrase: Phrase) -> Wording | None:
    """Turn "Tuesday it is for the release" into "go with Tuesday for the release"."""
    option_length = phrase.words.index("it")
    purpose = phrase[phrase.words.index("for", option_length) :]
    return rewrite_option(phrase[:option_length] + purpose)
