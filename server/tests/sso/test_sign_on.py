from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

import httpx2
import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from dev.server import openid_provider
from hedgerow.auth.tasks import delete_expired_credentials
from hedgerow.sso import service
from tests.factories import build_api_user, read_error, read_field_errors, read_json
from tests.processes import find_free_port

VERIFIER = "v" * 43
EMAIL = "robin@example.com"
PROVIDER_CLIENT = httpx2.Client()


@pytest.fixture(autouse=True)
def _use_provider(configure_provider, provider_url):
    configure_provider(provider_url)


def start_sign_on(client, **overrides):
    body = {"redirectUri": "hedgerow://sso", "codeChallenge": create_s256_code_challenge(VERIFIER)}
    return client.post("/auth/sso/start", json=body | overrides)


def visit_provider(client, email=EMAIL, action="continue", **start_options):
    """Return the callback URL to which the provider sends the browser."""
    url = read_json(start_sign_on(client, **start_options))["authorizationUrl"]
    return PROVIDER_CLIENT.post(url, data={"email": email, "action": action}).headers["location"]


def authorize(client, **options):
    """Return the query of the final redirect to the app."""
    response = client.get(visit_provider(client, **options), follow_redirects=False)
    assert response.headers["location"].startswith("hedgerow://sso?")
    return dict(parse_qsl(urlsplit(response.headers["location"]).query))


def exchange_code(client, code, verifier=VERIFIER):
    return client.post("/auth/sso/exchange", json={"code": code, "codeVerifier": verifier})


def sign_on(client, **options):
    return exchange_code(client, authorize(client, **options)["code"])


def override_claims(monkeypatch, **overrides):
    build_claims = openid_provider.build_claims
    monkeypatch.setattr(
        openid_provider, "build_claims", lambda *args: build_claims(*args) | overrides
    )


def delete_account(user, code):
    body = {"sso": {"code": code, "codeVerifier": VERIFIER}, "keepPosts": True}
    return user.post("/users/me/deletion", json=body)


def test_configured_provider_is_announced(client):
    assert read_json(client.get("/auth/providers")) == {"sso": {"name": "Farm ID"}}


def test_first_sign_on_creates_an_account_without_password(client):
    account = read_json(sign_on(client))["user"]

    assert (account["email"], account["hasPassword"], account["displayName"]) == (
        EMAIL,
        False,
        None,
    )


def test_second_sign_on_finds_the_account_by_subject(client, monkeypatch):
    account = read_json(sign_on(client))["user"]
    override_claims(monkeypatch, email="renamed@example.com")

    assert read_json(sign_on(client))["user"] == account


def test_redirect_carries_only_a_one_time_code(client):
    query = authorize(client)

    assert list(query) == ["code"]
    assert exchange_code(client, query["code"]).status_code == 200
    assert read_error(exchange_code(client, query["code"])) == (401, "invalid_credentials")


def test_code_needs_its_verifier(client):
    assert exchange_code(client, authorize(client)["code"], "w" * 43).status_code == 401


def test_code_expires(client, monkeypatch):
    monkeypatch.setattr(service, "CODE_LIFETIME", timedelta(seconds=-1))

    assert sign_on(client).status_code == 401


def test_callback_works_once(client):
    callback_url = visit_provider(client)
    client.get(callback_url, follow_redirects=False)

    response = client.get(callback_url, follow_redirects=False)

    assert response.headers["location"] == "hedgerow://sso?error=expired"


def test_late_callback_returns_to_the_app_after_a_cleanup(client, resources, monkeypatch):
    monkeypatch.setattr(service, "ATTEMPT_LIFETIME", timedelta(hours=-2))
    callback_url = visit_provider(client)
    delete_expired_credentials(resources)

    response = client.get(callback_url, follow_redirects=False)

    assert response.headers["location"] == "hedgerow://sso?error=expired"


def test_callback_of_a_deleted_attempt_shows_a_page(client, resources, monkeypatch):
    monkeypatch.setattr(service, "ATTEMPT_LIFETIME", timedelta(days=-2))
    callback_url = visit_provider(client)
    delete_expired_credentials(resources)

    response = client.get(callback_url, follow_redirects=False)

    assert response.status_code == 410
    assert "<h1>This sign-in has expired</h1>" in response.text


def test_matching_email_does_not_link_an_account(client, user):
    assert read_error(sign_on(client, email=user.email)) == (409, "email_taken")


def test_unverified_email_creates_no_account(client, monkeypatch):
    override_claims(monkeypatch, email_verified=False)

    assert list(read_field_errors(sign_on(client))) == ["email"]


@pytest.mark.parametrize(
    "claims", [{"nonce": "other"}, {"aud": "other"}, {"iss": "https://example.com"}, {"exp": 1}]
)
def test_invalid_id_token_fails(client, monkeypatch, claims):
    override_claims(monkeypatch, **claims)

    assert authorize(client) == {"error": "failed"}


def test_cancelling_returns_to_the_app(client):
    assert authorize(client, action="cancel") == {"error": "cancelled"}


def test_other_redirect_is_refused(client):
    response = start_sign_on(client, redirectUri="hedgerow://sso.example.com")

    assert list(read_field_errors(response)) == ["redirectUri"]


def test_unreachable_provider_is_503(client, configure_provider):
    configure_provider(f"http://127.0.0.1:{find_free_port()}")

    assert read_error(start_sign_on(client)) == (503, "service_unavailable")


def test_reset_mail_points_to_the_provider(client, tasks, mailbox):
    sign_on(client)

    client.post("/auth/password-reset", json={"email": EMAIL})
    tasks.run_all()

    assert "Sign in with Farm ID" in mailbox[0].body


def test_reauthentication_confirms_deletion(client):
    user = build_api_user(client, read_json(sign_on(client)))

    assert delete_account(user, authorize(client, isReauthentication=True)["code"]).is_success


@pytest.mark.parametrize(
    "options", [{}, {"isReauthentication": True, "email": "other@example.com"}]
)
def test_other_sign_on_does_not_confirm_deletion(client, options):
    user = build_api_user(client, read_json(sign_on(client)))
    sign_on(client, email="other@example.com")

    response = delete_account(user, authorize(client, **options)["code"])

    assert list(read_field_errors(response)) == ["sso"]


def test_reauthentication_needs_a_fresh_login(client, monkeypatch):
    override_claims(monkeypatch, auth_time=1)

    assert authorize(client, isReauthentication=True) == {"error": "failed"}
