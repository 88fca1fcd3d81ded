"""Reads what the opening of a meeting says about its name and its purpose."""

from collections.abc import Sequence

from analysis.summaries.lines import Line
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.grammar import is_whole_imperative
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.references import is_self_contained
from analysis.summaries.statements.trimming import list_prefixes, remove_final_punctuation
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import compile_pattern, contains_phrase, get_class_stems
from analysis.text import is_base_verb

OPENING_CLAUSE_COUNT = 12
LONG_OPENING_CLAUSE_COUNT = 60
HEADING_CLAUSE_COUNT = 5
EMPTY_NAME_STEMS = frozenset().union(*map(get_class_stems, ("generic_adjective", "evaluative_word", "ordinal")))

_INTRODUCTION = (
    "(welcome _{0,2} | coming) (to | at) | this is | agenda (is | will be) | here for"
    " | (start | begin | open) with? | time for"
)
_ARTICLE = "(the | our | this | today 's)? (<generic_adjective> | <ordinal>)*"
_NAME = f"{_ARTICLE} (?P<name> _{{1,3}}? <meeting_noun>+) number?"
INTRODUCED_NAME = compile_pattern(f"({_INTRODUCTION}) {_NAME}")
HEADING = compile_pattern(f"^ {_NAME} $")

_MEETING = "(this | the | today 's) _{0,2} (<meeting_noun> | session)"
_INTENTION = "(we | i) <adverb>* (will | (<intention_verb> | wanted | are going | am going) to) (try (to | and))?"
PURPOSE = compile_pattern(
    f"""(
        we are all? (here | meeting | gathered here?) today? to
      | <purpose_noun> ((of | for | in) ({_MEETING} | today) | today) (is | will be) to | today 's <purpose_noun> is to
      | (i | we) (called | set up | scheduled) {_MEETING} to | {_MEETING} is to | i am (calling | ringing) to
      | (today | (in | for | by the end of) {_MEETING}) {_INTENTION}
    ) (?P<rest> _+)"""
)


def get_opening_clauses(transcript: Transcript) -> Sequence[Clause]:
    return transcript.clauses[: LONG_OPENING_CLAUSE_COUNT if transcript.is_long else OPENING_CLAUSE_COUNT]


def find_meeting_name(transcript: Transcript) -> Phrase | None:
    """Match "Welcome to the conceptual design meeting" and "This is core developers call number 85"."""
    for clause in get_opening_clauses(transcript):
        body = clause.body
        match = INTRODUCED_NAME.search(body.words) or (
            (transcript.is_long or clause.index < HEADING_CLAUSE_COUNT) and HEADING.match(body.words)
        )
        if match and _is_name(name := remove_final_punctuation(body[match.groups["name"]])):
            return name + _find_qualifier(body[match.end :])
    return None


def find_purpose(transcript: Transcript) -> Line | None:
    """Return "choose a venue" for "We're here to choose a venue"."""
    for clause in get_opening_clauses(transcript):
        match = PURPOSE.search(clause.body.words)
        if match and not clause.is_question and is_base_verb((rest := clause.body[match.groups["rest"]]).words[0]):
            for phrase in filter(_is_purpose, list_prefixes(Phrase(rest.tokens, "V" + rest.shape[1:]))):
                return Line(phrase, clause.segment_indexes, clause, is_imperative=True)
    return None


def _is_name(name: Phrase) -> bool:
    if name.words[:2] == ("kick", "off"):
        return True
    has_subject = bool(name[:-1].stems - EMPTY_NAME_STEMS)
    return has_subject and set(name.shape[:-1]) <= set("JNEGC") and "," not in name.text


def _find_qualifier(following: Phrase) -> Phrase:
    """Return the "85" or "for Istanbul" that follows a meeting's name."""
    if following[:1].text.lstrip("#").isdigit():
        return following[:1]
    is_named_subject = following.words[:1] == ("for",) and following.shape == "IN" and following[1:].subject_stems
    return following if is_named_subject else Phrase()


def _is_purpose(phrase: Phrase) -> bool:
    has_subject = bool(phrase.subject_stems) and not contains_phrase(phrase.words, "procedure_noun")
    return has_subject and phrase.words[0] != "be" and is_self_contained(phrase) and is_whole_imperative(phrase)
