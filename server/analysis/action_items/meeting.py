"""What the later stages know about the whole meeting."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from analysis.action_items.names import is_homophone
from analysis.action_items.speakers import find_speaker_names
from analysis.action_items.utterances import LONG_MEETING_UTTERANCE_COUNT, Utterance, build_utterances
from analysis.types import Segment


@dataclass(frozen=True)
class Meeting:
    utterances: Sequence[Utterance]
    speaker_labels: Sequence[str]
    speaker_names: Mapping[str, str]
    known_names: Collection[str]

    @property
    def is_memo(self) -> bool:
        return len(self.speaker_labels) == 1

    @property
    def is_long(self) -> bool:
        return len(self.utterances) >= LONG_MEETING_UTTERANCE_COUNT

    def find_speaker_label(self, name: str) -> str | None:
        """Return the label of the only speaker called `name`. A label can itself be a name, as in "Tim Beiko"."""
        names = {label: self.speaker_names.get(label, label) for label in self.speaker_labels}
        labels = [label for label, other in names.items() if other == name] or [
            label for label, other in names.items() if self._is_same_person(name, other)
        ]
        return labels[0] if len(labels) == 1 else None

    def _is_same_person(self, name: str, speaker_name: str) -> bool:
        are_both_known = name in self.known_names and speaker_name in self.known_names
        return speaker_name.startswith(f"{name} ") or (not are_both_known and is_homophone(name, speaker_name))


def build_meeting(segments: Sequence[Segment], *, reference_date: date, known_names: Collection[str] = ()) -> Meeting:
    utterances = build_utterances(segments, reference_date=reference_date, known_names=known_names)
    labels = list(dict.fromkeys(utterance.speaker for utterance in utterances if utterance.speaker))
    return Meeting(utterances, labels, find_speaker_names(utterances, known_names), known_names)
