"""The ways in which a sentence states an obligation. Each function reads the tokens of one clause."""

from collections.abc import Sequence
from dataclasses import dataclass

from analysis.document_briefs.obligations.clause_parts import (
    is_object,
    is_participle,
    read_owner,
    skip_aside,
    split_agent,
    starts_with_action,
)
from analysis.document_briefs.phrases import (
    list_words,
    read_phrase_after,
    read_subject,
    strip_determiners,
)
from analysis.document_briefs.vocabulary import GIVEN_NAMES, WORDS, compile_pattern
from analysis.text import Token, get_lemma

PASSIVE = compile_pattern("(?P<modal> <obligation>) <adverb>* be <adverb>* (?P<verb> _) (and (?P<second_verb> _))?")
DUE = compile_pattern(
    "(is | are | (shall | will) (be | become) | falls | becomes)? <adverb>* "
    "(due and payable | due | payable | (required | needed) $)"
)
ACTIVE = compile_pattern("(?P<modal> <obligation>) <adverb>*")
REQUEST = compile_pattern("<request>+ <adverb>*")
RESPONSIBILITY = compile_pattern("(is | are | (shall | will) be) responsible for (?P<verb> _)")
OPTION = compile_pattern("(may | can) <option_verb> | (has | have) the (right | option) to _")
RECEIPT = compile_pattern("we (must | need to) (receive | have)")
ULTIMATUM = compile_pattern(
    "(unless (?P<subject> _{1,6}) (is | are) | if (?P<object> _{1,6}) (is | are) not) (?P<verb> _)"
)
NAMED_DEADLINE = compile_pattern("(deadline | closing date | last day) (?P<link> for | to) (?P<object> _{1,8}) is")
# "The form must be received by Friday" asks the reader to send it.
CONVERSE_VERBS = {"receive": "submit", "postmark": "mail"}


@dataclass(frozen=True)
class Obligation:
    """The task reads `verb`, then `subject`, then `predicate`. Only a passive sentence has the first two."""

    predicate: Sequence[Token]
    owner: Sequence[Token] = ()
    verb: str = ""
    subject: Sequence[Token] = ()
    # A right or a warning is a task only when its deadline is a known date.
    needs_date: bool = False


def parse_obligation(tokens: Sequence[Token]) -> Obligation | None:
    rules = (
        parse_annotated_task,
        parse_expected_receipt,
        parse_active,
        parse_responsibility,
        parse_option,
        parse_request,
        parse_passive,
        parse_due,
        parse_named_deadline,
        parse_assignment,
        parse_imperative,
    )
    return next(filter(None, (rule(tokens) for rule in rules)), None)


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


def parse_responsibility(tokens: Sequence[Token]) -> Obligation | None:
    """Example: "Client is responsible for providing the data"."""
    match = RESPONSIBILITY.search(list_words(tokens))
    if match is None or not tokens[match.end - 1].word.endswith("ing"):
        return None
    owner = read_owner(read_subject(tokens[: match.start]))
    return Obligation(tokens[match.end :], owner, get_lemma(tokens[match.end - 1].word, "VERB")) if owner else None


def parse_expected_receipt(tokens: Sequence[Token]) -> Obligation | None:
    """Example: "We must receive your payment", which is the reader's task."""
    match = RECEIPT.search(list_words(tokens))
    subject = tokens[match.end :] if match else []
    return (
        Obligation([], verb=convert_passive_verb("receive", subject), subject=subject) if is_object(subject) else None
    )


def parse_option(tokens: Sequence[Token]) -> Obligation | None:
    """Example: "Tenant may renew the lease", a right that lapses at the deadline."""
    match = OPTION.search(list_words(tokens))
    owner = read_owner(read_subject(tokens[: match.start])) if match else []
    return Obligation(tokens[match.end - 1 :], owner, "decide whether to", needs_date=True) if match and owner else None


def parse_ultimatum(tokens: Sequence[Token]) -> Obligation | None:
    """Examples: "Unless payment is received", "If the form is not returned"."""
    match = ULTIMATUM.match(list_words(tokens))
    if match is None or not is_participle(tokens[match.end - 1]):
        return None
    subject = tokens[match.groups.get("subject") or match.groups["object"]]
    verb = convert_passive_verb(get_lemma(tokens[match.end - 1].word, "VERB"), subject)
    return Obligation([], verb=verb, subject=subject, needs_date=True) if is_object(subject) else None


def parse_annotated_task(tokens: Sequence[Token]) -> Obligation | None:
    """Example from a list of actions: "Retrain the operators (Owner: Luis Ortega)"."""
    start = next((index for index, token in enumerate(tokens) if "(" in token.opening_punctuation), 0)
    owner = read_owner([token for token in tokens[start:] if token.word not in ("owner", "due", "deadline")])
    return Obligation(tokens[:start], owner) if start and owner and starts_with_action(tokens) else None


def parse_request(tokens: Sequence[Token]) -> Obligation | None:
    """Examples: "To accept, please sign this letter", "Marta, can you order the cards"."""
    for match in REQUEST.finditer(list_words(tokens)):
        if starts_with_action(tokens[match.end :]):
            is_addressed = tokens[0].word in GIVEN_NAMES
            return Obligation(tokens[match.end :], read_owner(tokens[: match.start]) if is_addressed else ())
    return None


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
    return Obligation(predicate, owner, convert_passive_verb(verb, subject), subject)


def convert_passive_verb(verb: str, subject: Sequence[Token]) -> str:
    is_payment = verb in ("receive", "make") and not WORDS["payment_noun"].isdisjoint(list_words(subject))
    return "pay" if is_payment else CONVERSE_VERBS.get(verb, verb)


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
