from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code", views.LoginCodeView.as_view()),
    path("auth/verify", views.VerificationView.as_view()),
    path("auth/refresh", views.TokenRefreshView.as_view()),
    path("account", views.AccountView.as_view()),
]
