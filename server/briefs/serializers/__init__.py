"""The API's records. The same serializers write responses and validate imported snapshots, so the two cannot differ."""

from briefs.serializers.briefs import BriefSerializer, LineEditSerializer
from briefs.serializers.sessions import TranscriptSerializer
from briefs.serializers.tasks import TaskSerializer

__all__ = ["BriefSerializer", "LineEditSerializer", "TaskSerializer", "TranscriptSerializer"]
