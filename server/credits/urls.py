from django.urls import path

from credits.views import TransactionListView

urlpatterns = [path("credits/transactions", TransactionListView.as_view())]
