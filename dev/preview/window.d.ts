interface Window {
  /** How the dev panel and the browser tests reach into the running app. */
  dialtide?: {
    /** What a phone would have handed to another app, oldest first. */
    handOffs: string[];
    canOpenLinks: boolean;
    signIn(email: string): Promise<string>;
    signOut(): Promise<void>;
  };
}
