from importlib import import_module

from django.apps import AppConfig


class BriefsConfig(AppConfig):
    name = "briefs"

    def ready(self) -> None:
        import_module("briefs.receivers")
