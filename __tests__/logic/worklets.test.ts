import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { workletFaults } from '../support/workletFaults';

test('every worklet captures and calls only what the UI thread has', () => {
  const { faults, count } = workletFaults(join(__dirname, '../../src'));
  expect(faults).toEqual([]);
  expect(count).toBeGreaterThan(40);
});

test.each([
  [`import { plain } from './other'; function f() { 'worklet'; plain(); }`, /plain is called/],
  [`function f() { 'worklet'; g(); } function g() { 'worklet'; }`, /g is captured before/],
  [`const SIZE = [1]; function f(size = SIZE) { 'worklet'; return size; }`, /default parameter/],
  [`function use(player) { return () => { 'worklet'; player.pause(); }; }`, /player has a method/],
  [`function View(props) { return () => { 'worklet'; return props.x; }; }`, /captured whole/],
])('the check finds the fault in %s', (code, fault) => {
  const folder = mkdtempSync(join(tmpdir(), 'worklets-'));
  writeFileSync(join(folder, 'faulty.ts'), code);
  writeFileSync(join(folder, 'other.ts'), 'export function plain() {}');
  const { faults } = workletFaults(folder);
  rmSync(folder, { recursive: true });
  expect(faults).toEqual([expect.stringMatching(fault)]);
});
