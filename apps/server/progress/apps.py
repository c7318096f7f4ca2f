from django.apps import AppConfig
from django.conf import settings
from django.db.models.signals import pre_delete


class ProgressConfig(AppConfig):
    name = "progress"

    def ready(self) -> None:
        from progress.best_scores import handle_user_deletion

        pre_delete.connect(handle_user_deletion, sender=settings.AUTH_USER_MODEL)
