"""Check-in, check-out and cancellation."""

import datetime as dt
from uuid import UUID

from sqlalchemy import bindparam, select

from vereda.authorization import Caller
from vereda.clock import get_current_time
from vereda.database import db
from vereda.device_time import assess_upload_timing
from vereda.errors import ApiError, ErrorCode
from vereda.features.live.events import publish_visit
from vereda.features.route.materialization import materialize_route_stops, update_stop_outcome
from vereda.features.visits.schemas import CancellationInput, CheckOutInput, VisitInput
from vereda.geometry import Position, compute_distance_m
from vereda.idempotency import WriteResult, create_record_once, lock_user_records
from vereda.local_time import convert_to_local_date
from vereda.models.form import MetricForm
from vereda.models.store import Store
from vereda.models.visit import Capture, Visit, VisitStatus
from vereda.scoping import get_visible_row, require_visible_ids

MIN_FAR_REASON_LENGTH = 5

SELECT_OWN_VISIT = select(Visit).filter_by(id=bindparam("id"), user_id=bindparam("user_id"))


def create_visit(
    payload: VisitInput, caller: Caller, device_time: dt.datetime | None
) -> WriteResult[Visit]:
    materialize_route_stops(caller.organisation)
    result = create_record_once(
        Visit, payload, caller.user, lambda: _build_visit(payload, caller, device_time)
    )
    if result.created:
        update_stop_outcome(caller.user.id, result.record.date, payload.store_id)
        publish_visit(caller.user, caller.organisation, result.record)
    return result


def check_out_visit(
    visit_id: UUID, payload: CheckOutInput, caller: Caller, device_time: dt.datetime | None
) -> None:
    visit = _lock_own_visit(visit_id, caller)
    if visit.check_out_at == payload.check_out_at:
        return
    if visit.status is not VisitStatus.IN_PROGRESS:
        raise build_visit_closed_error(visit)
    _reject_missing_forms(visit)
    visit.check_out_at = payload.check_out_at
    _flag_wrong_clock(visit, payload.check_out_at, device_time)
    _close_visit(visit, VisitStatus.COMPLETED, caller)


def cancel_visit(
    visit_id: UUID, payload: CancellationInput, caller: Caller, device_time: dt.datetime | None
) -> None:
    visit = _lock_own_visit(visit_id, caller)
    if (visit.cancelled_at, visit.cancel_reason) == (payload.cancelled_at, payload.reason):
        return
    if visit.status is not VisitStatus.IN_PROGRESS:
        raise build_visit_closed_error(visit)
    visit.cancelled_at = payload.cancelled_at
    visit.cancel_reason = payload.reason
    _flag_wrong_clock(visit, payload.cancelled_at, device_time)
    _close_visit(visit, VisitStatus.CANCELLED, caller)


def get_own_visit(visit_id: UUID, caller: Caller, parameter: str = "id") -> Visit:
    """Return a visit that the caller may change. Supervisors and admins only read others'."""
    visit = db.session.scalar(SELECT_OWN_VISIT, {"id": visit_id, "user_id": caller.user.id})
    if visit is None:
        require_visible_ids(Visit, [visit_id], caller, parameter)
        raise ApiError(ErrorCode.FORBIDDEN, f"Visit {visit_id} belongs to another user")
    return visit


def build_visit_closed_error(visit: Visit) -> ApiError:
    return ApiError(
        ErrorCode.VISIT_CLOSED,
        f"Visit {visit.id} already has status '{visit.status}'",
        {"status": visit.status},
    )


def _build_visit(payload: VisitInput, caller: Caller, device_time: dt.datetime | None) -> Visit:
    store = get_visible_row(Store, payload.store_id, caller, "storeId")
    position = Position(payload.check_in_lat, payload.check_in_lng)
    # Rounded to centimetres, so that floating-point error never makes a near check-in far.
    distance_m = round(compute_distance_m(position, store), 2)
    far = distance_m > store.radius_m
    if far:
        _require_far_reason(payload, store, distance_m)
    timing = assess_upload_timing(payload.check_in_at, device_time, get_current_time())
    return Visit(
        store_id=store.id,
        store_chain=store.chain,
        date=convert_to_local_date(payload.check_in_at, caller.organisation.timezone),
        # `update_stop_outcome` sets it when the store is on that date's route.
        planned=False,
        check_in_at=payload.check_in_at,
        check_in_lat=position.lat,
        check_in_lng=position.lng,
        check_in_accuracy_m=payload.check_in_accuracy_m,
        location_mocked=payload.location_mocked,
        clock_skewed=timing.clock_skewed,
        synced_late=timing.synced_late,
        distance_m=distance_m,
        far=far,
        far_reason=payload.far_reason or None,
        required_form_ids=_resolve_required_form_ids(payload, caller),
    )


def _require_far_reason(payload: VisitInput, store: Store, distance_m: float) -> None:
    # With an older version, the phone may have measured against another position or radius.
    if payload.store_version is not None and payload.store_version < store.version:
        return
    if len(payload.far_reason or "") < MIN_FAR_REASON_LENGTH:
        raise ApiError(
            ErrorCode.FAR_REASON_REQUIRED,
            f"farReason: at least {MIN_FAR_REASON_LENGTH} characters are required, because "
            f"distanceM {distance_m} exceeds radiusM {store.radius_m}",
            {"distanceM": distance_m, "radiusM": store.radius_m},
        )


def _resolve_required_form_ids(payload: VisitInput, caller: Caller) -> list[UUID]:
    if payload.required_form_ids is not None:
        require_visible_ids(MetricForm, payload.required_form_ids, caller, "requiredFormIds")
        return payload.required_form_ids
    return list(
        db.session.scalars(
            select(MetricForm.id)
            .filter_by(org_id=caller.organisation.id, active=True, required=True)
            .order_by(MetricForm.name)
        )
    )


def _lock_own_visit(visit_id: UUID, caller: Caller) -> Visit:
    materialize_route_stops(caller.organisation)
    lock_user_records(caller.user.id)
    return get_own_visit(visit_id, caller)


def _reject_missing_forms(visit: Visit) -> None:
    captured_form_ids = select(Capture.form_id).where(Capture.visit_id == visit.id, Capture.current)
    missing_forms = db.session.execute(
        select(MetricForm.id, MetricForm.name)
        .where(MetricForm.id.in_(visit.required_form_ids), MetricForm.id.not_in(captured_form_ids))
        .order_by(MetricForm.name)
    ).all()
    if missing_forms:
        form_names = [form.name for form in missing_forms]
        raise ApiError(
            ErrorCode.REQUIRED_FORM_MISSING,
            f"Visit {visit.id} has no capture of the required forms {form_names}",
            {"formIds": [form.id for form in missing_forms], "formNames": form_names},
        )


def _flag_wrong_clock(
    visit: Visit, closed_at: dt.datetime, device_time: dt.datetime | None
) -> None:
    """Flag a device clock that changed during the visit. Refusing would lose the visit's work."""
    timing = assess_upload_timing(closed_at, device_time, get_current_time())
    if timing.clock_skewed or closed_at < visit.check_in_at:
        visit.clock_skewed = True


def _close_visit(visit: Visit, status: VisitStatus, caller: Caller) -> None:
    visit.status = status
    db.session.flush()
    update_stop_outcome(visit.user_id, visit.date, visit.store_id)
    publish_visit(caller.user, caller.organisation, visit)
