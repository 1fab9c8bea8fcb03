from typing import Literal

from pydantic import Field

from hitzontzi.lexicon.content import DictionaryContent
from hitzontzi.lexicon.inflection import Inflection
from hitzontzi.lexicon.languages import Direction
from hitzontzi.schemas import ApiModel, SearchQuery


class DictionaryQuery(ApiModel):
    dir: Direction
    q: SearchQuery


class CompletionQuery(ApiModel):
    tool: Literal["dictionary", "synonyms"]
    dir: Direction = Field(default="eu-es", description="Ignored for the synonyms tool.")
    q: SearchQuery


class DictionaryEntry(DictionaryContent):
    headword: str
    inflection: Inflection | None = Field(
        default=None, description="Present if the query is an inflected form of the headword."
    )
    alternative_headwords: list[str] = Field(
        default_factory=list, description="Other headwords of which the query can be a form."
    )
