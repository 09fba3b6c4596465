export interface Coordinates {
  lat: number;
  lng: number;
}

export const POSITION_DEADLINE_MS = 5000;

/** Both calls reject with a Failure. */
export interface PositionSource {
  /** Shows the system's question, unless it has been answered. */
  askPermission?(): Promise<void>;
  current(): Promise<Coordinates>;
}
