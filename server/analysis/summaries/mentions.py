"""Finds each mention of a noun phrase that could name a topic."""

import re
from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache

from analysis.summaries.lines import Line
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
OPENING_STEM_COUNT = 6
COMPOUND_PATTERN = re.compile(r"J?N+")
ANNOUNCEMENT = compile_pattern("<topic_cue> (<determiner> | _ 's)? <generic_adjective>? $")


@dataclass(frozen=True)
class Mention:
    phrase: Phrase
    has_determiner: bool
    is_announced: bool
    is_in_opening: bool


def group_mentions(transcript: Transcript, lines: Sequence[Line], person_names: Collection[str]) -> list[list[Mention]]:
    """Return the mentions of each phrase. The verb of a task or decision in `lines` is never taken for a noun."""
    name_words = {word for name in person_names for word in name.lower().split()}
    verbs_by_segment: dict[int, set[str]] = defaultdict(set)
    for line in lines:
        for segment_index in line.segment_indexes if line.is_imperative else ():
            verbs_by_segment[segment_index].update(line.phrase.words[:1])
    groups = defaultdict(list)
    spoken_stem_count = 0
    for clause in _skip_icebreakers(transcript):
        if "N" in clause.body.shape:
            excluded_words = name_words | verbs_by_segment[clause.segment_indexes[0]]
            is_in_opening = spoken_stem_count <= OPENING_STEM_COUNT
            for mention in _find_mentions(clause, transcript, excluded_words, is_in_opening):
                groups[tuple(map(stem_word, mention.phrase.words))].append(mention)
        spoken_stem_count += len(clause.body.stems - transcript.small_talk_stems)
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


def _find_mentions(
    clause: Clause, transcript: Transcript, excluded_words: Collection[str], is_in_opening: bool
) -> Iterator[Mention]:
    body = clause.body.lower_first_word() if clause.body else clause.body
    for start, end in _find_compounds(body, excluded_words):
        phrase = remove_final_punctuation(body[start:end])
        has_determiner = re.search(r"[DpQH][JCEGN]*$", body.shape[max(start - 3, 0) : start]) is not None
        is_announced = ANNOUNCEMENT.search(body.words[max(start - MAX_CUE_LENGTH, 0) : start]) is not None
        # A lone name is more often a person or a misheard word than a topic.
        is_lone_name = len(phrase) == 1 and phrase.tokens[0].text.istitle() and not is_announced
        is_numbered = not has_determiner and len(phrase) == 1 and body.shape[end : end + 1] == "C"
        is_announced = is_announced or (end == len(body) and _is_heading(clause, transcript))
        if is_numbered and body.words[end].isdigit():
            yield Mention(
                phrase + remove_final_punctuation(body[end : end + 1]), has_determiner, is_announced, is_in_opening
            )
        elif phrase.subject_stems and not is_lone_name and not is_numbered:
            yield Mention(phrase, has_determiner, is_announced, is_in_opening)


def _is_heading(clause: Clause, transcript: Transcript) -> bool:
    """Match the chair's "Now, the van.", which answers no question and names something that comes up again."""
    if clause.speaker != transcript.clauses[0].speaker or not re.fullmatch(r"D?J?N{1,3}", clause.body.shape):
        return False
    is_answer = any(other.is_question for other in transcript.get_preceding_clauses(clause, 1))
    is_echo = any(
        other.body.stems & clause.body.stems for other in transcript.get_preceding_clauses(clause, ECHO_CLAUSE_COUNT)
    )
    is_discussed = any(transcript.stem_counts[stem] > 1 for stem in clause.body.stems)
    return is_discussed and not (is_answer or is_echo)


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
