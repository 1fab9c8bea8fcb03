from pydantic import Field

from hitzontzi.lexicon.languages import TranslatorLanguage
from hitzontzi.schemas import ApiModel, TranslatorText


class TranslationRequest(ApiModel):
    source_language: TranslatorLanguage = Field(alias="from")
    target_language: TranslatorLanguage = Field(alias="to")
    text: TranslatorText


class GlossaryItem(ApiModel):
    word: str
    headword: str
    translation: str


class TranslationPayload(ApiModel):
    source: str
    target: str
    source_language: TranslatorLanguage = Field(alias="from")
    target_language: TranslatorLanguage = Field(alias="to")
    sources: list[str] = Field(default_factory=list)
    glossary: list[GlossaryItem] = Field(default_factory=list)
