from django.contrib import admin
from django.urls import include, path, re_path

from accounts.admin import handle_admin_login
from config import views

urlpatterns = [
    path("admin/login/", handle_admin_login),
    path("admin/", admin.site.urls),
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("content.urls")),
    path("", include("progress.urls")),
    path("health", views.HealthView.as_view()),
    re_path(r"^(?!admin\b)", views.handle_unknown_route),
]

handler400 = views.handle_bad_request
handler500 = views.handle_server_error
