"""Names a quantity from the sentence around it. Each rule reads one construction, and the first result counts."""

import re
from collections.abc import Collection

from analysis.document_briefs.contexts import Context
from analysis.document_briefs.phrases import (
    read_phrase_after,
    read_phrase_before,
    spell_phrase,
    spell_subject,
)
from analysis.document_briefs.vocabulary import LABELS_BY_VERB, WORDS, compile_pattern, has_phrase

MAX_HEADING_WORD_COUNT = 4
SINGULAR_ROLES = {role for role in WORDS["party_role"] if not role.endswith("s")}
UNINFORMATIVE_LABELS = WORDS["vague_label"] | WORDS["function_word"] | SINGULAR_ROLES
DEFINED_TERM_PATTERN = re.compile(r" ?\((?:the )?[\"“]([^\"”]{3,40})[\"”]\)")
NOUN_COMPLEMENT = compile_pattern(
    "(in the (amount | sum) of | (?P<rate> at (a | an | the) _? rate of) | equal to | totalling | totaling | of | at) $"
)
LINK = compile_pattern(
    "((expected | forecast | projected | estimated | likely) to)? "
    "((?P<limit> <limit_verb>) | (?P<cost> <cost_verb>) | (?P<cover> insured | covered) for? "
    "| <linking_verb> (for (a period of)? | (a | the) rate of)?) $"
)
CHANGE = compile_pattern(
    "((expected | forecast | projected) to)? ((?P<increase> <increase_verb>) | (?P<decrease> <decrease_verb>) "
    "| <change_verb>) (?P<target> _{0,6} to)? by? $"
)
ADJECTIVES_BY_CHANGE = {"increase": "increased", "decrease": "reduced"}
DATED_EVENT = compile_pattern("((?P<start> <start_verb>) | (?P<end> <end_verb>) | valid until) on? <weekday>? the? $")
PURPOSES_BY_KIND = {
    "money": compile_pattern("(as | for | towards) <determiner>? | in"),
    "percentage": compile_pattern("as <determiner>?"),
}
CONTENT = compile_pattern("of | (is | are) (a | an)")
NON_PURPOSES = (WORDS["time_unit"] | WORDS["month"] | WORDS["vague_label"]) - {"time"}
GENERAL_PURPOSE = compile_pattern(
    "(<auxiliary>* (applies | apply | charged | payable) (to | for | on) | for) <determiner>?"
)
FORMER_VALUE = compile_pattern("from _{1,4} to $")
NEW_VALUE = compile_pattern("(raise | increase | reduce | lower | cut) <determiner>? (?P<object> _{1,3}) to $")
SALE = compile_pattern(
    "(sell | sells | sold | buy | buys | bought | purchase | purchases | acquire | acquired) _{0,8} for $"
)
PREDICATE = compile_pattern("(?P<verb> <labelling_verb>) (for | by | at)? (a period of)? $")


def find_label(context: Context) -> str | None:
    """A value after "from" is an earlier one, which no rule labels."""
    if context.words_before[-1:] == ["from"]:
        return None
    rules = RULES_BY_KIND.get(context.quantity.kind, AMOUNT_RULES)
    label = next((label for rule in rules if is_informative(label := rule(context))), None)
    return add_purpose(label, context) if label and label.lower() in WORDS["general_label"] else label


def add_purpose(label: str, context: Context) -> str:
    """Example: "A fee of $35 applies to each returned check" has "fee for returned check"."""
    match = GENERAL_PURPOSE.match(context.words_after) if context.is_phrase_open else None
    if match and is_informative(purpose := spell_phrase(read_phrase_after(context.after[match.end :]))):
        return f"{label} for {purpose}"
    return f"late {label}" if "late" in context.statement.words and label.lower() in ("fee", "charge") else label


def is_informative(label: str) -> bool:
    has_word = sum(map(str.isalpha, label)) > 1
    return has_word and label.lower() not in UNINFORMATIVE_LABELS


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
    return label or ("total" if context.words_before[-1].startswith("total") else "")


def read_modified_noun(context: Context) -> str:
    """Examples: "a $150 late fee", "60 days' written notice"."""
    phrase = read_phrase_after(context.after) if context.is_phrase_open else []
    if phrase and phrase[-1].word == "notice":
        return "notice period"
    if not phrase or "".join(context.words_after[len(phrase) :][:1]).isdigit():
        return ""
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
        return qualify_changed_subject(subject, match.groups) if "if" in context.statement.words else subject
    if context.quantity.kind != "percentage" and context.words_before[-1] not in ("by", "up", "down"):
        return ""
    return next((f"{subject} {name}" for name in ("increase", "decrease") if name in match.groups), "")


def qualify_changed_subject(subject: str, group_names: Collection[str]) -> str:
    """Example: "The fine is reduced to $35 if paid early" has "reduced fine", since $35 is not the fine."""
    return next(
        (f"{adjective} {subject}" for name, adjective in ADJECTIVES_BY_CHANGE.items() if name in group_names), subject
    )


def read_changed_object(context: Context) -> str:
    """Example: "We will raise the annual fee from £40 to £48", or only "to £48"."""
    if match := NEW_VALUE.search(context.words_before):
        return spell_phrase(read_phrase_after(context.before[match.groups["object"]]))
    match = FORMER_VALUE.search(context.words_before)
    return spell_phrase(read_phrase_before(context.before[: match.start])) if match else ""


def read_apposition(context: Context) -> str:
    """Examples: "Rent $900 per month", "Take amoxicillin 500 mg", "as base rent the sum of $900"."""
    phrase = read_phrase_before(context.before)
    others = context.before[: len(context.before) - len(phrase)]
    if context.bound and context.quantity.kind == "duration":
        # "Flights under six hours" selects flights, and is not their value.
        return ""
    if not others:
        return "" if [token.tag for token in phrase] == ["VB"] else spell_phrase(phrase)
    return spell_phrase(phrase) if others[-1].word == "as" or [token.tag for token in others] == ["VB"] else ""


def read_sale_price(context: Context) -> str:
    """Example: "Seller agrees to sell the vehicle to Buyer for $19,750"."""
    return "price" if context.quantity.kind == "money" and SALE.search(context.words_before) else ""


def read_purpose(context: Context) -> str:
    """Examples: "$900 as a deposit", "25 days of paid leave", but not "5% of the rent" or "$900 in March"."""
    pattern = PURPOSES_BY_KIND.get(context.quantity.kind, CONTENT)
    match = pattern.match(context.words_after) if context.is_phrase_open else None
    phrase = read_phrase_after(context.after[match.end :]) if match else []
    if not match or not phrase or phrase[-1].word in NON_PURPOSES or context.words_before[-1:] == ["within"]:
        return ""
    if phrase[-1].word == "notice":
        return "notice period"
    is_time_off = context.words_after[match.end + len(phrase) :][:1] == ["off"]
    return f"{spell_phrase(phrase)} off" if is_time_off else spell_phrase(phrase)


def read_predicate(context: Context) -> str:
    """Examples: "We have spent $412,000", "This quote is valid for 30 days"."""
    match = PREDICATE.search(context.words_before)
    if match is None:
        return ""
    kind, _, label = LABELS_BY_VERB[" ".join(context.words_before[match.groups["verb"]])].partition(" ")
    return label if kind == context.quantity.kind else ""


def read_recurring_payment(context: Context) -> str:
    """Example: "You pay £32 a month"."""
    is_payment = not {"pay", "pays", "charge", "charged", "billed"}.isdisjoint(context.words_before[-3:])
    return "payment" if is_payment and context.quantity.kind == "money" and context.quantity.rate else ""


def read_heading(context: Context) -> str:
    """Example: "Tenant shall pay $4,200 a month" under the heading "Rent"."""
    heading = next(iter(context.statement.fields), context.statement.heading)
    is_first_amount = not any(token.text[0] in "$£€" for token in context.before)
    if context.quantity.kind != "money" or not is_first_amount or len(heading.split()) > MAX_HEADING_WORD_COUNT:
        return ""
    finite_words = [word for word in context.words_before[-4:] if not word.endswith("ing")]
    is_object = not WORDS["transfer_verb"].isdisjoint(finite_words) or "deposit" in context.words_before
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
    is_part_of_name = len(context.before) > 1 and context.before[-1].text[0].isupper()
    return "" if is_part_of_name or context.words_before[-1:] == ["of"] else spell_phrase(phrase)


AMOUNT_RULES = (
    read_defined_term,
    read_linked_subject,
    read_governing_noun,
    read_modified_noun,
    read_changed_subject,
    read_changed_object,
    read_purpose,
    read_predicate,
    read_sale_price,
    read_apposition,
    read_heading,
    read_recurring_payment,
)
RULES_BY_KIND = {
    "date": (read_defined_term, read_dated_event, read_governing_noun, read_linked_subject),
    "count": (read_linked_subject, read_changed_subject, read_counted_noun),
}
