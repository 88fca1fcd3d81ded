"""Streaming decoding of an uploaded audio file."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import chain, groupby
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer

from speech.chunks import SAMPLE_RATE, AudioChunk, split_into_chunks
from speech.errors import SpeechError, SpeechErrorCode

MAX_FILE_BYTES = 500 * 1024 * 1024
# The recorder stops a moment after it reaches its three-hour cap.
MAX_DURATION_SECONDS = 3 * 60 * 60 + 15
MAX_CORRUPT_PACKET_SHARE = 0.1
MIN_DECODED_SHARE = 0.25
OPPOSITE_PHASE_CORRELATION = -0.6

# Playlist demuxers (hls, concat, dash) open the files and URLs that an upload names, so only these may run.
DEMUXERS = ("mov", "mp3", "wav", "matroska", "flac", "aac", "caf")
DEMUXERS_WITH_ESTIMATED_DURATION = ("mp3", "aac")
# The file is passed as an object, so FFmpeg needs no protocol at all.
OPEN_OPTIONS = {"format_whitelist": ",".join(DEMUXERS), "protocol_whitelist": "none"}
# FFmpeg reports a damaged recording and a file of another type alike. The last alternative is MP3's and ADTS's sync.
SUPPORTED_SIGNATURE = re.compile(rb"....ftyp|RIFF....WAVE|\x1aE\xdf\xa3|fLaC|caff|ID3|\xff[\xe0-\xfb]", re.DOTALL)


def decode_chunks(path: Path) -> Iterator[AudioChunk]:
    """Yield the chunks of the file's first audio stream. The content decides the format, not the file name."""
    byte_count = path.stat().st_size
    if byte_count == 0:
        raise SpeechError("no_speech", "The file is empty")
    if byte_count > MAX_FILE_BYTES:
        raise SpeechError("file_too_large", f"byte_count={byte_count} exceeds {MAX_FILE_BYTES}")
    with _open_audio(path) as container:
        _check_duration(_read_duration(container))
    with _open_audio(path) as container:
        decoded_seconds = 0.0
        for chunk in split_into_chunks(_resample_frames(_decode_frames(container))):
            decoded_seconds = chunk.end_ms / 1000
            # A header can understate the duration.
            _check_duration(decoded_seconds)
            yield chunk
        _check_completeness(container, decoded_seconds)


@contextmanager
def _open_audio(path: Path) -> Iterator[InputContainer]:
    with path.open("rb") as file:
        has_supported_signature = SUPPORTED_SIGNATURE.match(file.peek())
        try:
            with av.open(file, mode="r", container_options=OPEN_OPTIONS) as container:
                if not container.streams.audio:
                    raise SpeechError("unsupported_type", f"format={container.format.name} has no audio stream")
                yield container
        except av.FFmpegError as error:
            code: SpeechErrorCode = "corrupt_file" if has_supported_signature else "unsupported_type"
            raise SpeechError(code, f"FFmpeg cannot read the file: {error.strerror}") from error


def _read_duration(container: InputContainer) -> float:
    """MediaRecorder writes no duration, and that of MP3 and ADTS is an estimate, so in doubt scan the packets."""
    if container.duration and container.duration <= MAX_DURATION_SECONDS * av.time_base:
        return container.duration / av.time_base
    stream = container.streams.audio[0]
    return float(sum(packet.duration or 0 for packet in container.demux(stream)) * (stream.time_base or 0))


def _check_duration(seconds: float) -> None:
    if seconds > MAX_DURATION_SECONDS:
        raise SpeechError("audio_too_long", f"duration={seconds:.0f} s exceeds {MAX_DURATION_SECONDS} s")


def _check_completeness(container: InputContainer, decoded_seconds: float) -> None:
    """Some demuxers skip damaged data without an error."""
    if container.format.name in DEMUXERS_WITH_ESTIMATED_DURATION:
        return
    declared_seconds = (container.duration or 0) // av.time_base
    if decoded_seconds < MIN_DECODED_SHARE * declared_seconds:
        raise SpeechError("corrupt_file", f"Only {decoded_seconds:.0f} s of duration={declared_seconds} s were decoded")


def _decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    """Skip isolated corrupt packets: a recording that was cut off by a kill ends in one."""
    packet_count = corrupt_count = 0
    for packet in container.demux(container.streams.audio[0]):
        packet_count += 1
        try:
            yield from packet.decode()
        except av.FFmpegError:
            corrupt_count += 1
    if corrupt_count > max(1, MAX_CORRUPT_PACKET_SHARE * packet_count):
        raise SpeechError("corrupt_file", f"{corrupt_count} of {packet_count} packets cannot be decoded")


def _resample_frames(frames: Iterator[av.AudioFrame]) -> Iterator[bytes]:
    # A resampler accepts one input format, and a stream changes its format when the microphone changes.
    for _, uniform_frames in groupby(frames, lambda frame: (frame.sample_rate, frame.layout.name, frame.format.name)):
        resampler = av.AudioResampler(format="s16", rate=SAMPLE_RATE, frame_size=SAMPLE_RATE)
        for frame in chain(uniform_frames, [None]):
            yield from map(_mix_channels, resampler.resample(frame))


def _mix_channels(block: av.AudioFrame) -> bytes:
    """Average the channels, inverting any in opposite phase to the loudest, which a plain average would cancel."""
    samples = block.to_ndarray().reshape(block.samples, -1).astype(np.float32)
    products = samples.T @ samples
    energies = products.diagonal()
    loudest = energies.argmax()
    is_opposite = products[loudest] < OPPOSITE_PHASE_CORRELATION * np.sqrt(energies[loudest] * energies)
    mix = samples @ np.where(is_opposite, -1, 1) / len(energies)
    return mix.round().clip(max=2**15 - 1).astype(np.int16).tobytes()
