from django.urls import path

from billing.views import EntitlementView, ReceiptView

urlpatterns = [
    path("entitlement", EntitlementView.as_view()),
    path("billing/receipts", ReceiptView.as_view()),
]
