"""Writes a title that tells this document from others of its kind."""

import re
from collections import Counter
from collections.abc import Sequence

from analysis.document_briefs.phrases import list_noun_phrases, spell_phrase
from analysis.document_briefs.profile import Profile, is_organization
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import has_phrase
from analysis.document_briefs.wording import CALENDAR_WORDS, truncate_text
from analysis.passages import has_final_mark
from analysis.text import capitalize_first, get_rarity
from analysis.types import BriefLine

MAX_TITLE_LENGTH = 80
MAX_FALLBACK_LENGTH = 60
TOPIC_STATEMENT_COUNT = 30
LEGAL_FORM_PATTERN = re.compile(r",? (?:Inc|LLC|LLP|Ltd|Limited|plc|GmbH|Corp)\b\.?")


def write_title(profile: Profile, statements: Sequence[Statement], gist: Sequence[BriefLine]) -> str:
    caption = profile.caption.text.rstrip(":").removeprefix("Your ") if profile.caption else ""
    if profile.subject:
        title = f"{caption}: {profile.subject.text}" if profile.has_type("price_type") else profile.subject.text
    elif caption:
        specific_title = caption + LEGAL_FORM_PATTERN.sub("", describe_origin(profile))
        is_generic = has_phrase(caption, "document_type") and ":" not in caption
        title = specific_title if is_generic and len(specific_title) <= MAX_TITLE_LENGTH else caption
    else:
        title = write_topic_title(profile, statements) or truncate_text(gist[0].text, MAX_FALLBACK_LENGTH)
    return truncate_text(capitalize_first(title.rstrip(".")), MAX_TITLE_LENGTH)


def write_topic_title(profile: Profile, statements: Sequence[Statement]) -> str:
    """Example: "Senior Data Engineer: Lumen Analytics", for a letter without a subject line."""
    issuer = LEGAL_FORM_PATTERN.sub("", profile.issuer.text) if profile.issuer else ""
    sentences = [
        statement
        for statement in statements[:TOPIC_STATEMENT_COUNT]
        if has_final_mark(statement.text) and not is_organization(statement.text)
    ]
    word_counts = Counter(word for sentence in sentences for word in sentence.words)
    scores = {
        spell_phrase(phrase): sum(get_rarity(token.word) * word_counts[token.word] for token in phrase) / (index + 1)
        for index, sentence in reversed(list(enumerate(sentences)))
        for phrase in list_noun_phrases(sentence.tokens)
        if len(phrase) > 1
        and phrase[-1].word in sentences[0].words
        and phrase[0].text not in issuer
        and CALENDAR_WORDS.isdisjoint(token.word for token in phrase)
    }
    topic = max(scores, key=lambda phrase: scores[phrase], default="")
    return capitalize_first(": ".join(filter(None, [topic, issuer])))


def describe_origin(profile: Profile) -> str:
    if profile.premises:
        return f": {profile.premises.text}"
    if profile.caption and profile.parties and profile.has_type("contract_type"):
        names = [LEGAL_FORM_PATTERN.sub("", party.text) for party in profile.parties]
        new_names = [name for name in names if name not in profile.caption.text]
        return f": {' and '.join(new_names)}" if new_names else ""
    return f" from {profile.issuer.text}" if profile.issuer else ""
