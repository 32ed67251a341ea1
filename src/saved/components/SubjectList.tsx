import { DecorativeBadges } from '@/ui/DecorativeBadges';
import { ListGroup } from '@/ui/ListGroup';

import { getSubjectKey, type Subject } from '../subject';
import { SubjectRow } from './SubjectRow';

interface SubjectListProps {
  subjects: readonly Subject[];
  isSaved: boolean;
  onOpen: (subject: Subject) => void;
}

export function SubjectList({ subjects, isSaved, onOpen }: SubjectListProps) {
  return (
    <DecorativeBadges>
      <ListGroup>
        {subjects.map((subject) => (
          <SubjectRow
            key={getSubjectKey(subject)}
            subject={subject}
            isSaved={isSaved}
            onOpen={onOpen}
          />
        ))}
      </ListGroup>
    </DecorativeBadges>
  );
}
