from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.pagination import NewestFirstPagination
from common.views import ApiView
from credits import services
from credits.serializers import CreditTransactionSerializer


class TransactionListView(ApiView):
    serializer_class = CreditTransactionSerializer
    pagination_class = NewestFirstPagination

    @extend_schema(operation_id="list_transactions", responses=serializer_class(many=True))
    def get(self, request: Request) -> Response:
        """List the credit history, one entry for each event, newest first."""
        return self.build_page_response(services.list_events(user_id=self.user_id))
