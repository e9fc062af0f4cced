const { existsSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const which = require('which');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The browser for tests and benchmarks: CHROMIUM_PATH, or one on PATH, or an installed app. */
function findChromium() {
  return (
    process.env.CHROMIUM_PATH ||
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean) ||
    [...APPS, chromium.executablePath()].find(existsSync)
  );
}

module.exports = { findChromium };
