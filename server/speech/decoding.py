"""Streaming decoding of an uploaded audio file."""

from collections.abc import Iterator
from itertools import chain, groupby
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer

from speech.chunks import SAMPLE_RATE, AudioChunk, split_into_chunks
from speech.errors import SpeechError

MAX_FILE_BYTES = 500 * 1024 * 1024
# The recorder stops a moment after it reaches its three-hour cap.
MAX_DURATION_SECONDS = 3 * 60 * 60 + 15
MAX_CORRUPT_PACKET_SHARE = 0.1

# Playlist demuxers (hls, concat, dash) open the files and URLs that an upload names, so only these may run.
DEMUXERS = ("mov", "mp3", "wav", "matroska", "flac", "aac")
# The file is passed as an object, so FFmpeg needs no protocol at all.
OPEN_OPTIONS = {"format_whitelist": ",".join(DEMUXERS), "protocol_whitelist": "none"}
# FFmpeg estimates the duration of these from the bit rate of the first packets, which can be far off.
ESTIMATED_DURATION_DEMUXERS = ("mp3", "aac")


def decode_chunks(path: Path) -> Iterator[AudioChunk]:
    """Yield the chunks of the file's first audio stream. The content decides the format, not the file name."""
    byte_count = path.stat().st_size
    if byte_count == 0:
        raise SpeechError("no_speech", "The file is empty")
    if byte_count > MAX_FILE_BYTES:
        raise SpeechError("file_too_large", f"byte_count={byte_count} exceeds {MAX_FILE_BYTES}")
    with path.open("rb") as file, _open_container(file) as container:
        if not container.streams.audio:
            raise SpeechError("unsupported_type", f"format={container.format.name} has no audio stream")
        if container.duration and container.format.name not in ESTIMATED_DURATION_DEMUXERS:
            _check_duration(container.duration / av.time_base)
        for chunk in split_into_chunks(_resample_frames(_decode_frames(container))):
            _check_duration(chunk.end_ms / 1000)
            yield chunk


def _open_container(file: BinaryIO) -> InputContainer:
    try:
        return av.open(file, mode="r", container_options=OPEN_OPTIONS)
    except av.error.ArgumentError as error:
        raise SpeechError("unsupported_type", f"The format is not one of {DEMUXERS}") from error
    except av.FFmpegError as error:
        raise SpeechError("corrupt_file", f"The container cannot be opened: {error.strerror}") from error


def _check_duration(seconds: float) -> None:
    if seconds > MAX_DURATION_SECONDS:
        raise SpeechError("audio_too_long", f"duration={seconds:.0f} s exceeds {MAX_DURATION_SECONDS} s")


def _decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    """Skip isolated corrupt packets: a recording that was cut off by a kill ends in one."""
    packet_count = corrupt_count = 0
    try:
        for packet in container.demux(container.streams.audio[0]):
            packet_count += 1
            try:
                yield from packet.decode()
            except av.FFmpegError:
                corrupt_count += 1
    except av.FFmpegError as error:
        raise SpeechError("corrupt_file", f"Reading failed at packet {packet_count}: {error.strerror}") from error
    if corrupt_count > MAX_CORRUPT_PACKET_SHARE * packet_count:
        raise SpeechError("corrupt_file", f"{corrupt_count} of {packet_count} packets cannot be decoded")


def _resample_frames(frames: Iterator[av.AudioFrame]) -> Iterator[bytes]:
    # A resampler accepts one input format, and a stream changes its format when the microphone changes.
    for _, uniform_frames in groupby(frames, lambda frame: (frame.sample_rate, frame.layout.name, frame.format.name)):
        resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE, frame_size=SAMPLE_RATE)
        try:
            for frame in chain(uniform_frames, [None]):
                yield from (block.to_ndarray().tobytes() for block in resampler.resample(frame))
        except av.FFmpegError as error:
            raise SpeechError("corrupt_file", f"Resampling failed: {error.strerror}") from error
