"""A shape has one letter per word for its part of speech, so that grammar rules are short regular expressions.

"We will ship the new build" has the shape "PMVDJN".

    D determiner    Q quantifier    p possessive 's    J adjective     N noun          C number
    P I, we, they   Y it, you       O me, us, them     X there         H that          W wh-word
    M modal         A auxiliary     V base verb        Z verb in -s    E verb in -ed   G verb in -ing
    R adverb        I preposition   T to               K conjunction   S subordinator  U interjection
"""

import re
from collections.abc import Sequence

from analysis.summaries.vocabulary import WORD_CLASSES
from analysis.text import STOP_WORDS, Token, get_lemma, is_base_verb, is_common_word, is_noun

_LETTER_BY_CLASS = {
    "determiner": "D",
    "quantifier": "Q",
    "subject_pronoun": "P",
    "neutral_pronoun": "Y",
    "object_pronoun": "O",
    "modal": "M",
    "auxiliary": "A",
    "conjunction": "K",
    "subordinator": "S",
    "weekday": "N",
    "month": "N",
}
LETTER_BY_WORD = {word: letter for name, letter in _LETTER_BY_CLASS.items() for word in WORD_CLASSES[name]}
LETTER_BY_WORD |= {"'s": "p", "that": "H", "there": "X", "to": "T", "be": "V", "next": "J", "not": "R"}
LETTER_BY_TAG = {"VBZ": "Z", "VBD": "E", "VBN": "E", "VBG": "G"}
LETTER_BY_TAG_PREFIX = {"VB": "V", "JJ": "J", "RB": "R", "RP": "R", "CD": "C", "IN": "I", "UH": "U", "CC": "K"}

NOUN_PHRASE = r"Q?D?[QRCJGENp]*[NC]"
SUBJECT = rf"(?:[PYXH]Q?|(?:{NOUN_PHRASE}|Q)(?:[IK]{NOUN_PHRASE}){{0,2}})"
CLAUSE_START_PATTERN = re.compile(rf"(?P<subject>{SUBJECT})R*(?P<verb>[MAVZE])")
VERBLESS_CLAUSE_PATTERN = re.compile(
    r"(?:^|(?<=K))[DQJCNp]{0,4}(?P<subject>N)R?(?P<verb>N)(?=[DCIJRT][^MAVZEK]{0,12}(?:K|$))"
)


def compute_shape(tokens: Sequence[Token]) -> str:
    letters = [_get_letter(token) for token in tokens]
    previous = "^"
    for index, token in enumerate(tokens):
        following = letters[index + 1] if index + 1 < len(tokens) and not token.punctuation else "$"
        letters[index] = _correct_letter(token.word, previous + letters[index] + following)
        if previous + letters[index] == "NV" and tokens[index - 1].tag == "NN" and is_noun(token.word):
            # A base verb does not agree with a singular noun, so "spring launch" is a compound.
            letters[index] = "N"
        if letters[index - 2 : index + 1] == ["V", "N", "Z"] and following == "$" and is_noun(token.word):
            # The clause "we issue guest permits" has its verb already.
            letters[index] = "N"
        if token.punctuation:
            previous = "^"
        elif token.word == "us" and tokens[index - 1].word == "let":
            previous = "M"
        elif letters[index] != "R":
            previous = letters[index]
    return _find_missing_verbs(tokens, _correct_first_word(tokens, "".join(letters)))


def _correct_first_word(tokens: Sequence[Token], shape: str) -> str:
    """Find the subject in "Lift licence is expiring", "Staging has no data" and "Paid search gets more"."""
    if re.match(r"VN+[AM]", shape) and is_noun(tokens[0].word) and tokens[0].word not in STOP_WORDS:
        return "N" + shape[1:]
    return re.sub(r"^G(?=R?[AMZ])", "N", re.sub(r"^E(?=N[AMZE])", "J", shape))


def _find_missing_verbs(tokens: Sequence[Token], shape: str) -> str:
    """In a clause that has no verb, find the one that looks like a noun: "The contract ends on Friday"."""
    letters = list(shape)
    for match in VERBLESS_CLAUSE_PATTERN.finditer(shape):
        subject, verb = tokens[match.start("subject")], tokens[match.start("verb")]
        lemma = get_lemma(verb.word, "VERB")
        if lemma in WORD_CLASSES["noun_like_verb"] and not (subject.punctuation or verb.punctuation):
            if verb.word.endswith("s") and subject.tag != "NNS":
                letters[match.start("verb")] = "Z"
            elif verb.word in WORD_CLASSES["unmarked_participle"]:
                letters[match.start("verb")] = "E"
            elif verb.word == lemma and subject.tag == "NNS":
                letters[match.start("verb")] = "V"
    return "".join(letters)


def _get_letter(token: Token) -> str:
    if token.text.isupper() and len(token.text) > 1 and token.tag != "UH":
        return "N"
    if token.word in LETTER_BY_WORD:
        return LETTER_BY_WORD[token.word]
    if token.tag.startswith("W"):
        return "W"
    return LETTER_BY_TAG.get(token.tag) or LETTER_BY_TAG_PREFIX.get(token.tag[:2], "N")


# Each context is three letters: the previous word, the word itself and the next word.
BASE_VERB_CONTEXT = re.compile(r"[PM][NJI].|ME.|T[NJE][DYOQH]|[\^KYU]N[DO]|UNY")
THIRD_PERSON_VERB_CONTEXT = re.compile(r"[NYH]N[DYOC]|PN.|YN[IRJ$]")
NOUN_CONTEXT = re.compile(r"[DJpI][VZ].|[NC][VZ][AMZ]|NV[$]|[K^]V[EAZM]|[K^]Z[VEAM]|[DJ][JG][AMZI$]|[VG]V.")
GERUND_CONTEXT = re.compile(r"A[NJ][NDYOQC]|AN.|.N[DYO]")
UNKNOWN_NOUN_CONTEXT = re.compile(r"DJ[$IT]|.J[AMZE]")
MODIFIER_CONTEXT = re.compile(r"[DJp][EG][NJ]|DRN|IEN")


def _correct_letter(word: str, context: str) -> str:
    """Tell "we lease" from "the lease", and "the venue costs ten" from "the costs are high"."""
    if letter := _correct_special_word(word, context):
        return letter
    if BASE_VERB_CONTEXT.match(context) and is_base_verb(word):
        return "V"
    if THIRD_PERSON_VERB_CONTEXT.match(context) and word.endswith("s") and get_lemma(word, "VERB") != word:
        return "Z"
    if NOUN_CONTEXT.match(context) and is_noun(word) and (word not in STOP_WORDS or context[0] == "D"):
        return "N"
    if GERUND_CONTEXT.match(context) and word.endswith("ing") and get_lemma(word, "VERB") != word:
        return "G"
    if UNKNOWN_NOUN_CONTEXT.match(context) and not is_common_word(word):
        return "N"
    if context in {"^JM", "^JZ", "DJA", "DJM"} and word not in STOP_WORDS:
        return "N"
    return "J" if MODIFIER_CONTEXT.match(context) else context[1]


def _correct_special_word(word: str, context: str) -> str | None:
    """Handle "it may fail", "teams need a lead", "the root cause", "take that offline" and "the demo is cut"."""
    if word == "may" and context[2] in "VAR" and context[0] not in "ITD":
        return "M"
    if word == "need" and context[0] in "NA" and context[2] in "DQCJT":
        return "V"
    if word == "cause" and context[0] in "DJN" and context[2] in "AI$":
        return "N"
    if word in {"offline", "online"} and context[2] != "N":
        return "R"
    if context[:2] == "AV" and word in WORD_CLASSES["unmarked_participle"] and context[2] not in "DYO":
        return "E"
    return None
