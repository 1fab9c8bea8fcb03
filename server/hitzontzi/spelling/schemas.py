from pydantic import Field

from hitzontzi.lexicon.languages import TranslatorLanguage
from hitzontzi.schemas import ApiModel, TranslatorText


class SpellingRequest(ApiModel):
    language: TranslatorLanguage
    text: TranslatorText


class Misspelling(ApiModel):
    word: str
    start_offset: int = Field(description="In UTF-16 code units of the submitted text.")
    end_offset: int = Field(description="Exclusive, in UTF-16 code units of the submitted text.")
    replacements: list[str] = Field(description="At most 3, with the capitalization of the word.")


class SpellingPayload(ApiModel):
    misspellings: list[Misspelling]
