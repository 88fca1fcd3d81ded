"""Keeps names, speaker labels, addresses and numbers unchanged. Unprotected, "Speaker 1" becomes "Presidente 1"."""

import re
from collections import Counter
from collections.abc import Callable, Collection
from itertools import count

Translate = Callable[[str], str]

SPEAKER_LABEL = r"Speaker \d+"
EMAIL_ADDRESS = r"[A-Za-z0-9._+-]{1,64}@[A-Za-z0-9-]+(?:\.[A-Za-z0-9-]+)+"
URL = r"https?://[!-~]*[A-Za-z0-9/]"
# Unprotected, "15:30" becomes "3.30".
CLOCK_TIME = r"[0-9]{1,2}:[0-9]{2}"
# The model can drop a currency sign that follows its number.
AMOUNT = r"(?>[0-9]+(?:[.,][0-9]+){0,5})\s?[$€£¥₹](?![0-9])"
# Whole numbers up to 31 are left to the model, since dates change form: "3月5日" is "March 5". So are
# multiples of ten thousand: "500万" is "5 million".
NUMBER = r"(?>[0-9]+(?:[.,][0-9]+)+|[0-9]{3,}|3[2-9]|[4-9][0-9])(?![万萬億亿만억])"
# The scripts from Latin to Sinhala, which put spaces between words. In the others a name touches its neighbours.
WORD_CHARACTER = r"(?=\w)[0-9A-Za-z\u00c0-\u0dff\u1e00-\u1eff]"
MAX_ACRONYM_LENGTH = 4


def translate_protecting_terms(text: str, translate: Translate, protected_terms: Collection[str]) -> str:
    """Try the most fluent method first: the text as it is, with names masked, with numbers too, then in fragments."""
    pattern = _compile_pattern(protected_terms)
    if not _has_letters(pattern.sub("", text)):
        return text
    text = _convert_to_sentence_case(text, pattern)
    terms = tuple(pattern.findall(text))
    names = tuple(filter(_has_letters, terms))
    for masked_terms in dict.fromkeys([(), names, terms]):
        translation = _translate_with_placeholders(text, translate, pattern, masked_terms)
        if Counter(pattern.findall(translation)) >= Counter(terms):
            return translation
    return _translate_fragments(text, translate, pattern)


def _compile_pattern(protected_terms: Collection[str]) -> re.Pattern[str]:
    names = [re.escape(term) for term in sorted(protected_terms, key=len, reverse=True) if term.strip()]
    alternatives = "|".join([SPEAKER_LABEL, EMAIL_ADDRESS, URL, *names])
    whole_term = rf"(?<!{WORD_CHARACTER})(?:{alternatives})(?!{WORD_CHARACTER})"
    return re.compile(rf"({whole_term}|(?<![0-9])(?:{AMOUNT}|{CLOCK_TIME}|{NUMBER}))")


def _convert_to_sentence_case(text: str, pattern: re.Pattern[str]) -> str:
    """The model turns a heading in capitals into non-words. Text with only short words may be acronyms."""
    if not text.isupper() or max(map(len, text.split())) <= MAX_ACRONYM_LENGTH:
        return text
    parts = pattern.split(text)
    parts[::2] = [part.lower() for part in parts[::2]]
    return parts[0].capitalize() + "".join(parts[1:])


def _restore_separators(translation: str, *, source_text: str) -> str:
    """The model localises some numbers of a sentence and not others, which makes "1,250" ambiguous."""
    for number in re.findall(NUMBER, source_text):
        any_separators = r"[.,\s]".join(re.split(r"[.,]", number))
        if number not in translation:
            translation = re.sub(rf"(?<![0-9]){any_separators}(?![0-9])", number, translation)
    return translation


def _translate_with_placeholders(
    text: str, translate: Translate, pattern: re.Pattern[str], masked_terms: Collection[str]
) -> str:
    """The model copies a placeholder such as "X1", and builds the grammar around it as around a name."""
    unused_placeholders = (f"X{index}" for index in count(1) if f"X{index}" not in text)
    placeholders = {term: next(unused_placeholders) for term in dict.fromkeys(masked_terms)}
    terms = {placeholder: term for term, placeholder in placeholders.items()}
    masked_text = pattern.sub(lambda match: placeholders.get(match[0], match[0]), text)
    translation = _restore_separators(translate(masked_text), source_text=masked_text)
    return re.sub(r"X[0-9]+", lambda match: terms.get(match[0], match[0]), translation)


def _translate_fragments(text: str, translate: Translate, pattern: re.Pattern[str]) -> str:
    parts = pattern.split(text)
    parts[::2] = [
        part.replace(part.strip(), translate(part.strip())) if _has_letters(part) else part for part in parts[::2]
    ]
    return "".join(parts)


def _has_letters(text: str) -> bool:
    return any(character.isalpha() for character in text)
