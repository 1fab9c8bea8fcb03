"""Filters and paginates suggestions."""

import math
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from pydantic import BaseModel, PositiveInt
from sqlalchemy import func, select

from hitzontzi.database import create_session
from hitzontzi.suggestions.models import Suggestion
from hitzontzi.suggestions.schemas import Category

PAGE_SIZE = 25

State = Literal["open", "resolved"]


class ListQuery(BaseModel):
    state: State = "open"
    category: Category | None = None
    page: PositiveInt = 1


@dataclass(frozen=True)
class Page:
    suggestions: Sequence[Suggestion]
    number: int
    page_count: int
    # Counts within the selected category.
    counts_by_state: Counter[State]


def load_page(query: ListQuery) -> Page:
    """Return the requested page, newest first, or the last page if `query.page` is beyond it."""
    category_filter = {"category": query.category} if query.category else {}
    with create_session() as session:
        count_rows = session.execute(
            select(Suggestion.is_resolved, func.count())
            .filter_by(**category_filter)
            .group_by(Suggestion.is_resolved)
        )
        counts_by_state = Counter[State](
            {"resolved" if is_resolved else "open": count for is_resolved, count in count_rows}
        )
        page_count = max(1, math.ceil(counts_by_state[query.state] / PAGE_SIZE))
        page_number = min(query.page, page_count)
        suggestions = session.scalars(
            select(Suggestion)
            .filter_by(is_resolved=query.state == "resolved", **category_filter)
            .order_by(Suggestion.created_at.desc(), Suggestion.id.desc())
            .offset((page_number - 1) * PAGE_SIZE)
            .limit(PAGE_SIZE)
        ).all()
    return Page(suggestions, page_number, page_count, counts_by_state)
