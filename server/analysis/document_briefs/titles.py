"""Writes a title that tells this document from others of its kind."""

import re
from collections import Counter
from collections.abc import Sequence

from analysis.document_briefs.phrases import list_noun_phrases, spell_phrase
from analysis.document_briefs.profile import Profile
from analysis.document_briefs.statements import Statement
from analysis.document_briefs.vocabulary import WORDS
from analysis.document_briefs.wording import CALENDAR_WORDS, truncate_text
from analysis.passages import has_final_mark
from analysis.text import capitalize_first, get_rarity
from analysis.types import BriefLine

MAX_TITLE_LENGTH = 80
MAX_FALLBACK_LENGTH = 60
TOPIC_STATEMENT_COUNT = 30
LEGAL_FORM_PATTERN = re.compile(r",? (?:Inc|LLC|LLP|Ltd|Limited|plc|GmbH|Corp)\b\.?")
GENERIC_WORDS = WORDS["generic_title_word"] | {word for phrase in WORDS["document_type"] for word in phrase.split()}


def write_title(profile: Profile, statements: Sequence[Statement], gist: Sequence[BriefLine]) -> str:
    title = profile.subject or profile.caption
    if title is None:
        return write_topic_title(profile, statements) or truncate_text(gist[0].text.rstrip("."), MAX_FALLBACK_LENGTH)
    text = title.text.rstrip(".:").removeprefix("Your ")
    if is_generic(text):
        text += LEGAL_FORM_PATTERN.sub("", describe_origin(profile))
    elif profile.subject and profile.caption and profile.has_type("price_type"):
        text = f"{profile.caption.text}: {text}"
    return truncate_text(capitalize_first(text), MAX_TITLE_LENGTH)


def write_topic_title(profile: Profile, statements: Sequence[Statement]) -> str:
    """Example: "Senior Data Engineer: Lumen Analytics", for a letter without a subject line."""
    issuer = LEGAL_FORM_PATTERN.sub("", profile.issuer.text) if profile.issuer else ""
    sentences = [statement for statement in statements[:TOPIC_STATEMENT_COUNT] if has_final_mark(statement.text)]
    word_counts = Counter(word for sentence in sentences for word in sentence.words)
    scores = {
        spell_phrase(phrase): sum(get_rarity(token.word) * word_counts[token.word] for token in phrase) / (index + 1)
        for index, sentence in reversed(list(enumerate(sentences)))
        for phrase in list_noun_phrases(sentence.tokens)
        if len(phrase) > 1
        and phrase[0].text not in issuer
        and CALENDAR_WORDS.isdisjoint(token.word for token in phrase)
    }
    topic = max(scores, key=lambda phrase: scores[phrase], default="")
    return capitalize_first(": ".join(filter(None, [topic, issuer])))


def is_generic(title: str) -> bool:
    """Examples: "Residential Lease Agreement", "Invoice 2041"."""
    return all(word in GENERIC_WORDS or not word.replace("-", "").isalpha() for word in title.lower().split())


def describe_origin(profile: Profile) -> str:
    if profile.premises:
        return f": {profile.premises.text}"
    if profile.parties and profile.has_type("contract_type"):
        return f": {profile.parties[0].text} and {profile.parties[1].text}"
    return f" from {profile.issuer.text}" if profile.issuer else ""
