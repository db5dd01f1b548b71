import re
from typing import Any
from uuid import uuid4

import httpx

from dev.stack.processes import wait_until
from dev.stack.stack import Stack

Json = dict[str, Any]


class AccountClient:
    """A new account with one child, signed in over HTTP as the app does it."""

    def __init__(self, stack: Stack, *, child_name: str = "Maya", child_age: int = 4) -> None:
        self.http = httpx.Client(base_url=stack.url, timeout=60, trust_env=False)
        self.email = f"{uuid4().hex}@example.com"
        self.call("POST", "/auth/code", email=self.email)
        self.code = _read_code(stack, self.email)
        sign_in = self.call("POST", "/auth/verify", email=self.email, code=self.code)
        self.token: str = sign_in["token"]
        self.account_id: str = sign_in["accountId"]
        self.http.headers["Authorization"] = f"Bearer {self.token}"
        self.child = self.call("POST", "/cast", name=child_name, role="child", age=child_age)

    def call(self, method: str, path: str, **body: Any) -> Any:
        response = self.http.request(method, path, json=body or None).raise_for_status()
        return response.json() if response.content else None

    def buy_pack(self) -> None:
        receipt = f"sandbox:{uuid4()}"
        self.call(
            "POST", "/billing/verify", platform="sandbox", productId="pack_200", receipt=receipt
        )

    def create_outline(self, idea_text: str = "a brave little cloud") -> Json:
        outline: Json = self.call("POST", "/outline", ideaText=idea_text, childId=self.child["id"])
        return outline

    def confirm_outline(self, outline: Json) -> Json:
        book: Json = self.call("POST", "/books", **outline)
        return book

    def get_book(self, book: Json) -> Json:
        current_book: Json = self.call("GET", f"/books/{book['id']}")
        return current_book

    def wait_for_outcome(self, book: Json) -> Json:
        """Return `book` once it is ready or failed, polling through any outage."""

        def get_finished_book() -> Json | None:
            current_book = self.http.get(f"/books/{book['id']}").json()
            return current_book if current_book.get("status") in ("ready", "failed") else None

        return wait_until(get_finished_book, timeout_seconds=300)


def _read_code(stack: Stack, email: str) -> str:
    messages = (path.read_text() for path in sorted(stack.mail_directory.iterdir(), reverse=True))
    message = next(message for message in messages if email in message)
    return str(re.findall(r"Subject: (\d{6})", message)[-1])
