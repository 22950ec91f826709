import type { ReactElement, ReactNode } from 'react';
import type { DiaryContents } from '../../domain/backup/diaryContents';
import { useLocalization } from '../../hooks/useLocalization';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

const COUNT_ROWS = [
  { key: 'entryCount', icon: 'notebook-outline', tone: 'primary' },
  { key: 'prescriptionCount', icon: 'clipboard-text-outline', tone: 'teal' },
  { key: 'eventCount', icon: 'calendar-month-outline', tone: 'violet' },
  { key: 'photoCount', icon: 'image-multiple-outline', tone: 'blue' },
] as const;

type Props = {
  contents: DiaryContents;
  /** What `contents` would replace. Its counts appear under each title. */
  replacedContents?: DiaryContents;
  /** Further rows. */
  children?: ReactNode;
};

export function DiaryContentsCard({
  contents,
  replacedContents,
  children,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  return (
    <ListCard>
      {COUNT_ROWS.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`backup.contents.${key}`)}
          subtitle={
            replacedContents &&
            t('backup.restore.replacedCount', {
              recordCount: format.number(replacedContents[key]),
            })
          }
          value={format.number(contents[key])}
        />
      ))}
      {children}
    </ListCard>
  );
}
