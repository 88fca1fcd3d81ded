from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.languages import LANGUAGE_CODES
from common.serializers import ERROR_RESPONSES
from common.views import PublicView
from processing.languages.translator import can_read_language, can_write_language
from processing.serializers.responses import AvailableLanguagesSerializer
from speech import can_transcribe


class LanguagesView(PublicView):
    @extend_schema(operation_id="getLanguages", responses={200: AvailableLanguagesSerializer, **ERROR_RESPONSES})
    def get(self, request: Request) -> Response:
        """The languages that this server can transcribe and write briefs in, downloads on first use included."""
        spoken = [code for code in LANGUAGE_CODES if can_transcribe(code, model_directory=settings.MODEL_DIRECTORY)]
        output = list(filter(can_write_language, LANGUAGE_CODES))
        # A transcript is analysed in English, so a spoken language needs its translation model too.
        return Response({"spoken": list(filter(can_read_language, spoken)), "output": output})
