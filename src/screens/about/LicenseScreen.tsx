import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { CollapsibleRow } from '../../components/CollapsibleRow';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/StackScreen';
import { VirtualizedListCard } from '../../components/VirtualizedListCard';
import { useLocalization } from '../../hooks/useLocalization';
import type { RootScreenProps } from '../../types/navigation.type';
import licenses from './licenses.json';

/** Above this scale, "MERCHANTABILITY" does not fit a line at 320 dp. */
const MAX_LICENSE_FONT_SCALE = 1.8;

function allowBreakAfterScope(packageName: string): string {
  const zeroWidthSpace = '\u200b';
  return packageName.replace('/', `/${zeroWidthSpace}`);
}

export function LicenseScreen({
  route,
}: RootScreenProps<'License'>): ReactElement {
  const { licenseId } = route.params;
  const { t } = useLocalization();
  const license = licenses.find(({ id }) => id === licenseId);
  if (!license) {
    throw new Error(`licenses.json has no entry for licenseId=${licenseId}`);
  }

  const header = (
    <ListCard>
      <CollapsibleRow
        icon="file-document-outline"
        title={t('about.licenseText')}
      >
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_LICENSE_FONT_SCALE}
        >
          {license.text}
        </AppText>
      </CollapsibleRow>
    </ListCard>
  );

  return (
    <StackScreen title={license.name} isScrollable={false}>
      <VirtualizedListCard
        header={header}
        items={license.components}
        keyExtractor={({ name }) => name}
        renderRow={({ name, copyright }) => (
          <ListRow title={allowBreakAfterScope(name)} subtitle={copyright} />
        )}
      />
    </StackScreen>
  );
}
