from django.urls import path

from common.signed_urls import create_signed_route
from common.storage import read_file
from common.storage_backends import FILE_ROUTE_NAME
from common.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    create_signed_route(FILE_ROUTE_NAME, read_file),
]
