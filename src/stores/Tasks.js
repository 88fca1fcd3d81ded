import {observable} from 'mobx';
import {v4 as createUuid} from 'uuid';
import {memoizeByRecord} from '../utils/memoize';
import {RecordStore} from './models/RecordStore';
import {
  ALL_OWNERS_FILTER,
  countOwnerFilters,
  EVERYONE_OWNER,
  getOwnerFilters,
  matchesOwnerFilter,
  resolveTaskOwner,
  splitOwnerNames,
} from './models/task_owner';
import {
  applyTaskChanges,
  createManualTask,
  groupTasksByDueDate,
} from './models/task_record';

export const UNDO_TIMEOUT_MS = 5000;
const REGROUP_DELAY_MS = 500;
const MAX_KNOWN_NAME_COUNT = 100;
const MAX_SUGGESTED_NAME_COUNT = 8;

export const Tasks = RecordStore.named('Tasks')
  .volatile(() => ({
    // A task that was just ticked or unticked stays in its group for REGROUP_DELAY_MS.
    previousDoneStates: observable.map(),
    // A delete wins over every edit, so it is not sent while Undo is offered.
    undoTimeoutIds: new Map(),
  }))
  .views(self => ({
    get visibleTasks() {
      return self.allRecords.filter(task => !task.deleted);
    },

    get recordsByBriefId() {
      const recordsByBriefId = new Map();
      for (const task of self.allRecords) {
        if (!recordsByBriefId.has(task.briefId)) {
          recordsByBriefId.set(task.briefId, []);
        }
        recordsByBriefId.get(task.briefId).push(task);
      }
      return recordsByBriefId;
    },

    /** A function from a task to its owners' filters, cached until a brief or the user's name changes. */
    get ownerFilterLookup() {
      const {displayName} = self.root.settings;
      const briefsById = new Map(self.root.briefs.records);
      return memoizeByRecord(task => {
        const brief = briefsById.get(task.briefId);
        const owner = resolveTaskOwner(task, {brief, displayName});
        return owner && !owner.isCurrentUser ? getOwnerFilters(owner) : [];
      });
    },

    /** The other owners of open tasks, as `{key, name, speaker, briefId, taskCount}`, busiest first. */
    get ownerFilters() {
      return countOwnerFilters(self.visibleTasks, self.ownerFilterLookup);
    },

    /** The names that the user has typed. The server corrects a misheard name with them. */
    get knownNames() {
      const {briefs, settings} = self.root;
      const speakerNames = [...briefs.sessionsById.values()]
        .flatMap(session => session.speakers)
        .filter(speaker => speaker.isNameEdited)
        .map(speaker => speaker.name);
      const ownerNames = self.visibleTasks
        .filter(task => task.owner && task.editedFields.includes('owner'))
        .flatMap(task => splitOwnerNames(task.owner));
      return [
        ...new Set([settings.displayName, ...speakerNames, ...ownerNames]),
      ]
        .filter(name => name && name !== EVERYONE_OWNER)
        .slice(0, MAX_KNOWN_NAME_COUNT);
    },

    getTask(taskId) {
      const task = self.records.get(taskId);
      return task && !task.deleted ? task : null;
    },

    /** A brief's task records, deleted ones included. */
    getBriefRecords(briefId) {
      return self.recordsByBriefId.get(briefId) ?? [];
    },

    getBriefTasks(briefId) {
      return self.getBriefRecords(briefId).filter(task => !task.deleted);
    },

    /** The tasks that one session mentions, or all of the brief's when `sessionId` is null. */
    getSessionTasks(briefId, sessionId) {
      return self
        .getBriefTasks(briefId)
        .filter(
          task =>
            !sessionId ||
            task.mentions.some(mention => mention.sessionId === sessionId),
        );
    },

    /** Returns `{speaker, taskCount}` for the first unidentified speaker with open tasks, or null. */
    findUnnamedOwner(briefId) {
      const speakers = self
        .getBriefTasks(briefId)
        .filter(task => !task.done)
        .map(self.getOwner)
        .filter(owner => owner && !owner.name && !owner.speaker.isCurrentUser)
        .map(owner => owner.speaker);
      const [speaker] = speakers;
      const taskCount = speakers.filter(other => other === speaker).length;
      return speaker ? {speaker, taskCount} : null;
    },

    /** The names to offer for an owner or a speaker, those of this brief first. */
    getSuggestedNames(briefId) {
      const {briefs} = self.root;
      const brief = briefs.getBrief(briefId);
      const briefNames = brief
        ? [
            ...brief.sessions.flatMap(({speakers}) =>
              speakers.map(({name}) => name),
            ),
            ...self
              .getBriefTasks(briefId)
              .flatMap(task =>
                splitOwnerNames(self.getOwner(task)?.name ?? ''),
              ),
          ]
        : [];
      // The owners in a document are often roles, such as "Tenant".
      const nonDocumentTasks = self.visibleTasks.filter(
        task => briefs.getBrief(task.briefId)?.kind !== 'document',
      );
      const ownerNames = countOwnerFilters(
        nonDocumentTasks,
        self.ownerFilterLookup,
      ).map(({name}) => name);
      return [...new Set([...briefNames, ...self.knownNames, ...ownerNames])]
        .filter(name => name && name !== EVERYONE_OWNER)
        .slice(0, MAX_SUGGESTED_NAME_COUNT);
    },

    getOwner(task) {
      const {briefs, settings} = self.root;
      const brief = task.ownerSpeakerId ? briefs.getBrief(task.briefId) : null;
      return resolveTaskOwner(task, {brief, displayName: settings.displayName});
    },

    /** `filterKey` is ALL_OWNERS_FILTER, CURRENT_USER_FILTER or the key of one of `ownerFilters`. */
    filterTasks(filterKey) {
      if (filterKey === ALL_OWNERS_FILTER) {
        return self.visibleTasks;
      }
      return self.visibleTasks.filter(task =>
        matchesOwnerFilter(self.getOwner(task), filterKey),
      );
    },

    /** Returns `{overdue, today, upcoming, noDate, done}`. */
    groupTasks(tasks) {
      const previousDoneStates = new Map(self.previousDoneStates);
      return groupTasksByDueDate(
        tasks,
        self.root.today,
        task => previousDoneStates.get(task.id) ?? task.done,
      );
    },
  }))
  .actions(self => ({
    /** Stores the server's records, with the changes that it has not seen yet on top. */
    receiveTasks(tasks) {
      const {account, outbox} = self.root;
      for (const task of tasks) {
        const changes = outbox.getChanges('task', task.id);
        const isBriefDeleted = outbox.getChanges(
          'brief',
          task.briefId,
        )?.deleted;
        // A guest's device holds the only tombstone that stops a later session from restoring the task.
        if (isBriefDeleted || (task.deleted && account.isSignedIn)) {
          self.removeRecords([task.id]);
        } else {
          self.putRecords([changes ? applyTaskChanges(task, changes) : task]);
        }
      }
    },

    /** Adds a manual task from `{text, owner?, dueDate?, reminderTime?, briefId?}` and returns its id. */
    addTask(fields) {
      const task = createManualTask(createUuid());
      self.putRecords([task]);
      self.editTask(task.id, fields);
      return task.id;
    },

    editTask(taskId, changes) {
      const task = self.records.get(taskId);
      if (task) {
        self.putRecords([applyTaskChanges(task, changes)]);
        self.root.outbox.enqueueChanges('task', task, changes);
      }
    },

    toggleTask(taskId) {
      const {done} = self.records.get(taskId);
      if (!self.previousDoneStates.has(taskId)) {
        self.previousDoneStates.set(taskId, done);
        setTimeout(() => self.regroupTask(taskId), REGROUP_DELAY_MS);
      }
      self.editTask(taskId, {
        done: !done,
        doneAt: done ? null : new Date().toISOString(),
      });
    },

    regroupTask(taskId) {
      self.previousDoneStates.delete(taskId);
    },

    /** Deletes a task. `undoDelete` restores it within UNDO_TIMEOUT_MS. */
    deleteTask(taskId) {
      self.undoTimeoutIds.set(
        taskId,
        setTimeout(() => self.endUndo(taskId), UNDO_TIMEOUT_MS),
      );
      self.editTask(taskId, {deleted: true});
    },

    undoDelete(taskId) {
      if (self.undoTimeoutIds.has(taskId)) {
        self.editTask(taskId, {deleted: false});
        self.endUndo(taskId);
      }
    },

    endUndo(taskId) {
      clearTimeout(self.undoTimeoutIds.get(taskId));
      self.undoTimeoutIds.delete(taskId);
      self.root.sync.requestSync();
    },

    cancelUndoTimers() {
      self.undoTimeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
      self.undoTimeoutIds.clear();
    },
  }));
