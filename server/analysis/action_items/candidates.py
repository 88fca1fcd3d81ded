"""Matches constructions in an utterance, and reads the verb phrase that follows each."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from analysis.action_items.constructions import (
    PEOPLE,
    Construction,
    SpeechAct,
    VerbForm,
)
from analysis.action_items.constructions.fragments import TEAM
from analysis.action_items.names import is_listed_name
from analysis.action_items.noun_phrases import find_noun_phrases
from analysis.action_items.utterances import Utterance
from analysis.action_items.verb_forms import find_verb_index, get_infinitive, has_verb_form, is_work_verb
from analysis.action_items.verb_phrases import (
    find_coordinated_verb,
    find_phrase_end,
)
from analysis.action_items.vocabulary import DATE, NAME, WORDS, compile_pattern
from analysis.action_items.vocatives import is_object
from analysis.text import TokenMatch

DIRECT_OBJECT_TAGS = frozenset({"DT", "PRP", "PRP$", "CD", "NN", "NNS", "JJ", NAME})
OBJECT_LEAD_VERBS = frozenset({"need", "want", "leave", "give", "hand", "assign"})
QUESTION_LEAD = compile_pattern(
    """((check | (ask | asked | asking) _{0,2} | confirm | find out | (work | figure) out | list of)
    (if | what | who | when | how) | whether) $"""
)
MESSAGE_LEAD = compile_pattern(
    "(let _{1,2} know that? | (tell | remind) (NAME | them | the _) that? | make sure that?) $"
)
ARRANGEMENT_LEAD = compile_pattern("(arrange | arranging | organise | organize | ask | push) for _{1,5} $")
PASSIVE_AGENT = compile_pattern(f"<particle>? by (?P<agent> {TEAM} | {PEOPLE})")
DEPENDENT_STEP = compile_pattern(
    """_ <particle>? <preposition>? (it | them | that | those | him | her | one)
    (<particle> | <preposition> | DATE | $) | let _{1,2} know | (get | come | report | circle) back | see | find out
    | make sure | (tell | ask) (them | him | her)"""
)


@dataclass(frozen=True)
class Candidate:
    """Token indexes into `utterance`. In "I'll send it to Ana", `start` is at "I" and `complement` is "it to Ana"."""

    utterance: Utterance
    construction: Construction
    start: int
    subject: range
    verb_index: int
    verb: str
    complement: tuple[int, ...] = ()
    end: int = 0

    @property
    def act(self) -> SpeechAct:
        return self.construction.act

    @property
    def symbols(self) -> tuple[str, ...]:
        """The verb's lemma and its complement, without the deadline."""
        complement = (self.utterance.symbols[index] for index in self.complement)
        return (self.verb, *(symbol for symbol in complement if symbol != DATE))

    @property
    def has_direct_object(self) -> bool:
        """True for "grease the crane" and "hose it down", and false for "sail on Friday"."""
        is_phrasal = " ".join(self.symbols[:2]) in WORDS["phrasal_verb"]
        complement = self.complement[2:] if self.symbols[1:3] == ("for", "you") else self.complement[is_phrasal:]
        indexes = [
            index for index in complement if self.utterance.symbols[index] not in WORDS["particle"] - {"on", "in"}
        ]
        return (bool(indexes) and self.utterance.get_tag(indexes[0]) in DIRECT_OBJECT_TAGS) or "that" in self.symbols[
            1:2
        ]

    @property
    def states_work(self) -> bool:
        """A verb that is only rare, rather than listed, needs an object: "flameproof the dresses"."""
        return self.verb in WORDS["work_verb"] or (is_work_verb(self.verb) and self.has_direct_object)

    def get_clause_words(self, margin: int = 0) -> list[str]:
        """Return words rather than symbols, since "every Monday" and "one day" can be marked as dates."""
        return [token.word for token in self.utterance.tokens[max(0, self.start - margin) : self.end + margin]]

    @property
    def subject_symbols(self) -> tuple[str, ...]:
        return self.utterance.symbols[self.subject.start : self.subject.stop]


def match_constructions(utterance: Utterance, constructions: Sequence[Construction]) -> list[Candidate]:
    heads = _find_heads(utterance, constructions)
    limits = [*(head.start for head in heads[1:]), len(utterance.tokens)]
    return [candidate for head, limit in zip(heads, limits, strict=False) for candidate in read_phrases(head, limit)]


def _find_heads(utterance: Utterance, constructions: Sequence[Construction]) -> list[Candidate]:
    """Match every construction, up to and including its verb. Of two overlapping matches the first one stays."""
    heads: dict[int, Candidate] = {}
    for construction in constructions:
        for match in construction.pattern.finditer(utterance.symbols):
            head = build_head(utterance, construction, _skip_previous_object(utterance, construction, match))
            # In "I'll need the figures", the verb of "I'll" only introduces the object of an implied verb.
            if head and heads.setdefault(head.verb_index, head).verb in OBJECT_LEAD_VERBS and construction.implied_verb:
                heads[head.verb_index] = head
    ordered = sorted(heads.values(), key=lambda head: head.verb_index)
    # In "I'll need you to call", the verb of "I'll" is a part of the next construction.
    return [
        head
        for head, following in zip(ordered, [*ordered[1:], None], strict=False)
        if not following or head.verb_index < following.start
    ]


def _skip_previous_object(utterance: Utterance, construction: Construction, match: TokenMatch) -> TokenMatch:
    """Start at "Anna" in "move it to Norwich, Anna to send the report", where two names are adjacent."""
    if utterance.get_symbol(match.start) != NAME or not is_object(utterance, match.start):
        return match
    for index in range(match.start + 1, match.end):
        previous, token = utterance.tokens[index - 1 : index + 1]
        starts_name = "," in previous.punctuation or (is_listed_name(token.word) and not is_listed_name(previous.word))
        if starts_name and (later_match := construction.pattern.match(utterance.symbols, index)):
            return later_match
    return match


def build_head(utterance: Utterance, construction: Construction, match: TokenMatch) -> Candidate | None:
    if construction.is_clause_initial and not _is_clause_initial(utterance, match.start):
        return None
    if _is_inside_other_task(utterance, construction, match.start):
        return None
    verb_index = find_verb_index(utterance, construction, match.end)
    if verb_index is None:
        return None
    subject = match.groups.get("subject", slice(0, 0))
    verb = construction.implied_verb or get_infinitive(utterance.tokens[verb_index].word)
    head = Candidate(utterance, construction, match.start, range(subject.start, subject.stop), verb_index, verb)
    if construction.verb_form is VerbForm.RESULT:
        return replace(head, complement=tuple(range(match.end, verb_index)))
    if construction.verb_form in {VerbForm.DELAYED_INFINITIVE, VerbForm.PASSIVE_CLAUSE}:
        return replace(head, complement=tuple(range(match.end, verb_index - 1)))
    return _attach_passive_subject(head) if construction.verb_form in {VerbForm.PASSIVE, VerbForm.ACTION_NOUN} else head


def _is_inside_other_task(utterance: Utterance, construction: Construction, index: int) -> bool:
    """Match the second clause of "check whether we have to pay" and of "let Tom know that Ana is leaving"."""
    if index == 0 or utterance.tokens[index - 1].punctuation:
        return False
    if construction.verb_form is VerbForm.PASSIVE and ARRANGEMENT_LEAD.search(utterance.symbols[:index]):
        return True
    is_news = construction.act is SpeechAct.NEED or (
        construction.act is SpeechAct.ASSIGNMENT and construction.is_tentative
    )
    end = index + (utterance.get_symbol(index) == "who")
    return bool(
        QUESTION_LEAD.search(utterance.symbols[:end]) or (is_news and MESSAGE_LEAD.search(utterance.symbols[:end]))
    )


def _is_clause_initial(utterance: Utterance, index: int) -> bool:
    """Without punctuation, a name starts a clause unless it is an object: "to March Ana to send", "ask Ana to send"."""
    if utterance.symbols[index] == NAME:
        return not is_object(utterance, index)
    return utterance.is_clause_start(index) or utterance.get_symbol(index - 1) == NAME


def _attach_passive_subject(head: Candidate) -> Candidate | None:
    """Make the subject of "the register has to be audited" the object of "audit"."""
    utterance, previous_symbol = head.utterance, head.utterance.get_symbol(head.start - 1)
    if previous_symbol in {"i", "we", "you", "he", "she", "not", ""}:
        return None
    phrases = [phrase for phrase in find_noun_phrases(utterance) if phrase.head_index < head.start]
    adjacent = [phrase for phrase in phrases if phrase.indexes.stop >= head.start]
    if not adjacent and previous_symbol in {"that", "which"} and not head.construction.implied_verb:
        adjacent = phrases[-1:]
    if adjacent:
        indexes = range(_find_subject_start(head, adjacent[0].indexes.start), min(adjacent[0].indexes.stop, head.start))
    elif previous_symbol in WORDS["object_pronoun"] | {"they"}:
        indexes = range(head.start - 1, head.start)
    else:
        return None
    return replace(head, start=indexes.start, complement=tuple(indexes))


def _find_subject_start(head: Candidate, noun_phrase_start: int) -> int:
    """Include the gerund of "booking the venue is my job"."""
    follows_gerund = has_verb_form(head.utterance, noun_phrase_start - 1, VerbForm.GERUND)
    return noun_phrase_start - (follows_gerund and head.construction.implied_verb == "handle")


def read_phrases(head: Candidate, limit: int) -> Iterator[Candidate]:
    """Yield the head's own phrase and each phrase that is coordinated with it."""
    utterance = head.utterance
    verb_index = head.verb_index
    end = find_phrase_end(utterance, verb_index, limit)
    while (next_verb_index := _find_next_verb(head, end)) is not None and next_verb_index < limit:
        next_end = find_phrase_end(utterance, next_verb_index, limit)
        if not _is_same_task(utterance.symbols[verb_index:end], utterance.symbols[next_verb_index:next_end]):
            yield _complete_phrase(head, verb_index, end)
            verb_index = next_verb_index
        end = next_end
    yield _complete_phrase(head, verb_index, end)


def _find_next_verb(head: Candidate, index: int) -> int | None:
    utterance = head.utterance
    if head.construction.verb_form is not VerbForm.GERUND:
        return find_coordinated_verb(utterance, index)
    is_coordinated = utterance.get_symbol(index) == "and" and has_verb_form(utterance, index + 1, VerbForm.GERUND)
    return index + 1 if is_coordinated else None


def _complete_phrase(head: Candidate, verb_index: int, end: int) -> Candidate:
    verb = head.verb if verb_index == head.verb_index else get_infinitive(head.utterance.tokens[verb_index].word)
    complement = (*head.complement, *range(verb_index + 1, end))
    candidate = replace(head, verb_index=verb_index, verb=verb, complement=complement, end=end)
    if head.construction.verb_form is VerbForm.PASSIVE:
        return _detach_passive_agent(candidate)
    return _attach_relative_object(candidate) if head.utterance.deadlines else candidate


def _attach_relative_object(candidate: Candidate) -> Candidate:
    """Make "the catalogue" the object of "the catalogue, which I'll send to press on Friday"."""
    if candidate.utterance.get_symbol(candidate.start - 1) != "which" or candidate.has_direct_object:
        return candidate
    phrases = (
        phrase for phrase in find_noun_phrases(candidate.utterance) if phrase.indexes.stop == candidate.start - 1
    )
    phrase = next(phrases, None)
    return replace(candidate, complement=(*phrase.indexes, *candidate.complement)) if phrase else candidate


def _detach_passive_agent(candidate: Candidate) -> Candidate:
    """Make "Legal" the subject of "the contract has to be reviewed by Legal"."""
    match = PASSIVE_AGENT.match(candidate.utterance.symbols, candidate.verb_index + 1)
    if not match:
        return candidate
    agent = range(match.groups["agent"].start, match.end)
    complement = tuple(index for index in candidate.complement if not agent.start - 1 <= index < agent.stop)
    return replace(candidate, subject=agent, complement=complement)


def _is_same_task(first: Sequence[str], second: Sequence[str]) -> bool:
    """Match "draft the letter and send it" and "call the plumber and get a quote", unless each has a deadline."""
    if DATE in first and DATE in second:
        return False
    is_purpose = first[0] in WORDS["contact_verb"] - {"write", "email"} and second[0] in WORDS["purpose_verb"]
    has_no_object = all(symbol == DATE for symbol in second[1:])
    return is_purpose or has_no_object or DEPENDENT_STEP.match(second) is not None
