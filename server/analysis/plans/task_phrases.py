"""Splits a task such as "Send the draft report to Ana" into its verb, object, recipient and topic."""

from collections.abc import Sequence
from dataclasses import dataclass

from analysis.plans.vocabulary import WORDS, load_work_kinds
from analysis.text import Token, TokenPattern, get_lemma, is_base_verb, is_common_word, join_tokens, tokenize

OPENER_PATTERN = TokenPattern("<opener>+", WORDS)

Phrase = Sequence[Token]


@dataclass(frozen=True)
class TaskPhrases:
    """`verb` is empty for a task such as "Tax return". A phrase that the task lacks is empty too."""

    tokens: Phrase
    verb: str
    object: Phrase
    recipient: Phrase
    topic: Phrase


def parse_task(text: str) -> TaskPhrases:
    tokens = tokenize(text)
    opener = OPENER_PATTERN.match([token.word for token in tokens[:-1]])
    tokens = tokens[opener.end :] if opener else tokens
    verb_length = measure_verb(tokens)
    verb, rest = " ".join(token.word for token in tokens[:verb_length]), tokens[verb_length:]
    if len(rest) > 1 and rest[0].word == "and":
        rest = rest[1 + measure_verb(rest[1:]) :]
    object_phrase, recipient = split_objects(verb, rest)
    topic = find_prepositional_object(rest, ("about", "regarding", "re"))
    return TaskPhrases(tokens, verb.removeprefix("re-"), object_phrase, recipient, topic)


def split_objects(verb: str, tokens: Phrase) -> tuple[Phrase, Phrase]:
    """Return "the report" and "Ana" for both "Ana the report" and "the report to Ana"."""
    first_phrase = take_noun_phrase(tokens)
    if first_phrase and verb in WORDS["addressing_verb"]:
        second_phrase = () if first_phrase[-1].punctuation else take_noun_phrase(tokens[len(first_phrase) :])
        allow_unknown = bool(second_phrase) or verb not in WORDS["giving_verb"]
        if is_party(first_phrase, allow_unknown=allow_unknown) and (second_phrase or verb != "get"):
            return second_phrase, first_phrase
    recipient = find_prepositional_object(tokens, ("from",) if verb in WORDS["getting_verb"] else ("to", "with"))
    return first_phrase, recipient if is_party(recipient, allow_unknown=verb in ("send", "email", "forward")) else ()


def measure_verb(tokens: Phrase) -> int:
    """Return 2 for "set up", 1 for "send", and 0 when the task starts with a noun."""
    known_verbs = {verb for kind in load_work_kinds().values() for verb in kind.verbs}
    words = [token.word for token in tokens[:2]]
    if len(words) < 2:
        return 0
    if " ".join(words) in known_verbs or (is_base_verb(words[0]) and words[1] in WORDS["particle"]):
        return 2
    is_other_verb = words[1] in WORDS["determiner"] or (is_base_verb(words[0]) and tokens[0].tag.startswith("VB"))
    return int(words[1] != "'s" and (words[0].removeprefix("re-") in known_verbs or is_other_verb))


def take_noun_phrase(tokens: Phrase) -> Phrase:
    """Return "a list of the vans" for "a list of the vans with their ages", and nothing for a clause."""
    for index, token in enumerate(tokens):
        is_next_phrase = (
            index and token.word in WORDS["determiner"] and tokens[index - 1].word not in ("of", "all", "and")
        )
        is_next_action = token.word == "and" and measure_verb(tokens[index + 1 :])
        is_boundary = token.word in WORDS["phrase_boundary"] | WORDS["particle"] and token.text != "Will"
        if is_boundary or is_next_phrase or is_next_action or token.opening_punctuation == "(":
            return tokens[:index]
        if token.punctuation.strip("'’\"”") and token.word not in WORDS["title"] and token.tag not in ("JJ", "VBN"):
            return tokens[: index + 1]
    return tokens


def find_prepositional_object(tokens: Phrase, prepositions: Sequence[str]) -> Phrase:
    index = next((index for index, token in enumerate(tokens) if token.word in prepositions), len(tokens))
    return take_noun_phrase(tokens[index + 1 :])


def is_party(phrase: Phrase, *, allow_unknown: bool = False) -> bool:
    """Match "Ana" and "the supplier". With `allow_unknown`, match all but the name of a document."""
    if not phrase or (phrase[0].text.islower() and measure_verb(phrase)):
        return False
    head = get_head(phrase)
    if get_head_noun(phrase) in WORDS["document"]:
        return False
    is_name = head.text.istitle() and phrase[0].word not in WORDS["determiner"] and head.word not in WORDS["calendar"]
    return allow_unknown or is_name or get_head_noun(phrase) in WORDS["party"] | WORDS["tradesperson"]


def get_head(phrase: Phrase) -> Token:
    """Return "list" for "a list of the vans"."""
    words = [token.word for token in phrase]
    return phrase[words.index("of", 1) - 1] if "of" in words[1:] else phrase[-1]


def get_head_noun(phrase: Phrase) -> str:
    return get_lemma(get_head(phrase).word, "NOUN") if phrase else ""


def is_plural(phrase: Phrase) -> bool:
    return get_head_noun(phrase) != get_head(phrase).word or any(token.word == "and" for token in phrase)


def format_phrase(phrase: Phrase) -> str:
    return join_tokens(phrase).rstrip(" .,;:!?-–—")


def format_definite_phrase(phrase: Phrase) -> str:
    """Return "the new seal" for "a new seal", and "the gloves" for "gloves"."""
    first = phrase[0]
    if first.word in ("a", "an", "some") and len(phrase) > 1:
        return f"the {format_phrase(phrase[1:])}"
    is_bare = first.text.islower() and first.tag.startswith(("NN", "JJ", "VB")) and first.word not in WORDS["bare_noun"]
    is_name = any(token.word == "'s" for token in phrase) or (len(phrase) == 1 and not is_common_word(first.word))
    return f"the {format_phrase(phrase)}" if is_bare and not is_name else format_phrase(phrase)
