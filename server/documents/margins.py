"""Drops running headers, running footers and page numbers."""

import re
from collections import defaultdict
from collections.abc import Sequence

from documents.blocks import Block

PAGE_NUMBER_PATTERN = re.compile(
    r"[-–—\[( ]*(?:(?:page|p\.) ?)?(?:\d{1,3}|[ivx]{1,5})(?: ?(?:of|/) ?\d{1,3})?[-–—\]) ]*", re.IGNORECASE
)
INTEGER_PATTERN = re.compile(r"(?<![\d.,])\d{1,4}(?![.,]?\d)")
CURRENCY_PATTERN = re.compile(r"[$£€¥₹]")
MIN_REPEAT_COUNT = 3


def remove_running_text(blocks: Sequence[Block], page_count: int) -> list[Block]:
    pages_by_key = defaultdict(set)
    for block in blocks:
        for key in list_repeat_keys(block):
            pages_by_key[key].add(block.page)
    # A first page often has no header.
    min_count = max(2, min(MIN_REPEAT_COUNT, page_count - 1))
    return [
        block
        for block in blocks
        if not is_page_number(block) and all(len(pages_by_key[key]) < min_count for key in list_repeat_keys(block))
    ]


def is_page_number(block: Block) -> bool:
    return block.kind == "margin" and bool(PAGE_NUMBER_PATTERN.fullmatch(block.text))


def list_repeat_keys(block: Block) -> list[str]:
    """Two margin blocks share a key when they are equal, or differ in one number that advances with the page."""
    if block.kind != "margin" or CURRENCY_PATTERN.search(block.text):
        return []
    return [block.text] + [
        f"{block.text[: match.start()]}<{int(match.group()) - block.page}>{block.text[match.end() :]}"
        for match in INTEGER_PATTERN.finditer(block.text)
    ]
