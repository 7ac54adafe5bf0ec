import re

from tests.factories.coaches import PASSWORD

EMAIL = "karim@example.org"


def register_coach(api, **fields):
    body = {
        "firstName": "Karim",
        "lastName": "Benali",
        "email": EMAIL,
        "password": PASSWORD,
        "region": "ile_de_france",
        "language": "en",
    }
    return api.post("/auth/register", json=body | fields)


def sign_in(api, email=EMAIL, password=PASSWORD):
    return api.post("/auth/login", json={"email": email, "password": password})


def get_latest_link(api, email=EMAIL):
    return re.search(r"http\S+", api.list_mails(email)[-1].text).group()


def get_latest_token(api, email=EMAIL):
    return get_latest_link(api, email).split("token=")[1]


def verify_email(api, token):
    return api.post("/auth/verify", params={"token": token})


def request_reset_token(api, email):
    api.post("/auth/forgot", json={"email": email}).raise_for_status()
    return get_latest_token(api, email)
