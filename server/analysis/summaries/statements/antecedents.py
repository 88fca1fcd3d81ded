"""Replaces the "it" of "We'll postpone it" or "It failed the inspection" with what was under discussion."""

import re

from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.phrases import Phrase, parse_phrase
from analysis.summaries.statements.trimming import remove_final_punctuation
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES, compile_pattern, get_class_stems
from analysis.text import get_lemma

ANTECEDENT_CLAUSE_COUNT = 4
MAIN_SUBJECT_CLAUSE_COUNT = 12
POINTING_DETERMINERS = frozenset({"this", "that", "these", "those", "their", "your"})
WHOLE_NOUNS = frozenset({"product", "project"})
PRONOUN_PATTERN = re.compile(r"^Y(?=R*[MAZE])|(?<=[VZEG])[YOH](?![NJ]*N|[MAVZPD])")
NOUN_PHRASE_PATTERN = re.compile(r"[DQ]?[JCNp]*N")
# The pronouns of "It is tragic", "It is the new flour", "It takes two" and "We'll keep it simple" stand for no noun.
EMPTY_SUBJECT_SHAPE = re.compile(r"Y[RM]*[AV]R*[DNCQSWHI]|YR*AR*J|Y\w*J(?:I\w+)?[THSPG]")
# What is sold is the product, whichever of its parts was mentioned last.
PRODUCT_PRONOUN = compile_pattern(
    "(sell | selling | market) it | it (to | should | must | (has | needs) to) cost | ^ it _{1,4} be sold"
)
REQUIREMENT_PRONOUN = compile_pattern(
    "it <adverb>* (should | must | will | (has | needs | is going) to) <adverb>* not? ((?! to | that | if) _)+ $"
)
EMPTY_PRONOUN = compile_pattern("^ it (<adverb> | <modal> | <auxiliary> | not)* <impersonal_verb> | <pronoun_idiom>")


def resolve_references(phrase: Phrase, clause: Clause, transcript: Transcript) -> Phrase:
    """Return `phrase` unchanged unless the clauses just before it leave exactly one thing that its pronoun can mean."""
    phrase = _replace_determiner(phrase, transcript)
    if (
        transcript.is_long
        and REQUIREMENT_PRONOUN.match(phrase.words)
        and (subject := _find_main_subject(clause, transcript))
    ):
        return subject + phrase[1:] if subject.stems.isdisjoint(phrase.stems) else phrase
    index = _find_pronoun_index(phrase)
    if index is None:
        return phrase
    antecedent = _find_antecedent(phrase.words[index], clause, transcript, is_subject=index == 0)
    if antecedent is None and transcript.is_long and PRODUCT_PRONOUN.search(phrase.words):
        antecedent = parse_phrase("the product")
    if antecedent is None or not antecedent.stems.isdisjoint(phrase.stems):
        return phrase
    return phrase[:index] + antecedent + phrase[index + 1 :]


def restore_unit(phrase: Phrase, clause: Clause, transcript: Transcript) -> Phrase:
    """Turn "go with fourteen" into "go with fourteen panels" when panels are all that was counted just before."""
    amount = re.fullmatch(r"(V[IT]?C+)(?:QN)?", phrase.shape)
    if amount is None or phrase.words[amount.end(1) - 1] == "one":
        return phrase
    units = {
        unit.words: remove_final_punctuation(unit)
        for other in transcript.get_preceding_clauses(clause, ANTECEDENT_CLAUSE_COUNT)
        for match in re.finditer(r"(?<=C)J?N+", other.body.shape)
        if _is_plural(unit := other.body[match.start() : match.end()]) or unit.words == ("percent",)
    }
    if len(units) != 1:
        return phrase
    return remove_final_punctuation(phrase[: amount.end(1)]) + units.popitem()[1] + phrase[amount.end(1) :]


def _replace_determiner(phrase: Phrase, transcript: Transcript) -> Phrase:
    """Turn "that freezer" or "their freezer" into "the freezer". A long meeting needs more than one word to be sure."""
    for match in re.finditer(r"(?:^|(?<=[VZEGIT]))[DQH]J*N+", phrase.shape):
        start, end = match.span()
        is_clause_link = start > 0 and re.search(r"[MAVZE]", phrase.shape[end:]) is not None
        head_stems = phrase[end - 1 : end].subject_stems
        is_specific = bool(head_stems - get_class_stems("attribute_noun") - get_class_stems("person_noun"))
        if transcript.is_long:
            is_specific = phrase.words[start] == "this" and (end - start > 2 or phrase.words[end - 1] in WHOLE_NOUNS)
        if phrase.words[start] in POINTING_DETERMINERS and is_specific and not is_clause_link:
            return phrase[:start] + parse_phrase("the") + phrase[start + 1 :]
    return phrase


def _find_pronoun_index(phrase: Phrase) -> int | None:
    # The "that" of "discuss that next week" is no determiner.
    match = PRONOUN_PATTERN.search(
        phrase.shape[: phrase.words.index("next")] if "next" in phrase.words else phrase.shape
    )
    if not match or phrase.words[match.start()] not in {"it", "them", "that"}:
        return None
    has_own_antecedent = re.search(r"N.*[KSWHT]", phrase.shape[: match.start()]) and not _is_one_verb_group(
        phrase[: match.start()]
    )
    # What was done to "it" in the past is often something further back than the last noun.
    is_narrative = phrase.shape[: match.start()].endswith("E")
    is_copula = not {"is", "was", "be"}.isdisjoint(phrase.words[:4])
    is_empty = EMPTY_PRONOUN.search(phrase.words) or (is_copula and EMPTY_SUBJECT_SHAPE.match(phrase.shape))
    return None if has_own_antecedent or is_narrative or is_empty else match.start()


def _is_one_verb_group(before: Phrase) -> bool:
    """In "the landlord has agreed to freeze it", the subject cannot be the antecedent."""
    return re.fullmatch(r"[DJN]+[MARZEV]+TV", before.shape) is not None


def _find_antecedent(pronoun: str, clause: Clause, transcript: Transcript, *, is_subject: bool) -> Phrase | None:
    for other in reversed(transcript.get_preceding_clauses(clause, ANTECEDENT_CLAUSE_COUNT)):
        things = _find_things(other.body)
        # In "The church wants it", the church is not what "it" means.
        if not things or (pronoun != "that" and pronoun in other.body.words and not is_subject):
            continue
        fitting = [thing for thing in things if _is_plural(thing) == (pronoun == "them")]
        if fitting != things[:1] or pronoun in other.body.words:
            return None
        # "That" often stands for a whole statement.
        is_salient = not (is_subject or pronoun == "that") or _introduces_topic(other, things[0], clause)
        return _make_definite(things[0], other) if is_salient else None
    return None


def _find_main_subject(clause: Clause, transcript: Transcript) -> Phrase | None:
    """Return what the whole meeting is about, provided that no other singular thing was named after it."""
    for other in reversed(transcript.get_preceding_clauses(clause, MAIN_SUBJECT_CLAUSE_COUNT)):
        things = [thing for thing in _find_things(other.body) if thing.shape[0] == "D" and not _is_plural(thing)]
        # "It should have a display" continues with the same "it".
        if things and other.body.words[0] != "it":
            is_main = things[0][-1:].stems <= transcript.main_stems or things[0].words[-1] in WHOLE_NOUNS
            return _make_definite(things[0], other) if is_main else None
    return None


def _introduces_topic(earlier: Clause, thing: Phrase, clause: Clause) -> bool:
    """Match "What about the van?", "Now, the van." and the speaker's own "I checked the van."."""
    if earlier.is_question or earlier.body.words == thing.words:
        return True
    before = earlier.body.shape[: earlier.body.words.index(thing.words[-1]) + 1 - len(thing)]
    is_direct_object = re.fullmatch(r"P.*[VEG]R?", before) is not None
    return is_direct_object and earlier.speaker == clause.speaker and earlier.index + 1 == clause.index


def _find_things(body: Phrase) -> list[Phrase]:
    """Return the noun phrases of `body` that name neither a time nor a person."""
    phrases = (body[match.start() : match.end()] for match in NOUN_PHRASE_PATTERN.finditer(body.shape))
    return [
        remove_final_punctuation(phrase).lower_first_word()
        for phrase in phrases
        if phrase.subject_stems
        and phrase.words[-1] not in TIME_WORDS
        and get_lemma(phrase.words[-1], "NOUN") not in WORD_CLASSES["person_noun"]
    ]


def _make_definite(thing: Phrase, clause: Clause) -> Phrase | None:
    """Accept "the van", "a van", and a bare noun that is the whole topic: "What about late fines?"."""
    if "," in thing.text or not thing[-1:].subject_stems:
        return None
    if thing.words[0] in {"the", "our"}:
        return thing
    if thing.shape[0] == "C" and clause.body.words[: len(thing)] == thing.words:
        return parse_phrase("the") + thing
    if thing.words[0] in {"a", "an"}:
        return parse_phrase("the") + thing[1:]
    is_topic = clause.body.words in {thing.words, ("what", "about", *thing.words)}
    return thing if is_topic and thing.shape[0] in "JN" and thing.text.islower() else None


def _is_plural(thing: Phrase) -> bool:
    return get_lemma(thing.words[-1], "NOUN") != thing.words[-1] or thing.tokens[-1].tag == "NNS"
