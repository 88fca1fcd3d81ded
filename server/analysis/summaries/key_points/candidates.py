"""Finds the statements of fact that can be read without the conversation around them."""

import re

from analysis.summaries.lines import Line
from analysis.summaries.statements.antecedents import resolve_references
from analysis.summaries.statements.clauses import Clause
from analysis.summaries.statements.grammar import find_clause_start, is_whole_statement
from analysis.summaries.statements.phrases import Phrase, parse_phrase
from analysis.summaries.statements.references import UNCERTAIN_WORDS, has_dangling_reference, replace_first_person
from analysis.summaries.statements.trimming import list_prefixes, remove_final_punctuation
from analysis.summaries.supersession import has_figure, list_value_kinds
from analysis.summaries.transcript import Transcript
from analysis.summaries.vocabulary import WORD_CLASSES, compile_pattern, contains_phrase
from analysis.text import get_lemma

MIN_WORD_COUNT = 3
MAX_WORD_COUNT_WITH_REASON = 22
MIN_STEM_COUNT = 2
MIN_LONG_MEETING_STEM_COUNT = 3
MIN_MENTION_COUNT = 3
MAX_PLAN_LENGTH = 6
RETRACTION_CLAUSE_COUNT = 2

# Promises and plans are tasks or decisions. Those that were withdrawn must not return as key points.
PLAN = compile_pattern(
    "(i | we) <adverb>* (will | shall | should | can (?! not) | (am | are) going to | need to | have? <decided>) | let"
)
NEED = compile_pattern("we <adverb>* need to")
# "What the survey found is that ...", "It turns out that ..."
LEAD_IN = compile_pattern(
    "((?! <conditional> | <negation> | <hedge>) _)+? (is | was | turns out | turned out | found out) that (?= _{4})"
)
FORECAST_WORDS = frozenset({"would", "could", "might", "probably"})
# "I finished the migration" and "My pull request is waiting" are worth a line with a name. "I am sure" is not.
PROGRESS_REPORT_PATTERN = re.compile(r"N?PA?R*E[IT]?[DCN]|D")
SELF_EXPLANATORY_SUBJECT = compile_pattern(
    "we all? | there | nobody | everyone | everybody | _* (people | team | work | percent)"
)
RELATIVE_REFERENCE = compile_pattern("another | previous | different | enough | ^ the <attribute_noun> <auxiliary>")
# "The miner bribe is high."
BARE_JUDGEMENT_PATTERN = re.compile(r"D?[JN]+AJ")
MAIN_VERB_PATTERN = re.compile(r"[MAR]*(?:[VGE]?T|E(?=G))?[VZEG]")


def find_statements(transcript: Transcript) -> list[Line]:
    return [line for clause in transcript.clauses if (line := _build_line(clause, transcript))]


def _build_line(clause: Clause, transcript: Transcript) -> Line | None:
    is_too_short = len(clause.body) < MIN_WORD_COUNT or (
        transcript.is_long and len(clause.body.stems) < MIN_LONG_MEETING_STEM_COUNT
    )
    phrase = None if is_too_short or clause.is_question else _find_presentable_phrase(clause, transcript)
    if phrase is None or not _is_asserted(clause, transcript):
        return None
    if transcript.is_long and _needs_context(phrase, transcript):
        return None
    if transcript.has_several_teams and not {"we", "our", "us"}.isdisjoint(phrase.words):
        name = transcript.get_speaker_name(clause)
        if name is None:
            return None
        phrase = parse_phrase(f"{name} said") + phrase.lower_first_word()
    line = _add_reason(Line(phrase, clause.segment_indexes, clause), clause, transcript)
    return None if transcript.has_misheard_word(line.phrase) else line


def _add_reason(line: Line, clause: Clause, transcript: Transcript) -> Line:
    """Append "because the panels have not arrived" when it can be read without the conversation too."""
    for other in transcript.get_following_clauses(clause, 1):
        is_reason = other.sentence_index == clause.sentence_index and "because" in other.opening
        is_short = len(line.phrase) + len(other.body) <= MAX_WORD_COUNT_WITH_REASON
        if (
            is_reason
            and is_short
            and line.phrase.words[-1] == clause.body.words[-1]
            and _is_presentable(other.body, transcript)
        ):
            phrase = remove_final_punctuation(line.phrase) + parse_phrase("because") + other.body
            return Line(phrase, tuple(dict.fromkeys(clause.segment_indexes + other.segment_indexes)), clause)
    return line


def _find_presentable_phrase(clause: Clause, transcript: Transcript) -> Phrase | None:
    name = transcript.get_speaker_name(clause) if PROGRESS_REPORT_PATTERN.match(clause.body.shape) else None
    lead_in = LEAD_IN.match(clause.body.words)
    for body in (clause.body[lead_in.end :], clause.body) if lead_in else (clause.body,):
        for prefix in list_prefixes(resolve_references(body, clause, transcript)):
            if _has_content(prefix, transcript) and _is_presentable(
                phrase := replace_first_person(prefix, name), transcript
            ):
                return phrase
    return None


def _has_content(phrase: Phrase, transcript: Transcript) -> bool:
    """Accept "The wireframes are done", "We finished ten points" and "We spent forty against a plan of fifty"."""
    stem_count = len(phrase.stems) + (phrase.words[-1:] == ("done",))
    if stem_count < (MIN_LONG_MEETING_STEM_COUNT if transcript.is_long else MIN_STEM_COUNT):
        return False
    return bool(phrase.subject_stems or re.search("C.*[^C]C|PA?ER?C+N", phrase.shape))


def _is_asserted(clause: Clause, transcript: Transcript) -> bool:
    """Reject a plan, an example, and a statement that is taken back at once."""
    following = transcript.get_following_clauses(clause, RETRACTION_CLAUSE_COUNT)
    opening_words = clause.body.words[:MAX_PLAN_LENGTH]
    return not (
        transcript.is_hypothetical(clause)
        or (PLAN.search(opening_words) and not (transcript.is_long and NEED.search(opening_words)))
        or {"example", "instance", "or"}.intersection(clause.opening)
        or any(contains_phrase(other.spoken.words, "reversal") for other in following)
    )


def _is_presentable(phrase: Phrase, transcript: Transcript) -> bool:
    """The arguments of a long discussion are hedged, and stay so: "A screen would double the cost"."""
    uncertain_words = UNCERTAIN_WORDS - FORECAST_WORDS if transcript.is_long else UNCERTAIN_WORDS
    return (
        (len(phrase) > MIN_WORD_COUNT or phrase.shape == "NAE")
        and uncertain_words.isdisjoint(phrase.words)
        and not has_dangling_reference(phrase)
        and is_whole_statement(phrase)
        and not _is_about_conversation(phrase)
    )


def _needs_context(phrase: Phrase, transcript: Transcript) -> bool:
    """A long meeting has too many subjects for "The risk is lower" or "There was another release" to be clear."""
    is_open_comparison = "than" not in phrase.words and any(token.tag in {"JJR", "RBR"} for token in phrase.tokens[-2:])
    is_bare_judgement = BARE_JUDGEMENT_PATTERN.fullmatch(phrase.shape) is not None
    is_bare_existence = phrase.words[0] == "there" and not has_figure(phrase) and len(phrase.subject_stems) <= 2
    return (
        is_open_comparison
        or is_bare_judgement
        or is_bare_existence
        or RELATIVE_REFERENCE.search(phrase.words) is not None
        or all(transcript.stem_counts[stem] < MIN_MENTION_COUNT for stem in phrase.subject_stems)
    )


def _is_about_conversation(phrase: Phrase) -> bool:
    """Match "We talked about the case", "The next slide is mine" and "The second option is cheaper"."""
    start = find_clause_start(phrase)
    is_procedure = contains_phrase(phrase.words, "procedure_noun") and not _has_date(phrase)
    if start is None or is_procedure or contains_phrase(phrase.words, "procedure_phrase"):
        return True
    subject = phrase[start.start() : start.end("subject")]
    if not subject.subject_stems and not SELF_EXPLANATORY_SUBJECT.fullmatch(subject.words):
        return True
    verb = MAIN_VERB_PATTERN.match(phrase.shape, start.start("verb"))
    lemma = get_lemma(phrase.words[verb.end() - 1], "VERB") if verb else ""
    # "The invoice says twenty tonnes" quotes a document, and "Most users like the app" a survey.
    is_quotation = lemma == "say" and subject.words[0] == "the"
    is_finding = not WORD_CLASSES["audience_noun"].isdisjoint(subject.words)
    return lemma in WORD_CLASSES["conversation_verb"] and not (is_quotation or is_finding)


def _has_date(phrase: Phrase) -> bool:
    return not {"month", "weekday"}.isdisjoint(list_value_kinds(phrase))
