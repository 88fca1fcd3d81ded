from processing.tests.runs import build_brief_request, get_outcome, run_job


def test_photo_gives_brief(member_client):
    request = build_brief_request(kind="document", sourceType="photo", pageTexts=["The rent is $900 a month."])

    assert get_outcome(run_job(member_client, "/briefs", **request)) == ("ready", 1)
