from tests.support.imports import get_counts, list_errors


def test_product_is_updated_by_sku(import_client, factory):
    factory.create_product(sku="001")

    job = import_client.import_file("products", "sku,name\n001,Cola 1 L\n002,Water")

    assert get_counts(job) == (1, 1, 0)
    assert import_client.list_values("products", "name") == ["Cola 1 L", "Water"]


def test_active_column_deactivates_a_product(import_client, factory):
    factory.create_product(sku="001")

    import_client.import_file("products", "sku,name,activo\n001,Cola,No")

    assert import_client.list_values("products", "active") == [False]


def test_repeated_sku_with_another_name_is_rejected(import_client):
    job = import_client.import_file("products", "sku,name\n001,Cola\n001,Water")

    assert list_errors(job) == [(3, "sku", "duplicate_row")]


def test_punctuation_in_a_name_is_stored_verbatim(import_client):
    import_client.import_file("products", 'sku,name\n1,"=O\'Hara ""100%"" \\u0000 :x; --"')

    assert import_client.list_values("products", "name") == ['=O\'Hara "100%" \\u0000 :x; --']
