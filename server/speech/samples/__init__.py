from pathlib import Path

# A synthetic voice says: "Okay, let's get started. We decided to move the launch to March. Anna, to send the report by
# Friday. Marcus, can you book the venue by the fifteenth?"
SAMPLE_MEETING_PATH = Path(__file__).with_name("synthetic_meeting.wav")
