import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocalization } from '../../hooks/useLocalization';
import { useCurrentMinute } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { screenStyles } from '../Screen';

type Props = { alias: string; onReportPress(): void; onSettingsPress(): void };

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function TodayHeader({
  alias,
  onReportPress,
  onSettingsPress,
}: Props): ReactElement {
  const { t } = useLocalization();
  const dayPeriod = getDayPeriod(useCurrentMinute().getHours());
  const isCompact = useIsCompactLayout();
  return (
    <View style={screenStyles.header}>
      {!isCompact && <Avatar name={alias} />}
      <View accessible role="heading" style={screenStyles.headerTitle}>
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {t(`common.greetings.${dayPeriod}`)}
        </AppText>
        <AppText
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {alias}
        </AppText>
      </View>
      <IconButton
        icon="file-document-outline"
        accessibilityLabel={t('common.report')}
        onPress={onReportPress}
      />
      <IconButton
        icon="cog-outline"
        accessibilityLabel={t('common.settings')}
        onPress={onSettingsPress}
      />
    </View>
  );
}
