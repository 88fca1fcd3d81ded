"""Ranks the noun phrases that name what a meeting was about."""

import math
from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass

from analysis.summaries.lines import Line
from analysis.summaries.mentions import Mention, group_mentions
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import WORD_CLASSES
from analysis.text import get_lemma, get_zipf_frequency, stem_word

MAX_KEY_PHRASE_COUNT = 5
MIN_MENTION_COUNT = 2
MAX_RECURRENCE_COUNT = 3
MINOR_ROLE_SHARE = 0.5
MIN_RELATIVE_SCORE = 0.2
ANNOUNCEMENT_WEIGHT = 2.0
OPENING_WEIGHT = 3.0
RECURRENCE_WEIGHT = 0.6
COMPOUND_WEIGHT = 1.3
MIN_ARTICLE_SHARE = 0.4
MIN_NAME_ARTICLE_SHARE = 0.7
MAX_PLURAL_ZIPF_GAP = 1.3


@dataclass(frozen=True)
class KeyPhrase:
    """`is_stated_subject` marks the topic of an opening such as "Today we're talking about the redesign"."""

    phrase: Phrase
    score: float
    mention_count: int
    has_determiner: bool
    is_stated_subject: bool
    is_planned_event: bool

    @property
    def segment_index(self) -> int:
        return self.phrase.tokens[0].segment_index


def rank_key_phrases(
    transcript: Transcript, *, weighted_lines: Sequence[tuple[float, Line]], person_names: Collection[str]
) -> list[KeyPhrase]:
    """Return phrases that share no word, best first. One that is in a line of the brief gains that line's weight."""
    groups = group_mentions(transcript, [line for _, line in weighted_lines], person_names)
    if transcript.is_long:
        groups = [group for group in groups if len(group) >= MIN_MENTION_COUNT]
    candidates = [_build_key_phrase(group, weighted_lines, transcript) for group in groups]
    selected: list[KeyPhrase] = []
    for candidate in sorted(
        candidates, key=lambda item: (transcript.is_long or not item.is_stated_subject, -item.score)
    ):
        min_score = MIN_RELATIVE_SCORE * selected[-1].score if selected else 0
        if candidate.score > min_score and all(
            candidate.phrase.stems.isdisjoint(other.phrase.stems) for other in selected
        ):
            selected.append(candidate)
        if len(selected) == MAX_KEY_PHRASE_COUNT:
            break
    return selected


def _build_key_phrase(
    mentions: Sequence[Mention], weighted_lines: Sequence[tuple[float, Line]], transcript: Transcript
) -> KeyPhrase:
    spellings = Counter(mention.phrase.text for mention in mentions)
    phrase = max((mention.phrase for mention in mentions), key=lambda phrase: spellings[phrase.text])
    line_weight = max((weight * _get_share(phrase, line) for weight, line in weighted_lines), default=0)
    is_announced = any(mention.is_announced for mention in mentions)
    is_stated_subject = any(mention.is_stated_subject for mention in mentions)
    recurrence_count = transcript.stem_counts[stem_word(phrase.words[-1])]
    prominence = (
        math.log2(1 + len(mentions))
        + line_weight
        + ANNOUNCEMENT_WEIGHT * is_announced
        + OPENING_WEIGHT * is_stated_subject
        + RECURRENCE_WEIGHT * min(recurrence_count - 1, MAX_RECURRENCE_COUNT)
    )
    score = prominence * math.sqrt(transcript.sum_weights(phrase.stems)) * (COMPOUND_WEIGHT if len(phrase) > 1 else 1)
    is_passing = not is_announced and (recurrence_count if len(phrase) > 1 else len(mentions)) < MIN_MENTION_COUNT
    # A short meeting that repeats "the hat" without any outcome is joking.
    is_passing = is_passing or not (
        is_announced or transcript.is_long or len(phrase) > 1 or len(mentions) > MIN_MENTION_COUNT
    )
    is_aside = not line_weight and (is_passing or not phrase.stems.isdisjoint(transcript.small_talk_stems))
    is_topic = not is_aside and _can_name_topic(phrase, transcript)
    return KeyPhrase(
        phrase,
        score * is_topic,
        len(mentions),
        has_determiner=_takes_article(phrase, mentions),
        is_stated_subject=is_stated_subject,
        is_planned_event=any(mention.is_planned_event for mention in mentions),
    )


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
    """Tell "the launch" from "speech recognition" by the noun's kind, and else by how the speakers used it."""
    same_form = [mention.has_determiner for mention in mentions if mention.phrase.words == phrase.words]
    head = phrase.tokens[-1]
    if head.text.islower() and head.tag != "NNS":
        plurals = (f"{head.word}s", f"{head.word}es", f"{head.word[:-1]}ies")
        # A mass noun hardly occurs in the plural.
        is_mass_noun = get_zipf_frequency(head.word) - max(map(get_zipf_frequency, plurals)) > MAX_PLURAL_ZIPF_GAP
        return all(same_form) if is_mass_noun else sum(same_form) >= MIN_ARTICLE_SHARE * (len(same_form) - 1)
    return not head.text.isupper() and sum(same_form) > MIN_NAME_ARTICLE_SHARE * len(same_form)
