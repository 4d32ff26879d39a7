/** An absent field takes its default. */
export interface GeneratorPrefs {
  balls?: number;
  maxThrow?: number;
  period?: number;
  jugglers?: number;
  sync: boolean;
  multiplex: boolean;
  groundOnly: boolean;
  /** Excluded heights, as typed. */
  excluded?: string;
  limit?: number;
}
