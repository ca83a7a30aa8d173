import pytest


def get_names(response):
    return [item["name"] for item in response.json["items"]]


def test_cursor_continues_after_the_previous_page(admin_client, factory):
    for name in ["C", "A", "B"]:
        factory.create_zone(name)

    first_page = admin_client.get("/zones?limit=2")
    last_page = admin_client.get("/zones", query_string={"cursor": first_page.json["nextCursor"]})

    assert (get_names(first_page), get_names(last_page)) == (["A", "B"], ["C"])
    assert last_page.json["nextCursor"] is None


@pytest.mark.parametrize("query", ["cursor=abc", "cursor=WzFd", "cursor=MQ==", "limit=1001"])
def test_invalid_page_parameter_is_rejected(admin_client, query):
    assert admin_client.get(f"/zones?{query}").status_code == 422


def test_search_ignores_case_and_accents(admin_client, factory):
    factory.create_zone("Álvaro Obregón")
    factory.create_zone("Polanco")

    assert get_names(admin_client.get("/zones?search=OBREGON alv")) == ["Álvaro Obregón"]


def test_search_treats_wildcards_as_text(admin_client, zone):
    assert get_names(admin_client.get("/zones", query_string={"search": "%"})) == []


def test_active_filter_omits_deactivated_rows(admin_client, factory):
    factory.create_zone("Centro")
    factory.create_zone("Polanco", active=False)

    assert get_names(admin_client.get("/zones?active=true")) == ["Centro"]


def test_unchanged_list_answers_not_modified(worker_client):
    etag = worker_client.get("/zones").headers["ETag"]

    assert worker_client.get("/zones", headers={"If-None-Match": etag}).status_code == 304


def test_changed_list_is_sent_again(worker_client, factory):
    etag = worker_client.get("/zones").headers["ETag"]
    factory.create_zone("Polanco")

    assert worker_client.get("/zones", headers={"If-None-Match": etag}).status_code == 200


@pytest.mark.parametrize(("id_count", "expected_names"), [(0, []), (2, ["A", "B"])])
def test_ids_filter_selects_the_given_rows(admin_client, factory, id_count, expected_names):
    zone_ids = [str(factory.create_zone(name).id) for name in "ABC"]

    response = admin_client.get(f"/zones?ids={','.join(zone_ids[:id_count])}")

    assert get_names(response) == expected_names


@pytest.mark.parametrize(("id_count", "expected_status"), [(100, 200), (101, 422)])
def test_ids_filter_takes_up_to_100_ids(admin_client, zone, id_count, expected_status):
    response = admin_client.get(f"/zones?ids={','.join([str(zone.id)] * id_count)}")

    assert response.status_code == expected_status


def test_malformed_ids_filter_is_rejected(admin_client):
    assert admin_client.get("/zones?ids=1,2").status_code == 422


def test_edit_of_a_row_changes_the_etag(factory, worker_client, store):
    etag = worker_client.get("/stores").headers["ETag"]
    factory.update_row(store, active=False)

    assert worker_client.get("/stores", headers={"If-None-Match": etag}).status_code == 200


def test_new_following_page_changes_the_etag(factory, worker_client):
    factory.create_store("A")
    etag = worker_client.get("/stores?limit=1").headers["ETag"]
    factory.create_store("B")

    assert worker_client.get("/stores?limit=1", headers={"If-None-Match": etag}).status_code == 200


def test_edit_on_a_later_page_keeps_the_etag(factory, worker_client, stores):
    etag = worker_client.get("/stores?limit=1").headers["ETag"]
    factory.update_row(stores[2], active=False)

    response = worker_client.get("/stores?limit=1", headers={"If-None-Match": etag})

    assert (response.status_code, response.headers["ETag"]) == (304, etag)


def test_etag_that_a_compressing_proxy_weakened_still_matches(worker_client):
    etag = worker_client.get("/zones").headers["ETag"]

    assert worker_client.get("/zones", headers={"If-None-Match": f"W/{etag}"}).status_code == 304
