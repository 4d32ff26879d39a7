import type { ReactElement } from 'react';
import { DifficultyMeter } from '../../../components/DifficultyMeter/DifficultyMeter';
import { TrickRow } from '../../../components/TrickRow/TrickRow';
import { Entrance } from '../../../components/ui/Entrance/Entrance';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import type { CatalogTrick } from '../../../types/catalog';
import { styles } from './FollowUps.style';

interface FollowUpsProps {
  tricks: CatalogTrick[];
  onOpen: (trick: CatalogTrick) => void;
}

export function FollowUps({ tricks, onOpen }: FollowUpsProps): ReactElement {
  return (
    <Entrance style={styles.section}>
      <SectionTitle title="Choose your next goal" />
      {tricks.map(trick => (
        <TrickRow
          key={trick.id}
          trick={trick}
          footer={<DifficultyMeter difficulty={trick.difficulty} />}
          accessibilityHint="Opens its practice steps"
          onPress={() => onOpen(trick)}
        />
      ))}
    </Entrance>
  );
}
