import { useTranslation } from 'react-i18next';

import { playSelectionHaptic, playSuccessHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';

import { removeSubject, saveSubject, useSavedSubject } from '../savedStore';
import type { Subject } from '../subject';
import { StarIcon } from './StarIcon';

export function SaveButton({ subject }: { subject: Subject }) {
  const { t } = useTranslation();
  const isSaved = useSavedSubject(subject) !== undefined;

  function toggleSaved() {
    if (isSaved) {
      removeSubject(subject);
      playSelectionHaptic();
    } else {
      saveSubject(subject);
      playSuccessHaptic();
    }
  }

  return (
    <IconButton
      icon={<StarIcon isFilled={isSaved} />}
      label={t(isSaved ? 'saved.unsave' : 'saved.save')}
      onPress={toggleSaved}
    />
  );
}
