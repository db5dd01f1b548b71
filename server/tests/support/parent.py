from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from rest_framework.test import APIClient

from accounts.sessions import start_session
from accounts.sign_in import get_or_create_account


class Parent:
    """A signed-in API client. `create_*` methods require success; the others return responses."""

    def __init__(self, token, user_id=None):
        self.token = token
        self.user_id = user_id

    @classmethod
    def create(cls, email):
        user, _ = get_or_create_account(email=email)
        return cls(start_session(user_id=user.id), user.id)

    def request(self, method, path, body=None, body_format="json"):
        client = APIClient(headers={"Authorization": f"Bearer {self.token}"})
        return getattr(client, method)(path, body, format=body_format)

    def get(self, path):
        return self.request("get", path)

    def post(self, path, body=None):
        return self.request("post", path, body)

    def patch(self, path, body):
        return self.request("patch", path, body)

    def delete(self, path):
        return self.request("delete", path)

    def upload(self, path, field, content, file_name="upload"):
        body = {field: SimpleUploadedFile(file_name, content)}
        return self.request("post", path, body, "multipart")

    def get_balance(self):
        return self.get("/account").json()["creditBalance"]

    def get_history(self):
        return self.get("/credits/transactions").json()["results"]

    def get_book(self, book):
        return self.get(f"/books/{book['id']}").json()

    def get_member(self, member):
        return self.get(f"/cast/{member['id']}").json()

    def purchase(self, product_id, transaction_id=None):
        receipt = f"sandbox:{transaction_id or uuid4()}"
        body = {"platform": "sandbox", "productId": product_id, "receipt": receipt}
        return self.post("/billing/verify", body)

    def add_member(self, **fields):
        return self.post("/cast", {"name": "Maya", "role": "child", "age": 4, **fields})

    def create_member(self, **fields):
        return _require_created(self.add_member(**fields))

    def request_outline(self, child=None, **fields):
        child = child or self.create_member()
        body = {"ideaText": "a brave little cloud", "childId": child["id"], **fields}
        return self.post("/outline", body)

    def create_outline(self, child=None, **fields):
        return _require_created(self.request_outline(child, **fields))

    def confirm_outline(self, outline, **edits):
        fields = {name: outline[name] for name in ("requestId", "title", "setting", "characters")}
        return self.post("/books", {**fields, **edits})

    def create_book(self, child=None, **edits):
        return _require_created(self.confirm_outline(self.create_outline(child), **edits))


def _require_created(response):
    assert response.status_code == 201, response.content
    return response.json()
