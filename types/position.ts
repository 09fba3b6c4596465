export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PositionSource {
  /** Asks for permission when needed. Rejects with a Failure. */
  current(): Promise<Coordinates>;
}
