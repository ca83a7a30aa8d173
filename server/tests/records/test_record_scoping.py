import pytest

from tests.support.records import (
    TUESDAY,
    build_correction,
    cancel_visit,
    check_in,
    check_out,
    clock_in,
    list_values,
    save_capture,
    save_response,
    skip_store,
    upload_media,
)
from vereda.models.user import Role

LIST_PATHS = [
    "/attendance",
    "/attendance/corrections",
    "/route",
    "/route/skips",
    "/visits",
    "/captures",
    "/responses",
]


@pytest.fixture
def foreign_admin_client(create_client, other_factory):
    return create_client(other_factory.create_user(role=Role.ADMIN))


@pytest.fixture(params=["worker", "supervisor", "admin"])
def client_in_scope(request):
    return request.getfixturevalue(f"{request.param}_client")


@pytest.fixture(params=["other_worker", "other_supervisor", "foreign_admin"])
def client_out_of_scope(request):
    return request.getfixturevalue(f"{request.param}_client")


@pytest.fixture
def other_supervisor_client(create_client, factory):
    return create_client(factory.create_user(role=Role.SUPERVISOR))


@pytest.fixture
def one_record_per_list(factory, worker, worker_client, supervisor_client, store, form, survey):
    factory.create_schedule(worker, [store])
    clock_in(worker_client)
    supervisor_client.post("/attendance/corrections", json=build_correction(worker, "08:00"))
    skip_store(worker_client, store)
    visit_id = check_in(worker_client, store).json["id"]
    save_capture(worker_client, visit_id, form, {"facings": 3})
    save_response(worker_client, visit_id, survey, {"facings": 3})


def count_items_by_path(client):
    return {path: len(client.get(path).json["items"]) for path in LIST_PATHS}


@pytest.mark.usefixtures("one_record_per_list")
def test_lists_show_records_in_scope(client_in_scope):
    assert count_items_by_path(client_in_scope) == dict.fromkeys(LIST_PATHS, 1)


@pytest.mark.usefixtures("one_record_per_list")
def test_lists_omit_records_out_of_scope(client_out_of_scope):
    assert count_items_by_path(client_out_of_scope) == dict.fromkeys(LIST_PATHS, 0)


@pytest.mark.usefixtures("one_record_per_list")
def test_user_filter_omits_the_records_of_other_users(admin_client, other_worker):
    for path in LIST_PATHS:
        assert list_values(admin_client, path, "userId", userId=other_worker.id) == [], path


def test_user_filter_out_of_scope_is_not_found(client_out_of_scope, worker):
    for path in [*LIST_PATHS, "/route/eta"]:
        assert client_out_of_scope.get(f"{path}?userId={worker.id}").status_code == 404, path


@pytest.mark.usefixtures("schedule")
def test_future_route_out_of_scope_is_omitted(client_out_of_scope):
    assert list_values(client_out_of_scope, "/route", "storeId", date=TUESDAY) == []


def test_visit_out_of_scope_is_not_found(client_out_of_scope, visit_id):
    assert client_out_of_scope.get(f"/visits/{visit_id}").status_code == 404


def test_photo_in_scope_is_readable(worker_client, client_in_scope):
    assert client_in_scope.get(upload_media(worker_client).json["url"]).status_code == 200


def test_photo_out_of_scope_is_not_found(worker_client, client_out_of_scope):
    assert client_out_of_scope.get(upload_media(worker_client).json["url"]).status_code == 404


def test_product_image_is_readable_only_within_the_organisation(
    admin_client, worker_client, foreign_admin_client, factory
):
    media = upload_media(admin_client).json
    factory.create_product(image_id=media["id"])

    assert worker_client.get(media["url"]).status_code == 200
    assert foreign_admin_client.get(media["url"]).status_code == 404


@pytest.mark.parametrize(
    ("role", "expected_status"), [("supervisor", 403), ("admin", 403), ("other_worker", 404)]
)
def test_only_its_user_changes_a_visit(
    request, worker_client, visit_id, form, survey, role, expected_status
):
    client = request.getfixturevalue(f"{role}_client")
    capture = save_capture(worker_client, visit_id, form, {"facings": 3}).json

    responses = [
        save_capture(client, visit_id, form, {"facings": 4}),
        save_response(client, visit_id, survey, {"facings": 4}),
        client.delete(f"/captures/{capture['id']}"),
        check_out(client, visit_id),
        cancel_visit(client, visit_id),
    ]

    assert [response.status_code for response in responses] == [expected_status] * 5


def test_ids_of_another_organisation_are_not_found(worker_client, other_factory, store, visit_id):
    foreign_store, foreign_form = other_factory.create_store(), other_factory.create_form()

    responses = [
        check_in(worker_client, foreign_store),
        check_in(worker_client, store, requiredFormIds=[str(foreign_form.id)]),
        skip_store(worker_client, foreign_store),
        save_capture(worker_client, visit_id, foreign_form, {}),
        save_response(worker_client, visit_id, other_factory.create_survey(), {}),
    ]

    assert [response.status_code for response in responses] == [404] * 5


def test_cached_form_version_is_not_shared_between_organisations(
    worker_client, foreign_admin_client, other_factory, visit_id, form
):
    save_capture(worker_client, visit_id, form, {})
    foreign_visit = check_in(foreign_admin_client, other_factory.create_store()).json

    assert save_capture(foreign_admin_client, foreign_visit["id"], form, {}).status_code == 404
