from django.urls import path

from uploads.views import UploadListView, UploadView

urlpatterns = [
    path("uploads", UploadListView.as_view()),
    path("uploads/<uuid:media_key>", UploadView.as_view()),
]
