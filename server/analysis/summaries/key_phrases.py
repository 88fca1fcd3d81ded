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
from analysis.text import STOP_WORDS, stem_word

MAX_PHRASE_LENGTH = 3
MAX_KEY_PHRASE_COUNT = 5
MIN_RELATIVE_SCORE = 0.2
ANNOUNCEMENT_WEIGHT = 1.5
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


@dataclass(frozen=True)
class KeyPhrase:
    phrase: Phrase
    score: float
    mention_count: int
    has_determiner: bool

    @property
    def segment_index(self) -> int:
        return self.phrase.tokens[0].segment_index


def rank_key_phrases(
    transcript: Transcript, *, weighted_lines: Sequence[tuple[float, Line]], person_names: Collection[str]
) -> list[KeyPhrase]:
    """Return phrases that share no word, best first. One that is in a line of the brief gains that line's weight."""
    name_words = {word for name in person_names for word in name.lower().split()}
    mentions: dict[StemSequence, list[Mention]] = defaultdict(list)
    for clause in transcript.clauses:
        for mention in _find_mentions(clause, name_words):
            mentions[tuple(map(stem_word, mention.phrase.words))].append(mention)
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


def _find_mentions(clause: Clause, name_words: Collection[str]) -> Iterator[Mention]:
    body = clause.body.lower_first_word() if clause.body else clause.body
    for start, end in _find_compounds(body, name_words):
        phrase = remove_final_punctuation(body[start:end])
        has_determiner = re.search(r"[DpQH][JCEGN]*$", body.shape[max(start - 3, 0) : start]) is not None
        is_announced = ANNOUNCEMENT.search(body.words[max(start - 5, 0) : start]) is not None
        # A lone name is more often a person or a misheard word than a topic.
        is_lone_name = len(phrase) == 1 and phrase.tokens[0].text.istitle() and not is_announced
        is_numbered = not has_determiner and len(phrase) == 1 and body.shape[end : end + 1] == "C"
        if is_numbered and body.words[end].isdigit():
            yield Mention(phrase + remove_final_punctuation(body[end : end + 1]), has_determiner, is_announced)
        elif phrase.subject_stems and not is_lone_name and not is_numbered:
            yield Mention(phrase, has_determiner, is_announced)


def _find_compounds(body: Phrase, name_words: Collection[str]) -> Iterator[tuple[int, int]]:
    """Yield the spans of "pest inspection" and "annual return". A compound does not cross a comma."""
    shape = "".join(
        letter if _is_topic_word(token.word) and token.word not in name_words else "-"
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
    return len(word) > 2 and word[0].isalpha() and "_" not in word and not is_excluded


def _build_key_phrase(
    mentions: Sequence[Mention], weighted_lines: Sequence[tuple[float, Line]], transcript: Transcript
) -> KeyPhrase:
    spellings = Counter(mention.phrase.text for mention in mentions)
    phrase = max((mention.phrase for mention in mentions), key=lambda phrase: spellings[phrase.text])
    line_weight = max((weight for weight, line in weighted_lines if phrase.stems <= line.phrase.stems), default=0)
    announcement_weight = ANNOUNCEMENT_WEIGHT * any(mention.is_announced for mention in mentions)
    prominence = math.log2(1 + len(mentions)) + line_weight + announcement_weight
    score = prominence * math.sqrt(transcript.sum_weights(phrase.stems)) * (COMPOUND_WEIGHT if len(phrase) > 1 else 1)
    is_passing_word = len(mentions) == len(phrase) == 1 and not announcement_weight
    is_small_talk = not line_weight and (is_passing_word or not phrase.stems.isdisjoint(transcript.small_talk_stems))
    is_misheard = transcript.has_misheard_word(phrase)

    return KeyPhrase(
        phrase, 0 if is_small_talk or is_misheard else score, len(mentions), _takes_article(phrase, mentions)
    )


def _takes_article(phrase: Phrase, mentions: Sequence[Mention]) -> bool:
    """Tell "the launch" from "speech recognition" by how the speakers used it."""
    same_form = [mention.has_determiner for mention in mentions if mention.phrase.words == phrase.words]
    return sum(same_form) >= MIN_ARTICLE_SHARE * len(same_form)
