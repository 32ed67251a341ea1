import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clearRecent } from '../savedStore';
import { ActionHeading } from './ActionHeading';
import type { SubjectSectionProps } from './SavedSection';
import { SubjectList } from './SubjectList';

export function RecentSection({ subjects, onOpen }: SubjectSectionProps) {
  const { t } = useTranslation();
  return (
    <View>
      <ActionHeading
        title={t('saved.recent')}
        action={{
          title: t('saved.clear.title'),
          label: t('saved.clear.label'),
          onPress: clearRecent,
        }}
      />
      <SubjectList subjects={subjects} isSaved={false} onOpen={onOpen} />
    </View>
  );
}
