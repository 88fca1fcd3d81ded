"""Names a meeting in a few words."""

from collections.abc import Sequence

from analysis.summaries.key_phrases import KeyPhrase
from analysis.summaries.lines import Line
from analysis.summaries.opening import find_meeting_name
from analysis.summaries.statements.phrases import Phrase, parse_phrase
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import WORD_CLASSES, contains_phrase
from analysis.text import capitalize_first

DEFAULT_TITLE = "Meeting notes"
MAX_TITLE_LENGTH = 44
MIN_SUBJECT_MENTION_COUNT = 10
MIN_SECOND_TOPIC_SHARE = 0.6
MEETING_KIND_BY_CLASS = {
    "postmortem_cue": "postmortem",
    "stand_up_cue": "stand-up",
    "committee_cue": "committee meeting",
}


def write_title(transcript: Transcript, key_phrases: Sequence[KeyPhrase], decisions: Sequence[Line]) -> str:
    """Prefer the meeting's name, then the subject that its opening states, then its main topics."""
    topics = [_add_month(key_phrase.phrase, decisions).text for key_phrase in key_phrases]
    if name := find_meeting_name(transcript) or _find_meeting_kind(transcript):
        options = [*(f"{name.text}: {subject}" for subject in _list_subjects(name, key_phrases, transcript)), name.text]
    elif _has_second_topic(key_phrases):
        options = [f"{topics[0]} and {topics[1]}", topics[0]]
    elif key_phrases and key_phrases[0].is_planned_event:
        options = [f"{topics[0]} planning", topics[0]]
    else:
        options = topics
    return capitalize_first(next((option for option in options if len(option) <= MAX_TITLE_LENGTH), DEFAULT_TITLE))


def _find_meeting_kind(transcript: Transcript) -> Phrase | None:
    """A short meeting shows its kind by its formulas: "Any blockers?", "We are quorate"."""
    for class_name, kind in () if transcript.is_long else MEETING_KIND_BY_CLASS.items():
        if any(contains_phrase(clause.spoken.words, class_name) for clause in transcript.clauses):
            return parse_phrase(kind)
    return None


def _list_subjects(name: Phrase, key_phrases: Sequence[KeyPhrase], transcript: Transcript) -> list[str]:
    """Return what tells this meeting from others of its name. In a long meeting, it must be a recurring subject."""
    if "for" in name.words:
        return []
    if transcript.is_long:
        recurring = (item for item in key_phrases if item.mention_count >= MIN_SUBJECT_MENTION_COUNT)
        key_phrases = [item for item in recurring if len(item.phrase) > 1]
    elif len(name) > 2:
        return []
    return [item.phrase.text for item in key_phrases[:1] if item.phrase.stems.isdisjoint(name.stems)]


def _has_second_topic(key_phrases: Sequence[KeyPhrase]) -> bool:
    """A topic that is stated, or far ahead of the next, is the whole title unless it is one word."""
    if len(key_phrases) < 2 or key_phrases[0].is_planned_event:
        return False
    first, second = key_phrases[:2]
    is_close = not first.is_stated_subject and second.score >= MIN_SECOND_TOPIC_SHARE * first.score
    return is_close or len(first.phrase) == 1


def _add_month(topic: Phrase, decisions: Sequence[Line]) -> Phrase:
    """Turn "launch" into "March launch" when the meeting decided to "move the launch to March"."""
    for phrase in (decision.phrase for decision in decisions if "not" not in decision.phrase.words):
        is_scheduled = phrase.words[-3:-1] in {(*topic.words, "to"), (*topic.words, "in")}
        if is_scheduled and phrase.words[-1] in WORD_CLASSES["month"]:
            return Phrase((phrase.tokens[-1]._replace(punctuation=""),), "N") + topic
    return topic
