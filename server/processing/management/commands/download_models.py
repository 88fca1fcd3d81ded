from collections.abc import Callable, Mapping
from functools import partial
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from model_files import DownloadError, install_english_model, install_multilingual_model, install_translation_pair
from translation import LANGUAGE_CODES, PIVOT_LANGUAGE
from translation.neural import find_route

Installer = Callable[[Path, Mapping[str, str]], None]


class Command(BaseCommand):
    help = "Downloads optional models into MODEL_DIRECTORY. Without options, downloads the larger English model."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--english", action="store_true", help="The larger English speech model.")
        parser.add_argument("--multilingual", action="store_true", help="Whisper, for speech in other languages.")
        parser.add_argument(
            "--translation",
            nargs="+",
            default=[],
            choices=[*LANGUAGE_CODES, "all"],
            metavar="LANGUAGE",
            help='Translation to and from these language codes, or "all".',
        )

    def handle(self, *args: Any, english: bool, multilingual: bool, translation: list[str], **options: Any) -> None:
        failed_names = []
        for name, install in select_installers(
            english=english, multilingual=multilingual, languages=translation
        ).items():
            self.stdout.write(f"Installing {name}")
            try:
                install(settings.MODEL_DIRECTORY, settings.MODEL_DOWNLOAD_URLS)
            except DownloadError as error:
                self.stderr.write(str(error))
                failed_names.append(name)
        if failed_names:
            raise CommandError(f"Not installed: {', '.join(failed_names)}")
        self.stdout.write(f"The models are in {settings.MODEL_DIRECTORY}")


def select_installers(*, english: bool, multilingual: bool, languages: list[str]) -> dict[str, Installer]:
    installers: dict[str, Installer] = {}
    if english or not (multilingual or languages):
        installers["English speech"] = install_english_model
    if multilingual:
        installers["multilingual speech"] = install_multilingual_model
    for language in LANGUAGE_CODES if "all" in languages else languages:
        for pair in find_route(PIVOT_LANGUAGE, language) + find_route(language, PIVOT_LANGUAGE):
            installers[f"translation {pair}"] = partial(install_translation_pair, pair)
    return installers
