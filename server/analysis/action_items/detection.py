"""Stage 3: finds the phrases of one utterance that may state a task."""

from collections.abc import Iterator, Sequence

from analysis.action_items.candidates import Candidate, build_head, match_constructions, read_phrases
from analysis.action_items.constructions import (
    CONSTRUCTIONS,
    DATED_WORK,
    IMPERATIVE,
    NAMED_DATED_WORK,
    OWN_DATED_WORK,
    PARAPHRASES,
    VerbForm,
)
from analysis.action_items.dated_verbs import find_dated_verb
from analysis.action_items.non_work import is_state_or_idiom
from analysis.action_items.utterances import Utterance
from analysis.action_items.verb_forms import get_infinitive, is_work_verb
from analysis.action_items.verb_phrases import (
    starts_command,
)
from analysis.action_items.vocabulary import DATE, NAME, compile_pattern
from analysis.action_items.vocatives import is_object
from analysis.text import Token, is_base_verb

# Without a deadline, an infinitive construction that needs one still ends the phrase before it.
UNDATED_CONSTRUCTIONS = tuple(
    construction
    for construction in CONSTRUCTIONS
    if not construction.needs_deadline or construction.verb_form is VerbForm.INFINITIVE
)
UNMARKED_IMPERATIVE = compile_pattern(
    "<frequent_task_verb> <particle>? (the | a | an | NAME | him | them) _{0,10} DATE"
)


def find_candidates(utterance: Utterance, *, allows_paraphrases: bool = True) -> list[Candidate]:
    """Return one candidate for each task verb, in order. "I'll print the flyers and book the hall" has two."""
    if len(utterance.tokens) == 1 or not (utterance.deadlines or any(map(_can_be_verb, utterance.tokens))):
        return []
    candidates = match_constructions(utterance, CONSTRUCTIONS if utterance.deadlines else UNDATED_CONSTRUCTIONS)
    candidates += list(_find_imperatives(utterance, candidates))
    if allows_paraphrases:
        candidates += _find_paraphrases(utterance, candidates)
    candidates += list(_find_dated_work(utterance, candidates))
    return sorted(candidates, key=lambda candidate: candidate.verb_index)


def _can_be_verb(token: Token) -> bool:
    return token.tag in {"MD", "POS"} or (token.tag != "UH" and is_base_verb(get_infinitive(token.word)))


def _find_imperatives(utterance: Utterance, candidates: Sequence[Candidate]) -> Iterator[Candidate]:
    """Match "Email the contract today" at each clause start that no other candidate covers."""
    covered = _get_covered_indexes(candidates)
    for start in range(len(utterance.tokens)):
        if start in covered or not _can_start_imperative(utterance, start):
            continue
        match = IMPERATIVE.pattern.match(utterance.symbols, start)
        head = build_head(utterance, IMPERATIVE, match) if match else None
        if head and head.verb_index not in covered and starts_command(utterance, head.verb_index):
            limit = min((index for index in covered if index > head.verb_index), default=len(utterance.tokens))
            for candidate in read_phrases(head, limit):
                covered.update(range(start, candidate.end))
                yield candidate


def _can_start_imperative(utterance: Utterance, index: int) -> bool:
    """An "and" inside a sentence starts none: in "they come in and check the stock" the verb has a subject."""
    if index == 0 or utterance.symbols[index] in {"so", "anyway", "okay"} or _is_unmarked_imperative(utterance, index):
        return True
    if utterance.symbols[index] == NAME:
        return not is_object(utterance, index)
    return bool(utterance.tokens[index - 1].punctuation) and utterance.symbols[index] not in {"and", "then", "but"}


def _is_unmarked_imperative(utterance: Utterance, index: int) -> bool:
    """Match "it's my own fault invoice the brewery today", where the punctuation before the verb is lost."""
    can_end_clause = utterance.get_tag(index - 1) in {"NN", "JJ", "VBN", "UH", DATE}
    return can_end_clause and UNMARKED_IMPERATIVE.match(utterance.symbols, index) is not None


def _find_paraphrases(utterance: Utterance, candidates: Sequence[Candidate]) -> list[Candidate]:
    """Match "I" or "you", any idiom, and a verb of work with its object, where no other candidate states work."""
    covered = _get_covered_indexes(
        [candidate for candidate in candidates if is_work_verb(candidate.verb) and not is_state_or_idiom(candidate)]
    )
    return [
        candidate
        for candidate in match_constructions(utterance, PARAPHRASES)
        if candidate.states_work and candidate.has_direct_object
        if covered.isdisjoint(range(candidate.start, candidate.end))
    ]


def _find_dated_work(utterance: Utterance, candidates: Sequence[Candidate]) -> Iterator[Candidate]:
    """Match a verb of work, its object and a deadline, whatever stands before them."""
    covered = _get_covered_indexes([candidate for candidate in candidates if is_work_verb(candidate.verb)])
    for deadline in utterance.deadlines:
        verb_index = find_dated_verb(utterance, deadline) if deadline.due_date else None
        if verb_index is None or not covered.isdisjoint(range(verb_index, deadline.indexes.stop)):
            continue
        head = _build_dated_head(utterance, verb_index)
        phrases = list(read_phrases(head, deadline.indexes.stop))
        if phrases[-1].end > deadline.indexes.start:
            covered.update(range(head.start, deadline.indexes.stop))
            yield from phrases


def _build_dated_head(utterance: Utterance, verb_index: int) -> Candidate:
    """The subject is an "I" or a name shortly before `verb_index`, if there is one."""
    verb = get_infinitive(utterance.symbols[verb_index])
    for construction in (OWN_DATED_WORK, NAMED_DATED_WORK):
        if match := construction.pattern.search(utterance.symbols[:verb_index]):
            subject = range(match.start, match.groups["subject"].stop)
            return Candidate(utterance, construction, match.start, subject, verb_index, verb)
    return Candidate(utterance, DATED_WORK, verb_index, range(0), verb_index, verb)


def _get_covered_indexes(candidates: Sequence[Candidate]) -> set[int]:
    return {index for candidate in candidates for index in range(candidate.start, candidate.end)}
