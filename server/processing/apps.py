from importlib import import_module

from django.apps import AppConfig


class ProcessingConfig(AppConfig):
    name = "processing"

    def ready(self) -> None:
        import_module("processing.receivers")
        import_module("processing.tasks")
