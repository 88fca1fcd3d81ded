"""Stage 7: writes a candidate as a short imperative that makes sense alone."""

from dataclasses import dataclass

from analysis.action_items.candidates import Candidate
from analysis.action_items.constructions import SpeechAct, VerbForm
from analysis.action_items.due_dates import is_part_of_task
from analysis.action_items.meeting import Meeting
from analysis.action_items.noun_phrases import NOUN_TAGS, NounPhrase
from analysis.action_items.task_objects import (
    add_topic,
    copy_tokens,
    fill_gap,
    find_gap_antecedent,
    find_object_gap,
    get_words,
    has_second_object,
    resolve_modifier,
)
from analysis.action_items.trimming import format_text, remove_hedges, remove_tail
from analysis.action_items.utterances import get_previous_speaker
from analysis.action_items.vocabulary import NAME, WORDS, compile_pattern
from analysis.text import Token, get_lemma, tokenize

COLLOQUIAL_SEND = compile_pattern("(shoot | flick | fire | ping | drop) (me | you | us | NAME+) (a | an | the | those)")
PERSONAL_OBJECT = compile_pattern(
    "(call | ring | phone) you | (?! <generic_verb> | tell | ask | let | see) _ (him | her)"
)
HANDOVER_TAIL = compile_pattern("((with | to | on)? (me | you | mine | yours) | over? to NAME+) $")
GERUND_LEAD = compile_pattern(
    """(take care of | see (about | to) | handle | take on | start | (have | take) a (go | crack | stab | bash) at
    | make a start on | get (on with | started on | (round | around) to) | set about)
    (?= _ (NAME | the | a | an | our | their | it | them | about | on))"""
)
CAUSATIVE = compile_pattern(
    """have (?! a (look | word | chat | go | think)) (_+ (?= done | ready) | _+?) (?P<state> _) <particle>?
    ((to | for) _+)? $"""
)
VERBS_BY_STATE = {
    "done": "finish",
    "ready": "prepare",
    "up": "put up",
    "out": "send out",
    "over": "send",
    "in": "submit",
    "back": "return",
}


@dataclass(frozen=True)
class TaskText:
    """`is_anaphoric`: the object was a pronoun or omitted. `is_complete`: the text has an object nevertheless."""

    text: str
    is_anaphoric: bool
    is_complete: bool
    antecedent: NounPhrase | None


def write_task_text(meeting: Meeting, candidate: Candidate) -> TaskText:
    """Turn "I'll, um, send those over to you by Friday then" into "Send the readings over to Dana"."""
    tokens = _read_phrase(candidate)
    gap = find_object_gap(tokens)
    antecedent = find_gap_antecedent(meeting.utterances, candidate, tokens, gap) if gap else None
    is_anaphoric = gap is not None and not has_second_object(tokens, gap)
    is_complete = not is_anaphoric or antecedent is not None or PERSONAL_OBJECT.match(candidate.symbols) is not None
    if gap and antecedent and (antecedent.head == NAME or antecedent.head not in get_words(tokens[1:])):
        tokens = fill_gap(tokens, gap, antecedent)
    tokens = add_topic(meeting.utterances, candidate, resolve_modifier(meeting.utterances, candidate, tokens))
    tokens = _replace_determiners(_replace_participants(meeting, candidate, tokens))
    text = format_text(_rewrite_causative(remove_tail(tokens)))
    return TaskText(text, is_anaphoric, is_complete and " " in text, antecedent)


def _read_phrase(candidate: Candidate) -> list[Token]:
    """Return the verb's infinitive and its complement, without the deadline."""
    utterance = candidate.utterance
    deadlines = [deadline for deadline in utterance.deadlines if not is_part_of_task(candidate, deadline)]
    indexes = [index for index in candidate.complement if not any(index in deadline.indexes for deadline in deadlines)]
    verb = "send" if COLLOQUIAL_SEND.match(candidate.symbols) else candidate.verb
    tokens = remove_tail([*tokenize(verb), *remove_hedges(copy_tokens(utterance, indexes))])
    handover = HANDOVER_TAIL.search(get_words(tokens)) if candidate.construction.implied_verb == "handle" else None
    return _rewrite_gerunds(candidate, tokens[: handover.start] if handover else tokens)


def _rewrite_gerunds(candidate: Candidate, tokens: list[Token]) -> list[Token]:
    """Turn "see about renting a tent" into "rent a tent", and "ring them and asking" into "ring them and ask"."""
    lead = GERUND_LEAD.match(get_words(tokens))
    if lead and _is_gerund(tokens[lead.end]):
        tokens = tokens[lead.end :]
    elif candidate.construction.verb_form is not VerbForm.GERUND:
        return tokens
    return [
        tokenize(get_lemma(token.word, "VERB"))[0]
        if _is_gerund(token) and (index == 0 or (tokens[index - 1].word == "and" and index + 1 < len(tokens)))
        else token
        for index, token in enumerate(tokens)
    ]


def _is_gerund(token: Token) -> bool:
    return token.word.endswith("ing") and get_lemma(token.word, "VERB") != token.word


def _replace_participants(meeting: Meeting, candidate: Candidate, tokens: list[Token]) -> list[Token]:
    """Replace "me" and "you" with names. Without a name, drop a recipient: "send you the quote" needs none."""
    utterance = candidate.utterance
    listener = None if candidate.act is SpeechAct.REQUEST else get_previous_speaker(meeting.utterances, utterance)
    labels = {"me": utterance.speaker, "you": listener, "us": None}
    replaced = tokens[:1]
    for index, token in enumerate(tokens[1:], start=1):
        next_word = tokens[index + 1].word if index + 1 < len(tokens) else ""
        is_object = index == 1 or tokens[index - 1].word in WORDS["preposition"] | {"let"}
        if (
            token.word not in labels
            or not is_object
            or tokens[index - 1].word == "of"
            or next_word in {"all", "both", "two", "guys"}
        ):
            replaced.append(token)
        elif name := meeting.speaker_names.get(labels[token.word] or ""):
            replaced.append(token._replace(text=name, word=NAME))
        elif replaced[-1].word in {"to", "for", "from"}:
            replaced.pop()
        elif index > 1 or candidate.verb not in WORDS["transfer_verb"] or not next_word:
            replaced.append(token)
    return replaced


def _replace_determiners(tokens: list[Token]) -> list[Token]:
    """Write "the" for "my" and "that", which point at nothing a week later."""
    replaced = tokens[:1]
    for previous, token, following in zip(tokens, tokens[1:], [*tokens[2:], None], strict=False):
        is_before_noun = following is not None and following.tag in NOUN_TAGS - {NAME} | {"JJ"}
        is_demonstrative = token.word in {"that", "those"} and is_before_noun and previous.tag not in {"NNS", "JJ"}
        is_possessive = token.word in {"my", "your"} and not (following and following.word == "own")
        replaced += tokenize("the") if is_demonstrative or is_possessive else [token]
    return replaced


def _rewrite_causative(tokens: list[Token]) -> list[Token]:
    """Turn "have the repairs finished" into "finish the repairs", and "have it ready" into "prepare it"."""
    match = CAUSATIVE.match(get_words(tokens))
    if not match:
        return tokens
    index = match.groups["state"].start
    state = tokens[index]
    if state.word not in VERBS_BY_STATE and state.tag not in {"VBN", "VBD"}:
        is_meeting = tokens[1].word in {"a", "an"} and "to" not in get_words(tokens)
        return tokens if is_meeting else [*tokenize("deliver"), *tokens[1:]]
    verb = VERBS_BY_STATE.get(state.word) or get_lemma(state.word, "VERB")
    return [*tokenize(verb), *tokens[1:index], *tokens[index + 1 :]]
