from django.urls import path

from accounts.views import RefreshView, SignInCodeView, SignOutView

urlpatterns = [
    path("auth/code", SignInCodeView.as_view()),
    path("auth/refresh", RefreshView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
]
