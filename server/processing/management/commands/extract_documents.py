import json
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from documents import DocumentError, extract_passages


class Command(BaseCommand):
    help = "Prints {path, segments: [{page, text}]} or {path, error_code} for each PDF, Word or text file."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+")

    def handle(self, *args: Any, paths: list[str], **options: Any) -> None:
        if missing_paths := [path for path in paths if not Path(path).is_file()]:
            raise CommandError(f"paths={missing_paths} are not files")
        for path in paths:
            self.stdout.write(json.dumps({"path": path, **extract_path(Path(path))}))


def extract_path(path: Path) -> dict[str, Any]:
    try:
        passages = extract_passages(path, ocr_languages=settings.OCR_LANGUAGES)
    except DocumentError as error:
        return {"error_code": error.code}
    return {"segments": [{"page": passage.page, "text": passage.text} for passage in passages]}
