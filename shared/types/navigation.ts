import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { DateRange, LocalDate } from '@/shared/domain/localDate';
import type { TimerOptions } from '@/shared/domain/meditation/meditationTimer';
import type { Repeat } from '@/shared/domain/planner/repeat';
import type { PlanRequest } from '@/shared/domain/racePlan/readiness';
import type { RunGoal } from '@/shared/domain/recording/runGoal';

type LogSegment = 'training' | 'meditation' | 'mantra';

export type TabRoutes = {
  Today: { date?: LocalDate } | undefined;
  Run: undefined;
  Log: { segment?: LogSegment } | undefined;
  Direction: undefined;
  Notes: undefined;
};

export interface NewTaskParams {
  title?: string;
  notes?: string;
  /** Null is Someday. Default: today. */
  dueDate?: LocalDate | null;
  lifeAreaId?: string;
  repeat?: Repeat;
}

/** The screens above the tabs, with their params. */
interface FeatureRoutes {
  TaskEditor: { taskId: string } | { seriesId: string } | NewTaskParams;
  History: undefined;
  Search: undefined;
  PlanAhead: { segment?: 'upcoming' | 'someday' | 'repeating' } | undefined;
  /** `seriesId` is the id of any version of the series. */
  Series: { seriesId: string };

  RunSetup: { goal?: RunGoal; taskId?: string };
  LiveRun: undefined;
  /** A finished run of any source that is not saved yet. */
  RunSummary: { runId: string };

  RunDetail: { runId: string };
  RunTrim: { runId: string };
  ShareComposer: { runId: string };
  RunEditor: { runId: string };
  /** With a `runId`, edits a treadmill run or the distance of a watch run without GPS. */
  TreadmillRunEditor: { runId: string } | undefined;
  RunProgress: undefined;
  PersonalBests: undefined;
  WeeklyGoalEditor: undefined;

  RacePlan: undefined;
  /** Rebuilds the active plan from `resumeDate` or today, or starts a new one if there is none. */
  RacePlanEditor: { resumeDate?: LocalDate };
  RacePlanPreview: { request: PlanRequest };

  RunImport: undefined;

  ExerciseEntryEditor:
    { entryId: string } | { categoryId?: string; date?: LocalDate; taskId?: string };
  Exercise: { name: string };
  ExerciseCategories: undefined;
  /** Creates the category with this id if none exists, so the caller can select it afterwards. */
  ExerciseCategoryEditor: { categoryId: string };
  /** The session in progress. */
  Meditation: undefined;
  MeditationSessionEditor: { sessionId?: string };
  /** Asks for the real duration of a timer that was left running, then starts `nextTimer`. */
  MeditationTimerEditor: { nextTimer?: TimerOptions };
  MantraEditor: undefined;

  MissionEditor: undefined;
  LifeArea: { lifeAreaId: string };
  /** Creates the area with this id if none exists, so the caller can select it afterwards. */
  LifeAreaEditor: { lifeAreaId: string };
  /** Creates the note with this id at the first keystroke if none exists. */
  NoteEditor: { noteId: string; initialTitle?: string };
  Day: { date: LocalDate };
  /** Opens on the week of `date`, which defaults to today. */
  WeeklyReview: { date: LocalDate } | undefined;
  /** The review's second and third steps. */
  UnfinishedTasks: { weekAhead: DateRange };
  WeekAhead: { weekAhead: DateRange };

  Settings: undefined;
  ReminderSettings: undefined;
  Backups: undefined;
  Export: undefined;
  /** Opens a stored snapshot, or asks for a file. */
  Restore: { name: string; location: 'directory' | 'phone' } | undefined;
  Erase: undefined;
  RecentlyDeleted: undefined;
}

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
