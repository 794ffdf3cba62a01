import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Warning } from '../../../link/types';
import { WARNING_TITLES } from '../../../link/warnings/warningTitles';
import { formatCount } from '../../../ui/format';
import { Text, TextSpan } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { URL_STYLE } from '../../../ui/typography';
import { VERDICT_APPEARANCES } from '../verdict';
import { NoticeCard } from './NoticeCard';

const COLLAPSED_WARNING_COUNT = 2;

export function WarningList({ warnings }: { warnings: Warning[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCount = isExpanded ? warnings.length : COLLAPSED_WARNING_COUNT;
  // Danger warnings come first, so the first hidden warning has the highest hidden severity.
  const hiddenSeverity = warnings[visibleCount]?.severity;
  const expandLabel = formatCount(warnings.length - visibleCount, 'more warning');

  return (
    <>
      {warnings.slice(0, visibleCount).map((warning) => (
        <WarningCard key={warning.code} warning={warning} />
      ))}
      {hiddenSeverity && (
        <Touchable
          accessibilityLabel={expandLabel}
          aria-expanded={false}
          onPress={() => setIsExpanded(true)}
        >
          <NoticeCard
            tone={hiddenSeverity}
            icon={VERDICT_APPEARANCES[hiddenSeverity].icon}
            title={expandLabel}
            trailingIcon={ChevronDown}
          />
        </Touchable>
      )}
    </>
  );
}

function WarningCard({ warning }: { warning: Warning }) {
  const { code, severity, message } = warning;
  const { icon, title: severityName } = VERDICT_APPEARANCES[severity];
  return (
    <View accessible accessibilityLabel={`${severityName}: ${WARNING_TITLES[code]}. ${message}`}>
      <NoticeCard tone={severity} icon={icon} title={WARNING_TITLES[code]}>
        <WarningMessage warning={warning} />
      </NoticeCard>
    </View>
  );
}

function WarningMessage({ warning: { code, message, highlight } }: { warning: Warning }) {
  const highlightIndex = highlight ? message.indexOf(highlight) : -1;
  if (!highlight || highlightIndex === -1) return <Text variant="footnote">{message}</Text>;
  return (
    <Text variant="footnote">
      {message.slice(0, highlightIndex)}
      <TextSpan weight="bold" style={URL_STYLE}>
        {code === 'LOOKALIKE_HOST' ? underlineNonAscii(highlight) : highlight}
      </TextSpan>
      {message.slice(highlightIndex + highlight.length)}
    </Text>
  );
}

function underlineNonAscii(text: string) {
  // Splitting on a capture group puts the matches at the odd indexes.
  return text.split(/([^ -~]+)/).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <TextSpan key={index} color="danger" style={styles.underline}>
        {run}
      </TextSpan>
    ),
  );
}

const styles = StyleSheet.create({ underline: { textDecorationLine: 'underline' } });
