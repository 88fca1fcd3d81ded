import json
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from speech import AUTO_LANGUAGE, SpeechError, transcribe_file
from translation import LANGUAGE_CODES


class Command(BaseCommand):
    help = "Prints {path, language, segments} or {path, error_code} for each audio file."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+")
        parser.add_argument("--language", default=AUTO_LANGUAGE, choices=[AUTO_LANGUAGE, *LANGUAGE_CODES])

    def handle(self, *args: Any, paths: list[str], language: str, **options: Any) -> None:
        if missing_paths := [path for path in paths if not Path(path).is_file()]:
            raise CommandError(f"paths={missing_paths} are not files")
        for path in paths:
            self.stdout.write(json.dumps({"path": path, **transcribe_path(Path(path), language)}))


def transcribe_path(path: Path, language: str) -> Mapping[str, Any]:
    try:
        return transcribe_file(path, model_directory=settings.MODEL_DIRECTORY, requested_language=language)
    except SpeechError as error:
        return {"error_code": error.code}
