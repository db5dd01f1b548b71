from django.db import models


class PendingRemoval(models.Model):
    """A storage directory to delete, recorded in the transaction that deleted its rows."""

    directory = models.TextField()
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return self.directory
