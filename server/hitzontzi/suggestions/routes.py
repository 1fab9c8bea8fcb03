from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from hitzontzi.errors import ApiError, ErrorResponse
from hitzontzi.rate_limiting import limiter
from hitzontzi.suggestions.repository import (
    SuggestionNotFoundError,
    attach_screenshot,
    store_suggestion,
)
from hitzontzi.suggestions.schemas import SuggestionRequest
from hitzontzi.suggestions.screenshots import (
    MAX_PIXEL_COUNT,
    MAX_SCREENSHOT_BYTES,
    InvalidScreenshotError,
    sanitize_screenshot,
)

# Per route and client address. Several classes of a school can share one address.
RATE_LIMIT = "120 per minute; 600 per day"

# @blueprint.input has no location for a raw request body.
SCREENSHOT_REQUEST_BODY = {
    "description": (
        f"PNG or JPEG data of at most {MAX_SCREENSHOT_BYTES} bytes and {MAX_PIXEL_COUNT} pixels."
    ),
    "required": True,
    "content": {"application/octet-stream": {}},
}

blueprint = APIBlueprint("suggestions", __name__)


@blueprint.post("/suggestions")
@limiter.limit(RATE_LIMIT)
@blueprint.input(SuggestionRequest)
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[400, 413, 422, 429, 503])
def create_suggestion(json_data: SuggestionRequest) -> None:
    """Store a suggestion. A repeated `id` stores nothing new."""
    store_suggestion(json_data)


@blueprint.put("/suggestions/<uuid:id>/screenshot")
@limiter.limit(RATE_LIMIT)
@blueprint.output({}, status_code=204)
@blueprint.doc(
    responses=[404, 413, 422, 429, 503], extensions={"requestBody": SCREENSHOT_REQUEST_BODY}
)
def upload_screenshot(id: UUID) -> None:
    """Attach a PNG or JPEG image to a suggestion. A repeated request replaces the image."""
    request.max_content_length = MAX_SCREENSHOT_BYTES
    try:
        attach_screenshot(id, sanitize_screenshot(request.get_data()))
    except InvalidScreenshotError as error:
        body = ErrorResponse(code="validation_error", message=f"screenshot: {error}")
        raise ApiError(422, body) from error
    except SuggestionNotFoundError as error:
        raise ApiError(404, ErrorResponse(code="not_found", message=f"id: {error}")) from error
