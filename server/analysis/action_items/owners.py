"""Stage 5: resolves who is to do a task."""

from collections.abc import Sequence
from dataclasses import dataclass

from analysis.action_items.candidates import Candidate
from analysis.action_items.constructions import SpeechAct, VerbForm
from analysis.action_items.constructions.fragments import TEAM
from analysis.action_items.meeting import Meeting
from analysis.action_items.names import format_name
from analysis.action_items.references import Reference, Referent, find_antecedent
from analysis.action_items.speakers import is_acknowledgement
from analysis.action_items.utterances import Utterance, get_preceding, get_reply
from analysis.action_items.vocabulary import NAME, WORDS, compile_pattern
from analysis.action_items.vocatives import find_vocatives
from analysis.text import Token, TokenPattern, capitalize_first, join_tokens

EVERYONE = "Everyone"
MAX_VOCATIVE_DISTANCE = 3
MAX_ACRONYM_LENGTH = 2
NAMED_GROUP = compile_pattern(
    f"""(^ <opener>* that? | told | asked | (spoke | spoken | talked | been on) (to | with))
    (?P<party> {TEAM} | NAME+ and NAME+)"""
)
NAMED_OWNER = compile_pattern("(?P<party> NAME+) 's <duty_noun>")
CALLED_ROLE = compile_pattern(f"^ <opener>* (for | as)? (?P<party> {TEAM}) <opener>* $")


@dataclass(frozen=True)
class Owner:
    """`speaker` is the owner's label when they spoke, and `tokens` are the words that state the owner."""

    name: str
    speaker: str | None = None
    tokens: tuple[Token, ...] = ()


def resolve_owner(meeting: Meeting, candidate: Candidate) -> Owner | None:
    """Return the owner that the candidate's own turn states. A reply can still supply or change it."""
    utterance = candidate.utterance
    if candidate.act in {SpeechAct.COMMITMENT, SpeechAct.OFFER} or _is_promise_to_listener(candidate):
        return get_speaker_owner(meeting, utterance.speaker, utterance.get_tokens(candidate.subject))
    if utterance.symbols[: candidate.verb_index] == ("to",):
        return _find_split_subject(meeting, utterance)
    if candidate.act is SpeechAct.REQUEST and not candidate.subject:
        addressee = find_addressee(meeting, utterance, candidate.verb_index)
        return addressee or (get_speaker_owner(meeting, utterance.speaker) if meeting.is_memo else None)
    if candidate.construction.verb_form is VerbForm.RESULT:
        return find_addressee(meeting, utterance, candidate.verb_index)
    if meeting.is_memo and candidate.construction.name == "passive_need" and not candidate.subject:
        return get_speaker_owner(meeting, utterance.speaker)
    if candidate.act is not SpeechAct.REQUEST and not {"all", "each"}.isdisjoint(
        utterance.symbols[candidate.start + 1 : candidate.verb_index]
    ):
        return Owner(EVERYONE)
    return resolve_subject(meeting, utterance, candidate.subject)


def resolve_subject(meeting: Meeting, utterance: Utterance, subject: range) -> Owner | None:
    """Resolve "I", "you", "she", "everyone", "Ana and Tom" or "the design team"."""
    symbols = utterance.symbols[subject.start : subject.stop]
    phrase, tokens = " ".join(symbols), utterance.get_tokens(subject)
    if phrase in {"", "we"}:
        return None
    if phrase in WORDS["everyone"] or phrase == "all":
        return Owner(EVERYONE, tokens=tokens)
    if phrase in {"i", "me", "mine", "my", "myself"}:
        return get_speaker_owner(meeting, utterance.speaker, tokens)
    if phrase in {"he", "she", "they"}:
        return _resolve_pronoun(meeting, utterance, subject.start)
    if "you" in symbols or phrase in {"your", "yours"}:
        return _resolve_listeners(meeting, utterance, subject)
    if NAME in symbols and "'s" not in symbols and symbols[0] != "the":
        return _resolve_people(meeting, utterance, subject)
    return Owner(_format_team(tokens), tokens=tokens)


def get_speaker_owner(meeting: Meeting, label: str | None, tokens: tuple[Token, ...] = ()) -> Owner | None:
    return Owner(meeting.speaker_names.get(label, label), label, tokens) if label else None


def find_addressee(meeting: Meeting, utterance: Utterance, token_index: int) -> Owner | None:
    """Return who is addressed by name: before the token, else after it, else earlier in the same turn."""
    vocatives = _find_prompts(utterance)
    leading = [vocative for vocative in vocatives if vocative.start <= token_index]
    if vocatives:
        return _resolve_people(meeting, utterance, leading[-1] if leading else vocatives[0])
    for earlier in get_preceding(meeting.utterances, utterance, MAX_VOCATIVE_DISTANCE):
        if earlier.speaker != utterance.speaker:
            break
        vocatives = _find_prompts(earlier)
        # In a memo, a name reaches only the next sentence: "..., Marcus. Can you book the venue?"
        is_adjacent = earlier.index == utterance.index - 1 and "you" in utterance.symbols
        if vocatives and (is_adjacent or not meeting.is_memo):
            return _resolve_people(meeting, earlier, vocatives[-1])
    return None


def find_called_role(meeting: Meeting, candidate: Candidate) -> Owner | None:
    """Return the role that opens the sentence, or stands alone before it: "Marketing. You'll watch the trends"."""
    return _find_named_party(meeting, candidate.utterance, candidate.start, CALLED_ROLE)


def join_owners(owners: Sequence[Owner | None]) -> Owner | None:
    """Combine owners into "Ana and Tom" or "Ana, Tom and Mei"."""
    unique = list({owner.name: owner for owner in owners if owner}.values())
    if len(unique) <= 1:
        return unique[0] if unique else None
    name = f"{', '.join(owner.name for owner in unique[:-1])} and {unique[-1].name}"
    return Owner(name, tokens=tuple(token for owner in unique for token in owner.tokens))


def _find_split_subject(meeting: Meeting, utterance: Utterance) -> Owner | None:
    """Return Ana for "..., Ana. To send the report by Friday", where the recogniser misplaced a full stop."""
    for previous in get_preceding(meeting.utterances, utterance, 1):
        if previous.speaker == utterance.speaker and previous.symbols[-1] == NAME:
            return _resolve_people(meeting, previous, list(previous.find_names())[-1])
    return None


def _is_promise_to_listener(candidate: Candidate) -> bool:
    """In "We'll send you the contract", "we" is the speaker's side of a call."""
    return candidate.subject_symbols == ("we",) and not {"you", "your"}.isdisjoint(candidate.symbols)


def _find_prompts(utterance: Utterance) -> list[range]:
    return [vocative for vocative in find_vocatives(utterance) if not is_acknowledgement(utterance, vocative)]


def _resolve_listeners(meeting: Meeting, utterance: Utterance, subject: range) -> Owner | None:
    """Resolve "you", and "you and Tom", whose "you" is whoever replies when no name is said."""
    addressee = find_addressee(meeting, utterance, subject.stop)
    partner = _resolve_people(meeting, utterance, subject)
    if partner and (not addressee or addressee.name == partner.name):
        reply = get_reply(meeting.utterances, utterance)
        addressee = get_speaker_owner(meeting, reply[0].speaker) if reply else None
    return join_owners([partner, addressee] if utterance.symbols[subject.start] == NAME else [addressee, partner])


def _resolve_people(meeting: Meeting, utterance: Utterance, indexes: range) -> Owner | None:
    owners: list[Owner | None] = []
    for name_indexes in utterance.find_names():
        if tokens := utterance.get_tokens([index for index in name_indexes if index in indexes]):
            name = format_name(tokens, meeting.known_names)
            owners.append(
                get_speaker_owner(meeting, meeting.find_speaker_label(name), tokens) or Owner(name, tokens=tokens)
            )
    if not {"i", "me", "myself"}.isdisjoint(utterance.symbols[indexes.start : indexes.stop]):
        position = 0 if utterance.symbols[indexes.start] == "me" else len(owners)
        owners.insert(position, get_speaker_owner(meeting, utterance.speaker))
    return join_owners(owners)


def _resolve_pronoun(meeting: Meeting, utterance: Utterance, token_index: int) -> Owner | None:
    is_plural = utterance.symbols[token_index] == "they"
    if named_party := _find_named_party(meeting, utterance, token_index, NAMED_GROUP if is_plural else NAMED_OWNER):
        return named_party
    person = find_antecedent(meeting.utterances, Reference(utterance, token_index, Referent.PERSON))
    if not person or (is_plural and person.head == NAME):
        return None
    return resolve_subject(meeting, person.utterance, range(person.indexes.start, person.head_index + 1))


def _find_named_party(meeting: Meeting, utterance: Utterance, token_index: int, pattern: TokenPattern) -> Owner | None:
    """Search the words before `token_index`, and then the speaker's previous sentence, for the group `party`."""
    earlier = [other for other in get_preceding(meeting.utterances, utterance, 1) if other.speaker == utterance.speaker]
    for other, end in ((utterance, token_index), *((other, len(other.tokens)) for other in earlier)):
        if match := pattern.search(other.symbols[:end]):
            return resolve_subject(meeting, other, range(match.groups["party"].start, match.groups["party"].stop))
    return None


def _format_team(tokens: Sequence[Token]) -> str:
    """Write "the design team" as "Design team", and "hr" as "HR"."""
    words = [token for token in tokens if token.tag not in {"DT", "PRP$"}] or tokens
    text = join_tokens(words).strip(",.:;")
    return text.upper() if len(text) <= MAX_ACRONYM_LENGTH else capitalize_first(text)
