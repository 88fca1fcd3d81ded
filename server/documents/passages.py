"""Turns the blocks of all pages into passages that are short enough to cite."""

import textwrap
from collections.abc import Iterator, Sequence
from dataclasses import replace

from analysis.passages import find_sentence_ranges, has_final_mark
from analysis.types import Segment
from documents.blocks import Block, DocumentText
from documents.characters import UNSPACED_PATTERN, normalize_text
from documents.errors import DocumentError
from documents.limits import MAX_CHARACTER_COUNT, MAX_PASSAGE_COUNT, check_limit
from documents.margins import remove_running_text
from documents.wrapping import is_continuation, join_lines

TARGET_PASSAGE_LENGTH = 700
MAX_PASSAGE_LENGTH = 2000
MIN_PART_LENGTH = 150
MIN_INTERRUPTED_LENGTH = 30
MIN_PROSE_LENGTH = 70


def build_passages(document: DocumentText) -> list[Segment]:
    """Raises DocumentError when there is no text, or too much."""
    blocks = [replace(block, text=text) for block in document.blocks if (text := normalize_text(block.text))]
    check_limit("character_count", sum(len(block.text) for block in blocks), MAX_CHARACTER_COUNT)
    blocks = remove_running_text(sorted(blocks, key=lambda block: block.page), document.page_count)
    passages = [
        Segment(text, page=block.page, is_heading=block.kind == "heading")
        for block in join_interrupted_sentences(blocks)
        for text in split_paragraph(block.text)
        if any(map(str.isalnum, text))
    ]
    if not passages:
        raise DocumentError("no_text", f"None of page_count={document.page_count} pages has legible text")
    check_limit("passage_count", len(passages), MAX_PASSAGE_COUNT)
    return passages


def join_interrupted_sentences(blocks: Sequence[Block]) -> list[Block]:
    """Completes a sentence that a column or page break cuts. The sentences after it keep their own page."""
    joined_blocks = list(blocks[:1])
    for block in blocks[1:]:
        previous = joined_blocks[-1]
        if is_interrupted(previous, block):
            end = len(block.text) if block.page == previous.page else find_sentence_ranges(block.text)[0][1]
            joined_blocks[-1] = replace(previous, text=join_lines([previous.text, block.text[:end]]))
            block = replace(block, text=block.text[end:].lstrip())
        if block.text:
            joined_blocks.append(block)
    return joined_blocks


def is_interrupted(previous: Block, block: Block) -> bool:
    if previous.kind != "paragraph" or block.kind in ("heading", "row") or has_final_mark(previous.text):
        return False
    if not MIN_INTERRUPTED_LENGTH <= len(previous.text) <= MAX_PASSAGE_LENGTH or previous.text.endswith((":", ";")):
        return False
    is_prose = len(previous.text) >= MIN_PROSE_LENGTH or bool(UNSPACED_PATTERN.match(previous.text[-1]))
    return is_continuation(previous.text, block.text, is_previous_full=is_prose and block.page != previous.page)


def split_paragraph(text: str) -> Iterator[str]:
    """Splits between sentences, and inside one only when it exceeds MAX_PASSAGE_LENGTH."""
    passage_start = 0
    if len(text) > TARGET_PASSAGE_LENGTH:
        for start, end in find_sentence_ranges(text)[1:]:
            if (
                end - passage_start > TARGET_PASSAGE_LENGTH
                and min(start - passage_start, len(text) - start) >= MIN_PART_LENGTH
            ):
                yield from split_long_sentence(text[passage_start:start].rstrip())
                passage_start = start
    yield from split_long_sentence(text[passage_start:])


def split_long_sentence(text: str) -> list[str]:
    return textwrap.wrap(text, TARGET_PASSAGE_LENGTH) if len(text) > MAX_PASSAGE_LENGTH else [text]
