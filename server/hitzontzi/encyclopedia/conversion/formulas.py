"""Renders MathML as linear text, such as x = (−b ± √(b² − 4ac))/(2a)."""

import re
from html import escape

from lxml.html import HtmlElement

from hitzontzi.encyclopedia.conversion.scripts import convert_to_unicode, render_script

RELATIONS = frozenset("=≠<>≤≥≈≡∼≃≅∝∈∉⊂⊆⊃⊇→←↔⇒⇐⇔⟶⟵⟹⟺⇌↦")
BINARY_OPERATORS = frozenset("+−-±∓×·⋅÷∪∩∧∨")
LARGE_OPERATORS = ("∑", "∏", "∫", "∬", "∮", "lim")
OPERAND_TERMINATORS = frozenset(")]}⟩|!′")
COMBINING_ACCENTS = {
    "→": "\u20d7",
    "¯": "\u0304",
    "‾": "\u0304",
    "―": "\u0304",
    "^": "\u0302",
    "~": "\u0303",
    "˙": "\u0307",
    "¨": "\u0308",
}
# Function application becomes a space. Invisible times, separator and plus are dropped.
INVISIBLE_OPERATORS = str.maketrans("\u2061", " ", "\u2062\u2063\u2064")
SUBSCRIPT_ELEMENT = re.compile(r"<sub>.*?</sub>")
SINGLE_SYMBOL = re.compile(r"[\d.,]+|\([^()]*\)|.?")
# Letters, such as a unit or dx, need no parentheses in a fraction.
FRACTION_OPERAND = re.compile(rf"{SINGLE_SYMBOL.pattern}|[^\W\d]+")


def render_formula(math: HtmlElement) -> str:
    return " ".join(render_node(math).split()).replace("( ", "(").replace(" )", ")")


def render_node(node: HtmlElement) -> str:
    if node.tag in ("annotation", "annotation-xml", "mphantom"):
        return ""
    if node.tag == "mspace":
        return " "
    if node.tag == "mo":
        return render_operator(node)
    if len(node) == 0:
        return escape(node.text or "", quote=False)
    return render_layout(node, [render_node(child) for child in node])


def render_layout(node: HtmlElement, children: list[str]) -> str:
    match node.tag, [child.strip() for child in children]:
        case "mfrac", [top, bottom] if node.get("linethickness") in ("0", "0em", "0pt"):
            return f"{top}; {bottom}"
        case "mfrac", operands:
            fraction = "/".join(parenthesize(operand, FRACTION_OPERAND) for operand in operands)
            return f" {fraction} "
        case "msqrt", _:
            return f"√{parenthesize(''.join(children).strip())} "
        case "mroot", [radicand, degree]:
            return f"{render_exponent(degree)}√{parenthesize(radicand)} "
        case "mover", [base, accent] if accent in COMBINING_ACCENTS:
            return base + COMBINING_ACCENTS[accent]
        case "mover" | "munder" | "munderover", [arrow, *labels] if arrow in RELATIONS:
            return f" {arrow}<sub>{' '.join(labels).strip()}</sub> "
        case "msub" | "munder", [base, subscript]:
            return attach_scripts(base, subscript, "")
        case "msup" | "mover", [base, superscript]:
            return attach_scripts(base, "", superscript)
        case "msubsup" | "munderover", [base, subscript, superscript]:
            return attach_scripts(base, subscript, superscript)
        case "mtable", rows:
            return "; ".join(rows)
        case "mtr", cells:
            return " ".join(cells)
    return "".join(children)


def render_operator(node: HtmlElement) -> str:
    operator = node.text_content().strip().translate(INVISIBLE_OPERATORS)
    if operator in RELATIONS or (operator in BINARY_OPERATORS and has_left_operand(node)):
        return f" {escape(operator)} "
    if operator in (",", ";") and has_left_operand(node):
        return f"{operator} "
    return escape(operator, quote=False)


def has_left_operand(operator: HtmlElement) -> bool:
    previous = operator.getprevious()
    return previous is not None and (previous.tag != "mo" or previous.text in OPERAND_TERMINATORS)


def attach_scripts(base: str, subscript: str, superscript: str) -> str:
    scripts = render_script("sub", subscript.replace(" ", "")) + render_exponent(superscript)
    if base in LARGE_OPERATORS:
        return f"{base}{scripts} "
    return (parenthesize(base) if "/" in SUBSCRIPT_ELEMENT.sub("", base) else base) + scripts


def render_exponent(exponent: str) -> str:
    unicode_text = convert_to_unicode("sup", exponent.replace(" ", ""))
    return f"^{parenthesize(exponent)} " if unicode_text is None else unicode_text


def parenthesize(expression: str, exempt_pattern: re.Pattern[str] = SINGLE_SYMBOL) -> str:
    is_exempt = exempt_pattern.fullmatch(SUBSCRIPT_ELEMENT.sub("", expression))
    return expression if is_exempt else f"({expression})"
