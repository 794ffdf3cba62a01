import type { SafetyLevel, Warning } from '../types';

/** Returns the highest severity in `warnings`, or `ok` if there are none. */
export function getSafetyLevel(warnings: Warning[]): SafetyLevel {
  if (warnings.some(({ severity }) => severity === 'danger')) return 'danger';
  return warnings.length > 0 ? 'caution' : 'ok';
}
