"""Names a quantity from the sentence around it. Each rule reads one construction, and the first result counts."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from analysis.document_briefs.phrases import (
    cut_at_preposition,
    read_phrase_after,
    read_phrase_before,
    read_subject,
    spell_phrase,
    strip_determiners,
)
from analysis.document_briefs.quantities import Quantity
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import LABELS_BY_VERB, WORDS, compile_pattern, has_phrase
from analysis.text import Token

MAX_SUBJECT_LENGTH = 6
MAX_HEADING_WORD_COUNT = 4
DEFINED_TERM_PATTERN = re.compile(r" ?\((?:the )?[\"“]([^\"”]{3,40})[\"”]\)")
QUALIFIER = compile_pattern("<approximation>? (?P<bound> <bound>)? <approximation>? $")
NOUN_COMPLEMENT = compile_pattern(
    "(in the (amount | sum) of | (?P<rate> at (a | an | the) _? rate of) | equal to | totalling | totaling | of | at "
    "| from _{1,4} to) $"
)
LINK = compile_pattern(
    "((expected | forecast | projected | estimated | likely) to)? "
    "((?P<limit> <limit_verb>) | (?P<cost> <cost_verb>) | (?P<cover> insured | covered) for? "
    "| <linking_verb> (for | (a | the) rate of)?) $"
)
CHANGE = compile_pattern(
    "((expected | forecast | projected) to)? ((?P<increase> <increase_verb>) | (?P<decrease> <decrease_verb>) "
    "| <change_verb>) (?P<target> _{0,6} to)? by? $"
)
DATED_EVENT = compile_pattern("((?P<start> <start_verb>) | (?P<end> <end_verb>) | valid until) on? <weekday>? $")
PURPOSE = compile_pattern("(as | in | for | of | towards) <determiner>?")
GENERAL_PURPOSE = compile_pattern(
    "(<auxiliary>* (applies | apply | charged | payable) (to | for | on) | for) <determiner>?"
)
PREDICATE = compile_pattern("(?P<verb> <labelling_verb>) (for | by | at)? (a period of)? $")


@dataclass(frozen=True)
class Context:
    """`before` and `after` are the tokens around the quantity and its qualifiers. `bound` is one such as "up to"."""

    statement: Statement
    quantity: Quantity
    before: Sequence[Token]
    after: Sequence[Token]
    bound: str

    @property
    def words_before(self) -> list[str]:
        return [token.word for token in self.before]

    @property
    def is_phrase_open(self) -> bool:
        """Tells whether a word follows the quantity with no punctuation in between."""
        return bool(re.match(r"(?:['’]s?)? \w", self.statement.text[self.quantity.end :]))


def build_context(statement: Statement, quantity: Quantity) -> Context:
    before = [token for token in statement.tokens if token.end <= quantity.start]
    after = [token for token in statement.tokens if token.start >= quantity.end and token.word != "'s"]
    words = [token.word for token in before]
    qualifier = QUALIFIER.search(words)
    # "Up to" is no bound in "goes up to".
    if qualifier is None or " ".join(words[-3:-1]) in WORDS["increase_verb"]:
        return Context(statement, quantity, before, after, "")
    bound = spell_phrase(before[qualifier.groups["bound"]]).lower() if "bound" in qualifier.groups else ""
    return Context(statement, quantity, before[: qualifier.start], after, bound)


def find_label(context: Context) -> str | None:
    """A value after "from" is an earlier one, which no rule labels."""
    if context.words_before[-1:] == ["from"]:
        return None
    rules = RULES_BY_KIND.get(context.quantity.kind, AMOUNT_RULES)
    label = next((label for rule in rules if is_informative(label := rule(context))), None)
    return add_purpose(label, context) if label and label.lower() in WORDS["general_label"] else label


def add_purpose(label: str, context: Context) -> str:
    """Example: "A fee of $35 applies to each returned check" has "fee for returned check"."""
    match = GENERAL_PURPOSE.match([token.word for token in context.after]) if context.is_phrase_open else None
    if match and is_informative(purpose := spell_phrase(read_phrase_after(context.after[match.end :]))):
        return f"{label} for {purpose}"
    return f"late {label}" if "late" in context.statement.words and label.lower() in ("fee", "charge") else label


def is_informative(label: str) -> bool:
    has_word = sum(map(str.isalpha, label)) > 1
    return has_word and label.lower() not in WORDS["vague_label"] | WORDS["party_role"] | WORDS["function_word"]


def read_defined_term(context: Context) -> str:
    """Example: '$8,400 (the "Security Deposit")'."""
    match = DEFINED_TERM_PATTERN.match(context.statement.text, context.quantity.end)
    return match[1] if match else ""


def read_governing_noun(context: Context) -> str:
    """Examples: "a late fee of $150", "interest at the rate of 8%", "theft up to $2,000", "parking ($40)"."""
    match = NOUN_COMPLEMENT.search(context.words_before)
    is_parenthesis = context.statement.text[: context.quantity.start].endswith("(")
    if match is None:
        return spell_phrase(read_phrase_before(context.before)) if is_parenthesis or context.bound == "up to" else ""
    label = spell_phrase(read_phrase_before(context.before[: match.start]))
    if "rate" in match.groups and "interest" in context.words_before:
        return "interest rate"
    return label


def read_modified_noun(context: Context) -> str:
    """Examples: "a $150 late fee", "60 days' written notice"."""
    phrase = read_phrase_after(context.after) if context.is_phrase_open else []
    if phrase and phrase[-1].word == "notice":
        return "notice period"
    is_possessive = context.statement.text.startswith(("'", "’"), context.quantity.end)
    has_article = not WORDS["determiner"].isdisjoint(context.words_before[-2:])
    return spell_phrase(phrase) if (is_possessive or has_article) and not context.quantity.rate else ""


def read_linked_subject(context: Context) -> str:
    """Examples: "The monthly rent is $4,200", "Liability shall not exceed $50,000", "The trip costs £18"."""
    words = context.words_before
    match = LINK.search(words)
    if match is None or (words[-1] == "exceed" and WORDS["negation"].isdisjoint(words)):
        return ""
    if "limit" in match.groups and "liability" in words:
        return "liability limit"
    subject = spell_subject(context.before[: match.start])
    return " ".join([subject, *match.groups]) if is_informative(subject) else ""


def read_changed_subject(context: Context) -> str:
    """Example: "Revenue rose 12% to $4.8 million" has "Revenue increase" and "Revenue"."""
    match = CHANGE.search(context.words_before)
    subject = spell_subject(context.before[: match.start]) if match else ""
    if not match or not is_informative(subject):
        return ""
    if "target" in match.groups:
        return subject
    if context.quantity.kind != "percentage" and context.words_before[-1] not in ("by", "up", "down"):
        return ""
    return next((f"{subject} {name}" for name in ("increase", "decrease") if name in match.groups), "")


def read_purpose(context: Context) -> str:
    """Examples: "$900 as a deposit", "25 days of paid leave", but not "5% of the rent" or "30 days of receipt"."""
    match = PURPOSE.match([token.word for token in context.after]) if context.is_phrase_open else None
    if match is None or context.words_before[-1:] == ["within"]:
        return ""
    if context.after[0].word not in {"money": ("as", "in", "for", "towards"), "percentage": ("as",)}.get(
        context.quantity.kind, ("of",)
    ):
        return ""
    phrase = read_phrase_after(context.after[match.end :])
    if not phrase or phrase[-1].word in WORDS["time_unit"] | WORDS["month"] | WORDS["vague_label"] - {"time"}:
        return ""
    if context.after[0].word == "in" and match.end > 1:
        return ""
    has_particle = [token.word for token in context.after[match.end + len(phrase) :]][:1] == ["off"]
    return "notice period" if phrase[-1].word == "notice" else spell_phrase(phrase) + " off" * has_particle


def read_predicate(context: Context) -> str:
    """Examples: "We have spent $412,000", "This quote is valid for 30 days"."""
    match = PREDICATE.search(context.words_before)
    kind, _, label = (
        LABELS_BY_VERB[" ".join(context.words_before[match.groups["verb"]])].partition(" ") if match else ("", "", "")
    )
    return label if kind == context.quantity.kind else ""


def read_heading(context: Context) -> str:
    """Example: "Tenant shall pay $4,200 a month" under the heading "Rent"."""
    heading = next(iter(context.statement.fields), context.statement.heading)
    is_first_amount = not any(token.text[0] in "$£€" for token in context.before)
    if context.quantity.kind != "money" or not is_first_amount or len(heading.split()) > MAX_HEADING_WORD_COUNT:
        return ""
    is_object = not WORDS["transfer_verb"].isdisjoint(context.words_before[-4:]) or "deposit" in context.words_before
    return heading if (is_object or context.bound) and not has_phrase(heading, "document_type") else ""


def read_dated_event(context: Context) -> str:
    """Example: "The term begins on 1 April 2027 and ends on 31 March 2028"."""
    match = DATED_EVENT.search(context.words_before)
    if match is None or context.words_before[match.start - 1] in ("week", "month", "quarter", "year"):
        return ""
    return next((f"{name} date" for name in match.groups), "valid until")


def read_counted_noun(context: Context) -> str:
    """Example: "We served 1,240 new customers"."""
    phrase = read_phrase_after(context.after) if context.is_phrase_open else []
    if not phrase or phrase[-1].tag != "NNS" or not WORDS["identifier"].isdisjoint(context.words_before[-1:]):
        return ""
    return "" if context.words_before[-1:] == ["of"] else spell_phrase(phrase)


def spell_subject(tokens: Sequence[Token]) -> str:
    subject = strip_determiners(read_subject(tokens))
    if len(subject) > MAX_SUBJECT_LENGTH or any(
        token.word in ("this", "these") or not token.word[0].isalpha() for token in subject if token.word != "'s"
    ):
        subject = cut_at_preposition(subject)
    words = [token.word for token in subject]
    if not words or len(words) > MAX_SUBJECT_LENGTH or words[0] in WORDS["function_word"] or not words[0][0].isalpha():
        return ""
    has_clause = not (WORDS["pronoun"] | WORDS["auxiliary"]).isdisjoint(words)
    return "" if has_clause or words[-1] in WORDS["function_word"] or words[-1][0] in "$£€" else spell_phrase(subject)


AMOUNT_RULES = (
    read_defined_term,
    read_linked_subject,
    read_governing_noun,
    read_modified_noun,
    read_changed_subject,
    read_purpose,
    read_predicate,
    read_heading,
)
RULES_BY_KIND = {
    "date": (read_defined_term, read_dated_event, read_governing_noun, read_linked_subject),
    "count": (read_linked_subject, read_changed_subject, read_counted_noun),
}
