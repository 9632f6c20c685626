const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

/** The path of a program on PATH, or undefined. */
function findProgram(name) {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((directory) => join(directory, name))
    .find((path) => existsSync(path));
}

/** CHROMIUM_PATH or the system's Chromium; undefined leaves the choice to Playwright. */
function findChromium() {
  return process.env.CHROMIUM_PATH ?? findProgram('chromium') ?? findProgram('google-chrome');
}

module.exports = { findChromium, findProgram };
