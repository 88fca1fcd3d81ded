"""The ways in which a sentence states an obligation. Each function reads the tokens of one clause."""

from collections.abc import Sequence
from dataclasses import dataclass

from analysis.document_briefs.phrases import cut_at_preposition, read_phrase_after, read_subject, strip_determiners
from analysis.document_briefs.vocabulary import GIVEN_NAMES, WORDS, compile_pattern
from analysis.text import Token, get_lemma, is_base_verb, is_common_word

PASSIVE = compile_pattern("(?P<modal> <obligation>) <adverb>* be <adverb>* (?P<verb> _) (and (?P<second_verb> _))?")
DUE = compile_pattern(
    "(is | are | (shall | will) (be | become) | falls | becomes)? <adverb>* (due and payable | due | payable)"
)
ACTIVE = compile_pattern("(?P<modal> <obligation>) <adverb>*")
REQUEST = compile_pattern("<request>+ <adverb>*")
NAMED_DEADLINE = compile_pattern("(deadline | closing date | last day) (?P<link> for | to) (?P<object> _{1,8}) is")
# "The form must be received by Friday" asks the reader to send it.
CONVERSE_VERBS = {"receive": "submit", "postmark": "mail"}
MAX_OWNER_LENGTH = 5


@dataclass(frozen=True)
class Obligation:
    """The task reads `verb`, then `subject`, then `predicate`. Only a passive sentence has the first two."""

    predicate: Sequence[Token]
    owner: Sequence[Token] = ()
    verb: str = ""
    subject: Sequence[Token] = ()


def parse_obligation(tokens: Sequence[Token]) -> Obligation | None:
    rules = (
        parse_active,
        parse_request,
        parse_passive,
        parse_due,
        parse_named_deadline,
        parse_assignment,
        parse_imperative,
    )
    return next(filter(None, (rule(tokens) for rule in rules)), None)


def list_words(tokens: Sequence[Token]) -> list[str]:
    return [token.word for token in tokens]


def parse_active(tokens: Sequence[Token]) -> Obligation | None:
    """Examples: "Tenant shall pay the deposit", "Tenant shall, at its own cost, insure the premises"."""
    for match in ACTIVE.finditer(list_words(tokens)):
        subject, predicate = read_subject(tokens[: match.start]), skip_aside(tokens, match.end)
        if list_words(subject) == ["and"] or list_words(subject)[-1:] == ["and"]:
            subject = read_phrase_after(strip_determiners(tokens))
        is_prediction = list_words(subject) == ["you"] and list_words(tokens[match.groups["modal"]]) == ["will"]
        if starts_with_action(predicate) and (owner := read_owner(subject)) and not is_prediction:
            return Obligation(predicate, owner)
    return None


def parse_request(tokens: Sequence[Token]) -> Obligation | None:
    """Example: "To accept, please sign this letter"."""
    predicates = (tokens[match.end :] for match in REQUEST.finditer(list_words(tokens)))
    return next((Obligation(predicate) for predicate in predicates if starts_with_action(predicate)), None)


def parse_passive(tokens: Sequence[Token]) -> Obligation | None:
    """Example: "The keys must be returned by Tenant"."""
    match = PASSIVE.search(list_words(tokens))
    if match is None:
        return None
    verb_indexes = [
        group.start for name, group in match.groups.items() if name != "modal" and is_participle(tokens[group.start])
    ]
    subject = read_subject(tokens[: match.start])
    if match.groups["verb"].start not in verb_indexes or not is_object(subject):
        return None
    predicate, owner = split_agent(tokens[verb_indexes[-1] + 1 :])
    verb = " and ".join(get_lemma(tokens[index].word, "VERB") for index in verb_indexes)
    if verb in WORDS["non_action_verb"] - CONVERSE_VERBS.keys() or (tokens[match.start].word == "will" and not owner):
        return None
    is_payment = verb in ("receive", "make") and not WORDS["payment_noun"].isdisjoint(list_words(subject))
    return Obligation(predicate, owner, "pay" if is_payment else CONVERSE_VERBS.get(verb, verb), subject)


def parse_due(tokens: Sequence[Token]) -> Obligation | None:
    """Examples: "The balance is due", "The final report is due"."""
    words = list_words(tokens)
    match = DUE.search(words)
    subject = read_subject(tokens[: match.start]) if match else []
    if match is None or not is_object(subject) or words[match.end : match.end + 1] in (["to"], ["date"], ["is"]):
        return None
    is_payment = "payable" in words or any(
        word in WORDS["payment_noun"] or word[0] in "$£€" or "%" in word for word in list_words(subject)
    )
    return Obligation([], verb="pay" if is_payment else "submit", subject=subject)


def parse_named_deadline(tokens: Sequence[Token]) -> Obligation | None:
    """Examples: "The deadline to register is", "The closing date for applications is"."""
    match = NAMED_DEADLINE.search(list_words(tokens))
    if match is None:
        return None
    first, *others = phrase = tokens[match.groups["object"]]
    if tokens[match.groups["link"]][0].word == "to":
        return Obligation(phrase)
    if first.word.endswith("ing"):
        return Obligation(others, verb=get_lemma(first.word, "VERB"))
    return Obligation([], verb="submit", subject=phrase)


def parse_assignment(tokens: Sequence[Token]) -> Obligation | None:
    """Examples from minutes: "Priya to send the report", "Priya: send the report"."""
    for index, token in enumerate(tokens[:-1]):
        is_label = token.punctuation.strip() in (":", "-", "–", "—")
        subject = read_subject(tokens[: index + is_label]) if is_label or token.word == "to" else []
        if all(word.text[0].isupper() or word.word == "and" for word in subject):
            owner, predicate = read_owner(subject), tokens[index + 1 :]
            if owner and starts_with_action(predicate):
                return Obligation(predicate, owner)
    return None


def parse_imperative(tokens: Sequence[Token]) -> Obligation | None:
    """Examples: "Return the form", "To avoid a fee, pay the balance"."""
    starts = [0, *(index + 1 for index, token in enumerate(tokens[:-1]) if token.punctuation in (",", ":"))]
    has_adverbial = bool(tokens) and (tokens[0].word in ("to", "if") or tokens[0].punctuation == ":")
    for start in starts[: 1 + has_adverbial]:
        predicate = tokens[start:]
        if len(predicate) < 2 or not starts_with_action(predicate) or predicate[0].punctuation:
            continue
        has_object = predicate[1].word in WORDS["determiner"] | WORDS["pronoun"] or predicate[0].tag == "VB"
        if has_object and WORDS["auxiliary"].isdisjoint(list_words(predicate[:5])):
            return Obligation(predicate)
    return None


def skip_aside(tokens: Sequence[Token], start: int) -> Sequence[Token]:
    if "," not in tokens[start - 1].punctuation or starts_with_action(tokens[start:]):
        return tokens[start:]
    return next((tokens[index + 1 :] for index in range(start, len(tokens)) if "," in tokens[index].punctuation), [])


def starts_with_action(tokens: Sequence[Token]) -> bool:
    word = tokens[0].word if tokens else ""
    return bool(word) and is_base_verb(word) and word not in WORDS["non_action_verb"] | WORDS["function_word"]


def is_participle(token: Token) -> bool:
    return get_lemma(token.word, "VERB") != token.word and not token.word.endswith(("ing", "s"))


def is_object(subject: Sequence[Token]) -> bool:
    """Tells whether the subject of a passive sentence can be understood as a task's object."""
    words = list_words(strip_determiners(subject))
    if not words or subject[0].word in WORDS["negation"]:
        return False
    return WORDS["function_word"].isdisjoint([words[0], words[-1]]) and WORDS["auxiliary"].isdisjoint(words)


def read_owner(subject: Sequence[Token]) -> Sequence[Token]:
    """Returns the party, person or pronoun that `subject` names, or nothing when it names a thing."""
    has_quantifier = bool(subject) and subject[0].word in ("each", "either", "both")
    owner = cut_at_preposition(subject if has_quantifier else strip_determiners(subject))
    if not owner or len(owner) > MAX_OWNER_LENGTH or subject[0].word in WORDS["negation"]:
        return []
    is_role = owner[-1].word in WORDS["party_role"] | WORDS["organization_word"] - {
        "services",
        "insurance",
        "water",
        "power",
    }
    is_capitalized = all(token.text[0].isupper() or token.word in ("and", "&") for token in owner)
    is_name = is_capitalized and any(not is_common_word(token.word) or token.word in GIVEN_NAMES for token in owner)
    return owner if is_role or is_name or list_words(owner) in (["you"], ["we"], ["i"]) else []


def split_agent(predicate: Sequence[Token]) -> tuple[Sequence[Token], Sequence[Token]]:
    """Example: "to Landlord by the Tenant" gives "to Landlord" and "Tenant"."""
    for index, token in enumerate(predicate):
        if token.word == "by" and (owner := read_owner(read_phrase_after(strip_determiners(predicate[index + 1 :])))):
            return [*predicate[:index], *predicate[predicate.index(owner[-1]) + 1 :]], owner
    return predicate, []
