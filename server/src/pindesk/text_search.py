"""Search in SQL that ignores case and accents, and gives no character a special meaning."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true


def fold_text(value: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    return func.lower(func.unaccent(value))


def contains_words(value: SQLColumnExpression[str], *, search: str) -> ColumnElement[bool]:
    """Match if `value` contains every word of `search`, in any order."""
    word_matches = (func.strpos(fold_text(value), fold_text(word)) > 0 for word in search.split())
    return and_(true(), *word_matches)
