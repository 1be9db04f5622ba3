MAX_EXCERPT_LENGTH = 140


def build_excerpt(text: str) -> str:
    """Return `text` on one line, truncated to MAX_EXCERPT_LENGTH characters."""
    line = " ".join(text.split())
    if len(line) <= MAX_EXCERPT_LENGTH:
        return line
    return f"{line[: MAX_EXCERPT_LENGTH - 1]}…"
