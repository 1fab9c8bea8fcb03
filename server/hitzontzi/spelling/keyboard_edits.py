"""Generates the spellings that undo an extra, a missed or an adjacent keystroke."""

from collections.abc import Iterator

KEYBOARD_ROWS = ("qwertyuiop", "asdfghjklñ", "zxcvbnm")
ADJACENT_KEYS = {
    key: row[max(index - 1, 0) : index] + row[index + 1 : index + 2]
    for row in KEYBOARD_ROWS
    for index, key in enumerate(row)
}
COMMON_LETTERS = "abcdegiklmnoprstuz"


def generate_keyboard_edits(word: str) -> Iterator[str]:
    for index, letter in enumerate(word):
        for substitute in ["", *ADJACENT_KEYS.get(letter, "")]:
            yield word[:index] + substitute + word[index + 1 :]
    for index in range(len(word) + 1):
        for letter in COMMON_LETTERS:
            yield word[:index] + letter + word[index:]
