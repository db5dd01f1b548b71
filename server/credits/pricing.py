"""The price of a book."""

CREDITS_PER_PAGE = 1
