"""Finds each mention of a noun phrase that could name a topic."""

import re
from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache

from analysis.summaries.lines import Line
from analysis.summaries.opening import OPENING_CLAUSE_COUNT
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.trimming import remove_final_punctuation
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES, compile_pattern
from analysis.text import STOP_WORDS, stem_word
from analysis.text.lexicon import WORD_CACHE_SIZE

MAX_PHRASE_LENGTH = 3
ECHO_CLAUSE_COUNT = 4
MAX_CUE_LENGTH = 7
ICEBREAKER_RADIUS = 20
HEADING_MARKERS = frozenset({"so", "right", "now", "next", "first"})
COMPOUND_PATTERN = re.compile(r"J?N+")
_MODIFIERS = "(<determiner> | _ 's)? <generic_adjective>? $"
SUBJECT_CUE = compile_pattern(f"<subject_cue> {_MODIFIERS}")
TOPIC_CUE = compile_pattern(f"(<subject_cue> | <topic_cue>) {_MODIFIERS}")
DATED_EVENT = compile_pattern("<event_noun> (is | 's) (on | in)? (the _ of?)? <month>")


@dataclass(frozen=True)
class Mention:
    phrase: Phrase
    has_determiner: bool
    is_announced: bool
    is_stated_subject: bool
    is_planned_event: bool


def group_mentions(transcript: Transcript, lines: Sequence[Line], person_names: Collection[str]) -> list[list[Mention]]:
    """Return the mentions of each phrase. The verb of a task or decision in `lines` is never taken for a noun."""
    name_words = {word for name in person_names for word in name.lower().split()}
    verbs_by_segment: dict[int, set[str]] = defaultdict(set)
    for line in lines:
        for segment_index in line.segment_indexes if line.is_imperative else ():
            verbs_by_segment[segment_index].update(line.phrase.words[:1])
    groups = defaultdict(list)
    for clause in _skip_icebreakers(transcript):
        if "N" in clause.body.shape:
            for mention in _find_mentions(clause, transcript, name_words | verbs_by_segment[clause.segment_indexes[0]]):
                groups[tuple(map(stem_word, mention.phrase.words))].append(mention)
    return list(groups.values())


def _skip_icebreakers(transcript: Transcript) -> Sequence[Clause]:
    """A round of "What's your favourite animal?" in a long meeting repeats its nouns as often as a real topic."""
    indexes = [
        clause.index
        for clause in transcript.clauses
        if transcript.is_long and not WORD_CLASSES["icebreaker_word"].isdisjoint(clause.body.words)
    ]
    skipped = {index + offset for index in indexes for offset in range(-ICEBREAKER_RADIUS, ICEBREAKER_RADIUS)}
    return [clause for clause in transcript.clauses if clause.index not in skipped] or transcript.clauses


def _find_mentions(clause: Clause, transcript: Transcript, excluded_words: Collection[str]) -> Iterator[Mention]:
    body = clause.body.lower_first_word()
    is_in_opening = clause.index < OPENING_CLAUSE_COUNT
    for start, end in _find_compounds(body, excluded_words):
        phrase = remove_final_punctuation(body[start:end])
        cue_words = body.words[max(start - MAX_CUE_LENGTH, 0) : start]
        has_determiner = re.search(r"[DpQH][JCEGN]*$", body.shape[max(start - 3, 0) : start]) is not None
        is_planned_event = is_in_opening and DATED_EVENT.match(body.words, end - 1) is not None
        is_stated_subject = is_planned_event or (is_in_opening and SUBJECT_CUE.search(cue_words) is not None)
        is_announced = is_stated_subject or TOPIC_CUE.search(cue_words) is not None
        # A lone name is more often a person or a misheard word than a topic.
        is_lone_name = len(phrase) == 1 and phrase.tokens[0].text.istitle() and not is_announced
        is_announced = is_announced or (end == len(body) and _is_heading(clause, transcript))
        if not has_determiner and len(phrase) == 1 and body.shape[end : end + 1] == "C":
            phrase += remove_final_punctuation(body[end : end + 1])
            is_topic = body.words[end].isdigit()
        else:
            is_topic = bool(phrase.subject_stems) and not is_lone_name
        if is_topic:
            yield Mention(phrase, has_determiner, is_announced, is_stated_subject, is_planned_event)


def _is_heading(clause: Clause, transcript: Transcript) -> bool:
    """Match the chair's "Now, the van.", which answers no question and repeats nothing."""
    if clause.speaker != transcript.clauses[0].speaker or not re.fullmatch(r"D?J?N{1,3}", clause.body.shape):
        return False
    is_answer = any(other.is_question for other in transcript.get_preceding_clauses(clause, 1))
    is_echo = any(
        other.body.stems & clause.body.stems for other in transcript.get_preceding_clauses(clause, ECHO_CLAUSE_COUNT)
    )
    is_discussed = any(transcript.stem_counts[stem] > 1 for stem in clause.body.stems)
    is_introduced = not HEADING_MARKERS.isdisjoint(clause.opening) and len(clause.body) > 1
    return (is_discussed or is_introduced) and not (is_answer or is_echo)


def _find_compounds(body: Phrase, excluded_words: Collection[str]) -> Iterator[tuple[int, int]]:
    """Yield the spans of "pest inspection" and "annual return". A compound does not cross a comma."""
    shape = "".join(
        letter if _is_topic_word(token.word) and token.word not in excluded_words else "-"
        for token, letter in zip(body.tokens, body.shape, strict=True)
    )
    start = 0
    for end in (index + 1 for index, token in enumerate(body.tokens) if token.punctuation or index + 1 == len(body)):
        for match in COMPOUND_PATTERN.finditer(shape, start, end):
            if len(match.group().lstrip("J")) <= MAX_PHRASE_LENGTH:
                yield max(match.start(), match.end() - MAX_PHRASE_LENGTH), match.end()
        start = end


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _is_topic_word(word: str) -> bool:
    excluded_classes = ("generic_adjective", "vague_word", "ordinal", "profanity", "empty_noun")
    is_excluded = (
        word in STOP_WORDS or word in TIME_WORDS or any(word in WORD_CLASSES[name] for name in excluded_classes)
    )
    return (len(word) > 2 or word[-1].isdigit()) and word[0].isalpha() and "_" not in word and not is_excluded
