from django.urls import path

from cast import views
from cast.previews import PORTRAIT_ROUTE_NAME, draw_portrait_preview
from common.signed_urls import create_signed_route

urlpatterns = [
    path("cast", views.MemberListView.as_view()),
    path("cast/<uuid:member_id>", views.MemberView.as_view()),
    path("cast/<uuid:member_id>/photo", views.PhotoView.as_view()),
    path("cast/<uuid:member_id>/portrait", views.PortraitView.as_view()),
    path("cast/<uuid:member_id>/appearance-options", views.AppearanceOptionListView.as_view()),
    create_signed_route(PORTRAIT_ROUTE_NAME, draw_portrait_preview),
]
