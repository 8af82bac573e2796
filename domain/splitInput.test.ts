import {
  changeSplitMode,
  createSplitInput,
  parseSplit,
  previewSplitAmounts,
  selectSplitProjects,
  type SplitInput,
} from './splitInput';

/** The project ids are "0", "1" and so on. */
function buildPercentSplit(...percentTexts: string[]): SplitInput {
  const rows = percentTexts.map((percentText, index) => ({ projectId: `${index}`, percentText }));
  return { mode: 'percent', rows };
}

function listPercentTexts(split: SplitInput): string[] {
  return split.rows.map((row) => row.percentText);
}

describe('parseSplit', () => {
  test('totals 10.1, 66.6 and 23.3 to exactly 100 %', () => {
    const split = parseSplit(buildPercentSplit('10.1', '66.6', '23.3'), '.');
    expect(split).toMatchObject({ remainingBp: 0, error: null });
  });

  test('accepts a decimal comma and a percent sign', () => {
    const { shares } = parseSplit(buildPercentSplit('12,5', '87.5 %'), ',');
    expect(shares.map((share) => share.shareBp)).toEqual([1250, 8750]);
  });

  test('ignores the typed percentages in equal mode', () => {
    const { shares } = parseSplit({ ...buildPercentSplit('abc', '7'), mode: 'equal' }, '.');
    expect(shares.map((share) => share.shareBp)).toEqual([5000, 5000]);
  });

  test.each([
    [['60', '30'], 'Shares must total 100 %', 1000],
    [['60', '40.01'], 'Shares must total 100 %', -1],
    [['100', ''], 'Give each project a share above 0 %', 0],
    [['50', '33.333'], 'Use at most 2 decimal places', 5000],
    [[], 'Choose a project', 10_000],
  ])('rejects %j with "%s"', (percentTexts, error, remainingBp) => {
    expect(parseSplit(buildPercentSplit(...percentTexts), '.')).toMatchObject({
      error,
      remainingBp,
    });
  });
});

describe('createSplitInput', () => {
  test.each([
    [[3334, 3333, 3333], 'equal'],
    [[3333, 3333, 3334], 'percent'],
  ])('shows %j in %s mode', (sharesBp, expectedMode) => {
    const shares = sharesBp.map((shareBp, index) => ({ projectId: `${index}`, shareBp }));
    expect(createSplitInput(shares, '.').mode).toBe(expectedMode);
  });
});

test('changeSplitMode starts percent mode from the equal shares', () => {
  const equalSplit: SplitInput = { ...buildPercentSplit('100', '', ''), mode: 'equal' };
  const percentSplit = changeSplitMode(equalSplit, 'percent', ',');
  expect(listPercentTexts(percentSplit)).toEqual(['33,34', '33,33', '33,33']);
});

describe('selectSplitProjects', () => {
  test('gives an added project the unallocated share', () => {
    const split = selectSplitProjects(buildPercentSplit('60', '30'), ['0', '2', '1'], '.');
    expect(listPercentTexts(split)).toEqual(['60', '10', '30']);
  });

  test('gives a sole project 100 %', () => {
    const split = selectSplitProjects(buildPercentSplit('60', '40'), ['1'], '.');
    expect(split.rows).toEqual([{ projectId: '1', percentText: '100' }]);
  });
});

describe('previewSplitAmounts', () => {
  test('distributes the rounding remainder of a complete split', () => {
    const split = parseSplit(buildPercentSplit('50', '50'), '.');
    expect(previewSplitAmounts(999, split)).toEqual([500, 499]);
  });

  test('leaves the rest of an incomplete split unallocated', () => {
    const split = parseSplit(buildPercentSplit('60', '30'), '.');
    expect(previewSplitAmounts(1001, split)).toEqual([601, 300]);
  });
});
