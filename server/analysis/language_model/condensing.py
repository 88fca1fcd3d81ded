"""Turns a source of any length into a few cited sentences: each chunk is condensed, then the chunks' results."""

import json
import textwrap
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field

from analysis.language_model.client import LanguageModelError, OllamaClient
from analysis.language_model.schemas import build_cited_sentences_schema
from analysis.types import BriefLine, Segment

# A token has at least one byte, so a chunk fits CONTEXT_TOKEN_COUNT together with the prompt and the reply.
MAX_CHUNK_BYTES = 10_000
MAX_PASSAGE_LENGTH = 1500


@dataclass(frozen=True)
class Condenser:
    client: OllamaClient
    instruction: str
    max_sentence_count: int
    data: Mapping[str, str] = field(default_factory=dict)

    def condense_passages(self, passages: Sequence[BriefLine]) -> list[BriefLine]:
        chunks = split_into_chunks(passages)
        sentences = [sentence for chunk in chunks for sentence in self.condense_chunk(chunk)]
        if len(chunks) <= 1:
            return sentences
        if len(split_into_chunks(sentences)) >= len(chunks):
            raise LanguageModelError(f"The replies for chunk_count={len(chunks)} are no shorter than their input")
        return self.condense_passages(sentences)

    def condense_chunk(self, chunk: Sequence[BriefLine]) -> list[BriefLine]:
        schema = build_cited_sentences_schema(passage_count=len(chunk), max_sentence_count=self.max_sentence_count)
        passages = [serialize_passage(passage_id, passage) for passage_id, passage in enumerate(chunk)]
        reply = self.client.generate_json(self.instruction, {**self.data, "passages": passages}, schema)
        return [
            BriefLine(sentence["text"], join_citations(chunk[int(index)] for index in sentence["passage_ids"]))
            for sentence in reply["sentences"]
        ]


def build_passages(segments: Sequence[Segment]) -> list[BriefLine]:
    """A passage's `label` is its speaker."""
    return [
        BriefLine(text, (index,), segment.speaker)
        for index, segment in enumerate(segments)
        for text in textwrap.wrap(segment.text, MAX_PASSAGE_LENGTH)
    ]


def serialize_passage(passage_id: int, passage: BriefLine) -> dict[str, object]:
    return {"id": passage_id, "text": passage.text} | ({"from": passage.label} if passage.label else {})


def split_into_chunks(passages: Sequence[BriefLine]) -> list[list[BriefLine]]:
    chunks: list[list[BriefLine]] = []
    free_bytes = 0
    for passage in passages:
        size = len(json.dumps([serialize_passage(len(passages), passage)], ensure_ascii=False).encode())
        if size > free_bytes:
            chunks.append([])
            free_bytes = MAX_CHUNK_BYTES
        chunks[-1].append(passage)
        free_bytes -= size
    return chunks


def join_citations(lines: Iterable[BriefLine]) -> tuple[int, ...]:
    return tuple(dict.fromkeys(index for line in lines for index in line.segment_indexes))
