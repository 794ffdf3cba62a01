import { parseArgs } from 'node:util';

import type { AllowableWarningCode } from '../../src/link/types';

export const USAGE = 'Usage: npm run -s check-link -- [--offline] [--allow CODE] [input...]';

const ALLOWABLE_CODES: AllowableWarningCode[] = ['SINGLE_USE_LINK', 'PRIVATE_ADDRESS'];

export type CommandOptions = {
  inputs: string[];
  isOffline: boolean;
  allowedWarningCodes: AllowableWarningCode[];
};

/** Throws a TypeError for an unknown option or warning code. */
export function parseArguments(args: string[]): CommandOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      offline: { type: 'boolean', default: false },
      allow: { type: 'string', multiple: true, default: [] },
    },
  });
  return {
    inputs: positionals,
    isOffline: values.offline,
    allowedWarningCodes: values.allow.map(parseAllowableCode),
  };
}

function parseAllowableCode(text: string): AllowableWarningCode {
  const code = ALLOWABLE_CODES.find((allowableCode) => allowableCode === text);
  if (!code) throw new TypeError(`--allow takes ${ALLOWABLE_CODES.join(' or ')}, not "${text}".`);
  return code;
}
