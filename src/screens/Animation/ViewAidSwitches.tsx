import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useStore } from 'zustand';
import { MenuRow } from '../../components/ui/MenuRow/MenuRow';
import { colors } from '../../constants/theme';
import type { ViewAidFlags } from '../../engine/scene/viewAids';
import type { PlayerStore } from '../../store/playerStore';
import { styles } from './Animation.style';

const OPTIONS: { name: keyof ViewAidFlags; label: string; detail: string; icon: LucideIcon }[] = [
  { name: 'showsTrails', label: 'Trails', detail: 'Where each ball has just been', icon: Sparkles },
  {
    name: 'showsHandPaths',
    label: 'Hand paths',
    detail: 'The loop that each hand makes',
    icon: Spline,
  },
  {
    name: 'followsProp',
    label: 'Follow one ball',
    detail: 'Pick one out in another colour',
    icon: Crosshair,
  },
  {
    name: 'isOwnView',
    label: 'Juggler’s view',
    detail: 'From behind, so right is your right',
    icon: ScanEye,
  },
];
const TRACK_COLORS = { false: colors.track, true: colors.primary };

export function ViewAidSwitches({ playerStore }: { playerStore: PlayerStore }): ReactElement {
  const viewAids = useStore(playerStore, state => state.viewAids);
  const setViewAid = useStore(playerStore, state => state.setViewAid);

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
            <View aria-hidden style={styles.untouchable}>
              <Switch value={viewAids[name]} trackColor={TRACK_COLORS} thumbColor={colors.text} />
            </View>
          }
        />
      ))}
    </View>
  );
}
