"""A KML or GPX description, which Google Earth, My Maps and ArcGIS write as HTML."""

import re
from html.parser import HTMLParser

from hedgerow.imports.reading.source import MAX_COLUMN_LENGTH
from hedgerow.points.labels import LabelSet

# Named tags only, so that plain text such as `pH <6` or `<unknown>` stays as it is.
MARKUP_PATTERN = re.compile(
    r"<(?:br|hr|img|p|/(?:a|b|i|u|em|strong|font|span|div|h\d|li|table|html))\b[^<>]*>",
    re.IGNORECASE,
)
LINE_TAGS = {"br", "hr", "p", "div", "li", "dt", "dd", "h1", "h2", "h3", "h4", "h5", "h6"}
ROW_TAGS = {"table", "tr"}
CELL_TAGS = {"td", "th"}
HIDDEN_TAGS = {"script", "style", "title"}
WEB_PREFIXES = ("http://", "https://")
ARCGIS_NULL = "<Null>"
ARCGIS_HEADER = ["Field Name", "Field Value"]


def parse_description(
    description: str, attributes: dict[str, object]
) -> tuple[str, dict[str, str]]:
    """Return the plain text, and the label and value of each table row with two cells.

    What only repeats the feature's other `attributes` is left out.
    """
    if not MARKUP_PATTERN.search(description):
        return description, {}
    parser = _RowParser()
    parser.feed(description)
    parser.close()
    known_lines = {f"{label}: {value}".strip() for label, value in attributes.items()}
    labels = LabelSet(MAX_COLUMN_LENGTH)
    table, lines = {}, []
    for cells in parser.list_rows():
        if len(cells) != 2 or not cells[0]:
            lines += " | ".join(cells).strip(" |").splitlines()
        elif cells != ARCGIS_HEADER:
            label, value = cells[0].removesuffix(":"), cells[1]
            if f"{label}: {value}".strip() not in known_lines:
                table[labels.add_label(label)] = "" if value == ARCGIS_NULL else value
    # ArcGIS repeats the name or one value as the table's title.
    known_lines.update(map(str, attributes.values()), table.values(), [ARCGIS_NULL])
    return "\n".join(line for line in lines if line not in known_lines), table


class _RowParser(HTMLParser):
    """Collects text as rows of cells. Text outside a table is a row of one cell."""

    def __init__(self) -> None:
        super().__init__()
        # Rows of cells of text fragments. A row's first cell is the text before its first `td`.
        self._rows: list[list[list[str]]] = [[[]]]
        self._is_hidden = False
        self._link_url = ""

    def list_rows(self) -> list[list[str]]:
        rows = []
        for row in self._rows:
            leading_text, *cells = map(_join_fragments, row)
            rows += [[leading_text], cells]
        return rows

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        url = dict(attrs).get("src" if tag == "img" else "href") or ""
        if tag in CELL_TAGS:
            self._rows[-1].append([])
        elif tag == "a" and url.startswith(WEB_PREFIXES):
            self._link_url = url
        elif tag == "img" and url.startswith(WEB_PREFIXES):
            self._write_text(f"\n{url}\n")
        self._write_break(tag)
        self._is_hidden = tag in HIDDEN_TAGS

    def handle_endtag(self, tag: str) -> None:
        if tag == "a" and self._link_url:
            self._write_text(f" ({self._link_url})")
            self._link_url = ""
        self._write_break(tag)
        self._is_hidden = False

    def handle_data(self, data: str) -> None:
        if data.strip() == self._link_url:
            self._link_url = ""
        if not self._is_hidden:
            self._write_text(data.replace("\n", " "))

    def _write_break(self, tag: str) -> None:
        if tag in ROW_TAGS:
            self._rows.append([[]])
        elif tag in LINE_TAGS:
            self._write_text("\n")

    def _write_text(self, text: str) -> None:
        self._rows[-1][-1].append(text)


def _join_fragments(fragments: list[str]) -> str:
    lines = (" ".join(line.split()) for line in "".join(fragments).split("\n"))
    return "\n".join(filter(None, lines))
