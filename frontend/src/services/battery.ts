export interface Power {
  /** From 0 to 1. */
  level: number;
  plugged: boolean;
}

export interface BatteryService {
  /** Reports the power now and on each change, until the returned function is called. */
  watch(listener: (power: Power) => void): () => void;
}
