import pytest

from hedgerow.core.settings import Settings, load_settings
from tests.processes import build_environment


@pytest.fixture(autouse=True)
def _set_variables(settings, monkeypatch):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "JWT_SECRET", "MEDIA_DIRECTORY"])
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required$"):
        load_settings(Settings)


def test_short_secret_is_refused_and_not_printed(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    with pytest.raises(SystemExit, match="JWT_SECRET") as error:
        load_settings(Settings)

    assert "hunter2" not in str(error.value)


def test_issuer_needs_a_client_id(monkeypatch):
    monkeypatch.setenv("OIDC_ISSUER", "https://example.com")

    with pytest.raises(SystemExit, match="OIDC_CLIENT_ID"):
        load_settings(Settings)
