import { t } from 'i18next';
import { i18n } from '.';
import { MAX_VIDEO_MS } from '../constants/limits';
import type { MediaError } from '../services/mediaError';

/** 1:05, or 1:02:05 from an hour on; with `tenths`, 1:05.3. */
export function formatClock(ms: number, tenths = false): string {
  'worklet';
  const total = Math.floor(Math.max(0, ms) / 100);
  const seconds = `${Math.floor(total / 10) % 60}`.padStart(2, '0');
  const minutes = Math.floor(total / 600) % 60;
  const hours = Math.floor(total / 36_000);
  const head = hours > 0 ? `${hours}:${`${minutes}`.padStart(2, '0')}` : `${minutes}`;
  return `${head}:${seconds}${tenths ? `.${total % 10}` : ''}`;
}

/** +0.342 s, or −2.000 s with a true minus sign. */
export function formatOffset(ms: number): string {
  const whole = Math.round(ms);
  const seconds = `${whole < 0 ? '−' : '+'}${(Math.abs(whole) / 1000).toFixed(3)}`;
  return t('common.seconds', { seconds });
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** Making a formatter takes far longer than using one. */
function formatDate(ms: number, options: Intl.DateTimeFormatOptions): string {
  const key = i18n.language + JSON.stringify(options);
  const format = formats.get(key) ?? new Intl.DateTimeFormat(i18n.language, options);
  formats.set(key, format);
  return format.format(ms);
}

export function formatDay(ms: number): string {
  const thisYear = new Date(ms).getFullYear() === new Date().getFullYear();
  return formatDate(ms, { year: thisYear ? undefined : 'numeric', month: 'short', day: 'numeric' });
}

/** The time for today, and otherwise the day. */
export function formatLastOpened(ms: number): string {
  if (new Date(ms).toDateString() !== new Date().toDateString()) return formatDay(ms);
  return t('home.today', { time: formatDate(ms, { hour: 'numeric', minute: '2-digit' }) });
}

export function describeMediaError({ reason, detail }: MediaError): string {
  return t(`media.errors.${reason}`, { detail, hours: MAX_VIDEO_MS / 3_600_000 });
}
