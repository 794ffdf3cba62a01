import type { Warning, WarningCode } from '../../../link/types';

/** The danger warnings of a check that reached a web page, as clauses of one sentence. */
const DANGER_CLAUSES: Partial<Record<WarningCode, string>> = {
  DOWNGRADE: 'it drops its secure connection',
  EXECUTABLE_DOWNLOAD: 'it downloads an installer',
  LOOKALIKE_HOST: 'its address looks like another site’s',
  SHORTENER_WARNING: 'the link service has flagged it',
  USERINFO: 'its address is disguised',
};

/** Summarises why opening the link is risky, for the confirmation dialog. */
export function describeDangers(warnings: Warning[]): string {
  const reasons = warnings.flatMap(({ code }) => DANGER_CLAUSES[code] ?? []).join(' and ');
  const consequence = warnings.some(({ code }) => code === 'EXECUTABLE_DOWNLOAD')
    ? 'Installing it could harm your phone.'
    : 'Anything you type there could be stolen.';
  if (reasons === '') return consequence;
  return `${reasons.charAt(0).toUpperCase()}${reasons.slice(1)}. ${consequence}`;
}
