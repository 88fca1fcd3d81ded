"""Stage 4: follows each task across turns, through acceptance, refusal, reassignment, correction and cancellation."""

from collections.abc import Sequence

from analysis.action_items.cancellations import find_cancelled_tasks
from analysis.action_items.confirmation import is_clear_request, is_confirmed
from analysis.action_items.constructions import SpeechAct
from analysis.action_items.continuations import (
    continues_task,
    is_additional,
    is_answer,
    is_aside,
    is_in_focus,
    is_settled,
)
from analysis.action_items.due_dates import find_earlier_deadline
from analysis.action_items.later_deadlines import is_deadline_of_task, list_dated_tasks
from analysis.action_items.matching import find_same_task
from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Mention, Status, Task, find_mentions
from analysis.action_items.owners import get_speaker_owner, join_owners, resolve_subject
from analysis.action_items.redirections import find_redirected_owner
from analysis.action_items.responses import (
    Reply,
    classify_reply,
    find_handover,
    is_admission,
)
from analysis.action_items.revisions import can_revise, find_revisions
from analysis.action_items.utterances import DeadlineMention, Utterance, get_reply
from analysis.action_items.verb_forms import is_work_verb

# Only this many of the latest tasks can be repeated or revised, which keeps the time linear.
MAX_OPEN_TASK_COUNT = 60


def track_tasks(meeting: Meeting) -> list[Task]:
    """Return every task that was raised, with its status at the end of the meeting, in order of first mention."""
    tracker = TaskTracker(meeting)
    for utterance in meeting.utterances:
        tracker.read_utterance(utterance)
    return tracker.tasks


class TaskTracker:
    """`focus` holds the tasks that "it" or a bare "Will do" refers to: those of the last sentence that had any."""

    def __init__(self, meeting: Meeting) -> None:
        self.meeting = meeting
        self.tasks: list[Task] = []
        self.focus: list[Task] = []

    def read_utterance(self, utterance: Utterance) -> None:
        self.focus = [task for task in self.focus if is_in_focus(self.meeting, task, utterance)]
        mentions = find_mentions(self.meeting, utterance)
        first_start = mentions[0].candidate.start if mentions else len(utterance.tokens)
        self._apply_reply(utterance)
        self._apply_cancellation(utterance, range(first_start + 1))
        self._apply_handover(utterance)
        self._apply_redirection(utterance)
        revised_deadlines = self._apply_revisions(utterance, mentions)
        free_deadlines = [
            deadline
            for deadline in utterance.deadlines
            if deadline not in revised_deadlines and not any(_has_deadline(mention, deadline) for mention in mentions)
        ]
        if mentions:
            self._add_mentions(mentions)
            self._apply_cancellation(utterance, range(mentions[-1].candidate.end, len(utterance.tokens)))
        for deadline in free_deadlines:
            self._apply_deadline(utterance, deadline)

    @property
    def _open_tasks(self) -> list[Task]:
        return self.tasks[-MAX_OPEN_TASK_COUNT:]

    def _add_mentions(self, mentions: Sequence[Mention]) -> None:
        """Add one utterance's mentions. A pronoun refers to an earlier one of them rather than to the old focus."""
        tasks: list[Task] = []
        for mention in mentions:
            own_focus = [
                task
                for task in tasks
                if not is_aside(task) and task.mentions[-1].candidate.start != mention.candidate.start
            ]
            tasks += [task for task in self._add_mention(mention, own_focus or self.focus) if task not in tasks]
        if not self.focus or not all(map(is_aside, tasks)):
            self.focus = tasks

    def _add_mention(self, mention: Mention, focus: Sequence[Task]) -> list[Task]:
        """Add the mention to the tasks that it continues or repeats, or start a task."""
        tasks = [task for task in self._find_mentioned_tasks(mention, focus) if not is_additional(task, mention)]
        if not tasks:
            tasks = [Task(mentions=[])]
            self.tasks += tasks
        earlier_deadline = find_earlier_deadline(self.meeting.utterances, mention.candidate, mention.terms.stems)
        is_taken = any(task.deadline is earlier_deadline for task in focus)
        for task in tasks:
            if is_confirmed(self.meeting, task, mention):
                task.status = Status.CONFIRMED
            self._update_owner(task, mention)
            task.set_deadline(mention.deadline or task.deadline or (None if is_taken else earlier_deadline))
            task.add_mention(mention)
        return tasks

    def _find_mentioned_tasks(self, mention: Mention, focus: Sequence[Task]) -> list[Task]:
        continued = [task for task in focus if continues_task(task, mention)]
        if continued and mention.wording.is_anaphoric:
            same_verb = [task for task in continued if task.main_mention.terms.verb == mention.terms.verb]
            return same_verb or [task for task in continued if is_answer(task, mention)] or continued
        open_tasks = self._open_tasks
        index = find_same_task(mention.wording.text, [task.text for task in open_tasks])
        return continued[-1:] if index is None else [open_tasks[index]]

    def _update_owner(self, task: Task, mention: Mention) -> None:
        """One of several owners who says "I'll do mine tonight" does not take the task from the others."""
        is_shared = task.owner is not None and (task.owner.name == "Everyone" or " and " in task.owner.name)
        if mention.candidate.verb == "help" and task.owner:
            task.set_owner(join_owners([task.owner, mention.owner]))
        elif not (is_shared and mention.is_first_person):
            task.set_owner(mention.owner)

    def _apply_reply(self, utterance: Utterance) -> None:
        """Apply "Will do" or "I can't" to the requests, offers and proposals that it answers."""
        for task in self.focus:
            mention = task.mentions[-1]
            reply = get_reply(self.meeting.utterances, mention.utterance)
            if not reply or reply[0] is not utterance or task.status is Status.CANCELLED:
                continue
            answer = classify_reply(reply)
            if mention.candidate.act is SpeechAct.REQUEST:
                self._answer_request(task, utterance, answer)
            elif mention.candidate.act in {SpeechAct.OFFER, SpeechAct.NEED}:
                self._answer_proposal(task, utterance, answer)
            elif mention.is_unassigned and is_admission(utterance, is_asked=mention.utterance.is_question):
                task.status = Status.DECLINED
                task.utterances.append(utterance)

    def _answer_request(self, task: Task, utterance: Utterance, answer: Reply) -> None:
        request = task.mentions[-1]
        if answer is Reply.REFUSAL:
            # "Can you do it sooner?" "No." leaves an earlier commitment standing.
            if not any(mention.is_first_person for mention in task.mentions):
                task.status, task.owner = Status.DECLINED, None
        elif not request.owner and (not task.owner or answer is Reply.COMMITMENT):
            task.set_owner(get_speaker_owner(self.meeting, utterance.speaker))
        if answer is Reply.COMMITMENT or (answer is Reply.AGREEMENT and is_clear_request(request)):
            task.status = Status.CONFIRMED
        if answer is not Reply.OTHER:
            task.utterances.append(utterance)

    def _answer_proposal(self, task: Task, utterance: Utterance, answer: Reply) -> None:
        proposal = task.mentions[-1]
        if answer is Reply.OTHER:
            return
        task.utterances.append(utterance)
        is_open_question = proposal.candidate.construction.name in {"open_future", "open_question"}
        is_accepted = answer is Reply.COMMITMENT or (answer is Reply.AGREEMENT and not is_open_question)
        if is_accepted and is_work_verb(proposal.candidate.verb):
            task.status = Status.CONFIRMED
        elif answer is Reply.REFUSAL and len(task.mentions) == 1 and proposal.candidate.construction.is_tentative:
            task.status = Status.CANCELLED
        if answer is Reply.COMMITMENT and not task.owner and proposal.utterance.is_question:
            task.set_owner(get_speaker_owner(self.meeting, utterance.speaker))

    def _apply_handover(self, utterance: Utterance) -> None:
        is_asked = any(task.mentions[-1].is_unassigned and task.utterances[-1].is_question for task in self.focus)
        indexes = find_handover(utterance, is_asked=is_asked) if self.focus else None
        owner = resolve_subject(self.meeting, utterance, indexes) if indexes else None
        for task in self.focus if owner else []:
            if is_settled(self.meeting, task, utterance):
                continue
            task.set_owner(owner)
            task.status = Status.CONFIRMED
            task.utterances.append(utterance)

    def _apply_redirection(self, utterance: Utterance) -> None:
        for task in self.focus:
            if owner := find_redirected_owner(self.meeting, task, utterance):
                task.status, task.owner = Status.CONFIRMED, owner
                task.utterances += [utterance, get_reply(self.meeting.utterances, utterance)[0]]

    def _apply_cancellation(self, utterance: Utterance, indexes: range) -> None:
        tasks = find_cancelled_tasks(self.meeting, utterance, indexes, focus=self.focus, tasks=self._open_tasks)
        for task in tasks:
            task.status = Status.CANCELLED
            task.utterances.append(utterance)
        self.focus = tasks or self.focus

    def _apply_revisions(self, utterance: Utterance, mentions: Sequence[Mention]) -> list[DeadlineMention | None]:
        """Apply "the report slips to Tuesday", and return the deadlines that this used."""
        if not can_revise(utterance):
            return []
        tasks = [task for task in self._open_tasks if task.status is Status.CONFIRMED]
        mentioned_tokens = {
            token for mention in mentions for token in utterance.get_tokens(mention.candidate.complement)
        }
        deadlines = []
        for revision in find_revisions(self.meeting, utterance, [task.text for task in tasks]):
            if mentioned_tokens.isdisjoint(revision.tokens):
                task = tasks[revision.task_index]
                task.set_owner(revision.owner)
                task.set_deadline(revision.deadline)
                task.utterances.append(utterance)
                deadlines.append(revision.deadline)
                self.focus = [task]
        return deadlines

    def _apply_deadline(self, utterance: Utterance, deadline: DeadlineMention) -> None:
        """Apply a date that stands outside any task's phrase: "By Thursday. No, make it Wednesday"."""
        for task in list_dated_tasks(self.focus, utterance):
            if not is_deadline_of_task(self.meeting, task, utterance, deadline):
                continue
            mention = task.mentions[-1]
            if task.status is Status.DECLINED and mention.candidate.act in {SpeechAct.REQUEST, SpeechAct.OMISSION}:
                # "Not by Friday. Monday works." accepts the request with another date.
                task.set_owner(mention.owner or get_speaker_owner(self.meeting, task.utterances[-1].speaker))
                task.status = Status.CONFIRMED
            elif task.status is Status.TENTATIVE and (task.owner or mention.candidate.act is SpeechAct.REQUEST):
                task.status = Status.CONFIRMED
            task.set_deadline(deadline)
            task.utterances.append(utterance)


def _has_deadline(mention: Mention, deadline: DeadlineMention) -> bool:
    return deadline is mention.deadline or mention.candidate.start <= deadline.indexes.start < mention.candidate.end
