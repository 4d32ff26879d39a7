import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { sampleBodyPlacement } from '../../engine/motion/samplePose';
import { projectPoint } from '../../engine/scene/projection';
import { JUGGLER_BADGE_SIZE, styles } from './canvas.style';
import { JugglerBadge } from './JugglerBadge';
import type { Player } from './usePlayer';
import type { Stage } from './useStage';

interface JugglerLabelsProps {
  player: Player;
  stage: Stage;
}

/** Metres from the body's position to just above the hair. */
const LABEL_HEIGHT = 1.82;

function JugglerLabel(props: JugglerLabelsProps & { jugglerIndex: number }): ReactElement {
  const { player, stage, jugglerIndex } = props;
  const { time } = player;
  const { sharedTimeline, projection } = stage;
  const { isMoving } = player.timeline.jugglers[jugglerIndex].body;
  // With a constant time, the label of a standing juggler is not updated on every frame.
  const bodyTime = useDerivedValue(() => (isMoving ? time.get() : 0));
  const animatedStyle = useAnimatedStyle(() => {
    const timeline = sharedTimeline.get();
    if (timeline === null) {
      return { opacity: 0 };
    }
    const { position } = sampleBodyPlacement(timeline, jugglerIndex, bodyTime.get());
    const { x, y } = projectPoint(projection.get(), { ...position, z: position.z + LABEL_HEIGHT });
    return {
      opacity: 1,
      transform: [
        { translateX: x - JUGGLER_BADGE_SIZE / 2 },
        { translateY: y - JUGGLER_BADGE_SIZE },
      ],
    };
  });
  return (
    <Animated.View testID="canvas-juggler-label" style={[styles.overlay, animatedStyle]}>
      <JugglerBadge jugglerIndex={jugglerIndex} />
    </Animated.View>
  );
}

/** Each juggler's number, above the head. */
export function JugglerLabels(props: JugglerLabelsProps): ReactElement {
  return (
    <View style={styles.scene}>
      {props.player.timeline.jugglers.map((_, jugglerIndex) => (
        <JugglerLabel key={jugglerIndex} {...props} jugglerIndex={jugglerIndex} />
      ))}
    </View>
  );
}
