import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { strFromU8, unzipSync } from 'fflate';
import { Platform } from 'react-native';

import { scoredContest } from '../../../testing/contests';
import { printAsync, printedFiles, printToFileAsync } from '../../../testing/phone/expoPrint';
import { A4, withTeamNames } from '../../../testing/reports';
import { boxLabels } from '../../reports/kit/boxLabels';
import { judgesSlips } from '../../reports/kit/judgesSlips';
import { organizersKey } from '../../reports/kit/organizersKey';
import { teamReport } from '../../reports/team/teamReport';
import { winnersReport } from '../../reports/winners/winnersReport';
import { shareFile } from '../../services/shareFile';
import { useJob } from '../job';
import { usePrompts } from '../prompts';
import { shareTeamZip } from './exportResults';
import { printReport, shareReport } from './reports';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('../../services/shareFile');

const report = winnersReport(scoredContest(3), A4);

const render = printToFileAsync;
const renderNow = render.getMockImplementation();
const sharedFiles = () => jest.mocked(shareFile).mock.calls.map(([file]) => file);
const pass = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);

/** Leaves the next render unfinished until the function it returns is called. */
function holdRender() {
  let finish: () => void;
  const finished = new Promise<void>((resolve) => (finish = resolve));
  render.mockImplementationOnce((options) => finished.then(() => renderNow(options)));
  return finish;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(File.prototype, 'arrayBuffer').mockResolvedValue(new Uint8Array([1, 2, 3]).buffer);
});

afterEach(() => {
  expect(useJob.getState().job).toBeNull();
  expect(usePrompts.getState().questions).toEqual([]);
});

test('Share renders the report on its paper, with the fonts, and names the file', async () => {
  await Promise.all([shareReport(report), pass()]);
  const [{ html, width, height }] = render.mock.calls[0];
  expect([width, height]).toEqual([595, 842]);
  expect(html).toContain('Grand Champion');
  expect(html.match(/base64,AQID/g)).toHaveLength(2);
  expect(sharedFiles()).toEqual([{ name: 'Spring Smoke - Winners.pdf', type: 'pdf', contents: expect.anything() }]);
  expect(strFromU8(sharedFiles()[0].contents as Uint8Array)).toBe(`Text at 100%\n${html}`);
});

test('a double tap prints once, and nothing claims that it was printed', async () => {
  await Promise.all([printReport(report), printReport(report), pass()]);
  expect(printAsync.mock.calls).toEqual([[{ uri: expect.stringMatching(/winners\.pdf$/i) }]]);
  expect(printedFiles.at(-1)).toContain('Grand Champion');
  expect(usePrompts.getState().notice).toBeNull();
});

test.each([
  { answer: true, shared: 1 },
  { answer: undefined, shared: 0 },
])('printing that does not go through offers Share: answered $answer', async ({ answer, shared }) => {
  printAsync.mockRejectedValueOnce(new Error('Printing did not complete'));
  const printing = printReport(report);
  await pass();
  const [question] = usePrompts.getState().questions;
  expect(question).toMatchObject({ title: 'Nothing was printed. No printer found?', choices: [{ label: 'Share' }] });
  question.settle(answer);
  await printing;
  expect(sharedFiles()).toHaveLength(shared);
});

const field = scoredContest(12);

test.each([
  ['slips', true, judgesSlips(field, A4)],
  ['labels', true, boxLabels(field, A4)],
  ["every team's report", true, teamReport(field, A4, null)],
  ["one team's report", false, teamReport(field, A4, field.teams[0].id)],
  ['the key', false, organizersKey(field, A4)],
  ['the winners', false, winnersReport(field, A4, { cut: null })],
])('iOS warns of double-sided printing for %s: %s', async (_, warns, printed) => {
  const printing = printReport(printed);
  await pass();
  const { questions } = usePrompts.getState();
  expect(questions.map(({ title }) => title)).toEqual(warns && Platform.OS === 'ios' ? ['Turn off Double-sided'] : []);
  questions[0]?.settle(true);
  await printing;
  expect(printAsync).toHaveBeenCalledTimes(1);
});

test('a failed render is reported, and the next one works', async () => {
  render.mockRejectedValueOnce(new Error('Out of memory'));
  await Promise.all([expect(shareReport(report)).rejects.toThrow('Out of memory'), pass()]);
  await Promise.all([shareReport(report), pass()]);
  expect(sharedFiles()).toHaveLength(1);
});

test('a render that hangs times out, and the next one works', async () => {
  holdRender();
  await Promise.all([expect(shareReport(report)).rejects.toThrow('took too long'), pass(60_000)]);
  await Promise.all([shareReport(report), pass()]);
  expect(sharedFiles()).toHaveLength(1);
});

test('a cancelled render shares nothing, and the next waits for it to end', async () => {
  const finish = holdRender();
  const cancelled = shareReport(report);
  await pass();
  useJob.getState().job.cancel();
  await cancelled;

  const next = printReport(report);
  await pass();
  expect(render).toHaveBeenCalledTimes(1);
  finish();
  await next;
  expect(printAsync).toHaveBeenCalledTimes(1);
  expect(sharedFiles()).toEqual([]);
});

test('the zip has a PDF for each team, under names that cannot clash or leave the folder', async () => {
  await Promise.all([shareTeamZip(withTeamNames(scoredContest(3), ['Ash', 'ASH?', '../Elm'])), pass()]);
  const [{ name, contents }] = sharedFiles();
  expect(name).toBe('Spring Smoke - Team reports.zip');
  expect(Object.keys(unzipSync(contents as Uint8Array))).toEqual(['Elm.pdf', 'Ash.pdf', 'ASH (2).pdf']);
  expect(render.mock.calls.map(([{ html }]) => html.match(/Page 1 of \d+/)[0])).toEqual(Array(3).fill('Page 1 of 1'));
});

test('the zip shows its progress, and stops when cancelled', async () => {
  const finishFirst = holdRender();
  const finishSecond = holdRender();
  const zipping = shareTeamZip(scoredContest(5));
  await pass();
  finishFirst();
  await pass();
  expect(useJob.getState().job).toMatchObject({ done: 1, total: 5 });
  useJob.getState().job.cancel();
  await zipping;
  finishSecond();
  await pass();
  expect(render).toHaveBeenCalledTimes(2);
  expect(sharedFiles()).toEqual([]);
});
