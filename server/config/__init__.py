# Importing the Celery application makes `shared_task` use it in every process.
from config.celery import app as celery_app

__all__ = ["celery_app"]
