"""Finds the restarts, run-ons and broken endings of speech. In doubt, a phrase is rejected."""

import re
from itertools import pairwise

from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES
from analysis.text import STOP_WORDS, get_lemma, get_rarity, is_common_word

MAX_WORD_COUNT = 26
MAX_FRAGMENT_LENGTH = 4
MIN_FRAGMENT_RARITY = 0.8
MIN_REPEAT_DISTANCE = 4
RETRY_PREFIX_LENGTH = 6

BE_FORMS = frozenset({"am", "is", "are", "was", "were", "be"})
CLAUSE_LINKS = WORD_CLASSES["reporting_verb"] | WORD_CLASSES["contact_clause_head"] | WORD_CLASSES["clause_preposition"]

WRONG_ARTICLE_PATTERN = re.compile(r"\b(?:a (?!eu)[aei]|an [bcdfgj-np-tv-z][aeiou])")
FINITE_GROUP_PATTERN = re.compile(r"[PYXH]Q?R*[MAVZE]|(?<=[NC])R*[MAZ]")
VERBLESS_CLAUSE_PATTERN = re.compile(r"[SW][^MAVZET]*$")
BROKEN_SEQUENCE_PATTERN = re.compile(
    r"""
      [Dp][^NJCGERQ] | DR+[^RJEGCQ]   # "the we", "a very of"
    | T[PMTKZS] | I[MAKVZ]            # "to we", "with is"
    | PQ?R*[PYDNIJCKSGTWOHX]          # "we the"
    | MR*[^RVA]                       # "will the"
    | AR*[MPZ] | [VZ][MZ]             # "is can", "make goes"
    | DJ+[DPYMAIT]                    # "a small the"
    | [KS][KSM] | [WA]K | U           # "and but"
    | [^E]K[VZE]$ | QR[EV]            # "and gave", "no not decided"
    | IJI | [AV]JKDN$                 # "with fancy with", "be present and the colours"
    | ^D?N+EK                         # "the power required and"
    | N{5}
    """,
    re.VERBOSE,
)


def is_fluent(phrase: Phrase, *, clause_count: int) -> bool:
    """Tell whether `phrase` runs to its end without a restart. It may hold `clause_count` unconnected clauses."""
    return (
        0 < len(phrase) <= MAX_WORD_COUNT
        and _has_complete_ending(phrase)
        and not BROKEN_SEQUENCE_PATTERN.search(phrase.shape)
        and not _is_run_on(phrase, clause_count)
        and not _has_broken_verb_group(phrase)
        and not _has_stray_preposition(phrase)
        and not _has_stray_article(phrase)
        and not _has_stray_comma(phrase)
        and not _has_restart(phrase)
        and not _has_word_fragment(phrase)
        and not any("_" in token.text or token.opening_punctuation in {"(", "["} for token in phrase.tokens)
        and WORD_CLASSES["profanity"].isdisjoint(phrase.words)
    )


def _has_complete_ending(phrase: Phrase) -> bool:
    if phrase.shape == "VIJ" and phrase.subject_stems:
        return phrase.words[:2] in {("go", "with"), ("go", "for"), ("stick", "with")}
    if phrase.words[-1] in WORD_CLASSES["incomplete_ending"] or re.search(r"[DI]R*J+$|DR$", phrase.shape):
        return phrase.words[-1].endswith(("th", "first", "second", "third", "usual", "good", "free"))
    if VERBLESS_CLAUSE_PATTERN.search(phrase.shape):
        # The last word of "once the test ends" looks like a plural noun.
        return get_lemma(phrase.words[-1], "VERB") != phrase.words[-1]
    is_unit_price = phrase.words[-1] == "each" and "C" in phrase.shape[-3:]
    return phrase.shape[-1] in "NCJREGVZYO" or is_unit_price or phrase.words[-1] in WORD_CLASSES["particle"]


def _is_run_on(phrase: Phrase, clause_count: int) -> bool:
    """Find two clauses with no connecting word between them, as in "the colour is stuck the shade is wrong"."""
    letters = ("K" if word in CLAUSE_LINKS else letter for word, letter in zip(phrase.words, phrase.shape, strict=True))
    first_count, *other_counts = (
        len(FINITE_GROUP_PATTERN.findall(part)) for part in re.split("[SWHK]", "".join(letters))
    )
    has_question = any(phrase.words[match.end() - 1] in {"what", "how"} for match in re.finditer("[NC]W", phrase.shape))
    return has_question or first_count > clause_count or any(count > 1 for count in other_counts)


def _has_broken_verb_group(phrase: Phrase) -> bool:
    """Find "are want", "want need", "want to small" and "are deployed the fix"."""
    for index, word in enumerate(phrase.words):
        following = phrase.shape[index + 1 : index + 3]
        if word in BE_FORMS and following.startswith("V"):
            return True
        if word in {"want", "need"} and re.match(r"[VSA]|T[JDC]|I[PY]", following):
            return True
        if word in {"want", "need"} and phrase.words[index + 1 : index + 2] in {("need",), ("give",), ("make",)}:
            return True
        if word in {"are", "is"} and following == "ED" and phrase.words[index + 2] == "the":
            return get_lemma(phrase.words[index + 1], "VERB") not in WORD_CLASSES["ditransitive_verb"]
    return False


def _has_stray_preposition(phrase: Phrase) -> bool:
    """Find the restart in "depends of on the cost" and "a lot of we need"."""
    for match in re.finditer(r"(?=[IT][ITP])", phrase.shape):
        first, second = phrase.words[match.start() : match.start() + 2]
        is_compound = f"{first} {second}" in WORD_CLASSES["compound_preposition"] or first in WORD_CLASSES["particle"]
        is_clause_link = first in WORD_CLASSES["clause_preposition"]
        if not (is_compound or is_clause_link or second in WORD_CLASSES["approximator"]):
            return True
    return False


def _has_stray_article(phrase: Phrase) -> bool:
    """Find "a extra", "a buttons", and the restart in "change the case the cover", but not "twice a week"."""
    has_plural_head = any(
        phrase.words[match.start()] in {"a", "an"} and phrase.tokens[match.end() - 1].tag == "NNS"
        for match in re.finditer(r"DJ*N+(?![Np])", phrase.shape)
    )
    if has_plural_head or WRONG_ARTICLE_PATTERN.search(phrase.text):
        return True
    if any(get_lemma(word, "VERB") in WORD_CLASSES["ditransitive_verb"] for word in phrase.words):
        return False
    return any(
        not phrase.tokens[match.start()].punctuation
        and TIME_WORDS.isdisjoint(phrase.words[match.start() : match.end() + 2])
        for match in re.finditer(r"ND", phrase.shape)
    )


def _has_stray_comma(phrase: Phrase) -> bool:
    """Find the break in "we need the, a case", a list without its "and", and any inner dash, colon or quotation."""
    return any(
        phrase.shape[index] in "DPMATKSpH"
        or token.word == "be"
        or phrase.shape[: index + 1] == "V"
        or bool(token.punctuation.strip(",.'’"))
        or phrase.words[index + 1] in {"so", "say", "then", "like"}
        or (phrase.words[index + 1] == "it" and "S" not in phrase.shape[:index])
        or (
            index > 1
            and "," in token.punctuation
            and re.fullmatch(r"(?:[NJVCD]|IC+$)[^KMAZ]*", phrase.shape[index + 1 :]) is not None
        )
        for index, token in enumerate(phrase.tokens[:-1])
        if token.punctuation
    )


def _has_restart(phrase: Phrase) -> bool:
    """Find the second attempt in "the case of the case", "fashional fashionable" and "is was"."""
    pairs = list(pairwise(phrase.words))
    has_retry = any(
        {first, second} <= BE_FORMS or (first[:RETRY_PREFIX_LENGTH] == second[:RETRY_PREFIX_LENGTH] and letter != "C")
        for (first, second), letter in zip(pairs, phrase.shape[:-1], strict=True)
    )
    if has_retry or len(set(pairs)) < len(pairs):
        return True
    return any(
        word not in STOP_WORDS and letter != "C" and word in phrase.words[index + 1 : index + MIN_REPEAT_DISTANCE]
        for index, (word, letter) in enumerate(zip(phrase.words, phrase.shape, strict=True))
    )


def _has_word_fragment(phrase: Phrase) -> bool:
    """Find a broken-off word that `repairs` could not be sure of, such as "ro" or "whee"."""
    for index, token in enumerate(phrase.tokens):
        is_lower_case = token.text.islower() or (
            len(token.word) == 2 and token.text.istitle() and (index == 0 or phrase.text.count(token.text) > 1)
        )
        if not token.word.isalpha() or token.word in STOP_WORDS or not is_lower_case:
            continue
        following = phrase.words[index + 1 : index + MIN_REPEAT_DISTANCE]
        is_retried = any(word.startswith(token.word) for word in following[: 1 if is_common_word(token.word) else None])
        if is_retried or (len(token.word) <= 2 and token.word not in {"ad", "id"}):
            return True
        is_short = len(token.word) <= MAX_FRAGMENT_LENGTH and not token.word.endswith("s")
        if is_short and not is_common_word(token.word) and get_rarity(token.word) > MIN_FRAGMENT_RARITY:
            return True
    return False
