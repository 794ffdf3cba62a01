import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { IconText } from '../../ui/IconText';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

const PRIVACY_FACTS = [
  { icon: UserRoundX, text: 'No account or sign-in' },
  { icon: Smartphone, text: 'History and codes stay on this device' },
  { icon: Globe, text: 'Sites you check can see your IP address' },
];

export function PrivacyNote() {
  return (
    <>
      <SectionHeader title="Privacy" />
      <Card style={styles.card}>
        <Text>Checks are made from this device. Nothing is sent to the developer.</Text>
        <Divider />
        {PRIVACY_FACTS.map(({ icon, text }) => (
          <IconText key={text} icon={icon} iconSize={18} iconColor="primary" gap={SPACING.md}>
            {text}
          </IconText>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
