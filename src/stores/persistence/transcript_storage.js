import {buildStorageKey, selectStoredIds} from './storage_keys';

// Android reads at most about 2 MB a value, which a long document exceeds.
const SEGMENTS_PER_PART = 400;

const buildHeaderKey = sessionId => buildStorageKey('transcripts', sessionId);
const buildPartKeys = (sessionId, partCount) =>
  Array.from({length: partCount}, (_, index) =>
    buildStorageKey('transcriptParts', `${sessionId}.${index}`),
  );

async function readPartKeys(storage, sessionId) {
  const header = JSON.parse(await storage.getItem(buildHeaderKey(sessionId)));
  return buildPartKeys(sessionId, header?.partCount ?? 0);
}

export function selectStoredSessionIds(keys) {
  return selectStoredIds(keys, 'transcripts');
}

export async function readSegments(storage, sessionId) {
  const partKeys = await readPartKeys(storage, sessionId);
  const parts = await storage.getMany(partKeys);
  return partKeys.flatMap(key => JSON.parse(parts[key]));
}

export function writeSegments(storage, sessionId, segments) {
  const partCount = Math.ceil(segments.length / SEGMENTS_PER_PART);
  const parts = buildPartKeys(sessionId, partCount).map((key, index) => [
    key,
    JSON.stringify(
      segments.slice(
        index * SEGMENTS_PER_PART,
        (index + 1) * SEGMENTS_PER_PART,
      ),
    ),
  ]);
  return storage.setMany({
    [buildHeaderKey(sessionId)]: JSON.stringify({partCount}),
    ...Object.fromEntries(parts),
  });
}

export async function deleteSegments(storage, sessionId) {
  await storage.removeMany([
    buildHeaderKey(sessionId),
    ...(await readPartKeys(storage, sessionId)),
  ]);
}
