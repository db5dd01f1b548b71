from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.serializers import UserSerializer
from accounts.services import get_account
from billing import errors, services
from billing.products import PRODUCTS
from billing.serializers import ProductSerializer, ReceiptSerializer
from common.schema import declare_errors
from common.views import ApiView


class ProductListView(ApiView):
    serializer_class = ProductSerializer

    @extend_schema(operation_id="list_products", responses=serializer_class(many=True))
    def get(self, request: Request) -> Response:
        """List the packs and the subscription. Prices come from the store."""
        return self.build_response(PRODUCTS.values(), many=True)


class VerifyReceiptView(ApiView):
    serializer_class = UserSerializer

    @extend_schema(operation_id="verify_receipt", request=ReceiptSerializer)
    @declare_errors(
        errors.ReceiptInvalidError, errors.ReceiptAlreadyUsedError, errors.BillingUnavailableError
    )
    def post(self, request: Request) -> Response:
        """Credit a store receipt. A repeat changes nothing."""
        services.redeem_receipt(user_id=self.user_id, **self.validate_body(ReceiptSerializer))
        return self.build_response(get_account(user_id=self.user_id))
