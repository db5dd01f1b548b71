from typing import Any

from rest_framework import serializers

from billing.products import PRODUCTS, Product


class ProductSerializer(serializers.Serializer[Product]):
    id = serializers.CharField()
    kind = serializers.ChoiceField(["pack", "subscription"])
    credit_count = serializers.IntegerField()


class ReceiptSerializer(serializers.Serializer[Any]):
    platform = serializers.CharField(max_length=20)
    product_id = serializers.ChoiceField(list(PRODUCTS))
    receipt = serializers.CharField()
