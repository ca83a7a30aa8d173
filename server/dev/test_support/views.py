"""Endpoints that control the whole server, which therefore serves one test at a time."""

import datetime as dt
from http import HTTPStatus

from celery import current_app as celery
from flask import Blueprint, jsonify, request
from flask.typing import ResponseReturnValue

from dev.test_support.data import delete_all_rows, delete_redis_keys, load_demo_rows
from dev.test_support.environment import clock, mail, push, settings
from vereda.authorization import allow_anonymous
from vereda.features.organisation import service as organisation_service
from vereda.features.organisation.schemas import NewOrganisation

NO_CONTENT = ("", HTTPStatus.NO_CONTENT)

blueprint = Blueprint("test_support", __name__, url_prefix="/test-support")


@blueprint.post("/reset")
@allow_anonymous
def reset_server() -> ResponseReturnValue:
    delete_redis_keys(settings)
    delete_all_rows()
    mail.messages.clear()
    push.messages.clear()
    return NO_CONTENT


@blueprint.put("/time")
@allow_anonymous
def set_time() -> ResponseReturnValue:
    clock.set_time(dt.datetime.fromisoformat(request.get_json()["time"]))
    return NO_CONTENT


@blueprint.post("/organisations")
@allow_anonymous
def create_organisation() -> ResponseReturnValue:
    organisation_service.create_organisation(NewOrganisation.model_validate(request.get_json()))
    return NO_CONTENT


@blueprint.post("/demo-organisation")
@allow_anonymous
def load_demo_organisation() -> ResponseReturnValue:
    load_demo_rows()
    return NO_CONTENT


@blueprint.post("/tasks/<task_name>")
@allow_anonymous
def run_periodic_task(task_name: str) -> ResponseReturnValue:
    """Run a task to completion. No beat scheduler runs, so that tests are deterministic."""
    celery.tasks[task_name]()
    return NO_CONTENT


@blueprint.get("/mails")
@allow_anonymous
def list_mails() -> ResponseReturnValue:
    return jsonify(mail.messages)


@blueprint.get("/pushes")
@allow_anonymous
def list_pushes() -> ResponseReturnValue:
    return jsonify(push.messages)
