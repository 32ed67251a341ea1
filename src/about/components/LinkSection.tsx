import { Linking } from 'react-native';

import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';

import { LinkRow } from './LinkRow';

interface ExternalLink {
  title: string;
  subtitle: string;
  url: string;
}

export function LinkSection({ title, links }: { title: string; links: readonly ExternalLink[] }) {
  return (
    <Section title={title}>
      <ListGroup dividerInset={14}>
        {links.map(({ url, ...texts }) => (
          <LinkRow key={url} {...texts} onPress={() => void Linking.openURL(url)} />
        ))}
      </ListGroup>
    </Section>
  );
}
