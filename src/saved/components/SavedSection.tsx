import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DecorativeBadges } from '@/ui/DecorativeBadges';
import { ListGroup } from '@/ui/ListGroup';

import { useSparklineRange } from '../hooks/useSparklineRange';
import { getSubjectKey, type Subject } from '../subject';
import { ActionHeading } from './ActionHeading';
import { EditableSubjectRow } from './EditableSubjectRow';
import { SubjectList } from './SubjectList';

export interface SubjectSectionProps {
  subjects: readonly Subject[];
  onOpen: (subject: Subject) => void;
}

export function SavedSection({ subjects, onOpen }: SubjectSectionProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const sparklineRange = useSparklineRange(subjects);
  const actionName = isEditing ? 'done' : 'edit';

  return (
    <View>
      <ActionHeading
        title={t('saved.heading')}
        detail={isEditing ? undefined : sparklineRange}
        action={{
          title: t(`saved.${actionName}.title`),
          label: t(`saved.${actionName}.label`),
          onPress: () => setIsEditing(!isEditing),
        }}
      />
      {isEditing ? (
        <DecorativeBadges>
          <ListGroup>
            {subjects.map((subject) => (
              <EditableSubjectRow key={getSubjectKey(subject)} subject={subject} />
            ))}
          </ListGroup>
        </DecorativeBadges>
      ) : (
        <SubjectList subjects={subjects} isSaved onOpen={onOpen} />
      )}
    </View>
  );
}
