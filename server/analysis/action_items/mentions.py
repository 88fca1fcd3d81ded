"""Combines a candidate with its text, owner and deadline, and collects the mentions of one task."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import Enum, auto
from functools import cached_property
from operator import attrgetter

from analysis.action_items.candidates import Candidate, match_constructions
from analysis.action_items.constructions import WRAP_UP_CONSTRUCTIONS, SpeechAct
from analysis.action_items.detection import find_candidates
from analysis.action_items.due_dates import find_own_deadline
from analysis.action_items.exclusions import GENERIC_PHRASE, is_excluded, is_negated
from analysis.action_items.matching import TaskTerms, parse_task_terms
from analysis.action_items.meeting import Meeting
from analysis.action_items.non_work import is_inside_meeting, is_state_or_idiom
from analysis.action_items.owners import Owner, find_called_role, resolve_owner
from analysis.action_items.task_text import TaskText, write_task_text
from analysis.action_items.utterances import DeadlineMention, Utterance
from analysis.action_items.vocabulary import WORDS

MAX_MENTION_COUNT = 10


@dataclass(frozen=True)
class Mention:
    candidate: Candidate
    wording: TaskText
    owner: Owner | None
    deadline: DeadlineMention | None

    @property
    def utterance(self) -> Utterance:
        return self.candidate.utterance

    @property
    def terms(self) -> TaskTerms:
        return parse_task_terms(self.wording.text)

    @cached_property
    def specificity(self) -> tuple[bool, ...]:
        """Ranks "I'll write the notice" above "Staff need to be told", "I'll write it" and "I'll do the notice"."""
        has_stated_verb = not self.candidate.construction.implied_verb
        is_pro_verb = self.wording.is_anaphoric and GENERIC_PHRASE.match(self.candidate.symbols) is not None
        return (
            self.wording.is_complete,
            has_stated_verb and not (self.terms.has_generic_verb or is_pro_verb),
            not self.wording.is_anaphoric and (has_stated_verb or not self.is_unassigned),
            not self.wording.is_anaphoric,
            not self.is_unassigned,
            self.candidate.act is not SpeechAct.OFFER,
        )

    @property
    def is_unassigned(self) -> bool:
        return self.candidate.act in {SpeechAct.NEED, SpeechAct.OMISSION}

    @property
    def is_first_person(self) -> bool:
        return self.candidate.act in {SpeechAct.COMMITMENT, SpeechAct.OFFER}


class Status(Enum):
    TENTATIVE = auto()
    CONFIRMED = auto()
    DECLINED = auto()
    CANCELLED = auto()


@dataclass(eq=False)
class Task:
    """The state of one task while the meeting is read. `utterances` holds everything that was said about it."""

    mentions: list[Mention]
    status: Status = Status.TENTATIVE
    owner: Owner | None = None
    deadline: DeadlineMention | None = None
    utterances: list[Utterance] = field(default_factory=list)

    @property
    def main_mention(self) -> Mention:
        """The first of the most specific mentions."""
        return max(self.mentions, key=attrgetter("specificity"))

    @property
    def text(self) -> str:
        return self.main_mention.wording.text

    @property
    def is_open(self) -> bool:
        return self.status in {Status.CONFIRMED, Status.TENTATIVE}

    def add_mention(self, mention: Mention) -> None:
        """Only the first and the latest mentions are kept, so that an endlessly repeated task takes linear time."""
        self.mentions[MAX_MENTION_COUNT:] = [mention]
        self.utterances.append(mention.utterance)

    def set_owner(self, owner: Owner | None) -> None:
        """A later owner wins. A repeat of the same owner keeps the words that first named them."""
        if owner and not (self.owner and self.owner.name == owner.name and self.owner.tokens):
            self.owner = owner

    def set_deadline(self, deadline: DeadlineMention | None) -> None:
        """A later deadline wins, unless it is vague or repeats the date."""
        current_date = self.deadline.due_date if self.deadline else None
        if deadline and not (current_date and deadline.due_date in {None, current_date}):
            self.deadline = deadline


def find_mentions(meeting: Meeting, utterance: Utterance) -> list[Mention]:
    candidates = find_candidates(utterance, allows_paraphrases=not meeting.is_long)
    return [_build_mention(meeting, candidate, candidates) for candidate in candidates if not is_excluded(candidate)]


def find_wrap_up_tasks(meeting: Meeting, utterance: Utterance) -> list[Task]:
    """Read an utterance that is known to hand out work, where "And for Ana, the budget" is a task."""
    candidates = [
        candidate
        for candidate in match_constructions(utterance, WRAP_UP_CONSTRUCTIONS)
        if candidate.verb in WORDS["assignment_verb"] | {"handle"}
        and not any(is_rejected(candidate) for is_rejected in (is_state_or_idiom, is_negated, is_inside_meeting))
    ]
    mentions = (_build_mention(meeting, candidate, candidates) for candidate in candidates)
    return [
        Task(
            [mention],
            owner=mention.owner or find_called_role(meeting, mention.candidate),
            deadline=mention.deadline,
            utterances=[utterance],
        )
        for mention in mentions
    ]


def _build_mention(meeting: Meeting, candidate: Candidate, siblings: Sequence[Candidate]) -> Mention:
    wording = write_task_text(meeting, candidate)
    return Mention(candidate, wording, resolve_owner(meeting, candidate), find_own_deadline(candidate, siblings))
