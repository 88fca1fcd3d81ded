from django.urls import path

from sync.views.account import AccountView, SettingsView, SignInView
from sync.views.records import ChangeFeedView, TaskChangeView

urlpatterns = [
    path("auth/verify", SignInView.as_view()),
    path("account", AccountView.as_view()),
    path("account/settings", SettingsView.as_view()),
    path("sync", ChangeFeedView.as_view()),
    path("tasks/<uuid:id>", TaskChangeView.as_view()),
]
