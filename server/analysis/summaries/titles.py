"""Names a meeting in a few words."""

from collections.abc import Sequence

from analysis.summaries.key_phrases import KeyPhrase
from analysis.summaries.lines import Line
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern, get_class_stems
from analysis.text import capitalize_first

DEFAULT_TITLE = "Meeting notes"
MAX_TITLE_LENGTH = 44
OPENING_CLAUSE_COUNT = 40
MIN_SUBJECT_MENTION_COUNT = 10
MIN_SECOND_TOPIC_SHARE = 0.35

_INTRODUCTION = "welcome _{0,2} (to | at) | this is | here for | (start | begin | open) with? | time for"
_IS_HEADING = "^ (?= _{1,3} <meeting_noun> $)"
_ARTICLE = "(the | our | this | today 's)? (<generic_adjective> | <ordinal>)*"
MEETING_NAME = compile_pattern(f"({_INTRODUCTION} | {_IS_HEADING}) {_ARTICLE} (?P<name> _{{1,3}}? <meeting_noun>+)")


def write_title(transcript: Transcript, key_phrases: Sequence[KeyPhrase], decisions: Sequence[Line]) -> str:
    """Prefer the name that the chair gave the meeting, and else join its main topics."""
    topics = [_add_month(key_phrase.phrase, decisions) for key_phrase in key_phrases]
    if name := _find_meeting_name(transcript):
        options = [*_qualify_name(name, key_phrases), name.text]
    elif key_phrases and key_phrases[0].is_stated_subject and len(key_phrases[0].phrase) > 1:
        options = [topics[0].text]
    elif len(topics) > 1 and key_phrases[1].score >= MIN_SECOND_TOPIC_SHARE * key_phrases[0].score:
        options = [f"{topics[0].text} and {topics[1].text}", topics[0].text]
    else:
        options = [topic.text for topic in topics]
    return capitalize_first(next((option for option in options if len(option) <= MAX_TITLE_LENGTH), DEFAULT_TITLE))


def _find_meeting_name(transcript: Transcript) -> Phrase | None:
    """Match "Welcome to the conceptual design meeting"."""
    for clause in transcript.clauses[:OPENING_CLAUSE_COUNT]:
        if match := MEETING_NAME.search(clause.body.words):
            name = clause.body[match.groups["name"]]
            if (
                set(name.shape[:-1]) <= set("JNEG")
                and "," not in name.text
                and name[:-1].subject_stems - get_class_stems("ordinal")
            ):
                return name
    return None


def _qualify_name(name: Phrase, key_phrases: Sequence[KeyPhrase]) -> list[str]:
    """Offer "Remote control: kick-off meeting" when one subject runs through the meeting or the name is generic."""
    subject = max(key_phrases, key=lambda item: item.mention_count * len(item.phrase), default=None)
    if subject is None or not subject.phrase.stems.isdisjoint(name.stems):
        return []
    is_needed = len(name) <= 2 or (len(subject.phrase) > 1 and subject.mention_count >= MIN_SUBJECT_MENTION_COUNT)
    return [f"{subject.phrase.text}: {name.text}"] if is_needed else []


def _add_month(topic: Phrase, decisions: Sequence[Line]) -> Phrase:
    """Turn "launch" into "March launch" when the meeting decided to "move the launch to March"."""
    for phrase in (decision.phrase for decision in decisions if "not" not in decision.phrase.words):
        is_scheduled = phrase.words[-3:-1] in {(*topic.words, "to"), (*topic.words, "in")}
        if is_scheduled and phrase.words[-1] in WORD_CLASSES["month"]:
            return Phrase((phrase.tokens[-1]._replace(punctuation=""),), "N") + topic
    return topic
