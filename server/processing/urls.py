from django.urls import path

from processing.views import languages, results, runs

urlpatterns = [
    path("briefs", runs.BriefRunView.as_view()),
    path("briefs/<uuid:id>/regenerate", runs.RegenerationRunView.as_view()),
    path("briefs/<uuid:id>/ask", runs.QuestionRunView.as_view()),
    path("briefs/<uuid:id>/plan", runs.BriefPlanRunView.as_view()),
    path("briefs/<uuid:id>/split", runs.SplitRunView.as_view()),
    path("briefs/<uuid:id>/redate", runs.RedateRunView.as_view()),
    path("tasks/<uuid:id>/plan", runs.TaskPlanRunView.as_view()),
    path("jobs/<uuid:id>", results.JobView.as_view()),
    path("guest/receipt", results.GuestReceiptView.as_view()),
    path("languages", languages.LanguagesView.as_view()),
]
