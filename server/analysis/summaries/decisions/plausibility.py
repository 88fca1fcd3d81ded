"""Rules out the remarks of a long meeting that are worded like a decision but settle nothing."""

import re

from analysis.summaries.decisions.candidates import Candidate
from analysis.summaries.decisions.wordings import Commitment, Wording
from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.supersession import has_figure
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern, contains_phrase, get_class_stems

MIN_SUBJECT_MENTION_COUNT = 2
MAX_WORD_COUNT = 18
PHYSICAL_ADJECTIVES = frozenset({"hard", "cheap", "expensive", "fine"})
# On a call between teams, these state one team's view.
TENTATIVE_CONSTRUCTIONS = frozenset({"suggestion", "wish", "requirement", "statement"})

# "Our profit aim is ten million." "The front is made of plastic." "The display is out."
SPECIFICATION = compile_pattern(
    "(the | our) (_{0,2} <setting_noun> (is | are) (?! that) | _{1,3} (is | are) (made (of | from | out of) | out $))"
    " | _{1,4} (is | are) (not an option | to be | the _? <setting_noun> $)"
)
# "The buttons are rubber."
BARE_CHOICE_PATTERN = re.compile(r"D?J?N+A(?:J?[NE]|J[JE])")
_WILL = "(will | shall | going to) (<adverb> | not)*"
# "The case will be rubber." "The logo has to stay." Not "The screen will drain the battery."
REQUIREMENT = compile_pattern(
    f"((?! we | people) _)+ ({_WILL} <specification_verb> (?! able) | should | must | (has | have | need | needs) to)"
)
# "Let's move to the budget." "We'll do speech."
TRANSITION = compile_pattern("(do not)? (do (?! not) | move to | go (?! with | for | in for | ahead | live | without))")
CHOOSING_VERB = compile_pattern("(do not)? (<choice_verb> | <policy_verb> | <inclusion_verb> | <removal_verb>)")


def is_plausible_decision(candidate: Candidate, transcript: Transcript, *, is_likely: bool) -> bool:
    """`is_likely` marks a clause that the passage model scores highly, as it does in a closing recap."""
    wording = candidate.wording
    needs_discussion = not is_likely and wording.construction not in {"decided", "verdict"}
    min_mention_count = MIN_SUBJECT_MENTION_COUNT if needs_discussion else 0
    if not _has_specific_subject(wording.phrase, transcript, min_mention_count=min_mention_count):
        return False
    if wording.commitment == Commitment.EXPLICIT:
        return True
    if len(wording.phrase) > MAX_WORD_COUNT or (not is_likely and transcript.is_hypothetical(candidate.clause)):
        return False
    if wording.construction in TENTATIVE_CONSTRUCTIONS and transcript.has_several_teams and not candidate.cue_score:
        return False
    if wording.construction == "option" and not (is_likely or candidate.cue_score):
        return False
    is_recapped_choice = is_likely and BARE_CHOICE_PATTERN.fullmatch(wording.phrase.shape) is not None
    # "Use a more advanced chip" and "We want very few buttons" set a course despite their evaluative words.
    is_opinion = not (wording.is_imperative or wording.phrase.words[0] == "we") and _is_evaluation(wording.phrase)
    return not is_opinion and (is_recapped_choice or _sets_course(wording))


def _is_evaluation(phrase: Phrase) -> bool:
    """Match "the screen is more expensive" and "the chip is hard", but not "use hard plastic"."""
    return not has_figure(phrase) and any(
        word in WORD_CLASSES["evaluative_word"]
        and not (word in PHYSICAL_ADJECTIVES and phrase.shape[index + 1 :].startswith("N"))
        for index, word in enumerate(phrase.words)
    )


def _has_specific_subject(phrase: Phrase, transcript: Transcript, *, min_mention_count: int) -> bool:
    """Reject "go with the material", and "go for an early bath" when nobody discussed baths."""
    stems = phrase.subject_stems - get_class_stems("attribute_noun") - transcript.small_talk_stems
    was_discussed = any(transcript.stem_counts[stem] >= min_mention_count for stem in stems)
    return (was_discussed or has_figure(phrase)) and not contains_phrase(phrase.words, "procedure_noun")


def _sets_course(wording: Wording) -> bool:
    phrase = wording.phrase
    if wording.construction == "statement":
        return SPECIFICATION.match(phrase.words) is not None
    if wording.construction == "requirement":
        is_progressive = "VG" in phrase.shape
        return not is_progressive and REQUIREMENT.match(phrase.words) is not None
    # "We push the buttons" is a description, and "put the wheel" lacks its complement.
    if wording.construction in {"present", "option"} or (wording.is_imperative and re.fullmatch("VI?DN", phrase.shape)):
        return CHOOSING_VERB.match(phrase.words) is not None
    return TRANSITION.match(phrase.words) is None
