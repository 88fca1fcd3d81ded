import numpy as np
import pytest
from scipy.io import wavfile

from speech import SpeechError, decode_chunks, decoding
from speech.chunks import SAMPLE_RATE


def decode_seconds(path):
    return list(decode_chunks(path))[-1].end_ms / 1000


def get_error_code(path):
    with pytest.raises(SpeechError) as error:
        list(decode_chunks(path))
    return error.value.code


@pytest.mark.parametrize(
    ("muxer", "codec", "rate", "layout"),
    [
        ("ipod", "aac", 44_100, "stereo"),
        ("mp3", "libmp3lame", 22_050, "mono"),
        ("wav", "pcm_u8", 8_000, "mono"),
        ("wav", "pcm_s24le", 96_000, "5.1"),
        ("webm", "libopus", 48_000, "stereo"),
        ("flac", "flac", 32_000, "mono"),
        ("adts", "aac", 44_100, "mono"),
        ("caf", "pcm_s16le", 44_100, "mono"),
    ],
)
def test_supported_format_decodes_whole(write_audio, meeting_samples, muxer, codec, rate, layout):
    path = write_audio(meeting_samples[: 2 * SAMPLE_RATE], muxer=muxer, codec=codec, rate=rate, layout=layout)

    assert decode_seconds(path) == pytest.approx(2, abs=0.1)


@pytest.mark.parametrize(
    ("channel_gains", "expected_gain"),
    [
        pytest.param([1, 1], 1, id="equal"),
        pytest.param([1, -1], 1, id="opposite_phase"),
        pytest.param([0, 1], 0.5, id="one_silent"),
        pytest.param([0] * 9 + [1], 0.1, id="last_of_ten"),
    ],
)
def test_mix_of_channels_keeps_the_speech(tmp_path, meeting_samples, channel_gains, expected_gain):
    wavfile.write(tmp_path / "upload", SAMPLE_RATE, np.outer(meeting_samples, channel_gains))

    [chunk] = decode_chunks(tmp_path / "upload")

    assert np.allclose(chunk.get_samples(0, chunk.end_frame), expected_gain * meeting_samples, atol=1e-4)


def test_live_webm_without_duration_decodes(write_audio, meeting_samples):
    path = write_audio(meeting_samples, muxer="webm", codec="libopus", options={"live": "1"})

    assert decode_seconds(path) == pytest.approx(9.6, abs=0.1)


@pytest.mark.parametrize(("muxer", "codec"), [("adts", "aac"), ("webm", "libopus"), ("wav", "pcm_s16le")])
def test_recording_cut_off_by_a_kill_keeps_its_audio(write_audio, meeting_samples, muxer, codec):
    path = write_audio(meeting_samples, muxer=muxer, codec=codec)
    path.write_bytes(path.read_bytes()[: path.stat().st_size // 2 + 1])

    assert decode_seconds(path) == pytest.approx(4.8, abs=1)


@pytest.mark.parametrize("header_byte_count", [1, 3, 6, 7, 9])
def test_adts_cut_off_inside_a_header_keeps_its_audio(write_audio, meeting_samples, header_byte_count):
    path = write_audio(meeting_samples[: 2 * SAMPLE_RATE], muxer="adts", codec="aac")
    path.write_bytes(path.read_bytes() + path.read_bytes()[:header_byte_count])

    assert decode_seconds(path) == pytest.approx(2, abs=0.2)


def test_stream_that_changes_sample_rate_decodes_whole(write_audio, meeting_samples):
    samples = meeting_samples[: 2 * SAMPLE_RATE]
    first_part = write_audio(samples, muxer="adts", codec="aac", rate=44_100).read_bytes()
    path = write_audio(samples, muxer="adts", codec="aac", layout="stereo")
    path.write_bytes(first_part + path.read_bytes())

    assert decode_seconds(path) == pytest.approx(4, abs=0.3)


def test_m4a_without_its_index_is_corrupt(write_audio, meeting_samples):
    path = write_audio(meeting_samples, muxer="ipod", codec="aac")
    path.write_bytes(path.read_bytes()[:20_000])

    assert get_error_code(path) == "corrupt_file"


def test_m4a_with_overwritten_packets_is_corrupt(write_audio, meeting_samples):
    path = write_audio(meeting_samples, muxer="ipod", codec="aac")
    content = bytearray(path.read_bytes())
    content[5_000:45_000] = np.random.default_rng(0).bytes(40_000)
    path.write_bytes(content)

    assert get_error_code(path) == "corrupt_file"


def test_webm_with_only_a_header_is_corrupt(write_audio, meeting_samples):
    path = write_audio(meeting_samples, muxer="webm", codec="libopus")
    path.write_bytes(path.read_bytes()[:1_000] + np.random.default_rng(0).bytes(40_000))

    assert get_error_code(path) == "corrupt_file"


@pytest.mark.parametrize("name", ["notes.mp3", "notes.wav", "notes.m4a", "upload"])
def test_document_is_unsupported_whatever_its_name(tmp_path, name):
    (tmp_path / name).write_text("%PDF-1.7\n" + "These are the minutes.\n" * 200)

    assert get_error_code(tmp_path / name) == "unsupported_type"


def test_other_audio_container_is_unsupported(write_audio, meeting_samples):
    assert get_error_code(write_audio(meeting_samples, muxer="aiff", codec="pcm_s16be")) == "unsupported_type"


@pytest.mark.parametrize(
    "playlist",
    ["ffconcat version 1.0\nfile upload\n", "#EXTM3U\n#EXT-X-TARGETDURATION:10\n#EXTINF:9,\nupload\n#EXT-X-ENDLIST\n"],
)
def test_playlist_cannot_read_another_file(write_audio, meeting_samples, playlist):
    path = write_audio(meeting_samples).with_name("playlist.m3u8")
    path.write_text(playlist)

    assert get_error_code(path) == "unsupported_type"


def test_oversized_file_is_refused(tmp_path):
    with (tmp_path / "upload").open("wb") as file:
        file.truncate(decoding.MAX_FILE_BYTES + 1)

    assert get_error_code(tmp_path / "upload") == "file_too_large"


@pytest.mark.parametrize(("muxer", "codec"), [("wav", "pcm_s16le"), ("adts", "aac"), ("mp3", "libmp3lame")])
def test_long_recording_is_refused_before_its_first_chunk(write_audio, monkeypatch, muxer, codec):
    monkeypatch.setattr(decoding, "MAX_DURATION_SECONDS", 20)
    path = write_audio(np.zeros(30 * SAMPLE_RATE), muxer=muxer, codec=codec)

    with pytest.raises(SpeechError, match="audio_too_long"):
        next(decode_chunks(path))


def test_long_recording_without_duration_is_refused(write_audio, monkeypatch):
    monkeypatch.setattr(decoding, "MAX_DURATION_SECONDS", 20)
    path = write_audio(np.zeros(30 * SAMPLE_RATE), muxer="webm", codec="libopus", options={"live": "1"})

    assert get_error_code(path) == "audio_too_long"
