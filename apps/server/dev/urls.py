from django.urls import include, path

from dev.views import DevLoginView

urlpatterns = [path("dev/login", DevLoginView.as_view()), path("", include("config.urls"))]
