"""Stage 9: keeps the tasks that a person would have written down."""

from collections.abc import Sequence

from analysis.action_items.constructions import IMPERATIVE
from analysis.action_items.garbling import is_garbled
from analysis.action_items.long_meetings import select_long_meeting_tasks
from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Status, Task
from analysis.action_items.vocabulary import WORDS


def select_tasks(meeting: Meeting, tasks: Sequence[Task]) -> list[Task]:
    tasks = [task for task in tasks if task.main_mention.wording.is_complete]
    if is_garbled([token for utterance in meeting.utterances for token in utterance.tokens]):
        tasks = [task for task in tasks if not is_weakly_stated(task)]
    if meeting.is_long:
        return select_long_meeting_tasks(meeting, tasks)
    return [task for task in tasks if task.status is Status.CONFIRMED]


def is_weakly_stated(task: Task) -> bool:
    """Misheard words often form an undated imperative, an unusual verb or a pronoun by chance."""
    mention = task.main_mention
    is_unusual = mention.candidate.construction is IMPERATIVE or mention.candidate.verb not in WORDS["work_verb"]
    return not task.deadline and (is_unusual or mention.wording.is_anaphoric)
