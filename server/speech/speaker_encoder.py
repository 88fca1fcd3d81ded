"""Resemblyzer's speaker encoder (three LSTM layers and a linear layer), run by ONNX Runtime instead of torch."""

from collections.abc import Sequence
from functools import cache
from typing import Any

import kaldi_native_fbank
import numpy as np
import onnx
import onnx.parser
from numpy.lib.stride_tricks import sliding_window_view
from onnxruntime import InferenceSession
from tinygrad.nn.state import torch_load

from speech.chunks import SAMPLE_RATE, FloatArray
from speech.runtime import create_session, locate_package_file

EMBEDDING_SIZE = 256
LAYER_COUNT = 3
MEL_BAND_COUNT = 40
FFT_SAMPLES = 400
HOP_SAMPLES = 160
BATCH_SIZE = 32
# The encoder reads mel power, not its logarithm, so it is sensitive to the level.
TARGET_RMS = 0.08

GRAPH = """
<ir_version: 8, opset_import: ["" : 17]>
encoder (float[steps, batch, 40] mels, int32[batch] lengths) => (float[batch, 256] embeddings)
<int64[1] axis0 = {0}, int64[1] axis1 = {1}>
{
    outputs0 = LSTM <hidden_size = 256> (mels, input_weights0, hidden_weights0, biases0, lengths)
    inputs1 = Squeeze (outputs0, axis1)
    outputs1 = LSTM <hidden_size = 256> (inputs1, input_weights1, hidden_weights1, biases1, lengths)
    inputs2 = Squeeze (outputs1, axis1)
    outputs2, states = LSTM <hidden_size = 256> (inputs2, input_weights2, hidden_weights2, biases2, lengths)
    final_state = Squeeze (states, axis0)
    projection = Gemm <transB = 1> (final_state, linear_weights, linear_biases)
    embeddings = Relu (projection)
}
"""


def embed_windows(windows: Sequence[FloatArray]) -> FloatArray:
    """Return one unit vector for each window of samples."""
    embeddings = np.empty((len(windows), EMBEDDING_SIZE), dtype=np.float32)
    indexes_by_length = sorted(range(len(windows)), key=lambda index: len(windows[index]))
    for offset in range(0, len(windows), BATCH_SIZE):
        indexes = indexes_by_length[offset : offset + BATCH_SIZE]
        embeddings[indexes] = _embed_batch([_compute_mel_power(windows[index]) for index in indexes])
    return normalize_rows(embeddings)


def normalize_rows(vectors: FloatArray) -> FloatArray:
    return vectors / np.maximum(np.linalg.norm(vectors, axis=1, keepdims=True), 1e-9)


def _embed_batch(spectrograms: Sequence[FloatArray]) -> FloatArray:
    lengths = np.array([len(spectrogram) for spectrogram in spectrograms], dtype=np.int32)
    mels = np.zeros((lengths.max(), len(spectrograms), MEL_BAND_COUNT), dtype=np.float32)
    for index, spectrogram in enumerate(spectrograms):
        mels[: len(spectrogram), index] = spectrogram
    return _load_session().run(None, {"mels": mels, "lengths": lengths})[0]


def _compute_mel_power(samples: FloatArray) -> FloatArray:
    gain = TARGET_RMS / max(float(samples.std()), 1e-6)
    taper = (gain * np.hanning(FFT_SAMPLES + 1)[:-1]).astype(np.float32)
    frames = sliding_window_view(samples, FFT_SAMPLES)[::HOP_SAMPLES]
    return np.abs(np.fft.rfft(frames * taper)) ** 2 @ _get_mel_filters().T


@cache
def _get_mel_filters() -> FloatArray:
    """Return librosa's filters, with which the encoder was trained."""
    mel_options = kaldi_native_fbank.MelBanksOptions()
    mel_options.num_bins = MEL_BAND_COUNT
    mel_options.low_freq = 0
    mel_options.is_librosa = True
    frame_options = kaldi_native_fbank.FrameExtractionOptions()
    frame_options.samp_freq = SAMPLE_RATE
    frame_options.round_to_power_of_two = False
    return np.array(kaldi_native_fbank.MelBanks(mel_options, frame_options).get_matrix(), dtype=np.float32)


@cache
def _load_session() -> InferenceSession:
    checkpoint: dict[str, Any] = torch_load(locate_package_file("resemblyzer", "resemblyzer/pretrained.pt"))
    state = {name: tensor.numpy() for name, tensor in checkpoint["model_state"].items()}
    weights = {"linear_weights": state["linear.weight"], "linear_biases": state["linear.bias"]}
    for layer in range(LAYER_COUNT):
        weights[f"input_weights{layer}"] = _reorder_gates(state[f"lstm.weight_ih_l{layer}"])
        weights[f"hidden_weights{layer}"] = _reorder_gates(state[f"lstm.weight_hh_l{layer}"])
        weights[f"biases{layer}"] = np.hstack(
            [_reorder_gates(state[f"lstm.bias_ih_l{layer}"]), _reorder_gates(state[f"lstm.bias_hh_l{layer}"])]
        )
    model = onnx.parser.parse_model(GRAPH)
    model.graph.initializer.extend(onnx.numpy_helper.from_array(array, name) for name, array in weights.items())
    return create_session(model.SerializeToString())


def _reorder_gates(parameters: FloatArray) -> FloatArray:
    """Convert torch's gate order to ONNX's, and add the direction axis."""
    input_gate, forget_gate, cell_gate, output_gate = np.split(parameters, 4)
    return np.concatenate([input_gate, output_gate, forget_gate, cell_gate])[np.newaxis]
