from django.urls import path

from briefs.views import AudioView, TranscriptView

urlpatterns = [
    path("sessions/<uuid:id>/transcript", TranscriptView.as_view()),
    path("sessions/<uuid:id>/audio", AudioView.as_view()),
]
