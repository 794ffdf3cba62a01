import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { EmptyQrCodesIllustration } from '../../../ui/illustrations/EmptyQrCodesIllustration';
import { NotFoundIllustration } from '../../../ui/illustrations/NotFoundIllustration';
import { useQrStore } from '../../stores';

/** Follows the rows, and explains why there are none or why no more could be loaded. */
export function ListStatus() {
  const status = useQrStore((state) => state.status);
  const hasRows = useQrStore((state) => state.codes.length > 0);
  const isSearching = useQrStore((state) => state.query !== '' && state.totalCount > 0);
  const hasSavedCodes = useQrStore((state) => state.totalCount > 0);
  const loadCodes = useQrStore((state) => state.loadCodes);
  const searchCodes = useQrStore((state) => state.searchCodes);

  if (status === 'failed') {
    return (
      <EmptyState
        illustration={<NotFoundIllustration />}
        title="Couldn’t load your codes"
        message="Nothing has been deleted."
      >
        <Button variant="tonal" label="Retry" onPress={loadCodes} />
      </EmptyState>
    );
  }
  if (status === 'loading' || hasRows) return null;
  if (isSearching) {
    return (
      <EmptyState
        illustration={<NotFoundIllustration />}
        title="No codes found"
        message="Try a label, a website or a network name."
      >
        <Button variant="tonal" label="Clear search" onPress={() => searchCodes('')} />
      </EmptyState>
    );
  }
  if (hasSavedCodes) return null;
  return (
    <EmptyState
      illustration={<EmptyQrCodesIllustration />}
      title={'Codes you make\nwill appear here.'}
    />
  );
}
