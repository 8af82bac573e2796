/** The clock at the start of every test: Thursday 21 January 2027, 15:41 UTC. */
export const DEFAULT_NOW_MS = Date.UTC(2027, 0, 21, 15, 41);

// Tests inject failures on purpose; the handled errors would flood the output.
jest.mock('@/utils/logError');

afterEach(() => globalThis.setProcessTimeZone('UTC'));
