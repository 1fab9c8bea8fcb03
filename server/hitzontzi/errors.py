"""The JSON body that every error response has."""

import traceback
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from pydantic import Field
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from hitzontzi.lexicon.languages import Direction
from hitzontzi.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str = Field(description="A stable identifier of the cause, such as not_found.")
    message: str = Field(description="The cause in English. It names each invalid parameter.")
    similar_terms: list[str] = Field(
        default_factory=list, description="For a lookup miss: headwords with a similar spelling."
    )
    opposite_direction: Direction | None = Field(
        default=None, description="For a lookup miss: the opposite direction, if it has the term."
    )


class ApiError(Exception):
    """Ends the request with an error response."""

    def __init__(
        self, status_code: int, body: ErrorResponse, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(body.message)
        self.status_code = status_code
        self.body = body
        self.headers = headers or {}


def init_app(app: APIFlask) -> None:
    # Routes list their error status codes with @blueprint.doc(responses=[...]).
    app.config.update(
        HTTP_ERROR_SCHEMA=ErrorResponse.model_json_schema(), AUTO_VALIDATION_ERROR_RESPONSE=False
    )
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPError, handle_validation_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_request)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(Exception, handle_unexpected_error)


def handle_api_error(error: ApiError) -> Response:
    response = jsonify(error.body.model_dump(exclude_unset=True))
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def handle_validation_error(error: HTTPError) -> Response:
    """Flatten APIFlask's {location: {parameter: [messages]}} into one message."""
    problems = (
        f"{parameter}: {message}"
        for messages_by_parameter in error.detail.values()
        for parameter, messages in messages_by_parameter.items()
        for message in messages
    )
    body = ErrorResponse(code="validation_error", message="; ".join(problems))
    return handle_api_error(ApiError(error.status_code, body))


def handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    message = f"The request body exceeds the limit of {request.max_content_length} bytes."
    return handle_api_error(ApiError(413, ErrorResponse(code="request_too_large", message=message)))


def handle_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or 500)
    body = ErrorResponse(code=status.name.lower(), message=f"{status.phrase}: {error.description}")
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    return handle_api_error(ApiError(status, body, headers))


def handle_database_error(error: OperationalError) -> Response:
    current_app.logger.error("Database error in %s: %s", request.endpoint, error.orig)
    body = ErrorResponse(code="database_unavailable", message="The database is unavailable.")
    return handle_api_error(ApiError(503, body))


def handle_unexpected_error(error: Exception) -> Response:
    """Log the stack without the URL or the exception message: both can contain a user's text."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    current_app.logger.error("%s in %s\n%s", type(error).__name__, request.endpoint, stack)
    body = ErrorResponse(code="internal_server_error", message="An unexpected error occurred.")
    return handle_api_error(ApiError(500, body))
