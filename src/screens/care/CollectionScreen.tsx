import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';
import { useLocalization } from '../../hooks/useLocalization';
import type { RootScreenProps } from '../../types/navigation.type';
import { CollectionResultSection } from './CollectionResultSection';

export function CollectionScreen({
  route,
}: RootScreenProps<'Collection'>): ReactElement {
  const { t } = useLocalization();
  return (
    <StackScreen title={t('settings.collection')}>
      <CollectionResultSection collectionId={route.params.collectionId} />
    </StackScreen>
  );
}
