from django.urls import include, path

from common.views import HealthView
from processing.views.results import BriefStatusView
from sync.views.records import BriefChangeView


class BriefResourceView(BriefStatusView, BriefChangeView):
    """Joins the methods that `sync` and `processing`, which cannot import each other, serve on one path."""


urlpatterns = [
    path("health", HealthView.as_view()),
    path("briefs/<uuid:id>", BriefResourceView.as_view()),
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("uploads.urls")),
    path("", include("briefs.urls")),
    path("", include("sync.urls")),
    path("", include("processing.urls")),
]

handler400 = "common.error_handlers.handle_bad_request"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"
