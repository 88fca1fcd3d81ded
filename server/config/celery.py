import os
from typing import Any

from celery import Celery
from celery.signals import celeryd_init

from config.startup import exit_if_misconfigured

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Workers run one process per core, and an OpenMP thread pool can deadlock after a fork.
os.environ.setdefault("OMP_NUM_THREADS", "1")

app = Celery("afterword")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@celeryd_init.connect
def check_worker_configuration(**kwargs: Any) -> None:
    exit_if_misconfigured()
