def get_error(response):
    """Returns the status and the error code, after checking the error shape."""
    body = response.json()
    assert body.keys() == {"code", "detail"}, body
    return response.status_code, body["code"]
