from apiflask import APIBlueprint

from vereda.authorization import get_caller, get_session_id
from vereda.features.push import service
from vereda.features.push.schemas import DeviceInput

blueprint = APIBlueprint("devices", __name__, url_prefix="/devices")


@blueprint.post("")
@blueprint.input(DeviceInput, arg_name="payload")
@blueprint.output({}, status_code=204)
def register_device(payload: DeviceInput) -> None:
    """Send the caller's push messages to this Expo token, until the session ends."""
    service.register_device(payload, get_session_id(), get_caller())
