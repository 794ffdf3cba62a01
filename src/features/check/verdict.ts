import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';

import type { LinkCheck, SafetyLevel } from '../../link/types';
import type { HapticEffect } from '../../services';
import type { ColorName } from '../../ui/colors';

export type Verdict = SafetyLevel | 'failed';

type VerdictAppearance = {
  icon: LucideIcon;
  title: string;
  badgeLabel: string;
  haptic: HapticEffect;
  badgeColors: { background: ColorName; content: ColorName };
  headerColors: { background: ColorName; title: ColorName; content: ColorName };
};

export const VERDICT_APPEARANCES: Record<Verdict, VerdictAppearance> = {
  ok: {
    icon: CircleCheck,
    title: 'No warning signs',
    badgeLabel: 'No warning signs',
    haptic: 'success',
    badgeColors: { background: 'okContainer', content: 'ok' },
    headerColors: { background: 'okContainer', title: 'ok', content: 'textPrimary' },
  },
  caution: {
    icon: TriangleAlert,
    title: 'Caution',
    badgeLabel: 'Caution',
    haptic: 'warning',
    badgeColors: { background: 'cautionContainer', content: 'caution' },
    headerColors: { background: 'cautionContainer', title: 'caution', content: 'textPrimary' },
  },
  danger: {
    icon: OctagonX,
    title: 'Danger',
    badgeLabel: 'Danger',
    haptic: 'error',
    badgeColors: { background: 'dangerHeader', content: 'onHeader' },
    headerColors: { background: 'dangerHeader', title: 'onHeader', content: 'onHeader' },
  },
  failed: {
    icon: Unplug,
    title: 'Check failed',
    badgeLabel: 'Failed',
    haptic: 'warning',
    badgeColors: { background: 'surfaceVariant', content: 'textSecondary' },
    headerColors: { background: 'divider', title: 'textPrimary', content: 'textPrimary' },
  },
};

/** Danger outranks a failure, and a failure outranks the other levels. */
export function getVerdict({ safetyLevel, status }: LinkCheck): Verdict {
  return status === 'done' || safetyLevel === 'danger' ? safetyLevel : 'failed';
}

/** Returns the destination, or the URL at which a failed check stopped. */
export function getLastUrl({ finalUrl, hops, inputUrl }: LinkCheck): string {
  return finalUrl ?? hops.at(-1)?.url ?? inputUrl;
}
