from hedgerow.imports.schemas import FailureCode, ImportQuestion, SkipReason


class UnreadableFileError(Exception):
    """The file cannot be imported, whatever the user answers."""

    def __init__(self, code: FailureCode) -> None:
        super().__init__(code)
        self.code = code


class InputRequiredError(Exception):
    """The file can be read in several ways, and no option says which."""

    def __init__(self, question: ImportQuestion) -> None:
        super().__init__(question.kind)
        self.question = question


class SkippedFeatureError(Exception):
    """One feature cannot become a point. The others are unaffected."""

    def __init__(self, reason: SkipReason, detail: str | None = None) -> None:
        super().__init__(reason)
        self.reason = reason
        self.detail = detail
