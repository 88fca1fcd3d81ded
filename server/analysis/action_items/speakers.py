"""Stage 2: finds speakers' names from self-introductions and from who replies to a name."""

import re
from collections import Counter
from collections.abc import Collection, Iterator, Mapping, Sequence

from analysis.action_items.garbling import is_garbled
from analysis.action_items.names import format_name, is_homophone, is_listed_name
from analysis.action_items.utterances import (
    LONG_MEETING_UTTERANCE_COUNT,
    Utterance,
    get_preceding,
    get_previous_speaker,
    get_reply,
)
from analysis.action_items.vocabulary import WORDS, compile_pattern
from analysis.action_items.vocatives import find_vocatives

INTRODUCTION_WEIGHT = 10
REPLY_WEIGHT = 4
WEAK_WEIGHT = 2
GUESS_WEIGHT = 1
# People rarely say their own name, except to introduce themselves.
OWN_MENTION_WEIGHT = -5
FIRST_TURN_LENGTH = 3
ANONYMOUS_LABEL_PATTERN = re.compile(r"speaker\W*\w{1,3}|\w{1,2}", re.IGNORECASE)

INTRODUCTION = compile_pattern("(i am | my name (is | 's) | call me | you are (speaking | through) (to | with)) $")
SELF_INTRODUCTION = compile_pattern("i am NAME")
GREETING_INTRODUCTION = compile_pattern(
    "(^ <opener>* this is | (hi | hello | hey | morning | afternoon | evening | calling) _{0,4} (this | it) is) $"
)
OWN_ROLE = compile_pattern("(_{0,2} (<role_noun> | <team>) | from _{1,3})?")
AFTER_OWN_NAME = compile_pattern("here | speaking | calling")
ACKNOWLEDGEMENT = compile_pattern(
    """(thanks | thank you | cheers | ta | bless you | sorry | well done
    | (good | nice | great | fair) (one | point | work | job | question | idea | catch) | you are right | i agree
    | i know) (for _{1,4} | so much | very much)? $"""
)
ABSENCE_REPLY = compile_pattern(
    "<opener>* ((he | she) (is | has | had | just | left) | NAME+ ('s | is) (not | off | out))"
)
PROMPT = compile_pattern("you | your | yours | please")
THIRD_PERSON = compile_pattern("he | she | his | her")
COMMAND = compile_pattern("<opener>* <work_verb>")
OPENERS = compile_pattern("<opener>+")
ASSIGNED_NAME = compile_pattern("^ <opener>* action? (?P<name> NAME+) (to | will)")
OWN_ACCEPTANCE = compile_pattern("<opener>* (will do | can do | i will $ | on it | i am on it | got it | no problem)")

Vote = tuple[str | None, range, int]  # speaker label, token indexes of the name, weight


def find_speaker_names(utterances: Sequence[Utterance], known_names: Collection[str] = ()) -> dict[str, str]:
    """Return a name for each label that has one. No two labels get the same name."""
    first_indexes = {utterance.speaker: utterance.index for utterance in reversed(utterances)}
    scores: Counter[tuple[str, str]] = Counter()
    totals: Counter[str] = Counter()
    for utterance in utterances:
        for label, indexes, weight in _collect_votes(utterances, utterance, first_indexes):
            if label and ANONYMOUS_LABEL_PATTERN.fullmatch(label):
                name = format_name(utterance.get_tokens(indexes), known_names)
                scores[label, name] += weight
                totals[name] += weight
    names: dict[str, str] = {}
    has_misheard_words = is_garbled([token for utterance in utterances for token in utterance.tokens])
    # Of two names with equal scores, the one that is talked about less is the likelier to be in the room.
    for (label, name), score in sorted(scores.items(), key=lambda entry: (-entry[1], -totals[entry[0][1]])):
        if (
            score >= _get_min_score(name, len(utterances), has_misheard_words=has_misheard_words)
            and label not in names
            and not any(is_homophone(name, other) for other in names.values())
        ):
            names[label] = name
    return names


def is_acknowledgement(utterance: Utterance, vocative: range) -> bool:
    """Match "Thanks, Ana", which addresses the previous speaker rather than the next one."""
    is_followed_by_request = "you" in utterance.symbols[vocative.stop : vocative.stop + 2]
    return not is_followed_by_request and ACKNOWLEDGEMENT.search(utterance.symbols[: vocative.start]) is not None


def _get_min_score(name: str, utterance_count: int, *, has_misheard_words: bool) -> int:
    """A long meeting has stray votes, so it takes two clear votes unless the word can only be a name."""
    if utterance_count < LONG_MEETING_UTTERANCE_COUNT:
        return REPLY_WEIGHT if has_misheard_words and not is_listed_name(name) else GUESS_WEIGHT
    return REPLY_WEIGHT if is_listed_name(name) and name.lower() not in WORDS["ambiguous_name"] else 2 * REPLY_WEIGHT


def _collect_votes(
    utterances: Sequence[Utterance], utterance: Utterance, first_indexes: Mapping[str | None, int]
) -> Iterator[Vote]:
    """`first_indexes` has the index of each speaker's first utterance."""
    is_first_turn = utterance.index - first_indexes[utterance.speaker] < FIRST_TURN_LENGTH
    for name in utterance.find_names():
        is_answer = is_first_turn and _answers_introduction(utterances, utterance, name)
        if is_answer or _is_introduction(utterance, name, is_first_turn=is_first_turn):
            yield utterance.speaker, name, INTRODUCTION_WEIGHT
            continue
        yield utterance.speaker, name, OWN_MENTION_WEIGHT
        if name in find_vocatives(utterance):
            yield _vote_for_addressee(utterances, utterance, name, speaker_count=len(first_indexes))
    yield from _vote_for_assignee(utterances, utterance)


def _answers_introduction(utterances: Sequence[Utterance], utterance: Utterance, name: range) -> bool:
    """Match the reply in "I'm Shelby." "Arlen.", unless it repeats the name that it has just heard."""
    if name.start > 0 or not OWN_ROLE.fullmatch(utterance.symbols[name.stop :]) or utterance.is_question:
        return False
    return any(
        previous.speaker != utterance.speaker
        and SELF_INTRODUCTION.search(previous.symbols)
        and all(token.word != utterance.tokens[0].word for token in previous.tokens)
        for previous in get_preceding(utterances, utterance, 1)
    )


def _is_introduction(utterance: Utterance, name: range, *, is_first_turn: bool) -> bool:
    """Match "I'm Bill", "Hi, this is Marisol" and "Sal here". A bare "It's Ana" counts in a speaker's first turn."""
    preceding = utterance.symbols[: name.start]
    if utterance.get_symbol(name.stop) in {"'s", "who", "he", "she", "our"}:
        return False
    if INTRODUCTION.search(preceding) or GREETING_INTRODUCTION.search(preceding):
        return True
    is_identified = preceding[-2:] in {("it", "is"), ("this", "is")}
    if is_identified and (is_first_turn or utterance.get_symbol(name.stop) in {"from", "at", "over"}):
        return True
    is_subject = utterance.is_clause_start(name.start) or is_identified
    return is_subject and AFTER_OWN_NAME.match(utterance.symbols, name.stop) is not None


def _vote_for_addressee(
    utterances: Sequence[Utterance], utterance: Utterance, name: range, *, speaker_count: int
) -> Vote:
    """Name the previous speaker for "Thanks, Ana" or "Not yet, Ana", and the next for "Ana, how is it going?"."""
    reply = get_reply(utterances, utterance)
    previous_speaker = get_previous_speaker(utterances, utterance)
    if previous_speaker and (is_acknowledgement(utterance, name) or (speaker_count == 2 and not reply)):
        return previous_speaker, name, REPLY_WEIGHT
    if THIRD_PERSON.search(utterance.symbols[name.stop :]) and not _is_prompt(utterance, name):
        return None, name, 0  # "Bed ten, Mrs Adeyemi, coughing on her tea again."
    if _is_retort(utterances, utterance, name):
        return previous_speaker, name, WEAK_WEIGHT
    if not reply or ABSENCE_REPLY.match(reply[0].symbols):
        return None, name, 0
    rest_of_turn = utterances[utterance.index + 1 : reply[0].index]
    if name != find_vocatives(utterance)[-1] or any(find_vocatives(other) for other in rest_of_turn):
        return None, name, 0
    # A word that only "okay" or "yes" follows is more often a foreign exclamation than a name.
    is_address = utterance.is_clause_start(name.start) and not OPENERS.fullmatch(utterance.symbols[name.stop :])
    if _is_prompt(utterance, name) or (not rest_of_turn and is_address):
        return reply[0].speaker, name, REPLY_WEIGHT
    return reply[0].speaker, name, WEAK_WEIGHT if any(other.is_question for other in rest_of_turn) else GUESS_WEIGHT


def _is_prompt(utterance: Utterance, name: range) -> bool:
    """Match a question, a sentence about the listener and "Ana, send it"."""
    return utterance.is_question or bool(
        PROMPT.search(utterance.symbols) or COMMAND.match(utterance.symbols, name.stop)
    )


def _is_retort(utterances: Sequence[Utterance], utterance: Utterance, name: range) -> bool:
    """Match a turn that opens with a statement and a name: "Nobody reads the sign, Yuto"."""
    opens_turn = utterance.index > 0 and utterances[utterance.index - 1].speaker != utterance.speaker
    has_statement = name.start > 0 and (
        not OPENERS.fullmatch(utterance.symbols[: name.start]) or name.stop == len(utterance.tokens)
    )
    return opens_turn and has_statement and not _is_prompt(utterance, name) and not COMMAND.match(utterance.symbols)


def _vote_for_assignee(utterances: Sequence[Utterance], utterance: Utterance) -> Iterator[Vote]:
    """Match "Ana to send the report." "Will do."."""
    match = ASSIGNED_NAME.match(utterance.symbols)
    reply = get_reply(utterances, utterance) if match else []
    if match and reply and OWN_ACCEPTANCE.match(reply[0].symbols):
        yield reply[0].speaker, range(match.groups["name"].start, match.groups["name"].stop), WEAK_WEIGHT
