from apiflask import APIBlueprint, FileSchema
from flask import Response

from hitzontzi.encyclopedia.schemas import ArticlePayload, ImageQuery, TitleQuery
from hitzontzi.schemas import Completions

blueprint = APIBlueprint("encyclopedia", __name__)


@blueprint.get("/articles/search")
@blueprint.input(TitleQuery, location="query")
@blueprint.output(Completions)
@blueprint.doc(responses=[422, 502, 503])
def search_titles(query_data: TitleQuery) -> Completions:
    """List the article titles that match the query."""
    raise NotImplementedError


@blueprint.get("/articles/<path:title>")
@blueprint.output(ArticlePayload)
@blueprint.doc(responses=[404, 422, 502, 503])
def get_article(title: str) -> ArticlePayload:
    """Return an article as sanitized HTML."""
    raise NotImplementedError


@blueprint.get("/images")
@blueprint.input(ImageQuery, location="query")
@blueprint.output(FileSchema(), content_type="image/*")
@blueprint.doc(responses=[404, 422, 502, 503])
def get_image(query_data: ImageQuery) -> Response:
    """Return an image from one of Wikimedia's image hosts."""
    raise NotImplementedError
