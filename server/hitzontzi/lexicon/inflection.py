"""The explanation of an inflected form. The app words it in the interface language."""

from enum import StrEnum, auto

from pydantic import ConfigDict, Field

from hitzontzi.schemas import ApiModel


class GrammaticalFeature(StrEnum):
    # Cases
    ABSOLUTIVE = auto()
    ERGATIVE = auto()
    DATIVE = auto()
    GENITIVE = auto()
    COMITATIVE = auto()
    BENEFACTIVE = auto()
    MOTIVATIVE = auto()
    INSTRUMENTAL = auto()
    INESSIVE = auto()
    LOCAL_GENITIVE = auto()
    ABLATIVE = auto()
    ALLATIVE = auto()
    TERMINATIVE = auto()
    DIRECTIONAL = auto()
    DESTINATIVE = auto()
    PARTITIVE = auto()
    PROLATIVE = auto()
    RELATIONAL = auto()
    # Degrees
    COMPARATIVE = auto()
    SUPERLATIVE = auto()
    EXCESSIVE = auto()
    DIMINUTIVE = auto()
    # Non-finite verb forms
    VERB_ROOT = auto()
    IMPERFECTIVE_PARTICIPLE = auto()
    FUTURE_PARTICIPLE = auto()
    STATIVE_PARTICIPLE = auto()
    ATTRIBUTIVE_PARTICIPLE = auto()
    MODAL_PARTICIPLE = auto()
    VERBAL_NOUN = auto()
    PURPOSIVE = auto()
    # Tenses and moods of finite verbs
    PRESENT = auto()
    PAST = auto()
    HYPOTHETICAL = auto()
    CONDITIONAL = auto()
    PAST_CONDITIONAL = auto()
    POTENTIAL = auto()
    HYPOTHETICAL_POTENTIAL = auto()
    PAST_POTENTIAL = auto()
    SUBJUNCTIVE = auto()
    PAST_SUBJUNCTIVE = auto()
    IMPERATIVE = auto()
    # Subordinating affixes
    COMPLETIVE = auto()
    RELATIVE = auto()
    TEMPORAL = auto()
    CAUSAL = auto()
    CIRCUMSTANTIAL = auto()
    MANNER = auto()
    CONDITION_OR_AFFIRMATION = auto()


class GrammaticalNumber(StrEnum):
    SINGULAR = auto()
    PLURAL = auto()
    PROXIMAL_PLURAL = auto()
    INDEFINITE = auto()


class GrammaticalPerson(StrEnum):
    """Values are the Basque pronouns."""

    FIRST_SINGULAR = "ni"
    SECOND_INFORMAL = "hi"
    THIRD_SINGULAR = "hura"
    FIRST_PLURAL = "gu"
    SECOND_SINGULAR = "zu"
    SECOND_PLURAL = "zuek"
    THIRD_PLURAL = "haiek"


class Agreement(ApiModel):
    """The persons that a finite verb marks."""

    model_config = ConfigDict(frozen=True)

    subject: GrammaticalPerson
    direct_object: GrammaticalPerson | None = None
    indirect_object: GrammaticalPerson | None = None


class Morpheme(ApiModel):
    model_config = ConfigDict(frozen=True)

    affix: str | None = Field(
        description="A suffix (-etatik) or a prefix (ba-); null for an irregular form."
    )
    feature: GrammaticalFeature
    number: GrammaticalNumber | None = None
    form: str | None = Field(default=None, description="If affix is null: the form (dago).")
    agreement: Agreement | None = None


class Analysis(ApiModel):
    morphemes: list[Morpheme] = Field(description="In order from the headword outwards.")


class Inflection(ApiModel):
    form: str
    analyses: list[Analysis] = Field(description="Empty if only the headword is known.")
