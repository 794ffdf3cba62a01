import type { LinkCheck } from '../../link/types';
import { requireUrl } from '../../link/url';
import { describeAppLink } from '../../link/warnings/blocking/describeAppLink';
import { Text, TextSpan } from '../../ui/Text';
import type { TextVariant } from '../../ui/typography';
import { HostText } from '../../ui/UrlText';
import { getLastUrl } from './verdict';

/** Names where a check ended: a host, or the app that the link would open. */
export function DestinationText({ check, variant }: { check: LinkCheck; variant: TextVariant }) {
  const url = getLastUrl(check);
  if (check.blockingWarningCode !== 'APP_SCHEME') return <HostText url={url} variant={variant} />;
  return (
    <Text variant={variant} color="textSecondary">
      <TextSpan color="textPrimary" weight="bold">
        {describeAppLink(requireUrl(url)).appName}
      </TextSpan>{' '}
      app
    </Text>
  );
}
