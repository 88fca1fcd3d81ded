import {getOwnerLabel} from '../../../components/people/labels';
import {getDueLabel} from '../../../components/tasks/labels';
import {
  getLatestSession,
  getVisibleSections,
  listParticipants,
} from '../../../stores/models/brief_record';
import {describeBrief, getSectionTitle} from '../labels';

/** "Me" would mean nothing to a recipient, so the user's speaker gets their `displayName`. */
function getExportedOwner({name, speaker}, displayName) {
  return getOwnerLabel({
    name: name ?? (speaker.isCurrentUser ? displayName : null),
    speaker,
  });
}

/** Returns what the shared text and the PDF both contain, as plain strings. */
export function buildExportDocument({settings, tasks}, brief, selectedSession) {
  const sessionId = selectedSession?.id;
  const taskGroups = tasks.groupTasks(
    tasks.getSessionTasks(brief.id, sessionId),
  );
  return {
    title: brief.title,
    language: brief.outputLanguage,
    details: describeBrief(brief, selectedSession, 'full'),
    participants: listParticipants(selectedSession ?? getLatestSession(brief))
      .map(({name}) => name)
      .filter(Boolean)
      .join(', '),
    sections: Object.entries(getVisibleSections(brief, sessionId))
      .filter(([, lines]) => lines.length > 0)
      .map(([name, lines]) => ({
        name,
        title: getSectionTitle(brief, name),
        lines,
      })),
    tasks: Object.values(taskGroups)
      .flat()
      .map(task => {
        const owner = tasks.getOwner(task);
        return {
          text: task.text,
          done: task.done,
          owner: owner && getExportedOwner(owner, settings.displayName),
          due: getDueLabel(task),
        };
      }),
  };
}
