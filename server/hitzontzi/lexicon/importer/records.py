"""The records that the parsers produce."""

from dataclasses import dataclass, field
from typing import Any, NamedTuple

from hitzontzi.lexicon.content import Domain, PartOfSpeech, Source
from hitzontzi.lexicon.languages import Language


class Lexeme(NamedTuple):
    """A term of one language with one part of speech."""

    language: Language
    term: str
    pos: PartOfSpeech

    @property
    def inflection_pos(self) -> PartOfSpeech:
        """The external sources label names as nouns, but Basque names inflect differently."""
        is_name = self.pos is PartOfSpeech.NOUN and self.term[0].isupper()
        return PartOfSpeech.PROPER_NOUN if is_name else self.pos


class TermPair(NamedTuple):
    """One row of a bilingual dictionary: `headword` translates to `translation`."""

    headword: Lexeme
    translation: Lexeme
    source: Source
    # False for a later sense, and for a sense that is marked as regional, dated or informal.
    is_primary: bool = True
    domain: Domain | None = None
    # Apertium writes `hija` as `hijo` with this tag, and also puts it on nouns such as `mano`.
    has_feminine_tag: bool = False


class ParallelSentence(NamedTuple):
    """A sentence in Basque and in at least one other language."""

    texts: dict[Language, str]
    source: Source


@dataclass(slots=True, eq=False)
class Concept:
    """One meaning and its terms: a synset, a Wiktionary sense or a core vocabulary row."""

    source: Source
    members: dict[Language, list[Lexeme]] = field(default_factory=dict)
    # The members that Wiktionary lists for a synset. The wordnets are partly machine-translated.
    verified_members: tuple[Lexeme, ...] = ()
    examples: tuple[ParallelSentence, ...] = ()

    def get_members(self, language: Language) -> list[Lexeme]:
        return self.members.get(language, [])

    def get_all_members(self) -> list[Lexeme]:
        return [member for members in self.members.values() for member in members]


@dataclass
class SourceData:
    """The parsed content of all sources of one import."""

    core_concepts: list[Concept] = field(default_factory=list)
    synsets: list[Concept] = field(default_factory=list)
    wiktionary_senses: list[Concept] = field(default_factory=list)
    pairs: list[TermPair] = field(default_factory=list)
    sentences: list[ParallelSentence] = field(default_factory=list)
    form_counts: dict[Language, dict[str, int]] = field(default_factory=dict)
    inflected_forms: list[dict[str, Any]] = field(default_factory=list)
