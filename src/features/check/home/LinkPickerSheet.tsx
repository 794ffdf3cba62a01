import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { UrlLine } from '../../../ui/UrlText';
import { useCheckStore, useNetworkStore } from '../../stores';
import { type MessageLink, MessagePreview } from './MessagePreview';

const NO_LINKS: MessageLink[] = [];

export function LinkPickerSheet() {
  const styles = useStyles();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const isVisible = useCheckStore((state) => state.isLinkPickerVisible);
  const links = useCheckStore(({ parsedInput }) =>
    parsedInput.kind === 'multiple' ? parsedInput.links : NO_LINKS,
  );
  const setIsVisible = useCheckStore((state) => state.setIsLinkPickerVisible);
  const setInputText = useCheckStore((state) => state.setInputText);
  const runCheck = useCheckStore((state) => state.runCheck);
  const [chosenUrl, setChosenUrl] = useState<string>();
  const selectedUrl = (links.find(({ url }) => url === chosenUrl) ?? links[0])?.url;
  const closeSheet = () => setIsVisible(false);

  function submitSelection() {
    if (selectedUrl === undefined) return;
    closeSheet();
    if (isOnline) void runCheck(selectedUrl);
    else setInputText(selectedUrl);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onRequestClose={closeSheet}
      footer={<Button label={isOnline ? 'Check' : 'Use this link'} onPress={submitSelection} />}
    >
      <View style={styles.titleRow}>
        <Text variant="headline" role="heading" style={styles.title}>
          Which link?
        </Text>
        <IconButton icon={X} size={22} accessibilityLabel="Close" onPress={closeSheet} />
      </View>
      <Text color="textSecondary">The message you pasted has {links.length} links.</Text>
      <MessagePreview links={links} />
      <View role="radiogroup" style={styles.options}>
        {links.map(({ url }) => (
          <LinkOption
            key={url}
            url={url}
            isSelected={url === selectedUrl}
            onSelect={setChosenUrl}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

type LinkOptionProps = { url: string; isSelected: boolean; onSelect: (url: string) => void };

function LinkOption({ url, isSelected, onSelect }: LinkOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={url}
      onPress={() => onSelect(url)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <View style={styles.radioDot} />}
      </View>
      <View style={styles.url}>
        <UrlLine url={url} variant="field" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.md },
  title: { flex: 1 },
  options: { gap: SPACING.sm },
  option: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selectedOption: {
    padding: 13,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  radio: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  selectedRadio: { borderColor: colors.primary },
  radioDot: { width: 10, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  url: { flex: 1 },
}));
