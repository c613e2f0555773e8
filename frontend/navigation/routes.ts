import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RunKind } from '../domain/run';

export type HomeTabParams = {
  Dogs: undefined;
  Stats: { dogId: string } | undefined;
  Compare: undefined;
  Settings: undefined;
};

export type DogTabParams = {
  Show: undefined;
  Training: undefined;
};

export type RunFormParams =
  | { mode: 'new'; dogId?: string; kind?: RunKind }
  | { mode: 'timed'; kind?: RunKind }
  | { mode: 'stored'; runId: string };

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  DogForm: { dogId: string } | undefined;
  DogDetail: { dogId: string; screen?: keyof DogTabParams };
  RunForm: RunFormParams;
  Timer: { dogId: string; kind?: RunKind } | undefined;
  Drafts: undefined;
  Progress: { dogId: string };
  OpeningBalance: { dogId: string };
  Import: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof HomeTabParams> = CompositeScreenProps<
  BottomTabScreenProps<HomeTabParams, Name>,
  StackScreenProps<'Home'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParams {}
  }
}
