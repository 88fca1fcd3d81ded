"""Finds who takes a task that is put to someone without being restated: "Tom, how about you?" "Go on, then"."""

from analysis.action_items.continuations import is_digression
from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Status, Task
from analysis.action_items.owners import Owner, find_addressee, get_speaker_owner
from analysis.action_items.responses import Reply, classify_reply
from analysis.action_items.utterances import Utterance, get_reply
from analysis.action_items.vocabulary import compile_pattern

ELLIPTICAL_REQUEST = """((what | how) about you? | (can | could | would | will) you mind? | you | over to you
    | i am looking at you | (is (that | this) | that is)? (one | something) (for you | you (can | could) _)
    | are you (<willing> | up for (it | that)) | how are you fixed | any chance | fancy it)"""
REDIRECTION = compile_pattern(
    f"(?= _* NAME) <opener>* (NAME+ | NAME* {ELLIPTICAL_REQUEST} NAME*) (then | instead | please | maybe)?"
)
CALL_FOR_VOLUNTEER = compile_pattern("<opener>* (any (takers | volunteers | offers) | volunteers | <someone>)")


def find_redirected_owner(meeting: Meeting, task: Task, utterance: Utterance) -> Owner | None:
    """Return whoever accepts when `utterance` offers them a declined or ownerless task."""
    is_unclaimed = task.status is Status.DECLINED or (task.status is Status.CONFIRMED and not task.owner)
    reply = get_reply(meeting.utterances, utterance) if is_unclaimed else []
    if not reply:
        return None
    answer = classify_reply(reply)
    if CALL_FOR_VOLUNTEER.fullmatch(utterance.symbols):
        return get_speaker_owner(meeting, reply[0].speaker) if answer is Reply.COMMITMENT else None
    # "Tom?" "Yeah, so the budget is fine" only starts the next report.
    is_accepted = answer is Reply.COMMITMENT or (
        answer is Reply.AGREEMENT and not any(is_digression(task, other) for other in reply)
    )
    return find_addressee(meeting, utterance, 0) if is_accepted and REDIRECTION.fullmatch(utterance.symbols) else None
