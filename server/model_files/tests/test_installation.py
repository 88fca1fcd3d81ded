from concurrent.futures import ThreadPoolExecutor

import pytest

from model_files.installation import DownloadError, RemoteFile, download_file, install_model

CONTENT = b"123456789"
CHECKSUMS = {"crc32c": "4waSgw==", "sha256": "15e2b0d3c33891ebb0f1ef609ec419420c20e320ce94c65fbc8c3312448eb225"}


@pytest.fixture
def install_weights(mirror, model_directory):
    (mirror.directory / "weights").write_bytes(CONTENT)

    def install(checksum_type="sha256"):
        file = RemoteFile(mirror.url, "weights", CHECKSUMS[checksum_type], checksum_type)
        install_model(model_directory / "model", lambda directory: download_file(file, directory / "weights"))

    return install


@pytest.mark.parametrize("checksum_type", CHECKSUMS)
def test_verified_file_is_installed(install_weights, model_directory, checksum_type):
    install_weights(checksum_type)

    assert (model_directory / "model/weights").read_bytes() == CONTENT


@pytest.mark.parametrize("checksum_type", CHECKSUMS)
def test_wrong_checksum_leaves_no_file(install_weights, mirror, model_directory, checksum_type):
    (mirror.directory / "weights").write_bytes(CONTENT[:-1])

    with pytest.raises(DownloadError, match="checksum"):
        install_weights(checksum_type)

    assert list(model_directory.rglob("weights")) == []


def test_missing_file_reports_the_http_status(install_weights, mirror):
    (mirror.directory / "weights").unlink()

    with pytest.raises(DownloadError, match="404"):
        install_weights()


def test_concurrent_installations_download_once(install_weights, mirror):
    with ThreadPoolExecutor() as executor:
        list(executor.map(install_weights, ["sha256"] * 4))

    assert mirror.requested_paths == ["/weights"]


def test_files_of_a_killed_download_are_discarded(install_weights, model_directory):
    (model_directory / ".model.partial/stale").mkdir(parents=True)

    install_weights()

    assert [path.name for path in (model_directory / "model").iterdir()] == ["weights"]
