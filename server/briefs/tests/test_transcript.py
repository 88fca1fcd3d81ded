from briefs.models import TranscriptSegment
from briefs.tests.factories import create_brief


def test_transcript_lists_segments_in_order_with_a_constant_query_count(
    member, member_client, django_assert_num_queries
):
    session = create_brief(member).sessions.get()
    speaker = session.speakers.get()
    TranscriptSegment.objects.bulk_create(
        TranscriptSegment(session=session, speaker=speaker, index=index, start_ms=index) for index in range(50, 0, -1)
    )

    with django_assert_num_queries(5):
        transcript = member_client.get(f"/sessions/{session.id}/transcript").json()

    assert transcript["sessionId"] == str(session.id)
    assert [segment["startMs"] for segment in transcript["segments"]] == list(range(51))
