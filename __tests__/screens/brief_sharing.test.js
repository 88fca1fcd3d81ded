import {screen} from '@testing-library/react-native';
import {buildContent, buildLine, buildTask} from '../../test/records';
import {buildMeeting} from '../../test/samples/meeting';
import {renderSample, selectMenuItem} from '../../test/samples/render_sample';

const MEETING_TEXT = `Spring launch plan
Wednesday, March 3, 2027 · 42 min · 2 sessions
Ana, Priya, Marcus

Summary
The launch moves to 22 March so that the pricing test can finish. The venue is not booked yet and the budget stays at $18,000.

Decisions
• Move the launch to 22 March.
• Keep the budget at $18,000.
• Launch to existing customers first.

Key points
• Trial sign-ups rose 14% after the new onboarding shipped.
• Two of three venues are free that week.

Follow-ups
• Revisit annual pricing once the test ends.

Tasks
☐ Send Ana the last chart (Marcus · Wed, Mar 3)
☐ Send the report to the board (Ana · Fri, Mar 5)
☐ Book the venue (Priya · Mon, Mar 15)
☐ Update the pricing page (Marcus · “as soon as possible”)`;

async function shareText(path, state) {
  const {services} = await renderSample(path, state);
  await selectMenuItem('Share', 'Share text');
  return services.sharing.shareText.mock.lastCall[0].text;
}

async function exportHtml(state) {
  const {services} = await renderSample('/briefs/launch', state);
  await selectMenuItem('Share', 'Export PDF');
  return services.sharing.sharePdf.mock.lastCall[0].html;
}

test('the shared text has the sections, and the tasks with owners and dates', async () => {
  expect(await shareText('/briefs/launch')).toBe(MEETING_TEXT);
});

test('the shared text of a document labels each key number', async () => {
  expect(await shareText('/briefs/lease')).toContain('• Monthly rent: $4,200');
});

test('the shared text has corrected lines and omits removed ones', async () => {
  const lineEdits = [
    {lineId: 'Move the launch to 22 March.', text: 'Launch on 23 March.'},
    {lineId: 'Keep the budget at $18,000.', text: null},
  ];

  const text = await shareText('/briefs/launch', {
    briefs: [buildMeeting({lineEdits})],
  });

  expect(text).toContain(
    'Decisions\n• Launch on 23 March.\n• Launch to existing',
  );
});

test('the shared text gives the name of a speaker who is the user', async () => {
  const brief = buildMeeting({}, {name: null, isCurrentUser: true});

  const text = await shareText('/briefs/launch', {briefs: [brief]});

  expect(text).toContain('Send Ana the last chart (Priya ·');
});

test('Copy confirms with a toast', async () => {
  await renderSample('/briefs/launch');

  await selectMenuItem('Share', 'Copy');

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a failed export is reported', async () => {
  const {services} = await renderSample('/briefs/launch');
  services.sharing.sharePdf.mockRejectedValue(new Error('Disk is full'));

  await selectMenuItem('Share', 'Export PDF');

  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
});

test('the exported page has the summary and the tasks', async () => {
  const html = await exportHtml();

  expect(html).toContain('The launch moves to 22 March');
  expect(html).toMatch(/Send the report to the board.*Ana.*Fri, Mar 5/);
});

test('markup in any field of the exported page stays text', async () => {
  const markup = '"></title><img src=x>';
  const lines = [buildLine({sessionId: 'review', text: markup, label: markup})];
  const content = buildContent({
    summary: lines,
    decisions: lines,
    keyNumbers: lines,
  });

  const html = await exportHtml({
    briefs: [
      buildMeeting(
        {title: markup, outputLanguage: markup, content},
        {name: markup},
      ),
    ],
    tasks: [
      buildTask({
        briefId: 'launch',
        text: markup,
        owner: markup,
        dueDate: null,
        deadlineExpression: markup,
      }),
    ],
  });

  expect(html).not.toContain('<img');
  expect(html).toContain('&quot;&gt;&lt;/title&gt;&lt;img src=x&gt;');
});

test('the exported page of an Arabic brief runs right to left', async () => {
  const html = await exportHtml({
    briefs: [buildMeeting({outputLanguage: 'ar'})],
  });

  expect(html).toContain('<html lang="ar" dir="rtl">');
});
