from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from analysis.json_lines import read_json_lines
from evaluation.action_items import Row, replace_segments, score_meetings, strip_formatting


class Command(BaseCommand):
    help = "Prints the misses and the metrics of action items on JSON Lines files of labelled meetings."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", type=Path, nargs="+")
        parser.add_argument(
            "--transcripts", type=Path, help="Output of transcribe_audio for recordings named after the meetings' ids."
        )
        parser.add_argument("--strip-formatting", action="store_true", help="Remove punctuation and capitals first.")

    def handle(self, *args: Any, paths: list[Path], transcripts: Path | None, **options: Any) -> None:
        try:
            rows: list[Row] = [row for path in paths for row in read_json_lines(path)]
            if transcripts:
                rows = replace_segments(rows, read_json_lines(transcripts))
        except (OSError, ValueError) as error:
            raise CommandError(error) from error
        score = score_meetings([strip_formatting(row) for row in rows] if options["strip_formatting"] else rows)
        # Verbosity 0 hides the misses, so that a set can be scored and stay unseen.
        for miss in score.misses if options["verbosity"] else []:
            self.stdout.write(miss)
        metrics = " ".join(f"{name}={value:.3f}" for name, value in score.metrics.items())
        self.stdout.write(f"labelled_count={score.labelled_count} predicted_count={score.predicted_count} {metrics}")
