"""Tells whole statements from the fragments and restarts of speech. In doubt, a phrase is rejected."""

import re
from itertools import pairwise

from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.shapes import CLAUSE_START_PATTERN, NOUN_PHRASE
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES, compile_pattern
from analysis.text import STOP_WORDS, get_lemma, get_rarity, is_common_word

MAX_WORD_COUNT = 26
MAX_FRAGMENT_LENGTH = 4
MIN_FRAGMENT_RARITY = 0.8
MIN_REPEAT_DISTANCE = 4

BE_FORMS = frozenset({"am", "is", "are", "was", "were", "be"})
CLAUSE_LINKS = WORD_CLASSES["reporting_verb"] | WORD_CLASSES["contact_clause_head"] | WORD_CLASSES["clause_preposition"]

FRONTED_PHRASE_PATTERN = re.compile(rf"I{NOUN_PHRASE}(?=[PDX])|I(?=C)|[JQ]?N(?=P)|KR(?=[PD])|R(?=[PDX])")
FRONTED_TIME = compile_pattern(
    "(on | in | by | from | since) (last | next | this)? (<weekday> | <month> | <time_noun>)"
)
REDUCED_RELATIVE = compile_pattern("_ by | based | gone | given | taken | done | known | made (of | from) | compared")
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
    | N{5}
    """,
    re.VERBOSE,
)


def is_whole_statement(phrase: Phrase) -> bool:
    """Accept a subject, a finite verb and a complete ending: "The appeal brought in eighteen thousand"."""
    start = find_clause_start(phrase)
    if start is None or (start.end() == len(phrase) and phrase.words[-1] not in WORD_CLASSES["intransitive_verb"]):
        return False
    subject = phrase[start.start() : start.end("subject")]
    is_subordinate = not (WORD_CLASSES["clause_preposition"] | {"so", "but"}).isdisjoint(subject.words)
    has_wrong_agreement = _has_wrong_agreement(subject, verb=phrase[start.start("verb") : start.end()])
    # "The costs estimated by finance" is a noun phrase.
    predicate = phrase[start.start("verb") :]
    is_participle = start["verb"] == "E" and REDUCED_RELATIVE.match(predicate.words) and "C" not in predicate.shape
    # After a noun, a verb in -ed could be a participle, so the count of clauses does not include it.
    clause_count = int(FINITE_GROUP_PATTERN.search(phrase.shape, 0, start.end()) is not None)
    return not (is_subordinate or has_wrong_agreement or is_participle) and is_fluent(phrase, clause_count=clause_count)


def is_whole_imperative(phrase: Phrase) -> bool:
    """Accept a base verb and a complete ending: "Move the launch to March"."""
    return len(phrase) > 1 and phrase.shape[0] in "VA" and is_fluent(phrase, clause_count=0)


def find_clause_start(phrase: Phrase) -> re.Match[str] | None:
    """Match the subject and its verb in `phrase.shape`, also after a fronted phrase such as "in March"."""
    fronted = FRONTED_PHRASE_PATTERN.match(phrase.shape)
    fronted_time = FRONTED_TIME.match(phrase.words)
    index = max(fronted.end() if fronted else 0, fronted_time.end if fronted_time else 0)
    match = CLAUSE_START_PATTERN.match(phrase.shape[:MAX_WORD_COUNT], index)
    if match and any(token.punctuation for token in phrase.tokens[match.start() : min(match.end(), len(phrase) - 1)]):
        return None
    return match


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


def _has_wrong_agreement(subject: Phrase, *, verb: Phrase) -> bool:
    """Find "the button stick", "the button are" and "the buttons is"."""
    if not re.fullmatch(r"D?[JN]*N", subject.shape) or subject.words[-1] in WORD_CLASSES["collective_noun"]:
        return False
    if subject.tokens[-1].tag == "NNS":
        return subject.shape[0] == "D" and verb.words[0] in {"is", "was"}
    is_plural_verb = verb.shape == "V" and len(subject.stems) == 1
    return subject.tokens[-1].tag == "NN" and (is_plural_verb or verb.words[0] in {"are", "were"})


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
    has_question = any(phrase.words[match.end() - 1] in {"what", "how"} for match in re.finditer("NW", phrase.shape))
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
    """Find "a extra", and the restart in "change the case the cover", but not "twice a week"."""
    if WRONG_ARTICLE_PATTERN.search(phrase.text):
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
        or bool(token.punctuation.strip(",.'’"))
        or phrase.words[index + 1] in {"so", "say", "then", "like"}
        or (
            index > 1
            and "," in token.punctuation
            and re.fullmatch(r"(?:[NJVCD]|IC+$)[^KMAZ]*", phrase.shape[index + 1 :]) is not None
        )
        for index, token in enumerate(phrase.tokens[:-1])
        if token.punctuation
    )


def _has_restart(phrase: Phrase) -> bool:
    """Find the second attempt in "the case of the case" and "is was"."""
    pairs = list(pairwise(phrase.words))
    if len(set(pairs)) < len(pairs) or any({first, second} <= BE_FORMS for first, second in pairs):
        return True
    return any(
        word not in STOP_WORDS and letter != "C" and word in phrase.words[index + 1 : index + MIN_REPEAT_DISTANCE]
        for index, (word, letter) in enumerate(zip(phrase.words, phrase.shape, strict=True))
    )


def _has_word_fragment(phrase: Phrase) -> bool:
    """Find a broken-off word that `repairs` could not be sure of, such as "ro" or "whee"."""
    for index, token in enumerate(phrase.tokens):
        is_lower_case = token.text.islower() or (index == 0 and len(token.word) <= 2 and token.text.istitle())
        if not token.word.isalpha() or token.word in STOP_WORDS or not is_lower_case:
            continue
        following = phrase.words[index + 1 : index + MIN_REPEAT_DISTANCE]
        if len(token.word) <= 2 or any(word.startswith(token.word) for word in following):
            return True
        is_short = len(token.word) <= MAX_FRAGMENT_LENGTH and not token.word.endswith("s")
        if is_short and not is_common_word(token.word) and get_rarity(token.word) > MIN_FRAGMENT_RARITY:
            return True
    return False
