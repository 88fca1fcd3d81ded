"""The ways in which a sentence states an obligation. Each function reads the tokens of one clause."""

from collections.abc import Sequence

from analysis.document_briefs.obligations.clause_parts import (
    Obligation,
    read_owner,
    skip_aside,
    starts_with_action,
)
from analysis.document_briefs.obligations.passive_constructions import (
    parse_appointment,
    parse_closing,
    parse_due,
    parse_expected_receipt,
    parse_named_deadline,
    parse_passive,
)
from analysis.document_briefs.phrases import (
    list_words,
    read_phrase_after,
    read_subject,
    strip_determiners,
)
from analysis.document_briefs.vocabulary import GIVEN_NAMES, WORDS, compile_pattern
from analysis.text import Token, get_lemma

ACTIVE = compile_pattern("(?P<modal> <obligation>) <adverb>*")
REQUEST = compile_pattern("<request>+ <adverb>*")
RESPONSIBILITY = compile_pattern("(is | are | (shall | will) be) responsible for (?P<verb> _)")
OPTION = compile_pattern("(may | can) <option_verb> | (has | have) the (right | option) to _")
VERB_WITH_OBJECT = compile_pattern("_ ((and | or) _)? (<determiner> | <pronoun>)")
REPORTED_REQUEST = compile_pattern("we <adverb>? (ask | request | require) that <determiner>? (?P<owner> <party_role>)")


def parse_obligation(tokens: Sequence[Token]) -> Obligation | None:
    rules = (
        parse_annotated_task,
        parse_expected_receipt,
        parse_active,
        parse_responsibility,
        parse_option,
        parse_reported_request,
        parse_request,
        parse_passive,
        parse_due,
        parse_named_deadline,
        parse_closing,
        parse_appointment,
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


def parse_option(tokens: Sequence[Token]) -> Obligation | None:
    """Example: "Tenant may renew the lease", a right that lapses at the deadline."""
    match = OPTION.search(list_words(tokens))
    owner = read_owner(read_subject(tokens[: match.start])) if match else []
    return Obligation(tokens[match.end - 1 :], owner, "decide whether to", needs_date=True) if match and owner else None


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


def parse_reported_request(tokens: Sequence[Token]) -> Obligation | None:
    """Example: "We ask that parents return the slip"."""
    match = REPORTED_REQUEST.search(list_words(tokens))
    if match is None or not starts_with_action(tokens[match.end :]):
        return None
    return Obligation(tokens[match.end :], tokens[match.groups["owner"]])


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
    """Examples: "Sign and return the form", "To avoid a fee, pay the balance"."""
    if list_words(tokens) in (["rsvp"], ["please", "rsvp"]):
        return Obligation(tokens[-1:])
    starts = [0, *(index + 1 for index, token in enumerate(tokens[:-1]) if token.punctuation in (",", ":"))]
    has_adverbial = bool(tokens) and (tokens[0].word in ("to", "if") or tokens[0].punctuation == ":")
    for start in starts[: 1 + has_adverbial]:
        predicate = tokens[start:]
        if len(predicate) < 2 or not starts_with_action(predicate) or predicate[0].punctuation:
            continue
        has_object = VERB_WITH_OBJECT.match(list_words(predicate)) or predicate[0].tag == "VB"
        if has_object and WORDS["auxiliary"].isdisjoint(list_words(predicate[:5])):
            return Obligation(predicate)
    return None
