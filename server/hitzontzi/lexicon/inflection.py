"""The explanation of an inflected form. The app words it in the interface language."""

from enum import StrEnum

from pydantic import Field

from hitzontzi.schemas import ApiModel


class GrammaticalFeature(StrEnum):
    ABSOLUTIVE = "absolutive"
    ERGATIVE = "ergative"
    DATIVE = "dative"
    GENITIVE = "genitive"
    INESSIVE = "inessive"
    ABLATIVE = "ablative"
    ALLATIVE = "allative"


class GrammaticalNumber(StrEnum):
    SINGULAR = "singular"
    PLURAL = "plural"
    INDEFINITE = "indefinite"


class Morpheme(ApiModel):
    affix: str | None = Field(
        description="A suffix (-etatik) or a prefix (ba-); null for an irregular form."
    )
    feature: GrammaticalFeature
    number: GrammaticalNumber | None = None


class Analysis(ApiModel):
    morphemes: list[Morpheme] = Field(description="In order from the headword outwards.")


class Inflection(ApiModel):
    form: str
    analyses: list[Analysis] = Field(description="Empty if only the headword is known.")
