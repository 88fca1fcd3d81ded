"""Language detection of documents and questions."""

from collections.abc import Sequence

import py3langid

from translation.languages import LANGUAGE_CODES, PIVOT_LANGUAGE

MAX_SAMPLE_LENGTH = 6000
# Log priors. A few words say little about their language, while a paragraph outweighs both.
EXPECTED_LANGUAGE_PRIOR = 8
SUPPORTED_LANGUAGE_PRIOR = 20


def detect_language(text: str, *, expected_languages: Sequence[str] = (PIVOT_LANGUAGE,)) -> str:
    """Return a language code, which is outside LANGUAGE_CODES for text that is clearly in another language.

    Short or ambiguous text gets one of `expected_languages`, and text without letters the first of them.
    """
    # The middle of a long document is more typical than its cover page.
    start = max(0, (len(text) - MAX_SAMPLE_LENGTH) // 2)
    sample = " ".join(word for word in text[start : start + MAX_SAMPLE_LENGTH].split() if any(map(str.isalpha, word)))
    if not sample:
        return expected_languages[0]
    scores = dict(py3langid.rank(sample))
    del scores["zxx"]  # The class for markup and identifiers.
    scores[_detect_chinese_script(sample, expected_languages)] = max(map(scores.pop, ("zh", "yue", "wuu")))
    best_score = max(scores.values())
    return max(scores, key=lambda code: scores[code] - best_score + _get_prior(code, expected_languages))


def _get_prior(language: str, expected_languages: Sequence[str]) -> float:
    is_expected, is_supported = language in expected_languages, language in LANGUAGE_CODES
    return EXPECTED_LANGUAGE_PRIOR * is_expected + SUPPORTED_LANGUAGE_PRIOR * is_supported


def _detect_chinese_script(text: str, expected_languages: Sequence[str]) -> str:
    """GB 2312 encodes only simplified characters, and Big5 only traditional ones."""
    coverage = {"zh-Hans": len(text.encode("gb2312", "ignore")), "zh-Hant": len(text.encode("big5", "ignore"))}
    return max(coverage, key=lambda code: (coverage[code], code in expected_languages))
