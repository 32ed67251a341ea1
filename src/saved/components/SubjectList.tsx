import { ListGroup } from '@/ui/ListGroup';

import { getSubjectKey, type Subject } from '../subject';
import { BuoySubjectRow } from './BuoySubjectRow';
import { SpotSubjectRow } from './SpotSubjectRow';

interface SubjectListProps {
  subjects: readonly Subject[];
  isSaved: boolean;
  onOpen: (subject: Subject) => void;
}

/** Spots and buoys with their current conditions. */
export function SubjectList({ subjects, isSaved, onOpen }: SubjectListProps) {
  return (
    <ListGroup>
      {subjects.map((subject) => {
        const key = getSubjectKey(subject);
        const rowProps = { isSaved, onPress: () => onOpen(subject) };
        return subject.kind === 'spot' ? (
          <SpotSubjectRow key={key} subject={subject} {...rowProps} />
        ) : (
          <BuoySubjectRow key={key} subject={subject} {...rowProps} />
        );
      })}
    </ListGroup>
  );
}
