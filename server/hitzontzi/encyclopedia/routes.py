from apiflask import APIBlueprint, FileSchema
from flask import Response, current_app
from werkzeug.routing import PathConverter

from hitzontzi.encyclopedia.schemas import ArticlePayload, ImageQuery, TitleQuery
from hitzontzi.encyclopedia.titles import MAX_TITLE_BYTES, normalize_title
from hitzontzi.encyclopedia.wikipedia import Wikipedia
from hitzontzi.errors import ApiError, ErrorResponse
from hitzontzi.rate_limiting import limiter
from hitzontzi.schemas import Completions

# Per route: 35 clients behind one address, each sending a request every 3 s.
RATE_LIMIT = "700/minute"

blueprint = APIBlueprint("encyclopedia", __name__)
limiter.limit(RATE_LIMIT)(blueprint)


class TitleConverter(PathConverter):
    """Unlike `path`, this also matches a title that starts with a slash, such as /dev/null."""

    regex = "(?s:.+)"
    part_isolating = False


def get_wikipedia() -> Wikipedia:
    wikipedia: Wikipedia = current_app.extensions["wikipedia"]
    return wikipedia


@blueprint.get("/articles/search")
@blueprint.input(TitleQuery, location="query")
@blueprint.output(Completions)
@blueprint.doc(responses=[422, 429, 502, 503])
def search_titles(query_data: TitleQuery) -> Completions:
    """List the article titles that match the query."""
    query = normalize_title(query_data.q)
    return Completions(get_wikipedia().search_titles(query) if query else [])


@blueprint.get("/articles/<title:title>")
@blueprint.output(ArticlePayload)
@blueprint.doc(responses=[404, 422, 429, 502, 503])
def get_article(title: str) -> ArticlePayload:
    """Return an article as sanitized HTML."""
    title = normalize_title(title)
    if not 1 <= len(title.encode()) <= MAX_TITLE_BYTES:
        message = f"title: must have 1 to {MAX_TITLE_BYTES} bytes in UTF-8"
        raise ApiError(422, ErrorResponse(code="validation_error", message=message))

    if article := get_wikipedia().find_article(title):
        return article
    body = ErrorResponse(
        code="not_found",
        message="No article has this title.",
        similar_terms=[other for other in get_wikipedia().search_titles(title) if other != title],
    )
    raise ApiError(404, body)


@blueprint.get("/images")
@blueprint.input(ImageQuery, location="query")
@blueprint.output(FileSchema(), content_type="image/*")
@blueprint.doc(responses=[404, 422, 429, 502, 503])
def get_image(query_data: ImageQuery) -> Response:
    """Return an image from one of Wikimedia's image hosts."""
    if image := get_wikipedia().find_image(query_data.url):
        return Response(image.body, mimetype=image.media_type)
    raise ApiError(404, ErrorResponse(code="not_found", message="No image has this URL."))
