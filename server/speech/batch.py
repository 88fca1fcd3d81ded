"""Transcription of several files on all the cores of one machine."""

import multiprocessing
from collections.abc import Iterable, Iterator
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from pathlib import Path

from speech.errors import SpeechError
from speech.pipeline import Transcript, transcribe_file
from speech.spoken_language import AUTO_LANGUAGE


def transcribe_files(
    paths: Iterable[Path], *, model_directory: Path, process_count: int, requested_language: str = AUTO_LANGUAGE
) -> Iterator[Transcript | SpeechError]:
    """Yield a result for each path, in order. A thread per file keeps the processes busy when files are short."""
    # A fork of a process that has threads can deadlock.
    context = multiprocessing.get_context("spawn")
    with ProcessPoolExecutor(process_count, context) as processes, ThreadPoolExecutor(process_count) as threads:

        def transcribe_path(path: Path) -> Transcript | SpeechError:
            try:
                return transcribe_file(
                    path,
                    model_directory=model_directory,
                    requested_language=requested_language,
                    map_function=processes.map,
                )
            except SpeechError as error:
                return error

        yield from threads.map(transcribe_path, paths)
