from collections import Counter, defaultdict
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandParser
from joblib import cpu_count

from analysis.json_lines import read_json_lines
from evaluation.speech_metrics import count_word_errors, measure_speaker_overlap
from speech import SpeechError, Transcript, transcribe_files


class Command(BaseCommand):
    help = "Prints the word error rate and speaker accuracy of each set in manifests of {set, path, text, turns?}."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("manifest_paths", nargs="+", type=Path)
        parser.add_argument("--process-count", type=int, default=cpu_count(), help="Default: the usable cores.")

    def handle(self, *args: Any, manifest_paths: list[Path], process_count: int, **options: Any) -> None:
        rows = [{**row, "path": path.parent / row["path"]} for path in manifest_paths for row in read_json_lines(path)]
        results = transcribe_files(
            [row["path"] for row in rows], model_directory=settings.MODEL_DIRECTORY, process_count=process_count
        )
        totals_by_set: dict[str, Counter[str]] = defaultdict(Counter)
        for row, result in zip(rows, results, strict=True):
            totals_by_set[row["set"]].update(score_recording(row, result))
        for set_name, totals in totals_by_set.items():
            self.stdout.write(format_metrics(set_name, totals))


def score_recording(row: Mapping[str, Any], result: Transcript | SpeechError) -> Counter[str]:
    """A refused recording counts as an empty transcript."""
    segments = [] if isinstance(result, SpeechError) else result["segments"]
    error_count, word_count = count_word_errors(row["text"], " ".join(segment["text"] for segment in segments))
    correct_ms, overlap_ms = measure_speaker_overlap(row.get("turns", []), segments)
    return Counter(
        recording_count=1,
        refused_count=int(not segments),
        error_count=error_count,
        word_count=word_count,
        correct_ms=correct_ms,
        overlap_ms=overlap_ms,
    )


def format_metrics(set_name: str, totals: Counter[str]) -> str:
    speaker_accuracy = f"{totals['correct_ms'] / totals['overlap_ms']:.1%}" if totals["overlap_ms"] else "n/a"
    return (
        f"set={set_name} recording_count={totals['recording_count']} refused_count={totals['refused_count']} "
        f"word_error_rate={totals['error_count'] / totals['word_count']:.1%} speaker_accuracy={speaker_accuracy}"
    )
