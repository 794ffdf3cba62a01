import type { WordList } from '../../tables/wordList';
import type { TargetReader } from '../targetReaders';

export type WrapperRule = {
  /** The service's name, as the hop list shows it. */
  name: string;
  /** Use `*.` only where nobody but the service controls what a subdomain serves. */
  hosts: WordList;
  path: RegExp;
  readTarget: TargetReader;
  /** Matches a fragment that belongs to the wrapper, which the target does not inherit. */
  ownFragment?: RegExp;
  isMailSecurity?: boolean;
};
