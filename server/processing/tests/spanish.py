"""A short Spanish meeting, and a translator that knows only its phrases."""

SPANISH_TRANSCRIPT = """
    Speaker 1: Hemos decidido mover el lanzamiento a junio.
    Speaker 1: Ana enviará el informe el viernes.
"""
TRANSLATIONS = {
    "Hemos decidido mover el lanzamiento a junio.": "We have decided to move the launch to June.",
    "Ana enviará el informe el viernes.": "Ana will send the report on Friday.",
    "El viernes.": "On Friday.",
    "equipo legal": "legal team",
    "send the report": "enviar el informe",
    "on Friday": "el viernes",
}


class PhraseTableTranslator:
    def translate_texts(self, texts, **options):
        return [TRANSLATIONS.get(text, text) for text in texts]
