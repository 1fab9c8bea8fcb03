import pytest

from tests.encyclopedia.parsoid import convert_html

SUM = "<mrow><mi>a</mi><mo>+</mo><mi>b</mi></mrow>"
HALF = "<mfrac><mn>1</mn><mn>2</mn></mfrac>"


@pytest.mark.parametrize(
    ("mathml", "expected"),
    [
        ("<mi>x</mi><mo>=</mo><mo>−</mo><mn>1</mn>", "x = −1"),
        ("<mi>a</mi><mo>&lt;</mo><mi>b</mi>", "a &lt; b"),
        (f"<msup><mi>x</mi>{SUM}</msup>", "xᵃ⁺ᵇ"),
        ("<msup><mi>e</mi><mrow><mi>i</mi><mi>π</mi></mrow></msup>", "e^(iπ)"),
        ("<msub><mi>H</mi><mn>2</mn></msub><mi>O</mi>", "H₂O"),
        (f"<mfrac>{SUM}<mrow><mn>2</mn><mi>c</mi></mrow></mfrac>", "(a + b)/(2c)"),
        (f"<mn>3</mn>{HALF}<mi>x</mi>", "3 1/2 x"),
        (f"<msup>{HALF}<mn>2</mn></msup>", "(1/2)²"),
        ("<msqrt><mi>a</mi><mi>b</mi></msqrt>", "√(ab)"),
        ("<msqrt><mn>2</mn></msqrt><mi>x</mi>", "√2 x"),
        ("<mroot><mi>x</mi><mn>3</mn></mroot>", "³√x"),
        ("<mi>sin</mi><mo>&#x2061;</mo><mi>x</mi>", "sin x"),
        ("<mover><mi>x</mi><mo>¯</mo></mover>", "x\u0304"),
        ("<munderover><mo>∑</mo><mn>1</mn><mi>n</mi></munderover><mi>k</mi>", "∑₁ⁿ k"),
        ("<mtable>" + f"<mtr><mtd>{SUM}</mtd></mtr>" * 2 + "</mtable>", "a + b; a + b"),
        ("<semantics><mi>π</mi><annotation>\\pi</annotation></semantics>", "π"),
    ],
)
def test_formula_is_rendered_as_linear_text(mathml, expected):
    source = f"<dl><dd><span><math>{mathml}</math></span></dd></dl>"

    assert convert_html(source) == f'<p class="formula">{expected}</p>'


def test_hidden_mathml_replaces_its_fallback_image():
    formula = (
        '<span class="mwe-math-element"><span style="display: none;"><math><mi>x</mi></math></span>'
        '<img src="https://wikimedia.org/api/rest_v1/media/math/render/svg/1" alt="x"/></span>'
    )

    assert convert_html(f"<p>Bedi {formula} zenbakia.</p>") == "<p>Bedi x zenbakia.</p>"
