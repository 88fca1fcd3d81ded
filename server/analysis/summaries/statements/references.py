"""Finds and replaces the words that make sense only inside the conversation."""

import re

from analysis.summaries.statements.phrases import Phrase, parse_phrase
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES
from analysis.text import inflect_verb, is_common_word

DEMONSTRATIVES = frozenset({"this", "these", "those"})
UNCERTAIN_WORDS = WORD_CLASSES["hedge"] | WORD_CLASSES["vague_word"]
REFERRING_WORDS = DEMONSTRATIVES.union(
    {"that", "one", "ones", "same"}, *(WORD_CLASSES[name] for name in ("anaphor", "deictic", "first_person"))
)
CLAUSE_INTRODUCERS = WORD_CLASSES["reporting_verb"] | {"until", "till"}
THIRD_PERSON_FORMS = {"am": "is", "have": "has", "do": "does"}


def is_self_contained(phrase: Phrase) -> bool:
    """Tell whether `phrase` is definite, and clear to a reader who has not heard the conversation."""
    return UNCERTAIN_WORDS.isdisjoint(phrase.words) and not has_dangling_reference(phrase)


def has_dangling_reference(phrase: Phrase) -> bool:
    """Tell whether a reader would have to ask "who?" or "which one?"."""
    return any(word in REFERRING_WORDS and _is_dangling(phrase, index) for index, word in enumerate(phrase.words))


def replace_first_person(phrase: Phrase, name: str | None) -> Phrase:
    """Turn "I have the quote" into "Ana has the quote". Without a name, or with a second "I", change nothing."""
    indexes = [index for index, word in enumerate(phrase.words) if word in WORD_CLASSES["first_person"]]
    if name is None or len(indexes) != 1:
        return phrase
    index = indexes[0]
    before, after = phrase[:index], phrase[index + 1 :]
    subject = parse_phrase(name)
    subject = Phrase(subject.tokens, "N" * len(subject))
    if phrase.words[index] == "my":
        return before + subject + Phrase((phrase.tokens[index]._replace(text="'s", word="'s"),), "p") + after
    return before + subject + _inflect_for_third_person(after) if phrase.words[index] == "i" else phrase


def _inflect_for_third_person(predicate: Phrase) -> Phrase:
    match = re.match(r"R*[AV]", predicate.shape)
    if not match:
        return predicate
    index = match.end() - 1
    verb = predicate.words[index]
    if predicate.shape[index] == "A":
        inflected = parse_phrase(THIRD_PERSON_FORMS.get(verb, verb))
    else:
        # "I put" and "I set" are more often past than present.
        form = verb if inflect_verb(verb, "VBD") == verb else inflect_verb(verb, "VBZ")
        inflected = Phrase((predicate.tokens[index]._replace(text=form, word=form),), "Z")
    return predicate[:index] + inflected + predicate[index + 1 :]


def _is_dangling(phrase: Phrase, index: int) -> bool:
    word = phrase.words[index]
    if phrase.tokens[index].text.isupper() and len(word) > 1:
        return False
    if word in DEMONSTRATIVES:
        return TIME_WORDS.isdisjoint(phrase.words[index + 1 : index + 2])
    if word == "that":
        return not _is_clause_link(phrase, index)
    if word in {"one", "ones"}:
        return word == "ones" or re.match(r"[DJQN].(?![NJC])", phrase.shape[max(index - 1, 0) :]) is not None
    if word == "same":
        # "Keep the same supplier" means the present one.
        return {"keep", "keeping", "stay", "stays", "stick", "remain", "remains"}.isdisjoint(phrase.words)
    if word == "there":
        return re.match(r"XR*[AM]", phrase.shape[index:]) is None
    if word in {"itself", "themselves"} and phrase.shape[index - 1 : index] == "N":
        return False
    return not (word in WORD_CLASSES["anaphor"] and _has_antecedent(phrase[:index], word))


def _is_clause_link(phrase: Phrase, index: int) -> bool:
    """Match "a case that glows" and "found that users agree", but not "raise that threshold"."""
    if index == 0 or phrase.words[index - 2 : index] == ("there", "is"):
        return False
    if phrase.words[index - 1] in WORD_CLASSES["reporting_verb"] | {"is", "was"}:
        return re.search(r"[MAVZE]", phrase.shape[index:]) is not None
    return re.match(r"[NJ]HR*[MAVZEPD]", phrase.shape[index - 1 :]) is not None


def _has_antecedent(before: Phrase, pronoun: str) -> bool:
    """Tell whether `before` holds a noun that agrees with `pronoun`, in an earlier clause unless it is possessive."""
    if pronoun not in {"its", "their", "his", "her"}:
        links = [match.start() for match in re.finditer(r"[KSHW]", before.shape)]
        links += [index for index, word in enumerate(before.words) if word in CLAUSE_INTRODUCERS]
        before = before[: max(links, default=0)]
    nouns = [
        token
        for token, letter in zip(before.tokens, before.shape, strict=True)
        if letter == "N" and token.word not in TIME_WORDS
    ]
    if pronoun in WORD_CLASSES["personal_anaphor"]:
        return any(token.text.istitle() and not is_common_word(token.word) for token in nouns)
    is_plural = pronoun in WORD_CLASSES["plural_anaphor"]
    return any((token.tag == "NNS" or token.word == "percent") == is_plural for token in nouns)
