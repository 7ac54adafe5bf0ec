import pytest

from amical.main import create_production_app


def get_startup_error():
    with pytest.raises(SystemExit) as raised:
        create_production_app()
    return raised.value.code


def test_every_missing_setting_is_named(environment, monkeypatch):
    for name in environment:
        monkeypatch.delenv(name)

    _heading, *lines = get_startup_error().splitlines()

    assert set(lines) == {f"  {name}: not set" for name in environment.keys() - {"SMTP_PORT"}}


def test_empty_setting_counts_as_missing(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "")

    assert "SMTP_HOST: not set" in get_startup_error()


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL"])
def test_invalid_setting_is_named_without_its_value(monkeypatch, name):
    monkeypatch.setenv(name, "confidential")

    message = get_startup_error()

    assert name in message
    assert "confidential" not in message
