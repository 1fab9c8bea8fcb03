"""The suggestion list and its actions. Every route requires a signed-in maintainer."""

from http import HTTPStatus
from typing import get_args
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, abort, redirect, render_template, request, send_from_directory, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user
from pydantic import ValidationError

from hitzontzi.inbox.authentication import redirect_to_sign_in
from hitzontzi.inbox.listing import ListQuery, State, load_page
from hitzontzi.inbox.live_updates import SOCKET_PATH
from hitzontzi.suggestions import repository
from hitzontzi.suggestions.schemas import Category
from hitzontzi.suggestions.screenshots import upload_set

blueprint = APIBlueprint("suggestions", __name__, enable_openapi=False)


@blueprint.before_request
def require_maintainer() -> ResponseReturnValue | None:
    return None if current_user.is_authenticated else redirect_to_sign_in()


def parse_list_query() -> ListQuery:
    try:
        return ListQuery.model_validate(request.args.to_dict())
    except ValidationError as error:
        problem = error.errors()[0]
        abort(HTTPStatus.BAD_REQUEST, f"{problem['loc'][0]}: {problem['msg']}")


def build_url(endpoint: str = ".list_suggestions", **overrides: object) -> str:
    """Build a URL that keeps the filters and page number of the current request."""
    parameters = parse_list_query().model_dump(exclude_defaults=True)
    parameters.update(overrides)
    return url_for(endpoint, **parameters)


@blueprint.get("/")
def list_suggestions() -> str:
    query = parse_list_query()
    return render_template(
        "inbox/suggestions.html",
        query=query,
        page=load_page(query),
        states=get_args(State),
        categories=get_args(Category),
        build_url=build_url,
        socket_path=SOCKET_PATH,
    )


@blueprint.post("/suggestions/<uuid:id>/resolve")
def resolve_suggestion(id: UUID) -> ResponseReturnValue:
    repository.set_resolution(id, is_resolved=True)
    return redirect(build_url(), HTTPStatus.SEE_OTHER)


@blueprint.post("/suggestions/<uuid:id>/reopen")
def reopen_suggestion(id: UUID) -> ResponseReturnValue:
    repository.set_resolution(id, is_resolved=False)
    return redirect(build_url(), HTTPStatus.SEE_OTHER)


@blueprint.post("/suggestions/<uuid:id>/delete")
def delete_suggestion(id: UUID) -> ResponseReturnValue:
    repository.delete_suggestion(id)
    return redirect(build_url(), HTTPStatus.SEE_OTHER)


@blueprint.get("/screenshots/<filename>")
def get_screenshot(filename: str) -> Response:
    response = send_from_directory(upload_set.config.destination, filename)
    response.headers["Cache-Control"] = "private, no-cache"
    return response
