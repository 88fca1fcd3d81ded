"""Access to the weights that installed packages carry."""

from importlib.metadata import distribution
from pathlib import Path

import onnxruntime


def locate_package_file(distribution_name: str, relative_path: str) -> Path:
    """Find a package's file without importing the package, which would need torch."""
    return Path(str(distribution(distribution_name).locate_file(relative_path)))


def create_session(model: Path | bytes) -> onnxruntime.InferenceSession:
    """Parallelism comes from worker processes, so each session has one thread."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model, options, providers=["CPUExecutionProvider"])
