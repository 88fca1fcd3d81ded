"""Finds the noun phrases that name what a meeting was about."""

import math
import re
from collections import Counter, defaultdict
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass

from analysis.summaries.lines import Line
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.trimming import remove_final_punctuation
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES, compile_pattern
from analysis.text import STOP_WORDS, get_lemma, stem_word

MAX_PHRASE_LENGTH = 3
MAX_KEY_PHRASE_COUNT = 5
MIN_MENTION_COUNT = 2
MINOR_ROLE_SHARE = 0.5
ICEBREAKER_RADIUS = 20
MIN_RELATIVE_SCORE = 0.2
ANNOUNCEMENT_WEIGHT = 2.0
OPENING_WEIGHT = 3.0
OPENING_STEM_COUNT = 6
RECURRENCE_WEIGHT = 0.6
COMPOUND_WEIGHT = 1.3
MIN_ARTICLE_SHARE = 0.4
COMPOUND_PATTERN = re.compile(r"J?N+")
ANNOUNCEMENT = compile_pattern("<topic_cue> <determiner>? <generic_adjective>? $")

StemSequence = tuple[str, ...]


@dataclass(frozen=True)
class Mention:
    phrase: Phrase
    has_determiner: bool
    is_announced: bool
    is_in_opening: bool


@dataclass(frozen=True)
class KeyPhrase:
    """`is_stated_subject` marks the topic of an opening such as "Today we're talking about the redesign"."""

    phrase: Phrase
    score: float
    mention_count: int
    has_determiner: bool
    is_stated_subject: bool

    @property
    def segment_index(self) -> int:
        return self.phrase.tokens[0].segment_index


def rank_key_phrases(
    transcript: Transcript, *, weighted_lines: Sequence[tuple[float, Line]], person_names: Collection[str]
) -> list[KeyPhrase]:
    """Return phrases that share no word, best first. One that is in a line of the brief gains that line's weight."""
    name_words = {word for name in person_names for word in name.lower().split()}
    verbs: dict[int, set[str]] = defaultdict(set)
    for _, line in weighted_lines:
        for segment_index in line.segment_indexes if line.is_imperative else ():
            verbs[segment_index].update(line.phrase.words[:1])
    mentions: dict[StemSequence, list[Mention]] = defaultdict(list)
    spoken_stem_count = 0
    for clause in _skip_icebreakers(transcript):
        excluded_words = name_words | verbs[clause.segment_indexes[0]]
        for mention in _find_mentions(clause, transcript, excluded_words, spoken_stem_count <= OPENING_STEM_COUNT):
            mentions[tuple(map(stem_word, mention.phrase.words))].append(mention)
        spoken_stem_count += len(clause.body.stems - transcript.small_talk_stems)
    candidates = [_build_key_phrase(group, weighted_lines, transcript) for group in mentions.values()]
    selected: list[KeyPhrase] = []
    for candidate in sorted(candidates, key=lambda candidate: -candidate.score):
        min_score = MIN_RELATIVE_SCORE * selected[-1].score if selected else 0
        if candidate.score > min_score and all(
            candidate.phrase.stems.isdisjoint(other.phrase.stems) for other in selected
        ):
            selected.append(candidate)
        if len(selected) == MAX_KEY_PHRASE_COUNT:
            break
    return selected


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
        is_announced = ANNOUNCEMENT.search(body.words[max(start - 7, 0) : start]) is not None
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
    """Match the chair's "Now, the van.", which answers no question and is followed by more."""
    if clause.speaker != transcript.clauses[0].speaker or not re.fullmatch(r"D?J?N{1,3}", clause.body.shape):
        return False
    is_answer = any(other.is_question for other in transcript.get_preceding_clauses(clause, 1))
    is_echo = any(other.body.stems & clause.body.stems for other in transcript.get_preceding_clauses(clause, 4))
    return not (is_answer or is_echo) and len(transcript.get_following_clauses(clause, 3)) == 3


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


def _is_topic_word(word: str) -> bool:
    excluded_classes = ("generic_adjective", "vague_word", "ordinal", "profanity", "empty_noun")
    is_excluded = (
        word in STOP_WORDS or word in TIME_WORDS or any(word in WORD_CLASSES[name] for name in excluded_classes)
    )
    return (len(word) > 2 or word[-1].isdigit()) and word[0].isalpha() and "_" not in word and not is_excluded


def _build_key_phrase(
    mentions: Sequence[Mention], weighted_lines: Sequence[tuple[float, Line]], transcript: Transcript
) -> KeyPhrase:
    spellings = Counter(mention.phrase.text for mention in mentions)
    phrase = max((mention.phrase for mention in mentions), key=lambda phrase: spellings[phrase.text])
    line_weight = max((weight * _get_share(phrase, line) for weight, line in weighted_lines), default=0)
    is_announced = any(mention.is_announced for mention in mentions)
    is_stated_subject = mentions[0].is_announced and mentions[0].is_in_opening
    recurrence_count = transcript.stem_counts[stem_word(phrase.words[-1])]
    prominence = (
        math.log2(1 + len(mentions))
        + line_weight
        + ANNOUNCEMENT_WEIGHT * is_announced
        + OPENING_WEIGHT * is_stated_subject
        + RECURRENCE_WEIGHT * (recurrence_count > 1)
    )
    score = prominence * math.sqrt(transcript.sum_weights(phrase.stems)) * (COMPOUND_WEIGHT if len(phrase) > 1 else 1)
    is_passing = not is_announced and (recurrence_count if len(phrase) > 1 else len(mentions)) < MIN_MENTION_COUNT
    is_aside = not line_weight and (is_passing or not phrase.stems.isdisjoint(transcript.small_talk_stems))
    is_topic = not is_aside and _can_name_topic(phrase, transcript)
    return KeyPhrase(phrase, score * is_topic, len(mentions), _takes_article(phrase, mentions), is_stated_subject)


def _get_share(phrase: Phrase, line: Line) -> float:
    """The line "Post the old strings to the string maker" is about the strings more than about the string maker."""
    if not phrase.stems <= line.phrase.stems:
        return 0.0
    return 1.0 if stem_word(phrase.words[-1]) in line.claim.subject else MINOR_ROLE_SHARE * (len(phrase) > 1)


def _can_name_topic(phrase: Phrase, transcript: Transcript) -> bool:
    """Reject a role ("the owner"), a bare attribute ("the colour") and a misheard word."""
    head = get_lemma(phrase.words[-1], "NOUN")
    is_vague = len(phrase) == 1 and any(
        head in WORD_CLASSES[name] for name in ("person_noun", "attribute_noun", "procedure_noun", "meeting_noun")
    )
    is_role = transcript.is_long and head in WORD_CLASSES["person_noun"]
    return not (is_vague or is_role or transcript.has_misheard_word(phrase))


def _takes_article(phrase: Phrase, mentions: Sequence[Mention]) -> bool:
    """Tell "the launch" from "speech recognition" by how the speakers used it."""
    same_form = [mention.has_determiner for mention in mentions if mention.phrase.words == phrase.words]
    return sum(same_form) >= MIN_ARTICLE_SHARE * len(same_form)
