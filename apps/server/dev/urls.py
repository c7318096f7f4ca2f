from django.urls import path

from config import urls
from dev.views import DevLoginView

urlpatterns = [path("dev/login", DevLoginView.as_view()), *urls.urlpatterns]

handler400 = urls.handler400
handler500 = urls.handler500
