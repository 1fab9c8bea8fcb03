"""Sentence boundaries: those of sentencex, corrected for Basque and Spanish."""

from itertools import accumulate, pairwise

import regex
import sentencex

from hitzontzi.lexicon.languages import TranslatorLanguage

WHITESPACE = regex.compile(r"\s")

# sentencex does not split inside quotation marks, or after a word that is also in its list of
# abbreviations ("mar.", "jan."). Two words of that list are common as one-word sentences.
MISSED_BOUNDARY = regex.compile(
    r"""
    (?: \b (?: (?=\p{Ll}*[aeiouáéíóú]) \p{Ll}{2,} | No | Bien ) \. | [?!…] )
    [»”")]* \ + (?= [«“"(¿¡]* \p{Lu} )
    """,
    regex.VERBOSE,
)

# sentencex has no rules for Basque, where a full stop also marks an ordinal: "XX. mendean".
FALSE_BOUNDARY_BY_LANGUAGE = {
    "eu": regex.compile(
        r"""
        (?<= \b [IVXLC]+ \.\ + )
        | (?<= \b (?i: adib | dk | zk ) \.\ + )
        | (?<= (?: \d | \b (?: etab | or | jn | and ) ) \.\ + ) (?= \p{Ll} )
        | (?= [,;:] )
        """,
        regex.VERBOSE,
    ),
    "es": regex.compile(r"(?=[,;:])"),
}


def split_sentences(line: str, language: TranslatorLanguage) -> list[str]:
    """Split one line. The concatenation of the result equals `line`, whitespace included."""
    # sentencex 1.0 panics on multi-byte whitespace next to an initial.
    normalized_line = WHITESPACE.sub(" ", line)
    boundaries = {
        *accumulate(map(len, sentencex.segment(language, normalized_line))),
        *(match.end() for match in MISSED_BOUNDARY.finditer(normalized_line)),
    }
    false_boundary = FALSE_BOUNDARY_BY_LANGUAGE[language]
    indexes = {index for index in boundaries if not false_boundary.match(normalized_line, index)}
    return [line[start:end] for start, end in pairwise(sorted({0, *indexes, len(line)}))]
