"""The translator of tests, which needs no model."""

import re
from collections.abc import Collection, Sequence

from translation import PIVOT_LANGUAGE

TAG_PATTERN = re.compile(r"^\[[\w-]+\] ")


class TaggingTranslator:
    """Translates "Send the report" into French as "[fr] Send the report", and back by removing the tag."""

    def can_translate(self, *, source_language: str, target_language: str) -> bool:
        return True

    def translate_texts(
        self, texts: Sequence[str], *, source_language: str, target_language: str, protected_terms: Collection[str] = ()
    ) -> list[str]:
        if target_language == PIVOT_LANGUAGE:
            return [TAG_PATTERN.sub("", text) for text in texts]
        return [f"[{target_language}] {text}" for text in texts]
