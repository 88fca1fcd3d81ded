import pytest

from documents import extract_passages


@pytest.fixture
def read_passages(tmp_path):
    def read(content, file_type):
        path = tmp_path / f"document.{file_type}"
        path.write_bytes(content)
        return extract_passages(path)

    return read


@pytest.fixture
def read_texts(read_passages):
    return lambda content, file_type: [passage.text for passage in read_passages(content, file_type)]
