from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from books import errors, outlines, serializers, services
from books.outline_previews import describe_outline
from books.transcription import transcribe_idea
from common.errors import FlaggedError, NotFoundError
from common.pagination import NewestFirstPagination
from common.schema import declare_errors
from common.views import ApiView
from credits.errors import InsufficientCreditsError


class TranscriptionView(ApiView):
    serializer_class = serializers.TranscriptSerializer
    parser_classes = [MultiPartParser]
    throttle_scope = "transcription"

    @extend_schema(operation_id="transcribe_idea", request=serializers.RecordingSerializer)
    @declare_errors(errors.AudioInvalidError, errors.AudioTooLongError, errors.SpeechMissingError)
    def post(self, request: Request) -> Response:
        """Transcribe a recording, which is not kept."""
        audio = self.validate_body(serializers.RecordingSerializer)["audio"].read()
        return self.build_response({"text": transcribe_idea(user_id=self.user_id, audio=audio)})


class OutlineView(ApiView):
    serializer_class = serializers.OutlineSerializer
    throttle_scope = "outline"

    @extend_schema(
        operation_id="create_outline",
        request=serializers.IdeaSerializer,
        responses={201: serializer_class},
    )
    @declare_errors(NotFoundError, FlaggedError, errors.LanguageUnsupportedError)
    def post(self, request: Request) -> Response:
        """Propose an outline for an idea, at no cost."""
        body = self.validate_body(serializers.IdeaSerializer)
        story_request = outlines.create_outline(user_id=self.user_id, **body)
        return self.build_response(describe_outline(request, story_request), status=201)


class RegenerateOutlineView(ApiView):
    serializer_class = serializers.OutlineSerializer
    throttle_scope = "outline"

    @extend_schema(operation_id="regenerate_outline", request=None)
    @declare_errors(errors.RegenerationLimitError)
    def post(self, request: Request, request_id: UUID) -> Response:
        """Replace the outline with a different one."""
        story_request = outlines.regenerate_outline(user_id=self.user_id, request_id=request_id)
        return self.build_response(describe_outline(request, story_request))


class BookListView(ApiView):
    serializer_class = serializers.BookSerializer
    pagination_class = NewestFirstPagination

    @extend_schema(operation_id="list_books", responses=serializer_class(many=True))
    def get(self, request: Request) -> Response:
        """List the books, newest first."""
        return self.build_page_response(services.list_books(user_id=self.user_id))

    @extend_schema(
        operation_id="create_book",
        request=serializers.CreateBookSerializer,
        responses={200: serializer_class, 201: serializer_class},
    )
    @declare_errors(InsufficientCreditsError, NotFoundError, FlaggedError)
    def post(self, request: Request) -> Response:
        """Reserve credits and queue the book. A repeat returns the same book with 200."""
        body = self.validate_body(serializers.CreateBookSerializer)
        book, is_new = services.create_book(user_id=self.user_id, **body)
        return self.build_response(book, status=201 if is_new else 200)


class BookView(ApiView):
    serializer_class = serializers.BookSerializer

    @extend_schema(operation_id="get_book")
    def get(self, request: Request, book_id: UUID) -> Response:
        """Get one book."""
        return self.build_response(services.get_book(user_id=self.user_id, book_id=book_id))

    @extend_schema(operation_id="rename_book", request=serializers.BookTitleSerializer)
    @declare_errors(FlaggedError)
    def patch(self, request: Request, book_id: UUID) -> Response:
        """Change a book's title."""
        title = self.validate_body(serializers.BookTitleSerializer)["title"]
        book = services.rename_book(user_id=self.user_id, book_id=book_id, title=title)
        return self.build_response(book)

    @extend_schema(operation_id="delete_book")
    def delete(self, request: Request, book_id: UUID) -> Response:
        """Delete a book. An unfinished one is stopped and refunded."""
        services.delete_book(user_id=self.user_id, book_id=book_id)
        return Response(status=204)


class RetryBookView(ApiView):
    serializer_class = serializers.BookSerializer

    @extend_schema(operation_id="retry_book", request=None, responses={202: serializer_class})
    @declare_errors(InsufficientCreditsError, errors.BookNotFailedError)
    def post(self, request: Request, book_id: UUID) -> Response:
        """Reserve a failed book's refunded credits again and queue it."""
        book = services.retry_book(user_id=self.user_id, book_id=book_id)
        return self.build_response(book, status=202)


class PageListView(ApiView):
    serializer_class = serializers.PageSerializer

    @extend_schema(operation_id="list_pages", responses=serializer_class(many=True))
    @declare_errors(errors.BookNotReadyError)
    def get(self, request: Request, book_id: UUID) -> Response:
        """List a ready book's pages with expiring media URLs."""
        pages = services.list_pages(user_id=self.user_id, book_id=book_id)
        return self.build_response(pages, many=True)
