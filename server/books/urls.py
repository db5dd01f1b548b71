from django.urls import path

from books import views
from books.outline_previews import COVER_ROUTE_NAME, draw_cover_preview
from common.signed_urls import create_signed_route

urlpatterns = [
    path("transcribe", views.TranscriptionView.as_view()),
    path("outline", views.OutlineView.as_view()),
    path("outline/<uuid:request_id>/regenerate", views.RegenerateOutlineView.as_view()),
    path("books", views.BookListView.as_view()),
    path("books/<uuid:book_id>", views.BookView.as_view()),
    path("books/<uuid:book_id>/retry", views.RetryBookView.as_view()),
    path("books/<uuid:book_id>/pages", views.PageListView.as_view()),
    create_signed_route(COVER_ROUTE_NAME, draw_cover_preview),
]
