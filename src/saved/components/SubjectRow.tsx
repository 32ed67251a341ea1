import type { Subject } from '../subject';
import { BuoySubjectRow } from './BuoySubjectRow';
import { SpotSubjectRow } from './SpotSubjectRow';

interface SubjectRowProps {
  subject: Subject;
  isSaved: boolean;
  onOpen: (subject: Subject) => void;
}

/** A spot or buoy with its current conditions. */
export function SubjectRow({ subject, isSaved, onOpen }: SubjectRowProps) {
  const onPress = () => onOpen(subject);
  return subject.kind === 'spot' ? (
    <SpotSubjectRow subject={subject} isSaved={isSaved} onPress={onPress} />
  ) : (
    <BuoySubjectRow subject={subject} isSaved={isSaved} onPress={onPress} />
  );
}
