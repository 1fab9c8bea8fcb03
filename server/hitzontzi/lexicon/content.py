"""The JSON documents in `Entry.content`. The API returns them with their headword."""

from enum import StrEnum

from pydantic import Field

from hitzontzi.schemas import ApiModel


class PartOfSpeech(StrEnum):
    """Values are the abbreviations that Basque dictionaries print."""

    NOUN = "iz."
    PROPER_NOUN = "izb."
    VERB = "ad."
    ADJECTIVE = "adj."
    ADVERB = "adb."
    PRONOUN = "izord."
    DETERMINER = "det."
    NUMERAL = "zenb."
    CONJUNCTION = "junt."
    ADPOSITION = "posp."
    PARTICLE = "part."
    INTERJECTION = "interj."
    PHRASE = "esap."


class Domain(StrEnum):
    """The subject domain of a specialist sense."""

    AGRICULTURE = "agriculture"
    ARTS = "arts"
    BIOLOGY = "biology"
    CHEMISTRY = "chemistry"
    COMPUTING = "computing"
    CONSTRUCTION = "construction"
    ECONOMICS = "economics"
    ENVIRONMENT = "environment"
    FOOD = "food"
    GEOGRAPHY = "geography"
    GOVERNMENT = "government"
    LAW = "law"
    LINGUISTICS = "linguistics"
    MATHEMATICS = "mathematics"
    MEDIA = "media"
    MEDICINE = "medicine"
    MILITARY = "military"
    MUSIC = "music"
    PHYSICS = "physics"
    SPORTS = "sports"
    TECHNOLOGY = "technology"
    TEXTILES = "textiles"
    TRANSPORT = "transport"


class Source(StrEnum):
    """The name by which a result credits its data."""

    OPEN_DATA_EUSKADI = "Open Data Euskadi"
    BASQUE_WORDNET = "Basque WordNet"
    OPEN_MULTILINGUAL_WORDNET = "Open Multilingual Wordnet"
    APERTIUM = "Apertium"
    WIKTIONARY = "Wiktionary"
    TATOEBA = "Tatoeba"
    CORE_VOCABULARY = "Hitzontzi core vocabulary (model-written)"


SOURCE_ORDER = tuple(Source)


def sort_sources(sources: set[Source]) -> list[str]:
    return sorted(sources, key=SOURCE_ORDER.index)


class Sense(ApiModel):
    pos: PartOfSpeech
    translations: list[str]
    examples: list[str] = Field(description="Sentences in the language of the headword.")
    example_translations: list[str] = Field(
        default_factory=list, description="The translation of the example with the same index."
    )
    domain: Domain | None = None


class DictionaryContent(ApiModel):
    senses: list[Sense]
    sources: list[str] = Field(default_factory=list)


class Glosses(ApiModel):
    """One translation of a sense per language, where the lexicon has one."""

    es: str | None = None
    fr: str | None = None
    en: str | None = None


class SynonymGroup(ApiModel):
    sense: str | None = Field(description="The Spanish gloss.")
    synonyms: list[str]
    pos: PartOfSpeech | None = None
    glosses: Glosses = Field(default_factory=Glosses)


class SynonymContent(ApiModel):
    groups: list[SynonymGroup]
    sources: list[str] = Field(default_factory=list)
