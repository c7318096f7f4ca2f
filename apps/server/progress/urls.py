from django.urls import path

from progress import views

urlpatterns = [
    path("sync/push", views.SyncPushView.as_view()),
    path("sync/pull", views.SyncPullView.as_view()),
    path("leaderboard", views.LeaderboardView.as_view()),
]
