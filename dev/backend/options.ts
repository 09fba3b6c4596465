export interface BackendOptions {
  /** A folder of feed files to serve in place of the sample feeds. */
  feeds?: string;
  /** A CSV file of listings to serve in place of the sample listings. */
  listings?: string;
  /** Real feeds, and the services that have settings, in place of samples. */
  live?: boolean;
  /** The settings file for a live run. */
  settings?: string;
  /** Also serve the release functions bundle, for its tests. */
  hasRelease?: boolean;
}
