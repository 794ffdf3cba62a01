import { useState } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../../ui/format';
import { splitUrlForDisplay } from '../../../ui/splitUrlForDisplay';
import { TextButton } from '../../../ui/TextButton';
import { UrlText } from '../../../ui/UrlText';

const COLLAPSED_SUFFIX_LENGTH = 160;

/** A whole URL. The end of a very long path or query waits behind a button. */
export function FullUrl({ url }: { url: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const excessLength = splitUrlForDisplay(url).suffix.length - COLLAPSED_SUFFIX_LENGTH;
  if (excessLength <= 0) return <UrlText url={url} />;
  return (
    <View>
      <UrlText url={isExpanded ? url : `${url.slice(0, -excessLength)}…`} />
      <TextButton
        label={isExpanded ? 'Show less' : `Show all ${formatNumber(url.length)} characters`}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
}
