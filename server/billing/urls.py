from django.urls import path

from billing import views

urlpatterns = [
    path("billing/products", views.ProductListView.as_view()),
    path("billing/verify", views.VerifyReceiptView.as_view()),
]
