import datetime as dt

from vereda.models.media import Media


def create_image(factory):
    return factory.create_row(
        Media,
        user_id=factory.create_user().id,
        content_hash=b"",
        server_at=dt.datetime(2026, 3, 16, tzinfo=dt.UTC),
        width=1,
        height=1,
    )


def create_product(client, **overrides):
    return client.post("/products", json={"name": "Cola 600 ml", "sku": "007"} | overrides)


def test_worker_reads_the_image_url(admin_client, worker_client, factory):
    image = create_image(factory)

    create_product(admin_client, imageUrl=image.url)

    assert worker_client.get("/products").json["items"][0]["imageUrl"] == image.url


def test_image_of_another_organisation_is_not_found(admin_client, other_factory):
    response = create_product(admin_client, imageUrl=create_image(other_factory).url)

    assert (response.status_code, response.json["details"]) == (404, {"parameter": "imageUrl"})


def test_null_removes_the_image(admin_client, factory):
    product = factory.create_product(image_id=create_image(factory).id)

    response = admin_client.patch(f"/products/{product.id}", json={"imageUrl": None})

    assert response.json["imageUrl"] is None


def test_sku_is_unique(admin_client, factory):
    factory.create_product(sku="007")

    assert create_product(admin_client).json["code"] == "duplicate_sku"


def test_search_matches_the_sku(admin_client, factory):
    factory.create_product("Cola", sku="MX-7")
    factory.create_product("Agua")

    products = admin_client.get("/products?search=mx-7").json["items"]

    assert [product["name"] for product in products] == ["Cola"]
