const path = require('node:path');

const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const STATIC_PORT = 8097;

function findChromium() {
  const paths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? paths.find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--font-render-hinting=none',
  ],
};

/** Set PREVIEW_URL to use a running `npm run dev` instead of a new static build. */
const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://localhost:${STATIC_PORT}`;

const WEB_SERVER = process.env.PREVIEW_URL
  ? undefined
  : {
      command: `npm run build:preview && npm run serve:preview -- --port ${STATIC_PORT}`,
      cwd: path.resolve(__dirname, '../..'),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: PREVIEW_URL,
      timeout: 900_000,
    };

module.exports = { LAUNCH_OPTIONS, PREVIEW_URL, WEB_SERVER };
