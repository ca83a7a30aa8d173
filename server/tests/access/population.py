"""Fills an organisation with a row of every kind. Functions return ids by placeholder name."""

from tests.access.endpoints import PRODUCT_FILE
from tests.support import records
from tests.support.factories import PASSWORD, OrganisationFactory, build_field
from tests.support.imports import ImportClient
from tests.support.records import MONDAY
from tests.support.tracking import open_breach
from vereda.models.user import Role

SUNDAY = "2026-03-15"


class PopulatedOrganisation:
    """Every name in the organisation contains `label`."""

    def __init__(self, app, session, label):
        self._app = app
        self._factory = OrganisationFactory(session)
        self._factory.update_row(self._factory.organisation, name=label)
        self.id = str(self._factory.organisation.id)
        self._zone = self._factory.create_zone(label)
        self._admin = self._create_user(label, Role.ADMIN)
        self._supervisor = self._create_user(label, Role.SUPERVISOR)
        self._admin_client, _ = self._sign_in(self._admin)
        self._catalogue_ids = self._create_catalogues(label)
        self.tokens_by_role = {}
        self.ids_by_role = {}
        self._label = label

    def add_callers(self):
        """Give one user of each role a session and records. `$user` is always the worker."""
        worker = self._create_user(self._label, Role.WORKER, supervisor_id=self._supervisor.id)
        self._worker = worker
        shared_ids = self._catalogue_ids | self._assign_work(worker)
        for user in (worker, self._supervisor, self._admin):
            client, self.tokens_by_role[user.role] = self._sign_in(user)
            self.ids_by_role[user.role] = shared_ids | self._upload_records(client)

    def add_other_team(self, label):
        supervisor = self._create_user(label, Role.SUPERVISOR)
        worker = self._create_user(label, Role.WORKER, supervisor_id=supervisor.id)
        client, _ = self._sign_in(worker)
        return self._assign_work(worker) | self._upload_records(client)

    def add_rows_of_every_kind(self):
        """Lengthen every list, with rows that reference other people, stores and forms."""
        previous_admin_client = self._admin_client
        self._admin_client, _ = self._sign_in(self._create_user(self._label, Role.ADMIN))
        self.add_other_team(self._label)
        self._zone = self._factory.create_zone(self._label)
        self._create_catalogues(f"{self._label} 2")
        self._assign_work(self._worker)
        self.add_other_team(self._label)
        records.complete_visit(previous_admin_client, self._stores[0], date=SUNDAY)

    def _create_user(self, name, role, **values):
        return self._factory.create_user(name=name, role=role, zone_id=self._zone.id, **values)

    def _sign_in(self, user):
        client = self._app.test_client()
        tokens = client.post("/auth/login", json={"email": user.email, "password": PASSWORD}).json
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {tokens['accessToken']}"
        return client, tokens

    def _create_catalogues(self, label):
        factory = self._factory
        image_id = records.upload_media(self._admin_client).json["id"]
        self._product = factory.create_product(label, image_id=image_id)
        fields = [
            build_field(label=label, type="product_list", product_ids=[self._product.id]),
            build_field(label=label, type="photo", key="photos"),
        ]
        self._form = factory.create_form(label, fields)
        self._survey = factory.create_survey(label, fields)
        self._stores = [
            factory.create_store(label, chain=label, zone_id=self._zone.id) for _ in range(3)
        ]
        importer = ImportClient(self._admin_client, self._app.extensions["clients"].task_queue)
        return {
            "zone": str(self._zone.id),
            "supervisor": str(self._supervisor.id),
            "invited_user": str(self._create_user(label, Role.WORKER, password_hash=None).id),
            "store": str(self._stores[0].id),
            "second_store": str(self._stores[1].id),
            "product": str(self._product.id),
            "product_image": image_id,
            "form": str(self._form.id),
            "survey": str(self._survey.id),
            "import": importer.import_file("products", PRODUCT_FILE)["id"],
        }

    def _assign_work(self, worker):
        store_ids = [str(store.id) for store in self._stores]
        schedule = {
            "userId": str(worker.id),
            "weekdays": [1],
            "storeIds": store_ids,
            "validFrom": MONDAY,
        }
        correction = records.build_correction(worker, clock_in_time="08:55")
        client = self._admin_client
        return {
            "user": str(worker.id),
            "schedule": client.post("/schedules", json=schedule).json["id"],
            "correction": client.post("/attendance/corrections", json=correction).json["id"],
        }

    def _upload_records(self, client):
        ids = {
            "media": records.upload_media(client).json["id"],
            "event": records.clock_in(client).json["id"],
            "skip": records.skip_store(client, self._stores[1]).json["id"],
            "previous_visit": records.complete_visit(client, self._stores[0], date=SUNDAY),
            "visit": records.complete_visit(client, self._stores[0]),
            "open_visit": records.check_in(client, self._stores[0]).json["id"],
        }
        answers = {"facings": {str(self._product.id): 4}, "photos": [f"/media/{ids['media']}"]}
        for visit_id in (ids["visit"], ids["open_visit"]):
            capture = records.save_capture(client, visit_id, self._form, answers).json
            response = records.save_response(client, visit_id, self._survey, answers).json
        open_breach(client)
        return ids | {
            "capture": capture["id"],
            "response": response["id"],
            "export": self._export_visits(client),
        }

    def _export_visits(self, client):
        payload = {"report": "visits", "format": "csv", "startDate": MONDAY, "endDate": MONDAY}
        export_id = client.post("/exports", json=payload).json["id"]
        self._app.extensions["clients"].task_queue.run_pending_tasks()
        return export_id
