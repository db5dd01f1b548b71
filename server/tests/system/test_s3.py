"""The S3 configuration, against moto's S3-compatible server."""

import boto3
import httpx
import pytest
from moto.server import ThreadedMotoServer

from dev.stack.processes import LOOPBACK_HOST, find_free_port, wait_until
from dev.stack.stack import run_stack

PORT = find_free_port()
ENDPOINT_URL = f"http://{LOOPBACK_HOST}:{PORT}"
PUBLIC_ENDPOINT_URL = f"http://localhost:{PORT}"


@pytest.fixture(scope="module")
def bucket():
    server = ThreadedMotoServer(LOOPBACK_HOST, PORT, verbose=False)
    server.start()
    session = boto3.Session("test", "test", region_name="us-east-1")
    yield session.resource("s3", endpoint_url=ENDPOINT_URL).create_bucket(Bucket="moonquill")
    server.stop()


@pytest.fixture(scope="module")
def stack(bucket):
    with run_stack(
        S3_BUCKET=bucket.name,
        S3_REGION="us-east-1",
        S3_ENDPOINT_URL=ENDPOINT_URL,
        S3_PUBLIC_ENDPOINT_URL=PUBLIC_ENDPOINT_URL,
        AWS_ACCESS_KEY_ID="test",
        AWS_SECRET_ACCESS_KEY="test",
    ) as stack:
        yield stack


@pytest.fixture
def page(account):
    book = account.wait_for_outcome(account.confirm_outline(account.create_outline()))
    return account.call("GET", f"/books/{book['id']}/pages")[0]


def test_url_is_signed_for_the_public_endpoint_and_expires(page):
    assert page["imageUrl"].startswith(PUBLIC_ENDPOINT_URL)
    assert httpx.URL(page["imageUrl"]).params["X-Amz-Expires"] == "3600"


def test_signed_url_serves_a_range(page):
    response = httpx.get(page["audioUrl"], headers={"Range": "bytes=4-7"}, trust_env=False)

    assert (response.status_code, response.content) == (206, b"ftyp")


def test_file_is_private_without_its_signature(page):
    assert httpx.get(page["imageUrl"].partition("?")[0], trust_env=False).status_code == 403


def test_account_deletion_empties_its_prefix(bucket, account, page):
    objects = bucket.objects.filter(Prefix=f"accounts/{account.account_id}/")
    assert list(objects.all())

    account.call("DELETE", "/account")

    assert wait_until(lambda: not list(objects.all()))
