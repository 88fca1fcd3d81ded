import errno

from common.logs import format_exception


def capture_chained_error(cause):
    try:
        try:
            raise cause
        except Exception as error:
            raise ValueError(str(error)) from error
    except ValueError as error:
        return error


def test_traceback_names_each_exception_without_its_message():
    text = format_exception(capture_chained_error(KeyError("Ana to send the report")))

    assert "KeyError" in text
    assert "capture_chained_error" in text
    assert "report" not in text


def test_traceback_keeps_the_message_of_an_infrastructure_error():
    text = format_exception(capture_chained_error(OSError(errno.ENOSPC, "No space left on device")))

    assert "No space left on device" in text
