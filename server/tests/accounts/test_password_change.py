from tests.support.accounts import NEW_PASSWORD
from tests.support.factories import PASSWORD


def change_password(client, current_password=PASSWORD):
    return client.post(
        "/auth/password", json={"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    )


def test_new_password_signs_in(worker_client, worker, accounts):
    assert change_password(worker_client).status_code == 204
    assert accounts.sign_in(worker.email).status_code == 200


def test_wrong_current_password_is_not_a_401(worker_client):
    response = change_password(worker_client, "incorrect")

    assert (response.status_code, response.json["code"]) == (422, "wrong_password")


def test_change_revokes_only_the_other_sessions(worker_client, create_client, worker):
    other_client = create_client(worker)

    change_password(worker_client)

    assert worker_client.get("/auth/me").status_code == 200
    assert other_client.get("/auth/me").status_code == 401


def test_change_revokes_a_mailed_code(worker_client, worker, accounts):
    accounts.request_reset(worker.email)

    change_password(worker_client)

    assert accounts.confirm_code(worker.email, accounts.read_latest_code()).status_code == 422


def test_admin_sets_a_password(admin_client, worker, accounts):
    admin_client.patch(f"/users/{worker.id}", json={"password": NEW_PASSWORD})

    assert accounts.sign_in(worker.email).status_code == 200


def test_password_set_by_an_admin_revokes_the_sessions(admin_client, worker, worker_client):
    admin_client.patch(f"/users/{worker.id}", json={"password": NEW_PASSWORD})

    assert worker_client.get("/auth/me").status_code == 401


def test_admin_who_sets_their_own_password_stays_signed_in(admin_client, admin):
    admin_client.patch(f"/users/{admin.id}", json={"password": NEW_PASSWORD})

    assert admin_client.get("/auth/me").status_code == 200
