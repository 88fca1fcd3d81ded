import av
import numpy as np
import pytest

from speech import decode_chunks
from speech.chunks import SAMPLE_RATE
from speech.samples import SAMPLE_MEETING_PATH


@pytest.fixture(scope="session")
def meeting_samples():
    [chunk] = decode_chunks(SAMPLE_MEETING_PATH)
    return chunk.get_samples(0, chunk.end_frame)


@pytest.fixture
def write_audio(tmp_path):
    """Encode 16 kHz samples to a file without an extension, as uploads are stored."""

    def write(samples, *, muxer="wav", codec="pcm_s16le", rate=SAMPLE_RATE, layout="mono", options=None):
        path = tmp_path / "upload"
        frame = av.AudioFrame.from_ndarray(samples.astype(np.float32)[np.newaxis], format="flt", layout="mono")
        frame.sample_rate = SAMPLE_RATE
        with av.open(path, "w", format=muxer, container_options=options) as container:
            stream = container.add_stream(codec, rate=rate, layout=layout)
            container.mux(stream.encode(frame))
            container.mux(stream.encode(None))
        return path

    return write
