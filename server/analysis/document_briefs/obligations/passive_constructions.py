"""Obligations whose subject is the thing to be done. Each function reads the tokens of one clause."""

from collections.abc import Sequence

from analysis.document_briefs.obligations.clause_parts import (
    Obligation,
    is_object,
    is_participle,
    split_agent,
)
from analysis.document_briefs.phrases import (
    list_words,
    read_subject,
)
from analysis.document_briefs.vocabulary import WORDS, compile_pattern
from analysis.text import Token, get_lemma

PASSIVE = compile_pattern("(?P<modal> <obligation>) <adverb>* be <adverb>* (?P<verb> _) (and (?P<second_verb> _))?")
DUE = compile_pattern(
    "(is | are | (shall | will) (be | become) | falls | becomes)? <adverb>* "
    "(due and payable | due | payable | (required | needed) $)"
)
RECEIPT = compile_pattern(
    "we (must | need to) (receive | have) | we will? <adverb>? (need | require) (?! to | you | that) "
    "| (?P<arrival> (must | should) (reach | be with | be in $))"
)
ULTIMATUM = compile_pattern(
    "(unless (?P<subject> _{1,6}) (is | are) | if (?P<object> _{1,6}) (is | are) not) (?P<verb> _)"
)
NAMED_DEADLINE = compile_pattern(
    "(deadline | closing date | last day) (?P<link> for | to) (?P<object> ((?! is) _){1,8}) (is | $)"
)
CLOSING = compile_pattern("(applications | entries | nominations | submissions | bids | tenders) will? close")
APPOINTMENT = compile_pattern(
    "(?P<event> your _{0,2} <appointment_noun>) (is | has been | will be | (will take | takes) place) "
    "(scheduled | booked | set | arranged | held)? ((on | for | at | in) | $)"
)
# "The form must be received by Friday" asks the reader to send it.
CONVERSE_VERBS = {"receive": "submit", "postmark": "mail"}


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


def parse_due(tokens: Sequence[Token]) -> Obligation | None:
    """Examples: "The balance is due", "The final report is due"."""
    words = list_words(tokens)
    match = DUE.search(words)
    subject = (
        read_due_subject(tokens[: match.start], is_appositive=words[match.start] in ("due", "payable")) if match else []
    )
    if match is None or not is_object(subject) or words[match.end : match.end + 1] in (["to"], ["date"], ["is"]):
        return None
    is_payment = "payable" in words or any(
        word in WORDS["payment_noun"] or word[0] in "$£€" or "%" in word for word in list_words(subject)
    )
    return Obligation([], verb="pay" if is_payment else "submit", subject=subject)


def read_due_subject(tokens: Sequence[Token], *, is_appositive: bool) -> Sequence[Token]:
    """Before ", payable", the subject of "It is funded by a levy of $320" is "a levy of $320"."""
    subject = read_subject(tokens)
    if not is_appositive or is_object(subject):
        return subject
    return subject[max((index for index, token in enumerate(subject) if token.word in ("a", "an")), default=0) :]


def parse_appointment(tokens: Sequence[Token]) -> Obligation | None:
    """Example: "Your follow-up appointment is"."""
    match = APPOINTMENT.search(list_words(tokens))
    return Obligation([], verb="attend", subject=tokens[match.groups["event"]], needs_date=True) if match else None


def parse_expected_receipt(tokens: Sequence[Token]) -> Obligation | None:
    """Examples: "We must receive your payment" and "Entries must reach us", which are the reader's tasks."""
    match = RECEIPT.search(list_words(tokens))
    if match is None:
        return None
    subject = read_subject(tokens[: match.start]) if "arrival" in match.groups else tokens[match.end :]
    return Obligation([], (), convert_passive_verb("receive", subject), subject) if is_object(subject) else None


def parse_ultimatum(tokens: Sequence[Token]) -> Obligation | None:
    """Examples: "Unless payment is received", "If the form is not returned"."""
    match = ULTIMATUM.match(list_words(tokens))
    if match is None or not is_participle(tokens[match.end - 1]):
        return None
    subject = tokens[match.groups.get("subject") or match.groups["object"]]
    verb = convert_passive_verb(get_lemma(tokens[match.end - 1].word, "VERB"), subject)
    return Obligation([], verb=verb, subject=subject, needs_date=True) if is_object(subject) else None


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


def parse_closing(tokens: Sequence[Token]) -> Obligation | None:
    """Example: "Applications close"."""
    match = CLOSING.search(list_words(tokens))
    return Obligation([], verb="submit", subject=[tokens[match.start]], needs_date=True) if match else None


def convert_passive_verb(verb: str, subject: Sequence[Token]) -> str:
    is_payment = verb in ("receive", "make") and not WORDS["payment_noun"].isdisjoint(list_words(subject))
    return "pay" if is_payment else CONVERSE_VERBS.get(verb, verb)
