import pytest


@pytest.fixture
def survey_path(factory):
    return f"/surveys/{factory.create_survey(store_ids=[factory.create_store().id]).id}"


@pytest.mark.parametrize("store_ids", [None, "all"])
def test_all_stores_is_returned_as_null(admin_client, survey_path, store_ids):
    assert admin_client.patch(survey_path, json={"storeIds": store_ids}).json["storeIds"] is None


def test_chosen_stores_are_kept(admin_client, survey_path, factory):
    store_ids = [str(factory.create_store().id)]

    admin_client.patch(survey_path, json={"storeIds": store_ids})

    assert admin_client.get(survey_path).json["storeIds"] == store_ids


def test_empty_store_list_is_rejected(admin_client, survey_path):
    assert admin_client.patch(survey_path, json={"storeIds": []}).status_code == 422


def test_store_of_another_organisation_is_not_found(admin_client, survey_path, other_factory):
    response = admin_client.patch(survey_path, json={"storeIds": [other_factory.create_store().id]})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("end_date", "expected_status"), [("2025-12-31", 422), ("2026-01-01", 200)]
)
def test_survey_may_not_end_before_it_starts(admin_client, survey_path, end_date, expected_status):
    response = admin_client.patch(survey_path, json={"activeTo": end_date})

    assert response.status_code == expected_status
