import json
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from joblib import cpu_count

from speech import AUTO_LANGUAGE, SpeechError, transcribe_files
from translation import LANGUAGE_CODES


class Command(BaseCommand):
    help = "Prints {path, language, segments} or {path, error_code} for each audio file."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+")
        parser.add_argument("--language", default=AUTO_LANGUAGE, choices=[AUTO_LANGUAGE, *LANGUAGE_CODES])
        parser.add_argument("--process-count", type=int, default=cpu_count(), help="Default: the usable cores.")

    def handle(self, *args: Any, paths: list[str], language: str, process_count: int, **options: Any) -> None:
        if missing_paths := [path for path in paths if not Path(path).is_file()]:
            raise CommandError(f"paths={missing_paths} are not files")
        if process_count < 1:
            raise CommandError(f"process_count={process_count} must be at least 1")
        results = transcribe_files(
            map(Path, paths),
            model_directory=settings.MODEL_DIRECTORY,
            process_count=process_count,
            requested_language=language,
        )
        for path, result in zip(paths, results, strict=True):
            fields = {"error_code": result.code} if isinstance(result, SpeechError) else result
            self.stdout.write(json.dumps({"path": path, **fields}))
