"""The application factory."""

from apiflask import APIFlask
from flask.typing import ResponseReturnValue
from werkzeug.middleware.proxy_fix import ProxyFix

from vereda.authorization import init_authorization
from vereda.cli import register_commands
from vereda.clients import Clients
from vereda.config import Settings
from vereda.database import commit_transaction, init_database
from vereda.error_handlers import register_error_handlers
from vereda.features import import_feature_modules
from vereda.json_codec import JsonRequest, PydanticJsonProvider
from vereda.openapi import API_VERSION, configure_openapi
from vereda.rate_limits import init_rate_limits
from vereda.request_logging import init_request_logging

# Views that accept files raise `request.max_content_length` for their own requests.
MAX_BODY_BYTES = 2 * 1024 * 1024


class TransactionalApp(APIFlask):
    json_provider_class = PydanticJsonProvider
    request_class = JsonRequest

    def dispatch_request(self) -> ResponseReturnValue:
        """Commit before responding, so that a success status always means a durable write."""
        response = super().dispatch_request()
        commit_transaction()
        return response


def create_app(settings: Settings, clients: Clients) -> APIFlask:
    app = TransactionalApp(
        __name__,
        title="Vereda API",
        version=API_VERSION,
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]  # Flask accepts None.
    )
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.extensions["clients"] = clients
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # As Flask documents it.
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )

    init_request_logging(app)
    init_database(app, settings)
    init_authorization(app, settings)
    init_rate_limits(app, settings)
    configure_openapi(app)
    register_error_handlers(app)
    register_commands(app)
    for views in import_feature_modules("views"):
        app.register_blueprint(views.blueprint)
    return app
