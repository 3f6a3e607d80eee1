"""Checks KML and GPX for references before GDAL sees them, and merges a KML's folders."""

from io import TextIOBase
from pathlib import Path
from typing import NoReturn
from urllib.parse import urlsplit
from xml.parsers import expat
from xml.sax.saxutils import XMLGenerator
from xml.sax.xmlreader import AttributesImpl

from hedgerow.imports.errors import UnreadableFileError
from hedgerow.imports.reading.source import check_feature_count
from hedgerow.imports.schemas import FailureCode

# GDAL makes a layer of each, and pyogrio parses the whole file again for each layer.
KML_CONTAINERS = {"Document", "Folder"}
FEATURE_ELEMENTS = {"Placemark", "wpt"}
KML_DATA_ELEMENTS = {"Data", "SimpleData", "SimpleField"}
# Keeps a user's column, such as "End", apart from the standard column that GDAL gives that name.
KML_DATA_PREFIX = "data:"


def write_filtered_xml(source: Path, destination: Path, is_archive_member: bool) -> str:
    """Copy `source` as UTF-8 with one KML container, and return the root's name: kml or gpx."""
    with source.open("rb") as content, destination.open("w", encoding="utf-8") as output:
        xml_filter = XmlFilter(output, is_archive_member)
        parser = expat.ParserCreate()
        parser.StartDoctypeDeclHandler = _check_doctype
        parser.EntityDeclHandler = _reject_reference
        parser.StartElementHandler = xml_filter.start_element
        parser.EndElementHandler = xml_filter.end_element
        parser.CharacterDataHandler = xml_filter.write_text
        parser.buffer_text = True
        try:
            parser.ParseFile(content)
        except (expat.ExpatError, LookupError, ValueError) as error:
            raise UnreadableFileError(FailureCode.CORRUPT) from error
    return xml_filter.root_name


class XmlFilter:
    def __init__(self, output: TextIOBase, is_archive_member: bool) -> None:
        self.root_name = ""
        self._writer = XMLGenerator(output, encoding="utf-8")
        self._is_archive_member = is_archive_member
        self._open_names: list[str] = []
        self._feature_count = 0
        self._writer.startDocument()

    def start_element(self, qualified_name: str, attributes: dict[str, str]) -> None:
        name = qualified_name.removeprefix("kml:")
        is_root = not self._open_names
        self._open_names.append(name)
        self._feature_count += name in FEATURE_ELEMENTS
        check_feature_count(self._feature_count)
        if name in KML_DATA_ELEMENTS:
            attributes["name"] = KML_DATA_PREFIX + attributes.get("name", "")
        if is_root:
            self._start_root(name, attributes)
        elif name not in KML_CONTAINERS:
            self._writer.startElement(name, AttributesImpl(attributes))

    def end_element(self, qualified_name: str) -> None:
        name = self._open_names.pop()
        if not self._open_names and self.root_name == "kml":
            self._writer.endElement("Document")
            self._writer.endElement("kml")
        elif name not in KML_CONTAINERS:
            self._writer.endElement(name)

    def write_text(self, text: str) -> None:
        if self._open_names[-1] == "href" and "NetworkLink" in self._open_names:
            self._check_link(text.strip())
        else:
            self._writer.characters(text)

    def _start_root(self, name: str, attributes: dict[str, str]) -> None:
        if name == "gpx":
            self.root_name = "gpx"
            self._writer.startElement(name, AttributesImpl(attributes))
        elif name == "kml" or name in KML_CONTAINERS:
            self.root_name = "kml"
            self._writer.startElement("kml", AttributesImpl({}))
            self._writer.startElement("Document", AttributesImpl({}))
        elif name == "OGRVRTDataSource":
            _reject_reference()
        else:
            raise UnreadableFileError(FailureCode.UNSUPPORTED)

    def _check_link(self, href: str) -> None:
        """Allow only a KMZ's links to its own members, which are all read anyway."""
        is_relative = not urlsplit(href).scheme and not href.startswith(("/", "\\", ".."))
        if not (self._is_archive_member and is_relative and href.lower().endswith(".kml")):
            _reject_reference()


def _check_doctype(name: str, system_id: str | None, *_: object) -> None:
    if system_id:
        _reject_reference()


def _reject_reference(*_: object) -> NoReturn:
    raise UnreadableFileError(FailureCode.EXTERNAL_REFERENCE)
