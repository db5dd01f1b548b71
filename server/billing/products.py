"""What the stores sell. Prices are set in each store."""

from dataclasses import dataclass
from typing import Literal


@dataclass(frozen=True)
class Product:
    id: str
    kind: Literal["pack", "subscription"]
    credit_count: int


PRODUCTS = {
    product.id: product
    for product in (
        Product("pack_30", "pack", 30),
        Product("pack_80", "pack", 80),
        Product("pack_200", "pack", 200),
        Product("monthly_120", "subscription", 120),
    )
}
