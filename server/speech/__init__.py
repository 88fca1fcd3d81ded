"""Audio to a transcript with speaker labels, as pure steps that can run on different machines.

    1. decode_chunks(path) -> Iterator[AudioChunk]                                   once; step 2 can start at once
    2. extract_features(chunk) -> ChunkFeatures                                      per chunk, in parallel
    3. plan_spans(features_in_chunk_order) -> list[Span]                             once
       resolve_language(spans, load_chunk=, requested_language=, model_directory=)   once
    4. transcribe_chunk(chunk, spans, language=, model_directory=) -> list[Segment]  per chunk, in parallel
    5. assemble_segments(segments_per_chunk) -> list[Segment]                        once

`AudioChunk` and `ChunkFeatures` have `to_bytes` and `from_bytes`; `Span` and `Segment` are JSON dictionaries. Step 4
transcribes the spans whose `chunk_index` is the chunk's, so a chunk that no span names needs no task. `transcribe_file`
chains the steps in one process, and `transcribe_files` in a process pool. Steps 1, 3 and 5 raise `SpeechError`. Models
load on first use in each process.
"""

from speech.batch import transcribe_files
from speech.chunks import AudioChunk
from speech.decoding import decode_chunks
from speech.errors import SpeechError
from speech.features import ChunkFeatures, extract_features
from speech.pipeline import Transcript, transcribe_chunk, transcribe_file
from speech.recognizers import can_transcribe
from speech.segments import Segment, assemble_segments
from speech.spans import Span, plan_spans
from speech.spoken_language import AUTO_LANGUAGE, resolve_language

__all__ = [
    "AUTO_LANGUAGE",
    "AudioChunk",
    "ChunkFeatures",
    "Segment",
    "Span",
    "SpeechError",
    "Transcript",
    "assemble_segments",
    "can_transcribe",
    "decode_chunks",
    "extract_features",
    "plan_spans",
    "resolve_language",
    "transcribe_chunk",
    "transcribe_file",
    "transcribe_files",
]
