import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
}

/** The installed Chromium: `CHROMIUM_PATH`, or the first one on `PATH`. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findExecutable(),
  args: ['--disable-background-networking', '--disable-component-update'],
};
