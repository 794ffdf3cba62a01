import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../ui/IconButton';
import { Text, TextSpan } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../../ui/tokens';
import { URL_STYLE } from '../../../ui/typography';
import { UrlText } from '../../../ui/UrlText';
import { useCopyText } from '../../shell/useCopyText';
import { getPassword, getWifiNetwork } from '../content/describeQrCode';
import type { QrPayload } from '../qrCode';
import { RevealButton } from '../RevealButton';

/** A fixed length, so that the mask says nothing about the password. */
const PASSWORD_MASK = '••••••••';

type ContentProps = { payload: QrPayload };

export function ContentCard({ payload }: ContentProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="footnote" weight="semibold" style={styles.heading}>
        Content
      </Text>
      <View style={styles.card}>
        {payload.type === 'password' ? (
          <PasswordContent payload={payload} />
        ) : (
          <PlainContent payload={payload} />
        )}
      </View>
    </View>
  );
}

function PlainContent({ payload: { type, content } }: ContentProps) {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <>
      <View style={styles.texts}>
        {type === 'url' ? (
          <UrlText url={content} variant="field" selectable />
        ) : (
          <Text variant="field" selectable>
            {content}
          </Text>
        )}
      </View>
      <IconButton
        icon={Copy}
        size={18}
        accessibilityLabel="Copy content"
        onPress={() => copyText(content, type === 'url' ? 'Link copied' : 'Text copied')}
      />
    </>
  );
}

function PasswordContent({ payload }: ContentProps) {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const network = getWifiNetwork(payload);
  const password = getPassword(payload);
  const isMasked = password !== null && !isRevealed;
  const maskedDescription = network ? `${network.ssid}, password hidden` : 'Password hidden';

  return (
    <>
      <View style={styles.texts}>
        <Text
          variant="field"
          selectable={isRevealed}
          accessibilityLabel={isMasked ? maskedDescription : undefined}
        >
          {network?.ssid}
          {network && <TextSpan color="textSecondary"> · </TextSpan>}
          {password === null ? (
            <TextSpan color="textSecondary">No password</TextSpan>
          ) : (
            <TextSpan style={URL_STYLE}>{isMasked ? PASSWORD_MASK : password}</TextSpan>
          )}
        </Text>
        {network?.isHidden && (
          <Text variant="footnote" color="textSecondary">
            Hidden network
          </Text>
        )}
      </View>
      {password !== null && <RevealButton isRevealed={isRevealed} onChange={setIsRevealed} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: 6 },
  heading: { paddingHorizontal: SPACING.xs },
  card: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: 6,
    paddingStart: 15,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2, paddingVertical: 11 },
}));
