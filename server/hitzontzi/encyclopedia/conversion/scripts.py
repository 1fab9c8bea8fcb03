"""Superscripts and subscripts. React Native cannot shift a baseline, so Unicode forms are used."""

SUPERSCRIPTS = dict(
    zip(
        "0123456789+-−–=() abcdefghijklmnoprstuvwxyzT′″*∗∘.",
        "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᵀ′″**°˙",
        strict=True,
    )
)
SUBSCRIPTS = dict(zip("0123456789+-−=()", "₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎", strict=True))
CHARACTERS_BY_TAG = {"sup": SUPERSCRIPTS, "sub": SUBSCRIPTS}


def convert_to_unicode(tag: str, content_html: str) -> str | None:
    """Return the content of a `sup` or `sub` tag in Unicode, or None if a form is missing."""
    characters = CHARACTERS_BY_TAG[tag]
    if all(character in characters for character in content_html):
        return "".join(characters[character] for character in content_html)
    return None


def render_script(tag: str, content_html: str) -> str:
    unicode_text = convert_to_unicode(tag, content_html)
    return f"<{tag}>{content_html}</{tag}>" if unicode_text is None else unicode_text
