from django.apps import AppConfig
from django.conf import settings
from django.db.models.signals import post_delete


class ProgressConfig(AppConfig):
    name = "progress"

    def ready(self) -> None:
        from progress.leaderboard import handle_user_deletion

        post_delete.connect(handle_user_deletion, sender=settings.AUTH_USER_MODEL)
