"""Writes suggestions. Each function commits, then sends its signals."""

from uuid import UUID

from blinker import Signal
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from hitzontzi.database import create_session
from hitzontzi.suggestions.models import IdempotencyKey, Suggestion
from hitzontzi.suggestions.schemas import SuggestionRequest
from hitzontzi.suggestions.screenshots import Screenshot, delete_screenshot, save_screenshot

suggestion_created = Signal("Sent after a new suggestion is committed.")
suggestions_changed = Signal("Sent after any change that the inbox shows is committed.")


class SuggestionNotFoundError(Exception):
    """No suggestion has the given id."""


def store_suggestion(request: SuggestionRequest) -> None:
    """Insert the suggestion, unless its id was accepted before."""
    device_info = request.device_info if request.include_device_info else None
    insert_key = insert(IdempotencyKey).values(id=request.id).on_conflict_do_nothing()
    with create_session() as session, session.begin():
        if session.scalar(insert_key.returning(IdempotencyKey.id)) is None:
            return
        session.add(
            Suggestion(
                id=request.id,
                category=request.category,
                body=request.body,
                device_info=device_info.model_dump() if device_info else None,
            )
        )
    suggestions_changed.send()
    suggestion_created.send()


def attach_screenshot(suggestion_id: UUID, screenshot: Screenshot) -> None:
    with create_session() as session, session.begin():
        # The row lock serializes file access with concurrent uploads and with deletion.
        suggestion = session.get(Suggestion, suggestion_id, with_for_update=True)
        if suggestion is None:
            raise SuggestionNotFoundError(f"no suggestion has the id {suggestion_id}")
        suggestion.screenshot_filename = save_screenshot(suggestion_id, screenshot)
    suggestions_changed.send()


def set_resolution(suggestion_id: UUID, *, is_resolved: bool) -> None:
    with create_session() as session, session.begin():
        session.execute(
            update(Suggestion).filter_by(id=suggestion_id).values(is_resolved=is_resolved)
        )
    suggestions_changed.send()


def delete_suggestion(suggestion_id: UUID) -> None:
    """Delete the row and the screenshot file, if they exist."""
    with create_session() as session, session.begin():
        session.execute(delete(Suggestion).filter_by(id=suggestion_id))
        delete_screenshot(suggestion_id)
    suggestions_changed.send()
