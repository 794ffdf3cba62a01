import type { LinkCheck } from '../../link/types';
import { formatCount } from '../../ui/format';
import { useCopyText } from '../shell/useCopyText';

export function useCopyCleanLink() {
  const copyText = useCopyText();
  return function copyCleanLink({
    cleanedUrl,
    removedParams,
  }: Pick<LinkCheck, 'cleanedUrl' | 'removedParams'>) {
    const confirmation =
      removedParams.length === 0
        ? 'Clean link copied'
        : `Clean link copied · ${formatCount(removedParams.length, 'tracker')} removed`;
    return copyText(cleanedUrl, confirmation);
  };
}
