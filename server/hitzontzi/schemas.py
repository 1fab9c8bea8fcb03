"""Schema types that several blueprints use."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, RootModel
from pydantic.alias_generators import to_camel

MAX_QUERY_LENGTH = 200
MAX_TEXT_LENGTH = 2000


class ApiModel(BaseModel):
    """A model whose snake_case fields are camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


def reject_nul(text: str) -> str:
    """Reject U+0000, which PostgreSQL text values and C strings cannot contain."""
    if "\0" in text:
        raise ValueError("must not contain the NUL character (U+0000)")
    return text


def reject_blank(text: str) -> str:
    if not text.strip():
        raise ValueError("must not be blank")
    return text


SearchQuery = Annotated[
    str,
    Field(min_length=1, max_length=MAX_QUERY_LENGTH),
    AfterValidator(reject_nul),
    AfterValidator(reject_blank),
]
TranslatorText = Annotated[
    str,
    Field(min_length=1, max_length=MAX_TEXT_LENGTH),
    AfterValidator(reject_nul),
    AfterValidator(reject_blank),
]


class Completions(RootModel[list[str]]):
    """Terms offered for partially typed input, best first."""
