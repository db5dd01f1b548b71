"""Engines that make a book. Plain Python: nothing in this package imports Django."""
