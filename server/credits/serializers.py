from rest_framework import serializers

from credits.models import CreditTransaction


class CreditTransactionSerializer(serializers.ModelSerializer[CreditTransaction]):
    """One event. `description` is a product id or a book's title, empty once that is deleted."""

    delta = serializers.IntegerField(source="event_delta", read_only=True)

    class Meta:
        model = CreditTransaction
        fields = ["id", "delta", "kind", "ref_id", "description", "created_at"]
        read_only_fields = fields
