// Runs `expo start dev` without network access or an Expo account. Arguments are passed on.
const { spawn } = require('node:child_process');

const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
// Headless mode skips a DevTools download but hides the QR code, so a terminal does not use it.
if (!process.stdout.isTTY) env.EXPO_UNSTABLE_HEADLESS = '1';

const args = [require.resolve('expo/bin/cli'), 'start', __dirname, ...process.argv.slice(2)];
const server = spawn(process.execPath, args, { env, stdio: 'inherit' });

server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
