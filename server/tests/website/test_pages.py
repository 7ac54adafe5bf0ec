import re
from uuid import UUID

import pytest

LEGAL_PATHS = ["/terms", "/privacy"]
PAGE_PATHS = [
    "/",
    "/auth/reset-password",
    "/auth/verify",
    "/delete-account",
    f"/a/{UUID(int=1)}",
    f"/open/match_scheduled/{UUID(int=1)}",
    *LEGAL_PATHS,
]


@pytest.mark.parametrize("path", PAGE_PATHS)
@pytest.mark.parametrize(
    ("query", "accept_language", "expected_language"),
    [
        ("", "", "fr"),
        ("", "en-GB,en", "en"),
        ("?language=fr", "en", "fr"),
        ("?language=xx", "", "fr"),
    ],
)
def test_page_language_is_negotiated(api, path, query, accept_language, expected_language):
    response = api.get(path + query, headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected_language}">' in response.text


@pytest.mark.parametrize("path", LEGAL_PATHS)
@pytest.mark.parametrize("language", ["fr", "en"])
def test_legal_page_names_operator(api, path, language):
    text = api.get(path, params={"language": language}).text

    assert api.context.settings.operator_name in text
    assert f'<a href="mailto:{api.context.settings.operator_email}">' in text


def test_landing_page_links_to_configured_store_only(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "app_store_url", "https://store.example.org/amical")

    links = re.findall(r'class="button" href="(.*?)"', api.get("/").text)

    assert links == ["https://store.example.org/amical"]


def test_landing_page_without_store_links_opens_app(api):
    assert 'href="amical://"' in api.get("/").text


def test_static_files_of_landing_page_are_served(api):
    paths = re.findall(r'"(/static/.*?)"', api.get("/").text)

    assert {api.get(path).status_code for path in paths} == {200}
