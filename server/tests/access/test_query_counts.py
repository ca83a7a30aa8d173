from tests.access.endpoints import CASES
from tests.support.statements import record_statements


def measure_lists(driver, engine):
    """Return the statement count and the item count of each case that reads a list."""
    statement_counts, item_counts = {}, {}
    for case in CASES:
        if not case.request_line.startswith("GET"):
            continue
        with record_statements(engine) as statements:
            reply = driver.send_request(case, "admin").json or {}
        if "items" in reply:
            statement_counts[case.request_line] = len(statements)
            item_counts[case.request_line] = len(reply["items"])
    return statement_counts, item_counts


def list_paths(request_lines):
    return {request_line.partition("?")[0] for request_line in request_lines}


def test_no_list_runs_more_statements_when_it_has_more_rows(driver, engine):
    initial_statement_counts, initial_item_counts = measure_lists(driver, engine)
    driver.own.add_rows_of_every_kind()

    statement_counts, item_counts = measure_lists(driver, engine)

    grown_lists = [line for line in item_counts if item_counts[line] > initial_item_counts[line]]
    assert list_paths(grown_lists) == list_paths(item_counts)
    assert statement_counts == initial_statement_counts
