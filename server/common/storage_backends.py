"""Private storage backends. Both sign expiring URLs and delete whole directories."""

import shutil
from contextlib import suppress
from functools import cached_property
from pathlib import PurePosixPath
from typing import Any

import boto3
from django.conf import settings
from django.core.files.storage import FileSystemStorage
from storages.backends.s3 import S3Storage

from common.signed_urls import build_signed_url

FILE_ROUTE_NAME = "files"


class LocalMediaStorage(FileSystemStorage):
    def url(self, name: str | None) -> str:
        return build_signed_url(FILE_ROUTE_NAME, name, PurePosixPath(str(name)).name)

    def delete_directory(self, directory: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.path(directory))


class S3MediaStorage(S3Storage):  # type: ignore[misc]
    def get_default_settings(self) -> dict[str, Any]:
        return {**super().get_default_settings(), "public_endpoint_url": None}

    def url(self, name: str) -> str:
        url: str = self._signing_client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self.bucket_name, "Key": name},
            ExpiresIn=settings.MEDIA_URL_LIFETIME_SECONDS,
        )
        return url

    def delete_directory(self, directory: str) -> None:
        for stored_object in self.bucket.objects.filter(Prefix=f"{directory}/"):
            stored_object.delete()

    @cached_property
    def _signing_client(self) -> Any:
        # A signature covers the host, so it must be made for the endpoint that phones reach.
        # S3Storage's own client is also rebuilt for each thread, and ASGI uses one per request.
        return boto3.Session().client(
            "s3",
            endpoint_url=self.public_endpoint_url or self.endpoint_url,
            region_name=self.region_name,
            config=self.client_config,
        )
