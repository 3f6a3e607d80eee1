import pytest

from hedgerow.auth import password_changes
from tests.factories import PASSWORD, build_api_user, log_in_again, read_field_errors, read_json
from tests.mail_fixtures import read_reset_code

NEW_PASSWORD = "a new password"


@pytest.fixture
def request_code(client, tasks, mailbox):
    def send_request(user):
        read_json(client.post("/auth/password-reset", json={"email": user.email}))
        tasks.run_all()
        return read_reset_code(mailbox[-1])

    return send_request


def confirm_reset(user, code):
    body = {"email": user.email, "code": code, "newPassword": NEW_PASSWORD}
    return user.client.post("/auth/password-reset/confirm", json=body)


def change_password(user, current_password):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return user.post("/auth/password-change", json=body)


def can_log_in(user, password):
    body = {"email": user.email, "password": password}
    return user.client.post("/auth/login", json=body).is_success


def test_change_replaces_the_password(user):
    read_json(change_password(user, PASSWORD))

    assert can_log_in(user, NEW_PASSWORD)
    assert not can_log_in(user, PASSWORD)


def test_change_signs_out_other_devices(user):
    other_device = log_in_again(user)

    read_json(change_password(user, PASSWORD))

    assert user.get("/users/me").status_code == 200
    assert other_device.get("/users/me").status_code == 401


def test_change_needs_the_current_password(user):
    assert list(read_field_errors(change_password(user, "a guess"))) == ["currentPassword"]
    assert can_log_in(user, PASSWORD)


def test_change_can_be_repeated_after_a_lost_response(user):
    read_json(change_password(user, PASSWORD))

    assert change_password(user, PASSWORD).status_code == 204


def test_change_cancels_a_pending_reset(user, request_code):
    code = request_code(user)

    read_json(change_password(user, PASSWORD))

    assert confirm_reset(user, code).status_code == 422


def test_reset_replaces_the_password_and_every_session(client, user, request_code):
    new_device = build_api_user(client, read_json(confirm_reset(user, request_code(user))))

    assert can_log_in(user, NEW_PASSWORD)
    assert new_device.get("/users/me").status_code == 200
    assert user.get("/users/me").status_code == 401


def test_reset_code_works_once(user, request_code):
    code = request_code(user)
    read_json(confirm_reset(user, code))

    assert list(read_field_errors(confirm_reset(user, code))) == ["code"]


def test_reset_code_expires(user, request_code, monkeypatch):
    monkeypatch.setattr(password_changes, "RESET_CODE_MINUTES", -1)

    assert confirm_reset(user, request_code(user)).status_code == 422


def test_new_reset_code_replaces_the_old_one(user, request_code):
    old_code, new_code = request_code(user), request_code(user)

    assert confirm_reset(user, old_code).status_code == 422
    assert confirm_reset(user, new_code).status_code == 200


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
def test_five_wrong_codes_end_a_reset(user, request_code, wrong_count, expected_status):
    code = request_code(user)
    for _ in range(wrong_count):
        confirm_reset(user, "wrong")

    assert confirm_reset(user, code).status_code == expected_status


def test_reset_for_an_unknown_address_succeeds_without_mail(client, tasks, mailbox):
    response = client.post("/auth/password-reset", json={"email": "nobody@example.com"})
    tasks.run_all()

    assert response.status_code == 204
    assert mailbox == []
