import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CollectionId } from '../types/catalog';
import type { StepReference } from '../types/practice';
import type { TrickContent, TrickReference } from '../types/trick';

export type TabParamList = {
  Library: undefined;
  MyLists: undefined;
};

/** Without parameters the Editor shows the draft of a new trick. */
export type EditorParams = { editedTrickId: string } | { copiedTrick: TrickContent } | undefined;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Category: { categoryId: string } | { collectionId: CollectionId };
  Favourites: undefined;
  /** The list scrolls to `savedTrickId`. */
  List: { listId: string; savedTrickId?: string };
  /** With `practiceStep`, the screen offers to mark that step done. */
  Animation: TrickReference & { practiceStep?: StepReference };
  Practice: TrickReference;
  Editor: EditorParams;
  Generator: undefined;
  Settings: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
