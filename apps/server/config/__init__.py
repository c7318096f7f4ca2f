# Importing the Celery app with Django makes it the app that `shared_task` binds to.
from config.celery import app as celery_app

__all__ = ["celery_app"]
