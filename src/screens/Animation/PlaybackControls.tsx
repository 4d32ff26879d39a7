import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Player } from '../../components/canvas/usePlayer';
import { SpeedSlider } from '../../components/SpeedSlider/SpeedSlider';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { colors } from '../../constants/theme';
import { styles } from './Animation.style';

function PlaybackSpeed({ player }: { player: Player }): ReactElement {
  const speed = useStore(player.store, state => state.speed);
  const setSpeed = useStore(player.store, state => state.setSpeed);
  return (
    <View style={styles.speedSlider}>
      <SpeedSlider label="Speed" speed={speed} onChange={setSpeed} />
    </View>
  );
}

export function PlaybackControls({ player }: { player: Player }): ReactElement {
  const isPlaying = useStore(player.store, state => state.isPlaying);

  return (
    <View style={styles.playbackControls}>
      <IconButton icon={StepBack} label="Step back" onPress={() => player.stepBeat(-1)} />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        color={colors.onAccent}
        isIconFilled
        style={styles.playButton}
        onPress={player.togglePlayback}
      />
      <IconButton icon={StepForward} label="Step forward" onPress={() => player.stepBeat(1)} />
      <PlaybackSpeed player={player} />
    </View>
  );
}
