"""The parent blueprint of the inbox: CSRF protection, security headers and error pages."""

from apiflask import APIBlueprint
from flask import Flask, Response, render_template
from flask_wtf.csrf import CSRFError, CSRFProtect  # type: ignore[import-untyped]
from werkzeug.exceptions import HTTPException

from hitzontzi.inbox import authentication, routes

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
    "connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)
CSRF_ERROR_MESSAGE = "This form has expired. If that happens again, use HTTPS and allow cookies."

csrf = CSRFProtect()

blueprint = APIBlueprint(
    "inbox",
    __name__,
    url_prefix="/inbox",
    static_folder="static",
    template_folder="templates",
    enable_openapi=False,
)
blueprint.register_blueprint(authentication.blueprint)
blueprint.register_blueprint(routes.blueprint)
blueprint.before_request(csrf.protect)


def init_app(app: Flask) -> None:
    # The JSON API uses no cookies, so only this blueprint checks tokens. A token is valid for the
    # whole session, because an inbox stays open for days.
    app.config.update(WTF_CSRF_CHECK_DEFAULT=False, WTF_CSRF_TIME_LIMIT=None)
    csrf.init_app(app)
    app.register_blueprint(blueprint)


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    response.headers["Referrer-Policy"] = "same-origin"
    return response


@blueprint.errorhandler(HTTPException)
def render_error_page(error: HTTPException) -> tuple[str, int]:
    message = CSRF_ERROR_MESSAGE if isinstance(error, CSRFError) else error.description
    return render_template("inbox/error.html", title=error.name, message=message), error.code or 500
