"""What the reader of each format returns."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Literal

# A margin block lies apart at the top or bottom of its page, so it may be a running header or a page number.
BlockKind = Literal["paragraph", "heading", "row", "margin"]


@dataclass(frozen=True)
class Block:
    """`page` counts from 1."""

    text: str
    page: int
    kind: BlockKind = "paragraph"


@dataclass
class DocumentText:
    """`scanned_pages` are the numbers of the pages that need OCR."""

    page_count: int
    blocks: list[Block] = field(default_factory=list)
    scanned_pages: list[int] = field(default_factory=list)

    def add_recognized_blocks(self, blocks: Sequence[Block]) -> None:
        """OCR reads the whole page, so its result replaces the little text that the page had."""
        recognized_pages = {block.page for block in blocks}
        self.blocks = [*(block for block in self.blocks if block.page not in recognized_pages), *blocks]
