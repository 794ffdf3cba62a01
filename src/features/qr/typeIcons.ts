import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Type from 'lucide-react-native/icons/type';

import type { QrType } from './qrCode';

export const QR_TYPE_ICONS: Record<QrType, LucideIcon> = {
  url: Globe,
  password: KeyRound,
  text: Type,
};
