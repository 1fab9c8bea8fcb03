"""Undoes the sound changes between a Basque stem and its affix.

Each function takes the `base` that remains of a form without the affix, and lists the stems
that would have that shape.
"""

import re

# A final r doubles before a vowel (lur, lurra), except in this closed class (ur, ura).
SINGLE_R_STEM = re.compile(r"\b(h?ur|zur|or|paper|plater|plazer|(e|edo)?zer|(i|edo)?nor)$")
VERB_WITHOUT_LINKING_VOWEL = re.compile(r"(a|[^k]e|gu|zu)$")
# bait- merges with the verb's first consonant: bait- + da = baita.
VERB_ONSET_BY_CAUSAL_PREFIX = {"baitz": "z", "bait": "d", "baik": "g", "bain": "n", "bail": "l"}


def restore_nominal_stems(base: str, suffix: str) -> list[str]:
    """Undo the doubled r (lurr-ean) and the loss of a final a (nesk-etan) before a vowel."""
    if suffix[0] not in "aeiou":
        return [base]
    stems = [] if suffix[0] == "i" else [base + "a"]
    if base.endswith("rr"):
        return stems if SINGLE_R_STEM.search(base[:-1]) else [base[:-1], *stems]
    if base.endswith("a") or (base.endswith("r") and not SINGLE_R_STEM.search(base)):
        return stems
    return [base, *stems]


def restore_name_with_article(base: str, _suffix: str) -> list[str]:
    """Restore the article that a place name drops in local cases: Euskal Herri-ko."""
    return [base + "a"]


def restore_plural_headword(base: str, _suffix: str) -> list[str]:
    """Restore the article of a headword without a singular: oporr-etan, from oporrak."""
    return [base + "ak"]


def restore_participles(root: str) -> list[str]:
    """List the participles, which are the headwords of verbs, that have `root`: har, hartu."""
    if root.endswith(("n", "l")):
        return [root + "du", root + "i"]
    if root.endswith("r"):
        return [root + "tu", root + "ri"]
    if root.endswith(("s", "z", "x")):
        return [root + "tu", root + "i"]
    return [root + "tu"]


def restore_verbal_noun_stems(base: str, suffix: str) -> list[str]:
    """-te follows a sibilant (idatzi, idazte) or replaces n (egin, egite); otherwise it is -tze."""
    has_final_sibilant = base.endswith(("s", "z", "x"))
    if suffix.startswith("tz"):
        return [] if has_final_sibilant else [*restore_participles(base), base]
    if has_final_sibilant:
        return [*restore_participles(base), f"{base[:-1]}t{base[-1]}i"]
    return [base + "n"]


def restore_compound_verb(base: str, _suffix: str) -> list[str]:
    """Restore the izan that a compound verb drops in the future: behar-ko, from behar izan."""
    return [base + " izan"]


def restore_finite_verbs(base: str, suffix: str) -> list[str]:
    """Undo the changes before a subordinating suffix, with or without its linking e."""
    if suffix.startswith("e"):
        if base.endswith("rr"):
            return [base[:-1]]  # dator, datorr-ela
        if base.endswith(("d", "r")):
            return [base + "a"]  # dira, dir-ela
        return [] if VERB_WITHOUT_LINKING_VOWEL.search(base) else [base]  # dago, dago-ela
    verbs = [base + "n"]  # zuen, zue-la
    if base.endswith("da"):
        verbs.append(base[:-2] + "t")  # dut, duda-la
    elif base.endswith("o") or (VERB_WITHOUT_LINKING_VOWEL.search(base) and base[-2:] != "ra"):
        verbs.append(base)  # dugu, dugu-la
    return verbs
