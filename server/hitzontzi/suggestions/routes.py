from uuid import UUID

from apiflask import APIBlueprint

from hitzontzi.suggestions.schemas import ScreenshotRequest, SuggestionRequest

blueprint = APIBlueprint("suggestions", __name__)


@blueprint.post("/suggestions")
@blueprint.input(SuggestionRequest)
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[400, 413, 422, 429, 503])
def create_suggestion(json_data: SuggestionRequest) -> None:
    """Store a suggestion. A repeated `id` stores nothing new."""
    raise NotImplementedError


@blueprint.put("/suggestions/<uuid:id>/screenshot")
@blueprint.input(ScreenshotRequest, location="files")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[404, 413, 422, 429, 503])
def upload_screenshot(id: UUID, files_data: ScreenshotRequest) -> None:
    """Attach a PNG or JPEG image to a suggestion."""
    raise NotImplementedError
