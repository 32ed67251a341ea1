import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ForecastStatus } from '@/saved/components/ForecastStatus';
import { RecentSection } from '@/saved/components/RecentSection';
import { SavedSection } from '@/saved/components/SavedSection';
import { useRecentSubjects, useSavedSubjects } from '@/saved/savedStore';
import type { Subject } from '@/saved/subject';
import { DecorativeBadges } from '@/ui/DecorativeBadges';
import { IconBadge } from '@/ui/IconBadge';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { CARD_GAP } from '@/ui/theme';

import { SaveInvitation } from './SaveInvitation';

const EXAMPLES = [
  { name: 'town', icon: 'place' },
  { name: 'buoy', icon: 'buoy' },
  { name: 'coordinates', icon: 'compass' },
] as const;

interface SearchStartProps {
  onOpen: (subject: Subject) => void;
  onChooseExample: (query: string) => void;
}

/** What Search shows while its field is empty. */
export function SearchStart({ onOpen, onChooseExample }: SearchStartProps) {
  const { t } = useTranslation();
  const saved = useSavedSubjects();
  const recent = useRecentSubjects();
  const subjects = [...saved, ...recent];

  return (
    <View style={styles.sections}>
      <ForecastStatus subjects={subjects} />
      {saved.length > 0 ? <SavedSection subjects={saved} onOpen={onOpen} /> : <SaveInvitation />}
      {recent.length > 0 && <RecentSection subjects={recent} onOpen={onOpen} />}
      {subjects.length === 0 && (
        <Section title={t('search.examples.heading')}>
          <DecorativeBadges>
            <ListGroup>
              {EXAMPLES.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  leading={<IconBadge icon={icon} />}
                  title={t(`search.examples.${name}.query`)}
                  subtitle={t(`search.examples.${name}.description`)}
                  onPress={() => onChooseExample(t(`search.examples.${name}.query`))}
                />
              ))}
            </ListGroup>
          </DecorativeBadges>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: CARD_GAP } });
