/** The switches of the View sheet. */
export interface ViewAidFlags {
  showsTrails: boolean;
  showsHandPaths: boolean;
  /** Gives the first prop its own colour and a long trail. */
  followsProp: boolean;
  /** Looks from behind one juggler, through the body. */
  isOwnView: boolean;
}

export interface ViewAids extends ViewAidFlags {
  /** The juggler whom `isOwnView` applies to. */
  ownJugglerIndex: number;
}

export const DEFAULT_VIEW_AIDS: ViewAids = {
  showsTrails: true,
  showsHandPaths: false,
  followsProp: false,
  isOwnView: false,
  ownJugglerIndex: 0,
};

/** Returns the juggler whose own view is shown, or `null` for a spectator's view. */
export function getViewerIndex({ isOwnView, ownJugglerIndex }: ViewAids): number | null {
  'worklet';
  return isOwnView ? ownJugglerIndex : null;
}
