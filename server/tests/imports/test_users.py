import pytest

from tests.support.imports import get_counts, list_errors
from vereda.models.user import Role


def get_user_value(import_client, name, field_name):
    return dict(import_client.list_values("users", "name", field_name))[name]


def test_only_new_active_users_are_invited(import_client, clients, worker):
    content = f"name,email,active\nAna,ana@example.com,\nBo,bo@example.com,no\nLu,{worker.email},"

    import_client.import_file("users", content)

    assert [message.recipient for message in clients.mail.messages] == ["ana@example.com"]


def test_new_user_without_role_is_a_worker(import_client):
    import_client.import_file("users", "name,email\nAna,ana@example.com")

    assert get_user_value(import_client, "Ana", "role") == "worker"


def test_email_matches_in_any_letter_case(import_client, worker):
    job = import_client.import_file("users", f"name,email\nLucía,{worker.email.upper()}")

    assert get_counts(job) == (0, 1, 0)


def test_update_keeps_the_values_of_absent_columns(import_client, factory, zone, admin):
    user = factory.create_user(role=Role.SUPERVISOR, zone_id=zone.id, supervisor_id=admin.id)

    import_client.import_file("users", f"name,email\nAna,{user.email}")

    field_names = ("name", "role", "zoneId", "supervisorId", "invitationPending")
    expected_values = ("Ana", "supervisor", str(zone.id), str(admin.id), False)
    assert expected_values in import_client.list_values("users", *field_names)


def test_zone_is_found_by_name(import_client, zone):
    import_client.import_file("users", "name,email,zone\nAna,ana@example.com,CENTRO")

    assert get_user_value(import_client, "Ana", "zoneId") == str(zone.id)


def test_zone_of_another_organisation_is_not_found(import_client, other_factory):
    other_factory.create_zone(name="Norte")

    job = import_client.import_file("users", "name,email,zone\nAna,ana@example.com,Norte")

    assert list_errors(job) == [(2, "zone", "reference_not_found")]


@pytest.mark.parametrize("reference", ["Raul@example.com", "S1", "raul diaz"])
def test_supervisor_may_be_further_down_the_file(import_client, reference):
    import_client.import_file(
        "users",
        "name,email,role,code,supervisor\n"
        f"Ana,ana@example.com,,,{reference}\n"
        "Raúl Díaz,raul@example.com,supervisor,S1,",
    )

    supervisor_id = get_user_value(import_client, "Raúl Díaz", "id")
    assert get_user_value(import_client, "Ana", "supervisorId") == supervisor_id


def test_shared_supervisor_name_is_ambiguous(import_client, factory, supervisor):
    factory.create_user(name="Carlos Peña", role=Role.SUPERVISOR)

    job = import_client.import_file("users", "name,email,supervisor\nA,a@example.com,Carlos Peña")

    assert list_errors(job) == [(2, "supervisor", "ambiguous_reference")]


def test_worker_cannot_be_a_supervisor(import_client, worker):
    job = import_client.import_file("users", "name,email,supervisor\nA,a@example.com,Lucía Ríos")

    assert list_errors(job) == [(2, "supervisor", "invalid_supervisor")]


def test_user_cannot_supervise_themselves(import_client):
    job = import_client.import_file("users", "name,email,role,supervisor\nA,a@example.com,admin,A")

    assert list_errors(job) == [(2, "supervisor", "invalid_supervisor")]


def test_rejected_supervisor_rejects_the_rows_that_depend_on_them(import_client):
    job = import_client.import_file(
        "users",
        "name,email,role,supervisor\n"
        "A,a@example.com,worker,B\n"
        "B,b@example.com,supervisor,C\n"
        "C,c@,supervisor,",
    )

    assert list_errors(job) == [
        (2, "supervisor", "invalid_supervisor"),
        (3, "supervisor", "invalid_supervisor"),
        (4, "email", "invalid_email"),
    ]


def test_user_of_another_organisation_is_untouched(import_client, other_factory, session):
    other_user = other_factory.create_user(name="Original")

    job = import_client.import_file("users", f"name,email\nChanged,{other_user.email}")

    session.refresh(other_user)
    assert (list_errors(job), other_user.name) == ([(2, "email", "duplicate_email")], "Original")


def test_employee_code_must_be_unique(import_client):
    job = import_client.import_file(
        "users", "name,email,code\nA,a@example.com,1\nB,b@example.com,1"
    )

    assert list_errors(job) == [(3, "code", "duplicate_code")]


@pytest.mark.parametrize(("field_name", "value"), [("role", "worker"), ("active", "no")])
def test_last_admin_is_kept(import_client, factory, admin, field_name, value):
    other_admin = factory.create_user(role=Role.ADMIN)
    content = f"name,email,{field_name}\nA,{other_admin.email},{value}\nB,{admin.email},{value}"

    job = import_client.import_file("users", content)

    assert list_errors(job) == [(3, field_name, "last_admin")]


def test_demoted_supervisor_loses_their_team(import_client, supervisor, worker):
    import_client.import_file("users", f"name,email,role\nCarlos,{supervisor.email},worker")

    assert get_user_value(import_client, "Lucía Ríos", "supervisorId") is None


def test_deactivation_revokes_sessions_permanently(import_client, worker, worker_client):
    import_client.import_file("users", f"name,email,active\nLucía,{worker.email},no")
    import_client.import_file("users", f"name,email,active\nLucía,{worker.email},yes")

    assert worker_client.get("/auth/me").status_code == 401
