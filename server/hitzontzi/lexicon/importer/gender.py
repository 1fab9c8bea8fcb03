"""Restores Spanish feminine nouns, which the dictionaries list under the masculine lemma."""

from collections import Counter, defaultdict

from hitzontzi.lexicon.content import PartOfSpeech
from hitzontzi.lexicon.importer.records import Concept, Lexeme, TermPair

# Pairs of a masculine ending and a feminine ending: hijo, hija; actor, actriz; conde, condesa.
GENDER_ENDINGS = (
    ("o", "a"),
    ("e", "a"),
    ("e", "esa"),
    ("e", "isa"),
    ("or", "ora"),
    ("or", "riz"),
    ("ón", "ona"),
    ("és", "esa"),
    ("ín", "ina"),
    ("os", "osa"),
    ("ey", "eina"),
    ("íncipe", "incesa"),
)


def get_feminine_forms(term: str) -> list[str]:
    """Return the possible feminine forms of a Spanish noun. Most of them do not exist."""
    head, separator, modifier = term.partition(" ")
    return [
        head.removesuffix(masculine) + feminine + separator + modifier
        for masculine, feminine in GENDER_ENDINGS
        if head.endswith(masculine)
    ]


def restore_feminine_nouns(pairs: list[TermPair], concepts: list[Concept]) -> list[TermPair]:
    """Replace `alaba: hijo` by `alaba: hija`: more concepts of `alaba` list the feminine form."""
    spanish_term_counts: dict[Lexeme, Counter[str]] = defaultdict(Counter)
    for concept in concepts:
        spanish_terms = [member.term for member in concept.get_members("es")]
        for member in concept.get_members("eu") + concept.get_members("fr"):
            spanish_term_counts[member].update(spanish_terms)

    def select_form(lexeme: Lexeme, counterpart: Lexeme) -> Lexeme:
        if lexeme.language != "es" or lexeme.pos is not PartOfSpeech.NOUN:
            return lexeme
        counts = spanish_term_counts[counterpart]
        forms = [lexeme.term, *get_feminine_forms(lexeme.term)]
        return lexeme._replace(term=max(forms, key=lambda form: counts[form]))

    return [
        pair._replace(
            headword=select_form(pair.headword, pair.translation),
            translation=select_form(pair.translation, pair.headword),
        )
        for pair in pairs
    ]
