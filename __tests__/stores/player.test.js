import {buildSession} from '../../test/records';
import {startStoreWithBrief} from '../../test/store_setup';

const REMOTE_SESSION = buildSession({mediaKey: 'media-1'});

test("the device's own file plays without a download", async () => {
  const {api, player, services} = await startStoreWithBrief();
  services.files.contents.set('session-1.aac', Buffer.from('audio'));

  await player.playFrom(REMOTE_SESSION, 4000);

  expect(api.downloadAudio).not.toHaveBeenCalled();
  expect(services.player.startPlayback).toHaveBeenCalledWith(
    expect.objectContaining({fileName: 'session-1.aac', positionMs: 4000}),
  );
});

test('two quick taps download the audio once', async () => {
  const {api, player} = await startStoreWithBrief();

  await Promise.all([
    player.playFrom(REMOTE_SESSION, 0),
    player.playFrom(REMOTE_SESSION, 9000),
  ]);

  expect(api.downloadAudio).toHaveBeenCalledTimes(1);
  expect(player).toMatchObject({status: 'playing', positionMs: 9000});
});

test('audio that neither the device nor the server has is unavailable', async () => {
  const {player} = await startStoreWithBrief();

  await player.playFrom(buildSession(), 0);

  expect(player).toMatchObject({
    status: 'unavailable',
    errorCode: 'audio_missing',
  });
});

test('nothing plays during a recording', async () => {
  const {player, recorder} = await startStoreWithBrief();
  await recorder.openRecorder();

  await player.playFrom(REMOTE_SESSION, 0);

  expect(player.errorCode).toBe('recording_in_progress');
});

test('a clip pauses at its end', async () => {
  const {player, services} = await startStoreWithBrief();
  await player.playFrom(REMOTE_SESSION, 1000, 5000);

  services.player.emitProgress({positionMs: 5000});

  expect(player.status).toBe('paused');
});

test('audio that arrives after its brief was deleted is not kept', async () => {
  const {api, briefs, player, services} = await startStoreWithBrief();
  api.downloadAudio.mockImplementation(async (sessionId, options) => {
    await briefs.deleteBrief('brief-1');
    await services.files.downloadFile(options);
  });

  await player.playFrom(REMOTE_SESSION, 0);

  expect(services.files.contents.size).toBe(0);
});
