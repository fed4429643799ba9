import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { LocalDate } from '@/shared/domain/localDate';

import type { DirectionRoutes } from './routes/direction';
import type { LogRoutes } from './routes/log';
import type { PlannerRoutes } from './routes/planner';
import type { RecordingRoutes } from './routes/recording';
import type { RunImportRoutes } from './routes/runImport';
import type { RunRoutes } from './routes/runs';
import type { SettingsRoutes } from './routes/settings';

export type LogSegment = 'training' | 'meditation' | 'mantra';

export type TabRoutes = {
  Today: { date?: LocalDate } | undefined;
  Run: undefined;
  Log: { segment?: LogSegment } | undefined;
  Direction: undefined;
  Notes: undefined;
};

type FeatureRoutes = PlannerRoutes &
  DirectionRoutes &
  RecordingRoutes &
  RunRoutes &
  RunImportRoutes &
  LogRoutes &
  SettingsRoutes;

export type StackRoutes = { [Name in keyof FeatureRoutes]: FeatureRoutes[Name] } & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

export type ScreenRegistry = {
  [Name in keyof FeatureRoutes]: {
    /** A getter, so that the screen's module loads when the screen first opens. */
    getComponent: () => ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};
