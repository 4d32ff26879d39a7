export type DataSetName = 'empty' | 'sample' | 'longText' | 'invalidTrick' | 'small' | 'large';

export type Fault =
  'loadPending' | 'unreadable' | 'newerSchema' | 'writeFailure' | 'shareFailure' | 'animationCrash';

/** The state of the emulated phone in which `scenario.html` starts the app. */
export interface Scenario {
  /** Replaces the stored data. When absent, the data of the previous launch is loaded. */
  data?: DataSetName;
  fault?: Fault;
  /** The system's text size factor. */
  fontScale?: number;
}

export function formatScenarioUrl(scenario: Scenario): string {
  return `/scenario.html?scenario=${encodeURIComponent(JSON.stringify(scenario))}`;
}

export function parseScenarioUrl(url: string): Scenario {
  return JSON.parse(new URL(url).searchParams.get('scenario') ?? '{}');
}
