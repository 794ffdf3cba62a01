import { Fragment } from 'react';
import { View } from 'react-native';

import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { UrlSpans } from '../../../ui/UrlText';
import { useCheckStore } from '../../stores';

export type MessageLink = { url: string; start: number; end: number };

/** The pasted message with each link shown as it will be checked, its domain in bold. */
export function MessagePreview({ links }: { links: MessageLink[] }) {
  const styles = useStyles();
  const message = useCheckStore((state) => state.inputText);
  return (
    <View style={styles.bubble}>
      <Text variant="footnote" color="textSecondary" numberOfLines={6}>
        {links.map(({ url, start }, index) => (
          <Fragment key={url}>
            {message.slice(links[index - 1]?.end ?? 0, start)}
            <UrlSpans url={url.replace(/^https:\/\//, '')} />
          </Fragment>
        ))}
        {message.slice(links.at(-1)?.end)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    marginVertical: SPACING.lg,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderBottomStartRadius: SPACING.xs,
    backgroundColor: colors.surfaceVariant,
  },
}));
