import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import type { Appearance } from '../../constants/appearance';
import { radii, spacing } from '../../constants/layout';
import { darkTheme, type ToneName } from '../../constants/theme';
import { useLocalization } from '../../hooks/useLocalization';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CheckMark } from '../CheckMark';
import { IconBadge } from '../IconBadge';
import { SummaryCard } from '../SummaryCard';

/** Below this window height, divided by the font scale, the lower cards would push the app's name off screen. */
const MIN_FULL_HEIGHT = 780;

function ArtworkText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText {...props} allowFontScaling={false} />;
}

type BarProps = {
  label: string;
  value: string;
  segments: [ToneName, `${number}%`][];
};

function ArtworkBar({ label, value, segments }: BarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ArtworkText variant="caption" tone="muted" style={styles.barLabel}>
        {label}
      </ArtworkText>
      <View style={styles.track}>
        {segments.map(([tone, width]) => (
          <View
            key={tone}
            style={{ width, backgroundColor: darkTheme.tones[tone].accent }}
          />
        ))}
      </View>
      <ArtworkText variant="label" align="right" style={styles.barValue}>
        {value}
      </ArtworkText>
    </View>
  );
}

type CardProps = Appearance & {
  title: string;
  subtitle: string;
  style: ViewStyle;
  children?: ReactNode;
};

function ArtworkCard({
  icon,
  tone,
  title,
  subtitle,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.row, style]}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.fill}>
        <ArtworkText variant="bodyStrong">{title}</ArtworkText>
        <ArtworkText variant="caption" tone="muted">
          {subtitle}
        </ArtworkText>
      </View>
      {children}
    </Card>
  );
}

/** An illustration, so screen readers skip it and its text keeps its size. */
export function WelcomeArtwork(): ReactElement {
  const { t, format } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();

  return (
    <View
      aria-hidden
      style={[styles.artwork, { paddingTop: insets.top + spacing.lg }]}
    >
      <View style={styles.cards}>
        <SummaryCard style={styles.balanceCard}>
          <ArtworkText variant="caption" tone="muted">
            {t('onboarding.artwork.balance')}
          </ArtworkText>
          <ArtworkText variant="figure">
            {format.signedNumber(800)}
            <ArtworkText variant="bodyStrong" style={styles.unit}>
              {' mL'}
            </ArtworkText>
          </ArtworkText>
          <ArtworkBar
            label={t('onboarding.artwork.in')}
            value={format.volume(2300)}
            segments={[
              ['primary', '78%'],
              ['blue', '22%'],
            ]}
          />
          <ArtworkBar
            label={t('onboarding.artwork.out')}
            value={format.volume(1500)}
            segments={[
              ['amber', '52%'],
              ['orange', '13%'],
            ]}
          />
        </SummaryCard>
        {height / fontScale >= MIN_FULL_HEIGHT && (
          <>
            <ArtworkCard
              icon="iv-bag"
              tone="primary"
              title={t('onboarding.artwork.bag')}
              subtitle={t('onboarding.artwork.reminder', {
                time: format.time('19:30'),
              })}
              style={styles.reminderCard}
            >
              <CheckMark isChecked />
            </ArtworkCard>
            <ArtworkCard
              icon="file-document-outline"
              tone="blue"
              title={t('onboarding.artwork.report')}
              subtitle={t('onboarding.artwork.reportStatus')}
              style={styles.reportCard}
            />
          </>
        )}
      </View>
      <Svg
        width="100%"
        height={height / 10}
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={styles.edge}
      >
        <Path d="M0 96 100 0V100H0Z" fill={colors.background} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  artwork: { flexGrow: 1, backgroundColor: colors.brand },
  cards: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 30,
  },
  balanceCard: { gap: 2, transform: [{ rotate: '-3deg' }] },
  reminderCard: {
    paddingVertical: spacing.sm,
    transform: [{ rotate: '2deg' }],
  },
  reportCard: {
    paddingVertical: spacing.sm,
    marginTop: 4,
    transform: [{ rotate: '-1.5deg' }],
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  // Android applies a nested text's line height to the whole line.
  unit: { lineHeight: 40 },
  barLabel: { minWidth: 48 },
  barValue: { minWidth: 68 },
  track: {
    flex: 1,
    height: 10,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: darkTheme.colors.track,
  },
  // Overlaps the bottom edge, where rounding could leave a line of the brand colour.
  edge: { marginBottom: -1 },
}));
