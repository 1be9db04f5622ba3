from dataclasses import dataclass
from pathlib import Path
from typing import Protocol


class FileStorage(Protocol):
    def write_file(self, name: str, content: bytes) -> None: ...

    def read_file(self, name: str) -> bytes: ...

    def delete_file(self, name: str) -> None:
        """Delete the file. An absent file is not an error."""


@dataclass(frozen=True)
class DirectoryFileStorage:
    directory: Path

    def write_file(self, name: str, content: bytes) -> None:
        path = self.get_path(name)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def read_file(self, name: str) -> bytes:
        return self.get_path(name).read_bytes()

    def delete_file(self, name: str) -> None:
        self.get_path(name).unlink(missing_ok=True)

    def get_path(self, name: str) -> Path:
        # Subdirectories keep each directory listing short.
        return self.directory / name[:2] / name
