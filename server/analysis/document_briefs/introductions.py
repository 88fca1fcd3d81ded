"""Composes the sentences that say what a document is."""

from collections.abc import Sequence

from analysis.document_briefs.bills import find_total
from analysis.document_briefs.key_numbers import KeyNumber
from analysis.document_briefs.profile import Profile
from analysis.document_briefs.vocabulary import get_class_pattern, has_phrase
from analysis.document_briefs.wording import convert_to_sentence_case, lower_first, write_line
from analysis.passages import has_final_mark
from analysis.types import BriefLine

MAX_LISTED_ITEM_COUNT = 3


def introduce_document(profile: Profile, numbers: Sequence[KeyNumber], *, has_prose: bool) -> list[BriefLine]:
    """A letter or a report needs no introduction when it has sentences of its own."""
    caption, total = profile.caption, find_total(numbers)
    if caption is None or not profile.has_type("document_type"):
        return []
    if profile.parties and profile.has_type("contract_type"):
        return [build_introduction(caption, {"between": profile.parties[0], "and": profile.parties[1]})]
    if total and (profile.has_type("bill_type") or profile.has_type("price_type")):
        amount = BriefLine(total.value, (total.statement.segment_index,))
        parts = {"for": amount, "from": profile.issuer, "to": profile.recipient}
        return [build_introduction(caption, parts), *describe_items(numbers)]
    return [build_introduction(caption, {"from": profile.issuer})] if profile.issuer and not has_prose else []


def build_introduction(caption: BriefLine, parts_by_preposition: dict[str, BriefLine | None]) -> BriefLine:
    """Example: "This is an invoice for $900 from Acme Ltd."."""
    *_, last_type = get_class_pattern("document_type").finditer(caption.text)
    end = None if caption.text.startswith(" of ", last_type.end()) else last_type.end()
    name = lower_first(convert_to_sentence_case(caption.text[:end])).removeprefix("your ")
    opening = "These are the" if name.endswith("s") else "This is an" if name[0].lower() in "aeio" else "This is a"
    parts = {preposition: part for preposition, part in parts_by_preposition.items() if part}
    text = " ".join([opening, name, *(f"{preposition} {part.text}" for preposition, part in parts.items())])
    return BriefLine(write_line(text), tuple(dict.fromkeys(part.segment_indexes[0] for part in parts.values())))


def describe_items(numbers: Sequence[KeyNumber]) -> list[BriefLine]:
    """Names the first items of an invoice or a quote."""
    items = [
        number
        for number in numbers
        if number.kind == "money"
        and (number.statement.fields or number.statement.is_row)
        and not has_final_mark(number.statement.text)
        and not has_phrase(number.label, "summary_label")
    ]
    if len(items) < 2:
        return []
    *names, last_name = [f"{lower_first(item.label)} ({item.value})" for item in items[:MAX_LISTED_ITEM_COUNT]]
    text = f"Items include: {', '.join(names)} and {last_name}."
    return [BriefLine(text, tuple(item.statement.segment_index for item in items[:MAX_LISTED_ITEM_COUNT]))]
