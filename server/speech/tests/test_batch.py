from speech import transcribe_file, transcribe_files
from speech.samples import SAMPLE_MEETING_PATH


def test_process_pool_returns_each_transcript_or_error_in_order(tmp_path):
    empty_path = tmp_path / "empty.wav"
    empty_path.touch()

    transcript, error = transcribe_files([SAMPLE_MEETING_PATH, empty_path], model_directory=tmp_path, process_count=2)

    assert transcript == transcribe_file(SAMPLE_MEETING_PATH, model_directory=tmp_path)
    assert error.code == "no_speech"
