import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../constants/appearance';
import type { ToneName } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';

type Props = {
  icon: IconName;
  tone?: ToneName;
  title: string;
  children: ReactNode;
};

export function FieldCard({
  icon,
  tone,
  title,
  children,
}: Props): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} size={26} />
        <AppText role="heading" variant="captionStrong" tone="muted">
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: -2,
  },
});
