from dataclasses import dataclass
from functools import partialmethod
from uuid import uuid4

from amical.auth.passwords import crypt_context
from amical.auth.session_tokens import create_session_token
from amical.coaches.models import Block, Coach
from tests.harness import ApiClient

PASSWORD = "correct horse battery"


@dataclass
class CoachClient:
    """Sends requests as one signed-in coach."""

    api: ApiClient
    id: str
    email: str
    token: str

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.api.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def list_items(self, path, **parameters):
        return self.get(path, params=parameters).raise_for_status().json()["items"]


def create_coach(api, first_name="Karim", last_name="Benali", **columns):
    """Insert a verified, signed-in coach. `columns` override attributes of the `Coach` model."""
    now = api.clock.now()
    defaults = {
        "email": f"{uuid4().hex}@example.org",
        "password_hash": crypt_context.hash(PASSWORD),
        "region": "ile_de_france",
        "language": "en",
        "created_at": now,
        "verified_at": now,
    }
    coach = Coach(**defaults | columns)
    coach.set_name(first_name, last_name)
    with api.begin_transaction() as session:
        session.add(coach)
        session.flush()
        token = create_session_token(session, coach.id, now)
    return CoachClient(api, str(coach.id), coach.email, token)


def insert_block(blocker, blocked):
    """Insert a block without cancelling the items between the two coaches."""
    api = blocker.api
    with api.begin_transaction() as session:
        session.add(Block(blocker_id=blocker.id, blocked_id=blocked.id, created_at=api.clock.now()))
