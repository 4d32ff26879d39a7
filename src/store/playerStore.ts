import { createStore, type StoreApi } from 'zustand';
import type { Camera } from '../engine/scene/camera';
import { DEFAULT_VIEW_AIDS, type ViewAidFlags, type ViewAids } from '../engine/scene/viewAids';

export interface PlayerState {
  isPlaying: boolean;
  /** A multiple of real time. */
  speed: number;
  viewAids: ViewAids;
  /** Where the last gesture left the camera, or `null` for the pattern's home camera. */
  camera: Camera | null;
  /** True while a gesture or a reset changes the camera, when `camera` is out of date. */
  isCameraMoving: boolean;

  setIsPlaying(isPlaying: boolean): void;
  setSpeed(speed: number): void;
  setViewAid(name: keyof ViewAidFlags, isEnabled: boolean): void;
  showOwnView(jugglerIndex: number): void;
  startCameraMove(): void;
  commitCamera(camera: Camera): void;
}

export type PlayerStore = StoreApi<PlayerState>;

/** Each canvas has a store of its own, because screens stack and previews play too. */
export function createPlayerStore(
  initialState: Pick<PlayerState, 'isPlaying' | 'speed'>,
): PlayerStore {
  return createStore<PlayerState>()(setState => ({
    ...initialState,
    viewAids: DEFAULT_VIEW_AIDS,
    camera: null,
    isCameraMoving: false,

    setIsPlaying: isPlaying => setState({ isPlaying }),
    setSpeed: speed => setState({ speed }),
    setViewAid: (name, isEnabled) =>
      setState(({ viewAids, camera }) => ({
        viewAids: { ...viewAids, [name]: isEnabled },
        camera: name === 'isOwnView' ? null : camera,
      })),
    showOwnView: ownJugglerIndex =>
      setState(({ viewAids }) => ({
        viewAids: { ...viewAids, isOwnView: true, ownJugglerIndex },
        camera: null,
      })),
    startCameraMove: () => setState({ isCameraMoving: true }),
    commitCamera: camera => setState({ camera, isCameraMoving: false }),
  }));
}
