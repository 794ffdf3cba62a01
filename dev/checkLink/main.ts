import { createInterface } from 'node:readline';

import { checkInput } from './checkInput';
import { parseArguments, USAGE, type CommandOptions } from './parseArguments';

const USAGE_EXIT_CODE = 2;

/** Checks the arguments, or else the lines of standard input, and prints one JSON line for each. */
async function runCommand(options: CommandOptions): Promise<void> {
  const inputs =
    options.inputs.length > 0
      ? options.inputs
      : createInterface({ input: process.stdin, crlfDelay: Infinity });
  for await (const input of inputs) console.log(JSON.stringify(await checkInput(input, options)));
}

function readOptions(): CommandOptions {
  try {
    return parseArguments(process.argv.slice(2));
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(USAGE_EXIT_CODE);
  }
}

void runCommand(readOptions());
