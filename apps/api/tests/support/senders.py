class FailingSender:
    """A sender whose error message quotes what it was asked to send."""

    def send(self, *arguments, **options):
        raise ConnectionError(f"cannot send arguments={arguments}")
