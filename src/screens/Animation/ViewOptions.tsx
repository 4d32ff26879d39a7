import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../components/ui/Chip/Chip';
import { MenuRow } from '../../components/ui/MenuRow/MenuRow';
import { colors } from '../../constants/theme';
import { getViewerIndex, type ViewAidFlags } from '../../engine/scene/viewAids';
import type { PlayerStore } from '../../store/playerStore';
import { styles } from './ViewOptions.style';

const OPTIONS: { name: keyof ViewAidFlags; label: string; detail: string; icon: LucideIcon }[] = [
  { name: 'showsTrails', label: 'Trails', detail: 'Where each ball has been', icon: Sparkles },
  {
    name: 'showsHandPaths',
    label: 'Hand paths',
    detail: 'The loop each hand makes',
    icon: Spline,
  },
  {
    name: 'followsProp',
    label: 'Follow one ball',
    detail: 'One ball in another colour',
    icon: Crosshair,
  },
  {
    name: 'isOwnView',
    label: 'Juggler’s view',
    detail: 'Your right is on the right',
    icon: ScanEye,
  },
];
const TRACK_COLORS = { false: colors.track, true: colors.primary };

interface ViewOptionsProps {
  playerStore: PlayerStore;
  jugglerCount: number;
}

/** The content of the View sheet. */
export function ViewOptions({ playerStore, jugglerCount }: ViewOptionsProps): ReactElement {
  const viewAids = useStore(playerStore, state => state.viewAids);
  const { setViewAid, showOwnView } = playerStore.getState();

  return (
    <View>
      {OPTIONS.map(({ name, ...rowProps }) => (
        <MenuRow
          key={name}
          {...rowProps}
          role="switch"
          aria-label={rowProps.label}
          aria-checked={viewAids[name]}
          onPress={() => setViewAid(name, !viewAids[name])}
          trailing={
            <View aria-hidden style={styles.switch}>
              <Switch value={viewAids[name]} trackColor={TRACK_COLORS} thumbColor={colors.text} />
            </View>
          }
        />
      ))}
      {jugglerCount > 1 && (
        <View role="radiogroup" aria-label="Whose view" style={styles.jugglers}>
          {Array.from({ length: jugglerCount }, (_, jugglerIndex) => (
            <Chip
              key={jugglerIndex}
              role="radio"
              label={jugglerCount > 2 ? `${jugglerIndex + 1}` : `Juggler ${jugglerIndex + 1}`}
              aria-label={`Juggler ${jugglerIndex + 1}`}
              isChecked={getViewerIndex(viewAids) === jugglerIndex}
              style={styles.juggler}
              onPress={() => showOwnView(jugglerIndex)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
