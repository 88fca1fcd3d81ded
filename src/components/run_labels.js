import i18next from 'i18next';

/** The name of a recording or document before its brief has a title. */
export function getRunTitle({request}) {
  return (
    request.fileName?.replace(/\.\w+$/, '') ||
    i18next.t(`sourceTypes.${request.sourceType}`)
  );
}

export function getRunStatusLabel(run, status = run.status) {
  const isReading =
    status === 'transcribing' && run.request.kind === 'document';
  return i18next.t(`runStatus.${isReading ? 'reading' : status}`);
}
