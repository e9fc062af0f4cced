// Checks the exported phone bundles for code that belongs to the web, and prints their sizes.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A text that only this code holds, for each thing that a phone must never load. */
const WEB_ONLY = {
  mediabunny: 'VideoSampleSink',
  'the browser’s video store': 'dance-compare-videos',
  'SQLite in WebAssembly': 'AccessHandlePoolVFS',
};

const [folder] = process.argv.slice(2);
const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  const code = readFileSync(join(folder, fileMetadata[platform].bundle), 'utf8');
  for (const [name, trace] of Object.entries(WEB_ONLY)) {
    assert(!code.includes(trace), `The ${platform} bundle holds ${name}`);
  }
  console.log(
    `${platform}: ${(code.length / 1e6).toFixed(1)} MB of JavaScript, none of it the web’s`,
  );
}
